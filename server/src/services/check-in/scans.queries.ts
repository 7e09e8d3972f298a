import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db, Tables, Tx } from '../../types/database';

type Scan = Tables['doorScans'];

const atDoor = (db: Db, sessionId: string | null): SelectQueryBuilder<Tables, 'doorScans', object> =>
  db.selectFrom('doorScans').where('sessionId', sessionId === null ? 'is' : '=', sessionId);

const LAST_AT = sql<number | null>`max(case when undone = 0 then "doorScans"."at" end)`.as('at');

/** Gives false if the scan was stored before. */
export async function insertScan(tx: Tx, scan: Scan): Promise<boolean> {
  const inserted = await tx
    .insertInto('doorScans')
    .values(scan)
    .onConflict((clash) => clash.column('id').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function markUndone(tx: Tx, id: string, changedAt: number): Promise<void> {
  await tx.updateTable('doorScans').set({ undone: 1, changedAt }).where('id', '=', id).execute();
}

export const selectScan = (db: Db, id: string): Promise<Scan | undefined> =>
  db.selectFrom('doorScans').selectAll().where('id', '=', id).executeTakeFirst();

/** When a person last went through a door, by any scan but `exceptId`. */
export async function selectLastAt(
  db: Db,
  email: string,
  sessionId: string | null,
  exceptId = '',
): Promise<number | null> {
  // The door is compared here, since SQLite would otherwise choose its index and read every arrival.
  const scans = await db.selectFrom('doorScans').selectAll().where('email', '=', email).execute();
  const times = scans.flatMap((scan) =>
    scan.sessionId === sessionId && !scan.undone && scan.id !== exceptId ? scan.at : [],
  );
  return times.length > 0 ? times.reduce((a, b) => Math.max(a, b)) : null;
}

/** For everyone with a scan at this door that changed since then: when they last went in. */
export function selectPresence(
  db: Db,
  sessionId: string | null,
  since: number,
): Promise<{ id: string | null; at: number | null }[]> {
  const changed = atDoor(db, sessionId).select('email').where('changedAt', '>=', since);
  return db
    .selectFrom('doorScans')
    .innerJoin('participants', 'participants.email', 'doorScans.email')
    .select(['deskId as id', LAST_AT])
    .where('doorScans.email', 'in', changed)
    .where(sql<string>`coalesce("sessionId", '')`, '=', sessionId ?? '')
    .groupBy('deskId')
    .execute();
}
