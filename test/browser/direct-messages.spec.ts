import { connect, textsBetween, write } from '../support/direct-messages';
import { expect, expectAccessible, test, waitUntilSavedForOffline } from './support/fixtures';

test('a conversation goes on across a dropped connection and a reload, and can be reported', async ({
  forum,
  open,
}) => {
  const [ana, ben] = await forum.addPeople(2, (index) => ({ displayName: ['Ana', 'Ben'][index] }));
  await connect(ana!, ben!);
  const page = await open(ana!, '/people', { serviceWorkers: 'allow' });
  const said = page.getByRole('log').locator('.said');
  const send = async (text: string) => {
    await page.getByLabel('Write a message').fill(text);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
  };

  await write(ben!, ana!, '<b>Where</b> are you?');
  await page.getByRole('link', { name: 'Messages 1 unread' }).click();
  await page.getByRole('link', { name: 'Where' }).click();
  await expect.poll(async () => (await ana!.call('GET /conversations'))[0]!.unread).toBe(0);
  await send('In the hall');
  await expect.poll(() => textsBetween(ben!, ana!)).toHaveLength(2);
  await write(ben!, ana!, 'Coming');
  const before = ['<b>Where</b> are you?', 'In the hall', 'Coming'];
  await expect(said).toHaveText(before);
  await expectAccessible(page);

  await waitUntilSavedForOffline(page);
  await page.context().setOffline(true);
  const queued = ['Five minutes late', 'Make that ten', 'Sorry'];
  for (const text of queued) await send(text);
  await expect(page.getByText('Waiting to send')).toHaveCount(3);
  await page.reload();
  await expect(said).toHaveText([...before, ...queued]);

  await write(ben!, ana!, 'Missed this');
  await page.context().setOffline(false);
  const all = [...before, 'Missed this', ...queued];
  await expect(said).toHaveText(all, { timeout: 30_000 });
  await expect.poll(() => textsBetween(ben!, ana!)).toEqual(all);

  await page.getByRole('article').filter({ hasText: 'Missed this' }).getByRole('button').click();
  await expect(page.locator('app-sheet')).toContainText('Missed this');
  await page.locator('ion-modal').getByRole('button', { name: 'Block Ben' }).click();
  await page.locator('ion-alert').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You blocked this person, so neither')).toBeVisible();
});
