import { ChangeDetectionStrategy, Component, computed, input, linkedSignal } from '@angular/core';
import { personOutline } from 'ionicons/icons';
import { hueOf } from '../../utils/theme/hue';
import { initials } from '../../utils/text/initials';
import { IconComponent } from './icon.component';
import { ImageDirective } from './image.directive';

const SLATE = 215;

/** A person's photo, or their initials. Decorative: the name belongs beside it. */
@Component({
  selector: 'app-avatar',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, ImageDirective],
  host: { 'aria-hidden': 'true', '[style.--size.px]': 'size()', '[style.--hue]': 'hue()' },
  template: `
    @if (letters()) {
      {{ letters() }}
    } @else {
      <app-icon [icon]="nameless" />
    }
    <!-- A new element for each photo: a reused one shows the last person until the next has loaded. -->
    @for (path of shown() ? [shown()!] : []; track path) {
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
  // By the initials, so that the colour holds still while a name is typed.
  protected readonly hue = computed(() => (this.letters() ? hueOf(this.letters()) : SLATE));
  protected readonly nameless = personOutline;
}
