import { beforeAll, expect, it } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Person } from '../../../../test/support/forum';
import { agree, at, invite, listMeetingPoints, MEETING_FORUM, on } from '../../../../test/support/meetings';
import { useForum } from '../../../../test/support/use-forum';
import { sendDueReminders } from '../push/reminders.service';

const forum = useForum({ ...MEETING_FORUM, push: true });
beforeAll(() => listMeetingPoints(forum));
const people = async () => (await forum.addPeople(4)) as [Person, Person, Person, Person];

async function mailsAfter(wait: number, person: Person) {
  forum.clock.advance(wait);
  await forum.ctx.outbox.flush();
  return forum.mail.received.filter(({ to }) => to === person.email);
}

it('tells the other person live and by push, with no name, note or place', async () => {
  const [ana, ben] = await people();
  const [anaSocket, benSocket] = await Promise.all([ana.connect(), ben.connect()]);
  const meeting = await agree(ana, ben, '10:00', { note: 'Private words' });
  expect(await forum.pushesTo(ana)).toMatchObject([{ title: 'Meeting accepted', path: '/more/meetings' }]);
  await ana.call('POST /meetings/:id/cancel', on(meeting));
  const pushes = await forum.pushesTo(ben);
  expect(pushes.map(({ title }) => title)).toEqual(['New meeting request', 'Meeting cancelled']);
  expect(JSON.stringify(pushes)).not.toMatch(/Private words|Lobby|Person/);
  const news = (socket: typeof anaSocket) => socket.events('meetings:changed').map((event) => event.news);
  await expect.poll(() => news(benSocket)).toEqual(['requested', null, 'cancelled']);
  await expect.poll(() => news(anaSocket)).toEqual([null, 'accepted', null]);
});

it('stops ringing for one person’s repeated requests', async () => {
  const [ana, ben] = await people();
  const socket = await ben.connect();
  const tries = MEETING_LIMITS.alertsPerPair + 2;
  for (let sent = 0; sent < tries; sent++)
    await ana.call('POST /meetings/:id/cancel', on(await invite(ana, ben, '10:00')));
  await expect.poll(() => socket.events('meetings:changed')).toHaveLength(2 * tries);
  expect(socket.events('meetings:changed').filter(({ news }) => news)).toHaveLength(
    MEETING_LIMITS.alertsPerPair,
  );
  expect(await mailsAfter(MEETING_LIMITS.mailAfter, ben)).toEqual([]);
});

it('mails once what stays unseen, and only to people with no push', async () => {
  const [ana, away, looked, pushed] = await people();
  await forum.subscribe(pushed);
  const meeting = await agree(away, ana, '09:00');
  for (const to of [away, looked, pushed]) await invite(ana, to, '10:00', { note: 'Private words' });
  await ana.call('POST /meetings/:id/cancel', on(meeting));
  const [{ updatedAt }] = await looked.call('GET /meetings');
  await looked.call('POST /meetings/seen', { body: { upTo: updatedAt } });
  expect(await looked.call('GET /meetings')).toMatchObject([{ unseen: false }]);
  expect(await mailsAfter(MINUTE, away)).toEqual([]);

  const mails = await mailsAfter(MEETING_LIMITS.mailAfter, away);
  expect(mails.map(({ subject }) => subject)).toEqual([
    '1 cancelled meeting and 1 meeting request at Test Forum',
  ]);
  expect(mails[0]!.text).toMatch(/Wed 7 May, 09:00[^]*Wed 7 May, 10:00[^]*\/more\/meetings/);
  expect(mails[0]!.text).not.toContain('Private words');
  for (const person of [ana, looked, pushed]) expect(await mailsAfter(0, person)).toEqual([]);
});

it('cancels with notice when an account is deleted or suspended, and exports what is left', async () => {
  const [leaver, ben, cy, suspended] = await people();
  await agree(leaver, ben, '10:00', { note: 'Parting words' });
  await invite(cy, leaver, '11:00');
  await agree(ben, suspended, '12:00');
  await leaver.call('DELETE /me');
  await forum.organiser.call('PUT /desk/people/:id/suspension', on(suspended, {}));
  expect(await ben.call('GET /meetings')).toMatchObject([
    { state: 'cancelled', requesterId: null, person: null, note: null, unseen: true },
    { state: 'cancelled', endedBy: 'invitee', unseen: true },
  ]);
  expect(await forum.pushesTo(cy)).toMatchObject([{ title: 'Meeting cancelled' }]);
  expect((await mailsAfter(MEETING_LIMITS.mailAfter, ben))[0]!.subject).toMatch(/^2 cancelled meetings/);
  expect((await cy.call('GET /me/export')).meetings).toMatchObject([
    { with: null, askedByMe: true, start: at('11:00') },
  ]);

  await cy.call('DELETE /me');
  const orphans = forum.ctx.db
    .selectFrom('meetings')
    .select('id')
    .where('requesterId', 'is', null)
    .where('inviteeId', 'is', null);
  expect(await orphans.execute()).toEqual([]);
});

it('reminds browsers of accepted meetings, and mails at once what cannot wait', async () => {
  const [ana, ben, cy] = await people();
  await agree(ana, ben, '16:00');
  await invite(ana, cy, '16:30');
  const browser = await forum.subscribe(ana);
  await mailsAfter(MEETING_LIMITS.mailAfter, cy);
  forum.clock.set(Date.parse(at('15:51')));
  await sendDueReminders(forum.ctx);
  await invite(cy, ben, '16:30');
  await forum.ctx.outbox.flush();
  expect(browser.shown()).toContainEqual(
    expect.objectContaining({ title: 'Your meeting', body: expect.stringMatching(/16:00.*Lobby/) }),
  );
  await ana.call('POST /meetings/:id/cancel', on((await ana.call('GET /meetings'))[0]));
  expect((await mailsAfter(0, ben)).at(-1)!.subject).toMatch(/^1 cancelled meeting/);
});
