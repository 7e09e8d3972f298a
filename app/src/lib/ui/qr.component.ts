import { ChangeDetectionStrategy, Component, effect, input, signal } from '@angular/core';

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
  protected readonly code = signal<{ box: string; path: string } | undefined>(undefined);

  constructor() {
    effect(() => void this.draw(this.value()));
  }

  private async draw(value: string): Promise<void> {
    const { default: qrcode } = await import('qrcode');
    const { size, data } = qrcode.create(value).modules;
    const squares = Array.from(data, (dark, at) =>
      dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
    );
    this.code.set({ box: `-4 -4 ${size + 8} ${size + 8}`, path: squares.join('') });
  }
}
