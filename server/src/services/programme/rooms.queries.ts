import { withIds } from '../../lib/db/bulk';
import type { StoredRoom } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';

export function selectRooms(db: Db, ids: string[] | null): Promise<StoredRoom[]> {
  const all = db.selectFrom('rooms').selectAll().orderBy('name').orderBy('id');
  return withIds(ids, all, (chunk) => all.where('id', 'in', chunk));
}

export async function deleteRoomRow(tx: Tx, id: string): Promise<boolean> {
  return (await tx.deleteFrom('rooms').where('id', '=', id).executeTakeFirst()).numDeletedRows > 0;
}

export async function selectFloorIds(db: Db): Promise<string[]> {
  return (await db.selectFrom('floors').select('id').execute()).map(({ id }) => id);
}
