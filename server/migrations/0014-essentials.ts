import type { Migration } from '../src/types/database';
import { primary, required } from './columns';

export const essentials: Migration = {
  name: '0014-essentials',
  async up(db) {
    await db.schema
      .createTable('essentials')
      .addColumn('id', 'text', primary)
      .addColumn('title', 'text', required)
      .addColumn('order', 'integer', required)
      .addColumn('body', 'text', required)
      .execute();
  },
};
