import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@core/types/limits/common';
import { signInParts } from '../../../../test/support/smtp';
import { onPostgres, ownForum, useForum } from '../../../../test/support/use-forum';

const forum = useForum();
const verify = (body: object) => forum.nobody.try('POST /auth/verify', { body });

async function mailFor(email: string) {
  expect((await forum.nobody.try('POST /auth/link', { body: { email } })).status).toBe(202);
  return signInParts((await forum.mail.next(email)).text);
}

const wrong = (code: string) => String((Number(code) + 1) % 1e8).padStart(8, '0');

test('an unregistered address is told so, and gets no account or mail', async () => {
  const { status, body } = await forum.nobody.try('POST /auth/link', { body: { email: 'who@example.org' } });
  expect([status, body]).toEqual([
    403,
    { error: 'not_registered', message: 'Not registered for this forum' },
  ]);
  expect(
    await forum.ctx.db.selectFrom('users').select('id').where('email', '=', 'who@example.org').execute(),
  ).toEqual([]);
  expect(forum.mail.received).toEqual([]);
});

test('a link signs in once, even when requests race, and only its hash is stored', async () => {
  await forum.register('link@example.org', 'partner');
  const answer = await forum.nobody.try('POST /auth/link', {
    body: { email: ' Link@Example.ORG ' },
    headers: { 'x-forwarded-host': 'evil.example' },
  });
  const { link, token, code } = signInParts((await forum.mail.next('link@example.org')).text);
  expect(answer.body).toEqual({ mailGoesToTerminal: false });
  expect(link).toBe(`${forum.url}/sign-in#token=${token}`);

  const tries = await Promise.all([1, 2, 3, 4, 5].map(() => verify({ token })));
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  const { body } = tries.find(({ status }) => status === 200)!;
  expect(body).toMatchObject({ firstSignIn: true, user: { role: 'partner', profileComplete: false } });
  expect((await verify({ email: 'link@example.org', code })).status).toBe(400);
  expect(JSON.stringify(await forum.ctx.db.selectFrom('tokens').selectAll().execute())).not.toContain(
    body.accessToken,
  );

  const again = await mailFor('link@example.org');
  const spaced = `${again.code.slice(0, 4)} ${again.code.slice(4)}`;
  expect((await verify({ email: 'link@example.org', code: spaced })).body).toMatchObject({
    firstSignIn: false,
    user: { id: body.user.id, pushAlias: body.user.pushAlias },
  });
});

test('a code has five tries, and ten wrong ones in a day leave links only', async () => {
  const email = 'guessed@example.org';
  await forum.register(email);
  const first = await mailFor(email);
  await Promise.all(Array.from({ length: 30 }, () => verify({ email, code: wrong(first.code) })));
  expect((await verify({ email, code: first.code })).body.error).toBe('invalid_code');

  const second = await mailFor(email);
  for (let guess = 0; guess < 5; guess++) await verify({ email, code: wrong(second.code) });
  const third = await mailFor(email);
  expect((await verify({ email, code: third.code })).body.error).toBe('links_only');
  expect((await verify({ token: third.token })).status).toBe(200);
});

test('one inbox cannot be flooded, and others at the same address still get in', async () => {
  await forum.register('flooded@example.org');
  await forum.register('neighbour@example.org');
  const ask = () => forum.nobody.try('POST /auth/link', { body: { email: 'flooded@example.org' } });
  const answers = await Promise.all(Array.from({ length: 12 }, ask));
  expect(answers.filter(({ status }) => status === 202)).toHaveLength(5);
  expect(Number(answers.find(({ status }) => status === 429)!.headers.get('retry-after'))).toBeGreaterThan(
    800,
  );
  expect((await verify({ token: (await mailFor('neighbour@example.org')).token })).status).toBe(200);
});

test('a link lasts ten minutes from its sending, however long the mail waited', async () => {
  const email = 'late@example.org';
  await forum.register(email);
  forum.mail.refuse = () => 451;
  await forum.nobody.call('POST /auth/link', { body: { email } });
  await forum.ctx.outbox.flush();
  forum.mail.refuse = () => undefined;
  forum.clock.advance(20 * MINUTE);
  const { token } = signInParts((await forum.mail.next(email)).text);
  forum.clock.advance(9 * MINUTE);
  expect((await verify({ token })).status).toBe(200);

  const stale = await mailFor(email);
  forum.clock.advance(10 * MINUTE);
  expect((await verify({ token: stale.token })).body.error).toBe('invalid_link');
  expect((await verify({ email, code: stale.code })).body.error).toBe('invalid_code');
});

test('signing out ends that token and its socket, and everywhere ends them all', async () => {
  const phone = await forum.addPerson();
  const [laptop, tablet] = [await forum.signIn(phone.email), await forum.signIn(phone.email)];
  const [phoneSocket, laptopSocket] = [await phone.connect(), await laptop.connect()];

  await phone.call('POST /auth/sign-out');
  expect(await phone.refusal('GET /me')).toEqual([401, 'unauthorized']);
  await expect.poll(() => phoneSocket.connected).toBe(false);
  await expect(phone.connect()).rejects.toThrow('unauthorized');
  expect((await laptop.call('GET /me')).id).toBe(phone.id);
  expect(laptopSocket.connected).toBe(true);

  await tablet.call('POST /auth/sign-out', { body: { everywhere: true } });
  expect(await laptop.refusal('GET /me')).toEqual([401, 'unauthorized']);
  await expect.poll(() => laptopSocket.connected).toBe(false);
});

test.runIf(onPostgres)('a token revoked on one node ends on the other', async () => {
  const person = await forum.addPerson();
  const node = await forum.spawn();
  const there = forum.client(person.token, node.url);
  const socket = await there.connect();
  await person.call('POST /auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
  expect(await there.refusal('GET /me')).toEqual([401, 'unauthorized']);
  expect(await node.stop()).toBe(0);
});

test('a token lasts until 30 days after the forum, or after it was issued if that is later', async () => {
  const { organiser, clock, ...rest } = await ownForum({
    now: '2027-01-01T00:00:00Z',
    forum: { startDate: '2027-05-03', endDate: '2027-05-05' },
    env: { SMTP_URL: '' },
  });
  clock.set(Date.parse('2027-06-04T23:00:00Z'));
  await rest.nobody.call('POST /auth/link', { body: { email: organiser.email } });
  await expect.poll(() => rest.printed.join()).toContain('#token=');
  const { token } = signInParts(rest.printed.join());
  const { accessToken } = await rest.nobody.call('POST /auth/verify', { body: { token } });
  const late = () => rest.nobody.try('GET /me', { headers: { authorization: `Bearer ${accessToken}` } });
  expect((await organiser.try('GET /me')).status).toBe(200);

  clock.advance(29 * DAY);
  expect([(await organiser.try('GET /me')).status, (await late()).status]).toEqual([401, 200]);
  clock.advance(DAY);
  expect((await late()).status).toBe(401);
});
