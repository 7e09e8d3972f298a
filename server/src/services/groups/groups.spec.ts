import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { VIEW_AS_HEADER } from '@core/types/visibility';
import type { Person, TestForum } from '../../../../test/support/forum';
import { addLiveSession } from '../../../../test/support/live';
import { ownForum, useForum } from '../../../../test/support/use-forum';

const forum = useForum({ push: true });
let serial = 0;
const at = ({ id }: { id: string }) => ({ params: { id } });
const idsOf = (rows: any[]) => rows.map(({ id, sessionId }) => id ?? sessionId).sort();

const setMember = (
  { id }: { id: string },
  { email }: { email: string },
  isIn: boolean,
  on: TestForum = forum,
) => on.organiser.call(`${isIn ? 'PUT' : 'DELETE'} /groups/:id/members/:email`, { params: { id, email } });

async function groupOf(people: { email: string }[] = [], details = {}, on: TestForum = forum) {
  const group = await on.organiser.call('POST /groups', { body: { name: `Group ${++serial}`, ...details } });
  for (const person of people) await setMember(group, person, true, on);
  return group;
}

const edit = (session: { id: string }, body: object) =>
  forum.organiser.call('PATCH /sessions/:id', { ...at(session), body });
const statusOf = async (person: Person, session: { id: string }) =>
  (await person.try('GET /sessions/:id', at(session))).status;
const starred = async (person: Person) => idsOf(await person.call('GET /bookmarks'));

describe('groups', () => {
  it('refuses a second group whose name differs only in case or accents', async () => {
    await groupOf([], { name: 'Délégation' });
    const { status, body } = await forum.organiser.try('POST /groups', { body: { name: ' delegation' } });
    expect([status, body.error]).toEqual([409, 'group_name_taken']);
  });

  it('fills a group in bulk, names unknown addresses, and keeps a member through a corrected address', async () => {
    const [group, ada] = [await groupOf(), await forum.addPerson({ displayName: 'Ada' })];
    const add = [ada.email.toUpperCase(), ada.email, 'nobody@example.org'];
    expect(await forum.organiser.call('POST /groups/:id/members', { ...at(group), body: { add } })).toEqual({
      ...{ added: 1, removed: 0 },
      unknown: ['nobody@example.org'],
    });
    await forum.organiser.call('PATCH /desk/people/:id', { ...at(ada), body: { email: 'ada@example.org' } });
    expect(
      await forum.organiser.call('GET /groups/:id/members', { ...at(group), query: { q: 'AD' } }),
    ).toEqual({
      items: [{ email: 'ada@example.org', name: 'Ada' }],
      next: null,
    });
  });

  it('shows others only the groups that are a badge', async () => {
    const [ada, grace] = await forum.addPeople(2);
    const [{ id, name, colour }] = [await groupOf([ada!], { badge: true }), await groupOf([ada!])];
    expect((await grace!.call('GET /users/:id', at(ada!))).groups).toEqual([{ id, name, colour }]);
  });

  it.each([
    ['sessions', (groupIds: string[]) => addLiveSession(forum, { groupIds })],
    ['sessions', (plannedGroupIds: string[]) => addLiveSession(forum, { plannedGroupIds })],
    [
      'announcements',
      (groupIds: string[]) => forum.organiser.call('POST /announcements', { body: { title: 'A', groupIds } }),
    ],
    [
      'essentials',
      (groupIds: string[]) =>
        forum.organiser.call('POST /essentials', { body: { title: 'A', body: '', groupIds } }),
    ],
  ] as const)(
    'is not deleted while one of the %s uses it, and cannot be used afterwards',
    async (path, make) => {
      const group = await groupOf();
      const thing = await make([group.id]);
      expect((await forum.organiser.try('DELETE /groups/:id', at(group))).body.error).toBe('group_in_use');
      await forum.organiser.call(`DELETE /${path}/:id`, at(thing));
      await forum.organiser.call('DELETE /groups/:id', at(group));
      await expect(make([group.id])).rejects.toThrow(/does not exist/);
    },
  );
});

describe('a restricted session', () => {
  it('is open to its speakers and moderators for as long as they are', async () => {
    const [speaker, chair] = await forum.addPeople(2);
    const { id } = await forum.organiser.call('POST /speakers', {
      body: { name: 'S', email: speaker!.email },
    });
    const session = await addLiveSession(forum, {
      groupIds: [(await groupOf()).id],
      speakerIds: [id],
      track: 'Closed',
    });
    const socket = await chair!.connect();
    expect([await statusOf(speaker!, session), await statusOf(chair!, session)]).toEqual([200, 404]);

    const duty = await forum.organiser.call('POST /moderators', {
      body: { email: chair!.email, track: 'Closed' },
    });
    await forum.organiser.call('PATCH /speakers/:id', { params: { id }, body: { email: null } });
    expect([await statusOf(speaker!, session), await statusOf(chair!, session)]).toEqual([404, 200]);
    await expect.poll(() => socket.events('view:changed')).toEqual([{ spreadMs: 0 }]);
    await forum.organiser.call('DELETE /moderators/:id', at(duty));
    expect(await statusOf(chair!, session)).toBe(404);
  });

  it('keeps its only speaker hidden after it is deleted', async () => {
    const [outsider, speaker] = [
      await forum.addPerson(),
      await forum.organiser.call('POST /speakers', { body: { name: 'S' } }),
    ];
    const session = await addLiveSession(forum, {
      groupIds: [(await groupOf()).id],
      speakerIds: [speaker.id],
    });
    await forum.organiser.call('DELETE /sessions/:id', at(session));
    expect((await outsider.try('GET /speakers/:id', at(speaker))).status).toBe(404);
    await addLiveSession(forum, { speakerIds: [speaker.id] });
    expect((await outsider.try('GET /speakers/:id', at(speaker))).status).toBe(200);
  });

  it('hides a speaker from the form that adds them until they are in an open session, and after it', async () => {
    const outsider = await forum.addPerson();
    const speaker = await forum.organiser.call('POST /speakers', { body: { name: 'N', unlisted: true } });
    const isListed = async (person: Person) => idsOf(await person.call('GET /speakers')).includes(speaker.id);
    expect([await isListed(outsider), await isListed(forum.organiser)]).toEqual([false, true]);
    const synced = async (person: Person) =>
      idsOf((await person.call('GET /sync', { query: { speakers: '' } })).speakers!.rows);
    expect(await synced(outsider)).not.toContain(speaker.id);
    expect(await synced(forum.organiser)).toContain(speaker.id);
    const speakerIds = [speaker.id];
    const closed = await addLiveSession(forum, { groupIds: [(await groupOf()).id], speakerIds });
    const open = await addLiveSession(forum, { speakerIds });
    expect(await isListed(outsider)).toBe(true);
    await edit(open, { speakerIds: [] });
    await forum.organiser.call('DELETE /sessions/:id', at(closed));
    expect(await isListed(outsider)).toBe(false);
  });

  it('keeps its audience through a re-import that changes it', async () => {
    const { startDate } = await forum.organiser.call('GET /forum');
    const load = (end: string) =>
      forum.organiser.call('POST /import/agenda', {
        file: { name: 'talks.csv', content: `title,start,end\nTides,${startDate} 09:00,${startDate} ${end}` },
      });
    await load('10:00');
    const session = (await forum.organiser.call('GET /sessions')).find(({ title }) => title === 'Tides')!;
    const groupIds = [(await groupOf()).id];
    await edit(session, { groupIds });
    expect(await load('10:30')).toMatchObject({ changed: 1, added: 0 });
    expect((await forum.organiser.call('GET /sessions/:id', at(session))).groupIds).toEqual(groupIds);
  });

  it('is removed at once from the open apps of outsiders, and is not marked as changed', async () => {
    const [member, outsider] = await forum.addPeople(2);
    const [group, session] = [await groupOf([member!]), await addLiveSession(forum)];
    const [inside, outside] = [await member!.connect(), await outsider!.connect()];
    expect((await edit(session, { groupIds: [group.id] })).updatedAt).toBe(session.updatedAt);
    await expect
      .poll(() => outside.events('session:changed'))
      .toMatchObject([{ sessions: [], removed: [session.id] }]);
    await expect
      .poll(() => inside.events('session:changed'))
      .toMatchObject([{ sessions: [{ id: session.id }], removed: [] }]);
  });

  it('takes back a waiting push from someone who has left the group', async () => {
    const [stays, leaves] = await forum.addPeople(2);
    const group = await groupOf([stays!, leaves!]);
    const session = await addLiveSession(forum, { groupIds: [group.id], plannedGroupIds: [group.id] });
    for (const cancelled of [true, false]) {
      await edit(session, { cancelled });
      await forum.ctx.outbox.flush();
    }
    await setMember(group, leaves!, false);
    forum.clock.advance(3 * MINUTE);
    const received = async (person: Person) => JSON.stringify(await forum.pushesTo(person));
    expect(await received(stays!)).toContain('Now ');
    expect(await received(leaves!)).not.toContain('Now ');
  });
});

it("puts a session into a group's My day, also for later members, and takes back only what it put there", async () => {
  const [ada, grace, alan] = await forum.addPeople(3);
  await forum.register('late@example.org');
  const group = await groupOf([ada!, grace!, { email: 'late@example.org' }]);
  const session = await addLiveSession(forum);
  await grace!.call('PUT /bookmarks/:sessionId', { params: { sessionId: session.id } });
  await edit(session, { plannedGroupIds: [group.id] });
  await setMember(group, alan!, true);
  const people = [ada!, grace!, alan!, await forum.signIn('late@example.org')];
  const counts = async () => (await Promise.all(people.map(starred))).map(({ length }) => length);
  expect(await counts()).toEqual([1, 1, 1, 1]);
  await setMember(group, alan!, false);
  expect(await counts()).toEqual([1, 1, 0, 1]);
  await edit(session, { plannedGroupIds: [] });
  expect(await counts()).toEqual([0, 1, 0, 0]);
});

it('mails an announcement once to its groups, also to those who never signed in', async () => {
  const [ada] = await forum.addPeople(2);
  await forum.register('absent@example.org');
  const groupIds = idsOf([await groupOf([ada!, { email: 'absent@example.org' }]), await groupOf([ada!])]);
  const body = { title: 'Embargo', body: 'Until noon.', groupIds, mailed: true };
  const post = await forum.organiser.call('POST /announcements', { body });
  await forum.organiser.call('PATCH /announcements/:id', {
    ...at(post),
    body: { pinned: true, mailed: true },
  });
  await forum.ctx.outbox.flush();
  const mails = forum.mail.received.filter(({ subject }) => subject === 'Embargo');
  expect(mails.map(({ to }) => String(to)).sort()).toEqual(['absent@example.org', ada!.email]);
  expect(mails[0]!.text).toMatch(new RegExp(`^Until noon\\.[^]+/updates/post/${post.id}`));
});

it('answers an organiser as a member of a group, and lets them write nothing meanwhile', async () => {
  const [press, other] = [await groupOf(), await groupOf()];
  const own = await addLiveSession(forum, { groupIds: [press.id], plannedGroupIds: [press.id] });
  const closed = await addLiveSession(forum, { groupIds: [other.id] });
  const headers = { [VIEW_AS_HEADER]: press.id };
  const { organiser } = forum;
  const seen = idsOf(await organiser.call('GET /sessions', { headers }));
  expect([seen.includes(own.id), seen.includes(closed.id)]).toEqual([true, false]);
  expect(idsOf(await organiser.call('GET /bookmarks', { headers }))).toEqual([own.id]);
  expect((await organiser.try('GET /groups', { headers })).status).toBe(403);
  const write = await organiser.try('PUT /bookmarks/:sessionId', { params: { sessionId: own.id }, headers });
  expect([write.status, write.body.error]).toEqual([403, 'viewing_as_group']);
  expect((await (await forum.addPerson()).try('GET /sessions', { headers })).status).toBe(403);
});

it('leaves a device that follows the changes with exactly what its person may see', async () => {
  const own = await ownForum();
  const { organiser } = own;
  const person = await own.addPerson();
  const groups = [await groupOf([], {}, own), await groupOf([], {}, own), await groupOf([], {}, own)];
  const things: Record<string, string>[] = [];
  // Long enough to be compressed.
  const text = 'Tides and ports. '.repeat(100);
  for (const title of ['A', 'B', 'C']) {
    const speaker = await organiser.call('POST /speakers', { body: { name: title, bio: text } });
    things.push({
      speakers: speaker.id,
      sessions: (await addLiveSession(own, { title, description: text, speakerIds: [speaker.id] })).id,
      announcements: (await organiser.call('POST /announcements', { body: { title } })).id,
      essentials: (await organiser.call('POST /essentials', { body: { title, body: text } })).id,
    });
  }
  const kinds = {
    sessions: 'sessions',
    sessionTexts: 'sessions',
    speakers: 'speakers',
    speakerTexts: 'speakers',
    announcements: 'announcements',
    essentials: 'essentials',
  };
  const cursors = Object.fromEntries(Object.keys(kinds).map((name) => [name, '']));
  const device = new Map<string, Set<string>>();
  const audiences: number[][] = [[], [], []];
  const memberOf = new Set<number>();

  const steps = fc.oneof(
    fc.record({ thing: fc.nat(2), audience: fc.uniqueArray(fc.nat(2)) }),
    fc.record({ group: fc.nat(2), isIn: fc.boolean() }),
  );
  for (const step of fc.sample(steps, { seed: 15, numRuns: 30 })) {
    own.clock.advance(MINUTE);
    if ('group' in step) {
      await setMember(groups[step.group]!, person, step.isIn, own);
      memberOf[step.isIn ? 'add' : 'delete'](step.group);
    } else {
      audiences[step.thing] = step.audience;
      const body = { groupIds: step.audience.map((index) => groups[index]!.id) };
      for (const path of ['sessions', 'announcements', 'essentials'] as const)
        await organiser.call(`PATCH /${path}/:id`, { params: { id: things[step.thing]![path]! }, body });
    }
    for (const [name, delta] of Object.entries(await person.call('GET /sync', { query: cursors }))) {
      const kept = delta.full ? [] : [...device.get(name)!].filter((id) => !delta.removed.includes(id));
      device.set(name, new Set([...kept, ...idsOf(delta.rows)]));
      cursors[name] = delta.cursor;
    }
    const seen = things.filter(
      (_, index) => !audiences[index]!.length || audiences[index]!.some((group) => memberOf.has(group)),
    );
    for (const [name, path] of Object.entries(kinds)) {
      const expected = seen.map((thing) => thing[path]).sort();
      expect([...device.get(name)!].sort()).toEqual(expected);
      expect(idsOf(await person.call(`GET /${path as 'sessions'}`))).toEqual(expected);
    }
  }
});
