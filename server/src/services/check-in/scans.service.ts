import type { DoorCheck, ScanInput, StoredScan } from '@core/types/api/check-in';
import { conflict, notFound } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { hashSecret } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Attendee } from '../../types/check-in';
import type { Db } from '../../types/database';
import { toDoorPerson } from '../../utils/check-in/door-person';
import { toBit } from '../../utils/db/bits';
import { spend } from '../account/counters.service';
import { indexList } from '../registration/list-changes.service';
import {
  selectAttendee,
  selectAttendeesByIds,
  selectBadgeCodes,
  selectBadgeMemberships,
  selectTickets,
} from './attendees.queries';
import { selectDoorSession } from './doors.queries';
import { doorsOf, objectionAt, requireDoor } from './doors.service';
import { insertScan, markUndone, selectLastAt, selectPresence, selectScan } from './scans.queries';

/** A cursor lies this far back, so that it misses no scan that was being committed, here or on another node. */
const CURSOR_OVERLAP = 10 * SECOND;

const isoOrNull = (at: number | null): string | null => (at === null ? null : toIso(at));

/** Someone who was added a moment ago has no desk id yet. */
async function withDeskId(ctx: Context, person: Attendee | undefined): Promise<Attendee | undefined> {
  if (!person || person.id) return person;
  await indexList(ctx);
  return selectAttendee(ctx.db, person.email);
}

async function findHolder(db: Db, code: string): Promise<{ person?: Attendee; ended: boolean }> {
  const [badge] = await selectBadgeCodes(db, code);
  const email = (badge ?? (await selectTickets(db, hashSecret(code)))[0])?.email;
  return { person: email ? await selectAttendee(db, email) : undefined, ended: badge?.state === 'ended' };
}

export async function checkPerson(
  ctx: Context,
  actor: Actor,
  { code, personId = '', sessionId }: { code?: string; personId?: string; sessionId: string | null },
): Promise<DoorCheck> {
  const { db } = ctx;
  const session = sessionId ? await requireDoor(ctx, actor, sessionId) : undefined;
  const found = code
    ? await findHolder(db, code)
    : { person: (await selectAttendeesByIds(db, [personId]))[0], ended: false };
  const person = await withDeskId(ctx, found.person);
  if (!person) return { person: null, refusal: 'unknown', earlierAt: null };
  const groupIds = (await selectBadgeMemberships(db, [person.registrationId])).map(({ groupId }) => groupId);
  return {
    person: toDoorPerson(person, groupIds),
    refusal: found.ended ? 'replaced' : await objectionAt(db, person, session),
    earlierAt: isoOrNull(await selectLastAt(db, person.email, sessionId)),
  };
}

/**
 * A scan says that someone went in, perhaps hours ago, so it is stored even if they would be refused now.
 * An undo is final, so a scan and its undo may arrive in any order and any number of times.
 */
export async function recordScan(
  ctx: Context,
  actor: Actor,
  id: string,
  scan: ScanInput,
): Promise<StoredScan> {
  const { personId, sessionId, undone } = scan;
  const person = await withDeskId(ctx, (await selectAttendeesByIds(ctx.db, [personId]))[0]);
  if (!person) throw notFound('person');
  const mayKeep = await doorsOf(ctx, actor);
  return ctx.write(async (tx) => {
    const email = (await selectAttendeesByIds(tx, [personId]))[0]?.email;
    if (!email) throw notFound('person');
    const session = sessionId ? await selectDoorSession(tx, sessionId) : undefined;
    if (sessionId && !session) throw notFound('session');
    const now = ctx.clock.now();
    const objection = await objectionAt(tx, { ...person, email }, session);
    const row = { id, email, sessionId, objection, at: Math.min(scan.at ?? now, now), changedAt: now };
    if (await insertScan(tx, { ...row, undone: toBit(undone) })) await spend(ctx, tx, 'door-scans', actor);
    else {
      const stored = await selectScan(tx, id);
      if (stored?.email !== email || stored.sessionId !== sessionId)
        throw conflict('scan_id_taken', phrase('doorServer.scanIdTaken'));
      if (undone) await markUndone(tx, id, now);
    }
    if (session && !mayKeep(session)) return { objection: null, earlierAt: null };
    return { objection, earlierAt: isoOrNull(await selectLastAt(tx, email, sessionId, id)) };
  });
}

export async function listPresent(
  ctx: Context,
  actor: Actor,
  { sessionId, since = 0 }: { sessionId?: string; since?: number },
): Promise<{ cursor: number; people: { id: string; at: string | null }[] }> {
  if (sessionId) await requireDoor(ctx, actor, sessionId);
  const cursor = ctx.clock.now() - CURSOR_OVERLAP;
  const rows = await selectPresence(ctx.store.scans, sessionId ?? null, since);
  return { cursor, people: rows.flatMap(({ id, at }) => (id ? { id, at: isoOrNull(at) } : [])) };
}
