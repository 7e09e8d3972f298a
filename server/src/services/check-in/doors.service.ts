import { objectionTo, OPEN_DOOR } from '@core/guards/admission';
import type { Objection } from '@core/types/admission';
import type { Door, SentRule } from '@core/types/api/check-in';
import { notFound } from '@core/types/errors';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { readRule } from '@core/utils/check-in/read-rule';
import { toIso } from '@core/utils/time/forum-time';
import { mayKeepDoor } from '../../guards/door';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Attendee, DoorSession } from '../../types/check-in';
import type { Db } from '../../types/database';
import { toDoorPerson } from '../../utils/check-in/door-person';
import { moderatorEmails } from '../live-session/live-sessions.service';
import { canSee, viewOf } from '../programme/visibility.service';
import { indexList } from '../registration/list-changes.service';
import { selectComingSessions, selectDoorSession, selectRule } from './doors.queries';

/** Tells for any session whether the caller may keep its door. */
export async function doorsOf(ctx: Context, actor: Actor): Promise<(session: DoorSession) => boolean> {
  const view = await viewOf(ctx, actor);
  return (session) => mayKeepDoor(canSee(view, session.id), session, ctx.clock.now());
}

export async function listDoors(ctx: Context, actor: Actor): Promise<Door[]> {
  const coming = await selectComingSessions(
    ctx.db,
    ctx.clock.now() - DOOR_LIMITS.doorGrace,
    DOOR_LIMITS.doors,
  );
  return coming.filter(await doorsOf(ctx, actor)).map(({ id, roomId, start, end, capacity, groupIds }) => ({
    sessionId: id,
    roomId,
    start: toIso(start),
    end: toIso(end),
    restricted: capacity !== null || groupIds.length > 0,
  }));
}

export async function requireDoor(ctx: Context, actor: Actor, sessionId: string): Promise<DoorSession> {
  const session = await selectDoorSession(ctx.db, sessionId);
  if (!session || !(await doorsOf(ctx, actor))(session)) throw notFound('session');
  return session;
}

const ruleOf = async (db: Db, session: DoorSession, only?: string): Promise<SentRule> =>
  selectRule(db, session, [...(await moderatorEmails(db, session.id))], only);

export async function getRule(ctx: Context, actor: Actor, sessionId: string): Promise<SentRule> {
  const session = await requireDoor(ctx, actor, sessionId);
  await indexList(ctx);
  return ruleOf(ctx.store.scans, session);
}

/** With no session, the door is the forum's entrance. */
export async function objectionAt(
  db: Db,
  person: Attendee,
  session?: DoorSession,
): Promise<Objection | null> {
  const rule = session ? readRule(await ruleOf(db, session, person.email)) : OPEN_DOOR;
  return objectionTo(toDoorPerson(person), rule);
}
