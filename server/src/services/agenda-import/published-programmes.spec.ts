import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import type { TestForum } from '../../../../test/support/forum';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';
import { readLinks } from '../programme/materials.service';
import { changeSpeakers } from '../programme/speakers.service';

// Other people's programmes, which are not part of the project. The folder has their right values in expected.json.
const FOLDER = '../shared/agendas';
const present = existsSync(`${FOLDER}/expected.json`);
const expected = present ? JSON.parse(readFileSync(`${FOLDER}/expected.json`, 'utf8')) : {};

const load = (forum: TestForum, name: string) =>
  forum.organiser.call('POST /import/agenda', {
    file: { name: 'upload', content: readFileSync(`${FOLDER}/${name}`) },
  });

// They test the readers, so one database is enough.
describe.skipIf(!present || onPostgres)('published programmes', () => {
  test("FOSDEM's links and attachments", async () => {
    const forum = await ownForum();
    await load(forum, 'fosdem21.xml');
    const links = [...(await readLinks(forum.ctx.db, null)).values()];
    const sessionsWith = (wanted: string) =>
      links.filter((list) => list.some(({ kind }) => kind === wanted)).length;
    expect([links.flat().length, links.length, sessionsWith('recording')]).toEqual([3356, 773, 652]);
  });

  test.each(Object.keys(expected))('%s', async (name) => {
    const { timezone, entries, unusable, rooms, speakerNames, first, last } = expected[name];
    const forum = await ownForum({ forum: { timezone } });
    expect(await load(forum, name)).toMatchObject({
      added: entries - unusable,
      skipped: unusable,
      newSpeakers: speakerNames,
    });

    const sessions: { start: string; title: string }[] = await forum.organiser.call('GET /sessions');
    const starts = sessions.map(({ start }) => start).sort();
    const slot = (at?: string) => ({
      start: at?.replace('.000', ''),
      titles: [...new Set(sessions.filter(({ start }) => start === at).map(({ title }) => title))].sort(),
    });
    expect([slot(starts[0]), slot(starts.at(-1))]).toEqual([first, last]);
    expect(await forum.organiser.call('GET /rooms')).toHaveLength(rooms);
    expect(await load(forum, name)).toMatchObject({
      unchanged: entries - unusable,
      removed: 0,
      changedSpeakers: 0,
      groups: [],
    });
  });

  test('FOSDEM’s January file keeps, and names, the speakers’ edits made since December', async () => {
    const forum = await ownForum();
    const { organiser } = forum;
    await load(forum, 'fosdem26-dec.xml');
    const speakers = () =>
      forum.ctx.db.selectFrom('speakers').select(['id', 'name', 'bio']).orderBy('id').execute();
    const edited = (await speakers()).map(({ id }, index) => ({
      id,
      name: `Edited ${index}`,
      bio: 'By hand',
    }));
    await forum.ctx.write((tx) => changeSpeakers(forum.ctx, tx, { patch: edited }));
    const file = { name: 'upload', content: readFileSync(`${FOLDER}/fosdem26-jan.xml`) };
    const { fingerprint, handEdits, changedSpeakers } = await organiser.call('POST /import/agenda', {
      file,
      query: { dryRun: true },
    });
    expect([new Set(handEdits.map(({ name }: { name: string }) => name)).size, changedSpeakers]).toEqual([
      81, 0,
    ]);
    await organiser.call('POST /import/agenda', { file, body: { fingerprint } });
    expect((await speakers()).filter(({ bio }) => bio === 'By hand')).toEqual(edited);
  });

  test('five weeks of changes to FOSDEM 2026', async () => {
    const forum = await ownForum();
    await load(forum, 'fosdem26-dec.xml');
    const { added, removed, changed, unchanged, groups } = await load(forum, 'fosdem26-jan.xml');
    const details: string[] = groups.flatMap(({ items }: { items: { details: string[] }[] }) =>
      items.flatMap((item) => item.details),
    );
    const changing = (field: string) => details.filter((detail) => detail.startsWith(`${field}: `)).length;
    expect([added, removed, changed + unchanged, changing('Time'), changing('Title')]).toEqual([
      210, 18, 860, 106, 24,
    ]);
  });
});
