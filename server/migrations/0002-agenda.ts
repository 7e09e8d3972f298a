import type { Migration } from '../src/types/database';
import { linkedTo, ownedBy, primary, required } from './columns';

export const agenda: Migration = {
  name: '0002-agenda',
  async up(db) {
    await db.schema
      .createTable('rooms')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('floorId', 'text')
      .addColumn('x', 'double precision')
      .addColumn('y', 'double precision')
      .execute();

    await db.schema
      .createTable('speakers')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('title', 'text')
      .addColumn('organisation', 'text')
      .addColumn('bio', 'text', required)
      .addColumn('photoId', 'text', linkedTo('images.id'))
      .addColumn('email', 'text', linkedTo('participants.email'))
      .execute();
    await db.schema.createIndex('speakers_by_email').on('speakers').columns(['email']).execute();
    await db.schema.createIndex('speakers_by_photoId').on('speakers').columns(['photoId']).execute();

    await db.schema
      .createTable('sessions')
      .addColumn('id', 'text', primary)
      .addColumn('title', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('track', 'text')
      .addColumn('roomId', 'text', (column) => column.references('rooms.id'))
      .addColumn('start', 'bigint', required)
      .addColumn('end', 'bigint', required)
      .addColumn('liveEnabled', 'integer', required)
      .addColumn('cancelled', 'integer', required)
      .addColumn('updatedAt', 'bigint', required)
      .addColumn('edits', 'text')
      .addColumn('description', 'text', required)
      .execute();
    await db.schema.createIndex('sessions_by_roomId').on('sessions').columns(['roomId']).execute();
    await db.schema.createIndex('sessions_by_start').on('sessions').columns(['start']).execute();

    await db.schema
      .createTable('sessionSpeakers')
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('speakerId', 'text', ownedBy('speakers.id'))
      .addColumn('position', 'integer', required)
      .addPrimaryKeyConstraint('sessionSpeakers_key', ['sessionId', 'speakerId'])
      .execute();
    await db.schema
      .createIndex('sessionSpeakers_by_speakerId')
      .on('sessionSpeakers')
      .columns(['speakerId'])
      .execute();

    await db.schema
      .createTable('bookmarks')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('sessionId', 'text', ownedBy('sessions.id'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('seenVersion', 'bigint', required)
      .addPrimaryKeyConstraint('bookmarks_key', ['userId', 'sessionId'])
      .execute();
    await db.schema.createIndex('bookmarks_by_sessionId').on('bookmarks').columns(['sessionId']).execute();

    await db.schema
      .createTable('lostBookmarks')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('sessionId', 'text', required)
      .addColumn('title', 'text', required)
      .addColumn('start', 'bigint', required)
      .addPrimaryKeyConstraint('lostBookmarks_key', ['userId', 'sessionId'])
      .execute();
  },
};
