import type { ChangedLiveSettings, LiveSettingsPatch } from '@core/types/api/live';
import { conflict } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { phrase } from '@core/types/messages/phrase';
import { signalsLost } from '../../lib/realtime/bus';
import { requireAsSeen } from '../../guards/moderation';
import { perContext, type Context } from '../../lib/runtime/context';
import type { UserSocket } from '../../lib/realtime/realtime';
import type { Actor } from '../../types/actor';
import { toBit } from '../../utils/db/bits';
import { sessionsChanged } from '../programme/session-changes.service';
import { onVisibilityChanged } from '../programme/visibility.service';
import { forumChanged } from '../forum/forum.service';
import { moveQuestion } from '../questions/questions.service';
import {
  sessionChannel,
  lockLiveSettings,
  moderatedSession,
  readLiveSettings,
  liveChanged,
  signalLive,
  visibleSession,
} from '../live-session/live-sessions.service';
import { Channel } from './channel.service';
import { dropSnapshots } from './snapshots.service';
import { admitScreens } from './stage-screens.service';

const channelsOf = perContext(() => new Map<string, Channel>());

function openChannel(ctx: Context, sessionId: string): Channel {
  const channels = channelsOf(ctx);
  const channel: Channel =
    channels.get(sessionId) ??
    new Channel(ctx, sessionId, () => channels.get(sessionId) === channel && channels.delete(sessionId));
  channels.set(sessionId, channel);
  return channel;
}

export function followChannels(ctx: Context): void {
  const channels = channelsOf(ctx);
  ctx.bus.on(liveChanged, ({ sessionId, changes }) => {
    const channel = channels.get(sessionId);
    channel?.note(changes);
    // Cached snapshots may keep old counts until the next tick. Any other change, such as a hidden message,
    // invalidates them at once.
    if (!channel || !(changes.counts || changes.upvotes)) dropSnapshots(ctx, sessionId);
  });
  ctx.bus.on(sessionsChanged, (ids) => ids.forEach((id) => channels.get(id)?.note({ stage: [] })));
  const refreshStages = (): void => channels.forEach((channel) => channel.note({ stage: [] }));
  ctx.bus.on(forumChanged, refreshStages);
  onVisibilityChanged(ctx, refreshStages);
  // Every socket is being closed, and reloads its state when it reconnects.
  ctx.bus.on(signalsLost, () => channels.clear());
  admitScreens(ctx, (sessionId) => openChannel(ctx, sessionId).note({ stage: [] }));
}

const followed = (socket: UserSocket): string[] =>
  [...socket.rooms].filter((name) => name.startsWith(sessionChannel('')));

/** Joins before the first `await`, so that a `leave` sent just afterwards is applied after it. */
export async function joinChannel(ctx: Context, socket: UserSocket, sessionId: string): Promise<void> {
  const name = sessionChannel(sessionId);
  if (!socket.connected) return;
  if (!socket.rooms.has(name) && followed(socket).length >= LIVE_LIMITS.channelsPerSocket) {
    throw conflict('too_many', phrase('refusal.manyFollowed'));
  }
  void socket.join(name);
  try {
    await visibleSession(ctx, socket.data.actor, sessionId);
    await openChannel(ctx, sessionId).ready();
  } catch (error) {
    void socket.leave(name);
    throw error;
  }
}

export function leaveChannels(socket: UserSocket, sessionId?: string): void {
  for (const name of sessionId ? [sessionChannel(sessionId)] : followed(socket)) void socket.leave(name);
}

export async function changeLiveSettings(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  patch: LiveSettingsPatch,
): Promise<ChangedLiveSettings> {
  await moderatedSession(ctx, actor, sessionId);
  const { stageQuestionId, chatPaused, seenState, seenStageQuestionId: seen } = patch;
  return ctx.write(async (tx) => {
    const { stageQuestionId: current } = await lockLiveSettings(tx, sessionId);
    requireAsSeen('stage', { seen, current, wanted: stageQuestionId });
    if (stageQuestionId)
      await moveQuestion(ctx, tx, sessionId, stageQuestionId, { state: 'approved', seenState });
    await lockLiveSettings(tx, sessionId, { stageQuestionId, chatPaused: toBit(chatPaused) });
    await signalLive(ctx, tx, sessionId, { settings: [] });
    return { ...(await readLiveSettings(tx, sessionId)).settings, replacedQuestionId: current };
  });
}
