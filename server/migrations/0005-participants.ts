import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const participants: Migration = {
  name: '0005-participants',
  async up(db) {
    for (const column of ['deskId', 'searchText', 'deskSignInBy']) {
      await db.schema.alterTable('participants').addColumn(column, 'text').execute();
    }
    await db.schema
      .createIndex('participants_by_deskId')
      .on('participants')
      .column('deskId')
      .unique()
      .execute();
    // Holds all that a search compares, in the order of its results, so a search reads no row that it skips.
    await db.schema
      .createIndex('participants_by_searchText')
      .on('participants')
      .columns(['searchText', 'email'])
      .execute();

    await db.schema
      .createTable('reviewerPasses')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', (column) => ownedBy('participants.email')(column).unique())
      .addColumn('label', 'text', required)
      .addColumn('codeHash', 'text', required)
      .addColumn('expiresAt', 'bigint', required)
      .execute();

    await db.schema
      .createTable('invitationNotes')
      .addColumn('id', 'text', primary)
      .addColumn('text', 'text', required)
      .execute();
  },
};
