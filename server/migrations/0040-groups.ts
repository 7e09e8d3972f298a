import type { Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

export const groups: Migration = {
  name: '0040-groups',
  async up(db) {
    await db.schema
      .createTable('groups')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('colour', 'text', required)
      .addColumn('badge', 'integer', defaulting(0))
      .execute();
    await db.schema
      .createTable('groupMembers')
      .addColumn('groupId', 'text', ownedBy('groups.id'))
      .addColumn('registrationId', 'text', ownedBy('participants.registrationId'))
      .addColumn('listed', 'integer', defaulting(0))
      .addPrimaryKeyConstraint('groupMembers_pair', ['groupId', 'registrationId'])
      .execute();
    await db.schema
      .createIndex('groupMembers_by_registrationId')
      .on('groupMembers')
      .column('registrationId')
      .execute();
    for (const table of ['sessions', 'lostBookmarks', 'announcements', 'essentials'])
      await db.schema.alterTable(table).addColumn('groupIds', 'text').execute();
    await db.schema.alterTable('sessions').addColumn('plannedGroupIds', 'text').execute();
    await db.schema.alterTable('bookmarks').addColumn('planned', 'integer', defaulting(0)).execute();
    await db.schema
      .createTable('restrictedSpeakers')
      .addColumn('speakerId', 'text', (column) => ownedBy('speakers.id')(column).primaryKey())
      .execute();
    await db.schema.alterTable('announcements').addColumn('mailed', 'integer', defaulting(0)).execute();
  },
};
