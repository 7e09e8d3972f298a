import { expect, it } from 'vitest';
import { DAY } from '@core/types/limits/common';
import { ownForum } from '../../../../test/support/use-forum';

it('ends a sign-in that was issued while the clock ran fast, and no other', async () => {
  const forum = await ownForum();
  const { nobody, clock, organiser } = forum;
  const { id, email } = await organiser.call('POST /desk/people', { body: { email: 'ada@example.org' } });
  const onTime = await organiser.call('POST /desk/people/:id/sign-in', { params: { id } });
  clock.advance(DAY);
  const ahead = await organiser.call('POST /auth/codes');
  const state = () => organiser.call('GET /auth/codes/:id', { params: { id: ahead.id } });
  expect(JSON.stringify(await state())).toContain('waiting');

  // A restart sees the corrected clock even if the fast one lasted only a moment.
  clock.advance(-DAY);
  await forum.restart();
  await expect.poll(async () => JSON.stringify(await state())).toContain('ended');
  const body = { email: organiser.email, code: ahead.code };
  expect(await nobody.refusal('POST /auth/verify', { body })).toEqual([400, 'invalid_code']);
  const { user } = await nobody.call('POST /auth/verify', { body: { email, code: onTime.code } });
  expect(user.email).toBe(email);
});
