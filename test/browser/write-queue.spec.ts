import type { Page } from '@playwright/test';
import { addSession, star } from '../support/agenda';
import { addLiveSession, addOpenPoll, ask, review } from '../support/live';
import { signInParts } from '../support/smtp';
import { setChecked } from './support/controls';
import { expect, test } from './support/fixtures';
import { button, segment, shown } from './support/live-screens';
import { unsentWrites } from './support/unsent-writes';

const option = (page: Page, text: string) => page.getByRole('radio', { name: new RegExp(`^${text}`) });

test('stars that version 1.0.0 left unsent are sent, also after a 401', async ({ forum, open }) => {
  const [added, removed] = [
    await addSession(forum, 'Added'),
    await addSession(forum, 'Removed', { from: 240 }),
  ];
  const person = await forum.addPerson();
  await star(person, removed);
  const page = await open(person, '/api/health');
  const old = { [added.id]: { kind: 'add', seenVersion: added.updatedAt }, [removed.id]: { kind: 'remove' } };
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key!, value!),
    [`CapacitorStorage.queue:${person.id}:bookmarks`, JSON.stringify(old)],
  );
  await page.route('**/api/bookmarks/*', (route) => route.abort());
  await page.goto('/agenda');
  await expect(button(page, 'Bookmark Added')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Bookmark Removed')).toHaveAttribute('aria-pressed', 'false');

  await person.call('POST /auth/sign-out');
  await expect(page.getByText('You were signed out.')).toBeVisible();
  await page.unrouteAll();
  const { link, code } = await forum.organiser.call('POST /desk/people/:id/sign-in', {
    params: { id: person.id },
  });
  await page.goto(`/sign-in#token=${signInParts(`${link} ${code}`).token}`);
  await button(page, 'Sign in').click();
  const laptop = await forum.signIn(person.email);
  await expect.poll(() => laptop.call('GET /bookmarks')).toMatchObject([{ sessionId: added.id }]);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('queue:');
});

test('a star set offline waits while the agenda is held back', async ({ forum, open }) => {
  const session = await addSession(forum, 'Tides');
  const person = await forum.addPerson();
  const page = await open(person, '/agenda');
  const publish = (agendaPublished: boolean) =>
    forum.organiser.call('PATCH /forum', { body: { agendaPublished } });
  await page.route('**/api/bookmarks/*', (route) => route.abort());
  await button(page, 'Bookmark Tides').click();
  await publish(false);

  const refused = page.waitForResponse(
    (answer) => answer.url().includes(session.id) && answer.status() === 404,
  );
  await page.unrouteAll();
  await page.reload();
  await refused;
  await expect(page.getByText('The agenda has not been published yet.')).toBeVisible();
  await publish(true);
  await expect.poll(() => person.call('GET /bookmarks')).toMatchObject([{ sessionId: session.id }]);
  await expect(button(page, 'Bookmark Tides')).toHaveAttribute('aria-pressed', 'true');
});

test('a vote shows as counted only while the server has it', async ({ forum, open }) => {
  const person = await forum.addPerson();
  const { id } = await addLiveSession(forum);
  const poll = await addOpenPoll(forum.organiser, id);
  const params = { id: poll.id };
  const page = await open(person, `/live/room/${id}`);
  const counted = async () => (await person.call('GET /polls/:id', { params })).myOptionId;
  const result = page.getByRole('listitem').filter({ hasText: 'Your vote' });
  const laptop = await forum.signIn(person.email);

  await test.step('an unsent vote says so, and survives a reload', async () => {
    await page.route('**/vote', (route) => route.abort());
    await setChecked(option(page, 'A'));
    await expect(shown(page, 'Your vote is not counted yet.')).toBeVisible();
    await page.reload();
    await expect(option(page, 'A')).toBeChecked();
    await expect(shown(page, 'Your vote is not counted yet.')).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll();
    await page.goto('/agenda');
    await expect.poll(counted).toBe(poll.options[0].id);
    await page.goto(`/live/room/${id}`);
    await expect(shown(page, 'Your vote is counted.')).toBeVisible();
  });

  await test.step('a change on another device shows here', async () => {
    await laptop.call('PUT /polls/:id/vote', { params, body: { optionId: poll.options[1].id } });
    await expect(option(page, 'B')).toBeChecked();
  });

  await test.step('a vote that waited here gives way to a later one from another device', async () => {
    await page.route('**/vote', (route) => route.abort());
    await option(page, 'A').click();
    await expect(shown(page, 'Your vote is not counted yet.')).toBeVisible();
    await page.goto('about:blank');
    await page.unrouteAll();
    // The phone's clock cannot follow the forum's, so the vote is made older instead.
    await page.goto('/api/health');
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.includes(':write:'))!;
      const write = JSON.parse(localStorage[key]);
      write.value.madeAt -= 60_000;
      localStorage[key] = JSON.stringify(write);
    });
    await laptop.call('PUT /polls/:id/vote', { params, body: { optionId: poll.options[1].id } });
    await page.goto(`/live/room/${id}`);
    await expect.poll(() => unsentWrites(page)).toEqual([]);
    await expect(option(page, 'B')).toBeChecked();
    expect(await counted()).toBe(poll.options[1].id);
  });

  await test.step('a vote whose answer was lost is confirmed by the socket', async () => {
    await page.route('**/vote', async (route) => {
      await route.fetch();
      // The bars follow the voter's own event.
      await expect(shown(page, /^\d+%$/)).toHaveText(['100%', '0%', '0%']);
      await route.abort();
    });
    await option(page, 'A').click();
    await expect(shown(page, /^\d+%$/)).toHaveText(['100%', '0%', '0%']);
    await expect(shown(page, 'Your vote is counted.')).toBeVisible();
    await page.unrouteAll();
  });

  await test.step('a vote that arrived unconfirmed before the poll closed is not called lost', async () => {
    await page.route('**/vote', (route) => route.fulfill({ status: 504 }));
    await option(page, 'C').click();
    await expect(shown(page, 'Your vote is not counted yet.')).toBeVisible();
    await person.call('PUT /polls/:id/vote', { params, body: { optionId: poll.options[2].id } });
    await forum.organiser.call('POST /polls/:id/close', { params });
    await page.unrouteAll();
    await expect(result).toContainText('C');
    await expect.poll(() => unsentWrites(page)).toEqual([]);
    expect(await page.locator('ion-toast').count()).toBe(0);
  });

  await test.step('a vote that comes too late is called so, and the earlier one shows', async () => {
    await forum.organiser.call('POST /polls/:id/open', { params });
    await page.route('**/vote', async (route) => {
      await forum.organiser.call('POST /polls/:id/close', { params });
      await route.continue();
    });
    await option(page, 'A').click();
    await expect(page.locator('ion-toast')).toHaveText(
      'Your vote for “A” was not saved. This poll is not open.',
    );
    await expect(result).toContainText('C');
  });

  await test.step('an upvote follows another device too', async () => {
    const question = await ask(await forum.addPerson(), id, 'Why?');
    await review(forum.organiser, question, 'approved');
    await segment(page, 'Questions');
    await expect(button(page, /^Upvote, 0/)).toHaveAttribute('aria-pressed', 'false');
    await laptop.call('PUT /questions/:id/upvote', { params: { id: question.id } });
    await expect(button(page, /^Upvote, 1/)).toHaveAttribute('aria-pressed', 'true');
  });
});

test('a switch and a new order are sent after a reload on another screen', async ({ forum, open }) => {
  const { organiser } = forum;
  for (const title of ['Wi-Fi', 'Food'])
    await organiser.call('POST /essentials', { body: { title, body: 'Ask.' } });
  const page = await open(organiser, '/manage/essentials');
  await page.route(/\/api\/(me|essentials\/order)$/, (route) =>
    route.request().method() === 'GET' ? route.continue() : route.fulfill({ status: 503 }),
  );
  await button(page, 'Move Food up').click();
  await expect(page.locator('app-arrange-list .row-title')).toHaveText(['Food', 'Wi-Fi']);
  await page.goto('/more/privacy');
  await setChecked(page.getByRole('switch', { name: /^Visible in directory/ }), false);
  await expect(page.getByText('Your last change is not saved yet.')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/agenda');
  await expect.poll(() => unsentWrites(page)).toEqual([]);
  expect(await organiser.call('GET /me')).toMatchObject({ directoryVisible: false });
  expect(await organiser.call('GET /essentials')).toMatchObject([{ title: 'Food' }, { title: 'Wi-Fi' }]);
});

test('two tabs show each other’s stars, and the last tap wins', async ({ forum, open }) => {
  const [first, second] = [
    await addSession(forum, 'First'),
    await addSession(forum, 'Second', { from: 240 }),
  ];
  const person = await forum.addPerson();
  const one = await open(person, '/agenda');
  const device = one.context();
  const two = await device.newPage();
  await two.goto('/agenda');
  await device.route('**/api/bookmarks/*', (route) => route.fulfill({ status: 503 }));
  await button(one, 'Bookmark First').click();
  await button(one, 'Bookmark Second').click();
  await two.getByRole('button', { name: 'Bookmark First', pressed: true }).click();
  await expect(button(one, 'Bookmark First')).toHaveAttribute('aria-pressed', 'false');
  expect((await unsentWrites(one)).sort()).toEqual([first.id, second.id].sort());

  await one.close();
  await device.unrouteAll();
  await expect.poll(() => unsentWrites(two)).toEqual([]);
  expect(await person.call('GET /bookmarks')).toMatchObject([{ sessionId: second.id }]);
});
