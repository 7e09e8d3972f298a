import { expect, test } from 'vitest';
import { agree, at, invite, listMeetingPoints, MEETING_FORUM } from '../../../../test/support/meetings';
import { ownForum } from '../../../../test/support/use-forum';

test('other dates or another zone cancel the meetings that were previewed, and both people are told', async () => {
  const forum = await ownForum({ ...MEETING_FORUM, push: true });
  await listMeetingPoints(forum);
  const [ann, bob, cy] = await forum.addPeople(3);
  const preview = (body: object) => forum.organiser.call('POST /forum/preview', { body });
  const save = (body: object) => forum.organiser.try('PATCH /forum', { body });
  const states = async () =>
    (await ann!.call('GET /meetings')).map(({ state, endedBy }: any) => `${state} ${endedBy}`);
  await invite(ann!, cy!, '19:00');
  await agree(ann!, bob!, '19:30');
  await agree(ann!, bob!, '10:00', { start: at('10:00', 8) });

  const shorter = { endDate: '2031-05-07' };
  const stale = await preview(shorter);
  expect(stale.meetings).toEqual([{ start: at('10:00', 8), accepted: true }]);
  await invite(ann!, bob!, '10:00', { start: at('11:00', 8) });
  expect((await save({ ...shorter, fingerprint: stale.fingerprint })).body.error).toBe('preview_changed');
  expect(await states()).toEqual(['pending null', 'accepted null', 'accepted null', 'pending null']);

  expect((await save({ ...shorter, fingerprint: (await preview(shorter)).fingerprint })).body).toMatchObject(
    shorter,
  );
  expect(await states()).toEqual(['pending null', 'accepted null', 'cancelled forum', 'cancelled forum']);
  const mails = () => forum.mail.received.filter(({ subject }) => subject.startsWith('Meeting cancelled'));
  await expect
    .poll(() =>
      mails()
        .map(({ to }) => to)
        .sort(),
    )
    .toEqual([ann!.email, bob!.email].sort());
  expect(mails()[0]!.text).toContain('- Thu 8 May, 10:00\n- Thu 8 May, 11:00');
  for (const person of [ann!, bob!])
    expect(await forum.pushesTo(person)).toContainEqual(
      expect.objectContaining({ title: 'Meeting cancelled' }),
    );

  // The request would now start at 20:30, too late to accept. What was agreed stands.
  await save({ timezone: 'Asia/Bangkok' });
  expect((await states()).slice(0, 2)).toEqual(['cancelled forum', 'accepted null']);
});
