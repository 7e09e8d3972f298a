import type { Db, Tables } from '../../types/database';
import type { JobKind } from './job';

export type KeyedJob = Pick<Tables['jobs'], 'dueAt' | 'lastError' | 'failedAt'>;

/** The job that was added with this key, while it waits or runs, or after it has failed. */
export const selectKeyedJob = (db: Db, kind: JobKind<unknown>, key: string): Promise<KeyedJob | undefined> =>
  db
    .selectFrom('jobs')
    .select(['dueAt', 'lastError', 'failedAt'])
    .where('kind', '=', kind.name)
    .where('key', '=', key)
    .executeTakeFirst();
