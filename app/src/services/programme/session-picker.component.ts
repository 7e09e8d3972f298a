import { ChangeDetectionStrategy, Component, computed, inject, input, output, signal } from '@angular/core';
import { LIVE_GRACE } from '@core/types/limits/common';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { chevronForward, searchOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import type { Session } from '../../types/agenda';
import { Agenda } from './agenda.service';
import { SessionSearch } from './session-search.service';

/** Sessions to act on, live ones first and those that are over last. Its content is shown when none is offered. */
@Component({
  selector: 'app-session-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    LoadStateComponent,
    SearchComponent,
    ShowMoreComponent,
    TPipe,
  ],
  template: `
    <h2 class="strip">{{ heading() }}</h2>
    <div class="pad"><app-search [label]="'programme.findSessionOrRoom' | t" [(value)]="query" /></div>
    @for (session of found().slice(0, limit()); track session.id) {
      @let status = statusAt(session, time());
      <button
        type="button"
        class="row tracked"
        [style.--track]="agenda.colourOf(session)"
        (click)="chosen.emit(session)"
      >
        <span class="row-main">
          <span class="row-title" dir="auto">{{ session.title }}</span>
          <span class="cluster">
            <span class="row-meta"
              >{{ session.start | forumTime: 'moment' }}–{{ session.end | forumTime }} ·
              <bdi>{{ agenda.room(session.roomId)?.name ?? ('programme.noRoom' | t) }}</bdi></span
            >
            @if (status === 'live') {
              <span class="badge live">{{ 'programme.live' | t }}</span>
            } @else if (status === 'ended') {
              <span class="badge">{{ 'programme.ended' | t }}</span>
            }
          </span>
        </span>
        <app-icon class="if-roomy" [icon]="icons.chevronForward" />
      </button>
    } @empty {
      @if (!agenda.ready()) {
        <app-load-state [source]="agenda.source" />
      } @else if (query()) {
        <app-empty
          [heading]="'programme.noMatch' | t"
          [text]="'programme.searchHint' | t"
          [icon]="icons.searchOutline"
        />
      } @else {
        <ng-content />
      }
    }
    <app-show-more endless [total]="found().length" [(limit)]="limit" />
  `,
  styles: `
    .pad {
      padding-block: var(--s3);
      border-bottom: 1px solid var(--rule);
    }
    .cluster {
      row-gap: 2px;
    }
  `,
})
export class SessionPickerComponent {
  readonly heading = input.required<string>();
  /** Cancelled sessions are never offered. */
  readonly offers = input.required<(session: Session, over: boolean) => boolean>();
  readonly chosen = output<Session>();

  private readonly search = inject(SessionSearch);

  protected readonly agenda = inject(Agenda);
  protected readonly time = inject(Clock).time;
  protected readonly icons = { chevronForward, searchOutline };
  protected readonly statusAt = sessionStatusAt;
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly found = computed(() => {
    const [offers, now] = [this.offers(), this.time()];
    const isOver = ({ end }: Session): boolean => end + LIVE_GRACE < now;
    const rank = (session: Session): number =>
      isOver(session) ? 2 : Number(sessionStatusAt(session, now) !== 'live');
    return this.search
      .find(this.query())
      .filter((session) => !session.cancelled && offers(session, isOver(session)))
      .sort((a, b) => rank(a) - rank(b));
  });
}
