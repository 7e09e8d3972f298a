import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { Poll } from '@core/types/api/polls';
import { add, trashOutline } from 'ionicons/icons';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { lastOpenedFirst, votesIn } from '../../utils/live/poll-labels';
import type { SessionModeration } from '../live-session/session-moderation';
import { PollFormSheet } from './poll-form.sheet';
import { PollResultsComponent } from './poll-results.component';

/** A session's polls for its moderators: the open one, the drafts in their order, and the closed ones. */
@Component({
  selector: 'app-poll-desk',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, PollResultsComponent, RowDirective, SteadyPipe],
  host: { class: 'pane' },
  template: `
    @let off = desk().interrupted() || busy();
    @let closed = desk().room.closed();
    <div class="chips filters">
      <ion-button
        fill="outline"
        size="small"
        class="grow"
        shortcut="N"
        [disabled]="desk().interrupted()"
        (click)="edit()"
      >
        <app-icon slot="start" [icon]="icons.add" />New poll
      </ion-button>
    </div>
    <div class="pane-scroll" tabindex="0">
      @for (poll of polls() | steady; track poll.id) {
        <article
          class="case"
          data-row
          tabindex="-1"
          [appRow]="poll"
          [class.on-air]="poll.state === 'open' && !closed"
        >
          <p class="cluster">
            @switch (poll.state) {
              @case ('open') {
                <span class="badge" [class.live]="!closed">{{
                  !closed ? 'Open' : desk().room.phase() === 'early' ? 'Waiting' : 'Closed'
                }}</span>
              }
              @case ('draft') {
                <span class="badge cue">Draft</span>
              }
              @default {
                <span class="badge">Closed</span>
              }
            }
            @if (poll.state !== 'draft') {
              <span class="label">{{ votesIn(poll) }}</span>
            }
          </p>
          @if (poll.state === 'open' && closed) {
            <p class="meta">{{ closed }} The poll was left open, and takes votes if the session goes live.</p>
          }
          <h3 class="said" dir="auto">{{ poll.question }}</h3>
          <app-poll-results [class]="poll.state" [poll]="poll" />
          <div class="cluster">
            @if (poll.state === 'open') {
              <ion-button size="small" class="live" shortcut="O" [disabled]="off" (click)="close(poll)">
                Close poll
              </ion-button>
            } @else if (!closed) {
              <ion-button
                [fill]="poll.state === 'draft' ? 'solid' : 'outline'"
                size="small"
                shortcut="O"
                [disabled]="off"
                (click)="open(poll)"
              >
                {{ poll.state === 'draft' ? 'Open poll' : 'Reopen' }}
              </ion-button>
            }
            @if (poll.state === 'draft') {
              <ion-button fill="outline" size="small" shortcut="E" [disabled]="off" (click)="edit(poll)">
                Edit
              </ion-button>
            }
            <ion-button
              fill="clear"
              class="icon"
              [label]="'Delete poll: ' + poll.question"
              [disabled]="off"
              (click)="delete(poll)"
            >
              <app-icon [icon]="icons.trashOutline" />
            </ion-button>
          </div>
        </article>
      } @empty {
        <p class="pad muted">
          No polls yet. Write them now, and open each with one tap when its moment comes.
        </p>
      }
    </div>
  `,
  styles: `
    app-poll-results {
      margin-bottom: var(--s1);
      font-size: 0.9375rem;
    }
    .draft {
      gap: var(--s1);
      color: var(--muted);
    }
    ion-button.icon {
      margin-left: auto;
      color: var(--muted);
      font-size: 15px;
    }
  `,
})
export class PollModerationComponent {
  readonly desk = input.required<SessionModeration>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly dialogs = inject(Dialogs);

  protected readonly icons = { add, trashOutline };
  protected readonly votesIn = votesIn;
  protected readonly busy = signal(false);
  protected readonly polls = computed(() => {
    const { room, review } = this.desk();
    // The room has the running counts. A poll that it does not have yet, or never will, is the desk's.
    const inRoom = new Map(room.polls().map((poll) => [poll.id, poll]));
    const all = (review.value()?.polls ?? []).map((poll) => ({
      ...poll,
      counts: (inRoom.get(poll.id) ?? poll).counts,
    }));
    const having = (state: Poll['state']): Poll[] => all.filter((poll) => poll.state === state);
    return [...having('open'), ...having('draft'), ...having('closed').sort(lastOpenedFirst)];
  });

  protected async edit(poll?: Poll): Promise<void> {
    const { sessionId } = this.desk().room;
    await this.sheets.open(poll ? 'Edit poll' : 'New poll', PollFormSheet, { sessionId, poll });
    this.desk().review.refresh();
  }

  protected async open({ id, state, question, options }: Poll): Promise<void> {
    const other = this.polls().find(({ state }) => state === 'open');
    if (other) {
      const sure = await this.dialogs.confirm({
        heading: 'Close the open poll first?',
        text: `Only one poll can be open at a time. “${other.question}” is open now.`,
        confirm: 'Close and open',
      });
      if (!sure || !(await this.close(other))) return;
    }
    const body = { seenState: state, seenWording: [question, ...options.map(({ text }) => text)] };
    const opening = this.api.call('POST /polls/:id/open', { params: { id }, body });
    await this.change(opening, 'Poll opened.', async () => {
      const toDraft = state === 'draft';
      const undone = await this.api.call('POST /polls/:id/close', { params: { id }, body: { toDraft } });
      if (toDraft && undone.state !== 'draft') this.dialogs.toast('People had voted, so the poll is closed.');
    });
  }

  protected close({ id }: Poll): Promise<boolean> {
    return this.change(
      this.api.call('POST /polls/:id/close', { params: { id }, body: {} }),
      'Poll closed.',
      () => this.api.call('POST /polls/:id/open', { params: { id }, body: {} }),
    );
  }

  protected async delete(poll: Poll): Promise<void> {
    const text =
      poll.state === 'draft' ? poll.question : `“${poll.question}” goes with its ${votesIn(poll)}.`;
    const deleted = await this.dialogs.attemptIfSure(
      { heading: 'Delete this poll?', text, confirm: 'Delete' },
      () => this.api.call('DELETE /polls/:id', { params: { id: poll.id }, query: { seenState: poll.state } }),
      'Poll deleted.',
    );
    if (deleted) this.desk().review.refresh();
  }

  private async change(
    request: Promise<unknown>,
    done: string,
    undo: () => Promise<unknown>,
  ): Promise<boolean> {
    this.busy.set(true);
    const taken = await this.dialogs.attemptWithUndo(request, done, undo);
    this.busy.set(false);
    this.desk().review.refresh();
    return taken;
  }
}
