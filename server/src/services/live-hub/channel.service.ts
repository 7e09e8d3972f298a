import { isDeepStrictEqual } from 'node:util';
import { SECOND } from '@core/types/limits/common';
import { isOrganiser } from '../../guards/access';
import { broadcast, type Outgoing } from '../../lib/realtime/broadcast';
import { perContext, type Context } from '../../lib/runtime/context';
import { Pacer } from '../../lib/concurrency/pacer';
import type { UserSocket } from '../../lib/realtime/realtime';
import type { LiveChanges, LivePart } from '../../types/live';
import { BroadcastPace } from '../../utils/live/channel-pace';
import { chatEvents } from '../chat/chat-reads.service';
import { audienceOf } from '../programme/audience.service';
import { pollEvents } from '../polls/poll-reads.service';
import { questionEvents, type Audience } from '../questions/question-reads.service';
import { sessionChannel, moderatorsOf, readLiveSettings } from '../live-session/live-sessions.service';
import { dropSnapshots } from './snapshots.service';
import { hasScreens, refreshScreens } from './stage-screens.service';

const paceOf = perContext(() => new BroadcastPace());

/**
 * Broadcasts one session's changes to its sockets on this node. The ids of changed rows are collected, and
 * each tick (one throttled broadcast) reads their current state and sends it in one write per socket. Ticks
 * never overlap, so a client never gets an older state after a newer one.
 */
export class Channel {
  private pending = new Map<LivePart, Set<string>>();
  /** The last revision of the discussion that was broadcast. */
  private chatRev: Promise<number> | undefined;
  private readonly pacer = new Pacer(() => this.tick());

  constructor(
    private readonly ctx: Context,
    private readonly sessionId: string,
    private readonly onEmpty: () => void,
  ) {}

  /** Once this resolves, every later change reaches the channel's sockets. */
  ready(): Promise<number> {
    this.chatRev ??= readLiveSettings(this.ctx.db, this.sessionId).then(
      ({ chatRev }) => chatRev,
      (error: unknown) => {
        this.chatRev = undefined;
        throw error;
      },
    );
    return this.chatRev;
  }

  note(changes: LiveChanges): void {
    for (const [part, ids] of Object.entries(changes) as [LivePart, string[]][]) {
      const known = this.pending.get(part) ?? new Set();
      for (const id of ids) known.add(id);
      this.pending.set(part, known);
    }
    this.pacer.request();
  }

  private async tick(): Promise<number> {
    const { ctx, sessionId } = this;
    const changes: LiveChanges = Object.fromEntries([...this.pending].map(([part, ids]) => [part, [...ids]]));
    this.pending = new Map();
    dropSnapshots(ctx, sessionId);
    if (
      !ctx.realtime.io.sockets.adapter.rooms.has(sessionChannel(sessionId)) &&
      !hasScreens(ctx, sessionId)
    ) {
      this.onEmpty();
      return 0;
    }
    try {
      const pause = await this.send(changes);
      await refreshScreens(ctx, sessionId);
      return pause;
    } catch (error) {
      ctx.report(error);
      this.note(changes);
      return SECOND;
    }
  }

  private async send(changes: LiveChanges): Promise<number> {
    const { ctx, sessionId } = this;
    const since = await this.ready();
    const [polls, questions, chat, stored, moderators, allowed] = await Promise.all([
      pollEvents(ctx, sessionId, changes),
      questionEvents(ctx, sessionId, changes),
      changes.chat ? chatEvents(ctx.db, sessionId, since) : { rev: since, events: [] },
      changes.settings && readLiveSettings(ctx.db, sessionId),
      moderatorsOf(ctx, sessionId),
      audienceOf(ctx, sessionId),
    ]);
    this.chatRev = Promise.resolve(chat.rev);
    // Whoever joins from now on misses these events, so their snapshot must be read after them.
    dropSnapshots(ctx, sessionId);

    const settings: Outgoing[] = stored ? [['live:room', stored.settings]] : [];
    const eventsFor = (audience: Audience): Outgoing[] => [
      ...polls,
      ...questions[audience],
      ...settings,
      ...chat.events,
    ];
    if (eventsFor('organisers').length === 0) return 0;
    const started = performance.now();
    const present = allowed(ctx.realtime.localSocketsIn(sessionChannel(sessionId)));
    // Splitting thousands of sockets by role takes milliseconds, and most ticks send everyone the same
    // events.
    const alike = Object.values(questions).every((own) => isDeepStrictEqual(own, questions.participants));
    const audiences = alike ? { participants: present } : this.audiences(present, moderators);
    for (const [audience, sockets] of Object.entries(audiences))
      broadcast(sockets, eventsFor(audience as Audience));
    const [listeners, events] = [audiences.participants.length, eventsFor('participants').length];
    return paceOf(ctx).restAfter({ listeners, events, started, ended: performance.now() });
  }

  /** Computed at every tick, so that a person who has lost a role stops getting its events at once. */
  private audiences(present: UserSocket[], moderators: ReadonlySet<string>): Record<Audience, UserSocket[]> {
    const audiences: Record<Audience, UserSocket[]> = { organisers: [], moderators: [], participants: [] };
    for (const socket of present) {
      const { actor } = socket.data;
      if (isOrganiser(actor)) audiences.organisers.push(socket);
      else audiences[moderators.has(actor.email) ? 'moderators' : 'participants'].push(socket);
    }
    return audiences;
  }
}
