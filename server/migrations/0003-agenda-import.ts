import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const agendaImport: Migration = {
  name: '0003-agenda-import',
  async up(db) {
    await db.schema
      .createTable('importSources')
      .addColumn('id', 'text', primary)
      .addColumn('format', 'text', required)
      .addColumn('code', 'text')
      .addColumn('name', 'text')
      .addColumn('fileName', 'text', required)
      .addColumn('importedAt', 'bigint', required)
      .addColumn('imports', 'integer', required)
      .execute();

    await db.schema
      .createTable('importedSessions')
      .addColumn('sessionId', 'text', (column) => ownedBy('sessions.id')(column).primaryKey())
      .addColumn('source', 'text', ownedBy('importSources.id'))
      .addColumn('sourceKey', 'text')
      .addColumn('imported', 'text', required)
      .execute();
    await db.schema
      .createIndex('importedSessions_by_source')
      .on('importedSessions')
      .columns(['source'])
      .execute();

    await db.schema
      .createTable('importedSpeakers')
      .addColumn('source', 'text', ownedBy('importSources.id'))
      .addColumn('key', 'text', required)
      .addColumn('speakerId', 'text', ownedBy('speakers.id'))
      .addColumn('email', 'text')
      .addColumn('imported', 'text', required)
      .addPrimaryKeyConstraint('importedSpeakers_key', ['source', 'key'])
      .execute();
    await db.schema
      .createIndex('importedSpeakers_by_speakerId')
      .on('importedSpeakers')
      .columns(['speakerId'])
      .execute();
  },
};
