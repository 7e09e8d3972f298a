import type { Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

export const directMessages: Migration = {
  name: '0048-direct-messages',
  async up(db) {
    await db.schema
      .createTable('directMessages')
      .addColumn('id', 'text', primary)
      .addColumn('pair', 'text', required)
      .addColumn('seq', 'integer', required)
      .addColumn('fromUserId', 'text', ownedBy('users.id'))
      .addColumn('toUserId', 'text', ownedBy('users.id'))
      .addColumn('text', 'text', required)
      .addColumn('clientId', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('directMessages_order', ['pair', 'seq'])
      .execute();
    for (const column of ['fromUserId', 'toUserId'])
      await db.schema
        .createIndex(`directMessages_by_${column}`)
        .on('directMessages')
        .column(column)
        .execute();

    await db.schema
      .createTable('conversations')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('otherId', 'text', ownedBy('users.id'))
      .addColumn('pair', 'text', required)
      .addColumn('lastSeq', 'integer', required)
      .addColumn('readSeq', 'integer', defaulting(0))
      .addPrimaryKeyConstraint('conversations_key', ['userId', 'otherId'])
      .execute();
    await db.schema.createIndex('conversations_by_otherId').on('conversations').column('otherId').execute();
    await db.schema.alterTable('personReports').addColumn('quoteChecked', 'integer', defaulting(0)).execute();
  },
};
