import { frabSchedule } from '../support/frab-schedule';
import { allowHost, Pretix, SHOP_TOKEN } from '../support/sources';
import { replyWith, StandIn } from '../support/stand-in';
import { storedDrafts } from './support/edit-forms';
import { expect, expectAccessible, test } from './support/fixtures';
import { box, control } from './support/send-screens';

const schedule = (...titles: string[]) =>
  replyWith(
    frabSchedule(titles.map((title, id) => ({ id: id + 1, title, date: `2027-05-04T1${id}:00:00Z` }))),
  );

test('an organiser links a programme and a shop, reviews a change, and removes a cancelled guest', async ({
  forum,
  open,
}) => {
  const [site, shop] = [await new StandIn().start(), await new Pretix().start()];
  const { organiser } = forum;
  const page = await open(organiser, '/manage/sources');
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();

  site.reply = schedule('Tides', 'Dikes');
  await control(page, 'Link a source').click();
  await box(page, 'Address').fill(site.url);
  await control(page, 'Link source').click();
  await expect(shown(/is a private address/)).toBeVisible();
  allowHost(forum, site.host);
  await control(page, 'Link source').click();
  await expect(shown(/2 sessions added/)).toBeVisible();

  const tides = (await organiser.call('GET /sessions')).find(({ title }) => title === 'Tides')!;
  await organiser.call('PATCH /sessions/:id', { params: { id: tides.id }, body: { title: 'Our tides' } });
  site.reply = schedule('Spring tides', 'Dikes', 'Locks');
  await control(page, 'Check now').click();
  await expect(shown('Needs review')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Review changes' }).click();
  await expect(shown('Spring tides')).toBeVisible();
  await control(page, 'Import 1 session').click();
  await expect(shown('Up to date')).toBeVisible();
  const titles = (await organiser.call('GET /sessions')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Dikes', 'Locks', 'Our tides']);

  const sale = shop.sell('ada@example.org', { name: 'Ada Ek' });
  allowHost(forum, shop.host);
  await page.goto(`${forum.url}/manage/sources`);
  await control(page, 'New source').click();
  await box(page, 'Kind').selectOption('pretix');
  await box(page, 'Address').fill(shop.url + shop.path);
  await control(page, 'Link source').click();
  await expect(shown('A ticket shop needs a token.')).toBeVisible();
  await box(page, 'Token').fill(SHOP_TOKEN);
  await box(page, "When someone's last ticket is cancelled").selectOption('list');
  expect(JSON.stringify(await storedDrafts(page))).not.toContain(SHOP_TOKEN);
  await control(page, 'Link source').click();
  await expect(shown(/1 person added/)).toBeVisible();

  shop.change(sale, { state: 'cancelled' });
  await control(page, 'Settings').click();
  await control(page, 'Save').click();
  await expect(shown('Ada Ek')).toBeVisible();
  await control(page, /^Remove 1/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect.poll(() => organiser.call('GET /participants')).toHaveLength(1);

  shop.reply = replyWith('', 503);
  await control(page, 'Check now').click();
  await expect(shown(/status 503/)).toBeVisible();
  await page.goto(`${forum.url}/manage/overview`);
  await expect(
    page.getByRole('link', { name: /pretix shop.*Last success.*status 503.*Failed/ }),
  ).toBeVisible();
  site.stop();
  shop.stop();
});
