import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '@core/types/limits/common';
import { runCommand } from '../../../../test/support/command';
import type { TestForum } from '../../../../test/support/forum';
import { signInParts } from '../../../../test/support/smtp';
import { ownForum, useForum } from '../../../../test/support/use-forum';

const wrong = (code: string) => String((Number(code) + 1) % 1e8).padStart(8, '0');

function signInAt(forum: TestForum, email: string) {
  const ask = () => forum.nobody.try('POST /auth/link', { body: { email } });
  const verify = (body: object) => forum.nobody.try('POST /auth/verify', { body });
  return {
    ask,
    verify,
    type: (code: string) => verify({ email, code }),
    mailState: async () => (await forum.nobody.call('POST /auth/link/status', { body: { email } })).state,
    async mail() {
      expect((await ask()).status).toBe(202);
      await forum.ctx.outbox.flush();
      return signInParts((await forum.mail.next(email)).text);
    },
  };
}

describe('a stranger who knows an address', () => {
  const forum = useForum();

  test('closes mailed codes with ten wrong ones, but none from the desk, the command or a device', async () => {
    const owner = await forum.addPerson();
    const { mail, type } = signInAt(forum, owner.email);
    for (let round = 0; round < 2; round++) {
      const { code } = await mail();
      for (let guess = 0; guess < 5; guess++) await type(wrong(code));
    }
    const mailed = await mail();
    expect((await type(mailed.code)).body.error).toBe('links_only');

    for (const show of [
      () => forum.organiser.call('POST /desk/people/:id/sign-in', { params: { id: owner.id } }),
      () => owner.call('POST /auth/codes'),
      async () => signInParts((await runCommand(['sign-in', owner.email], forum.env)).output),
    ]) {
      const { code } = await show();
      expect((await type(mailed.code)).body.message).toMatch(/mailed codes are not taken/);
      for (let guess = 0; guess < 3; guess++) await type(wrong(code));
      expect((await type(code)).body.user.id).toBe(owner.id);
    }

    const { id, code } = await owner.call('POST /auth/codes');
    for (let guess = 0; guess < 5; guess++) await type(wrong(code));
    expect((await type(code)).status).toBe(429);
    expect(await owner.call('GET /auth/codes/:id', { params: { id } })).toEqual({ state: 'out_of_tries' });
  });

  test('cannot make the right code be called wrong', async () => {
    const { mail, type, verify } = signInAt(forum, (await forum.addPerson()).email);
    const { code, token } = await mail();
    for (let guess = 0; guess < 5; guess++)
      expect((await type(wrong(code))).body.message).toMatch(/is wrong/);
    expect((await type(code)).body.message).toMatch(/too many wrong tries/);
    await mail();
    expect((await type(code)).body.message).toMatch(/too many wrong tries/);
    expect((await verify({ token })).status).toBe(200);
  });

  test.each(['link', 'code'])('uses up the day’s mails, and the newest %s stays good', async (proof) => {
    const { ask, mail, type, verify } = signInAt(forum, (await forum.addPerson()).email);
    const mails = [];
    while (mails.length < 20) {
      mails.push(await mail());
      if (mails.length % 5 === 0) forum.clock.advance(15 * MINUTE);
    }
    forum.clock.advance(12 * HOUR);
    expect((await ask()).status).toBe(429);
    expect((await verify({ token: mails[18]!.token })).status).toBe(400);
    const use = () => (proof === 'link' ? verify({ token: mails[19]!.token }) : type(mails[19]!.code));
    expect([(await use()).status, (await use()).status]).toEqual([200, 400]);
  });

  test('gives the newest link no more time than the limit lasts, and revives no older one', async () => {
    const { ask, mail, verify } = signInAt(forum, (await forum.addPerson()).email);
    let newest = '';
    for (let sent = 0; sent < 5; sent++) newest = (await mail()).token;
    forum.clock.advance(15 * MINUTE);
    expect((await verify({ token: newest })).status).toBe(400);
    forum.mail.refuse = () => 550;
    for (let asked = 0; asked < 5; asked++) await ask();
    await forum.ctx.outbox.flush();
    forum.mail.refuse = () => undefined;
    expect([(await ask()).status, (await verify({ token: newest })).status]).toEqual([429, 400]);
  });

  test('does not keep out an owner who then signs out everywhere, which ends the links', async () => {
    const owner = await forum.addPerson();
    const { ask, mail, verify } = signInAt(forum, owner.email);
    for (let sent = 0; sent < 5; sent++) await mail();
    await owner.call('POST /auth/sign-out', { body: { everywhere: true } });
    const { token } = await mail();
    expect([(await ask()).status, (await verify({ token })).status]).toEqual([429, 200]);
  });
});

describe('a sign-in mail', () => {
  test('keeps its place in a throttled queue when it is asked for again', async () => {
    const forum = await ownForum({ env: { MAIL_RATE: '2' } });
    const emails = (await forum.addPeople(40)).map(({ email }) => email);
    for (const email of emails) await signInAt(forum, email).ask();
    await signInAt(forum, emails[30]!).ask();
    const queue = await forum.ctx.db.selectFrom('jobs').select('key').orderBy('dueAt').execute();
    expect(queue.slice(-10).map(({ key }) => key)).toEqual(emails.slice(30));
  });

  test('says whether it was sent, is delayed or was refused', async () => {
    const forum = await ownForum();
    const { ask, mailState } = signInAt(forum, forum.organiser.email);
    const stateAfter = async (refusal: number | undefined) => {
      forum.mail.refuse = () => refusal;
      await ask();
      await forum.ctx.outbox.flush();
      return mailState();
    };
    expect([await stateAfter(550), await stateAfter(451), await stateAfter(undefined)]).toEqual([
      'failed',
      'delayed',
      'sent',
    ]);
  });
});

describe('the code that a signed-in device shows', () => {
  const forum = useForum();

  test('signs its owner in once, within ten minutes, and says when it was used', async () => {
    const [owner, other] = [await forum.addPerson(), await forum.addPerson()];
    const { type, verify } = signInAt(forum, owner.email);
    const stateOf = async ({ id }: { id: string }) =>
      (await owner.call('GET /auth/codes/:id', { params: { id } })).state;
    const [replaced, shown] = [await owner.call('POST /auth/codes'), await owner.call('POST /auth/codes')];
    expect([await stateOf(replaced), await stateOf(shown)]).toEqual(['ended', 'waiting']);
    for (const proof of [
      { email: owner.email, code: replaced.code },
      { email: other.email, code: shown.code },
      { token: shown.id },
    ])
      expect((await verify(proof)).status).toBe(400);
    expect((await type(shown.code)).body.user.id).toBe(owner.id);
    expect([await stateOf(shown), (await type(shown.code)).status]).toEqual(['used', 400]);

    const late = await owner.call('POST /auth/codes');
    forum.clock.advance(10 * MINUTE);
    expect([await stateOf(late), (await type(late.code)).status]).toEqual(['ended', 400]);
    expect(forum.mail.received).toEqual([]);
  });

  test('ends when that device signs out', async () => {
    const owner = await forum.addPerson();
    const { code } = await owner.call('POST /auth/codes');
    await owner.call('POST /auth/sign-out');
    expect((await signInAt(forum, owner.email).type(code)).status).toBe(400);
  });

  test('gives no fresher sign-in than the device has, so it cannot unlock erasure', async () => {
    forum.clock.advance(DAY);
    const { code } = await forum.organiser.call('POST /auth/codes');
    const second = forum.client((await signInAt(forum, forum.organiser.email).type(code)).body.accessToken);
    expect((await second.call('GET /erasure')).freshUntil).toBe(
      (await forum.organiser.call('GET /erasure')).freshUntil,
    );
  });
});
