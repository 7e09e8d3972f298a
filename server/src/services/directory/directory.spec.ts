import { describe, expect, it } from 'vitest';
import type { Client } from '../../../../test/support/client';
import { onPostgres, ownForum, useForum } from '../../../../test/support/use-forum';

const names = async (client: Client, query: Record<string, string | number>) =>
  (await client.call('GET /users', { query })).items.map((person: any) => person.displayName);

describe('the directory', () => {
  const forum = useForum();

  it('finds people by name, title and organisation, in any script, whatever the case and accents', async () => {
    const people = [
      { displayName: 'Zoë Sørensen', title: 'Ingénieure', organisation: 'Straßenbau AG' },
      { displayName: 'Jean-Luc O’Neill', organisation: '100% Transit_Co!' },
      { displayName: '山田太郎', organisation: '東京大学' },
      { displayName: 'Σοφία Παπαδάκης' },
      { displayName: 'Фёдор Иванов' },
      { displayName: 'مُحَمَّد علي' },
      { displayName: '김민준' },
      { displayName: 'İpek Yılmaz' },
      { displayName: 'प्रिया शर्मा' },
    ];
    const [me] = await forum.addPeople(people.length, (index) => people[index]!);
    const searches = [
      ['zoe sorensen', 'SØR', 'ingenieure strassenbau', 'Sørensen, Zoë'],
      ["o'neill", 'jean luc', '%', '_', 'co!'],
      ['太郎', '大学'],
      ['ΠΑΠΑΔΑΚΗΣ', 'σοφια'],
      ['федор'],
      ['محمد'],
      ['민준', '김미'],
      ['ipek yilmaz'],
      ['शर्मा'],
    ];
    for (const [index, queries] of searches.entries()) {
      for (const q of queries) expect(await names(me!, { q }), q).toEqual([people[index]!.displayName]);
    }
    expect(await names(me!, { q: 'zoe 大学' })).toEqual([]);

    await me!.call('PATCH /me', { body: { displayName: 'Zelda Quist', title: '' } });
    expect(await names(me!, { q: 'zelda' })).toEqual(['Zelda Quist']);
    expect(await names(me!, { q: 'ingenieure' })).toEqual([]);
  });

  it('puts names first, and pages through every match once while people arrive', async () => {
    const [me] = await forum.addPeople(23, (index) =>
      index < 12
        ? { displayName: 'Pagina Twin' }
        : { displayName: `Aa ${index}`, organisation: 'Propaginal' },
    );
    const seen: any[] = [];
    for (let after: string | null = ''; after !== null;) {
      const page: any = await me!.call('GET /users', {
        query: { q: 'pagina', limit: 4, ...(after && { after }) },
      });
      seen.push(...page.items);
      after = page.next;
      if (seen.length === 4) await forum.addPerson({ displayName: 'Pagina Early' });
    }
    expect(new Set(seen.map(({ id }) => id)).size).toBe(23);
    expect(seen.map(({ displayName }) => displayName)).toEqual([
      ...Array(12).fill('Pagina Twin'),
      ...Array.from({ length: 11 }, (_, index) => `Aa ${index + 12}`),
    ]);
  });

  it('filters speakers, by role or by link, and partners', async () => {
    const me = await forum.addPerson({ displayName: 'Filter Plain' });
    await forum.addPerson({ displayName: 'Filter Role', role: 'speaker' });
    const linked = await forum.addPerson({ displayName: 'Filter Linked', role: 'partner' });
    const speaker = await forum.organiser.call('POST /speakers', {
      body: { name: 'L', email: linked.email },
    });
    expect(await names(me, { q: 'filter', filter: 'speakers' })).toEqual(['Filter Linked', 'Filter Role']);
    expect((await me.call('GET /users', { query: { q: 'filter', filter: 'partners' } })).items).toMatchObject(
      [{ id: linked.id, role: 'partner', speaker: true }],
    );
    expect(await names(me, { filter: 'connections' })).toEqual([]);
    await forum.organiser.call('DELETE /speakers/:id', { params: { id: speaker.id } });
    expect(await names(me, { q: 'filter', filter: 'speakers' })).toEqual(['Filter Role']);
  });

  it('refuses bad searches, and takes names that grow when folded', async () => {
    const me = await forum.addPerson();
    for (const query of [
      { q: 'x'.repeat(101) },
      { q: '\0' },
      { filter: 'everyone' },
      { limit: 0 },
      { after: 'nonsense' },
      { after: Buffer.from('name:\0').toString('base64url') },
    ] as Record<string, string | number>[]) {
      expect(await me.refusal('GET /users', { query })).toEqual([400, 'invalid']);
    }
    await me.call('PATCH /me', { body: { displayName: 'ﷺ'.repeat(120), title: 'ﷺ'.repeat(160) } });
    expect(await names(me, { q: 'ﷺ'.repeat(100) })).toHaveLength(1);
  });

  it.runIf(onPostgres)('shows a change on another node at once', async () => {
    const me = await forum.addPerson();
    const there = forum.client(me.token, (await forum.spawn()).url);
    await me.call('PATCH /me', { body: { displayName: 'Nodal Person' } });
    expect(await names(there, { q: 'nodal' })).toEqual(['Nodal Person']);
    await me.call('PATCH /me', { body: { directoryVisible: false } });
    expect(await names(there, { q: 'nodal' })).toEqual([]);
  });
});

it('has people, connections, requests and a report in the sample forum', async () => {
  const forum = await ownForum({ sample: true });
  const me = await forum.signIn(forum.sample.participants[0].email);
  expect(await names(me, { limit: 200 })).toHaveLength(forum.sample.people.length);
  expect(await names(me, { filter: 'connections' })).toHaveLength(7);
  expect((await me.call('GET /connections')).filter(({ state }: any) => state === 'pending')).toHaveLength(3);
  expect(await forum.organiser.call('GET /person-reports')).toHaveLength(1);
});
