import type { Insertable, Updateable } from 'kysely';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import type { Db, Tables, Tx } from '../../types/database';
import type { SourceRow } from '../../types/sources';

export type SourcePatch = Updateable<Tables['linkedSources']>;

export const selectSources = (db: Db): Promise<SourceRow[]> =>
  db.selectFrom('linkedSources').selectAll().orderBy('createdAt').orderBy('id').execute();

export const selectSource = (db: Db, id: string): Promise<SourceRow | undefined> =>
  db.selectFrom('linkedSources').selectAll().where('id', '=', id).executeTakeFirst();

export async function insertSource(tx: Tx, row: Insertable<Tables['linkedSources']>): Promise<void> {
  await tx.insertInto('linkedSources').values(row).execute();
}

export const updateSource = (tx: Tx, id: string, patch: SourcePatch): Promise<SourceRow | undefined> =>
  tx.updateTable('linkedSources').set(patch).where('id', '=', id).returningAll().executeTakeFirst();

/** Changes nothing, and gives `undefined`, if another run has started since `source` was read. */
export const updateInRun = (tx: Tx, source: SourceRow, patch: SourcePatch): Promise<SourceRow | undefined> =>
  tx
    .updateTable('linkedSources')
    .set(patch)
    .where('id', '=', source.id)
    .where('runs', '=', source.runs)
    .returningAll()
    .executeTakeFirst();

export const deleteSource = (tx: Tx, id: string): Promise<SourceRow | undefined> =>
  tx.deleteFrom('linkedSources').where('id', '=', id).returningAll().executeTakeFirst();

export const selectRuns = (db: Db): Promise<Tables['sourceRuns'][]> =>
  db.selectFrom('sourceRuns').selectAll().orderBy('run', 'desc').execute();

/** Also drops the source's oldest runs. */
export async function insertRun(tx: Tx, run: Tables['sourceRuns']): Promise<void> {
  await tx.insertInto('sourceRuns').values(run).execute();
  const newest = tx
    .selectFrom('sourceRuns')
    .select('id')
    .where('sourceId', '=', run.sourceId)
    .orderBy('run', 'desc')
    .limit(SOURCE_LIMITS.keptRuns);
  await tx
    .deleteFrom('sourceRuns')
    .where('sourceId', '=', run.sourceId)
    .where('id', 'not in', newest)
    .execute();
}

export const selectOrganisers = (db: Db): Promise<{ email: string; userId: string | null }[]> =>
  db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'users.id as userId'])
    .where('role', '=', 'organiser')
    .where('participants.email', 'not in', db.selectFrom('suspensions').select('email'))
    .execute();
