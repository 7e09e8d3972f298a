import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { expect, test } from 'vitest';
import { runMissingMigrations } from '../../lib/db/open-store';
import { hashSecret } from '../../lib/crypto/ids';
import { product } from '../../routes';
import type { Tables } from '../../types/database';

test('the counters, blocks, reports and invitations of 1.0.0 move to registrations', async () => {
  const sqlite = new Sqlite(':memory:');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });
  await runMissingMigrations(
    db,
    'sqlite',
    product.migrations.filter(({ name }) => name < '0017'),
  );
  sqlite.exec(`
    pragma foreign_keys = off;
    insert into participants (email, role, "importedAt", "invitedAt")
      values ('ana@x.org', 'participant', 0, null), ('ben@x.org', 'participant', 0, 5), ('cy@x.org', 'participant', 0, 5);
    insert into users (id, email, "displayName", "pushAlias", "createdAt")
      values ('ana', 'ana@x.org', 'Ana', 'a', 0), ('ben', 'ben@x.org', 'Ben', 'b', 0);
    insert into blocks values ('ana', 'cy@x.org', 7);
    insert into "messageReports" values ('message', 'ben', 8);
    insert into "rateCounters" values ('daily-mails:cy@x.org', 1, 9), ('photos:ana', 2, 9),
      ('meeting-alerts:ana:ben', 3, 9), ('declined:${hashSecret('cy@x.org')}:ana', 4, 9), ('unregistered:::1', 5, 9);
    insert into jobs (id, kind, lane, priority, payload, "dueAt", "firstDueAt", "failedAt", "lastError")
      values ('job', 'invitation', 'mail', 9, '{"email":"cy@x.org"}', 6, 6, 7, '550 Unknown');
  `);
  await runMissingMigrations(db, 'sqlite', product.migrations);

  const rows = async (query: string) => (await sql.raw<any>(query).execute(db)).rows.map(Object.values);
  const [ana, ben, cy] = (await rows('select "registrationId" from participants order by email')).flat();
  expect(new Set([ana, ben, cy]).size).toBe(3);
  expect((await rows('select key from "rateCounters" order by count')).flat()).toEqual([
    `daily-mails:${cy}`,
    `photos:${ana}`,
    `meeting-alerts:${ana}:${ben}`,
    `declined:${cy}:${ana}`,
    'unregistered:::1',
  ]);
  expect(await rows('select * from blocks')).toEqual([['ana@x.org', 'cy@x.org', 7]]);
  expect(await rows('select * from "messageReports"')).toEqual([['message', 'ben@x.org', 8]]);
  expect(await rows('select invitation, "invitationFailure" from participants order by email')).toEqual([
    [null, null],
    ['sent', null],
    ['failed', '550 Unknown'],
  ]);
  await db.destroy();
});
