import { inChunks } from '../../lib/db/bulk';
import type { Db, Tables, Tx } from '../../types/database';

type Row = Tables['ticketCodes'];

export const selectTicketCodes = (db: Db, emails: string[]): Promise<Row[]> =>
  inChunks(emails, (chunk) => db.selectFrom('ticketCodes').selectAll().where('email', 'in', chunk).execute());

export async function deleteTicketCodes(tx: Tx, source: string, emails: string[]): Promise<void> {
  await inChunks(emails, (chunk) =>
    tx.deleteFrom('ticketCodes').where('source', '=', source).where('email', 'in', chunk).execute(),
  );
}

export async function upsertTicketCodes(tx: Tx, rows: Row[]): Promise<void> {
  await inChunks(rows, (chunk) =>
    tx
      .insertInto('ticketCodes')
      .values(chunk)
      .onConflict((clash) =>
        clash
          .column('digest')
          .doUpdateSet(({ ref }) => ({ email: ref('excluded.email'), source: ref('excluded.source') })),
      )
      .execute(),
  );
}
