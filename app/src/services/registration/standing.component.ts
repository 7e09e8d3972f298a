import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { DeskPerson } from '@core/types/api/help-desk';

/** Badges for where a person stands. */
@Component({
  selector: 'app-standing',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @let who = person();
    @if (who.suspended) {
      <span class="badge danger">Suspended</span>
    } @else if (who.signedIn) {
      <span class="badge go">Signed in</span>
    } @else if (who.invitation === 'failed') {
      <span class="badge danger">Mail bounced</span>
    } @else if (who.invitation === 'sending') {
      <span class="badge cue">Being invited</span>
    } @else {
      <span class="badge cue">{{ who.invitation ? 'Invited' : 'Not signed in' }}</span>
    }
    @if (who.role !== 'participant') {
      <span class="badge accent">{{ who.role }}</span>
    }
    @if (who.doorVolunteer) {
      <span class="badge">Door</span>
    }
    @if (who.storeReviewer) {
      <span class="badge">Store reviewer</span>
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
}
