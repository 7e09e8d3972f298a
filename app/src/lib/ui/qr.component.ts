import { ChangeDetectionStrategy, Component, effect, input, signal } from '@angular/core';
import { drawQr, type QrDrawing } from './qr-drawing';

/** A QR code as wide as its element; black on white in both themes, for scanners. */
@Component({
  selector: 'app-qr',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: { role: 'img', '[attr.aria-label]': 'label()', '[attr.data-value]': 'value()' },
  template: `
    @if (code(); as code) {
      <svg shape-rendering="crispEdges" [attr.viewBox]="code.box">
        <path fill="#000" [attr.d]="code.path" />
      </svg>
    }
  `,
  styles: `
    :host {
      display: block;
      width: 240px;
      max-width: 100%;
      aspect-ratio: 1;
      border-radius: var(--radius);
      background: #fff;
    }
    svg {
      display: block;
    }
  `,
})
export class QrComponent {
  readonly value = input.required<string>();
  readonly label = input.required<string>();
  protected readonly code = signal<QrDrawing | undefined>(undefined);

  constructor() {
    effect(() => void drawQr(this.value()).then((drawing) => this.code.set(drawing)));
  }
}
