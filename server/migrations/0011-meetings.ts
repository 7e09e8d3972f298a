import type { Migration } from '../src/types/database';
import { linkedTo, ownedBy, primary, required } from './columns';

export const meetings: Migration = {
  name: '0011-meetings',
  async up(db) {
    await db.schema
      .createTable('meetings')
      .addColumn('id', 'text', primary)
      .addColumn('requesterId', 'text', linkedTo('users.id'))
      .addColumn('inviteeId', 'text', linkedTo('users.id'))
      .addColumn('start', 'bigint', required)
      .addColumn('end', 'bigint', required)
      .addColumn('state', 'text', required)
      .addColumn('meetingPoint', 'text', required)
      .addColumn('note', 'text')
      .addColumn('clientId', 'text')
      .addColumn('replacesId', 'text')
      .addColumn('endedBy', 'text')
      .addColumn('unseenBy', 'text')
      .addColumn('mailDue', 'integer', required)
      .addColumn('acceptedAt', 'bigint')
      .addColumn('updatedAt', 'bigint', required)
      .execute();
    for (const columns of [['requesterId', 'start'], ['inviteeId', 'start'], ['start']]) {
      await db.schema.createIndex(`meetings_by_${columns[0]}`).on('meetings').columns(columns).execute();
    }

    await db.schema
      .createTable('calendarFeeds')
      .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
      .addColumn('hash', 'text', (column) => required(column).unique())
      .addColumn('createdAt', 'bigint', required)
      .addColumn('expiresAt', 'bigint')
      .execute();
  },
};
