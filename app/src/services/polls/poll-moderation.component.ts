import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { Poll } from '@core/types/api/polls';
import { totalVotes } from '@core/utils/live/percentages';
import { add, trashOutline } from 'ionicons/icons';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
  selector: 'app-poll-moderation',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, PollResultsComponent, RowDirective, SayPipe, SteadyPipe, TPipe],
  host: { class: 'pane' },
  template: `
    @let off = moderation().interrupted() || busy();
    @let closed = moderation().live.closed();
    <div class="chips filters">
      <ion-button
        fill="outline"
        size="small"
        class="grow"
        shortcut="N"
        [disabled]="moderation().interrupted()"
        (click)="edit()"
      >
        <app-icon slot="start" [icon]="icons.add" />{{ 'polls.new' | t }}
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
                  !closed
                    ? ('polls.openBadge' | t)
                    : moderation().live.phase() === 'early'
                      ? ('polls.waiting' | t)
                      : ('polls.closedBadge' | t)
                }}</span>
              }
              @case ('draft') {
                <span class="badge cue">{{ 'polls.draft' | t }}</span>
              }
              @default {
                <span class="badge">{{ 'polls.closedBadge' | t }}</span>
              }
            }
            @if (poll.state !== 'draft') {
              <span class="label">{{ votesIn(poll) | say }}</span>
            }
          </p>
          @if (poll.state === 'open' && closed) {
            <p class="meta">{{ closed | say }} {{ 'polls.leftOpen' | t }}</p>
          }
          <h3 class="said" dir="auto">{{ poll.question }}</h3>
          <app-poll-results [class]="poll.state" [poll]="poll" />
          <div class="cluster">
            @if (poll.state === 'open') {
              <ion-button size="small" class="live" shortcut="O" [disabled]="off" (click)="close(poll)">
                {{ 'polls.close' | t }}
              </ion-button>
            } @else if (!closed) {
              <ion-button
                [fill]="poll.state === 'draft' ? 'solid' : 'outline'"
                size="small"
                shortcut="O"
                [disabled]="off"
                (click)="open(poll)"
              >
                {{ poll.state === 'draft' ? ('polls.open' | t) : ('polls.reopen' | t) }}
              </ion-button>
            }
            @if (poll.state === 'draft') {
              <ion-button fill="outline" size="small" shortcut="E" [disabled]="off" (click)="edit(poll)">
                {{ 'polls.edit' | t }}
              </ion-button>
            }
            <ion-button
              fill="clear"
              class="icon"
              [label]="'polls.deleteNamed' | t: { question: poll.question }"
              [disabled]="off"
              (click)="delete(poll)"
            >
              <app-icon [icon]="icons.trashOutline" />
            </ion-button>
          </div>
        </article>
      } @empty {
        <p class="pad muted">
          {{ 'polls.noneYet' | t }}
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
      margin-inline-start: auto;
      color: var(--muted);
      font-size: 15px;
    }
  `,
})
export class PollModerationComponent {
  readonly moderation = input.required<SessionModeration>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly dialogs = inject(Dialogs);

  protected readonly icons = { add, trashOutline };
  protected readonly votesIn = votesIn;
  protected readonly busy = signal(false);
  protected readonly polls = computed(() => {
    const { live, review } = this.moderation();
    // The live session has the running counts. Drafts, and polls that it has not received yet, keep their own.
    const published = new Map(live.polls().map((poll) => [poll.id, poll]));
    const all = (review.value()?.polls ?? []).map((poll) => ({
      ...poll,
      counts: (published.get(poll.id) ?? poll).counts,
    }));
    const having = (state: Poll['state']): Poll[] => all.filter((poll) => poll.state === state);
    return [...having('open'), ...having('draft'), ...having('closed').sort(lastOpenedFirst)];
  });

  protected async edit(poll?: Poll): Promise<void> {
    const { sessionId } = this.moderation().live;
    await this.sheets.open(poll ? t('polls.editHeading') : t('polls.new'), PollFormSheet, {
      sessionId,
      poll,
    });
    this.moderation().review.refresh();
  }

  protected async open({ id, state, question, options }: Poll): Promise<void> {
    const other = this.polls().find(({ state }) => state === 'open');
    if (other) {
      const sure = await this.dialogs.confirm({
        heading: t('polls.closeFirst'),
        text: t('polls.closeFirstText', { question: other.question }),
        confirm: t('polls.closeAndOpen'),
      });
      if (!sure || !(await this.close(other))) return;
    }
    const body = { seenState: state, seenWording: [question, ...options.map(({ text }) => text)] };
    const opening = this.api.call('POST /polls/:id/open', { params: { id }, body });
    await this.change(opening, t('polls.openedDone'), async () => {
      const toDraft = state === 'draft';
      const undone = await this.api.call('POST /polls/:id/close', { params: { id }, body: { toDraft } });
      if (toDraft && undone.state !== 'draft') this.dialogs.toast(t('polls.hadVotes'));
    });
  }

  protected close({ id }: Poll): Promise<boolean> {
    return this.change(
      this.api.call('POST /polls/:id/close', { params: { id }, body: {} }),
      t('polls.closedDone'),
      () => this.api.call('POST /polls/:id/open', { params: { id }, body: {} }),
    );
  }

  protected async delete(poll: Poll): Promise<void> {
    const text =
      poll.state === 'draft'
        ? poll.question
        : t('polls.deleteText', { question: poll.question, count: totalVotes(poll.counts) });
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('polls.deleteSure'), text, confirm: t('common.delete') },
      () => this.api.call('DELETE /polls/:id', { params: { id: poll.id }, query: { seenState: poll.state } }),
      t('polls.deletedDone'),
    );
    if (deleted) this.moderation().review.refresh();
  }

  private async change(
    request: Promise<unknown>,
    done: string,
    undo: () => Promise<unknown>,
  ): Promise<boolean> {
    this.busy.set(true);
    const taken = await this.dialogs.attemptWithUndo(request, done, undo);
    this.busy.set(false);
    this.moderation().review.refresh();
    return taken;
  }
}
