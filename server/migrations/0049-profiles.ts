import { sql } from 'kysely';
import type { Migration } from '../src/types/database';
import { ownedBy, required } from './columns';

export const profiles: Migration = {
  name: '0049-profiles',
  async up(db, dialect) {
    for (const table of ['users', 'participants']) {
      for (const column of ['country', 'languages', 'link', 'interests'])
        await db.schema.alterTable(table).addColumn(column, 'text').execute();
    }
    await db.schema.alterTable('forum').addColumn('interests', 'text').execute();
    await db.schema
      .createTable('directoryTags')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('tag', 'text', required)
      .addColumn('listed', 'integer', required)
      // Byte order, so that both databases suggest the same people.
      .addColumn('place', dialect === 'postgres' ? sql`text collate "C"` : 'text', required)
      .addPrimaryKeyConstraint('directoryTags_pair', ['userId', 'tag'])
      .execute();
    await db.schema
      .createIndex('directoryTags_by_tag')
      .on('directoryTags')
      .columns(['tag', 'listed', 'place', 'userId'])
      .execute();
  },
};
