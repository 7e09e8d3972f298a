import type { Migration } from '../src/types/database';

/** The language in which each person gets mail and pushes. */
export const userLocales: Migration = {
  name: '0034-user-locales',
  async up(db) {
    await db.schema.alterTable('users').addColumn('locale', 'text').execute();
  },
};
