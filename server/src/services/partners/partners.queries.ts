import type { Db, Tx } from '../../types/database';
import type { PartnerRow, PartnersTables } from '../../types/tables/partners';
import type { View } from '../../types/visibility';
import { chunks } from '../../utils/collections/chunks';
import { visibleSessions } from '../programme/visibility.service';

type Presentation = PartnersTables['partnerSessions'];

export function selectPartners(db: Db, ids: string[] | null): Promise<PartnerRow[]> {
  const all = db.selectFrom('partners').selectAll().orderBy('order').orderBy('id');
  return (ids ? all.where('id', 'in', ids) : all).execute();
}

export async function insertPartner(tx: Tx, row: PartnerRow): Promise<void> {
  await tx.insertInto('partners').values(row).execute();
}

/** Locks the row, and gives it as it is after the update. */
export function updatePartner(
  tx: Tx,
  id: string,
  patch: Partial<PartnerRow>,
): Promise<PartnerRow | undefined> {
  return tx
    .updateTable('partners')
    .set({ ...patch, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export async function deletePartner(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('partners').where('id', '=', id).execute();
}

export async function hasFloor(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('floors').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}

/** Who presents each session in the view. */
export function selectPresentations(db: Db, view: View): Promise<Presentation[]> {
  return visibleSessions(db, view)
    .innerJoin('partnerSessions', 'partnerSessions.sessionId', 'sessions.id')
    .select(['partnerSessions.partnerId', 'partnerSessions.sessionId'])
    .orderBy('partnerSessions.sessionId')
    .execute();
}

export async function selectPresenters(db: Db, sessionIds: string[]): Promise<string[]> {
  const ids = new Set<string>();
  for (const chunk of chunks(sessionIds)) {
    const rows = await db
      .selectFrom('partnerSessions')
      .select('partnerId')
      .where('sessionId', 'in', chunk)
      .execute();
    for (const { partnerId } of rows) ids.add(partnerId);
  }
  return [...ids];
}

export async function hasSession(db: Db, view: View, id: string): Promise<boolean> {
  const row = await visibleSessions(db, view)
    .select('sessions.id')
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertPresentation(tx: Tx, row: Presentation): Promise<void> {
  await tx
    .insertInto('partnerSessions')
    .values(row)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function deletePresentation(tx: Tx, { partnerId, sessionId }: Presentation): Promise<void> {
  await tx
    .deleteFrom('partnerSessions')
    .where('partnerId', '=', partnerId)
    .where('sessionId', '=', sessionId)
    .execute();
}
