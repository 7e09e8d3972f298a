import { expect, test } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { useForum } from '../../../../test/support/use-forum';
import { queueMail } from '../mail/mail.service';

const forum = useForum({ now: '2027-05-04T18:40:00Z', forum: { timezone: 'Asia/Kolkata' } });
const exported = async (name, separator = 'comma') =>
  (await forum.organiser.call('GET /exports', { query: { name, separator } })).toString();
const made = {};

test('a session is rated once it has ended, once by each person, and without their names', async () => {
  const { organiser } = forum;
  const [ana, ben, cy] = await forum.addPeople(3, (n) => ({
    displayName: ['Zoë 山田', '=HYPERLINK("x")', 'Cy'][n],
  }));
  const times = { start: '2027-05-04T18:30:00Z', end: '2027-05-04T19:00:00Z' };
  const talk = await organiser.call('POST /sessions', {
    body: { title: 'Tides; a primer', type: 'talk', ...times },
  });
  const lunch = await organiser.call('POST /sessions', { body: { title: 'Lunch', type: 'break', ...times } });
  const poll = await organiser.call('POST /polls', {
    body: { sessionId: talk.id, question: 'Which?', options: [{ text: '+1' }, { text: 'B' }, { text: 'C' }] },
  });
  await organiser.call('POST /polls/:id/open', { params: poll });
  for (const [person, option] of [
    [ana, 0],
    [ben, 0],
    [cy, 1],
  ]) {
    await person.call('PUT /polls/:id/vote', { params: poll, body: { optionId: poll.options[option].id } });
    await person.call('PUT /bookmarks/:sessionId', { params: { sessionId: talk.id } });
  }
  await ana.call('POST /questions', { body: { sessionId: talk.id, text: 'Who pays?', anonymous: true } });
  const rate = (person, stars, comment?, session = talk) =>
    person.try('PUT /sessions/:id/rating', { params: session, body: { stars, comment } });

  expect((await rate(ana, 5)).body.error).toBe('not_ratable');
  forum.clock.advance(HOUR);
  expect((await rate(ana, 5, null, lunch)).body.error).toBe('not_ratable');
  expect((await rate(ana, 6)).status).toBe(400);
  await rate(ana, 2, 'First thought');
  await rate(ana, 5, '=1+1\nsecond line');
  await rate(ben, 4);
  await rate(cy, 1);
  await cy.call('DELETE /sessions/:id/rating', { params: talk });

  expect(await ben.call('GET /ratings/mine')).toEqual([{ sessionId: talk.id, stars: 4, comment: null }]);
  expect(await organiser.call('GET /ratings', { query: { sessionId: talk.id } })).toEqual([
    { sessionId: talk.id, stars: 5, comment: '=1+1\nsecond line' },
    { sessionId: talk.id, stars: 4, comment: null },
  ]);
  made.talk = talk;
});

test("the overview counts in the forum's zone, and names failed mail", async () => {
  await forum.register('absent@example.org');
  forum.mail.refuse = () => 550;
  await forum.ctx.write((tx) =>
    queueMail(forum.ctx, tx, { to: 'absent@example.org', subject: 'Hello', text: 'Hello' }),
  );
  await forum.ctx.outbox.flush();
  const overview = await forum.organiser.call('GET /overview');
  const talk = { sessionId: made.talk.id, title: 'Tides; a primer' };
  expect(overview).toMatchObject({
    people: { registered: 5, signedIn: 4, withProfile: 4 },
    mostBookmarked: [{ ...talk, count: 3 }],
    live: { polls: 1, votes: 3, questions: 1, mostVotes: [{ ...talk, count: 3 }] },
    ratings: { byStars: [0, 0, 0, 1, 1], mostRated: [{ ...talk, count: 2, mean: 4.5 }] },
    deliveries: {
      mail: { waiting: 0, retrying: 0, failed: 1 },
      problems: [{ channel: 'mail', count: 1, reason: expect.stringContaining('550') }],
    },
  });
  expect(overview.signIns.byDay.slice(-2)).toEqual([
    { date: '2027-05-04', count: 0 },
    { date: '2027-05-05', count: 4 },
  ]);
  expect(overview.signIns.byHour.slice(-2)).toEqual([
    { time: '00:00', count: 4 },
    { time: '01:00', count: 0 },
  ]);
});

test("a CSV export is UTF-8, in the forum's zone, and runs no formula", async () => {
  const session = '"Tides; a primer",2027-05-05 00:00';
  expect(await exported('ratings')).toBe(
    `\ufeffSession,Start (Asia/Kolkata),Stars,Comment\r\n${session},5,"'=1+1\nsecond line"\r\n${session},4,\r\n`,
  );
  expect((await exported('polls')).split('\r\n').slice(1, 4)).toEqual([
    `${session},Which?,open,"'+1",2,67`,
    `${session},Which?,open,B,1,33`,
    `${session},Which?,open,C,0,0`,
  ]);
  expect(await exported('questions')).toContain(
    `${session},Who pays?,Anonymous,pending,0,2027-05-05 00:10\r\n`,
  );
  const participants = await exported('participants', 'semicolon');
  expect(participants).toContain('person1@example.org;participant;Zoë 山田;;;2027-05-05 00:10;no\r\n');
  expect(participants).toContain(`;"'=HYPERLINK(""x"")";`);
});
