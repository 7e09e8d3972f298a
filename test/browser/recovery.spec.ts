import type { Page, Route } from '@playwright/test';
import { MINUTE } from '@core/types/limits/common';
import { addSession, star } from '../support/agenda';
import { expect, openTab, test } from './support/fixtures';
import { unsentWrites } from './support/unsent-writes';

const starOf = (page: Page, title: string) =>
  page.getByRole('button', { name: `Bookmark ${title}`, exact: true });
const resume = (page: Page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
const saved = (page: Page, key: string) =>
  page.evaluate((key) => localStorage.getItem(`CapacitorStorage.${key}`), key);

test('a proxy’s 404 loses no star, and a failed refresh is repeated unasked', async ({ forum, open }) => {
  const earlier = await addSession(forum, 'Earlier');
  const tapped = await addSession(forum, 'Tapped', { from: 240 });
  const person = await forum.addPerson();
  const page = await open(person, '/agenda', { prepare: (page) => page.clock.install() });
  await expect(starOf(page, 'Earlier')).toBeVisible();
  await star(person, earlier);
  await expect(starOf(page, 'Earlier')).toHaveAttribute('aria-pressed', 'true');

  const paths = ['/api/refresh', `/api/bookmarks/${tapped.id}`];
  const answered: string[] = [];
  page.on('response', (response) =>
    answered.push(`${response.status() < 400} ${new URL(response.url()).pathname}`),
  );
  const all = (ok: boolean) => expect.arrayContaining(paths.map((path) => `${ok} ${path}`));
  await page.route(/\/api\/(refresh|bookmarks)/, (route) =>
    route.fulfill({ status: 404, body: '404 page not found' }),
  );
  await resume(page);
  await starOf(page, 'Tapped').click();
  await expect.poll(() => answered).toEqual(all(false));

  answered.length = 0;
  await page.unrouteAll();
  await expect.poll(() => page.clock.fastForward(5000).then(() => answered)).toEqual(all(true));
  expect(await person.call('GET /bookmarks')).toHaveLength(2);
  await expect(starOf(page, 'Tapped')).toHaveAttribute('aria-pressed', 'true');
});

test('a programme that does not fit in Preferences is still there offline', async ({ forum, open }) => {
  const person = await forum.addPerson();
  await addSession(forum, 'First');
  const page = await open(person, '/agenda');
  const list = () => saved(page, `list:${person.id}:sync:sessions`);
  await expect.poll(list).toContain('First');
  await page.evaluate(() => {
    let ballast = '';
    for (let step = 2 ** 23; step >= 1; step /= 2) {
      try {
        localStorage.setItem('ballast', ballast + 'x'.repeat(step));
        ballast += 'x'.repeat(step);
      } catch {
        // The next step is smaller.
      }
    }
  });
  await test.step('a move to IndexedDB that does not finish leaves the earlier programme', async () => {
    await page.evaluate(`IDBObjectStore.prototype.put = () => { throw new Error('Cut short') }`);
    await addSession(forum, 'Overflow');
    await expect(starOf(page, 'Overflow')).toBeVisible();
    expect(await list()).toContain('First');
  });

  await page.reload();
  await expect.poll(list).toContain('movedToIndexedDb');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(starOf(page, 'Overflow')).toBeVisible();
});

test('an answer that waited while the phone slept does not set the clock back', async ({ forum, open }) => {
  const person = await forum.addPerson();
  const page = await open(person, '/agenda', {
    prepare: (page) =>
      page.addInitScript(`{ const now = Date.now; window.slept = 0; Date.now = () => now() + slept; }`),
  });
  await expect(page.getByText('The agenda has not been published yet.')).toBeVisible();
  const held: Route[] = [];
  await page.route('**/api/**', (route) =>
    route.request().url().endsWith('/health') ? route.continue() : held.push(route),
  );
  await person.call('PATCH /me', { body: { displayName: 'Awake' } });
  const profiles = () => held.filter((route) => /\/api\/(me|refresh)\b/.test(route.request().url()));
  await expect.poll(() => resume(page).then(profiles)).not.toHaveLength(0);
  const beforeSleep = new Set(held);
  await page.evaluate(`slept = ${30 * MINUTE}`);
  await expect
    .poll(async () => {
      for (const route of profiles()) {
        held.splice(held.indexOf(route), 1);
        const answeredAt = forum.clock.now() + (beforeSleep.has(route) ? 0 : 30 * MINUTE);
        await route.fulfill({
          json: await (await route.fetch()).json(),
          headers: { 'x-server-time': String(answeredAt) },
        });
      }
      return saved(page, 'credentials');
    })
    .toContain('Awake');
  expect(Number(await saved(page, 'clock-offset')) - (forum.clock.now() - Date.now())).toBeGreaterThan(
    -MINUTE,
  );
});

test('a second tab does not undo a sign-out made with no network', async ({ forum, open }) => {
  const page = await open(await forum.addPerson(), '/agenda');
  const other = await page.context().newPage();
  await other.goto('/agenda');
  await expect(other.getByText('The agenda has not been published yet.')).toBeVisible();
  await page.bringToFront();
  await page.route('**/api/auth/sign-out', (route) => route.abort());
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);

  // It may be leaving already.
  await resume(other).catch(() => undefined);
  await expect(other).toHaveURL(/sign-in/);
  expect(await saved(page, 'credentials')).toBeNull();
});

test('stars set offline in two tabs both reach the server', async ({ forum, open }) => {
  const sessions = [await addSession(forum, 'First'), await addSession(forum, 'Second', { from: 240 })];
  const person = await forum.addPerson();
  const first = await open(person, '/agenda');
  const device = first.context();
  const second = await device.newPage();
  await second.goto('/agenda');
  await expect(starOf(second, 'Second')).toBeVisible();
  await expect(starOf(first, 'First')).toBeVisible();
  await device.route('**/api/**', (route) => route.abort());
  for (const [index, tab] of [first, second].entries()) {
    await starOf(tab, sessions[index].title).click();
    await expect.poll(() => unsentWrites(tab)).toContain(sessions[index].id);
    if (tab === first) await expect.poll(() => unsentWrites(second)).toContain(sessions[0].id);
  }
  await first.close();
  await second.goto('about:blank');
  await device.unrouteAll();
  await second.goto('/agenda');
  await expect.poll(() => person.call('GET /bookmarks')).toHaveLength(2);
});

test('a sheet whose code arrives late does not stay open over another screen', async ({ forum, open }) => {
  const other = await forum.addPerson();
  const page = await open(await forum.addPerson(), `/people/person/${other.id}`);
  await openTab(page, 'More');
  await openTab(page, 'People');
  const request = page.getByRole('button', { name: 'Request meeting' });
  await expect(request).toBeVisible();
  const held: Route[] = [];
  await page.route('**/chunk-*.js', (route) => void held.push(route));
  await request.click();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await openTab(page, 'More');
  await expect(page).toHaveURL(/\/more$/);

  const dismissed = page.evaluate(
    () => new Promise((done) => addEventListener('ionModalDidDismiss', () => done(true))),
  );
  await page.route('**/chunk-*.js', (route) => route.continue());
  for (const route of held) await route.continue();
  expect(await dismissed).toBe(true);
  await expect(page.locator('ion-modal')).toHaveCount(0);
});

test('My agenda does not call itself empty while the bookmarks cannot be loaded', async ({ forum, open }) => {
  const person = await forum.addPerson();
  await star(person, await addSession(forum, 'Starred elsewhere', { from: 0 }));
  const page = await open(person, '/agenda?mine=1', {
    prepare: (page) => page.route(/\/api\/(bookmarks$|refresh)/, (route) => route.fulfill({ status: 500 })),
  });
  await expect(page.getByText("Couldn't load — retry")).toBeVisible();
  await expect(page.getByText('Nothing starred')).toHaveCount(0);
  await page.unrouteAll();
  await resume(page);
  await expect(starOf(page, 'Starred elsewhere')).toBeVisible();
});

test('a form whose answer a proxy replaced by 504 adds one session, and says so', async ({ forum, open }) => {
  const page = await open(forum.organiser, '/manage/new-session');
  await page.route('**/api/sessions', (route) => route.fetch().then(() => route.fulfill({ status: 504 })));
  await page.getByLabel('Title').fill('Tides');
  await page.getByRole('button', { name: 'Add session' }).click();
  await expect(page.getByText('“Tides” was sent.')).toBeVisible();
  expect(await forum.organiser.call('GET /sessions')).toMatchObject([{ title: 'Tides' }]);
});
