import type { Migration } from '../src/types/database';
import { ownedBy, required } from './columns';

export const insights: Migration = {
  name: '0016-insights',
  async up(db) {
    await db.schema
      .createTable('ratings')
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('stars', 'integer', required)
      .addColumn('comment', 'text')
      .addPrimaryKeyConstraint('ratings_key', ['sessionId', 'userId'])
      .execute();
    await db.schema.createIndex('ratings_by_userId').on('ratings').columns(['userId']).execute();
  },
};
