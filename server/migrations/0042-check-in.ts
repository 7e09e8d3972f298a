import type { Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

export const checkIn: Migration = {
  name: '0042-check-in',
  async up(db) {
    await db.schema
      .createTable('ticketCodes')
      .addColumn('digest', 'text', primary)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('source', 'text', required)
      .execute();
    await db.schema
      .createTable('printedBadges')
      .addColumn('code', 'text', primary)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .execute();
    await db.schema
      .createTable('doorScans')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
      .addColumn('at', 'bigint', required)
      .addColumn('changedAt', 'bigint', required)
      .addColumn('undone', 'integer', defaulting(0))
      .addColumn('objection', 'text')
      .execute();
    for (const table of ['ticketCodes', 'printedBadges', 'doorScans'])
      await db.schema.createIndex(`${table}_by_email`).on(table).column('email').execute();
    await db.schema
      .createIndex('doorScans_by_sessionId')
      .on('doorScans')
      .columns(['sessionId', 'changedAt'])
      .execute();
  },
};
