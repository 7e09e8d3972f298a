import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runCommand } from '../../../../test/support/command';
import { dumpTables } from '../../../../test/support/dump-tables';
import { emptyPlace, temporaryFolder } from '../../../../test/support/temporary';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';
import { readBatches, writeBackup } from '../../lib/files/backup-file';
import { migrate } from '../../lib/db/open-store';
import { product } from '../../routes';
import type { Migration } from '../../types/database';
import { readSettings } from '../../utils/operations/read-settings';
import { backup } from './backup.service';
import { restore } from './restore.service';
import { withStore } from './stored-data.service';

type Env = Record<string, string>;
const save = (env: Env, file: string, version = product) => backup(version, readSettings(env), file);
const load = (env: Env, file: string, replace = false, version = product) =>
  restore(version, readSettings(env), file, { replace });

const later: Migration = {
  name: '9999-later',
  up: (db) =>
    db.schema
      .alterTable('forum')
      .addColumn('motto', 'text', (column) => column.defaultTo('Hello'))
      .execute(),
};
const newer = { ...product, migrations: [...product.migrations, later] };

test('the sample forum moves to SQLite and back with every row, its images, and people still signed in', async () => {
  const forum = await ownForum({ sample: true });
  const folder = temporaryFolder();
  const content = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const bio = 'Two\u2028lines\r\n"quoted" \\ 🎤';
  await forum.organiser.call('PATCH /me', { body: { bio } });
  const me = await forum.organiser.call('PUT /me/photo', { file: { name: 'me.png', content } });
  const photo = (url: string) =>
    fetch(url + new URL(me.photoUrl, url).pathname).then((answer) => answer.arrayBuffer());
  const uploaded = await photo(forum.url);
  const {
    forum: { cursor },
  } = await forum.organiser.call('GET /sync', { query: { forum: '' } });

  expect(await runCommand(['backup', join(folder, 'live')], forum.env)).toMatchObject({ code: 0 });
  expect(statSync(join(folder, 'live')).mode & 0o077).toBe(0);
  await forum.halt();

  const [sqlite, home] = [await emptyPlace(false), await emptyPlace(onPostgres)];
  await save(forum.env, join(folder, 'live'));
  expect(await runCommand(['restore', join(folder, 'live')], sqlite)).toMatchObject({ code: 0 });
  await save(sqlite, join(folder, 'back'));
  await load(home, join(folder, 'back'));
  const original = await dumpTables(forum.env);
  expect(original['users']!.length).toBeGreaterThan(4);
  expect(await dumpTables(home)).toEqual(original);
  await load(home, join(folder, 'live'), true);
  expect(await dumpTables(home)).toEqual(original);

  const restored = await ownForum({ forum: null, env: home });
  const organiser = restored.client(forum.organiser.token);
  expect(await organiser.call('GET /me')).toMatchObject({ id: me.id, bio: me.bio });
  expect(Buffer.from(await photo(restored.url))).toEqual(Buffer.from(uploaded));
  expect((await organiser.call('GET /sync', { query: { forum: cursor } })).forum.full).toBe(true);
  await expect(load(home, join(folder, 'live'), true)).rejects.toThrow(/Stop (it|every node) first/);
});

test('a command that has the wrong place says so, and makes nothing there', async () => {
  const missing = join(temporaryFolder(), 'missing');
  for (const command of [
    ['sign-in', 'olive@example.org'],
    ['backup', join(temporaryFolder(), 'backup')],
  ]) {
    const { code, output } = await runCommand(command, { DATA_DIR: missing });
    expect([code, output]).toEqual([
      1,
      expect.stringContaining(`There is no forum in DATA_DIR (${missing})`),
    ]);
  }
  expect(existsSync(missing)).toBe(false);
});

test('a backup made among writes holds one moment', async () => {
  const forum = await ownForum({ serve: false });
  const file = join(temporaryFolder(), 'backup');
  await forum.addPeople(1200);
  let saving = true;
  const saved = save(forum.env, file).finally(() => (saving = false));
  while (saving) await forum.addPerson();
  await saved;

  const counts: Record<string, number> = {};
  for await (const { table, rows } of readBatches(file)) counts[table] = (counts[table] ?? 0) + rows.length;
  // Each person is written with one token; the organiser has two.
  expect(counts).toMatchObject({ users: counts['participants'], tokens: counts['participants']! + 1 });
  expect(counts['users']).toBeGreaterThan(1200);
});

test('a restore checks the file first, overwrites nothing unasked, and upgrades only forwards', async () => {
  const forum = await ownForum({ serve: false });
  const folder = temporaryFolder();
  const [good, bad] = [join(folder, 'good'), join(folder, 'bad')];
  await save(forum.env, good);
  await forum.addPerson();
  await forum.ctx.write((tx) => sql`create table neighbours as select 1 as one`.execute(tx));
  const before = await dumpTables(forum.env);

  const bytes = readFileSync(good);
  const text = gunzipSync(bytes).toString();
  const unused = await emptyPlace(false);
  for (const damaged of [
    '',
    'email,role\n',
    bytes.subarray(0, -20),
    gzipSync('null\n'),
    gzipSync(text.replace('Test Forum', 'Best Forum')),
    gzipSync(text.replace(/.*\n$/, '')),
    gzipSync(`${text}{"table":"meta"}\n`),
  ]) {
    writeFileSync(bad, damaged);
    await expect(load(forum.env, bad, true)).rejects.toThrow('damaged');
    await expect(load(unused, bad)).rejects.toThrow('damaged');
  }
  await expect(load(unused, join(folder, 'absent'))).rejects.toThrow(/Nothing was restored.*ENOENT/);
  await expect(save(unused, join(folder, 'none'))).rejects.toThrow('There is no forum');
  expect(existsSync(unused['DATA_DIR']!)).toBe(false);
  await expect(load(forum.env, good)).rejects.toThrow('--replace');

  writeFileSync(bad, 'my notes');
  await expect(save(forum.env, bad)).rejects.toThrow('is not a backup');
  await expect(save(forum.env, join(folder, 'no', 'folder'))).rejects.toThrow(
    `No backup was made: there is no folder ${join(folder, 'no')}.`,
  );

  // A whole file whose rows break a reference fails after the old tables were dropped.
  const header = { version: '', createdAt: '', migrations: product.migrations.map(({ name }) => name) };
  async function* orphan() {
    yield { table: 'tokens', rows: [{ hash: 'h', userId: 'nobody', issuedAt: 0 }] };
  }
  await writeBackup(bad, header, orphan());
  await expect(load(forum.env, bad, true)).rejects.toThrow(/Nothing was restored.*foreign key/i);
  expect(await dumpTables(forum.env)).toEqual(before);

  await load(forum.env, good, true, newer);
  await withStore(readSettings(forum.env), async (store) => {
    expect((await sql`select motto, one from forum, neighbours`.execute(store.db)).rows).toEqual([
      { motto: 'Hello', one: 1 },
    ]);
    await expect(migrate(store, product.migrations)).rejects.toThrow('newer version');
  });
  await save(forum.env, bad, newer);
  await expect(load(unused, bad)).rejects.toThrow('newer version');
  await expect(load(forum.env, good, true)).rejects.toThrow('newer version');
  await expect(save(forum.env, good)).rejects.toThrow('newer version');
  expect(readdirSync(folder).sort()).toEqual(['bad', 'good']);
  expect(readFileSync(good)).toEqual(bytes);
});
