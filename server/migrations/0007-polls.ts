import { sql } from 'kysely';
import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const polls: Migration = {
  name: '0007-polls',
  async up(db) {
    await db.schema
      .createTable('polls')
      .addColumn('id', 'text', primary)
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('question', 'text', required)
      .addColumn('options', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('openedAt', 'bigint')
      .execute();
    await db.schema.createIndex('polls_by_sessionId').on('polls').column('sessionId').execute();
    await db.schema
      .createIndex('polls_one_open')
      .on('polls')
      .column('sessionId')
      .unique()
      .where(sql.ref('state'), '=', 'open')
      .execute();

    await db.schema
      .createTable('votes')
      .addColumn('pollId', 'text', ownedBy('polls.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('optionId', 'text', required)
      .addColumn('at', 'bigint', required)
      .addPrimaryKeyConstraint('votes_key', ['userId', 'pollId'])
      .execute();
    await db.schema.createIndex('votes_by_option').on('votes').columns(['pollId', 'optionId']).execute();
  },
};
