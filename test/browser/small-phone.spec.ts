import type { Locator } from '@playwright/test';
import { addSession } from '../support/agenda';
import { expect, SMALL_PHONE, test } from './support/fixtures';
import { shown } from './support/live-screens';

const TITLE =
  'How harbour cities measure, document and share the upkeep of their flood barriers, especially regarding inspections, spare parts, traceability and the training of volunteers';

/** Whether the text is cut off by its own box, as with an ellipsis. */
const isCut = (text: Locator) => text.evaluate((box) => box.scrollWidth > box.clientWidth);

test.use({
  forumOptions: { now: '2027-05-04T13:00:00Z', forum: { timezone: 'America/Argentina/Buenos_Aires' } },
});

test('a long title and large text hide no main action, room or time zone', async ({ forum, open }) => {
  const room = await forum.organiser.call('POST /rooms', { body: { name: 'Lighthouse Room' } });
  const track = 'Building and keeping public infrastructure on the waterfront';
  const session = await addSession(forum, TITLE, { from: -5, roomId: room.id, track, liveEnabled: true });
  await addSession(forum, 'Locks and weirs', { roomId: room.id });
  const person = await forum.addPerson();
  const page = await open(person, `/agenda/session/${session.id}`, {
    viewport: { ...SMALL_PHONE, height: 560 },
  });
  await expect(page.getByRole('link', { name: 'Join live' })).toBeInViewport({ ratio: 1 });

  await test.step('a room that is on no plan still lists its sessions', async () => {
    await page.getByRole('link', { name: 'All sessions in this room' }).click();
    await expect(page.locator('app-room-sessions section')).toHaveText([/^Now.*How harbour/, /^Next.*Locks/]);
  });

  await page.setViewportSize(SMALL_PHONE);
  await test.step('a tall sheet stays under the status bar', async () => {
    await page.goto(`/people/person/${forum.organiser.id}`);
    await page.addStyleTag({ content: 'html:root { --ion-safe-area-top: 47px }' });
    await page.getByRole('button', { name: 'Request meeting' }).click();
    const sheet = page.getByRole('dialog');
    await expect(page.getByRole('radio').first()).toBeAttached();
    await expect.poll(async () => (await sheet.boundingBox())?.y).toBe(47 + 32);
  });

  await page.goto(`/live/room/${session.id}`);
  expect(await isCut(shown(page, 'Lighthouse Room'))).toBe(false);

  for (const [path, zone] of [
    [`/live/room/${session.id}`, /^Until 10:40 UTC.3$/],
    ['/more/meetings', /^Buenos Aires time \(UTC.3\)$/],
  ] as const) {
    await page.goto(path);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(shown(page, zone)).toBeInViewport({ ratio: 1 });
    expect(await isCut(shown(page, zone))).toBe(false);
  }

  await test.step('offline, the saved connections have room', async () => {
    const { id } = await person.call('POST /connections', { body: { toUserId: forum.organiser.id } });
    await forum.organiser.call('POST /connections/:id/accept', { params: { id } });
    await (await forum.addPerson()).call('POST /connections', { body: { toUserId: person.id } });
    await page.goto('/people');
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect(page.getByRole('link', { name: '1 connection request' })).toBeVisible();
    await page.context().setOffline(true);
    await expect(shown(page, 'These are your saved connections.')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Olive Organiser' })).toBeInViewport({ ratio: 1 });
  });
});
