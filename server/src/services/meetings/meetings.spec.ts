import { beforeAll, describe, expect, it } from 'vitest';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Person } from '../../../../test/support/forum';
import {
  addTalk,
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
const trio = async () => (await forum.addPeople(3)) as [Person, Person, Person];
const states = async (person: Person) => (await person.call('GET /meetings')).map(({ state }: any) => state);
const refused = (from: Person, to: { id: string }, time: string, rest = {}) =>
  from.refusal('POST /meetings', { body: { inviteeId: to.id, ...terms(time, rest) } });
const slotsOf = (days: any[]) =>
  new Map<string, number>(
    days.flatMap(({ slots }) => slots.map((slot: any) => [slot.start, slot.longestMin])),
  );

describe('while organisers list no meeting points', () => {
  it('takes any place', async () => {
    await forum.organiser.call('PATCH /forum', { body: { meetingPoints: [] } });
    const [ana, ben] = await trio();
    expect(await invite(ana, ben, '10:00', { meetingPoint: 'By the lifts' })).toMatchObject({
      meetingPoint: 'By the lifts',
    });
  });
});

describe('meetings', () => {
  beforeAll(() => listMeetingPoints(forum));

  it('go from request to acceptance to cancellation, each side acting only as it may', async () => {
    const [ana, ben] = await trio();
    const request = await invite(ana, ben, '10:00', { note: ' Hello ' });
    expect(request).toMatchObject({
      requesterId: ana.id,
      inviteeId: ben.id,
      start: at('10:00'),
      durationMin: 30,
      note: 'Hello',
      state: 'pending',
      person: { id: ben.id },
    });
    expect(await ana.refusal('POST /meetings/:id/accept', on(request))).toEqual([403, 'forbidden']);
    const accepted = await ben.call('POST /meetings/:id/accept', on(request));
    expect(await ben.call('POST /meetings/:id/accept', on(request))).toEqual(accepted);
    expect(await ben.refusal('POST /meetings/:id/decline', on(request))).toEqual([409, 'already_answered']);
    expect(await ana.call('GET /meetings')).toMatchObject([{ state: 'accepted', unseen: true }]);
    expect(await ana.call('POST /meetings/:id/cancel', on(request))).toMatchObject({
      state: 'cancelled',
      endedBy: 'requester',
    });
    expect(await ben.refusal('POST /meetings/:id/accept', on(request))).toEqual([409, 'already_answered']);
    expect(await ben.call('POST /meetings/:id/decline', on(await invite(ana, ben, '10:00')))).toMatchObject({
      state: 'declined',
    });
  });

  it('keep to the dates, the hours, the grid, the future and the listed points', async () => {
    const [ana, ben] = await trio();
    for (const time of ['07:45', '19:45', '20:00', '10:05'])
      expect(await refused(ana, ben, time), time).toEqual([400, 'invalid']);
    const bad = [
      { start: at('10:00', 9) },
      { start: at('09:00', 6) },
      { durationMin: 45 },
      { meetingPoint: 'Roof' },
      { note: 'x'.repeat(301) },
    ];
    for (const rest of bad) expect(await refused(ana, ben, '10:00', rest)).toEqual([400, 'invalid']);
    expect(await refused(ana, ana, '10:00')).toEqual([400, 'invalid']);
    expect(await refused(ana, { id: 'nobody' }, '10:00')).toEqual([404, 'not_found']);
    await invite(ana, ben, '08:00');
    await invite(ana, ben, '19:45', { durationMin: 15 });
    expect(await states(ben)).toEqual(['pending', 'pending']);
  });

  it('offer the slots free for both, counting talks, and say nothing of why', async () => {
    const [ana, ben, cy] = await trio();
    await agree(cy, ana, '10:00');
    await agree(ben, cy, '11:00', { durationMin: 15 });
    await invite(cy, ben, '15:00');
    const talk = await addTalk(forum, ben, 'Tides', '12:10', '12:40');
    const days = await ana.call('GET /meetings/slots', { query: { inviteeId: ben.id } });
    expect(days.map(({ date }: any) => date)).toEqual(['2031-05-06', '2031-05-07', '2031-05-08']);
    expect(days[0].slots[0]).toEqual({ start: at('09:15', 6), longestMin: 30 });
    const slots = slotsOf(days);
    const longest = [
      '09:45',
      '10:00',
      '10:15',
      '10:30',
      '11:00',
      '11:15',
      '12:00',
      '12:30',
      '12:45',
      '15:00',
      '19:45',
    ].map((time) => slots.get(at(time)) ?? 0);
    expect(longest).toEqual([15, 0, 0, 30, 0, 30, 0, 0, 30, 30, 15]);
    for (const time of ['09:45', '12:30']) expect(await refused(ana, ben, time)).toEqual([409, 'slot_taken']);

    const request = await invite(ana, ben, '13:00');
    await forum.organiser.call('PATCH /sessions/:id', on(talk, { end: at('13:15') }));
    expect(await ben.refusal('POST /meetings/:id/accept', on(request))).toEqual([409, 'slot_taken']);
    await forum.organiser.call('PATCH /sessions/:id', on(talk, { status: 'cancelled' }));
    await ben.call('POST /meetings/:id/accept', on(request));
  });

  it.each(['invitee', 'requester', 'either'])(
    'leave one of 50 racing accepts, with the shared person as %s',
    async (side) => {
      const [shared, ...others] = (await forum.addPeople(51)) as [Person, ...Person[]];
      // All of these cover 10:15 to 10:30.
      const spans = [
        ['10:00', 30],
        ['10:15', 15],
        ['10:15', 30],
      ] as const;
      const requests = await Promise.all(
        others.map(async (other, index) => {
          const asks = side === 'requester' || (side === 'either' && index % 2 === 0);
          const [from, to] = asks ? [shared, other] : [other, shared];
          const [time, durationMin] = spans[index % 3]!;
          return { to, request: await invite(from, to, time, { durationMin }) };
        }),
      );
      const outcomes = await Promise.all(
        requests.map(({ to, request }) => to.refusal('POST /meetings/:id/accept', on(request))),
      );
      expect(outcomes.sort()).toEqual([[200, undefined], ...Array(49).fill([409, 'slot_taken'])]);
      expect((await states(shared)).filter((state: string) => state === 'accepted')).toHaveLength(1);
    },
  );

  it('are read and changed by nobody else, not even an organiser', async () => {
    const [ana, ben, cy] = await trio();
    const request = await invite(ana, ben, '10:00', { note: 'planted-secret' });
    for (const stranger of [cy, forum.organiser]) {
      const socket = await stranger.connect();
      expect(await stranger.call('GET /meetings', { query: { userId: ana.id } })).toEqual([]);
      for (const action of ['accept', 'decline', 'cancel', 'propose'] as const) {
        expect(await stranger.refusal(`POST /meetings/:id/${action}`, on(request, terms('11:00')))).toEqual([
          404,
          'not_found',
        ]);
      }
      expect(await stranger.refusal('GET /meetings/:id/slots', on(request))).toEqual([404, 'not_found']);
      await invite(ana, ben, '12:00', { note: 'planted-secret' });
      await stranger.call('GET /me/export');
      expect(JSON.stringify([stranger.answers, socket.received])).not.toMatch(
        /planted-secret|meetings:changed/,
      );
    }
    expect(JSON.stringify(await ben.call('GET /meetings'))).not.toContain(ana.email);
  });

  it('show a hidden person only to those whom they asked or agreed to meet, and by name alone after a block', async () => {
    const [ana, ben] = await trio();
    const hidden = await forum.addPerson({ displayName: 'Hal Hidden' });
    const request = await invite(ana, hidden, '10:00');
    await hidden.call('PATCH /me', { body: { directoryVisible: false } });
    expect((await ana.call('GET /meetings'))[0].person.displayName).toBe('Private profile');
    expect(await ana.refusal('GET /users/:id', on(hidden))).toEqual([404, 'not_found']);
    await hidden.call('POST /meetings/:id/accept', on(request));
    await invite(hidden, ben, '11:00');
    for (const partner of [ana, ben])
      expect(await partner.call('GET /users/:id', on(hidden))).toMatchObject({ displayName: 'Hal Hidden' });

    await hidden.call('PUT /blocks/:userId', { params: { userId: ana.id } });
    expect(await ana.call('GET /meetings')).toMatchObject([
      { state: 'cancelled', person: { displayName: 'Hal Hidden', organisation: null, photoUrl: null } },
    ]);
    expect(await states(ben)).toEqual(['pending']);
    expect(await refused(ana, hidden, '12:00')).toEqual([404, 'not_found']);
    expect(await refused(hidden, ana, '12:00')).toEqual([403, 'blocked']);
  });

  it('move by proposal: a request gives way at once, a meeting stands until the answer', async () => {
    const [ana, ben] = await trio();
    const request = await invite(ana, ben, '10:00');
    await ana.call('PATCH /me', { body: { meetingsEnabled: false } });
    expect(await refused(ben, ana, '11:00')).toEqual([403, 'meetings_off']);
    expect(await ben.refusal('POST /meetings/:id/propose', on(request, terms('07:00')))).toEqual([
      400,
      'invalid',
    ]);
    expect(await states(ana)).toEqual(['pending']);

    const counter = await ben.call('POST /meetings/:id/propose', on(request, terms('11:00')));
    expect(counter).toMatchObject({ requesterId: ben.id, inviteeId: ana.id, replacesId: request.id });
    await ana.call('POST /meetings/:id/accept', on(counter));
    expect(slotsOf(await ana.call('GET /meetings/:id/slots', on(counter))).get(at('11:15'))).toBe(30);
    const later = await ana.call('POST /meetings/:id/propose', on(counter, terms('12:00')));
    const between = await ben.call('POST /meetings/:id/propose', on(later, terms('11:15')));
    expect(await states(ana)).toEqual(['cancelled', 'accepted', 'pending', 'cancelled']);
    await ana.call('POST /meetings/:id/accept', on(between));
    expect(await states(ana)).toEqual(['cancelled', 'cancelled', 'accepted', 'cancelled']);
    expect(await ben.refusal('POST /meetings/:id/cancel', on(counter))).toEqual([409, 'moved']);

    await ana.call('POST /meetings/:id/propose', on(between, terms('13:00')));
    await ben.call('POST /meetings/:id/cancel', on(between));
    expect(await states(ana)).toEqual(Array(5).fill('cancelled'));
  });

  it('store a resent request once', async () => {
    const [ana, ben] = await trio();
    const [first, again] = await Promise.all(
      [1, 2].map(() => invite(ana, ben, '10:00', { clientId: 'try' })),
    );
    expect(again.id).toBe(first.id);
    const propose = () =>
      ben.call('POST /meetings/:id/propose', on(first, terms('11:00', { clientId: 'try' })));
    expect((await propose()).id).toBe((await propose()).id);
  });

  it('are capped while open, and expire at their start', async () => {
    const [ana, ben, cy] = await trio();
    const meeting = await agree(cy, ben, '09:00');
    const [request] = await Promise.all(
      Array.from({ length: MEETING_LIMITS.openRequests }, () => invite(ana, ben, '10:00')),
    );
    expect(await refused(ana, cy, '11:00')).toEqual([409, 'too_many_requests']);
    forum.clock.set(Date.parse(at('10:00')));
    expect(await ben.refusal('POST /meetings/:id/accept', on(request))).toEqual([409, 'expired']);
    expect((await ana.call('GET /meetings'))[0]).toMatchObject({ state: 'pending', expired: true });
    expect(await ben.refusal('POST /meetings/:id/cancel', on(meeting))).toEqual([409, 'meeting_over']);
    await invite(ana, cy, '11:00');
  });
});
