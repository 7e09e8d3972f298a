import type { Migration } from '../src/types/database';

/** Log entries and delays keep their sentence as a phrase too, so that each reader gets their own language. */
export const storedPhrases: Migration = {
  name: '0033-stored-phrases',
  async up(db) {
    await db.schema.alterTable('auditLog').addColumn('phrase', 'text').execute();
    await db.schema.alterTable('delays').addColumn('phrase', 'text').execute();
  },
};
