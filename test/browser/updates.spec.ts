import sharp from 'sharp';
import { addDays, wallTime } from '@core/utils/time/forum-time';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, openTab, test } from './support/fixtures';

test('an organiser publishes, schedules, edits and deletes news, and a reader follows it live', async ({
  forum,
  open,
}) => {
  const phone = await open(await forum.addPerson(), '/more');
  const laptop = await open(forum.organiser, '/manage/announcements', { viewport: LAPTOP });
  const updatesTab = phone.locator('ion-tab-button', { hasText: 'Updates' });

  await test.step('publish an announcement with an image', async () => {
    await laptop.getByRole('link', { name: 'New announcement' }).click();
    await laptop.getByLabel('Title').fill('Lunch is <b>served</b>');
    await laptop.getByLabel('Text').fill('In the café.\nMenu: https://example.org/menu');
    const chooser = laptop.waitForEvent('filechooser');
    await laptop.getByRole('button', { name: 'Add an image' }).click();
    const buffer = await sharp({ create: { width: 320, height: 90, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await (await chooser).setFiles({ name: 'lunch.png', mimeType: 'image/png', buffer });
    await setChecked(laptop.getByRole('switch', { name: 'Pin to the top' }));
    await expect(laptop.getByRole('region', { name: 'Preview' }).locator('img')).toHaveJSProperty(
      'naturalWidth',
      320,
    );
    await expectAccessible(laptop);
    await laptop.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(updatesTab).toContainText('1');
  });

  await test.step('schedule one in the forum’s zone', async () => {
    // The organiser's device is in Honolulu; the time that they type is the forum's.
    const tomorrow = addDays(wallTime(forum.clock.now(), 'Europe/Brussels').date, 1);
    await laptop.getByRole('link', { name: 'New announcement' }).click();
    await laptop.getByLabel('Title').fill('Doors open');
    await setChecked(laptop.getByRole('switch', { name: 'Publish later' }));
    await laptop.getByLabel('Publish at').fill('2020-01-01T08:30');
    await laptop.getByRole('button', { name: 'Schedule' }).click();
    await expect(laptop.getByText('Choose a time that is still to come.')).toBeVisible();
    await laptop.getByLabel('Publish at').fill(`${tomorrow}T08:30`);
    await laptop.getByRole('button', { name: 'Schedule' }).click();
    await expect(laptop.getByRole('link', { name: /08:30.*Doors open/ })).toBeVisible();
    const due = Date.parse((await forum.organiser.call('GET /announcements/scheduled'))[0].publishedAt);
    expect(wallTime(due, 'Europe/Brussels')).toEqual({ date: tomorrow, time: '08:30' });
    forum.clock.set(due);
    await expect(updatesTab).toContainText('2');
  });

  await test.step('the reader opens both', async () => {
    await openTab(phone, 'Updates');
    await expect(phone.locator('app-post-row')).toHaveText([
      /Pinned.*New.*Lunch is <b>served<\/b>/,
      /New.*Doors open/,
    ]);
    await expect(updatesTab).not.toContainText(/\d/);
    await expectAccessible(phone);
    await phone.getByRole('link', { name: 'Lunch is' }).click();
    await expect(phone.getByRole('article').getByRole('link')).toHaveAttribute(
      'href',
      'https://example.org/menu',
    );
    await expect(phone.getByRole('article').locator('img')).toHaveJSProperty('naturalWidth', 320);
  });

  await test.step('edit the first', async () => {
    await laptop.getByRole('link', { name: 'Lunch is' }).click();
    await laptop.getByLabel('Title').fill('Lunch is late');
    await laptop.getByRole('button', { name: 'Remove the image' }).click();
    await laptop.getByRole('button', { name: 'Save announcement' }).click();
    await expect(phone.getByRole('article')).toContainText('Lunch is late');
    await expect(phone.getByRole('article').locator('img')).toHaveCount(0);
  });

  await test.step('delete it', async () => {
    await laptop.getByRole('link', { name: 'Lunch is late' }).click();
    await laptop.getByRole('button', { name: 'Delete announcement' }).click();
    await laptop.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
    await expect(phone.getByText('This update was removed')).toBeVisible();
  });
});
