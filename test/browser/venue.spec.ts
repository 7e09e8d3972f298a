import sharp from 'sharp';
import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { setChecked } from './support/controls';
import { expect, expectAccessible, LAPTOP, test } from './support/fixtures';
import { button, confirm } from './support/live-screens';

test('an organiser pins a room and writes pages, and a participant finds both', async ({ forum, open }) => {
  const { organiser } = forum;
  const room = await organiser.call('POST /rooms', { body: { name: 'Attic' } });
  const session = (title, hours) => {
    const start = forum.clock.now() + hours * HOUR;
    return organiser.call('POST /sessions', {
      body: { title, type: 'talk', roomId: room.id, start: toIso(start), end: toIso(start + HOUR) },
    });
  };
  const [running] = [await session('Running talk', -0.5), await session('Coming talk', 1)];
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  const ground = await organiser.call('POST /floors', { body: { name: 'Ground' } });
  await organiser.call('PUT /floors/:id/image', {
    params: ground,
    file: { name: 'plan.png', content: buffer },
  });
  await organiser.call('POST /essentials', { body: { title: 'Travel', body: 'By tram.' } });

  const laptop = await open(organiser, '/manage/floors', { viewport: LAPTOP });
  await laptop.getByRole('button', { name: 'New floor' }).click();
  await laptop.getByLabel('Name').fill('Roof');
  await laptop.getByRole('button', { name: 'Add floor' }).click();
  const chooser = laptop.waitForEvent('filechooser');
  await laptop.getByRole('button', { name: 'Upload plan' }).click();
  await (await chooser).setFiles({ name: 'plan.png', mimeType: 'image/png', buffer });
  await setChecked(laptop.getByRole('radio', { name: 'Attic' }));
  const plan = (await laptop.locator('.plan').boundingBox())!;
  await laptop.mouse.click(plan.x + plan.width / 4, plan.y + plan.height * 0.75);
  await laptop.getByRole('button', { name: 'Attic', exact: true }).press('ArrowRight');
  await expect
    .poll(() => organiser.call('GET /rooms'))
    .toMatchObject([{ x: expect.closeTo(0.26, 2), y: expect.closeTo(0.75, 2) }]);
  await expectAccessible(laptop);

  await laptop.getByRole('link', { name: 'Essentials' }).click();
  await laptop.getByRole('link', { name: 'New page' }).click();
  await laptop.getByLabel('Title').fill('Wi-Fi');
  await laptop.getByLabel('Text').fill('Network: Forum\nPassword: <i>secret</i>');
  await laptop.getByRole('button', { name: 'Add page' }).click();
  await laptop.getByRole('button', { name: 'Move Wi-Fi up' }).click();

  const phone = await open(await forum.addPerson(), `/agenda/session/${running.id}`, { hasTouch: true });
  await phone.getByRole('link', { name: 'Show on the map' }).click();
  await expect(phone.getByRole('tab', { name: 'Roof' })).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getByRole('button', { name: 'Attic', pressed: true })).toBeVisible();
  await expect(phone.locator('app-room-sessions section')).toHaveText([
    /^Now.*Running talk/,
    /^Next.*Coming talk/,
  ]);
  await expectAccessible(phone);
  const width = async () => (await phone.locator('.plan').boundingBox())!.width;
  const before = await width();
  await phone.mouse.move(195, 300);
  await phone.mouse.wheel(0, -200);
  await expect.poll(width).toBeGreaterThan(before * 1.1);
  await phone.getByRole('button', { name: 'Zoom out' }).click();
  await expect.poll(width).toBeCloseTo(before);

  const touches = await phone.context().newCDPSession(phone);
  const fingers = (type, gap) =>
    touches.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: gap ? [-1, 1].map((side, id) => ({ id, x: 195 + side * gap, y: 220 })) : [],
    });
  await fingers('touchStart', 30);
  for (const gap of [50, 70, 90, 110]) await fingers('touchMove', gap);
  await fingers('touchEnd', 0);
  await expect.poll(width).toBeGreaterThan(before * 1.5);
  expect(await phone.evaluate(() => visualViewport!.scale), 'a pinch zooms the plan, not the page').toBe(1);

  await phone.goto('/more/essentials');
  await expect(phone.locator('app-essentials .row-title')).toHaveText(['Wi-Fi', 'Travel']);
  await phone.getByRole('link', { name: 'Wi-Fi' }).click();
  await expect
    .poll(() => phone.locator('app-rich-text').evaluate((text: HTMLElement) => text.innerText))
    .toBe('Network: Forum\nPassword: <i>secret</i>');
  await expectAccessible(phone);

  await test.step('pages and floors are deleted, and rooms outlive their floor', async () => {
    await laptop.getByRole('link', { name: 'Travel' }).click();
    await button(laptop, 'Delete page').click();
    await confirm(laptop, 'Delete');
    await expect(laptop.locator('app-manage-essentials .row-title')).toHaveText(['Wi-Fi']);

    await laptop.getByRole('link', { name: 'Floor plans' }).click();
    await laptop.getByRole('link', { name: 'Roof' }).click();
    await button(laptop, 'Rename').click();
    await laptop.getByLabel('Name', { exact: true }).fill('Loft');
    await button(laptop, 'Save floor').click();
    await expect(laptop.getByRole('heading', { name: 'Loft' })).toBeVisible();
    await button(laptop, 'Delete floor').click();
    await confirm(laptop, 'Delete');
    await expect(laptop.locator('app-floors .row-title')).toHaveText(['Ground']);
    expect(await organiser.call('GET /rooms')).toMatchObject([{ name: 'Attic', floorId: null }]);
  });
});
