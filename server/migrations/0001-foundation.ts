import type { Migration } from '../src/types/database';
import { sql } from 'kysely';
import { defaulting, linkedTo, ownedBy, primary, required } from './columns';

export const foundation: Migration = {
  name: '0001-foundation',
  async up(db, dialect) {
    await db.schema
      .createTable('meta')
      .addColumn('key', 'text', primary)
      .addColumn('value', 'text', required)
      .execute();

    await db.schema
      .createTable('images')
      .addColumn('id', 'text', primary)
      .addColumn('data', 'bytea', required)
      .addColumn('width', 'integer', required)
      .addColumn('height', 'integer', required)
      .execute();

    await db.schema
      .createTable('forum')
      .addColumn('singleton', 'integer', primary)
      .addColumn('id', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('timezone', 'text', required)
      .addColumn('startDate', 'text', required)
      .addColumn('endDate', 'text', required)
      .addColumn('meetingPoints', 'text', required)
      .addColumn('agendaPublished', 'integer', required)
      .addColumn('logoId', 'text', linkedTo('images.id'))
      .addColumn('accentColor', 'text', required)
      .addColumn('contactEmail', 'text')
      .addColumn('codeOfConduct', 'text')
      .execute();

    await db.schema
      .createTable('participants')
      .addColumn('email', 'text', primary)
      .addColumn('role', 'text', required)
      .addColumn('name', 'text')
      .addColumn('title', 'text')
      .addColumn('organisation', 'text')
      .addColumn('doorVolunteer', 'integer', defaulting(0))
      .addColumn('importedAt', 'bigint', required)
      .addColumn('invitedAt', 'bigint')
      .execute();
    await db.schema.createIndex('participants_by_role').on('participants').columns(['role']).execute();

    await db.schema
      .createTable('suspensions')
      .addColumn('email', 'text', primary)
      .addColumn('createdAt', 'bigint', required)
      .execute();

    await db.schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', (column) => ownedBy('participants.email')(column).unique())
      .addColumn('displayName', 'text', required)
      .addColumn('title', 'text')
      .addColumn('organisation', 'text')
      .addColumn('bio', 'text')
      .addColumn('photoId', 'text', linkedTo('images.id'))
      .addColumn('directoryVisible', 'integer', defaulting(1))
      .addColumn('pushEnabled', 'integer', defaulting(1))
      .addColumn('meetingsEnabled', 'integer', defaulting(1))
      .addColumn('shareContact', 'integer', defaulting(0))
      .addColumn('profileComplete', 'integer', defaulting(0))
      .addColumn('pushAlias', 'text', required)
      .addColumn('conductAcceptedAt', 'bigint')
      .addColumn('createdAt', 'bigint', required)
      .execute();
    await db.schema.createIndex('users_by_photoId').on('users').columns(['photoId']).execute();

    await db.schema
      .createTable('tokens')
      .addColumn('hash', 'text', primary)
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('issuedAt', 'bigint', required)
      .addColumn('expiresAt', 'bigint')
      .execute();
    await db.schema.createIndex('tokens_by_userId').on('tokens').columns(['userId']).execute();

    await db.schema
      .createTable('signInLinks')
      .addColumn('hash', 'text', primary)
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addColumn('codeHash', 'text', required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required)
      .execute();
    await db.schema.createIndex('signInLinks_by_email').on('signInLinks').columns(['email']).execute();

    await db.schema
      .createTable('rateCounters')
      .addColumn('key', 'text', primary)
      .addColumn('count', 'integer', required)
      .addColumn('resetAt', 'bigint', required)
      .execute();

    await db.schema
      .createTable('jobs')
      .addColumn('id', 'text', primary)
      .addColumn('kind', 'text', required)
      .addColumn('key', 'text')
      .addColumn('lane', 'text', required)
      .addColumn('priority', 'integer', required)
      .addColumn('payload', 'text', required)
      .addColumn('dueAt', 'bigint', required)
      .addColumn('firstDueAt', 'bigint', required)
      .addColumn('leasedUntil', 'bigint', defaulting(0))
      .addColumn('attempts', 'integer', defaulting(0))
      .addColumn('lastError', 'text')
      .addColumn('failedAt', 'bigint')
      .execute();
    await db.schema.createIndex('jobs_by_lane').on('jobs').columns(['lane', 'priority', 'dueAt']).execute();
    await db.schema.createIndex('jobs_by_kind').on('jobs').columns(['kind', 'key']).execute();

    await db.schema
      .createTable('syncHeads')
      .addColumn('collection', 'text', primary)
      .addColumn('rev', 'bigint', required)
      .execute();

    await db.schema
      .createTable('syncChanges')
      .addColumn('collection', 'text', required)
      .addColumn('id', 'text', required)
      .addColumn('rev', 'bigint', required)
      .addPrimaryKeyConstraint('syncChanges_key', ['collection', 'id'])
      .execute();
    await db.schema
      .createIndex('syncChanges_by_collection')
      .on('syncChanges')
      .columns(['collection', 'rev'])
      .execute();

    await db.schema
      .createTable('auditLog')
      .addColumn('id', 'text', primary)
      .addColumn('at', 'bigint', required)
      .addColumn('actorEmail', 'text', required)
      .addColumn('action', 'text', required)
      .addColumn('detail', 'text', required)
      .execute();
    await db.schema.createIndex('auditLog_by_at').on('auditLog').columns(['at']).execute();

    if (dialect === 'postgres') {
      // Socket.IO's adapter passes large packets between nodes through this table.
      await sql`create unlogged table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(
        db,
      );
    }
  },
};
