import type { Migration } from '../src/types/database';
import { defaulting, linkedTo, ownedBy, primary, required } from './columns';

export const sources: Migration = {
  name: '0044-sources',
  async up(db) {
    await db.schema
      .createTable('linkedSources')
      .addColumn('id', 'text', primary)
      .addColumn('kind', 'text', required)
      .addColumn('url', 'text', required)
      .addColumn('token', 'text')
      .addColumn('onCancel', 'text', required)
      .addColumn('paused', 'integer', defaulting(0))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('runs', 'integer', defaulting(0))
      .addColumn('leasedUntil', 'bigint')
      .addColumn('dueAt', 'bigint', required)
      .addColumn('retryAt', 'bigint')
      .addColumn('lookedAt', 'bigint')
      .addColumn('checkedAt', 'bigint')
      .addColumn('succeededAt', 'bigint')
      .addColumn('failures', 'integer', defaulting(0))
      .addColumn('error', 'text')
      .addColumn('review', 'text')
      .addColumn('cursor', 'text')
      .addColumn('importId', 'text', linkedTo('importSources.id'))
      .addColumn('accepted', 'text', defaulting('[]'))
      .execute();

    await db.schema
      .createTable('sourceRuns')
      .addColumn('id', 'text', primary)
      .addColumn('sourceId', 'text', ownedBy('linkedSources.id'))
      .addColumn('run', 'integer', required)
      .addColumn('at', 'bigint', required)
      .addColumn('outcome', 'text', required)
      .addColumn('text', 'text', required)
      .execute();

    await db.schema
      .createTable('shopTickets')
      .addColumn('sourceId', 'text', ownedBy('linkedSources.id'))
      .addColumn('ticketId', 'text', required)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('type', 'text')
      .addColumn('code', 'text')
      .addColumn('state', 'text', required)
      .addColumn('suspendedAt', 'bigint')
      .addPrimaryKeyConstraint('shopTickets_key', ['sourceId', 'ticketId', 'email'])
      .execute();

    await db.schema
      .createTable('apiKeys')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('hash', 'text', (column) => required(column).unique())
      .addColumn('issuedBy', 'text', ownedBy('participants.email'))
      .addColumn('createdAt', 'bigint', required)
      .addColumn('lastUsedAt', 'bigint')
      .execute();

    const indexes: [table: string, ...columns: string[]][] = [
      ['linkedSources', 'importId'],
      ['sourceRuns', 'sourceId'],
      ['shopTickets', 'email'],
      ['shopTickets', 'state', 'sourceId'],
      ['apiKeys', 'issuedBy'],
    ];
    for (const [table, ...columns] of indexes)
      await db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns).execute();
  },
};
