import { inject, Injectable } from '@angular/core';
import type { DatesPreview, ForumPatch } from '@core/types/api/forum';
import { countOf } from '@core/utils/text/count-of';
import { momentLabel } from '@core/utils/time/forum-time';
import { Api } from '../../lib/net/api';
import { ConfirmedAction, inOneLine } from '../../lib/previews/confirmed-action';
import { CurrentForum } from '../../lib/data/current-forum';
import type { Question } from '../../lib/ui/dialogs';

type Dates = Pick<ForumPatch, 'timezone' | 'startDate' | 'endDate'>;

/** Asks about the meetings that other dates or another zone would cancel. */
@Injectable()
export class DatesChange extends ConfirmedAction<DatesPreview> {
  private readonly api = inject(Api);
  private readonly zone = inject(CurrentForum).zone;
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
    return meetings.map(
      ({ start, accepted }) =>
        `${momentLabel(Date.parse(start), this.zone())} (${accepted ? 'accepted' : 'request'})`,
    );
  }

  protected questionOf(report: DatesPreview): Question | undefined {
    if (report.meetings.length === 0) return undefined;
    return {
      heading: `Cancel ${countOf(report.meetings.length, 'meeting')}?`,
      text: `The new dates or time zone rule out ${inOneLine(this.linesOf(report))} Both people in each are told. Changing back restores none.`,
      confirm: 'Save and cancel them',
      cancel: 'Go back',
      danger: true,
    };
  }
}
