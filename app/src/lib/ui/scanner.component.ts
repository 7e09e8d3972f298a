import {
  afterRenderEffect,
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  type ElementRef,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import type { PlainKey } from '@core/types/messages/phrase';
import { cameraOutline } from 'ionicons/icons';
import { fromEvent, map } from 'rxjs';
import type { CameraTrouble } from '../device/camera-trouble';
import { TPipe } from '../i18n/t.pipe';
import { Button } from './button.directive';
import { EmptyComponent } from './empty.component';

const TROUBLES: Record<CameraTrouble, { heading: PlainKey; text: PlainKey }> = {
  denied: { heading: 'people.cameraDenied', text: 'people.cameraDeniedText' },
  missing: { heading: 'people.cameraMissing', text: 'people.cameraMissingText' },
  failed: { heading: 'people.cameraFailed', text: 'people.cameraFailedText' },
};

/**
 * The back camera, reading codes while this exists and the app is in front. Its content shows under the picture.
 * Ionic keeps a page alive when it is left, so remove the scanner in `ionViewWillLeave`.
 */
@Component({
  selector: 'app-scanner',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, TPipe],
  template: `
    @if (trouble(); as trouble) {
      <app-empty
        role="alert"
        [heading]="trouble.heading | t"
        [text]="troubleText() ?? (trouble.text | t)"
        [icon]="icon"
      >
        <ion-button fill="outline" (click)="tries.set(tries() + 1)">{{ 'common.tryAgain' | t }}</ion-button>
      </app-empty>
    }
    <div class="stack pad" [hidden]="trouble()">
      <div class="finder">
        <video #video playsinline [muted]="true" [attr.aria-label]="'people.camera' | t"></video>
      </div>
      <ng-content />
    </div>
  `,
  styles: `
    :host {
      display: block;
    }
    .stack {
      max-width: 440px;
      margin-inline: auto;
    }
    .finder {
      position: relative;
      aspect-ratio: var(--finder-ratio, 1);
      overflow: hidden;
      border-radius: var(--radius);
      background: var(--console);
    }
    video {
      position: absolute;
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
    /* Four corner marks. */
    .finder::after {
      content: '';
      position: absolute;
      inset: 14%;
      border: 3px solid #fff;
      mask: conic-gradient(at 32px 32px, transparent 75%, #000 0) 0 0 / calc(100% - 32px) calc(100% - 32px);
    }
  `,
})
export class ScannerComponent {
  /** Gets the text of a code several times a second while it is in view. Nothing is read until it resolves. */
  readonly read = input.required<(text: string) => Promise<void>>();
  /** Also reads the other barcodes that ticket shops print. */
  readonly tickets = input(false, { transform: booleanAttribute });
  /** What to do without a camera, in place of the usual advice. */
  readonly troubleText = input<string>();

  private readonly video = viewChild.required<ElementRef<HTMLVideoElement>>('video');
  private readonly inFront = toSignal(
    fromEvent(document, 'visibilitychange').pipe(map(() => !document.hidden)),
    {
      initialValue: true,
    },
  );

  protected readonly icon = cameraOutline;
  protected readonly tries = signal(0);
  protected readonly trouble = signal<(typeof TROUBLES)[CameraTrouble] | undefined>(undefined);

  constructor() {
    afterRenderEffect((onCleanup) => {
      this.tries();
      if (!this.inFront()) return;
      const watching = new AbortController();
      onCleanup(() => watching.abort());
      untracked(() => void this.watch(watching.signal));
    });
  }

  private async watch(stop: AbortSignal): Promise<void> {
    this.trouble.set(undefined);
    const video = this.video().nativeElement;
    const trouble = await import('../device/qr-camera').then(
      ({ watchForCodes }) => watchForCodes(video, stop, (text) => this.read()(text), this.tickets()),
      () => 'failed' as const,
    );
    if (!stop.aborted) this.trouble.set(trouble && TROUBLES[trouble]);
  }
}
