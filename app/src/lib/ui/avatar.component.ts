import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { hueOf } from '../../utils/hue';
import { initials } from '../../utils/initials';
import { ImageDirective } from './image.directive';

/** A person's photo, or their initials. Decorative: the name belongs beside it. */
@Component({
  selector: 'app-avatar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ImageDirective],
  host: { 'aria-hidden': 'true', '[style.--size.px]': 'size()', '[style.--hue]': 'hue()' },
  template: `
    {{ letters() }}
    @if (shown(); as path) {
      <img alt="" loading="lazy" [appSrc]="path" (error)="shown.set(null)" />
    }
  `,
  styles: `
    :host {
      position: relative;
      display: inline-grid;
      flex: none;
      place-items: center;
      width: var(--size);
      height: var(--size);
      overflow: hidden;
      border-radius: 6px;
      background: hsl(var(--hue) 32% 32%);
      color: #fff;
      font: 600 calc(var(--size) * 0.36) / 1 var(--mono);
    }
    img {
      position: absolute;
      inset: 0;
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
  `,
})
export class AvatarComponent {
  readonly name = input.required<string>();
  readonly photoUrl = input<string | null | undefined>();
  readonly size = input(44);

  protected readonly shown = linkedSignal(() => this.photoUrl());
  protected readonly letters = computed(() => initials(this.name()));
  protected readonly hue = computed(() => hueOf(this.name()));
}
