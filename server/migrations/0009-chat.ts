import type { Migration } from '../src/types/database';
import { defaulting, linkedTo, ownedBy, primary, required } from './columns';

const INDEXES = [
  ['chatMessages', 'sessionId', 'seq'],
  ['chatMessages', 'sessionId', 'rev'],
  ['chatMessages', 'needsReview', 'sessionId'],
  ['messageReports', 'messageId'],
  ['mutes', 'sessionId'],
  ['mutes', 'byOrganiserId'],
] as const;

export const chat: Migration = {
  name: '0009-chat',
  async up(db) {
    await db.schema
      .createTable('chatMessages')
      .addColumn('id', 'text', primary)
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('userId', 'text', linkedTo('users.id'))
      .addColumn('clientId', 'text')
      .addColumn('text', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('seq', 'integer', required)
      .addColumn('rev', 'integer')
      .addColumn('reportCount', 'integer', defaulting(0))
      .addColumn('needsReview', 'integer', required)
      .addColumn('restored', 'integer', defaulting(0))
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('chatMessages_sent_once', ['userId', 'sessionId', 'clientId'])
      .execute();

    await db.schema
      .createTable('messageReports')
      .addColumn('messageId', 'text', ownedBy('chatMessages.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('messageReports_key', ['userId', 'messageId'])
      .execute();

    await db.schema
      .createTable('mutes')
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('byOrganiserId', 'text', linkedTo('users.id'))
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('mutes_key', ['email', 'sessionId'])
      .execute();

    await db.schema
      .createTable('heldWords')
      .addColumn('word', 'text', primary)
      .addColumn('position', 'integer', required)
      .execute();

    for (const [table, ...columns] of INDEXES) {
      await db.schema
        .createIndex(`${table}_by_${columns.join('_')}`)
        .on(table)
        .columns(columns)
        .execute();
    }
  },
};
