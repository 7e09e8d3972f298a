import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { isAndroid } from '../../lib/device/platform';
import { loader } from '../../lib/data/resource';
import { saveFile } from '../../lib/device/save-file';
import { Button } from '../../lib/ui/button.directive';
import { Copier } from '../../lib/ui/copier';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { WriteQueue } from '../../lib/writes/write-queue';

/** Saves My day as a file, and makes or ends the address at which a calendar follows it. */
@Component({
  selector: 'app-calendar-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, ForumTimePipe, TPipe],
  templateUrl: './calendar-sheet.component.html',
  styles: `
    .address {
      font-size: 0.8125rem;
      overflow-wrap: anywhere;
      user-select: all;
    }
    .cluster ion-button {
      flex: 1 1 auto;
    }
  `,
})
export class CalendarSheetComponent {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly queue = inject(WriteQueue);
  private readonly busy = signal(false);

  protected readonly copier = inject(Copier);
  protected readonly online = inject(Connectivity).online;
  protected readonly disabled = computed(() => this.busy() || !this.online());
  protected readonly feed = loader(() => this.api.call('GET /me/calendar-feed'));
  /** Known only just after it was made: the server keeps a hash. */
  protected readonly url = signal('');
  /** Android has no app that opens `webcal:` addresses. */
  protected readonly android = isAndroid();
  protected readonly webcal = computed(() => this.url().replace(/^https?:/, 'webcal:'));

  protected save(): Promise<void> {
    return this.attempt(async () => {
      await this.queue.retry();
      await saveFile(await this.api.download('GET /me/calendar'));
    });
  }

  protected async renew(): Promise<void> {
    if (
      this.feed.value()?.createdAt &&
      !(await this.confirmEnd(t('calendarFeed.renewQuestion'), t('calendarFeed.renewConfirm')))
    )
      return;
    await this.attempt(async () => {
      const { url, createdAt } = await this.api.call('POST /me/calendar-feed');
      this.url.set(url);
      this.feed.set({ createdAt });
    });
  }

  protected async end(): Promise<void> {
    if (!(await this.confirmEnd(t('calendarFeed.endQuestion'), t('calendarFeed.endConfirm')))) return;
    await this.attempt(async () => {
      await this.api.call('DELETE /me/calendar-feed');
      this.url.set('');
      this.feed.set({ createdAt: null });
    });
  }

  private confirmEnd(heading: string, confirm: string): Promise<boolean> {
    const text = t('calendarFeed.endText');
    return this.dialogs.confirm({ heading, text, confirm, danger: true });
  }

  private async attempt(work: () => Promise<void>): Promise<void> {
    this.busy.set(true);
    await work().catch((error: unknown) => this.dialogs.failure(error));
    this.busy.set(false);
  }
}
