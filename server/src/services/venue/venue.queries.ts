import type { Db, Tables, Tx } from '../../types/database';

export type FloorRow = Tables['floors'];

export function selectFloors(db: Db, ids: string[] | null): Promise<FloorRow[]> {
  const all = db.selectFrom('floors').selectAll().orderBy('order').orderBy('id');
  return (ids ? all.where('id', 'in', ids) : all).execute();
}

export async function insertFloor(tx: Tx, floor: FloorRow): Promise<void> {
  await tx.insertInto('floors').values(floor).execute();
}

/** Locks the row, and gives it as it is after the update. */
export function updateFloor(tx: Tx, id: string, patch: Partial<FloorRow>): Promise<FloorRow | undefined> {
  return tx
    .updateTable('floors')
    .set({ ...patch, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export function deleteFloor(tx: Tx, id: string): Promise<FloorRow | undefined> {
  return tx.deleteFrom('floors').where('id', '=', id).returningAll().executeTakeFirst();
}
