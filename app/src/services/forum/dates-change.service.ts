import { inject, Injectable } from '@angular/core';
import type { DatesPreview, ForumPatch } from '@core/types/api/forum';
import { Api } from '../../lib/net/api';
import { ConfirmedAction, inOneLine } from '../../lib/previews/confirmed-action';
import type { Question } from '../../lib/ui/dialogs';
import { t } from '../../lib/i18n/wording';

type Dates = Pick<ForumPatch, 'timezone' | 'startDate' | 'endDate'>;

/** Asks about the meetings that other dates or another zone would cancel. */
@Injectable()
export class DatesChange extends ConfirmedAction<DatesPreview> {
  private readonly api = inject(Api);

  private dates: Dates = {};

  async confirm({ timezone, startDate, endDate }: Dates): Promise<boolean> {
    this.clear();
    this.dates = { timezone, startDate, endDate };
    return !(timezone ?? startDate ?? endDate) || this.ask();
  }

  protected fetchPreview(signal: AbortSignal): Promise<DatesPreview> {
    return this.api.call('POST /forum/preview', { body: this.dates, signal });
  }

  protected linesOf({ meetings }: DatesPreview): string[] {
    return meetings.map(({ start, accepted }) =>
      t(accepted ? 'forumSettings.meetingAccepted' : 'forumSettings.meetingRequest', {
        at: { moment: Date.parse(start) },
      }),
    );
  }

  protected questionOf(report: DatesPreview): Question | undefined {
    if (report.meetings.length === 0) return undefined;
    return {
      heading: t('forumSettings.cancelAsk', { count: report.meetings.length }),
      text: t('forumSettings.cancelText', { meetings: inOneLine(this.linesOf(report)) }),
      confirm: t('forumSettings.cancelConfirm'),
      cancel: t('forumSettings.goBack'),
      danger: true,
    };
  }
}
