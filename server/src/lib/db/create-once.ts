import type { Db } from '../../types/database';
import { hashSecret, newId } from '../ids';

interface Creation<Made> {
  table: 'essentials' | 'floors' | 'polls' | 'rooms' | 'sessions' | 'speakers';
  userId: string;
  /** The same in each try of one create. */
  clientId: string | undefined;
  create(id: string): Promise<Made>;
  edit(id: string): Promise<Made>;
}

/**
 * A sender whose answer was lost tries again, perhaps with a correction. The row's id follows from the
 * `clientId`, so the second try finds the first one's row, and two at once cannot make two.
 */
export async function createOnce<Made>(
  db: Db,
  { table, userId, clientId, create, edit }: Creation<Made>,
): Promise<Made> {
  if (!clientId) return create(newId());
  const id = hashSecret(`${table} ${userId} ${clientId}`).slice(0, 16);
  const made = await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
  return made ? edit(id) : create(id);
}
