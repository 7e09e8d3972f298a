import type { Role } from '@core/types/fields';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import type { TicketRow } from '../../types/sources';

export interface CancelledHolder {
  sourceId: string;
  deskId: string | null;
  email: string;
  name: string | null;
  role: Role;
}

export const selectTickets = (db: Db, sourceId: string, ids: string[]): Promise<TicketRow[]> =>
  inChunks(ids, (chunk) =>
    db
      .selectFrom('shopTickets')
      .selectAll()
      .where('sourceId', '=', sourceId)
      .where('ticketId', 'in', chunk)
      .execute(),
  );

/** From every shop. */
export const selectTicketsOf = (db: Db, emails: string[]): Promise<TicketRow[]> =>
  inChunks(emails, (chunk) => db.selectFrom('shopTickets').selectAll().where('email', 'in', chunk).execute());

export async function upsertTickets(tx: Tx, rows: TicketRow[]): Promise<void> {
  await inChunks(rows, (chunk) =>
    tx
      .insertInto('shopTickets')
      .values(chunk)
      .onConflict((clash) =>
        clash.columns(['sourceId', 'ticketId', 'email']).doUpdateSet(({ ref }) => ({
          type: ref('excluded.type'),
          code: ref('excluded.code'),
          state: ref('excluded.state'),
        })),
      )
      .execute(),
  );
}

/** People with a cancelled ticket that nobody has dealt with, and no valid one from any shop. Never an organiser. */
export const selectCancelled = (db: Db): Promise<CancelledHolder[]> =>
  db
    .selectFrom('shopTickets')
    .innerJoin('participants', 'participants.email', 'shopTickets.email')
    .select(['sourceId', 'deskId', 'participants.email', 'name', 'role'])
    .distinct()
    .where('state', '=', 'cancelled')
    .where('role', '!=', 'organiser')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shopTickets as other')
            .select('other.email')
            .whereRef('other.email', '=', 'shopTickets.email')
            .where('other.state', 'not in', ['cancelled', 'settled']),
        ),
      ),
    )
    .orderBy('participants.email')
    .execute();

export async function countHolders(db: Db, sourceId: string): Promise<number> {
  const { count } = await db
    .selectFrom('shopTickets')
    .select(({ fn }) => fn.count<number>('email').distinct().as('count'))
    .where('sourceId', '=', sourceId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function settleTickets(tx: Tx, emails: string[], suspendedAt?: number): Promise<void> {
  await inChunks(emails, (chunk) =>
    tx
      .updateTable('shopTickets')
      .set({ state: 'settled', suspendedAt })
      .where('email', 'in', chunk)
      .where('state', '=', 'cancelled')
      .execute(),
  );
}

/** When each of these people was suspended, for those who are. */
export async function selectSuspensionTimes(db: Db, emails: string[]): Promise<Map<string, number>> {
  const rows = await inChunks(emails, (chunk) =>
    db.selectFrom('suspensions').selectAll().where('email', 'in', chunk).execute(),
  );
  return new Map(rows.map(({ email, createdAt }) => [email, createdAt]));
}
