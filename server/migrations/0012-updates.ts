import type { Migration } from '../src/types/database';
import { linkedTo, primary, required } from './columns';

export const updates: Migration = {
  name: '0012-updates',
  async up(db) {
    await db.schema
      .createTable('announcements')
      .addColumn('id', 'text', primary)
      .addColumn('title', 'text', required)
      .addColumn('imageId', 'text', linkedTo('images.id'))
      .addColumn('pinned', 'integer', required)
      .addColumn('pushed', 'integer', required)
      .addColumn('publishedAt', 'bigint', required)
      .addColumn('scheduled', 'integer', required)
      .addColumn('body', 'text', required)
      .execute();
    await db.schema
      .createIndex('announcements_by_scheduled')
      .on('announcements')
      .columns(['scheduled', 'pinned', 'publishedAt'])
      .execute();
  },
};
