import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';

// Ionicons leave these rules to the page, which a mask cannot see.
const RULES =
  '<style>svg{stroke:#000}.ionicon-fill-none{fill:none}.ionicon-stroke-width{stroke-width:32px}</style>';

const toMask = (icon: string): string =>
  `url("data:image/svg+xml,${encodeURIComponent(icon.slice(icon.indexOf('<')).replace('>', `>${RULES}`))}")`;

/** An icon from `ionicons/icons` in the text's colour. As one masked element it is cheap enough for long lists. */
@Component({
  selector: 'app-icon',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { 'aria-hidden': 'true', '[style.--icon]': 'mask()' },
  template: '',
})
export class IconComponent {
  readonly icon = input.required<string>();
  protected readonly mask = computed(() => toMask(this.icon()));
}
