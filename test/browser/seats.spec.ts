import type { Page } from '@playwright/test';
import { addSession, MEETING_FORUM } from '../support/meetings';
import { release, reserve } from '../support/seats';
import { expect, expectAccessible, test } from './support/fixtures';
import { NativePhone } from './support/native-phone';

test.use({ forumOptions: MEETING_FORUM });

const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name, exact: true });

test('a participant waits, moves up live, gets the seat with its reminder, and swaps it', async ({
  forum,
  open,
}) => {
  const [ana, ben, cy] = await forum.addPeople(3);
  const knots = await addSession(forum, 'Knots', '14:00', '15:00', { capacity: 1 });
  const sails = await addSession(forum, 'Sails', '14:30', '15:30', { capacity: 5 });
  const phone = new NativePhone('android', { permission: 'granted' });
  const page = await open(ana!, `/agenda/session/${knots.id}`, phone);
  const seats = page.getByRole('region', { name: 'Seats' });
  await expect(seats).toContainText('Seats left: 1 of 1');

  await reserve(ben!, knots);
  await reserve(cy!, knots);
  await button(seats, 'Join the waiting list').click();
  await expect(seats).toContainText('You are number 2');
  await release(cy!, knots);
  await expect(seats).toContainText('You are number 1');
  await expectAccessible(page);
  await release(ben!, knots);
  await expect(page.getByText('A seat became free, and it is yours.').first()).toBeVisible();
  await expect.poll(() => phone.reminders()).toMatchObject([{ title: 'Knots' }]);

  await page.goto(`/agenda/session/${sails.id}`);
  await button(seats, 'Reserve a seat').click();
  await button(page.locator('ion-alert'), 'Swap seats').click();
  await expect(seats).toContainText('You have a seat.');
  await expect.poll(() => phone.reminders()).toMatchObject([{ title: 'Sails' }]);
  expect(await ana!.call('GET /seats')).toEqual([{ sessionId: sails.id, state: 'seated', position: null }]);
  await page.goto('/agenda?mine=1');
  await expect(page.locator('app-up-next')).toContainText('Sails');
});

test('an organiser sets a capacity and seats someone', async ({ forum, open }) => {
  const ana = await forum.addPerson({ displayName: 'Ana' });
  const { id } = await addSession(forum, 'Knots', '14:00', '15:00');
  const page = await open(forum.organiser, `/agenda/edit-session/${id}`);
  await page.getByLabel('Capacity').fill('3');
  await page.getByLabel('Booking opens').fill('2031-05-07T08:00');
  await button(page, 'Save session').click();
  await expect(page.getByText('Session saved').first()).toBeVisible();
  expect(await forum.organiser.call('GET /sessions/:id', { params: { id } })).toMatchObject({
    capacity: 3,
    bookingOpensAt: '2031-05-07T02:30:00.000Z',
  });

  await page.goto(`/agenda/session/${id}`);
  await expect(button(page, 'Reserve a seat')).toBeDisabled();
  await page.getByRole('link', { name: 'Seat list' }).click();
  await button(page, 'Seat someone').click();
  await page.locator('app-sheet').getByRole('button', { name: 'Ana person' }).click();
  await expect(page.getByText('Seated: 1 of 3')).toBeVisible();
  expect(await ana.call('GET /seats')).toMatchObject([{ state: 'seated' }]);
});
