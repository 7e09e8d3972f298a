import { sql } from 'kysely';
import type { Interval } from '@core/types/interval';
import { LONGEST_MEETING } from '@core/types/limits/meeting';
import type { Db, Tx } from '../../types/database';
import type { Booking } from '../../types/meetings';
import type { AreaRow, MeetingRow } from '../../types/tables/meetings';

export const selectAreas = (db: Db): Promise<AreaRow[]> =>
  db.selectFrom('meetingAreas').selectAll().orderBy('name').execute();

export const selectArea = (db: Db, by: 'id' | 'name', value: string): Promise<AreaRow | undefined> =>
  db.selectFrom('meetingAreas').selectAll().where(by, '=', value).executeTakeFirst();

/** Until `tx` ends, nobody else gives out a table there or changes the area. */
export const lockArea = (tx: Tx, by: 'id' | 'name', value: string): Promise<AreaRow | undefined> =>
  tx
    .updateTable('meetingAreas')
    .set((row) => ({ tables: row.ref('tables') }))
    .where(by, '=', value)
    .returningAll()
    .executeTakeFirst();

export async function upsertArea(tx: Tx, area: AreaRow): Promise<void> {
  const { id, ...columns } = area;
  await tx
    .insertInto('meetingAreas')
    .values(area)
    .onConflict((clash) => clash.column('id').doUpdateSet(columns))
    .execute();
}

export async function deleteArea(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('meetingAreas').where('id', '=', id).execute();
}

export const selectHosts = (db: Db): Promise<{ areaId: string; email: string }[]> =>
  db.selectFrom('areaHosts').selectAll().orderBy('email').execute();

export const selectHostUsers = (db: Db, areaIds: string[]): Promise<{ areaId: string; userId: string }[]> =>
  db
    .selectFrom('areaHosts')
    .innerJoin('users', 'users.email', 'areaHosts.email')
    .select(['areaId', 'users.id as userId'])
    .where('areaId', 'in', areaIds)
    .execute();

export async function selectRegistered(db: Db, emails: string[]): Promise<string[]> {
  if (emails.length === 0) return [];
  const rows = await db.selectFrom('participants').select('email').where('email', 'in', emails).execute();
  return rows.map(({ email }) => email);
}

export async function replaceHosts(tx: Tx, areaId: string, emails: string[]): Promise<void> {
  await tx.deleteFrom('areaHosts').where('areaId', '=', areaId).execute();
  const rows = emails.map((email) => ({ areaId, email }));
  if (rows.length > 0) await tx.insertInto('areaHosts').values(rows).execute();
}

/** The tables in use in an area. The database joins those of one span into one row, since an area can hold thousands. */
export async function selectBookings(db: Db, areaId: string, within: Interval): Promise<Booking[]> {
  const rows = await db
    .selectFrom('meetings')
    .select(['start', 'end', sql<string | null>`string_agg(cast("table" as text), ',')`.as('tables')])
    .where('areaId', '=', areaId)
    .where('state', '=', 'accepted')
    .where('start', '>', within.start - LONGEST_MEETING)
    .where('start', '<', within.end)
    .groupBy(['start', 'end'])
    .execute();
  return rows.map((row) => ({ ...row, tables: row.tables?.split(',').map(Number) ?? [] }));
}

/** An area's meetings and requests that have not ended, in the order in which they were accepted. */
export const selectStandingIn = (db: Db, areaId: string, now: number): Promise<MeetingRow[]> =>
  db
    .selectFrom('meetings')
    .selectAll()
    .where('areaId', '=', areaId)
    .where('state', 'in', ['pending', 'accepted'])
    .where('end', '>', now)
    .orderBy('acceptedAt')
    .orderBy('id')
    .execute();

export async function countBooked(
  db: Db,
  areaId: string,
  now: number,
): Promise<{ booked: number; withoutTable: number }> {
  const { booked, seated } = await db
    .selectFrom('meetings')
    .select(({ fn }) => [fn.countAll().as('booked'), fn.count('table').as('seated')])
    .where('areaId', '=', areaId)
    .where('state', '=', 'accepted')
    .where('end', '>', now)
    .executeTakeFirstOrThrow();
  return { booked: Number(booked), withoutTable: Number(booked) - Number(seated) };
}

/** Gives the area's name to its meetings, and takes in the coming ones at a plain meeting point of that name. */
export async function applyAreaName(tx: Tx, { id, name }: AreaRow, now: number): Promise<void> {
  await tx.updateTable('meetings').set({ meetingPoint: name }).where('areaId', '=', id).execute();
  await tx
    .updateTable('meetings')
    .set({ areaId: id, tableLost: 0 })
    .where('start', '>', now)
    .where('areaId', 'is', null)
    .where('meetingPoint', '=', name)
    .execute();
}

interface SheetRow extends Interval {
  id: string;
  table?: number | null;
  requester: string | null;
  invitee: string | null;
}

/** The notes are not read. */
export const selectSheet = (db: Db, areaId: string, day: Interval): Promise<SheetRow[]> =>
  db
    .selectFrom('meetings')
    .leftJoin('users as requester', 'requester.id', 'requesterId')
    .leftJoin('users as invitee', 'invitee.id', 'inviteeId')
    .select(['meetings.id', 'start', 'end', 'table'])
    .select(['requester.displayName as requester', 'invitee.displayName as invitee'])
    .where('areaId', '=', areaId)
    .where('state', '=', 'accepted')
    .where('start', '>=', day.start)
    .where('start', '<', day.end)
    .orderBy('start')
    .orderBy(sql`coalesce("table", 0)`)
    .execute();
