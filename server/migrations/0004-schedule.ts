import type { Migration } from '../src/types/database';
import { defaulting, primary, required } from './columns';

export const schedule: Migration = {
  name: '0004-schedule',
  async up(db) {
    await db.schema
      .createTable('delays')
      .addColumn('id', 'text', primary)
      .addColumn('at', 'bigint', required)
      .addColumn('summary', 'text', required)
      .addColumn('moves', 'text', required)
      .addColumn('undone', 'integer', defaulting(0))
      .execute();
  },
};
