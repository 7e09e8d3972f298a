import { sql, type Kysely } from 'kysely';
import type { Dialect, Migration } from '../src/types/database';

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

export const registrations: Migration = {
  name: '0022-registrations',
  async up(db, dialect) {
    await addRegistrationIds(db, dialect);
  },
};
