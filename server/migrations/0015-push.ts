import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const push: Migration = {
  name: '0015-push',
  async up(db) {
    await db.schema
      .createTable('pushDevices')
      .addColumn('tokenHash', 'text', (column) => ownedBy('tokens.hash')(column).primaryKey())
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('endpoint', 'text', (column) => column.unique())
      .addColumn('p256dh', 'text')
      .addColumn('auth', 'text')
      .execute();
    await db.schema.createIndex('pushDevices_by_userId').on('pushDevices').columns(['userId']).execute();

    await db.schema
      .createTable('notices')
      .addColumn('id', 'text', primary)
      .addColumn('serial', 'bigint', required)
      .addColumn('notice', 'text', required)
      .execute();
    await db.schema.createIndex('notices_by_serial').on('notices').columns(['serial']).execute();

    await db.schema
      .createTable('pushSubjects')
      .addColumn('tag', 'text', primary)
      .addColumn('serial', 'bigint', required)
      .execute();

    await db.schema
      .createTable('pushQueues')
      .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
      .addColumn('queue', 'text', required)
      .addColumn('dueAt', 'bigint')
      .execute();
    await db.schema.createIndex('pushQueues_by_dueAt').on('pushQueues').columns(['dueAt']).execute();

    await db.schema
      .createTable('sentReminders')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('key', 'text', required)
      .addColumn('start', 'bigint', required)
      .addPrimaryKeyConstraint('sentReminders_key', ['userId', 'key', 'start'])
      .execute();
  },
};
