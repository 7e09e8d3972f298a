import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  DestroyRef,
  type ElementRef,
  inject,
  signal,
  viewChild,
} from '@angular/core';
import type { PlainKey } from '@core/types/messages/phrase';
import { SECOND } from '@core/types/limits/common';
import { cameraOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { messageOf } from '../../lib/net/api-error';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { badgeCodeIn } from '../../utils/directory/badge-code';
import type { CameraTrouble } from '../../lib/device/camera-trouble';
import { delay } from '../../lib/net/delay';

const AFTER_REFUSAL = 2 * SECOND;

const TROUBLES: Record<CameraTrouble, { heading: PlainKey; text: PlainKey }> = {
  denied: {
    heading: 'people.cameraDenied',
    text: 'people.cameraDeniedText',
  },
  missing: { heading: 'people.cameraMissing', text: 'people.cameraMissingText' },
  failed: {
    heading: 'people.cameraFailed',
    text: 'people.cameraFailedText',
  },
};

/** The camera runs for as long as this is on screen. */
@Component({
  selector: 'app-scan-badge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, TPipe],
  template: `
    @if (trouble(); as trouble) {
      <app-empty role="alert" [heading]="trouble.heading | t" [text]="trouble.text | t" [icon]="icon">
        <ion-button fill="outline" (click)="watch()">{{ 'common.tryAgain' | t }}</ion-button>
      </app-empty>
    }
    <div class="stack pad" [hidden]="trouble()">
      <div class="finder">
        <video #video playsinline [muted]="true" [attr.aria-label]="'people.camera' | t"></video>
      </div>
      <div role="status">
        @if (refusal(); as text) {
          <p class="notice cue">{{ text }}</p>
        } @else {
          <p class="muted">{{ 'people.scanHint' | t }}</p>
        }
      </div>
    </div>
  `,
  styles: `
    .stack {
      max-width: 440px;
      margin-inline: auto;
    }
    .muted {
      text-align: center;
    }
    .finder {
      position: relative;
      aspect-ratio: 1;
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
export class ScanBadgeComponent {
  private readonly api = inject(Api);
  private readonly navigation = inject(Navigation);
  private readonly video = viewChild.required<ElementRef<HTMLVideoElement>>('video');
  private readonly gone = new AbortController();

  protected readonly icon = cameraOutline;
  protected readonly trouble = signal<(typeof TROUBLES)[CameraTrouble] | undefined>(undefined);
  protected readonly refusal = signal('');

  constructor() {
    afterNextRender(() => void this.watch());
    inject(DestroyRef).onDestroy(() => this.gone.abort());
  }

  protected async watch(): Promise<void> {
    this.trouble.set(undefined);
    const video = this.video().nativeElement;
    const trouble = await import('../../lib/device/qr-camera').then(
      ({ watchForCodes }) => watchForCodes(video, this.gone.signal, (text) => this.open(text)),
      () => 'failed' as const,
    );
    this.trouble.set(trouble && TROUBLES[trouble]);
  }

  private async open(text: string): Promise<void> {
    const code = badgeCodeIn(text);
    if (!code) return this.refusal.set(t('people.notABadge'));
    try {
      const { userId } = await this.api.call('POST /badges/scan', { body: { code } });
      if (this.gone.signal.aborted) return;
      this.gone.abort();
      await this.navigation.open(`person/${userId}`);
    } catch (error) {
      this.refusal.set(messageOf(error));
      await delay(AFTER_REFUSAL);
    }
  }
}
