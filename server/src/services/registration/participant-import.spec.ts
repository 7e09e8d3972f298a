import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { ORGANISER } from '../../../../test/support/forum';
import { useForum } from '../../../../test/support/use-forum';

describe('importing participants', () => {
  const forum = useForum();
  const upload = (content: string | Uint8Array, more = {}) => ({
    file: { name: 'list.csv', content },
    ...more,
  });
  const send = (content: string, more = {}) =>
    forum.organiser.call('POST /import/participants', upload(content, more));
  const roles = async (): Promise<Record<string, string>> =>
    Object.fromEntries(
      (await forum.organiser.call('GET /participants')).map(({ email, role }: any) => [email, role]),
    );

  it('previews without writing, imports, and fills the profile in', async () => {
    const file =
      'email,role,name,company\nAda@Example.org,speaker,Ada Ek,Ek & Co\nbo@example.org,,,\nnope,,,\ncy@example.org,partner,,';
    const preview = await send(file, { query: { dryRun: true }, body: { columns: { organisation: null } } });
    expect(preview).toMatchObject({
      imported: 3,
      added: 3,
      columns: { email: 0, role: 1, organisation: null },
    });
    expect(preview.sample[0]).toEqual({
      email: 'ada@example.org',
      name: 'Ada Ek',
      organisation: null,
      role: 'speaker',
    });
    expect(await roles()).toEqual({ [ORGANISER]: 'organiser' });

    expect(await send(file)).toMatchObject({
      imported: 3,
      skipped: 1,
      problems: [{ row: 4, value: 'nope' }],
    });
    const ada = await forum.signIn('ada@example.org');
    expect(await ada.call('GET /me')).toMatchObject({
      displayName: 'Ada Ek',
      organisation: 'Ek & Co',
      role: 'speaker',
    });
    expect(await ada.refusal('POST /import/participants', upload(file))).toEqual([403, 'forbidden']);
    expect(await ada.refusal('GET /participants')).toEqual([403, 'forbidden']);
  });

  it('keeps roles under blank cells, keeps organisers and suspensions, and makes organisers only when confirmed', async () => {
    const [speaker, banned, rising] = await forum.addPeople(3, (index) => ({
      role: index ? 'participant' : 'speaker',
    }));
    await forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id: banned!.id }, body: {} });
    const file = `email,role\n${speaker!.email},\n${ORGANISER},participant\n${banned!.email},\n${rising!.email},organiser`;

    const report = await send(file);
    expect(report).toMatchObject({ unchanged: 4, organisersRequested: [{ email: rising!.email }] });
    expect(report.notes.map(({ row }: any) => row)).toEqual([3, 4, 5]);
    expect(await roles()).toMatchObject({
      [speaker!.email]: 'speaker',
      [ORGANISER]: 'organiser',
      [rising!.email]: 'participant',
    });
    expect(await forum.nobody.refusal('POST /auth/link', { body: { email: banned!.email } })).toEqual([
      403,
      'suspended',
    ]);

    await rising!.call('GET /me');
    await send(file, { body: { confirmOrganisers: true } });
    expect((await rising!.try('GET /participants')).status).toBe(200);
  });

  it('lists registered people whose ticket is cancelled, and removes them only when asked', async () => {
    const leaver = await forum.addPerson();
    const rows = [leaver.email, ORGANISER, 'stranger@example.org'].map((email) => `${email},Refunded`);
    const { cancelled } = await send(`Email,Status\n${rows.join('\n')}`);
    expect(cancelled).toMatchObject([{ email: leaver.email }]);
    await leaver.call('GET /me');

    const ids = [cancelled[0].id, forum.organiser.id];
    expect(await forum.organiser.call('POST /desk/removals', { body: { ids } })).toEqual({ removed: 1 });
    expect(await leaver.refusal('GET /me')).toEqual([401, 'unauthorized']);
  });

  it('reports progress on a long list, and changes nothing for a long one that is malformed at its end', async () => {
    const socket = await forum.organiser.connect();
    const file = `email\n${Array.from({ length: 2500 }, (_, index) => `many${index}@example.org`).join('\n')}`;
    const before = await roles();
    expect(await forum.organiser.refusal('POST /import/participants', upload(`${file}\n"open`))).toEqual([
      422,
      'bad_file',
    ]);
    expect(await roles()).toEqual(before);

    expect(await send(file)).toMatchObject({ imported: 2500, added: 2500 });
    await expect
      .poll(() => socket.events('participants:progress').map(({ done }) => done))
      .toEqual([1000, 2000, 2500]);
  });
});

const EXPORTS = '../shared/participants';

describe.skipIf(!existsSync(EXPORTS))('exports of registration services', () => {
  const forum = useForum();

  it('import as downloaded, with no options', async () => {
    const expected = JSON.parse(readFileSync(`${EXPORTS}/expected.json`, 'utf8'));
    const known = new Set([ORGANISER]);
    expect(Object.keys(expected)).toHaveLength(6);
    for (const name of Object.keys(expected)) {
      const file = { name, content: readFileSync(`${EXPORTS}/${name}`) };
      const { skipped } = await forum.organiser.call('POST /import/participants', { file });
      const emails: string[] = (await forum.organiser.call('GET /participants'))
        .map(({ email }: any) => email)
        .filter((email: string) => !known.has(email));
      expect({ emails: emails.sort(), skipped }, name).toEqual(expected[name]);
      for (const email of emails) known.add(email);
    }
  });
});
