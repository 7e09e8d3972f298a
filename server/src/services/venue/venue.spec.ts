import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ownForum } from '../../../../test/support/use-forum';

test('a new plan keeps the pins, and a deleted floor takes its plan and pins but not its rooms', async () => {
  const { organiser, url } = await ownForum();
  const floor = await organiser.call('POST /floors', { body: { name: 'Ground' } });
  const room = await organiser.call('POST /rooms', {
    body: { name: 'Hall', floorId: floor.id, x: 0.25, y: 0.5 },
  });
  const content = await sharp({ create: { width: 300, height: 200, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const plan = await organiser.call('PUT /floors/:id/image', {
    params: floor,
    file: { name: 'plan.png', content },
  });
  expect(await organiser.call('GET /floors')).toEqual([
    { ...floor, imageUrl: plan.imageUrl, aspectRatio: 1.5 },
  ]);
  expect(await organiser.call('GET /rooms')).toEqual([room]);
  const { rooms, floors } = await organiser.call('GET /sync', { query: { rooms: '', floors: '' } });

  await organiser.call('DELETE /floors/:id', { params: floor });
  expect(
    await organiser.call('GET /sync', { query: { rooms: rooms.cursor, floors: floors.cursor } }),
  ).toMatchObject({
    rooms: { rows: [{ id: room.id, name: 'Hall', floorId: null, x: null, y: null }] },
    floors: { removed: [floor.id] },
  });
  expect((await fetch(url + plan.imageUrl)).status).toBe(404);
  expect(await organiser.refusal('PATCH /rooms/:id', { params: room, body: { floorId: floor.id } })).toEqual([
    404,
    'not_found',
  ]);
});
