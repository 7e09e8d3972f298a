import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tx } from '../../types/database';
import type { LeadRow, PartnersTables } from '../../types/tables/partners';
import { chunks } from '../../utils/collections/chunks';

type NoteRow = PartnersTables['leadNotes'];
/** A lead that the partner's staff may know of. */
export type OpenLead = LeadRow & { state: 'scanned' | 'shared' };

export const isOpen = (lead: LeadRow | undefined): lead is OpenLead =>
  lead !== undefined && lead.state !== 'declined';

const newestBy = (column: 'partnerId' | 'userId'): ((db: Db, ids: string[]) => Promise<OpenLead[]>) =>
  batchedRead<OpenLead>(
    async (db, ids) =>
      (
        await db
          .selectFrom('leads')
          .selectAll()
          .where(column, 'in', ids)
          .orderBy('at', 'desc')
          .orderBy('id')
          .execute()
      ).filter(isOpen),
    (lead) => [lead[column]],
  );

export const selectLeadsOfPartners = newestBy('partnerId');
export const selectLeadsOfUsers = newestBy('userId');

export const selectLeadUserIds = async (db: Db, partnerId: string): Promise<string[]> =>
  (await selectLeadsOfPartners(db, [partnerId])).map(({ userId }) => userId);

export const selectLead = (db: Db, id: string): Promise<LeadRow | undefined> =>
  db.selectFrom('leads').selectAll().where('id', '=', id).executeTakeFirst();

export const selectLeadOfPair = (db: Db, partnerId: string, userId: string): Promise<LeadRow | undefined> =>
  db
    .selectFrom('leads')
    .selectAll()
    .where('partnerId', '=', partnerId)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** Replaces the pair's row. Under a new id, that also deletes its notes. */
export async function putLead(tx: Tx, lead: LeadRow): Promise<void> {
  const { id, partnerId, userId, state, at } = lead;
  await tx
    .deleteFrom('leads')
    .where('partnerId', '=', partnerId)
    .where('userId', '=', userId)
    .where('id', '<>', id)
    .execute();
  await tx
    .insertInto('leads')
    .values(lead)
    .onConflict((clash) => clash.column('id').doUpdateSet({ state, at }))
    .execute();
}

export const selectNotes = batchedRead<NoteRow & { authorName: string }>(
  (db, leadIds) =>
    db
      .selectFrom('leadNotes')
      .innerJoin('users', 'users.id', 'authorId')
      .selectAll('leadNotes')
      .select('displayName as authorName')
      .where('leadId', 'in', leadIds)
      .orderBy('leadNotes.createdAt')
      .orderBy('leadNotes.id')
      .execute(),
  ({ leadId }) => [leadId],
);

export async function putNote(tx: Tx, note: NoteRow): Promise<void> {
  await tx
    .insertInto('leadNotes')
    .values(note)
    .onConflict((clash) => clash.columns(['leadId', 'id']).doUpdateSet({ text: note.text }))
    .execute();
}

export async function deleteNote(tx: Tx, leadId: string, id: string): Promise<void> {
  await tx.deleteFrom('leadNotes').where('leadId', '=', leadId).where('id', '=', id).execute();
}

/** The partners whose leads show any of these people, as a lead or as the author of a note. */
export async function selectPartnersShowing(db: Db, userIds: string[]): Promise<string[]> {
  const found = new Set<string>();
  for (const ids of chunks(userIds)) {
    const rows = await db
      .selectFrom('leads')
      .select('partnerId')
      .where('userId', 'in', ids)
      .where('state', '<>', 'declined')
      .union(
        db
          .selectFrom('leadNotes')
          .innerJoin('leads', 'leads.id', 'leadId')
          .select('partnerId')
          .where('authorId', 'in', ids),
      )
      .execute();
    for (const { partnerId } of rows) found.add(partnerId);
  }
  return [...found];
}

export function selectOwnLeads(
  db: Db,
  userId: string,
): Promise<(Pick<LeadRow, 'state' | 'source' | 'at'> & { partner: string })[]> {
  return db
    .selectFrom('leads')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .select(['name as partner', 'state', 'source', 'at'])
    .where('userId', '=', userId)
    .orderBy('at')
    .execute();
}

export function selectNotesAbout(
  db: Db,
  userId: string,
): Promise<{ partner: string; text: string; at: number }[]> {
  return db
    .selectFrom('leadNotes')
    .innerJoin('leads', 'leads.id', 'leadId')
    .innerJoin('partners', 'partners.id', 'partnerId')
    .select(['name as partner', 'text', 'createdAt as at'])
    .where('leadNotes.userId', '=', userId)
    .orderBy('createdAt')
    .execute();
}
