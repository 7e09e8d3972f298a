import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import type { Meeting } from '../../types/meeting';
import { groupOf, statusOf } from '../../utils/meetings/meeting-groups';
import { ReportOrBlockComponent } from '../safety/report-or-block.component';
import { DayPlan } from './day-plan.service';
import { MeetingActions } from './meeting-actions.service';
import { MeetingRowComponent } from './meeting-row.component';

/** A meeting with its note, and what the user can do about it. */
@Component({
  selector: 'app-meeting-card',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, LinkDirective, MeetingRowComponent, ReportOrBlockComponent, TPipe],
  host: { role: 'article', '[attr.aria-label]': 'label()' },
  templateUrl: './meeting-card.component.html',
  styleUrl: './meeting-card.component.css',
})
export class MeetingCardComponent {
  readonly meeting = input.required<Meeting>();
  /** Whether the meeting changed since the user last saw it. */
  readonly fresh = input(false);

  private readonly time = inject(Clock).time;
  private readonly online = inject(Connectivity).online;
  private readonly plan = inject(DayPlan);
  protected readonly actions = inject(MeetingActions);

  protected readonly label = computed(() => t('myDay.meetingWith', { name: this.meeting().name }));
  protected readonly group = computed(() => groupOf(this.meeting(), this.time()));
  protected readonly status = computed(() => statusOf(this.meeting(), this.time()));
  protected readonly disabled = computed(() => !this.online() || this.actions.isBusy(this.meeting()));
  /** A sentence for each thing that an assistant did. */
  protected readonly assisted = computed(() => {
    const { assisted = [], mine, name: other, forUserId } = this.meeting();
    return assisted.map(({ action, side, name }) => {
      const assistant = name ?? t('myDay.deletedAccount');
      if ((side === 'requester') !== mine) return t('assistants.didForOther', { action, assistant, other });
      return t(forUserId ? 'assistants.did' : 'assistants.didForYou', { action, assistant });
    });
  });
  protected readonly overlap = computed(() => {
    const meeting = this.meeting();
    return meeting.forUserId ? undefined : this.plan.hintFor(meeting, meeting.id, meeting.replacesId);
  });
}
