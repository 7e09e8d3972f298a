import { describe, expect, it } from 'vitest';
import { DAY } from '@core/types/limits';
import { useForum } from '../../../../test/support/use-forum';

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
