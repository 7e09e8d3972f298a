import type { Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

export const live: Migration = {
  name: '0006-live',
  async up(db) {
    await db.schema
      .createTable('liveRooms')
      .addColumn('sessionId', 'text', (column) => ownedBy('sessions.id')(column).primaryKey())
      .addColumn('chatPaused', 'integer', defaulting(0))
      .addColumn('chatRev', 'integer', defaulting(0))
      .addColumn('chatFreeAt', 'bigint', defaulting(0))
      .addColumn('stageQuestionId', 'text')
      .execute();

    await db.schema
      .createTable('moderators')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('sessionId', 'text', (column) => column.references('sessions.id').onDelete('cascade'))
      .addColumn('roomId', 'text', (column) => column.references('rooms.id').onDelete('cascade'))
      .addColumn('track', 'text')
      .execute();
    for (const column of ['email', 'sessionId', 'roomId']) {
      await db.schema.createIndex(`moderators_by_${column}`).on('moderators').column(column).execute();
    }

    await db.schema
      .createTable('stageLinks')
      .addColumn('id', 'text', primary)
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('hash', 'text', (column) => column.notNull().unique())
      .addColumn('createdAt', 'bigint', required)
      .execute();
    await db.schema.createIndex('stageLinks_by_sessionId').on('stageLinks').column('sessionId').execute();
  },
};
