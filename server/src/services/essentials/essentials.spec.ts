import { expect, test } from 'vitest';
import { ownForum } from '../../../../test/support/use-forum';

test('pages keep their line breaks and their order, and devices get only what changed', async () => {
  const { organiser } = await ownForum();
  const add = (title) => organiser.call('POST /essentials', { body: { title, body: 'One\n\n<b>Two</b>' } });
  const [wifi, travel, food] = [await add('Wi-Fi'), await add('Travel'), await add('Food')];
  const { cursor } = (await organiser.call('GET /sync', { query: { essentials: '' } })).essentials;

  await organiser.call('PUT /essentials/order', { body: { ids: [wifi.id, 'gone', food.id] } });
  expect(await organiser.call('GET /essentials')).toEqual([
    { id: wifi.id, title: 'Wi-Fi', body: 'One\n\n<b>Two</b>', order: 0, groupIds: [] },
    { ...food, order: 1 },
    { ...travel, order: 2 },
  ]);

  await organiser.call('PATCH /essentials/:id', { params: food, body: { title: 'Meals' } });
  await organiser.call('DELETE /essentials/:id', { params: travel });
  expect((await organiser.call('GET /sync', { query: { essentials: cursor } })).essentials).toMatchObject({
    full: false,
    rows: [{ id: food.id, title: 'Meals', body: food.body }],
    removed: [travel.id],
  });
  expect(await organiser.refusal('PATCH /essentials/:id', { params: travel })).toEqual([404, 'not_found']);
});
