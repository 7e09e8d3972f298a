import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { DeskPerson } from '@core/types/api/help-desk';
import { ROLE_LABELS } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';

/** Badges for where a person stands. */
@Component({
  selector: 'app-standing',
  imports: [TPipe],
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let who = person();
    @if (who.suspended) {
      <span class="badge danger">{{ 'helpDesk.suspended' | t }}</span>
    } @else if (who.signedIn) {
      <span class="badge go">{{ 'helpDesk.signedIn' | t }}</span>
    } @else if (who.invitation === 'failed') {
      <span class="badge danger">{{ 'helpDesk.bounced' | t }}</span>
    } @else if (who.invitation === 'sending') {
      <span class="badge cue">{{ 'helpDesk.beingInvited' | t }}</span>
    } @else {
      <span class="badge cue">{{
        who.invitation ? ('helpDesk.invited' | t) : ('helpDesk.notSignedIn' | t)
      }}</span>
    }
    @if (who.role !== 'participant') {
      <span class="badge accent">{{ roleLabels[who.role] | t }}</span>
    }
    @if (who.doorVolunteer) {
      <span class="badge">{{ 'helpDesk.door' | t }}</span>
    }
    @if (who.storeReviewer) {
      <span class="badge">{{ 'helpDesk.reviewer' | t }}</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: var(--s1);
    }
  `,
})
export class StandingComponent {
  readonly person = input.required<DeskPerson>();

  protected readonly roleLabels = ROLE_LABELS;
}
