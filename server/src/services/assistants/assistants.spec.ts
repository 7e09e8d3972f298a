import { beforeAll, expect, it } from 'vitest';
import type { Person } from '../../../../test/support/forum';
import { addLiveSession, addOpenPoll, ask, voteFor } from '../../../../test/support/live';
import {
  addSession,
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

async function office(role: 'participant' | 'organiser' = 'participant') {
  const guest = await forum.addPerson({ displayName: 'Guest', role });
  const [aide, other] = [await forum.addPerson({ displayName: 'Aide' }), await forum.addPerson()];
  const link = await guest.call('POST /assistants', { body: { userId: aide.id } });
  const query = { forUserId: guest.id };
  const day = () => aide.call('GET /assisting/:userId', { params: { userId: guest.id } });
  const request = (to: Person, rest: object = {}) => ({
    query,
    body: { inviteeId: to.id, ...terms('10:00', rest) },
  });
  return { guest, aide, other, link, query, day, request };
}

it('requests, answers, moves and cancels for a person, and each action names the assistant', async () => {
  const { guest, aide, other, query, request } = await office();
  const socket = await aide.connect();
  const sent = await aide.call('POST /meetings', request(other, { clientId: 'once' }));
  expect((await aide.call('POST /meetings', request(other, { clientId: 'once' }))).id).toBe(sent.id);
  await other.call('POST /meetings/:id/accept', on(sent));
  await aide.call('POST /meetings/:id/cancel', { ...on(sent), query });
  await aide.call('POST /meetings/:id/accept', { ...on(await invite(other, guest, '11:00')), query });
  await aide.call('POST /meetings/:id/decline', { ...on(await invite(other, guest, '12:00')), query });
  await aide.call('POST /meetings/:id/propose', {
    ...on(await invite(other, guest, '13:00'), terms('14:00')),
    query,
  });

  const by = (action: string, side: string) => ({ action, side, name: 'Aide' });
  const requested = by('requested', 'requester');
  for (const person of [guest, other]) {
    expect(
      (await person.call('GET /meetings')).map(({ assisted }) =>
        assisted?.toSorted((a, b) => b.action.localeCompare(a.action)),
      ),
    ).toEqual([
      [requested, by('cancelled', 'requester')],
      [by('accepted', 'invitee')],
      [by('declined', 'invitee')],
      [],
      [requested],
    ]);
  }
  expect(await aide.call('GET /meetings')).toEqual([]);
  await expect
    .poll(() => socket.events('assisting:changed'))
    .toContainEqual({ userId: guest.id, news: 'requested' });
  await aide.call('DELETE /me');
  expect((await guest.call('GET /meetings'))[1]!.assisted).toEqual([
    { ...by('accepted', 'invitee'), name: null },
  ]);
});

it('gives an assistant no note, vote or question, and only the time of a closed session', async () => {
  const { guest, aide, other, query, day } = await office();
  const { organiser } = forum;
  const group = await organiser.call('POST /groups', { body: { name: 'Cabinet' } });
  await organiser.call('PUT /groups/:id/members/:email', { params: { id: group.id, email: guest.email } });
  const closed = await addSession(forum, 'Planted title', '15:00', '16:00', { groupIds: [group.id] });
  const open = await addSession(forum, 'Plenary', '16:00', '17:00');
  for (const { id } of [closed, open])
    await guest.call('PUT /bookmarks/:sessionId', { params: { sessionId: id } });
  await guest.call('POST /unavailable-times', { body: { start: at('18:00'), end: at('19:00') } });
  const live = await addLiveSession(forum);
  await ask(guest, live.id, 'Planted question', true);
  const poll = await addOpenPoll(organiser, live.id);
  await voteFor(guest, poll, 0);

  const request = await invite(other, guest, '10:00', { note: 'Planted note' });
  const proposal = (time: string) => ({ ...on(request, terms(time, { clientId: 'move' })), query });
  const seen: unknown[] = [await aide.call('POST /meetings/:id/propose', proposal('11:00'))];
  await other.call('POST /meetings/seen', { body: { upTo: at('20:00') } });
  const resent = await aide.try('POST /meetings/:id/propose', proposal('12:00'));
  expect(resent.body.error).toBe('already_sent');
  seen.push(resent.body, await day(), await aide.call('GET /me/export'));
  seen.push((await aide.try('GET /questions', { query: { sessionId: live.id, ...query } })).body);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`Planted|${closed.id}`));
  expect(await aide.try('GET /polls/:id', { ...on(poll), query })).toMatchObject({
    body: await other.call('GET /polls/:id', on(poll)),
  });
  expect(await aide.refusal('GET /sessions/:id', { ...on(closed), query })).toEqual([404, 'not_found']);
  expect((await day()).entries).toEqual([
    { kind: 'busy', sessionId: null, start: at('15:00'), end: at('16:00') },
    { kind: 'starred', sessionId: open.id, start: at('16:00'), end: at('17:00') },
    { kind: 'unavailable', sessionId: null, start: at('18:00'), end: at('19:00') },
  ]);
  expect((await other.call('GET /meetings')).at(-1)).toMatchObject({ note: 'Planted note' });
});

it('ends at once on revocation, on a block and for anyone else', async () => {
  const { guest, aide, other, link, query, request } = await office();
  const incoming = await invite(other, guest, '12:00');
  const refusals = (who: Person) =>
    Promise.all([
      who.refusal('GET /assisting/:userId', { params: { userId: guest.id } }),
      who.refusal('POST /meetings', request(other)),
      who.refusal('POST /meetings/:id/accept', { ...on(incoming), query }),
    ]);
  const gone = Array(3).fill([404, 'not_found']);
  expect(await refusals(forum.organiser)).toEqual(gone);
  await guest.call('DELETE /assistants/:id', on(link));
  expect(await refusals(aide)).toEqual(gone);
  await guest.call('POST /assistants', { body: { userId: aide.id } });
  await guest.call('PUT /blocks/:userId', { params: { userId: aide.id } });
  expect(await refusals(aide)).toEqual(gone);
});

it("lends an assistant neither a way round a block nor an organiser's sight", async () => {
  const { aide, other, request } = await office('organiser');
  await other.call('PUT /blocks/:userId', { params: { userId: aide.id } });
  expect((await aide.try('POST /meetings', request(other))).status).toBe(403);
  const hidden = await forum.addPerson();
  await hidden.call('PATCH /me', { body: { directoryVisible: false } });
  expect(await aide.refusal('POST /meetings', request(hidden))).toEqual([404, 'not_found']);
});

it('lets an organiser name one before the first sign-in, with a mail to the person', async () => {
  const { organiser } = forum;
  const aide = await forum.addPerson({ displayName: 'Aide' });
  const email = 'honour@example.org';
  const guest = await organiser.call('POST /desk/people', { body: { email, name: 'Honour' } });
  const link = await organiser.call('POST /desk/people/:id/assistants', on(guest, { email: aide.email }));
  expect((await forum.mail.next(email)).text).toContain('The organisers named an assistant');
  const assisting = [
    { id: link.id, userId: null, name: 'Honour', namedBy: 'organiser', createdAt: link.createdAt },
  ];
  expect(await aide.call('GET /assistants')).toEqual({ assistants: [], assisting });

  const { id: userId } = await forum.signIn(email);
  expect(await aide.call('GET /assisting/:userId', { params: { userId } })).toMatchObject({ name: 'Honour' });
  await organiser.call('DELETE /desk/assistants/:id', on(link));
  expect((await aide.call('GET /assistants')).assisting).toEqual([]);
});
