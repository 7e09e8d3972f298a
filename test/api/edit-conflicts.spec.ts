// An edit that names the values it started from never replaces a change that its sender has not seen.
import { beforeAll, describe, expect, it } from 'vitest';
import { contract, type Contract } from '@core/types/contract';
import { changeRooms } from '../../server/src/services/programme/rooms.service';
import { addGuest } from '../support/meeting-calls';
import { Scene, SCENE_TIME } from '../support/scene';
import { useForum } from '../support/use-forum';
import { addPartner } from '../support/partners';

const forum = useForum({ now: SCENE_TIME });
let scene: Scene;
const senderGroups: string[][] = [];
beforeAll(async () => {
  scene = await Scene.create(forum);
  for (const name of ['Envoys', 'Aides', 'Mayors'])
    senderGroups.push([(await scene.add('POST /groups', { name })).id]);
});

interface Row {
  make: () => Promise<any>;
  field: string;
  /** Different new values, of which there are three. */
  values?: unknown[];
}

const times = (day: number) => ({ start: `2027-05-0${day}T06:00:00Z`, end: `2027-05-0${day}T07:00:00Z` });
let rooms = 0;

const EDITS: Partial<Record<keyof Contract, Row>> = {
  'PATCH /me': { make: () => scene.host.call('GET /me'), field: 'bio' },
  'PATCH /forum': { make: () => scene.host.call('GET /forum'), field: 'name' },
  'PATCH /sessions/:id': {
    make: () => scene.add('POST /sessions', { title: 'Talk', type: 'talk', ...times(5) }),
    field: 'end',
    values: ['08', '09', '10'].map((hour) => `2027-05-05T${hour}:00:00.000Z`),
  },
  'PATCH /rooms/:id': { make: () => scene.add('POST /rooms', { name: `Room ${++rooms}` }), field: 'name' },
  'PATCH /session-types/:id': {
    make: () => scene.add('POST /session-types', { name: `Type ${++rooms}` }),
    field: 'name',
  },
  'PATCH /speakers/:id': { make: () => scene.add('POST /speakers', { name: 'Ada' }), field: 'title' },
  'PATCH /announcements/:id': { make: () => scene.add('POST /announcements', { title: 'A' }), field: 'body' },
  'PATCH /essentials/:id': {
    make: () => scene.add('POST /essentials', { title: 'A', body: '' }),
    field: 'body',
  },
  'PATCH /groups/:id': { make: () => scene.add('POST /groups', { name: `Group ${++rooms}` }), field: 'name' },
  'PATCH /partners/:id': { make: () => addPartner(scene.host), field: 'tier' },
  'PATCH /partners/:id/page': { make: () => addPartner(scene.host, scene.host), field: 'description' },
  'PATCH /floors/:id': { make: () => scene.add('POST /floors', { name: 'Ground' }), field: 'name' },
  'PATCH /meeting-areas/:id': {
    make: () => scene.add('POST /meeting-areas', { name: `Lounge ${++rooms}`, tables: 9 }),
    field: 'tables',
    values: [1, 2, 3],
  },
  'PATCH /meeting-rules/:id': {
    make: async () => ({
      ...(await scene.add('POST /groups', { name: `Guests ${++rooms}` })),
      fromGroupIds: [],
    }),
    field: 'fromGroupIds',
    values: senderGroups,
  },
  'PATCH /desk/people/:id/preparation': { make: () => addGuest(scene), field: 'name' },
  'PATCH /polls/:id': { make: () => scene.draftPoll(), field: 'question' },
  'PATCH /desk/people/:id': {
    make: async () => scene.host.call('GET /desk/people/:id', { params: { id: (await scene.person()).id } }),
    field: 'role',
    values: ['speaker', 'partner', 'organiser'],
  },
  'PUT /moderation/words': {
    make: () => scene.add('PUT /moderation/words', { words: ['spam'] }),
    field: 'words',
    values: [['one'], ['two'], ['three']],
  },
  'PUT /sessions/:id/rating': {
    make: async () => ({
      ...(await scene.add('POST /sessions', { title: 'Past', type: 'talk', ...times(3) })),
      stars: null,
    }),
    field: 'stars',
    values: [1, 2, 3],
  },
};

it('lists every endpoint that takes a base', () => {
  const taking = Object.entries(contract).filter(([, { body }]: [string, any]) => body?.shape?.base);
  expect(taking.map(([key]) => key).sort()).toEqual(Object.keys(EDITS).sort());
});

describe.each(Object.entries(EDITS))('%s', (key, { make, field, values }) => {
  async function start(word: string) {
    const read = await make();
    const edit = (value: unknown, base?: object) =>
      scene.host.try(key as keyof Contract, { params: { id: read.id }, body: { [field]: value, base } });
    return { edit, base: { [field]: read[field] }, news: values ?? [1, 2, 3].map((n) => `${word} ${n}`) };
  }

  it('refuses the second of two edits, takes a repeat, and takes any edit without a base', async () => {
    const { edit, base, news } = await start('Edited');
    const [first, second, third] = news;
    expect(await edit(first, base)).toMatchObject({ status: 200, body: { [field]: first } });
    expect((await edit(second, base)).body).toEqual({
      error: 'edit_conflict',
      message: 'Someone else changed this meanwhile, so nothing was saved.',
      current: { [field]: first },
    });
    expect(await edit(first, base)).toMatchObject({ status: 200, body: { [field]: first } });
    expect((await edit(second, { [field]: first })).body[field]).toEqual(second);
    expect((await edit(third)).body[field]).toEqual(third);
  });

  it('lets one of three edits at once through', async () => {
    const { edit, base, news } = await start('Raced');
    const answers = await Promise.all(news.map((value) => edit(value, base)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });
});

it('minds only the fields that an edit changes, and tells of no other', async () => {
  const read = await scene.add('POST /speakers', { name: 'Ada', title: 'Dr' });
  const params = { id: read.id };
  await scene.host.call('PATCH /speakers/:id', { params, body: { title: 'Professor' } });
  expect(
    await scene.host.call('PATCH /speakers/:id', { params, body: { name: 'Ada L', base: read } }),
  ).toMatchObject({ name: 'Ada L', title: 'Professor' });
});

it('gives no room the name of another, and still places rooms that share one', async () => {
  const twins = ['twin-1', 'twin-2'].map((id) => ({ id, name: 'Twin Hall' }));
  await forum.ctx.write((tx) => changeRooms(forum.ctx, tx, { create: twins }));
  const other = await scene.add('POST /rooms', { name: 'Annex' });
  const patch = (id: string, body: object) => scene.host.try('PATCH /rooms/:id', { params: { id }, body });

  expect(await scene.host.try('POST /rooms', { body: { name: 'twin  hall' } })).toMatchObject({
    status: 409,
    body: { error: 'room_name_taken', fields: { name: 'Another room has this name.' } },
  });
  expect((await patch(other.id, { name: 'Twin Hall' })).status).toBe(409);
  expect((await patch(other.id, { name: 'ANNEX' })).body.name).toBe('ANNEX');
  expect((await patch('twin-2', { name: 'Twin Hall', x: 0.5 })).body.x).toBe(0.5);
  expect((await patch('twin-2', { name: 'West Hall' })).body.name).toBe('West Hall');
});
