// Limits, blocks and reports follow the line in the participant list, through a deleted account and a new address.
import { beforeAll, describe, expect, it } from 'vitest';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { Person } from '../../../../test/support/forum';
import { addLiveSession, ask, heard, joined, review, say } from '../../../../test/support/live';
import { invite, listMeetingPoints, MEETING_FORUM, on, terms } from '../../../../test/support/meetings';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum(MEETING_FORUM);
beforeAll(() => listMeetingPoints(forum));

const pair = async () => (await forum.addPeople(2)) as [Person, Person];
const user = (userId: string) => ({ params: { userId } });
const connect = (from: Person, to: Person) => from.try('POST /connections', { body: { toUserId: to.id } });
const report = (by: Person, id: string) => by.try('POST /users/:id/report', on({ id }, { reason: 'spam' }));
const reportsAbout = async ({ email }: Person) =>
  (await forum.organiser.call('GET /person-reports')).filter(({ reported }: any) => reported.email === email);

async function returnAs(email: string) {
  const person = await forum.signIn(email);
  await person.call('PATCH /me', { body: { displayName: 'Back Again' } });
  return person;
}

const WAYS_BACK = {
  'deleting the account': async (person: Person) => {
    await person.call('DELETE /me');
    return returnAs(person.email);
  },
  'a new address and then deleting the account': async (person: Person) => {
    const email = `new-${person.email}`;
    await forum.organiser.call('PATCH /desk/people/:id', on(person, { email }));
    await (await forum.signIn(email)).call('DELETE /me');
    return returnAs(email);
  },
};

describe.each(Object.entries(WAYS_BACK))('after %s', (_way, comeBack) => {
  it('spent limits stay spent', async () => {
    const [ana, ben] = await pair();
    for (let sent = 0; sent < PEOPLE_LIMITS.reportsPerDay; sent++) await report(ana, ben.id);
    for (let sent = 0; sent < PEOPLE_LIMITS.exportsPerHour; sent++) await ana.call('GET /me/export');
    const again = await comeBack(ana);
    expect([(await report(again, ben.id)).status, (await again.try('GET /me/export')).status]).toEqual([
      429, 429,
    ]);
  });

  it('the wait after a decline holds, whichever of the two came back', async () => {
    const [ana, ben] = await pair();
    await ben.call('POST /connections/:id/decline', on((await connect(ana, ben)).body));
    expect((await connect(await comeBack(ana), await comeBack(ben))).body.error).toBe('cooldown');
  });

  it('a block holds, whichever of the two came back, and the blocker’s app learns the new id', async () => {
    const [ana, pest] = await pair();
    await ana.call('PUT /blocks/:userId', user(pest.id));
    const blocker = await comeBack(ana);
    const socket = await blocker.connect();
    const blocked = await comeBack(pest);
    expect((await connect(blocked, blocker)).body.error).toBe('not_available');
    expect(await blocker.call('GET /blocks')).toMatchObject([{ id: blocked.id }]);
    await expect.poll(() => socket.events('blocks:changed').length).toBeGreaterThan(0);
  });

  it('a warning stays on record, without the old profile', async () => {
    const [ana, pest] = await pair();
    await report(ana, pest.id);
    const ids = (await reportsAbout(pest)).map(({ id }: any) => id);
    await forum.organiser.call('POST /person-reports/handle', { body: { ids, outcome: 'warned' } });
    await comeBack(ana);
    expect(await reportsAbout(await comeBack(pest))).toMatchObject([
      { outcome: 'warned', reported: { displayName: 'Deleted account' } },
    ]);
  });

  it('a mute holds, and a report of a message still counts once', async () => {
    const [author, reader] = await pair();
    const { id: sessionId } = await addLiveSession(forum);
    const socket = await joined(author, sessionId);
    await say(socket, sessionId, 'Hello');
    await expect.poll(() => heard(socket)).toHaveLength(1);
    const message = on(heard(socket)[0]);
    await reader.call('POST /messages/:id/report', message);
    await forum.organiser.call('PUT /live/:sessionId/mutes/:userId', {
      params: { sessionId, userId: reader.id },
    });
    const again = await comeBack(reader);
    expect((await say(await joined(again, sessionId), sessionId, 'Me again')).error).toBe('muted');
    for (const reporter of [again, await forum.addPerson()])
      await reporter.call('POST /messages/:id/report', message);
    const shown = async () => author.call('GET /messages', { query: { sessionId } });
    expect(await shown()).toHaveLength(1);
    await (await forum.addPerson()).call('POST /messages/:id/report', message);
    expect(await shown()).toEqual([]);
  });
});

describe('someone who sends a request and deletes their account, over and over', () => {
  it('rings five times, leaves five rows, and can be reported and blocked from those', async () => {
    const victim = await forum.addPerson();
    let pest = await forum.addPerson();
    const socket = await victim.connect();
    for (let round = 0; round < 12; round++) {
      if (round > 0) pest = await returnAs(pest.email);
      await invite(pest, victim, '10:00');
      await pest.call('DELETE /me');
    }
    await expect.poll(() => socket.events('meetings:changed')).toHaveLength(24);
    expect(socket.events('meetings:changed').filter(({ news }) => news)).toHaveLength(
      MEETING_LIMITS.alertsPerPair,
    );
    const rows = await victim.call('GET /meetings');
    expect(rows).toHaveLength(MEETING_LIMITS.withdrawnKept);

    const { formerPersonId } = rows[0];
    expect((await report(victim, formerPersonId)).body).toEqual({ delivered: true });
    expect(await reportsAbout(pest)).toHaveLength(1);
    await victim.call('PUT /blocks/:userId', user(formerPersonId));
    const [listed] = await victim.call('GET /blocks');
    expect(listed.displayName).toBe('Deleted account');
    pest = await returnAs(pest.email);
    expect((await connect(pest, victim)).body.error).toBe('not_available');
    await victim.call('DELETE /blocks/:userId', user(listed.id));
    expect((await connect(pest, victim)).status).toBe(201);
  });

  it('can be blocked from a screen that still shows the deleted account', async () => {
    const [pest, victim] = await pair();
    await pest.call('DELETE /me');
    await victim.call('PUT /blocks/:userId', user(pest.id));
    expect((await connect(await returnAs(pest.email), victim)).body.error).toBe('not_available');
  });
});

it('a stranger can send nothing to someone who has hidden, but one who scanned their badge can', async () => {
  const [stranger, owner] = await pair();
  const request = await invite(stranger, owner, '10:00');
  await owner.call('PATCH /me', { body: { directoryVisible: false } });
  const attempts = async () => [
    (await connect(stranger, owner)).status,
    (await stranger.try('POST /meetings', { body: { inviteeId: owner.id, ...terms('11:00') } })).status,
    (await stranger.try('GET /meetings/slots', { query: { inviteeId: owner.id } })).status,
    (await stranger.try('POST /meetings/:id/propose', on(request, terms('12:00')))).status,
  ];
  expect(await attempts()).toEqual([404, 404, 404, 404]);
  const { link } = await owner.call('GET /me/badge');
  await stranger.call('POST /badges/scan', { body: { code: link.split('/').pop() } });
  expect(await attempts()).toEqual([201, 201, 200, 201]);
});

it('an anonymous question is reported once, and the reporter does not learn who asked', async () => {
  const [author, reader] = await pair();
  const question = await ask(author, (await addLiveSession(forum)).id, 'Why so dull?', true);
  expect(await reader.refusal('POST /questions/:id/report', on(question))).toEqual([404, 'not_found']);
  await review(forum.organiser, question, 'approved');
  await Promise.all([1, 2].map(() => reader.call('POST /questions/:id/report', on(question))));
  expect(await reportsAbout(author)).toMatchObject([{ quote: 'Why so dull?' }]);
  await reader.call('GET /me/export');
  expect(JSON.stringify(reader.answers)).not.toMatch(new RegExp(`${author.id}|${author.email}`));
});
