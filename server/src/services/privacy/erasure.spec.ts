import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/types/limits/common';
import type { TestForum } from '../../../../test/support/forum';
import { onPostgres, ownForum, useForum } from '../../../../test/support/use-forum';
import { openStore } from '../../lib/db/open-store';
import { inSnapshot } from '../../lib/db/whole-tables';

/** The database's files in which the word "planted" can be read. */
async function filesWithTraces({ ctx, env }: TestForum): Promise<string[]> {
  if (onPostgres) {
    await sql`checkpoint`.execute(ctx.db);
    const { rows } = await sql<{ name: string }>`
      select relname as name from pg_class
      where relnamespace in ('public'::regnamespace, 'pg_toast'::regnamespace)
        and position('planted'::bytea in pg_read_binary_file(pg_relation_filepath(oid), 0, 100000000, true)) > 0
    `.execute(ctx.db);
    return rows.map(({ name }) => name);
  }
  // Closing a file in this process would drop the locks that SQLite holds on it.
  const read = (name: string) =>
    execFileSync(
      process.execPath,
      ['-e', 'fs.createReadStream(process.argv[1]).pipe(process.stdout)', join(env['DATA_DIR']!, name)],
      { maxBuffer: Infinity },
    );
  return readdirSync(env['DATA_DIR']!).filter(
    (name) => name.includes('sqlite') && read(name).includes('planted'),
  );
}

/** On PostgreSQL, another test's transaction can put the rewrite off to its next try. */
const expectScrubbed = (forum: TestForum) =>
  expect
    .poll(async () => {
      forum.clock.advance(MINUTE);
      await forum.ctx.outbox.flush();
      return filesWithTraces(forum);
    })
    .toEqual([]);

describe('erasing all personal data', () => {
  const forum = useForum({ sample: true });

  async function everyTable() {
    const tables: Record<string, Record<string, unknown>[]> = {};
    for (const { name } of await forum.ctx.db.introspection.getTables()) {
      const { rows } = await sql<Record<string, unknown>>`select * from ${sql.table(name)}`.execute(
        forum.ctx.db,
      );
      tables[name] = rows.map((row) => ({ ...row, data: undefined }));
    }
    return tables;
  }

  it('waits for the end, a fresh sign-in and the name, and then leaves nothing of anyone in any table', async () => {
    const { organiser, sample } = forum;
    const body = { forumName: sample.forum.name };
    const person = await forum.signIn(sample.participants[0].email);
    const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { photoUrl } = await person.call('PUT /me/photo', { file: { name: 'me.png', content } });
    const { pushAlias } = await person.call('PATCH /me', { body: { bio: 'planted bio' } });
    const programme = `title,start,end,speakers\nTides,${sample.forum.startDate} 09:00,${sample.forum.startDate} 10:00,planted speaker`;
    await organiser.call('POST /import/agenda', { file: { name: 'more.csv', content: programme } });
    forum.mail.refuse = () => 451;
    const banned = await organiser.call('POST /desk/people', {
      body: { email: 'planted@example.org', name: 'planted name' },
    });
    await forum.nobody.call('POST /auth/link', { body: { email: banned.email } });
    await organiser.call('PUT /desk/people/:id/suspension', {
      params: { id: banned.id },
      body: { reason: 'planted reason' },
    });
    await organiser.call('POST /invitations', { body: { note: 'planted note' } });
    await organiser.call('POST /reviewers', { body: { label: 'planted reviewer', days: 30 } });
    expect(await organiser.refusal('POST /erasure', { body })).toEqual([409, 'forum_not_over']);

    forum.clock.advance(2 * DAY + HOUR);
    expect(await organiser.refusal('POST /erasure', { body })).toEqual([403, 'sign_in_again']);
    const fresh = await forum.signIn(organiser.email);
    const socket = await person.connect();
    await forum.ctx.outbox.flush();
    expect(await fresh.refusal('POST /erasure', { body: { forumName: 'Another' } })).toEqual([
      400,
      'invalid',
    ]);
    // What people wrote counts too, also in a row that no longer names them.
    const words = Object.values(await everyTable())
      .flat()
      .filter((row) => ['userId', 'requesterId', 'reporterId'].some((column) => column in row))
      .flatMap(({ text, note, comment, reason }) => [text, note, comment, reason])
      .filter((value) => typeof value === 'string' && value.length > 20);
    await fresh.call('POST /erasure', { body });

    const traces = [
      ...words,
      ...['planted', pushAlias, photoUrl.split('/').at(-1)],
      ...sample.people.flatMap(({ id, email, displayName }) => [id, displayName, email]),
    ].filter((trace) => trace !== organiser.email);
    const left = Object.entries(await everyTable()).flatMap(([table, rows]) =>
      traces
        .filter((trace) => JSON.stringify(rows).includes(JSON.stringify(trace).slice(1, -1)))
        .map((trace) => `${table}: ${trace}`),
    );
    expect(left).toEqual([]);
    if (onPostgres) await expectScrubbed(forum);
    else expect(await filesWithTraces(forum)).toEqual([]);
    expect(await person.refusal('GET /me')).toEqual([401, 'unauthorized']);
    await expect.poll(() => socket.connected).toBe(false);

    const returning = await forum.signIn(organiser.email);
    expect(await returning.call('GET /participants')).toEqual([
      { email: organiser.email, role: 'organiser' },
    ]);
    expect((await returning.call('GET /log')).items).toMatchObject([{ action: 'forum.erased' }]);
  });
});

it('erases while a backup reads, goes on serving, and rewrites the files when the backup ends', async () => {
  const forum = await ownForum();
  await forum.addPerson({ email: 'planted@example.org' });
  const { name: forumName } = await forum.organiser.call('GET /forum');
  forum.clock.advance(10 * DAY);
  const organiser = await forum.signIn(forum.organiser.email);

  const backup = await openStore(forum.ctx.settings, forum.ctx.report);
  await inSnapshot(backup.db, backup.dialect, async (snapshot) => {
    await snapshot.selectFrom('users').selectAll().execute();
    await organiser.call('POST /erasure', { body: { forumName } });
    const returning = await forum.signIn(organiser.email);
    expect(await returning.call('GET /participants')).toEqual([
      { email: organiser.email, role: 'organiser' },
    ]);
    expect(await filesWithTraces(forum)).not.toEqual([]);
  }).finally(() => backup.close());

  await expectScrubbed(forum);
});
