import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const questions: Migration = {
  name: '0008-questions',
  async up(db) {
    await db.schema
      .createTable('questions')
      .addColumn('id', 'text', primary)
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('clientId', 'text')
      .addColumn('text', 'text', required)
      .addColumn('anonymous', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('questions_sent_once', ['userId', 'sessionId', 'clientId'])
      .execute();
    await db.schema
      .createIndex('questions_by_session')
      .on('questions')
      .columns(['sessionId', 'state'])
      .execute();
    await db.schema
      .createIndex('questions_by_state')
      .on('questions')
      .columns(['state', 'createdAt'])
      .execute();

    await db.schema
      .createTable('upvotes')
      .addColumn('questionId', 'text', ownedBy('questions.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addPrimaryKeyConstraint('upvotes_key', ['userId', 'questionId'])
      .execute();
    await db.schema.createIndex('upvotes_by_questionId').on('upvotes').column('questionId').execute();
  },
};
