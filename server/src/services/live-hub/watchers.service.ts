import { SECOND } from '@core/types/limits/common';
import { moderates } from '../../guards/live-session';
import { IDS_PER_SIGNAL, signalsLost, topic } from '../../lib/realtime/bus';
import { perContext, repeat, type Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import { Pacer } from '../../lib/concurrency/pacer';
import type { UserSocket } from '../../lib/realtime/realtime';
import { chunks } from '../../utils/collections/chunks';
import { audienceOf } from '../programme/audience.service';
import { sessionsChanged } from '../programme/session-changes.service';
import {
  moderatedSession,
  moderatorsOf,
  onModeratorsChanged,
  liveChanged,
} from '../live-session/live-sessions.service';

const HEARTBEAT = 10 * SECOND;
/** A node that has sent no signal for this long is taken to be down, and its watchers are dropped. */
const SILENCE = 2.5 * HEARTBEAT;

export const QUEUE_CHANNEL = 'queue';
const MODERATION_CHANNEL = 'moderation:';

const watching = topic<{ node: string; sessionIds: string[]; watched: boolean }>('watching');
const rollCall = topic('watching-roll-call');

/** Who has a moderation screen open. Nothing is stored: each node tells the others what it has. */
class Watchers {
  private readonly node = newId();
  /** Sessions that this node has announced as watched. */
  private readonly local = new Set<string>();
  /** For each session, when each node that watches it last said so. */
  private readonly heard = new Map<string, Map<string, number>>();
  private readonly staleViews = new Set<string>();

  private readonly review = new Pacer(async () => {
    await this.reviewLocal().catch(this.ctx.report);
    return 100;
  });
  private readonly queue = new Pacer(() => {
    this.ctx.realtime.io.local.to(QUEUE_CHANNEL).emit('queue:changed');
    return 500;
  });
  private readonly views = new Pacer(async () => {
    await this.tellStaleViews().catch(this.ctx.report);
    return 200;
  });

  constructor(private readonly ctx: Context) {}

  start(): void {
    const { ctx } = this;
    ctx.bus.on(liveChanged, ({ sessionId, changes: { moderation, questions, privateQuestions } }) => {
      if (moderation ?? questions ?? privateQuestions) this.queue.request();
      if (!moderation || !this.local.has(sessionId)) return;
      this.staleViews.add(sessionId);
      this.views.request();
    });
    ctx.bus.on(sessionsChanged, () => this.queue.request());
    ctx.bus.on(watching, ({ node, sessionIds, watched }) =>
      sessionIds.forEach((id) => this.hear(node, id, watched)),
    );
    ctx.bus.on(rollCall, () => this.announce([...this.local], true));
    ctx.bus.on(signalsLost, () => ctx.bus.announce(rollCall, null));
    onModeratorsChanged(ctx, () => this.review.request());
    ctx.realtime.io.sockets.adapter.on(
      'delete-room',
      (channel: string) => channel.startsWith(MODERATION_CHANNEL) && this.review.request(),
    );
    repeat(ctx, HEARTBEAT, async () => this.beat());
    ctx.bus.announce(rollCall, null);
  }

  add(socket: UserSocket, sessionId: string): void {
    void socket.join(MODERATION_CHANNEL + sessionId);
    this.local.add(sessionId);
    this.announce([sessionId], true);
  }

  isWatched(sessionId: string): boolean {
    return this.heard.has(sessionId);
  }

  private async tellStaleViews(): Promise<void> {
    const sessionIds = [...this.staleViews];
    this.staleViews.clear();
    for (const sessionId of sessionIds) {
      const allowed = await audienceOf(this.ctx, sessionId);
      for (const socket of allowed(this.ctx.realtime.localSocketsIn(MODERATION_CHANNEL + sessionId)))
        socket.emit('desk:changed', { sessionId });
    }
  }

  private async reviewLocal(): Promise<void> {
    for (const sessionId of [...this.local]) {
      const channel = MODERATION_CHANNEL + sessionId;
      const { realtime } = this.ctx;
      const moderators =
        realtime.localSocketsIn(channel).length > 0 && (await moderatorsOf(this.ctx, sessionId));
      for (const socket of realtime.localSocketsIn(channel)) {
        if (moderators && moderates(socket.data.actor, moderators)) continue;
        socket.emit('desk:changed', { sessionId });
        void socket.leave(channel);
      }
      if (realtime.localSocketsIn(channel).length > 0) continue;
      this.local.delete(sessionId);
      this.announce([sessionId], false);
    }
  }

  private hear(node: string, sessionId: string, watched: boolean): void {
    const before = this.isWatched(sessionId);
    const nodes = this.heard.get(sessionId) ?? new Map<string, number>();
    if (watched) nodes.set(node, performance.now());
    else nodes.delete(node);
    if (nodes.size > 0) this.heard.set(sessionId, nodes);
    else this.heard.delete(sessionId);
    if (before !== this.isWatched(sessionId)) this.queue.request();
  }

  private beat(): void {
    this.announce([...this.local], true);
    for (const [sessionId, nodes] of this.heard) {
      for (const [node, at] of nodes) if (performance.now() - at > SILENCE) this.hear(node, sessionId, false);
    }
  }

  private announce(ids: string[], watched: boolean): void {
    for (const sessionIds of chunks(ids, IDS_PER_SIGNAL))
      this.ctx.bus.announce(watching, { node: this.node, sessionIds, watched });
  }
}

export const watchers = perContext((ctx) => new Watchers(ctx));

export async function watchModeration(ctx: Context, socket: UserSocket, sessionId: string): Promise<void> {
  await moderatedSession(ctx, socket.data.actor, sessionId);
  if (socket.connected) watchers(ctx).add(socket, sessionId);
}

export const unwatchModeration = (socket: UserSocket, sessionId: string): void =>
  void socket.leave(MODERATION_CHANNEL + sessionId);
