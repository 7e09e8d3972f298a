import { expect, it } from 'vitest';
import { contract } from '@core/types/contract';
import { frabSchedule } from '../../../../test/support/frab-schedule';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();
const list = { file: { name: 'list.csv', content: 'email,role\nada@example.org,organiser' } };

async function issue(by = forum.organiser) {
  const { id, key } = await by.call('POST /api-keys', { body: { name: 'Registration desk' } });
  return { id, key, system: forum.client(key) };
}

it('imports under its name, is shown once, and ends when it is revoked', async () => {
  const { id, key, system } = await issue();
  const content = frabSchedule([{ id: 1, title: 'Tides', date: '2027-05-04T10:00:00Z' }]);
  expect((await system.call('POST /import/agenda', { file: { name: 'a.xml', content } })).added).toBe(1);
  expect((await system.call('POST /import/participants', list)).added).toBe(1);
  const [keys, log] = [await forum.organiser.call('GET /api-keys'), await forum.organiser.call('GET /log')];
  expect(keys).toMatchObject([{ name: 'Registration desk', lastUsedAt: expect.any(String) }]);
  expect(log.items[0].actorEmail).toBe('API: Registration desk');
  expect(JSON.stringify([keys, log])).not.toContain(key);

  await forum.organiser.call('DELETE /api-keys/:id', { params: { id } });
  expect((await system.try('POST /import/participants', list)).status).toBe(401);
});

it('may do nothing else, and makes no organiser', async () => {
  const { system } = await issue();
  const admitted: string[] = [];
  for (const [key, { access }] of Object.entries(contract)) {
    if (access === 'public' || access === 'link') continue;
    const params = new Proxy({}, { get: () => 'none' });
    if ((await system.try(key as keyof typeof contract, { params })).status !== 403) admitted.push(key);
  }
  expect(admitted.sort()).toEqual([
    'GET /import/agenda/sources',
    'POST /import/agenda',
    'POST /import/participants',
  ]);
  await expect(system.connect()).rejects.toThrow('unauthorized');
  const confirmed = await system.try('POST /import/participants', {
    ...list,
    body: { confirmOrganisers: true },
  });
  expect(confirmed.status).toBe(403);
});

it('ends when its issuer stops being an organiser', async () => {
  const issuer = await forum.addPerson({ role: 'organiser' });
  const { system } = await issue(issuer);
  await issuer.call('PATCH /me', { body: { bio: 'Hello' } });
  expect((await system.try('GET /import/agenda/sources')).status).toBe(200);
  const { items } = await forum.organiser.call('GET /desk/people', { query: { q: issuer.email } });
  await forum.organiser.call('PATCH /desk/people/:id', {
    params: { id: items[0].id },
    body: { role: 'speaker' },
  });
  expect((await system.try('GET /import/agenda/sources')).status).toBe(401);
});
