import { beforeAll, expect, it } from 'vitest';
import type { Person } from '../../../../test/support/forum';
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

const tryAsking = async (from: Person, to: Person, time = '10:00') =>
  (await from.try('POST /meetings', { body: { inviteeId: to.id, ...terms(time) } })).body.error ?? 'ok';

it('counts a marked time and a reserved seat as busy, but not a place on the waiting list', async () => {
  const [ana, ben, cy] = await forum.addPeople(3);
  const body = { start: at('10:00'), end: at('12:00') };
  const marked = await ben!.call('POST /unavailable-times', { body });
  expect(await ben!.call('POST /unavailable-times', { body })).toEqual(marked);
  const workshop = await addSession(forum, 'Workshop', '14:00', '15:00', { capacity: 1 });
  for (const person of [ben!, cy!]) await person.call('PUT /sessions/:id/seat', on(workshop));

  const { slots } = (await ana!.call('GET /meetings/slots', { query: { inviteeId: ben!.id } }))[1]!;
  expect(slots).toHaveLength(48 - 8 - 4);
  expect([await tryAsking(ana!, ben!, '11:45'), await tryAsking(ana!, ben!, '14:30')]).toEqual([
    'slot_taken',
    'slot_taken',
  ]);
  expect(await tryAsking(ana!, cy!, '14:30')).toBe('ok');
  await ben!.call('DELETE /unavailable-times/:id', on(marked));
  expect(await tryAsking(ana!, ben!, '11:45')).toBe('ok');
  expect(
    await ben!.refusal('POST /unavailable-times', { body: { start: body.end, end: body.start } }),
  ).toEqual([400, 'invalid']);
});

it('lets only the allowed groups ask, by every rule over the invitee', async () => {
  const { organiser } = forum;
  const [minister, envoy, reporter, anyone] = await forum.addPeople(4);
  const group = async (name: string, ...members: Person[]) => {
    const made = await organiser.call('POST /groups', { body: { name } });
    for (const { email } of members)
      await organiser.call('PUT /groups/:id/members/:email', { params: { id: made.id, email } });
    return made;
  };
  const [ministers, panel] = [await group('Ministers', minister!), await group('Panel', minister!)];
  const [envoys, press] = [await group('Envoys', envoy!), await group('Press', reporter!)];
  await organiser.call('PATCH /meeting-rules/:id', on(ministers, { fromGroupIds: [envoys.id] }));
  await organiser.call('PATCH /meeting-rules/:id', on(panel, { fromGroupIds: [envoys.id, press.id] }));

  for (const [sender, allowed] of [
    [envoy!, true],
    [reporter!, false],
    [anyone!, false],
  ] as const) {
    expect(await tryAsking(sender, minister!)).toBe(allowed ? 'ok' : 'meetings_off');
    expect((await sender.call('GET /users/:id', on(minister!))).acceptsMeetings).toBe(allowed);
  }
  // Someone whom the minister asked may answer with another time.
  const request = await invite(minister!, anyone!, '15:00');
  expect(await anyone!.call('POST /meetings/:id/propose', on(request, terms('16:00')))).toMatchObject({
    state: 'pending',
  });

  await organiser.call('DELETE /groups/:id', on(envoys));
  expect(await tryAsking(envoy!, minister!, '11:00')).toBe('meetings_off');
  await organiser.call('PATCH /meeting-rules/:id', on(ministers, { restricted: false }));
  expect(await tryAsking(reporter!, minister!)).toBe('ok');
});

it("starts a guest's account with the prepared name and privacy, which an import keeps", async () => {
  const { organiser } = forum;
  const email = 'minister@example.org';
  const guest = await organiser.call('POST /desk/people', { body: { email } });
  const body = {
    name: 'H.E. Amara Diallo',
    title: 'Minister',
    directoryVisible: false,
    meetingsEnabled: false,
  };
  await organiser.call('PATCH /desk/people/:id/preparation', on(guest, body));
  await organiser.call('POST /import/participants', {
    file: { name: 'list.csv', content: `email,name\n${email},DIALLO A` },
  });

  const minister = await forum.signIn(email);
  await minister.call('PATCH /me', { body: { displayName: (await minister.call('GET /me')).displayName } });
  const { name: displayName, ...rest } = body;
  expect(await minister.call('GET /me')).toMatchObject({ displayName, ...rest });
  expect((await (await forum.addPerson()).call('GET /users', { query: { q: 'Diallo' } })).items).toEqual([]);
  expect(
    await organiser.refusal('PATCH /desk/people/:id/preparation', on(guest, { directoryVisible: true })),
  ).toEqual([409, 'already_signed_in']);
});
