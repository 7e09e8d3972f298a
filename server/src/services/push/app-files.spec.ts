import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';
import { readSettings } from '../../utils/operations/read-settings';

const FINGERPRINT = Array(32).fill('AB').join(':');
const forum = useForum({
  forum: { name: 'R&D "Days"' },
  env: {
    IOS_APP_ID: 'A1B2C3D4E5.org.example.forum',
    ANDROID_APP_ID: 'org.example.forum',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});
const get = (path: string) => fetch(forum.url + path);

test("the manifest and its icons follow the forum's name and logo", async () => {
  const before = await (await get('/manifest.webmanifest')).json();
  expect(before).toMatchObject({ name: 'R&D "Days"', display: 'standalone', start_url: '/' });
  expect((await get(before.icons[0].src)).headers.get('content-type')).toBe('image/png');

  const content = await sharp({ create: { width: 300, height: 100, channels: 3, background: '#f00' } })
    .png()
    .toBuffer();
  await forum.organiser.call('PUT /forum/logo', { file: { name: 'logo.png', content } });
  const { icons } = await (await get('/manifest.webmanifest')).json();
  expect(icons[0].src).not.toBe(before.icons[0].src);
  for (const { src, sizes } of icons) {
    const { data, info } = await sharp(await (await get(src)).arrayBuffer())
      .raw()
      .toBuffer({ resolveWithObject: true });
    const middle = ((info.height / 2) * info.width + info.width / 2) * info.channels;
    expect(`${info.width}x${info.height}`).toBe(sizes);
    expect(data[middle]! - data[middle + 1]!).toBeGreaterThan(200);
  }
});

test('the well-known files name the apps of the settings', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.org.example.forum'], components: expect.arrayContaining([{ '/': '/sign-in*' }]) },
  ]);
  expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'org.example.forum', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect(() => readSettings({ ANDROID_APP_ID: 'org.example.forum' })).toThrow(/ANDROID_CERT_SHA256/);
  expect(() => readSettings({ IOS_APP_ID: 'org.example.forum' })).toThrow(/IOS_APP_ID/);
});
