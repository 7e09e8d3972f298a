import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { REFUSAL_TEXTS } from '../../utils/check-in/refusal-texts';
import { Admission } from './admission.service';
import { Doors } from './doors.service';
import { Scans } from './scans.service';

const SHOWN = 10;

/** This phone's last scans at the chosen door, each with its undo. */
@Component({
  selector: 'app-recent-scans',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, ForumTimePipe, RowDirective, SteadyPipe, TPipe],
  template: `
    @if (scans().length) {
      <h2 class="strip">{{ 'door.recent' | t }}</h2>
    }
    <ul class="rows">
      @for (scan of scans() | steady; track scan.id) {
        @let name = scan.person.name ?? ('door.noName' | t);
        <li class="row wraps" [appRow]="scan">
          <span class="mono muted">{{ scan.at | forumTime }}</span>
          <span class="row-main">
            <span class="row-title" dir="auto">{{ name }}</span>
            @if (scan.objection; as objection) {
              <span class="row-meta error">{{ refusals[objection] | t }}</span>
            }
          </span>
          <ion-button
            fill="clear"
            size="small"
            [label]="'door.undoFor' | t: { name }"
            (click)="admission.undo(scan.id)"
          >
            {{ 'door.undo' | t }}
          </ion-button>
        </li>
      }
    </ul>
  `,
})
export class RecentScansComponent {
  private readonly recent = inject(Scans).recent;
  private readonly sessionId = inject(Doors).sessionId;

  protected readonly admission = inject(Admission);
  protected readonly refusals = REFUSAL_TEXTS;
  protected readonly scans = computed(() =>
    this.recent()
      .filter(({ sessionId, undone }) => sessionId === this.sessionId() && !undone)
      .slice(0, SHOWN),
  );
}
