import type { Migration } from '../src/types/database';
import { primary, required } from './columns';

export const importMappings: Migration = {
  name: '0043-import-mappings',
  async up(db) {
    await db.schema.alterTable('importSources').addColumn('mapping', 'text').execute();
    await db.schema
      .createTable('listMappings')
      .addColumn('id', 'text', primary)
      .addColumn('remembered', 'text', required)
      .addColumn('usedAt', 'bigint', required)
      .execute();
  },
};
