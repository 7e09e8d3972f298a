import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '@core/types/limits/common';
import { ownForum, useForum } from '../../../../test/support/use-forum';

describe('invitations', () => {
  const forum = useForum({ env: { MAIL_RATE: '20' } });
  const invite = async (body = {}) => (await forum.organiser.call('POST /invitations', { body })).invited;

  it('go once to those who have not signed in, hold no token, and remind only a day later', async () => {
    await forum.register('new@example.org');
    const banned = await forum.organiser.call('POST /desk/people', { body: { email: 'banned@example.org' } });
    await forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id: banned.id }, body: {} });
    expect(await forum.organiser.call('GET /invitations')).toMatchObject({
      registered: 3,
      signedIn: 1,
      uninvited: 1,
    });

    expect(
      (await Promise.all([invite({ note: 'Bring boots.' }), invite({ note: 'Bring boots.' })])).sort(),
    ).toEqual([0, 1]);
    const { text } = await forum.mail.next('new@example.org');
    expect(text).toMatch(/Bring boots\.[^]*\/sign-in\n/);
    expect(text).not.toMatch(/token|\d{8}/);

    expect(await invite({ remind: true })).toBe(0);
    forum.clock.advance(DAY);
    expect([await invite(), await invite({ remind: true })]).toEqual([0, 1]);
  });

  it('wait behind sign-in mail', async () => {
    const emails = Array.from({ length: 300 }, (_, index) => `queue${index}@example.org`);
    await Promise.all(emails.map((email) => forum.register(email)));
    await invite();
    await forum.nobody.call('POST /auth/link', { body: { email: forum.organiser.email } });
    await forum.mail.next(forum.organiser.email);
    expect((await forum.organiser.call('GET /invitations')).sending).toBeGreaterThan(0);
  });
});

describe('an invitation that the mail server refuses', () => {
  async function invited(prepare: (mail: any) => void) {
    const forum = await ownForum();
    const add = (email: string) =>
      forum.organiser.call('POST /desk/people', { body: { email, name: 'Gil' } });
    const [gone, fine] = [await add('gone@example.org'), await add('fine@example.org')];
    prepare(forum.mail);
    await forum.organiser.call('POST /invitations', { body: {} });
    await forum.ctx.outbox.flush();
    const status = () => forum.organiser.call('GET /invitations');
    const atDesk = ({ id }: { id: string }) =>
      forum.organiser.call('GET /desk/people/:id', { params: { id } });
    return { forum, gone, fine, status, atDesk };
  }

  it('is named, its person does not count as invited, and a corrected address can be invited', async () => {
    const { forum, gone, fine, status, atDesk } = await invited((mail) => {
      mail.refuse = (to: string) => (to.startsWith('gone') ? 550 : undefined);
    });
    expect(await status()).toMatchObject({
      failed: 1,
      undelivered: [
        { id: gone.id, email: gone.email, name: 'Gil', reason: expect.stringContaining('User unknown') },
      ],
    });
    expect(await atDesk(gone)).toMatchObject({ invitation: 'failed', invitedAt: null });
    expect(await atDesk(fine)).toMatchObject({ invitation: 'sent', invitedAt: expect.any(String) });
    expect((await forum.mail.next(fine.email)).autoSubmitted).toBe('auto-generated');

    await forum.organiser.call('PATCH /desk/people/:id', {
      params: { id: gone.id },
      body: { email: 'gil@example.org' },
    });
    expect(await status()).toMatchObject({ failed: 0, undelivered: [], uninvited: 1 });
    expect((await atDesk(gone)).invitation).toBeNull();
  });

  it.each(['sender', 'relay'])('for its %s waits, and goes out once that is mended', async (policy) => {
    const { forum, fine, status, atDesk } = await invited((mail) => (mail.policy = policy));
    expect(await status()).toMatchObject({
      sending: 2,
      failed: 0,
      delayReason: expect.stringContaining('5.7.1'),
    });
    expect((await atDesk(fine)).invitation).toBe('sending');
    forum.mail.policy = undefined;
    forum.clock.advance(10 * MINUTE);
    await forum.mail.next(fine.email);
    await expect.poll(async () => (await atDesk(fine)).invitation).toBe('sent');
  });

  it('for three days is given up and named', async () => {
    const { forum, status } = await invited((mail) => (mail.refuse = () => 451));
    forum.clock.advance(3 * DAY + MINUTE);
    await expect.poll(status).toMatchObject({ sending: 0, failed: 2, undelivered: [{}, {}] });
  });
});
