import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { DAY, HOUR } from '@core/types/limits/common';
import type { Person } from '../../../../test/support/forum';
import { addFilledPerson } from '../../../../test/support/personal-rows';
import { Scene, SCENE_FORUM, SCENE_TIME } from '../../../../test/support/scene';
import { useForum } from '../../../../test/support/use-forum';
import {
  PERSON_LINKS,
  PERSONAL_TABLES,
  selectIdentities,
  selectLinkedRows,
  type TableLink,
} from '../../lib/db/personal-rows';
import type { Row } from '../../types/backup';
import type { Identity } from '../../types/personal-data';
import { TABLE_CLASSES } from '../../utils/privacy/table-classes';

const forum = useForum({ now: SCENE_TIME, push: true });
let scene: Scene;
beforeAll(async () => void (scene = await Scene.create(forum)));

const nameOf = ({ table, column }: TableLink) => `${table}.${column}`;
const tableOf = (column: string) => column.split('.')[0];
const identify = async (email: string) => (await selectIdentities(forum.ctx.db, [email]))[0]!;
const rowsOf = async (table: string) =>
  (await sql<Row>`select * from ${sql.table(table)}`.execute(forum.ctx.db)).rows;

/** The real schema. Socket.IO's adapter adds a table of packets in transit on PostgreSQL. */
const realTables = async () =>
  (await forum.ctx.db.introspection.getTables()).filter(({ name }) => name !== 'socket_io_attachments');

/** Every column of every table in which one of these values can be read. It does not rely on the classes. */
async function columnsHolding(...values: (string | null)[]): Promise<string[]> {
  const found = new Set<string>();
  for (const { name } of await realTables()) {
    for (const [column, cell] of (await rowsOf(name)).flatMap((row) => Object.entries(row))) {
      if (values.some((value) => value && String(cell).includes(value))) found.add(`${name}.${column}`);
    }
  }
  return [...found].sort();
}

/** Columns that repeat who a row is about, in rows that last as long as the registration. */
const IN_KEPT_ROWS = [
  'participants.registrationId',
  'participants.searchText',
  'participants.invitationFailure',
  'jobs.lastError',
];

/** Where a person can still be found although no class keeps them that long. */
async function leaksOf(person: Identity, ...lasting: TableLink['until'][]): Promise<string[]> {
  const leaks: string[] = [];
  for (const [holds, value] of Object.entries(person)) {
    const kept = PERSON_LINKS.filter((link) => link.holds === holds && lasting.includes(link.until)).map(
      nameOf,
    );
    if (lasting.includes('registration')) kept.push(...IN_KEPT_ROWS);
    const columns = await columnsHolding(value);
    leaks.push(
      ...columns.filter((column) => !kept.includes(column)).map((column) => `${holds} in ${column}`),
    );
  }
  return leaks;
}

async function linksWithRows(person: Identity): Promise<string[]> {
  const rows = await Promise.all(PERSON_LINKS.map((link) => selectLinkedRows(forum.ctx.db, link, person)));
  return PERSON_LINKS.filter((_, index) => rows[index]!.length > 0).map(nameOf);
}

async function remove({ email }: Identity) {
  const { items } = await scene.host.call('GET /desk/people', { query: { q: email } });
  await scene.host.call('DELETE /desk/people/:id', { params: { id: items[0]!.id } });
}

/** These cannot name someone who is signed in and idle. Later tests look at all but notices, which go at once. */
const FILLED_LATER = [
  'suspensions.email',
  'formerAddresses.digest',
  'reviewerPasses.email',
  'meetings.formerPersonId',
  'notices.notice',
  'deletedAccounts.id',
];

it('classes exactly the tables that the migrations make', async () => {
  const tables = await realTables();
  expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(TABLE_CLASSES).sort());
  const columns = tables.flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`));
  const links = PERSON_LINKS.map(nameOf);
  expect(columns).toEqual(expect.arrayContaining(links));

  // A column that refers to a person must be a link, also in a table that was classed before it was added.
  const { rows } = await (
    forum.ctx.store.dialect === 'sqlite'
      ? sql<{ name: string }>`select t.name || '.' || k."from" as name
          from sqlite_schema t, pragma_foreign_key_list(t.name) k where k."table" in ('users', 'participants')`
      : sql<{ name: string }>`select relname || '.' || attname as name from pg_constraint
          join pg_class on pg_class.oid = conrelid join pg_attribute on attrelid = conrelid and attnum = conkey[1]
          where confrelid in ('users'::regclass, 'participants'::regclass)`
  ).execute(forum.ctx.db);
  expect(rows.map(({ name }) => name).filter((name) => !links.includes(name))).toEqual(['users.email']);
});

describe('a person with a row in every table', () => {
  const mark = 'Zebulon';
  let me: Person;
  let person: Identity;
  let exported: Record<string, unknown>;
  beforeAll(async () => {
    me = await addFilledPerson(scene, mark);
    exported = (await me.call('GET /me/export')) as never;
    person = await identify(me.email);
  });

  it('has one, and is named in no other table', async () => {
    const filled = await linksWithRows(person);
    expect(
      PERSON_LINKS.map(nameOf).filter((name) => !filled.includes(name) && !FILLED_LATER.includes(name)),
    ).toEqual([]);
    const named = await columnsHolding(...Object.values(person));
    const linked = filled.map(tableOf);
    expect(named.filter((name) => !linked.includes(tableOf(name)))).toEqual([]);
  });

  it('finds every row and all their words in the export', async () => {
    const counts: Record<string, number> = {};
    for (const link of PERSON_LINKS) {
      if ('withheld' in link.export || link.export.section === 'profile') continue;
      const rows = await selectLinkedRows(forum.ctx.db, link, person);
      counts[link.export.section] = (counts[link.export.section] ?? 0) + rows.length;
    }
    const lists = Object.entries(exported).flatMap(([name, rows]) =>
      Array.isArray(rows) ? [[name, rows.length]] : [],
    );
    expect(Object.fromEntries(lists)).toEqual(counts);
    for (const text of ['name', 'bio', 'rating', 'question', 'message', 'report', 'meeting'])
      expect(JSON.stringify(exported)).toContain(`${mark} ${text}`);
    const time = expect.stringMatching(/^2027-05-04T/);
    expect(exported).toMatchObject({
      profile: { email: me.email, photo: expect.stringMatching(/^data:image/) },
      registration: [{ email: me.email, role: 'organiser', importedAt: time }],
      mutes: [{ sessionId: scene.sessionId, createdAt: time }],
    });
    const ofVersionOne =
      'bookmarks votes questions upvotes messages messageReports mutes connections blockedPeople reportsOfPeople meetings ratings';
    expect(Object.keys(exported)).toEqual(expect.arrayContaining(ofVersionOne.split(' ')));
  });

  it('finds no credential, no other address and no reporter in it', async () => {
    const text = JSON.stringify(exported);
    const secrets: unknown[] = [me.token, 'Secret'];
    for (const { table } of PERSONAL_TABLES) {
      for (const [column, cell] of (await rowsOf(table)).flatMap((row) => Object.entries(row)))
        if (/hash|alias|^(code|endpoint|auth|p256dh)$/i.test(column)) secrets.push(cell);
    }
    const accuser = (await rowsOf('personReports')).find((row) => row['reportedEmail'] === me.email)!;
    expect(
      [...secrets, accuser['reporterId']].filter((secret) => secret && text.includes(String(secret))),
    ).toEqual([]);
    expect(new Set(text.match(/[\w.]+@[\w.]+/g))).toEqual(new Set([me.email]));
  });

  it('keeps only what is classed as kept when the account is deleted', async () => {
    const before = await linksWithRows(person);
    await me.call('DELETE /me');
    expect(await leaksOf(person, 'registration', 'erasure')).toEqual([]);
    const kept = PERSON_LINKS.filter(({ until }) => until !== 'account').map(nameOf);
    expect(await linksWithRows(person)).toEqual(
      expect.arrayContaining([
        ...before.filter((name) => kept.includes(name)),
        'meetings.formerPersonId',
        'deletedAccounts.id',
      ]),
    );
  });

  it('keeps their words and profile in reports until those are handled', async () => {
    expect(await columnsHolding(mark, mark.toLowerCase())).toEqual([
      'personReports.note',
      'personReports.profileText',
      'personReports.reportedName',
    ]);
    const ids = (await scene.host.call('GET /person-reports')).map(({ id }) => id);
    await scene.host.call('POST /person-reports/handle', { body: { ids, outcome: 'warned' } });
    forum.clock.advance(HOUR / 4);
    await forum.ctx.outbox.flush();
    expect(await columnsHolding(mark, mark.toLowerCase())).toEqual([]);
    expect(await columnsHolding('Secret note')).toEqual(['personReports.note']);
    expect(await columnsHolding(person.userId)).toEqual([]);
  });

  it('keeps only what lasts until erasure when the registration is removed', async () => {
    const { items } = await scene.host.call('GET /desk/people', { query: { q: me.email } });
    const params = { id: items[0]!.id };
    await scene.host.call('PATCH /desk/people/:id', { params, body: { role: 'participant' } });
    await scene.host.call('PUT /desk/people/:id/suspension', { params, body: {} });
    forum.mail.refuse = () => undefined;
    await remove(person);
    await forum.ctx.outbox.flush();
    expect(await leaksOf(person, 'erasure')).toEqual([]);
    expect(await linksWithRows(person)).toEqual(
      expect.arrayContaining(['suspensions.email', 'formerAddresses.digest']),
    );
  });
});

it('removes a registration together with its account, and tells its owner', async () => {
  const person = await identify((await addFilledPerson(scene, 'Yolanda')).email);
  forum.mail.refuse = () => undefined;
  await remove(person);
  await forum.ctx.outbox.flush();
  expect(await leaksOf(person, 'erasure')).toEqual([]);
  expect(JSON.stringify(forum.mail.received.at(-1))).toContain('account removed');
});

it("removes a store reviewer's pass with their registration", async () => {
  const { id, email } = await scene.host.call('POST /reviewers', { body: { label: 'Store', days: 7 } });
  expect(await (await forum.signIn(email)).call('GET /me/export')).toMatchObject({
    reviewerPasses: [{ label: 'Store' }],
  });
  const person = await identify(email);
  await scene.host.call('DELETE /reviewers/:id', { params: { id } });
  await forum.ctx.outbox.flush();
  expect(await leaksOf(person, 'erasure')).toEqual([]);
});

it('leaves nothing of anyone after erasure, also where the speakers are kept', async () => {
  const person = await identify((await addFilledPerson(scene, 'Xerxes')).email);
  await scene.host.call('POST /reviewers', { body: { label: 'Store', days: 7 } });
  const emptied = PERSONAL_TABLES.filter(({ erasure }) => erasure === 'empty').map(({ table }) => table);
  const counts = async () =>
    Object.fromEntries(
      await Promise.all(emptied.map(async (table) => [table, (await rowsOf(table)).length] as const)),
    );
  const unfilled = Object.entries(await counts()).filter(
    ([table, rows]) => rows === 0 && table !== 'notices',
  );
  expect(unfilled).toEqual([]);

  // Moving the dates leaves the clock where it is, so that the jobs of the last minutes are still waiting.
  const lastDay = new Date(forum.clock.now() - DAY).toISOString().slice(0, 10);
  await scene.add('PATCH /forum', { startDate: lastDay, endDate: lastDay });
  const organiser = await forum.signIn(scene.host.email);
  await organiser.call('POST /erasure', { body: { forumName: SCENE_FORUM.name, keepSpeakers: true } });

  expect(await columnsHolding(...Object.values(person), 'Xerxes', 'xerxes')).toEqual([]);
  // The caller's address stays as the one organiser, and the log says that they erased.
  expect(Object.entries(await counts()).filter(([, rows]) => rows > 0)).toEqual([
    ['auditLog', 1],
    ['participants', 1],
  ]);
  expect(await rowsOf('speakers')).not.toEqual([]);
});
