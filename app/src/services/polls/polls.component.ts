import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { statsChartOutline } from 'ionicons/icons';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { lastOpenedFirst, votesIn } from '../../utils/live/poll-labels';
import type { LiveSession } from '../live-session/live-session';
import { BallotComponent } from './ballot.component';
import { PollResultsComponent } from './poll-results.component';
import { Voting } from './voting.service';

/** The Poll segment: the open poll, and the results of earlier ones. */
@Component({
  selector: 'app-polls',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [BallotComponent, EmptyComponent, PollResultsComponent, SayPipe, TPipe],
  host: { class: 'pane-scroll', tabindex: '0' },
  template: `
    @if (open(); as poll) {
      <app-ballot [live]="live()" [poll]="poll" />
    } @else if (earlier().length === 0) {
      <app-empty
        [heading]="'polls.noneOpen' | t"
        [text]="
          live().closed() && live().phase() !== 'early' ? ('polls.noneHeld' | t) : ('polls.appearsHere' | t)
        "
        [icon]="icon"
      />
    }
    @if (earlier().length > 0) {
      <section>
        <h2 class="strip">{{ open() ? ('polls.earlier' | t) : ('polls.results' | t) }}</h2>
        @for (poll of earlier(); track poll.id) {
          <article class="stack pad">
            <div class="stack tight">
              <p class="cluster">
                <span class="badge">{{ 'polls.closedBadge' | t }}</span><span class="label">{{
                  votesIn(poll) | say
                }}</span>
              </p>
              <h3 class="said" dir="auto">{{ poll.question }}</h3>
            </div>
            <app-poll-results [poll]="poll" [choice]="voting.counted(live(), poll.id)" />
          </article>
        }
      </section>
    }
  `,
  styles: `
    article {
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class PollsComponent {
  readonly live = input.required<LiveSession>();

  protected readonly voting = inject(Voting);
  protected readonly icon = statsChartOutline;
  protected readonly votesIn = votesIn;
  /** A poll that was left open counts as closed once its session takes no votes. */
  protected readonly open = computed(() =>
    this.live().closed() && this.live().phase() !== 'early' ? undefined : this.live().openPoll(),
  );
  protected readonly earlier = computed(() =>
    this.live()
      .polls()
      .filter((poll) => poll !== this.open())
      .sort(lastOpenedFirst),
  );
}
