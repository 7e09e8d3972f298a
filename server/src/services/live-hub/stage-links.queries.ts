import type { Db, Tables, Tx } from '../../types/database';

export type StageLinkRow = Tables['stageLinks'];

export const selectStageLinks = (db: Db, by: 'sessionId' | 'hash', value: string): Promise<StageLinkRow[]> =>
  db.selectFrom('stageLinks').selectAll().where(by, '=', value).orderBy('createdAt').execute();

export async function insertStageLink(tx: Tx, row: StageLinkRow): Promise<void> {
  await tx.insertInto('stageLinks').values(row).execute();
}

export const deleteStageLink = (tx: Tx, id: string): Promise<StageLinkRow | undefined> =>
  tx.deleteFrom('stageLinks').where('id', '=', id).returningAll().executeTakeFirst();

export const updateStageLinkHash = (tx: Tx, id: string, hash: string): Promise<StageLinkRow | undefined> =>
  tx.updateTable('stageLinks').set({ hash }).where('id', '=', id).returningAll().executeTakeFirst();
