import { ChangeDetectionStrategy, Component, DestroyRef, inject, signal } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { messageOf } from '../../lib/net/api-error';
import { Navigation } from '../../lib/navigation/navigation';
import { ScannerComponent } from '../../lib/ui/scanner.component';
import { badgeCodeIn } from '../../utils/directory/badge-code';
import { delay } from '../../lib/net/delay';

const AFTER_REFUSAL = 2 * SECOND;

/** Opens the profile behind a badge. */
@Component({
  selector: 'app-scan-badge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ScannerComponent, TPipe],
  template: `
    <app-scanner [read]="open">
      <div role="status">
        @if (refusal(); as text) {
          <p class="notice cue">{{ text }}</p>
        } @else {
          <p class="muted">{{ 'people.scanHint' | t }}</p>
        }
      </div>
    </app-scanner>
  `,
  styles: `
    .muted {
      text-align: center;
    }
  `,
})
export class ScanBadgeComponent {
  private readonly api = inject(Api);
  private readonly navigation = inject(Navigation);
  private readonly life = inject(DestroyRef);

  protected readonly refusal = signal('');

  protected readonly open = async (text: string): Promise<void> => {
    const code = badgeCodeIn(text);
    if (!code) return this.refusal.set(t('people.notABadge'));
    try {
      const { userId } = await this.api.call('POST /badges/scan', { body: { code } });
      if (this.life.destroyed) return;
      await this.navigation.open(`person/${userId}`);
    } catch (error) {
      this.refusal.set(messageOf(error));
    }
    await delay(AFTER_REFUSAL);
  };
}
