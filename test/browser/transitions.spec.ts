import { addSession } from '../support/agenda';
import { expect, openTab, test } from './support/fixtures';

test('the app says that it is loading, and a screen takes no taps while it slides away', async ({
  forum,
  open,
}) => {
  await addSession(forum, 'Opening', { from: 1 });
  let release!: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  const page = await open(await forum.addPerson(), '/api/health', { reducedMotion: 'no-preference' });
  await page.route('**/main-*.js', (route) => held.then(() => route.continue()));
  await page.goto('/agenda', { waitUntil: 'commit' });
  const label = () => page.locator('app-root').evaluate((root) => getComputedStyle(root, '::before').content);
  await expect.poll(label).toBe('"…"');
  release();

  const link = page.getByRole('link', { name: 'Opening' });
  await expect(link).toBeVisible();
  expect(await label()).toBe('none');
  const tapped = await link.evaluate(
    (element: HTMLElement) =>
      new Promise((resolve) => {
        const { x, y } = element.getBoundingClientRect();
        const look = () => resolve(document.elementFromPoint(x + 4, y + 4)?.localName);
        document.addEventListener('ionViewWillLeave', look, true);
        element.click();
      }),
  );
  expect(['app-agenda', 'app-session']).toContain(tapped);
  await page.getByRole('button', { name: 'Back' }).click();
  await link.click();
  await expect(page.getByRole('heading', { name: 'Opening' })).toBeVisible();
});

test('quick taps on the tabs of a slow phone end on the last one, alone', async ({ forum, open }) => {
  const page = await open(await forum.addPerson(), '/agenda');
  for (const name of ['Live', 'More', 'Agenda']) await openTab(page, name);
  await expect(page.getByRole('heading', { name: 'Agenda', exact: true })).toBeFocused();
  await page.evaluate(`window.due = []; window.requestAnimationFrame = (draw) => due.push(draw)`);
  const shown = page.locator('ion-tabs ion-router-outlet > :not(.ion-page-hidden, .ion-page-invisible) h1');

  // A dot is a frame.
  for (const [steps, heading] of [
    ['live agenda . live . . more . live', 'Live'],
    ['agenda . . . . live . . more . agenda more . . agenda live . more', 'More'],
  ] as const) {
    await page.evaluate(`(async () => {
      for (const step of '${steps}${' .'.repeat(20)}'.split(' ')) {
        if (step === '.') for (const draw of due.splice(0)) draw(performance.now());
        else document.querySelector('#tab-button-' + step).click();
        await new Promise((resolve) => setTimeout(resolve, 10));
      }
    })()`);
    await expect(shown).toHaveText([heading]);
  }
});
