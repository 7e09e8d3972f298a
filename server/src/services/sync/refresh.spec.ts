import { expect, it, vi } from 'vitest';
import { PERSONAL_LISTS } from '@core/types/personal-lists';
import { addSession, star } from '../../../../test/support/agenda';
import { useForum } from '../../../../test/support/use-forum';
import { authenticate } from '../account/authenticate.service';
import { refresh } from './refresh.service';

const forum = useForum();
const NOTHING_KNOWN = Object.fromEntries(Object.keys(PERSONAL_LISTS).map((name) => [name, '']));

/** Each has a star and a request to the next. Every other one then hides from the directory. */
async function addCrowd(size: number) {
  const people = await forum.addPeople(size);
  const session = await addSession(forum, 'Tides');
  await Promise.all(
    people.map(async (person, index) => {
      await star(person, session);
      await person.call('GET /me/badge');
      await person.call('POST /connections', { body: { toUserId: people[(index + 1) % size]!.id } });
    }),
  );
  const hiding = people.filter((_, index) => index % 2);
  await Promise.all(hiding.map((person) => person.call('PATCH /me', { body: { directoryVisible: false } })));
  return people;
}

it('reads a crowd with as many queries as a few people, and gives each what their endpoints give', async () => {
  const people = await addCrowd(12);
  const actors = await Promise.all(people.map(({ token }) => authenticate(forum.ctx, token)));
  const queries = vi.spyOn(forum.ctx.db.getExecutor(), 'executeQuery');
  const refreshTogether = async (count: number) => {
    queries.mockClear();
    const answers = await Promise.all(
      actors.slice(0, count).map((actor) => refresh(forum.ctx, actor!, NOTHING_KNOWN)),
    );
    const reads = queries.mock.calls.filter(([{ sql }]) => !sql.includes('"jobs"')).length;
    return { reads, answers: answers.map(({ json }) => JSON.parse(String(json))) };
  };
  const few = await refreshTogether(2);
  const crowd = await refreshTogether(12);
  queries.mockRestore();
  expect(few.reads).toBeGreaterThan(8);
  // A list whose query is not a `batchedRead` would add ten.
  expect(crowd.reads).toBeLessThan(few.reads + 5);

  for (const index of [0, 1, 11]) {
    for (const [name, key] of Object.entries(PERSONAL_LISTS))
      expect(crowd.answers[index].lists[name].value, name).toEqual(await people[index]!.call(key));
  }
});

it('leaves out what is unchanged, and takes the ETag of a list as its tag', async () => {
  const [person] = await addCrowd(3);
  const first = await person!.call('GET /refresh', { query: { sessions: '', ...NOTHING_KNOWN } });
  const query: Record<string, string> = { sessions: first.collections!['sessions']!.cursor };
  for (const name of Object.keys(PERSONAL_LISTS)) query[name] = first.lists[name]!.tag;
  expect(await person!.call('GET /refresh', { query })).toEqual({ collections: {}, lists: {} });
  const { headers } = await fetch(`${person!.url}/api/bookmarks`, {
    headers: { authorization: `Bearer ${person!.token}` },
  });
  expect(headers.get('etag')).toBe(query['bookmarks']);

  const added = await addSession(forum, 'Dunes');
  await star(person!, added);
  const { collections, lists } = await person!.call('GET /refresh', { query });
  expect(collections).toMatchObject({ sessions: { full: false, rows: [{ id: added.id }] } });
  expect(Object.keys(lists)).toEqual(['bookmarks']);
  expect(lists['bookmarks']!.value).toHaveLength(2);
});

it('leaves long changes to /sync, and refuses a name that it does not know', async () => {
  const person = await forum.addPerson();
  await forum.organiser.call('PATCH /sessions/:id', {
    params: { id: (await addSession(forum, 'Long')).id },
    body: { description: 'Sand. '.repeat(1500) },
  });
  const answer = await person.call('GET /refresh', { query: { sessionTexts: '', me: '' } });
  expect(answer).toMatchObject({ collections: null, lists: { me: { value: { id: person.id } } } });
  await expect(person.call('GET /refresh', { query: { constructor: '' } })).rejects.toThrow('no collection');
});
