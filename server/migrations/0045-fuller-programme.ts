import type { Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

export const fullerProgramme: Migration = {
  name: '0045-fuller-programme',
  async up({ schema }) {
    await schema
      .createTable('sessionTypes')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('basedOn', 'text', required)
      .addColumn('translations', 'text')
      .execute();
    // It has no foreign key, because a backup is restored in the order in which the tables were made.
    await schema.alterTable('sessions').addColumn('ownTypeId', 'text').execute();
    await schema.alterTable('sessionSpeakers').addColumn('chair', 'integer', defaulting(0)).execute();
    await schema.alterTable('speakers').addColumn('photoSource', 'text').execute();

    await schema
      .createTable('sessionLinks')
      .addColumn('sessionId', 'text', (column) => ownedBy('sessions.id')(column).primaryKey())
      .addColumn('links', 'text', required)
      .execute();
    await schema
      .createTable('sessionFiles')
      .addColumn('id', 'text', primary)
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('name', 'text', required)
      .addColumn('size', 'integer', required)
      .addColumn('data', 'bytea', required)
      .execute();
    await schema.createIndex('sessionFilesBySession').on('sessionFiles').column('sessionId').execute();
  },
};
