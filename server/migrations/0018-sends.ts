import { sql } from 'kysely';
import type { Migration } from '../src/types/database';
import { ownedBy, required } from './columns';

export const sends: Migration = {
  name: '0018-sends',
  async up(db) {
    await db.schema
      .createTable('sendReceipts')
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('key', 'text', required)
      .addColumn('scope', 'text', required)
      .addColumn('content', 'text', required)
      .addColumn('madeId', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('sendReceipts_key', ['userId', 'key', 'scope'])
      .execute();

    await db.schema.alterTable('meetings').addColumn('displacedId', 'text').execute();
    await db.schema.alterTable('meetings').addColumn('noteBy', 'text').execute();
    await sql`
      update meetings set "displacedId" = "replacesId"
      where state = 'pending' and exists (
        select 1 from meetings as earlier
        where earlier.id = meetings."replacesId"
          and earlier."endedBy" = 'proposal'
          and earlier."requesterId" = meetings."inviteeId"
      )`.execute(db);
  },
};
