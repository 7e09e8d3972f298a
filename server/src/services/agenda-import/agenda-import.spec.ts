import { describe, expect, test, vi } from 'vitest';
import type { TestForum } from '../../../../test/support/forum';
import { frabSchedule, type Talk } from '../../../../test/support/frab-schedule';
import { MAY_FORUM } from '../../../../test/support/programmes';
import { onPostgres, ownForum, useForum } from '../../../../test/support/use-forum';

const options = { forum: MAY_FORUM, now: '2027-05-01T10:00:00Z' };
const talk = (id: number, title: string, time: string, more: Partial<Talk> = {}): Talk => ({
  id,
  title,
  date: `2027-05-04T${time}:00Z`,
  ...more,
});
const FIRST = [
  talk(1, 'Dikes', '08:00', { speakers: ['Li Wei'], abstract: '<p>About <b>dikes</b>.</p>' }),
  talk(2, 'Dams', '09:00', { speakers: ['Li Wei', 'Al Po'] }),
  talk(3, 'Locks', '10:00', { room: 'Hall B' }),
  talk(4, 'Weirs', '11:00'),
];

const upload = (content: string | Uint8Array, query = {}, name = 'schedule.xml') => ({
  file: { name, content },
  query,
});
const load = (forum: TestForum, talks: Talk[], query = {}, name?: string) =>
  forum.organiser.call('POST /import/agenda', upload(frabSchedule(talks), query, name));
async function sessionsOf(forum: TestForum) {
  const sessions = await forum.organiser.call('GET /sessions');
  return Object.fromEntries(sessions.map((session: { title: string }) => [session.title, session]));
}

test('bookmarks do not vanish when the programme is refreshed, and a removed session is not passed over in silence', async () => {
  const forum = await ownForum({ ...options, push: true });
  const { organiser } = forum;
  const socket = await organiser.connect();
  expect(await load(forum, FIRST)).toMatchObject({
    applied: true,
    added: 4,
    newRooms: 2,
    newSpeakers: 2,
    source: null,
    problems: [],
  });
  await expect
    .poll(() => socket.events('agenda-import:progress').map(({ stage }) => stage))
    .toEqual(['reading', 'comparing', 'saving']);

  const before = await sessionsOf(forum);
  const params = (title: string) => ({ id: before[title].id, sessionId: before[title].id });
  expect(await organiser.call('GET /sessions/:id', { params: params('Dikes') })).toMatchObject({
    description: 'About dikes.',
    type: 'talk',
    liveEnabled: true,
  });
  const [ann, bob] = await forum.addPeople(2);
  for (const title of ['Dikes', 'Locks'])
    await ann!.call('PUT /bookmarks/:sessionId', { params: params(title) });
  await bob!.call('PUT /bookmarks/:sessionId', { params: params('Dams') });
  await organiser.call('PATCH /sessions/:id', { params: params('Dikes'), body: { title: 'Dikes, by hand' } });
  await organiser.call('POST /sessions', {
    body: { title: 'Party', type: 'break', start: '2027-05-04T18:00:00Z', end: '2027-05-04T20:00:00Z' },
  });
  await organiser.call('POST /import/agenda', upload('ID,Title,Start,End\n1,Fringe,2027-05-09 10:00,11:00'));
  const edited = await sessionsOf(forum);

  const second = [
    { ...FIRST[0]!, date: '2027-05-04T12:00:00Z' },
    { ...FIRST[1]!, title: 'Big dams' },
    FIRST[3]!,
    talk(5, 'Canals', '13:00'),
  ];
  const preview = await load(forum, second, { dryRun: true }, 'other name.txt');
  expect(preview).toMatchObject({
    applied: false,
    added: 1,
    changed: 2,
    removed: 1,
    unchanged: 1,
    skipped: 0,
    needsConfirmation: false,
  });
  expect(preview).toMatchObject({
    source: { name: 'Forum river27', sessions: 4 },
    touched: { bookmarks: 3, people: 2, peopleNotified: 1 },
  });
  expect(preview.groups).toMatchObject([
    { kind: 'cancelled', items: [{ title: 'Locks', bookmarks: 1 }] },
    { kind: 'moved', items: [{ details: ['Time: 10:00–10:45 → 14:00–14:45'] }] },
    { kind: 'retitled', items: [{ details: ['Title: Dams → Big dams'] }] },
    { kind: 'added', items: [{ title: 'Canals' }] },
    { kind: 'kept', items: [{ details: ['Title: Dikes, by hand'] }] },
  ]);
  expect(await sessionsOf(forum)).toEqual(edited);

  expect(await load(forum, second)).toEqual({ ...preview, applied: true });
  const after = await sessionsOf(forum);
  expect(after).toMatchObject({
    'Dikes, by hand': { id: before['Dikes'].id, start: '2027-05-04T12:00:00.000Z' },
    'Big dams': { id: before['Dams'].id },
    Locks: { id: before['Locks'].id, status: 'cancelled' },
    ...{ Weirs: edited['Weirs'], Party: edited['Party'], Fringe: edited['Fringe'] },
  });
  expect(await ann!.call('GET /bookmarks')).toHaveLength(2);

  expect(await load(forum, second)).toMatchObject({ added: 0, changed: 0, removed: 0, unchanged: 4 });
  expect(await sessionsOf(forum)).toEqual(after);
  await forum.ctx.outbox.flush();
  expect(await forum.pushesTo(ann!)).toMatchObject([{ title: '2 of your sessions changed' }]);
  expect(await forum.pushesTo(bob!)).toEqual([]);
  const log = await forum.ctx.db.selectFrom('auditLog').select('detail').execute();
  expect(log).toContainEqual({
    detail: 'Imported the agenda file “schedule.xml”: 1 added, 2 changed, 1 removed, 1 unchanged, 0 skipped.',
  });
  expect(await organiser.call('GET /import/agenda/sources')).toHaveLength(2);
});

test('cancelling most of a programme needs a confirmation, and the whole file brings it back', async () => {
  const forum = await ownForum(options);
  await load(forum, FIRST);
  const statuses = async () =>
    Object.values(await sessionsOf(forum))
      .map(({ status }) => status)
      .sort();
  const cut = FIRST.slice(0, 1);
  expect(await forum.organiser.refusal('POST /import/agenda', upload(frabSchedule(cut)))).toEqual([
    409,
    'confirmation_needed',
  ]);
  expect(await statuses()).not.toContain('cancelled');
  expect(await load(forum, cut, { confirm: true })).toMatchObject({ removed: 3, needsConfirmation: true });
  expect(await statuses()).toEqual(['cancelled', 'cancelled', 'cancelled', 'scheduled']);
  expect(await load(forum, FIRST)).toMatchObject({
    added: 0,
    changed: 3,
    groups: [{ kind: 'restored', count: 3 }],
  });
  expect(await statuses()).not.toContain('cancelled');
});

test('two imports at once add each session once, and an edit made while comparing is not lost', async () => {
  const forum = await ownForum(options);
  const other = onPostgres ? forum.client(forum.organiser.token, (await forum.spawn()).url) : forum.organiser;
  const reports = await Promise.all(
    [forum.organiser, other].map((client) => client.call('POST /import/agenda', upload(frabSchedule(FIRST)))),
  );
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 4]);
  expect(await forum.organiser.call('GET /rooms')).toHaveLength(2);

  // The import's transaction is held back until a session that it planned to move has been deleted.
  const params = { id: (await sessionsOf(forum))['Weirs'].id };
  const write = forum.ctx.write;
  vi.spyOn(forum.ctx, 'write').mockImplementationOnce(async (work) => {
    await forum.organiser.call('DELETE /sessions/:id', { params });
    return write(work);
  });
  expect(await load(forum, [...FIRST.slice(0, 3), talk(4, 'Weirs', '15:00')])).toMatchObject({
    added: 0,
    changed: 0,
    handEdits: [{ name: 'Weirs', byHand: 'deleted', replaced: false }],
  });
  expect(await sessionsOf(forum)).not.toHaveProperty('Weirs');
});

describe('one forum', () => {
  const forum = useForum(options);

  test('a file that cannot be imported gets a clear error and changes nothing', async () => {
    const refusal = (content: string | Uint8Array, query = {}) =>
      forum.organiser.refusal('POST /import/agenda', upload(content, query));
    expect(await refusal(frabSchedule(FIRST).slice(0, -30))).toEqual([422, 'bad_file']);
    expect(await refusal('Title,Start,End\nTalk,04/05/2027 9:00,10:00')).toEqual([422, 'ambiguous_dates']);
    expect(await refusal(frabSchedule(FIRST), { source: 'unknown' })).toEqual([404, 'not_found']);
    expect(await refusal('', { dateOrder: 'ymd' })).toEqual([400, 'invalid']);
    expect(
      await (await forum.addPerson()).refusal('POST /import/agenda', upload(frabSchedule(FIRST))),
    ).toEqual([403, 'forbidden']);
    expect(await forum.organiser.call('GET /sessions')).toEqual([]);
  });

  test('the template imports, and its speakers are linked only once an organiser confirms', async () => {
    const { organiser } = forum;
    const template = await organiser.call('GET /import/agenda/template');
    const more = ['Dr. Zoë Müller', 'Sam Lee', 'No Match'].map(
      (name, row) => `1${row},Talk,2027-05-05,09:00,10:00,,,,${name}`,
    );
    expect(await organiser.call('POST /import/agenda', upload(template + more.join('\n')))).toMatchObject({
      added: 6,
      skipped: 1,
      assumedTimezone: 'Europe/Brussels',
      problems: [{ where: 'Row 5', title: 'Example: workshop' }],
    });
    const ada = await forum.addPerson({ email: 'ada@example.org', displayName: 'A. E.' });
    const [zoe] = await forum.addPeople(3, (index) => ({ displayName: index ? 'Sam Lee' : 'MULLER, Zoe' }));

    const found = await organiser.call('GET /import/speaker-links');
    expect(found).toMatchObject({
      linked: 0,
      unmatched: 2,
      matches: [
        {
          name: 'Ada Example',
          matchedBy: 'email',
          sessionTitle: 'Example: opening keynote',
          candidates: [{ email: ada.email }],
        },
        { name: 'Dr. Zoë Müller', matchedBy: 'name', candidates: [{ email: zoe!.email }] },
        { name: 'Sam Lee', matchedBy: 'several', candidates: [{}, {}] },
      ],
    });
    const linkedUsers = async () =>
      (await zoe!.call('GET /speakers')).flatMap(({ userId }: { userId: string }) => userId ?? []).sort();
    const link = (...emails: string[]) => ({
      body: { links: emails.map((email, index) => ({ speakerId: found.matches[index].speakerId, email })) },
    });
    expect(
      await organiser.refusal('POST /import/speaker-links', link(ada.email, 'stranger@example.org')),
    ).toEqual([400, 'invalid']);
    expect(await linkedUsers()).toEqual([]);
    expect(await organiser.call('POST /import/speaker-links', link(ada.email, zoe!.email))).toEqual({
      linked: 2,
    });
    expect(await linkedUsers()).toEqual([ada.id, zoe!.id].sort());
    expect(await organiser.refusal('POST /import/speaker-links', link(zoe!.email))).toEqual([
      409,
      'already_linked',
    ]);
    expect(JSON.stringify(zoe!.answers)).not.toContain('@example.org');
  });
});
