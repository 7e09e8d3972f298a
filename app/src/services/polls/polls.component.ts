import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { statsChartOutline } from 'ionicons/icons';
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
  imports: [BallotComponent, EmptyComponent, PollResultsComponent],
  host: { class: 'pane-scroll', tabindex: '0' },
  template: `
    @if (open(); as poll) {
      <app-ballot [room]="room()" [poll]="poll" />
    } @else if (earlier().length === 0) {
      <app-empty
        heading="No poll is open"
        [text]="
          room().closed() && room().phase() !== 'early'
            ? 'None has been held in this session.'
            : 'A poll appears here the moment it opens.'
        "
        [icon]="icon"
      />
    }
    @if (earlier().length > 0) {
      <section>
        <h2 class="strip">{{ open() ? 'Earlier polls' : 'Results' }}</h2>
        @for (poll of earlier(); track poll.id) {
          <article class="stack pad">
            <div class="stack tight">
              <p class="cluster">
                <span class="badge">Closed</span><span class="label">{{ votesIn(poll) }}</span>
              </p>
              <h3 class="said" dir="auto">{{ poll.question }}</h3>
            </div>
            <app-poll-results [poll]="poll" [choice]="voting.counted(room(), poll.id)" />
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
  readonly room = input.required<LiveSession>();

  protected readonly voting = inject(Voting);
  protected readonly icon = statsChartOutline;
  protected readonly votesIn = votesIn;
  /** A poll that was left open counts as closed once its session takes no votes. */
  protected readonly open = computed(() =>
    this.room().closed() && this.room().phase() !== 'early' ? undefined : this.room().openPoll(),
  );
  protected readonly earlier = computed(() =>
    this.room()
      .polls()
      .filter((poll) => poll !== this.open())
      .sort(lastOpenedFirst),
  );
}
