import type { Migration } from '../src/types/database';

export const jobDelays: Migration = {
  name: '0023-job-delays',
  async up(db) {
    await db.schema.alterTable('jobs').addColumn('delayedFrom', 'bigint').execute();
    await db.schema.createIndex('jobs_delayedFrom').on('jobs').column('delayedFrom').execute();
  },
};
