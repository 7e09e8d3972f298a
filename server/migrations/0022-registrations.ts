import { createHash } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import type { Dialect, Migration } from '../src/types/database';
import { defaulting, ownedBy, primary, required } from './columns';

const addIndex = (db: Kysely<unknown>, table: string, column: string): Promise<void> =>
  db.schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();

/** The database makes the ids, so that no way of adding a participant can leave one out. */
async function addRegistrationIds(db: Kysely<unknown>, dialect: Dialect): Promise<void> {
  const participants = db.schema.alterTable('participants');
  if (dialect === 'postgres') {
    const fresh = sql`replace(gen_random_uuid()::text, '-', '')`;
    await participants.addColumn('registrationId', 'text', (column) => column.defaultTo(fresh)).execute();
  } else {
    // SQLite cannot add a column whose default is an expression.
    const giveId = sql`update participants set "registrationId" = lower(hex(randomblob(16)))`;
    await participants.addColumn('registrationId', 'text').execute();
    await giveId.execute(db);
    await sql`create trigger participants_get_id after insert on participants
      when new."registrationId" is null
      begin ${giveId} where email = new.email; end`.execute(db);
  }
  await db.schema
    .createIndex('participants_by_registrationId')
    .on('participants')
    .column('registrationId')
    .unique()
    .execute();
}

/** Counters were keyed on user ids, addresses and hashed addresses. */
async function moveCountersToRegistrations(db: Kysely<unknown>): Promise<void> {
  const people = await sql<{ email: string; userId: string | null; registrationId: string }>`
    select participants.email, users.id as "userId", "registrationId"
    from participants left join users on users.email = participants.email`.execute(db);
  const registrationOf = new Map<string | null, string>();
  for (const { email, userId, registrationId } of people.rows) {
    for (const name of [email, userId, createHash('sha256').update(email).digest('base64url')]) {
      registrationOf.set(name, registrationId);
    }
  }
  const counters = await sql<{ key: string }>`select key from "rateCounters"`.execute(db);
  for (const { key } of counters.rows) {
    const [limit = '', ...parts] = key.split(':');
    if (limit === 'reviewer-codes') continue;
    // An address may hold a colon.
    const holders = registrationOf.has(parts.join(':')) ? [parts.join(':')] : parts;
    if (!holders.every((holder) => registrationOf.has(holder))) continue;
    const moved = [limit, ...holders.map((holder) => registrationOf.get(holder))].join(':');
    await sql`update "rateCounters" set key = ${moved} where key = ${key}`.execute(db);
  }
}

/** A block belonged to the blocker's account. */
async function moveBlocksToRegistrations(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('registrationBlocks')
    .addColumn('blockerEmail', 'text', ownedBy('participants.email'))
    .addColumn('blockedEmail', 'text', ownedBy('participants.email'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('blocks_pair', ['blockerEmail', 'blockedEmail'])
    .execute();
  await sql`insert into "registrationBlocks"
    select users.email, "blockedEmail", blocks."createdAt" from blocks join users on users.id = "blockerId"`.execute(
    db,
  );
  await db.schema.dropTable('blocks').execute();
  await db.schema.alterTable('registrationBlocks').renameTo('blocks').execute();
  await addIndex(db, 'blocks', 'blockedEmail');
}

/** A report of a message belonged to the reporter's account. */
async function moveMessageReportsToRegistrations(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('registrationReports')
    .addColumn('messageId', 'text', ownedBy('chatMessages.id'))
    .addColumn('reporterEmail', 'text', ownedBy('participants.email'))
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('messageReports_once', ['reporterEmail', 'messageId'])
    .execute();
  await sql`insert into "registrationReports"
    select "messageId", users.email, reports."createdAt" from "messageReports" reports join users on users.id = "userId"`.execute(
    db,
  );
  await db.schema.dropTable('messageReports').execute();
  await db.schema.alterTable('registrationReports').renameTo('messageReports').execute();
  await addIndex(db, 'messageReports', 'messageId');
}

async function addDeletedAccounts(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('deletedAccounts')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', ownedBy('participants.email'))
    .addColumn('deletedAt', 'bigint', required)
    .execute();
  await addIndex(db, 'deletedAccounts', 'email');
  await db.schema.alterTable('meetings').addColumn('formerPersonId', 'text').execute();
}

async function addLinkColumns(db: Kysely<unknown>): Promise<void> {
  const links = db.schema.alterTable('signInLinks');
  await links.addColumn('mailed', 'integer', defaulting(1)).execute();
  await links.addColumn('newest', 'integer', defaulting(0)).execute();
  await links.addColumn('spent', 'integer', defaulting(0)).execute();
  await links
    .addColumn('issuerTokenHash', 'text', (column) => column.references('tokens.hash').onDelete('cascade'))
    .execute();
  await addIndex(db, 'signInLinks', 'issuerTokenHash');
}

/** The outbox alone knew which invitations had not been delivered. */
async function addInvitationStates(db: Kysely<unknown>): Promise<void> {
  for (const column of ['invitation', 'invitationFailure']) {
    await db.schema.alterTable('participants').addColumn(column, 'text').execute();
  }
  await sql`update participants set invitation = 'sent' where "invitedAt" is not null`.execute(db);
  const jobs = await sql<{
    payload: string;
    failedAt: number | null;
    lastError: string | null;
    firstDueAt: number;
  }>`
    select payload, "failedAt", "lastError", "firstDueAt" from jobs where kind = 'invitation' order by "firstDueAt"`.execute(
    db,
  );
  for (const { payload, failedAt, lastError, firstDueAt } of jobs.rows) {
    const { email } = JSON.parse(payload) as { email: string };
    // A reminder, which comes at least a day later, has taken the place of an earlier invitation.
    await sql`update participants
      set invitation = ${failedAt === null ? 'sending' : 'failed'}, "invitationFailure" = ${lastError}
      where email = ${email} and "invitedAt" <= ${firstDueAt}`.execute(db);
  }
}

export const registrations: Migration = {
  name: '0022-registrations',
  async up(db, dialect) {
    await addRegistrationIds(db, dialect);
    await moveCountersToRegistrations(db);
    await moveBlocksToRegistrations(db);
    await moveMessageReportsToRegistrations(db);
    await addDeletedAccounts(db);
    await db.schema.alterTable('personReports').addColumn('quote', 'text').execute();
    await addLinkColumns(db);
    await addInvitationStates(db);
  },
};
