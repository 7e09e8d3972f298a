import { inject, Injectable, signal } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { Subject } from 'rxjs';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { hasCode, messageOf } from '../../lib/net/api-error';
import { LazyCode } from '../../lib/startup/lazy-code';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import type { Meeting } from '../../types/meeting';
import { Reminders } from '../reminders/reminders.service';
import { Meetings } from './meetings.service';

export type Invitee = Pick<PersonCard, 'id' | 'displayName'>;

/** What the buttons on a meeting or a profile do. Each action shows its own outcome. */
@Injectable({ providedIn: 'root' })
export class MeetingActions {
  private readonly api = inject(Api);
  private readonly meetings = inject(Meetings);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  private readonly lazy = inject(LazyCode);
  private readonly reminders = inject(Reminders);

  private readonly working = signal<readonly string[]>([]);

  /** The last request that could not be accepted because its time was taken. It stays open, so the reason shows beside it. */
  readonly taken = signal<{ id: string; message: string } | undefined>(undefined);

  /** Emits after an action, or its refusal, on the meetings of someone whom the user assists. */
  readonly actedForOther = new Subject<void>();

  isBusy({ id }: Meeting): boolean {
    return this.working().includes(id);
  }

  request(person: Invitee, forUserId?: string): Promise<void> {
    return this.openSheet(
      t('myMeetings.meet', { name: person.displayName }),
      { inviteeId: person.id, forUserId },
      t('myMeetings.requestSent'),
    );
  }

  propose(meeting: Meeting): Promise<void> {
    return this.openSheet(
      t('myMeetings.propose'),
      { replacing: meeting, forUserId: meeting.forUserId },
      t('myMeetings.proposed'),
    );
  }

  accept(meeting: Meeting): Promise<void> {
    if (meeting.forUserId) return this.change(meeting, 'accept', t('assistants.accepted'));
    void this.reminders.ask();
    return this.change(
      meeting,
      'accept',
      t('myMeetings.youMeet', { name: meeting.name, moment: { moment: meeting.start } }),
    );
  }

  decline(meeting: Meeting): Promise<void> {
    return this.change(
      meeting,
      'decline',
      meeting.leavesStanding ? t('myMeetings.moveDeclinedStands') : t('people.requestDeclined'),
    );
  }

  withdraw(meeting: Meeting): Promise<void> {
    return this.change(
      meeting,
      'cancel',
      meeting.replacesId ? t('myMeetings.proposalWithdrawn') : t('people.requestWithdrawn'),
    );
  }

  async cancel(meeting: Meeting): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: t('myMeetings.cancelQuestion'),
      text: t('myMeetings.cancelText', { name: meeting.name, moment: { moment: meeting.start } }),
      confirm: t('myMeetings.cancelConfirm'),
      cancel: t('myMeetings.keep'),
      danger: true,
    });
    if (sure) await this.change(meeting, 'cancel', t('myMeetings.meetingCancelled'));
  }

  private async openSheet(heading: string, inputs: Record<string, unknown>, done: string): Promise<void> {
    const sheet = this.lazy.load(() =>
      import('./meeting-sheet.component').then((m) => m.MeetingSheetComponent),
    );
    if (await this.sheets.open<boolean>(heading, sheet, inputs)) {
      this.dialogs.toast(done);
      if (inputs['forUserId']) this.actedForOther.next();
    }
  }

  private async change(
    meeting: Meeting,
    action: 'accept' | 'decline' | 'cancel',
    done: string,
  ): Promise<void> {
    if (this.isBusy(meeting)) return;
    const { id, forUserId } = meeting;
    this.working.update((ids) => [...ids, id]);
    this.taken.set(undefined);
    try {
      const changed = await this.api.call(`POST /meetings/:id/${action}`, {
        params: { id },
        query: { forUserId },
      });
      if (!forUserId) this.meetings.apply(changed);
      this.dialogs.toast(done);
    } catch (error) {
      if (hasCode(error, 'slot_taken') || hasCode(error, 'no_table'))
        this.taken.set({ id, message: messageOf(error) });
      else this.dialogs.failure(error);
      // A refusal mostly means that the other person acted first.
      void this.meetings.source.reload();
    } finally {
      if (forUserId) this.actedForOther.next();
      this.working.update((ids) => ids.filter((other) => other !== id));
    }
  }
}
