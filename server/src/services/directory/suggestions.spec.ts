import { beforeAll, expect, it } from 'vitest';
import type { NewPerson, Person } from '../../../../test/support/forum';
import { useForum } from '../../../../test/support/use-forum';
import { suggest } from '../../utils/directory/suggestions';

const forum = useForum();
const setInterests = (...interests: string[]) =>
  forum.organiser.call('PATCH /forum', { body: { interests } });
beforeAll(() => setInterests('Ferries', 'Housing', 'Tides', 'Cranes'));

async function add(body: object, details?: NewPerson) {
  const person = await forum.addPerson(details);
  await person.call('PATCH /me', { body });
  return person;
}
const found = async (me: Person, query: object) =>
  (await me.call('GET /users', { query })).items.map(({ id }) => id);
const suggested = async (me: Person) => (await me.call('GET /suggestions')).map(({ person }) => person.id);

it('stores the details, shows them on the profile, and filters by those of listed people', async () => {
  const ada = await add({
    country: 'no',
    languages: ['NO', 'en', 'no'],
    link: 'example.org/ada',
    interests: ['Housing'],
  });
  const [bo, viewer] = [await add({ country: 'NO', languages: ['sv'] }), await forum.addPerson()];
  await add(
    { country: 'IS', languages: ['is'], interests: ['Housing', 'Tides'] },
    { directoryVisible: false },
  );

  const details = {
    country: 'NO',
    languages: ['no', 'en'],
    link: 'https://example.org/ada',
    interests: ['Housing'],
  };
  expect(await viewer.call('GET /users/:id', { params: { id: ada.id } })).toMatchObject(details);
  expect(await found(viewer, { country: 'NO' })).toEqual([ada.id, bo.id]);
  expect(await found(viewer, { country: 'NO', language: 'sv' })).toEqual([bo.id]);
  expect(await found(viewer, { interest: 'housing' })).toEqual([ada.id]);
  expect(await viewer.call('GET /directory/facets')).toEqual({
    interests: ['Housing'],
    languages: ['en', 'no', 'sv'],
    countries: ['NO'],
  });

  for (const body of [
    { country: 'ZZ' },
    { link: 'javascript:alert(1)' },
    { link: 'https://a.org@b.org' },
    { interests: ['Golf'] },
  ])
    expect(await ada.refusal('PATCH /me', { body })).toEqual([400, 'invalid']);
  expect(await ada.call('PATCH /me', { body: { link: '', languages: [] } })).toMatchObject({
    ...details,
    link: null,
    languages: [],
  });
});

it('says why, and leaves out hidden, blocked, suspended and connected people', async () => {
  const like = { interests: ['Ferries'] };
  const me = await add({ interests: ['Ferries', 'Tides'], languages: ['ja'], country: 'JP' });
  const match = await add({ interests: ['Ferries', 'Housing'], languages: ['ja', 'ko'], country: 'JP' });
  const hidden = await add(like, { directoryVisible: false });
  const [blocked, blocker, connected, asked, suspended] = await Promise.all([
    add(like),
    add(like),
    add(like),
    add(like),
    add(like),
  ]);
  expect(await suggested(me)).toHaveLength(6);
  await me.call('PUT /blocks/:userId', { params: { userId: blocked.id } });
  await blocker.call('PUT /blocks/:userId', { params: { userId: me.id } });
  for (const { id } of [connected, asked]) await me.call('POST /connections', { body: { toUserId: id } });
  await connected.call('POST /connections', { body: { toUserId: me.id } });
  await forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id: suspended.id }, body: {} });

  expect(await me.call('GET /suggestions')).toEqual([
    {
      person: expect.objectContaining({ id: match.id }),
      inCommon: { interests: ['Ferries'], languages: ['ja'], country: 'JP' },
    },
  ]);
  expect(await suggested(hidden)).toEqual([]);

  await setInterests('Housing', 'Tides', 'Cranes');
  expect((await me.call('GET /suggestions'))[0]!.inCommon.interests).toEqual([]);
  expect((await me.call('GET /users/:id', { params: { id: match.id } })).interests).toEqual(['Housing']);
});

it('reads a few neighbours, and answers as if it had looked at everyone', async () => {
  const crowd = await Promise.all(Array.from({ length: 20 }, () => add({ interests: ['Cranes'] })));
  const all = crowd.map(({ id }) => ({ id, tags: ['interest:cranes'] }));
  for (const [index, person] of crowd.entries())
    expect(await suggested(person)).toEqual(suggest(all[index]!, all, new Set()).map(({ id }) => id));
});
