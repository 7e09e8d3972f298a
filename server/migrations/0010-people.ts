import { sql } from 'kysely';
import type { Migration } from '../src/types/database';
import { linkedTo, ownedBy, primary, required } from './columns';

export const people: Migration = {
  name: '0010-people',
  async up(db, dialect) {
    const index = (table: string, columns: string[]): Promise<void> =>
      db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns).execute();

    await db.schema
      .createTable('directory')
      .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
      // Byte order, so that both databases list people alike.
      .addColumn('sortKey', dialect === 'postgres' ? sql`text collate "C"` : 'text', required)
      .addColumn('nameText', 'text', required)
      .addColumn('allText', 'text', required)
      .addColumn('listed', 'integer', required)
      .addColumn('speaker', 'integer', required)
      .addColumn('partner', 'integer', required)
      .execute();
    // SQLite then searches the index alone. PostgreSQL limits the size of an index entry.
    await index(
      'directory',
      dialect === 'sqlite'
        ? ['sortKey', 'nameText', 'allText', 'listed', 'speaker', 'partner', 'userId']
        : ['sortKey'],
    );

    await db.schema
      .createTable('connections')
      .addColumn('id', 'text', primary)
      .addColumn('pair', 'text', (column) => required(column).unique())
      .addColumn('fromUserId', 'text', ownedBy('users.id'))
      .addColumn('toUserId', 'text', ownedBy('users.id'))
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('respondedAt', 'bigint')
      .execute();
    await index('connections', ['fromUserId']);
    await index('connections', ['toUserId']);

    await db.schema
      .createTable('badges')
      .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
      .addColumn('code', 'text', (column) => required(column).unique())
      .execute();

    await db.schema
      .createTable('badgeScans')
      .addColumn('viewerId', 'text', ownedBy('users.id'))
      .addColumn('ownerId', 'text', ownedBy('users.id'))
      .addPrimaryKeyConstraint('badgeScans_key', ['viewerId', 'ownerId'])
      .execute();
    await index('badgeScans', ['ownerId']);

    await db.schema
      .createTable('blocks')
      .addColumn('blockerId', 'text', ownedBy('users.id'))
      .addColumn('blockedEmail', 'text', ownedBy('participants.email'))
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('blocks_key', ['blockerId', 'blockedEmail'])
      .execute();
    await index('blocks', ['blockedEmail']);

    await db.schema
      .createTable('personReports')
      .addColumn('id', 'text', primary)
      .addColumn('reporterId', 'text', linkedTo('users.id'))
      .addColumn('reportedEmail', 'text', ownedBy('participants.email'))
      .addColumn('reportedName', 'text', required)
      .addColumn('profileText', 'text', required)
      .addColumn('reason', 'text', required)
      .addColumn('note', 'text')
      .addColumn('createdAt', 'bigint', required)
      .addColumn('outcome', 'text')
      .addColumn('handledAt', 'bigint')
      .execute();
    await index('personReports', ['reporterId']);
    await index('personReports', ['reportedEmail']);
  },
};
