import type { ChangedRoom, RoomPatch } from '@core/types/api/live';
import { conflict } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { signalsLost } from '../../lib/realtime/bus';
import { requireAsSeen } from '../../guards/moderation';
import { perContext, type Context } from '../../lib/runtime/context';
import type { UserSocket } from '../../lib/realtime/realtime';
import type { Actor } from '../../types/actor';
import { toBit } from '../../utils/db/bits';
import { sessionsChanged } from '../programme/session-changes.service';
import { forumChanged } from '../forum/forum.service';
import { moveQuestion } from '../questions/questions.service';
import {
  listenersRoom,
  lockRoom,
  moderatedSession,
  readRoom,
  roomChanged,
  signalRoom,
  visibleSession,
} from '../live-session/live-sessions.service';
import { Room } from './channel.service';
import { dropSnapshots } from './snapshots.service';
import { admitScreens } from './stage-screens.service';

const roomsOf = perContext(() => new Map<string, Room>());

function openRoom(ctx: Context, sessionId: string): Room {
  const rooms = roomsOf(ctx);
  const room: Room =
    rooms.get(sessionId) ??
    new Room(ctx, sessionId, () => rooms.get(sessionId) === room && rooms.delete(sessionId));
  rooms.set(sessionId, room);
  return room;
}

export function followRooms(ctx: Context): void {
  const rooms = roomsOf(ctx);
  ctx.bus.on(roomChanged, ({ sessionId, changes }) => {
    const room = rooms.get(sessionId);
    room?.note(changes);
    // A snapshot's counts may wait for the tick. Anything else, such as a message just hidden, may not.
    if (!room || !(changes.counts || changes.upvotes)) dropSnapshots(ctx, sessionId);
  });
  ctx.bus.on(sessionsChanged, (ids) => ids.forEach((id) => rooms.get(id)?.note({ stage: [] })));
  ctx.bus.on(forumChanged, () => rooms.forEach((room) => room.note({ stage: [] })));
  // Every socket is being closed, and starts afresh when it is back.
  ctx.bus.on(signalsLost, () => rooms.clear());
  admitScreens(ctx, (sessionId) => openRoom(ctx, sessionId).note({ stage: [] }));
}

const followed = (socket: UserSocket): string[] =>
  [...socket.rooms].filter((name) => name.startsWith(listenersRoom('')));

/** Takes effect before it first waits, so a `leave` that follows is never overtaken. */
export async function joinRoom(ctx: Context, socket: UserSocket, sessionId: string): Promise<void> {
  const name = listenersRoom(sessionId);
  if (!socket.connected) return;
  if (!socket.rooms.has(name) && followed(socket).length >= LIVE_LIMITS.roomsPerSocket) {
    throw conflict('too_many', 'You follow too many sessions at once. Leave one first.');
  }
  void socket.join(name);
  try {
    await visibleSession(ctx, socket.data.actor, sessionId);
    await openRoom(ctx, sessionId).ready();
  } catch (error) {
    void socket.leave(name);
    throw error;
  }
}

export function leaveRooms(socket: UserSocket, sessionId?: string): void {
  for (const name of sessionId ? [listenersRoom(sessionId)] : followed(socket)) void socket.leave(name);
}

export async function changeRoom(
  ctx: Context,
  actor: Actor,
  sessionId: string,
  patch: RoomPatch,
): Promise<ChangedRoom> {
  await moderatedSession(ctx, actor, sessionId);
  const { stageQuestionId, chatPaused, seenState, seenStageQuestionId: seen } = patch;
  return ctx.write(async (tx) => {
    const { stageQuestionId: current } = await lockRoom(tx, sessionId);
    requireAsSeen('stage', { seen, current, wanted: stageQuestionId });
    if (stageQuestionId)
      await moveQuestion(ctx, tx, sessionId, stageQuestionId, { state: 'approved', seenState });
    await lockRoom(tx, sessionId, { stageQuestionId, chatPaused: toBit(chatPaused) });
    await signalRoom(ctx, tx, sessionId, { settings: [] });
    return { ...(await readRoom(tx, sessionId)).settings, replacedQuestionId: current };
  });
}
