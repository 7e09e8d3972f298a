import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const deletedImports: Migration = {
  name: '0032-deleted-imports',
  async up(db) {
    await db.schema
      .createTable('deletedImports')
      .addColumn('sessionId', 'text', primary)
      .addColumn('source', 'text', ownedBy('importSources.id'))
      .addColumn('sourceKey', 'text')
      .addColumn('imported', 'text', required)
      .execute();
    await db.schema.createIndex('deletedImports_by_source').on('deletedImports').column('source').execute();
  },
};
