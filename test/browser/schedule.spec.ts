import { addSession, star } from '../support/agenda';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';

// 12:10 in Brussels, while the devices are in Honolulu.
test.use({ forumOptions: { now: '2027-05-04T10:10:00Z' } });

test("an organiser builds a held-back programme in the forum's zone, sees its clash, and publishes it", async ({
  forum,
  open,
}) => {
  const page = await open(forum.organiser, '/manage/grid', { viewport: LAPTOP });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const menu = (name: string) => page.getByRole('link', { name, exact: true }).click();
  const confirm = (name: string) =>
    page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  await button('Hold back').click();
  await confirm('Hold back');
  await expect(button('Publish')).toBeVisible();

  await test.step('adds a room', async () => {
    await menu('Rooms');
    await button('New room').click();
    await page.getByLabel('Name').fill('Main Hall');
    await button('Add room').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('adds a session', async () => {
    await menu('Sessions');
    await menu('New session');
    await page.getByLabel('Starts').fill('2027-05-04T14:00');
    await expect(page.getByLabel('Ends')).toHaveValue('2027-05-04T15:00');
    await page.getByLabel('Ends').fill('2027-05-04T13:00');
    await page.getByLabel('Room', { exact: true }).selectOption('Main Hall');
    await page.getByLabel('Add a speaker').fill('Zoë Novák');
    await button('Add “Zoë Novák” as a new speaker').click();
    await expect(button('Remove Zoë Novák')).toBeVisible();
    await button('Add session').click();
    await expect(page.getByText('Fill this in.')).toBeVisible();
    await page.getByLabel('Title').fill('Tides');
    await button('Add session').click();
    await expect(page.getByText('The end must be after the start.')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Ends').fill('2027-05-04T15:00');
    await button('Add session').click();
    await expect(page.getByRole('row', { name: /14:00–15:00.*Tides.*Main Hall.*Zoë Novák/ })).toBeVisible();
    await page.setViewportSize({ width: 920, height: 700 });
    await expect(page.getByRole('columnheader'), 'beside the menu on a tablet').toHaveText([
      'When',
      'Session',
    ]);
    await page.setViewportSize(LAPTOP);
  });
  const [tides] = await forum.organiser.call('GET /sessions');
  expect(tides.start).toBe('2027-05-04T12:00:00.000Z');

  await test.step('links its speaker to a participant', async () => {
    await menu('Speakers');
    await menu('Zoë Novák');
    await page.getByLabel('Participant’s e-mail').fill(forum.organiser.email);
    await button('Save speaker').click();
    await expect(page.getByRole('row', { name: /Zoë Novák.*In the app/i })).toBeVisible();
  });

  await addSession(forum, 'Ferries', { from: 120, roomId: tides.roomId, speakerIds: tides.speakerIds });
  const phone = await open(await forum.addPerson(), '/agenda');
  await test.step('sees the clash while the agenda is held back', async () => {
    await expect(phone.getByText('The agenda has not been published yet.')).toBeVisible();
    await menu('Grid');
    await button('2 clashes').click();
    await expect(page.getByText('Zoë Novák is needed twice')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('link', { name: /Room clash.*Speaker clash.*Ferries/ }).click();
    await expect(page.getByText('Main Hall is in use for “Tides”.')).toBeVisible();
    await button('Cancel session').click();
    await confirm('Cancel session');
    await expect(button('Restore session')).toBeVisible();
    await button('Back').click();
    await expect(page.getByText('No clashes')).toBeVisible();
  });

  await test.step('publishes the agenda', async () => {
    await button('Publish').click();
    await confirm('Publish');
    await expect(phone.locator('app-session-row')).toContainText([/Tides/, /Ferries.*Cancelled/s]);
  });

  await test.step('deletes the cancelled session', async () => {
    await page.getByRole('link', { name: /Cancelled.*Ferries/ }).click();
    await button('Delete session').click();
    await confirm('Delete');
    await expect(phone.locator('app-session-row')).toHaveCount(1);
  });

  await test.step('deletes the speaker and the room', async () => {
    await menu('Speakers');
    await menu('Zoë Novák');
    await button('Delete speaker').click();
    await confirm('Delete');
    await expect(page.getByText('No speakers yet')).toBeVisible();
    await forum.organiser.call('PATCH /sessions/:id', { params: { id: tides.id }, body: { roomId: null } });
    await menu('Rooms');
    await button('Main Hall').click();
    await button('Delete room').click();
    await confirm('Delete');
    await expect(page.getByText('No rooms yet')).toBeVisible();
  });
});

test('Running late is previewed, reaches a participant at once, and is undone', async ({ forum, open }) => {
  const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name: 'Main Hall' } });
  const { id: speakerId } = await forum.organiser.call('POST /speakers', { body: { name: 'Zoë Novák' } });
  await addSession(forum, 'Keynote', { from: -50, roomId });
  const next = await addSession(forum, 'Next', { from: 5, roomId, speakerIds: [speakerId] });
  await addSession(forum, 'Elsewhere', { from: 50, speakerIds: [speakerId] });
  const fan = await forum.addPerson();
  await star(fan, next);
  const phone = await open(fan, '/agenda');
  const row = (title: string) =>
    phone.locator('app-session-row', { has: phone.getByRole('link', { name: title }) });
  const desk = await open(forum.organiser, '/manage/running-late');

  await desk.getByRole('button', { name: /^Keynote/ }).click();
  const sheet = desk.getByRole('dialog').or(desk.locator('ion-modal')).first();
  await desk.getByRole('button', { name: '30 minutes' }).click();
  await expect(sheet).toContainText(/12:45–13:30.*12:15–13:00.*Next/s);
  await expect(sheet).toContainText('Zoë Novák is speaking in “Elsewhere”.');
  await expect(sheet).toContainText('1 person with a bookmark will be told.');
  await expectAccessible(desk);
  await expect(row('Keynote')).not.toContainText('Live');
  await desk.getByRole('button', { name: 'Delay by 30 min' }).click();

  await expect(row('Keynote')).toContainText(/12:35.*Live/s);
  await expect(row('Next')).toContainText(/12:45.*Changed/s);
  await desk.getByRole('button', { name: /^Undo: “Keynote” ends 30 min later/ }).click();
  await expect(desk.locator('[data-landing]:focus')).toBeVisible();
  await expect(row('Next')).toContainText('12:15');
  await expect(row('Keynote')).not.toContainText('Live');
});
