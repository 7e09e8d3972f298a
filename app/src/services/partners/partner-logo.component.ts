import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { ImageDirective } from '../../lib/ui/image.directive';
import { initials } from '../../utils/text/initials';

/** Logos are drawn for white paper, so the plate is white in both themes. */
@Component({
  selector: 'app-partner-logo',
  host: { 'aria-hidden': 'true', '[style.--size.px]': 'size()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ImageDirective],
  template: `
    @if (url(); as path) {
      <img alt="" [appSrc]="path" />
    } @else {
      {{ letters() }}
    }
  `,
  styles: `
    :host {
      display: grid;
      flex: none;
      grid-template: minmax(0, 1fr) / minmax(0, 1fr);
      place-items: center;
      inline-size: calc(var(--size) * 1.5);
      block-size: var(--size);
      padding: calc(var(--size) / 9);
      border: 1px solid var(--rule);
      border-radius: var(--radius);
      background: #fff;
      color: #14181f;
      font: 600 calc(var(--size) * 0.36) / 1 var(--mono);
    }
    img {
      inline-size: 100%;
      block-size: 100%;
      object-fit: contain;
    }
  `,
})
export class PartnerLogoComponent {
  readonly name = input.required<string>();
  readonly url = input.required<string | null>();
  readonly size = input(48);

  protected readonly letters = computed(() => initials(this.name()));
}
