import { inject, Injectable } from '@angular/core';
import type { DatesPreview, ForumPatch } from '@core/types/api/forum';
import { countOf } from '@core/utils/count-of';
import { momentLabel } from '@core/utils/forum-time';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { PreviewedAction } from '../../lib/previewed-action';
import { Dialogs } from '../../lib/ui/dialogs';

const LISTED = 10;

function listed(lines: string[]): string {
  const rest = lines.length - LISTED;
  return `${lines.slice(0, LISTED).join('; ')}${rest > 0 ? `; and ${rest} more` : ''}.`;
}

/** Saves the forum's settings, after asking about the meetings that other dates or another zone would cancel. */
@Injectable()
export class DatesChange extends PreviewedAction<DatesPreview> {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly forum = inject(CurrentForum);
  private patch: ForumPatch = {};
  private saveWith?: (fingerprint?: string) => Promise<unknown>;

  /** Resolves to false if the organiser went back, and throws what the server refused. */
  async save(patch: ForumPatch, saveWith: (fingerprint?: string) => Promise<unknown>): Promise<boolean> {
    if (!(patch.timezone ?? patch.startDate ?? patch.endDate)) return saveWith().then(() => true);
    this.patch = patch;
    this.saveWith = saveWith;
    await this.preview();
    for (let report = this.report(); report && !this.error(); report = this.report()) {
      if (report.meetings.length > 0 && !(await this.ask(report))) return false;
      if (await this.apply()) return true;
    }
    throw this.error();
  }

  protected fetchPreview(signal: AbortSignal): Promise<DatesPreview> {
    const { timezone, startDate, endDate } = this.patch;
    return this.api.call('POST /forum/preview', { body: { timezone, startDate, endDate }, signal });
  }

  protected async send(previewed: DatesPreview): Promise<DatesPreview> {
    await this.saveWith?.(previewed.fingerprint);
    return previewed;
  }

  protected linesOf({ meetings }: DatesPreview): string[] {
    return meetings.map(
      ({ start, accepted }) =>
        `${momentLabel(Date.parse(start), this.forum.zone())} (${accepted ? 'accepted' : 'request'})`,
    );
  }

  private ask(report: DatesPreview): Promise<boolean> {
    const { added = [], gone = [] } = this.changes() ?? {};
    const text = [
      this.changes() && 'Not saved: the meetings changed since you were asked.',
      added.length > 0 && `New: ${listed(added)}`,
      gone.length > 0 && `No longer: ${listed(gone)}`,
      `These do not fit the new dates or time zone: ${listed(this.linesOf(report))}`,
      'Both people in each are told. Changing back does not restore them.',
    ];
    return this.dialogs.confirm({
      heading: `Cancel ${countOf(report.meetings.length, 'meeting')}?`,
      text: text.filter(Boolean).join(' '),
      confirm: 'Save and cancel them',
      cancel: 'Go back',
      danger: true,
    });
  }
}
