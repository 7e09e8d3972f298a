import { beforeAll, expect, it } from 'vitest';
import type { Person } from '../../../../test/support/forum';
import {
  agree,
  at,
  invite,
  listMeetingPoints,
  MEETING_FORUM,
  on,
  terms,
} from '../../../../test/support/meetings';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum(MEETING_FORUM);
beforeAll(() => listMeetingPoints(forum));

const pair = async () => [
  await forum.addPerson({ displayName: 'Ana' }),
  await forum.addPerson({ displayName: 'Ben' }),
];
const propose = (by: Person, old: { id: string }, time: string, rest: object = {}) =>
  by.call('POST /meetings/:id/propose', on(old, terms(time, rest)));
const withdraw = (by: Person, row: { id: string }) => by.call('POST /meetings/:id/cancel', on(row));
const open = async (person: Person) =>
  (await person.call('GET /meetings')).filter(({ state }) => state === 'pending' || state === 'accepted');
const newsOf = async (person: Person) => {
  const socket = await person.connect();
  return () => socket.events('meetings:changed').flatMap(({ news }) => news ?? []);
};

it('a proposal keeps the note, in the calendar too, until its author leaves', async () => {
  const [ana, ben] = await pair();
  const proposal = await propose(ben, await invite(ana, ben, '10:00', { note: 'About ferries' }), '11:00');
  await ana.call('POST /meetings/:id/accept', on(proposal));
  for (const person of [ana, ben]) {
    expect(await open(person)).toMatchObject([{ start: at('11:00'), note: 'About ferries' }]);
    expect(String(await person.call('GET /me/calendar'))).toContain('About ferries');
  }
  await ana.call('DELETE /me');
  expect(JSON.stringify(await ben.call('GET /meetings'))).not.toContain('ferries');
});

it("withdrawing a proposal gives back the other person's request, and tells them", async () => {
  const [ana, ben] = await pair();
  const request = await invite(ana, ben, '10:00');
  const news = await newsOf(ana);
  await withdraw(ben, await propose(ben, await propose(ben, request, '11:00'), '12:00'));
  expect(await open(ana)).toMatchObject([{ id: request.id, state: 'pending', endedBy: null, unseen: true }]);
  await expect.poll(news).toEqual(['proposed', 'proposed', 'withdrawn']);
  expect(await ben.call('POST /meetings/:id/accept', on(request))).toMatchObject({ state: 'accepted' });
});

it('the same holds for their proposal to move a meeting, but not for a request of my own', async () => {
  const [ana, ben] = await pair();
  const meeting = await agree(ana, ben, '10:00');
  const hers = await propose(ana, meeting, '11:00');
  await withdraw(ben, await propose(ben, meeting, '12:00'));
  await withdraw(ana, await propose(ana, await invite(ana, ben, '14:00'), '15:00'));
  expect(await open(ana)).toMatchObject([{ id: meeting.id }, { id: hers.id, state: 'pending' }]);
});

it('a block after a proposal shows the other person a cancellation', async () => {
  const [ana, ben] = await pair();
  const proposal = await propose(ben, await invite(ana, ben, '10:00'), '11:00');
  await ben.call('PUT /blocks/:userId', { params: { userId: ana.id } });
  expect((await ana.call('GET /meetings')).at(-1)).toMatchObject({
    id: proposal.id,
    state: 'cancelled',
    unseen: true,
  });
});

it('a declined move is told as that, and the meeting stands', async () => {
  const [ana, ben] = await pair();
  const news = await newsOf(ana);
  const meeting = await agree(ana, ben, '10:00');
  await ben.call('POST /meetings/:id/decline', on(await propose(ana, meeting, '11:00')));
  await expect.poll(news).toEqual(['accepted', 'unmoved']);
  expect(await open(ana)).toMatchObject([{ id: meeting.id, state: 'accepted' }]);
});

it('a proposal must change the time, the length or the place', async () => {
  const [ana, ben] = await pair();
  const request = await invite(ana, ben, '10:00');
  await expect(propose(ben, request, '10:00')).rejects.toThrow('same_terms');
  await ben.call('POST /meetings/:id/accept', on(request));
  const shorter = await propose(ana, request, '10:00', { durationMin: 15 });
  await expect(propose(ben, shorter, '10:00')).rejects.toThrow('same_terms');
  await propose(ben, shorter, '10:00', { meetingPoint: 'Terrace' });
});

it('a suspension leaves the name on the cancelled meetings, but reveals no hidden person', async () => {
  const [ana, ben] = await pair();
  const hidden = await forum.addPerson({ displayName: 'Hal' });
  await agree(ana, ben, '10:00');
  await invite(ana, hidden, '11:00');
  await hidden.call('PATCH /me', { body: { directoryVisible: false } });
  for (const person of [ben, hidden])
    await forum.organiser.call('PUT /desk/people/:id/suspension', on(person));
  expect(await ana.call('GET /meetings')).toMatchObject([
    { state: 'cancelled', person: { displayName: 'Ben', organisation: null } },
    { state: 'cancelled', person: { displayName: 'Private profile' } },
  ]);
});
