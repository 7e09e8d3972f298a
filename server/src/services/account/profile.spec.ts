import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();
const canvas = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const fetchImage = async (path) => sharp(await (await fetch(forum.url + path)).arrayBuffer()).metadata();

test('a name completes set-up, the role cannot be set, and bad text changes nothing', async () => {
  await forum.register('new@example.org');
  const person = await forum.signIn('new@example.org');
  const save = (body) => person.try('PATCH /me', { body });
  expect((await save({ title: 'Chef' })).body.profileComplete).toBe(false);
  expect((await save({ displayName: ' Zoë 🎉 ', title: '', role: 'organiser' })).body).toMatchObject({
    displayName: 'Zoë 🎉',
    title: null,
    role: 'participant',
    profileComplete: true,
  });
  expect((await save({ displayName: 'Other', bio: 'x'.repeat(501) })).body.fields).toEqual({
    bio: 'Use at most 500 characters.',
  });
  for (const displayName of [' ', 'a\0b', '\ud83c']) expect((await save({ displayName })).status).toBe(400);

  const { body, headers } = await person.try('GET /me');
  expect(body.displayName).toBe('Zoë 🎉');
  expect((await person.try('GET /me', { headers: { 'if-none-match': headers.get('etag')! } })).status).toBe(
    304,
  );
});

test('a photo is re-encoded without its metadata, an SVG becomes pixels, and the old one goes', async () => {
  const person = await forum.addPerson();
  const upload = (content) => person.try('PUT /me/photo', { file: { name: 'me.jpg', content } });
  const first = (
    await upload(
      await canvas(900, 600)
        .withExif({ IFD0: { Artist: 'Home address' } })
        .jpeg()
        .toBuffer(),
    )
  ).body.photoUrl;
  const stored = await fetchImage(first);
  expect([stored.format, stored.width, stored.height, stored.exif]).toEqual(['webp', 384, 384, undefined]);

  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><script>alert(1)</script></svg>';
  const second = (await upload(svg)).body.photoUrl;
  expect((await fetchImage(second)).format).toBe('webp');
  expect((await fetch(forum.url + first)).status).toBe(404);

  expect((await upload('not an image')).body.error).toBe('bad_file');
  expect(
    (await upload('<svg xmlns="http://www.w3.org/2000/svg" width="30000" height="30000"/>')).body.error,
  ).toBe('too_large');
  expect((await person.call('GET /me')).photoUrl).toBe(second);
});
