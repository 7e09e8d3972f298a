import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { launchOptions } from './support/chromium';
import { expect, expectAccessible, openTab, test } from './support/fixtures';

// Chromium plays this file as its camera. One JPEG is a Motion JPEG film.
const FILM = join(tmpdir(), `conference-camera-${process.pid}.mjpeg`);
const usual = launchOptions();

test.use({
  launchOptions: { ...usual, args: [...usual.args!, `--use-file-for-fake-video-capture=${FILM}`] },
});
test.afterAll(() => rm(FILM, { force: true }));

test("scanning a hidden person's badge opens their profile, and the camera stops", async ({
  forum,
  open,
}) => {
  const hidden = await forum.addPerson({ displayName: 'Shy Violet', directoryVisible: false });
  const owner = await open(hidden, '/more/badge');
  const code = owner.getByRole('img', { name: 'QR code' });
  await code.locator('svg').waitFor();
  await expectAccessible(owner);
  await sharp(await code.screenshot())
    .resize(640, 480, { fit: 'contain', background: '#888' })
    .jpeg()
    .toFile(FILM);

  const scanner = await open(
    await forum.addPerson({ displayName: 'Sam Scanner' }),
    `/people/person/${hidden.id}`,
    {
      permissions: ['camera'],
      prepare: (page) =>
        page.addInitScript(`
        const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
        window.streams = [];
        navigator.mediaDevices.getUserMedia = async (wanted) => streams[streams.push(await ask(wanted)) - 1];`),
    },
  );
  const cameras = () => scanner.evaluate('streams.map((stream) => stream.active)');
  await scanner.getByRole('link', { name: 'Scan a badge' }).click();
  await scanner.getByRole('button', { name: 'Connect', exact: true }).click();
  await expect(scanner.getByRole('heading', { name: 'Shy Violet' })).toBeVisible();
  await expect.poll(cameras).toEqual([false]);
  await expect(owner.getByRole('link', { name: 'Sam Scanner would like to connect' })).toBeVisible();

  // The film still shows the old code.
  const { link } = await hidden.call('POST /me/badge/renew');
  await scanner.goto('/people/badge?show=scan');
  await expect(scanner.getByText('This badge was replaced')).toBeVisible();
  await expectAccessible(scanner);
  await openTab(scanner, 'More');
  await expect.poll(cameras).toEqual([false]);

  // As the phone's own camera app would open it.
  await scanner.goto(new URL(link).pathname);
  await expect(scanner.getByRole('heading', { name: 'Shy Violet' })).toBeVisible();

  await owner.getByRole('tab', { name: 'Scan' }).click();
  await expect(owner.getByRole('button', { name: 'Try again' })).toBeVisible();
});
