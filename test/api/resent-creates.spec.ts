// A create whose answer was lost is sent again, and must not make a second thing.
import { expect, it } from 'vitest';
import type { Contract } from '@core/types/contract';
import { addLiveSession } from '../support/live';
import { useForum } from '../support/use-forum';

const forum = useForum();
const times = { start: '2031-05-06T09:00:00Z', end: '2031-05-06T10:00:00Z' };

it.each([
  { path: 'sessions', field: 'title', rest: { type: 'talk', ...times } },
  { path: 'rooms', field: 'name', rest: {} },
  { path: 'speakers', field: 'name', rest: {} },
  { path: 'floors', field: 'name', rest: {} },
  { path: 'essentials', field: 'title', rest: { body: 'Text' } },
  { path: 'polls', field: 'question', rest: { options: [{ text: 'A' }, { text: 'B' }] } },
])('POST /$path with one clientId makes one, with the last text', async ({ path, field, rest }) => {
  const { id: sessionId } = await addLiveSession(forum);
  const request = (text: string, clientId: string) => ({
    body: { ...rest, sessionId, clientId, [field]: text },
  });
  const create = `POST /${path}` as keyof Contract;
  const { organiser } = forum;
  const other = await forum.addPerson({ role: 'organiser' });

  const first = await organiser.call(create, request('Made: typo', 'one'));
  expect(await organiser.call(create, request('Made: mended', 'one'))).toMatchObject({
    id: first.id,
    [field]: 'Made: mended',
  });
  await other.call(create, request('Made: by another', 'one'));
  const racing = await Promise.all([1, 2, 3].map(() => organiser.try(create, request('Made: raced', 'two'))));
  for (const { status } of racing) expect([201, 409]).toContain(status);

  const all: any[] = await organiser.call(`GET /${path}` as keyof Contract, { query: { sessionId } });
  const texts = all.map((row) => row[field]).filter((text) => text.startsWith('Made'));
  expect(texts.sort()).toEqual(['Made: by another', 'Made: mended', 'Made: raced']);
});
