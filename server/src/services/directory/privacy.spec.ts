import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import type { Person } from '../../../../test/support/forum';
import { ownForum, useForum } from '../../../../test/support/use-forum';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';

const forum = useForum();
const to = (person: Person) => ({ body: { toUserId: person.id } });
const at = ({ id }: { id: string }) => ({ params: { id } });
const user = ({ id }: { id: string }) => ({ params: { userId: id } });
const search = async (me: Person, q: string, filter = 'all') =>
  (await me.call('GET /users', { query: { q, filter } })).items.map(({ id }: any) => id);
const codeOf = ({ link }: { link: string }) => ({ body: { code: link.split('/').pop() } });
const NOT_FOUND = [404, 'not_found'];

async function connect(a: Person, b: Person) {
  const request = await a.call('POST /connections', to(b));
  return b.call('POST /connections/:id/accept', at(request));
}

describe('what a stranger can learn', () => {
  it('holds no address, no hidden person and nothing of the requests of others', async () => {
    const open = await forum.addPerson({ email: 'planted-address@example.org', displayName: 'Open Person' });
    const hidden = await forum.addPerson({
      displayName: 'Planted Hidden',
      directoryVisible: false,
      role: 'speaker',
    });
    const unfinished = await forum.addPerson({ displayName: 'Planted Unfinished', profileComplete: false });
    const reviewer = await forum.addPerson({ displayName: 'Planted Reviewer', email: `a${REVIEWER_DOMAIN}` });
    const suspended = await forum.addPerson({ displayName: 'Planted Suspended' });
    await forum.organiser.call('PUT /desk/people/:id/suspension', { ...at(suspended), body: {} });
    await open.call('PATCH /me', { body: { shareContact: true } });
    const theirs = await hidden.call('POST /connections', to(open));
    const stranger = await forum.addPerson();
    const socket = await stranger.connect();

    for (const filter of ['all', 'speakers', 'partners', 'connections']) {
      expect(await search(stranger, 'planted', filter)).toEqual([]);
      await search(stranger, '', filter);
    }
    expect(await search(stranger, open.email)).toEqual([]);
    for (const person of [hidden, unfinished, reviewer, suspended]) {
      expect(await stranger.refusal('GET /users/:id', at(person))).toEqual(NOT_FOUND);
      expect(await stranger.refusal('GET /users/:id/vcard', at(person))).toEqual(NOT_FOUND);
    }
    for (const key of [
      'POST /connections/:id/accept',
      'POST /connections/:id/decline',
      'DELETE /connections/:id',
    ] as const) {
      expect(await stranger.refusal(key, at(theirs))).toEqual(NOT_FOUND);
    }
    expect(await stranger.refusal('POST /connections', to(suspended))).toEqual(NOT_FOUND);
    expect(await stranger.refusal('GET /person-reports')).toEqual([403, 'forbidden']);
    // Asking is not enough to see an address, or a hidden profile.
    await stranger.call('POST /connections', to(open));
    for (const person of [hidden, unfinished, reviewer])
      expect(await stranger.refusal('POST /connections', to(person))).toEqual(NOT_FOUND);
    await hidden.call('PATCH /me', { body: { directoryVisible: true, displayName: 'Briefly Listed' } });
    await stranger.call('POST /connections', to(hidden));
    await hidden.call('PATCH /me', { body: { directoryVisible: false, displayName: 'Planted Hidden' } });
    expect(await stranger.call('GET /connections')).toHaveLength(2);
    await stranger.call('GET /users/:id', at(open));
    expect(await stranger.refusal('GET /users/:id', at(hidden))).toEqual(NOT_FOUND);
    expect(await stranger.refusal('GET /users/:id/vcard', at(open))).toEqual([403, 'forbidden']);
    await stranger.call('GET /me/export');

    const everything = JSON.stringify([stranger.answers, socket.received]);
    expect(everything).toContain('Open Person');
    expect(everything).not.toMatch(/planted/i);
    expect(everything).not.toContain(theirs.id);
    expect((await forum.organiser.call('GET /users/:id', at(hidden))).email).toBe(hidden.email);
  });
});

describe('a hidden person', () => {
  it('is seen by connections, by those they ask, and as a speaker, but is never in a search of all', async () => {
    const hidden = await forum.addPerson({ displayName: 'Shy Violet', directoryVisible: false });
    const [friend, asked, listener] = (await forum.addPeople(3)) as [Person, Person, Person];
    await connect(hidden, friend);
    await hidden.call('POST /connections', to(asked));
    for (const viewer of [friend, asked]) {
      expect(await viewer.call('GET /users/:id', at(hidden))).toMatchObject({ displayName: 'Shy Violet' });
    }
    expect(await search(friend, 'violet', 'connections')).toEqual([hidden.id]);
    await forum.organiser.call('POST /speakers', { body: { name: 'V', email: hidden.email } });
    expect(await listener.call('GET /users/:id', at(hidden))).toMatchObject({ speaker: true });
    for (const filter of ['all', 'speakers']) expect(await search(listener, 'violet', filter)).toEqual([]);
  });

  it('is seen by whoever scans their badge, until they renew it or block them', async () => {
    const hidden = await forum.addPerson({ directoryVisible: false });
    const [scanner, pest] = (await forum.addPeople(2)) as [Person, Person];
    const badge = await hidden.call('GET /me/badge');
    expect(await hidden.call('GET /me/badge')).toEqual(badge);
    expect(await scanner.refusal('POST /badges/scan', { body: { code: hidden.id } })).toEqual(NOT_FOUND);
    for (const viewer of [scanner, pest]) {
      expect(await viewer.call('POST /badges/scan', codeOf(badge))).toEqual({ userId: hidden.id });
      expect(await viewer.call('GET /users/:id', at(hidden))).toMatchObject({ id: hidden.id });
    }
    await hidden.call('PUT /blocks/:userId', user(pest));
    expect(await pest.refusal('GET /users/:id', at(hidden))).toEqual(NOT_FOUND);
    expect(await hidden.call('POST /me/badge/renew')).not.toEqual(badge);
    expect(await scanner.refusal('GET /users/:id', at(hidden))).toEqual(NOT_FOUND);
    expect(await scanner.refusal('POST /badges/scan', codeOf(badge))).toEqual(NOT_FOUND);
  });
});

it('gives a vCard to connections once it is shared, which a separate parser reads back', async () => {
  const [me, friend] = (await forum.addPeople(2)) as [Person, Person];
  await connect(me, friend);
  expect(await me.call('GET /users/:id', at(friend))).not.toHaveProperty('email');
  expect(await me.refusal('GET /users/:id/vcard', at(friend))).toEqual([403, 'forbidden']);
  const profile = {
    displayName: 'Zoë van Dijk, PhD',
    title: '研究員🌊'.repeat(20),
    organisation: 'A, B \\ C',
  };
  await friend.call('PATCH /me', { body: { ...profile, shareContact: true } });

  const { body, headers } = await me.try('GET /users/:id/vcard', at(friend));
  expect(headers.get('content-disposition')).toBe('attachment; filename="zoe-van-dijk-phd.vcf"');
  const card = new ICAL.Component(ICAL.parse(body.toString()));
  expect(['fn', 'title', 'org', 'email', 'note'].map((name) => card.getFirstPropertyValue(name))).toEqual([
    ...Object.values(profile),
    friend.email,
    'Met at Test Forum',
  ]);
});

it('blocks both ways, ends the connection, and outlasts the account of the one blocked', async () => {
  const me = await forum.addPerson({ displayName: 'Blocking Ada' });
  const pest = await forum.addPerson({ displayName: 'Blocking Bob' });
  await connect(pest, me);
  await me.call('PUT /blocks/:userId', user(pest));
  await me.call('PUT /blocks/:userId', user(pest));
  expect(await pest.call('GET /connections')).toEqual([]);
  expect(await pest.call('GET /blocks')).toEqual([]);
  expect(await me.refusal('POST /connections', to(pest))).toEqual([403, 'blocked']);
  expect(await pest.refusal('POST /connections', to(me))).toEqual([403, 'not_available']);
  expect([await search(me, 'blocking'), await search(pest, 'blocking')]).toEqual([[me.id], [pest.id]]);
  expect(await pest.call('GET /users/:id', at(me))).toMatchObject({ blocked: false, acceptsMeetings: false });

  await pest.call('DELETE /me');
  const again = await forum.signIn(pest.email);
  expect(await again.refusal('POST /connections', to(me))).toEqual([403, 'not_available']);
  expect(await me.call('GET /blocks')).toMatchObject([{ id: again.id }]);
  await me.call('DELETE /blocks/:userId', user(again));
  expect(await again.call('POST /connections', to(me))).toMatchObject({ state: 'pending' });
});

it('keeps a report, with the profile as it was, until an organiser other than its subject handles it', async () => {
  const me = await forum.addPerson();
  const rude = await forum.addPerson({ displayName: 'Rude Name', title: 'Rude title', role: 'organiser' });
  const socket = await forum.organiser.connect();
  await me.call('POST /users/:id/report', { ...at(rude), body: { reason: 'profile', note: 'See title' } });
  await expect.poll(() => socket.events('person-reports:changed')).toHaveLength(1);
  const [report] = await forum.organiser.call('GET /person-reports');
  expect(report).toMatchObject({ reporter: { id: me.id }, reported: { userId: rude.id }, note: 'See title' });
  expect(await rude.call('GET /person-reports')).toEqual([]);
  await rude.call('POST /person-reports/handle', { body: { ids: [report.id], outcome: 'dismissed' } });

  await rude.call('DELETE /me');
  await me.call('DELETE /me');
  expect(await forum.organiser.call('GET /person-reports')).toMatchObject([
    { outcome: null, reporter: null, reported: { displayName: 'Rude Name', profileText: 'Rude title' } },
  ]);
  const [{ reported }] = await forum.organiser.call('GET /person-reports');
  await forum.organiser.call('PUT /desk/people/:id/suspension', {
    params: { id: reported.deskId },
    body: {},
  });
  await forum.organiser.call('POST /person-reports/handle', {
    body: { ids: [report.id], outcome: 'suspended' },
  });
  expect(await forum.organiser.call('GET /person-reports')).toMatchObject([
    { outcome: 'suspended', reported: { suspended: true } },
  ]);
});

it('tells the reporter when the only organiser is the one reported, and keeps the report for the next', async () => {
  const own = await ownForum();
  const [me, other] = [await own.addPerson(), await own.addPerson()];
  const report = (about: Person) =>
    me.call('POST /users/:id/report', { ...at(about), body: { reason: 'harassment' } });
  expect(await report(own.organiser)).toEqual({ delivered: false });
  expect(await own.organiser.call('GET /person-reports')).toEqual([]);
  expect(await report(other)).toEqual({ delivered: true });

  const second = await own.addPerson({ role: 'organiser' });
  const reports = await second.call('GET /person-reports');
  expect(reports.map(({ reported }: any) => reported.userId)).toContain(own.organiser.id);
  expect(await report(own.organiser)).toEqual({ delivered: true });
});

describe('my data', () => {
  it('can be downloaded, and deleting the account leaves its id and name in no table', async () => {
    const me = await forum.addPerson({ displayName: 'Ephemeral Person' });
    const friend = await forum.addPerson({ displayName: 'Lasting Friend' });
    await connect(me, friend);
    await friend.call('POST /badges/scan', codeOf(await me.call('GET /me/badge')));
    const data = await me.call('GET /me/export');
    expect(data).toMatchObject({ profile: { email: me.email }, connections: [{ with: 'Lasting Friend' }] });
    expect(JSON.stringify(data)).not.toContain(friend.email);

    await me.call('DELETE /me');
    expect(await me.refusal('GET /me')).toEqual([401, 'unauthorized']);
    expect(await friend.call('GET /connections')).toEqual([]);
    // Counters and queued pushes hold ids only, and expire by themselves.
    const passing = ['rateCounters', 'jobs'];
    for (const { name } of await forum.ctx.db.introspection.getTables()) {
      const rows = JSON.stringify(
        await forum.ctx.db
          .selectFrom(name as 'users')
          .selectAll()
          .execute(),
      );
      expect(rows, name).not.toMatch(/ephemeral/i);
      if (!passing.includes(name)) expect(rows, name).not.toContain(me.id);
    }
  });

  it('stays for the last organiser', async () => {
    const own = await ownForum();
    expect(await own.organiser.refusal('DELETE /me')).toEqual([409, 'last_organiser']);
    await own.addPerson({ role: 'organiser' });
    expect((await own.organiser.try('DELETE /me')).status).toBe(204);
  });
});
