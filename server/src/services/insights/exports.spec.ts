import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

test('exports leave out store reviewers and what an owner cleared, and searches pass over punctuation', async () => {
  const { organiser } = forum;
  const person = await forum.addPerson({ displayName: 'Niamh O’Brien' });
  const content = `email,organisation\n${person.email},Old employer\n`;
  await organiser.call('POST /import/participants', { file: { name: 'list.csv', content } });
  await person.call('PATCH /me', {
    body: { displayName: 'Niamh O’Brien', title: 'RISC-V lead', organisation: '' },
  });
  const { email, code } = await organiser.call('POST /reviewers', { body: { label: 'App Review', days: 2 } });
  await forum.nobody.call('POST /auth/verify', { body: { email, code } });

  const csv = (
    await organiser.call('GET /exports', { query: { name: 'participants', separator: 'comma' } })
  ).toString();
  expect(csv.trim().split('\n')).toHaveLength(3);
  expect(csv).toContain('Niamh O’Brien,RISC-V lead,,');
  expect(JSON.stringify(await organiser.call('GET /overview'))).toContain('"registered":2,"signedIn":2');
  for (const q of ['obrien', "O'Brien", 'riscv', '"niamh o’brien"'])
    expect((await organiser.call('GET /users', { query: { q } })).items, q).toMatchObject([
      { id: person.id },
    ]);
});

test("a person's own download holds their photo", async () => {
  const person = await forum.addPerson();
  const content = await sharp({ create: { width: 40, height: 40, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await person.call('PUT /me/photo', { file: { name: 'me.png', content } });
  const { profile } = await person.call('GET /me/export');
  const photo = Buffer.from(await (await fetch(profile.photo)).arrayBuffer());
  expect(await sharp(photo).metadata()).toMatchObject({ format: 'webp' });
});
