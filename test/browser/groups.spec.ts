import type { Page } from '@playwright/test';
import { addLiveSession } from '../support/live';
import { expect, expectAccessible, test } from './support/fixtures';

const saved = (page: Page) =>
  page.evaluate(() =>
    JSON.stringify(
      Object.entries(localStorage)
        .filter(([key]) => key.includes('list:'))
        .sort(),
    ),
  );

test('an organiser restricts a session to a group, and phones follow who is in it', async ({
  forum,
  open,
}) => {
  const ada = await forum.addPerson({ displayName: 'Ada Lovelace' });
  const { id } = await addLiveSession(forum, { title: 'Press briefing' });
  const other = await forum.organiser.call('POST /groups', { body: { name: 'Delegation' } });
  await addLiveSession(forum, { title: 'Closed table', groupIds: [other.id] });
  await addLiveSession(forum, { title: 'Opening' });
  const phone = await open(ada, '/agenda');
  const desk = await open(forum.organiser, '/manage/groups/new');
  const briefing = phone.getByText('Press briefing').first();
  const press = desk.getByRole('button', { name: 'Press', exact: true });
  let groupPage = '';

  await test.step('make a group and fill it', async () => {
    await desk.getByLabel('Name').fill('Press');
    await desk.getByRole('button', { name: 'Add group' }).click();
    await desk.getByLabel('E-mail addresses').fill(`Ada <${ada.email}>; nobody@example.org`);
    await desk.getByRole('button', { name: 'Add to the group' }).click();
    await expect(desk.getByText('1 person added.')).toBeVisible();
    await expect(desk.getByLabel('E-mail addresses')).toHaveValue('nobody@example.org');
    await expect(desk.getByRole('button', { name: 'Take Ada Lovelace out' })).toBeVisible();
    await expectAccessible(desk);
    groupPage = desk.url();
  });

  await test.step('restrict a session', async () => {
    await desk.goto(new URL(`/manage/edit-session/${id}`, groupPage).href);
    await desk
      .getByRole('group', { name: 'Only for these groups' })
      .getByRole('button', { name: 'Press' })
      .click();
    await desk.getByRole('button', { name: 'Save session' }).click();
    await expect(desk.getByText('Only for Press')).toBeVisible();
    await expect(briefing).toBeVisible();
    await expect(phone.getByText('Closed table')).toHaveCount(0);
  });

  await test.step('the help desk takes the group away and gives it back', async () => {
    await desk.goto(new URL('/manage/desk', groupPage).href);
    await desk.getByRole('button', { name: /^Ada Lovelace/ }).click();
    await press.click();
    await expect(briefing).toBeHidden();
    await expect.poll(() => saved(phone)).not.toContain('Press briefing');
    await expect(press).toHaveAttribute('aria-pressed', 'false');
    await press.click();
    await expect(briefing).toBeVisible();
  });

  await test.step('see the app as the group', async () => {
    await desk.goto(groupPage);
    await desk.getByRole('button', { name: 'See the app as this group' }).click();
    await expect(desk.getByText('Seeing the app as Press')).toBeVisible();
    await expect(desk.getByText('Press briefing').first()).toBeVisible();
    await addLiveSession(forum, { title: 'Secret dinner', groupIds: [other.id] });
    await addLiveSession(forum, { title: 'Closing' });
    await expect(desk.getByText('Closing').first()).toBeVisible();
    await expect(desk.getByText(/Closed table|Secret dinner/)).toHaveCount(0);
    await expect(desk.locator('ion-tab-button', { hasText: 'Manage' })).toHaveCount(0);
    await expectAccessible(desk);
    const cache = await saved(desk);
    expect(cache).toContain('Closed table');
    expect(cache).not.toContain('Closing');
    await desk.getByRole('button', { name: 'Stop' }).click();
    await expect(desk.getByRole('button', { name: 'Save group' })).toBeVisible();
  });
});
