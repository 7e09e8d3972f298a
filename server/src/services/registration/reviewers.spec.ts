import { describe, expect, it } from 'vitest';
import { DAY } from '@core/types/limits/common';
import { useForum } from '../../../../test/support/use-forum';

describe("a store reviewer's sign-in", () => {
  const forum = useForum();
  const issue = () => forum.organiser.call('POST /reviewers', { body: { label: 'App Review', days: 2 } });
  const verify = (email: string, code: string) =>
    forum.nobody.try('POST /auth/verify', { body: { email, code } });

  it('works many times on the usual screen, stays a participant, and expires with its tokens', async () => {
    const { email, code } = await issue();
    await forum.nobody.call('POST /auth/link', { body: { email } });
    await verify(email, code);
    const { accessToken, user } = (await verify(email, code)).body;
    expect(user).toMatchObject({ role: 'participant', displayName: 'App Review' });
    expect(JSON.stringify(await forum.organiser.call('GET /reviewers'))).not.toContain(code);

    const params = { id: user.id };
    expect(
      await forum.organiser.refusal('PATCH /desk/people/:id', { params, body: { role: 'organiser' } }),
    ).toEqual([403, 'forbidden']);
    expect(await forum.organiser.refusal('POST /desk/people/:id/sign-in', { params })).toEqual([
      403,
      'forbidden',
    ]);
    const file = { name: 'list.csv', content: `email,role\n${email},speaker` };
    expect(await forum.organiser.call('POST /import/participants', { file })).toMatchObject({
      imported: 0,
      skipped: 1,
    });

    forum.clock.advance(2 * DAY);
    expect(await forum.client(accessToken).refusal('GET /me')).toEqual([401, 'unauthorized']);
    expect((await verify(email, code)).status).toBe(400);
    expect(forum.mail.received).toEqual([]);
  });

  it('ends at once when it is revoked', async () => {
    const { id, email, code } = await issue();
    const reviewer = forum.client((await verify(email, code)).body.accessToken);
    await forum.organiser.call('DELETE /reviewers/:id', { params: { id } });
    expect(await reviewer.refusal('GET /me')).toEqual([401, 'unauthorized']);
    expect((await verify(email, code)).status).toBe(400);
  });

  it('takes ten wrong codes an hour', async () => {
    const { email, code } = await issue();
    const wrong = code === '00000000' ? '11111111' : '00000000';
    const tries = await Promise.all(Array.from({ length: 12 }, () => verify(email, wrong)));
    expect(tries.filter(({ status }) => status === 400)).toHaveLength(10);
    expect((await verify(email, code)).status).toBe(429);
  });
});
