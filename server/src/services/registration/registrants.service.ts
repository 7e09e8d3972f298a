import type { Insertable } from 'kysely';
import type { Tables, Tx } from '../../types/database';
import { insertRegistrant } from './registrants.queries';

/** For other features: adds a few addresses that are not yet on the participant list. It sends no invitation. */
export async function addRegistrants(tx: Tx, rows: Insertable<Tables['participants']>[]): Promise<void> {
  for (const row of rows) await insertRegistrant(tx, row);
}
