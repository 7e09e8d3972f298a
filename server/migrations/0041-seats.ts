import type { Migration } from '../src/types/database';
import { ownedBy, required } from './columns';

export const seats: Migration = {
  name: '0041-seats',
  async up(db) {
    await db.schema.alterTable('sessions').addColumn('capacity', 'integer').execute();
    await db.schema.alterTable('sessions').addColumn('bookingOpensAt', 'bigint').execute();
    await db.schema
      .createTable('seats')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('state', 'text', required)
      .addColumn('turn', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('seats_key', ['userId', 'sessionId'])
      .execute();
    await db.schema
      .createIndex('seats_by_sessionId')
      .on('seats')
      .columns(['sessionId', 'state', 'turn'])
      .execute();
  },
};
