import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addPartner } from '../support/partners';
import { launchOptions } from './support/chromium';
import { expect, openTab, test } from './support/fixtures';

// Chromium plays this file as its camera. One JPEG is a Motion JPEG film.
const FILM = join(tmpdir(), `conference-booth-${process.pid}.mjpeg`);
const usual = launchOptions();

test.use({
  launchOptions: { ...usual, args: [...usual.args!, `--use-file-for-fake-video-capture=${FILM}`] },
});
test.afterAll(() => rm(FILM, { force: true }));

const tap = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const follow = (page: Page, name: string | RegExp) => page.getByRole('link', { name }).click();
const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

async function exported(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
  return readFile(await download.path(), 'utf8');
}

test('a scan made offline becomes a lead once the visitor agrees, and goes when they withdraw', async ({
  forum,
  open,
}) => {
  const [sam, kim] = [await forum.addPerson(), await forum.addPerson()];
  const visitor = await forum.addPerson({ displayName: 'Vera Visitor', directoryVisible: false });
  const { id, name } = await addPartner(forum.organiser, sam, kim);

  const phone = await open(visitor, '/more/badge');
  const code = phone.getByRole('img', { name: 'QR code' });
  await code.locator('svg').waitFor();
  await sharp(await code.screenshot())
    .resize(640, 480, { fit: 'contain', background: '#888' })
    .jpeg()
    .toFile(FILM);
  const colleague = await open(kim, '/more');
  await follow(colleague, /^Leads/);
  await expect(colleague.getByText('No leads yet')).toBeVisible();

  const scanner = await open(sam, `/more/scan-leads/${id}`, {
    permissions: ['camera'],
    prepare: (page) => page.route('**/scans', (route) => route.abort()),
  });
  await expect(scanner.getByText('Saved on this phone.')).toBeVisible();
  await tap(scanner, 'Add a note');
  await scanner.getByLabel('Note', { exact: true }).fill('Wants a trial crossing');
  // Only now, since no service worker has saved the sheet's code on this device.
  await scanner.context().setOffline(true);
  await tap(scanner, 'Save note');
  await expect(scanner.getByText('1 scan is saved on this phone')).toBeVisible();
  await scanner.unroute('**/scans');
  await scanner.context().setOffline(false);

  await tap(phone, 'Answer');
  await expect(phone.getByText(`${name} scanned your badge`)).toBeVisible();
  await expect(
    colleague.getByRole('link', { name: /Private profile.*Awaiting answer.*trial crossing/ }),
  ).toBeVisible();
  expect(await stored(colleague)).not.toContain('Vera');

  await tap(phone, 'Share my details');
  await expect(phone.getByText(`${name} has had your details since`)).toBeVisible();
  await expect(scanner.getByRole('link', { name: /Vera Visitor/ })).toBeVisible();
  await expect.poll(() => stored(colleague)).toContain(visitor.email);
  expect(await exported(colleague)).toMatch(new RegExp(`Vera Visitor,${visitor.email}.*trial crossing`));

  await tap(phone, 'Withdraw my details');
  await tap(phone, 'Withdraw');
  await expect(phone.getByText('No partner has your details')).toBeVisible();
  await expect(colleague.getByText('No leads yet')).toBeVisible();
  for (const page of [scanner, colleague])
    await expect.poll(() => stored(page)).not.toMatch(/Vera|trial crossing/);
  expect(await exported(colleague)).not.toContain('Vera');
});

test('a filled-in profile finds people to meet, and partners show by tier offline', async ({
  forum,
  open,
}) => {
  const { organiser } = forum;
  await organiser.call('PATCH /forum', { body: { interests: ['Ferries', 'Housing'] } });
  const match = await forum.addPerson({ displayName: 'Mina Match' });
  await match.call('PATCH /me', { body: { interests: ['Ferries'], languages: ['fr'], country: 'MA' } });
  const page = await open(await forum.addPerson(), '/more/profile');
  await page.getByLabel('Country').selectOption('Norway');
  await page.getByLabel('Languages you speak').selectOption('French');
  await tap(page, 'Ferries');
  await Promise.all([
    page.waitForResponse((answer) => answer.request().method() === 'PATCH' && answer.ok()),
    tap(page, 'Save'),
  ]);
  await expect(page.getByRole('link', { name: /^My badge/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Partners/ })).toHaveCount(0);

  for (const [name, tier] of [
    ['Kestrel', 'Gold'],
    ['Courier', 'Media'],
    ['Brightgrid', 'Gold'],
  ] as const)
    await organiser.call('POST /partners', { body: { name, tier } });
  await follow(page, /^Partners/);
  await expect(page.getByRole('link', { name: 'Brightgrid' })).toBeVisible();
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.locator('app-partners').locator('h2, .row-title')).toHaveText([
    'Gold',
    'Kestrel',
    'Brightgrid',
    'Media',
    'Courier',
  ]);
  await page.unroute('**/api/**');
  await page.reload();

  await openTab(page, 'People');
  await tap(page, 'Filter by interest, language or country');
  await page.getByRole('combobox', { name: 'Country' }).selectOption('Morocco');
  await expect(page.locator('app-person-row .row-title')).toHaveText(['Mina Match']);
  await tap(page, 'Filter by interest, language or country');
  await follow(page, 'People to meet');
  await expect(page.locator('app-suggestions li')).toHaveText([
    'You are both interested in Ferries.',
    'You both speak French.',
  ]);
});
