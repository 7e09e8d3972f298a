import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Poll } from '@core/types/api/polls';
import { percentages } from '@core/utils/live/percentages';
import { randomId } from '../../lib/device/random-id';
import { RowDirective } from '../../lib/ui/row.directive';
import { votesIn } from '../../utils/live/poll-labels';
import type { LiveSession } from '../live-session/live-session';
import { PollBarComponent } from './poll-bar.component';
import { Voting } from './voting.service';

/** The open poll. One tap votes, and the bars show once the server has the vote. */
@Component({
  selector: 'app-ballot',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PollBarComponent, RowDirective],
  host: { class: 'stack pad' },
  template: `
    <p class="cluster">
      @if (room().closed()) {
        <span class="badge">Not taking votes</span>
      } @else {
        <span class="badge live">Poll open</span>
      }
      <span class="label">{{ votes() }}</span>
    </p>
    <h2 class="title said" dir="auto">{{ poll().question }}</h2>
    <div class="stack tight" role="radiogroup" [attr.aria-label]="poll().question">
      @for (option of poll().options; track option.id) {
        <label appRow class="option" [class.chosen]="option.id === choice()">
          <input
            type="radio"
            [name]="group"
            [checked]="option.id === choice()"
            [disabled]="!room().accepting()"
            (change)="voting.vote(poll(), option)"
          />
          <app-poll-bar [text]="option.text" [share]="counted() ? shares()[option.id] : undefined" />
        </label>
      }
    </div>
    <p class="meta" role="status">
      @if (voting.delayed(poll().id)) {
        Your vote is not counted yet. The app keeps trying to send it.
      } @else if (unsent()) {
        Sending your vote…
      } @else if (room().closed()) {
        {{ counted() ? 'Your vote is counted.' : '' }}
      } @else if (counted()) {
        Your vote is counted. You can change it while the poll is open.
      } @else {
        Choose one. You see the results once you have voted.
      }
    </p>
  `,
  styles: `
    .option {
      display: flex;
      align-items: center;
      gap: var(--s3);
      min-height: 64px;
      padding: var(--s3);
      border: 1px solid var(--edge);
      border-radius: var(--radius);
      font-weight: 600;
      cursor: pointer;
      --fill: var(--edge);
    }
    .option:active {
      background: var(--pressed);
    }
    .option:has(:disabled) {
      border-color: var(--rule);
      background: none;
      cursor: default;
    }
    .option.chosen {
      border-color: var(--accent);
      box-shadow: inset 0 0 0 1px var(--accent);
      --fill: var(--accent);
    }
  `,
})
export class BallotComponent {
  readonly room = input.required<LiveSession>();
  readonly poll = input.required<Poll>();

  protected readonly voting = inject(Voting);
  /** The same poll may be open in two tabs of the app. */
  protected readonly group = randomId();
  protected readonly unsent = computed(() => this.voting.unsent(this.poll().id));
  protected readonly choice = computed(() => this.unsent() ?? this.counted());
  protected readonly counted = computed(() => this.voting.counted(this.room(), this.poll().id));
  protected readonly shares = computed(() => percentages(this.poll().counts));
  protected readonly votes = computed(() => votesIn(this.poll()));
}
