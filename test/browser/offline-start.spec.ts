import { createServer, type Socket } from 'node:net';
import { expect, openTab, test, waitUntilSavedForOffline } from './support/fixtures';

/** Wi-Fi that is connected but dead: the server's port takes connections and never answers. */
async function listenInSilence(url: string) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => sockets.add(socket.on('error', () => undefined)));
  await new Promise<void>((resolve) => server.listen(Number(new URL(url).port), '127.0.0.1', resolve));
  return () =>
    new Promise((resolve) => {
      server.close(resolve);
      for (const socket of sockets) socket.destroy();
    });
}

test('the app starts on any screen with no network and on dead Wi-Fi, and catches up by itself', async ({
  forum,
  open,
}) => {
  await forum.organiser.call('PATCH /forum', { body: { codeOfConduct: 'Be kind.' } });
  const page = await open(await forum.addPerson({ displayName: 'Ada Lovelace' }), '/more', {
    serviceWorkers: 'allow',
  });
  const banner = page.getByText('Offline — showing saved info').filter({ visible: true });
  await expect(page.getByRole('link', { name: 'Code of conduct' })).toBeVisible();
  await waitUntilSavedForOffline(page);
  await expect(banner).toHaveCount(0);

  const answer = await page.goto('/api/config');
  expect(answer!.headers()['content-type']).toContain('json');

  await forum.halt();
  await page.goto('/more/conduct');
  await expect(page.getByText('Be kind.')).toBeVisible();
  await expect(banner).toBeVisible();
  await openTab(page, 'More');
  await expect(page.getByText('Ada Lovelace')).toBeVisible();

  const stopListening = await listenInSilence(forum.url);
  await page.goto('/more/conduct');
  await expect(page.getByText('Be kind.')).toBeVisible();
  await expect(banner).toBeVisible();
  await stopListening();

  await forum.restart();
  const organiser = await forum.signIn(forum.organiser.email);
  await organiser.call('PATCH /forum', { body: { codeOfConduct: 'Be kinder.' } });
  await expect(page.getByText('Be kinder.')).toBeVisible({ timeout: 30_000 });
  await expect(banner).toHaveCount(0);

  await test.step('a new version waits until it is taken', async () => {
    const manifest = await (await fetch(`${forum.url}/ngsw.json`)).json();
    await page
      .context()
      .route('**/ngsw.json*', (route) => route.fulfill({ json: { ...manifest, appData: 'next' } }));
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await openTab(page, 'More');
    const restart = page.getByRole('button', { name: 'Restart to update' });
    await Promise.all([page.waitForEvent('load'), restart.click()]);
    await expect(page.getByText('Ada Lovelace')).toBeVisible();
    await expect(restart).toHaveCount(0);
  });
});

test('a screen whose code was missed offline opens once the network is back', async ({ forum, open }) => {
  const page = await open(await forum.addPerson(), '/more');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.context().setOffline(true);
  await page.getByRole('link', { name: /^Profile/ }).click();
  await expect(page.getByText('this screen is not saved on this device yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Offline — showing saved info')).toHaveCount(0);
  await page.getByRole('link', { name: /^Profile/ }).click();
  await expect(page.getByLabel('Display name')).toBeVisible();
});

test("a plugin's code that was missed comes with the next screen, and is no crash", async ({
  forum,
  open,
}) => {
  const plugin = { lost: true, asked: 0 };
  const page = await open(await forum.addPerson(), '/agenda', {
    prepare: (page) =>
      page.route('**/chunk-*.js', async (route) => {
        const response = await route.fetch();
        const isPlugin = (await response.text()).includes('hasNotificationSupport');
        if (isPlugin) plugin.asked++;
        await (isPlugin && plugin.lost ? route.abort() : route.fulfill({ response }));
      }),
  });
  await expect.poll(() => plugin.asked).toBeGreaterThan(0);
  await expect(page.getByText('The agenda has not been published yet.')).toBeVisible();
  Object.assign(plugin, { lost: false, asked: 0 });
  await Promise.all([page.waitForEvent('load'), page.getByRole('tab', { name: 'More' }).click()]);
  await expect.poll(() => plugin.asked).toBeGreaterThan(0);
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
