import { expect, test } from 'vitest';
import { Client } from '../../../../test/support/client';
import { runCommand } from '../../../../test/support/command';
import { signInParts } from '../../../../test/support/smtp';
import { ownForum } from '../../../../test/support/use-forum';

const details = {
  name: 'Spring Forum',
  timezone: 'Asia/Kolkata',
  startDate: '2027-05-03',
  endDate: '2027-05-05',
};

test('only the printed link can claim a new forum, and only once', async () => {
  const forum = await ownForum({ forum: null, serve: false });
  const node = await forum.spawn();
  const [, token] = await node.waitFor(/\/setup#token=([\w-]+)\n/);
  const nobody = new Client(node.url);
  const claim = (body) =>
    nobody.try('POST /setup', { body: { ...details, token, organiserEmail: 'me@example.org', ...body } });

  expect((await nobody.call('GET /config')).forum).toBeNull();
  expect((await claim({ token: 'guessed' })).status).toBe(403);
  expect((await claim({ endDate: '2027-05-02' })).body.fields).toEqual({
    endDate: 'The last day cannot be before the first.',
  });
  const claims = await Promise.all([claim({}), claim({ organiserEmail: 'other@example.org' })]);
  expect(claims.map(({ status }) => status).sort()).toEqual([201, 409]);

  const organiser = new Client(node.url, claims.find(({ status }) => status === 201)!.body.accessToken);
  expect(await organiser.call('GET /forum')).toMatchObject({ ...details, agendaPublished: true });
  expect((await organiser.call('GET /me')).role).toBe('organiser');
});

test('init and sign-in work from the command line while the server runs', async () => {
  const forum = await ownForum({ forum: null });
  const env = { ...forum.env, PUBLIC_URL: 'https://forum.example.org' };
  const init = (zone) =>
    runCommand(
      [
        'init',
        '--name',
        'CLI',
        '--timezone',
        zone,
        '--start',
        '2027-05-03',
        '--end',
        '2027-05-05',
        '--organiser',
        'Boss@example.org',
      ],
      env,
    );
  expect(await init('Mars/Olympus')).toEqual({
    code: 1,
    output: '--timezone: Use an IANA time zone, such as Europe/Brussels.\n',
  });
  expect((await init('UTC')).code).toBe(0);

  const { link, token } = signInParts((await runCommand(['sign-in', 'boss@example.org'], env)).output);
  expect(link).toBe(`https://forum.example.org/sign-in#token=${token}`);
  expect((await forum.nobody.call('POST /auth/verify', { body: { token } })).user.role).toBe('organiser');
});

test('a change of settings reaches open apps, and a refused one changes nothing', async () => {
  const forum = await ownForum({ forum: details });
  const socket = await (await forum.addPerson()).connect();
  const patch = (body) => forum.organiser.try('PATCH /forum', { body });
  expect((await patch({ name: 'Lost', startDate: '2027-06-01' })).status).toBe(400);
  expect((await patch({ meetingPoints: ['Café', 'Lobby', 'Café'] })).body).toMatchObject({
    name: 'Spring Forum',
    meetingPoints: ['Café', 'Lobby'],
  });
  await expect.poll(() => socket.events('sync:changed')).toMatchObject([{ collections: ['forum'] }]);
});
