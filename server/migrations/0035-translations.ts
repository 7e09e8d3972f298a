import type { Migration } from '../src/types/database';
import { primary, required } from './columns';

export const translations: Migration = {
  name: '0035-translations',
  async up(db) {
    await db.schema.alterTable('forum').addColumn('locales', 'text').execute();
    for (const table of ['forum', 'sessions', 'rooms', 'speakers', 'announcements', 'essentials', 'polls'])
      await db.schema.alterTable(table).addColumn('translations', 'text').execute();
    await db.schema
      .createTable('tracks')
      .addColumn('id', 'text', primary)
      .addColumn('translations', 'text', required)
      .execute();
  },
};
