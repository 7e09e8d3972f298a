import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { LIVE_GRACE } from '@core/types/limits';
import { sessionStatusAt } from '@core/utils/session-status';
import { chevronForward, timerOutline } from 'ionicons/icons';
import { Clock } from '../../lib/clock';
import { CurrentForum } from '../../lib/current-forum';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { Sheets } from '../../lib/ui/sheets';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Session } from '../../types/agenda';
import { Agenda } from '../agenda/agenda.service';
import { SessionSearch } from '../agenda/session-search.service';
import { DelayFormComponent } from './delay-form.component';
import { Delays } from './delays.service';

const OFFERED = 40;
const DELAYS_SHOWN = 3;

@Component({
  selector: 'app-running-late',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [EmptyComponent, ForumTimePipe, IconComponent, LoadStateComponent, PageComponent, SearchComponent],
  providers: [Delays],
  template: `
    <app-page heading="Running late" [eyebrow]="zoneLabel()">
      @if (undoable().length > 0) {
        <section>
          <h2 class="strip">Latest delays</h2>
          @for (delay of undoable(); track delay.id) {
            <div class="row">
              <span class="row-main">
                <span>{{ delay.summary }}</span>
                <span class="row-meta">{{ delay.at | forumTime: 'moment' }}</span>
              </span>
              <button
                type="button"
                class="btn small"
                [disabled]="delays.undoing()"
                [attr.aria-label]="'Undo: ' + delay.summary"
                (click)="delays.undo(delay.id)"
              >
                Undo
              </button>
            </div>
          }
        </section>
      }
      <h2 class="strip">Which session is late?</h2>
      <div class="pad"><app-search label="Find a session or room" [(value)]="query" /></div>
      @for (session of offered(); track session.id) {
        <button
          type="button"
          class="row tracked"
          [style.--track]="agenda.colourOf(session)"
          (click)="choose(session)"
        >
          <span class="row-main">
            <span class="row-title">{{ session.title }}</span>
            <span class="row-meta"
              >{{ session.start | forumTime: 'moment' }}–{{ session.end | forumTime }} ·
              {{ agenda.room(session.roomId)?.name ?? 'No room' }}</span
            >
          </span>
          @if (isLive(session)) {
            <span class="badge live">Live</span>
          }
          <app-icon [icon]="icons.chevronForward" />
        </button>
      } @empty {
        @if (agenda.ready()) {
          <app-empty
            heading="No session to delay"
            text="Sessions are listed here until 15 minutes after they end."
            [icon]="icons.timerOutline"
          />
        } @else {
          <app-load-state [source]="agenda.source" />
        }
      }
    </app-page>
  `,
  styles: `
    .pad {
      padding-block: var(--s3);
      border-bottom: 1px solid var(--rule);
    }
    .btn {
      flex: none;
    }
  `,
})
export class RunningLatePage {
  protected readonly agenda = inject(Agenda);
  protected readonly delays = inject(Delays);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  private readonly dialogs = inject(Dialogs);
  private readonly search = inject(SessionSearch);
  private readonly sheets = inject(Sheets);
  private readonly time = inject(Clock).time;

  protected readonly icons = { chevronForward, timerOutline };
  protected readonly query = signal('');
  protected readonly offered = computed(() =>
    this.search
      .find(this.query())
      .filter(({ cancelled, end }) => !cancelled && end + LIVE_GRACE >= this.time())
      .slice(0, OFFERED),
  );
  protected readonly undoable = computed(() =>
    (this.delays.latest.value() ?? []).filter(({ undone }) => !undone).slice(0, DELAYS_SHOWN),
  );

  protected isLive(session: Session): boolean {
    return sessionStatusAt(session, this.time()) === 'live';
  }

  protected async choose({ id }: Session): Promise<void> {
    const delayId = await this.sheets.open<string>('How late is it?', DelayFormComponent, { sessionId: id });
    if (!delayId) return;
    this.dialogs.toast('The new times are out.', {
      action: { label: 'Undo', run: () => this.delays.undo(delayId) },
    });
    await this.delays.reload();
  }
}
