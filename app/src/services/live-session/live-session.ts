import { computed, inject } from '@angular/core';
import { livePhaseAt, whyClosed } from '@core/guards/live-window';
import type { MyLive } from '@core/types/api/live';
import {
  type LiveState,
  CHANNEL_EVENTS,
  type ChannelEvent,
  withEvent,
  withSnapshot,
} from '@core/utils/live/live-state';
import { filter, map, merge } from 'rxjs';
import { Api } from '../../lib/net/api';
import { changesOf } from '../../lib/data/changes-of';
import { Clock } from '../../lib/net/clock';
import { type Change, Feed } from '../../lib/data/feed';
import { Socket } from '../../lib/net/socket';
import { Agenda } from '../programme/agenda.service';
import { Sync } from '../../lib/data/sync';
import { pollInLocale } from '../../utils/live-session/poll-in-locale';

export const withVote =
  (pollId: string, optionId: string): Change<MyLive> =>
  (mine) => ({ ...mine, votes: { ...mine.votes, [pollId]: optionId } });

export const withUpvote =
  (questionId: string, upvoted: boolean): Change<MyLive> =>
  (mine) => {
    const others = mine.upvotedIds.filter((id) => id !== questionId);
    return { ...mine, upvotedIds: upvoted ? [...others, questionId] : others };
  };

/** One session's polls, questions and discussion, and the user's part in them. Get it from `LiveSessions`. */
export class LiveSession {
  private readonly api = inject(Api);
  private readonly socket = inject(Socket);
  private readonly agenda = inject(Agenda);
  private readonly textLocale = inject(Sync).textLocale;
  private readonly second = inject(Clock).second;

  readonly content: Feed<LiveState>;
  readonly mine: Feed<MyLive>;

  readonly session = computed(() => this.agenda.session(this.sessionId));
  readonly phase = computed(() => {
    const session = this.session();
    return session && livePhaseAt(session, this.second());
  });
  /** Why nothing is accepted at this time, if so. */
  readonly closed = computed(() => {
    const session = this.session();
    return session ? whyClosed(session, this.second()) : null;
  });
  readonly interrupted = computed(() => this.content.interrupted());
  readonly accepting = computed(() => !this.closed() && !this.interrupted());

  readonly polls = computed(() =>
    (this.content.value()?.polls ?? []).map((poll) => pollInLocale(poll, this.textLocale())),
  );
  readonly openPoll = computed(() => this.polls().find(({ state }) => state === 'open'));
  readonly questions = computed(() => this.content.value()?.questions ?? []);
  readonly stageQuestionId = computed(() => this.content.value()?.stageQuestionId ?? null);
  readonly messages = computed(() => this.content.value()?.chat.messages ?? []);
  readonly hasEarlier = computed(() => this.content.value()?.chat.hasEarlier ?? false);
  readonly chatPaused = computed(() => this.content.value()?.chatPaused ?? false);

  constructor(readonly sessionId: string) {
    const { api, socket } = this;
    const params = { sessionId };
    const here = (event: { sessionId: string }): boolean => event.sessionId === sessionId;
    // The session was deleted, held back or published, which sends no event on its live channel.
    const cameOrWent = changesOf(() => (this.agenda.ready() ? !!this.session() : undefined));

    this.content = new Feed<LiveState>({
      join: () => socket.emit('join', params),
      leave: () => socket.emit('leave', params),
      fetch: async (held) => {
        const query = held ? { since: held.chat.rev } : {};
        const snapshot = await api.call('GET /live/:sessionId', { params, query });
        return (state) => withSnapshot(state ?? null, snapshot);
      },
      changes: merge(
        ...CHANNEL_EVENTS.map((name) => socket.on(name).pipe(map((event) => [name, event] as ChannelEvent))),
      ).pipe(
        map(
          (event): Change<LiveState> =>
            (state) =>
              withEvent(state, event),
        ),
      ),
      stale: cameOrWent,
    });
    // A person's own events reach them whether or not they have joined.
    this.mine = new Feed<MyLive>({
      fetch: async () => {
        const mine = await api.call('GET /live/:sessionId/me', { params });
        return () => mine;
      },
      changes: merge(
        socket.on('muted').pipe(
          filter((event) => here(event)),
          map(({ muted }): Change<MyLive> => (mine) => ({ ...mine, muted })),
        ),
        socket.on('poll:voted').pipe(
          filter((event) => here(event)),
          map(({ pollId, optionId }) => withVote(pollId, optionId)),
        ),
        socket.on('question:upvoted').pipe(
          filter((event) => here(event)),
          map(({ questionId, upvoted }) => withUpvote(questionId, upvoted)),
        ),
      ),
      stale: merge(
        socket.on('live:me').pipe(filter(here)),
        socket.on('moderation:changed'),
        socket.on('me:changed'),
        cameOrWent,
      ),
    });
  }

  /** Shows what a write answered, ahead of the event that will say the same. */
  apply(event: ChannelEvent): void {
    this.content.update((state) => withEvent(state, event));
  }
}
