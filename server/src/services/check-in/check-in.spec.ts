import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { objectionTo } from '@core/guards/admission';
import { DAY, HOUR, MINUTE } from '@core/types/limits/common';
import { readRule } from '@core/utils/check-in/read-rule';
import { parseCsv } from '@core/utils/tables/parse-csv';
import { admit, appCodeOf, codeIn, printedCodeOf } from '../../../../test/support/door';
import type { Person } from '../../../../test/support/forum';
import { useForum } from '../../../../test/support/use-forum';
import { hashSecret } from '../../lib/crypto/ids';
import { setTicketCodes, withChangedTicketCodes } from '../registration/ticket-codes.service';

const forum = useForum({ now: '2027-05-04T07:00:00Z' });

const iso = (fromNow: number) => new Date(forum.clock.now() + fromNow).toISOString();
const volunteer = () => forum.addPerson({ doorVolunteer: true });
const addSession = (more: object = {}) =>
  forum.organiser.call('POST /sessions', {
    body: { title: 'Talk', type: 'talk', start: iso(10 * MINUTE), end: iso(HOUR), ...more },
  });
const addGroup = async (name: string, badge: boolean, ...members: { email: string }[]) => {
  const group = await forum.organiser.call('POST /groups', { body: { name, badge } });
  const body = { add: members.map(({ email }) => email) };
  await forum.organiser.call('POST /groups/:id/members', { params: { id: group.id }, body });
  return group;
};
const walkIn = (email: string, name?: string) =>
  forum.organiser.call('POST /desk/people', { body: { email, name } });
const check = (desk: Person, body: { code?: string; personId?: string; sessionId?: string }) =>
  desk.call('POST /door/check', { body });
const setTickets = (codes: Record<string, string[]>) =>
  forum.ctx.write((tx) => setTicketCodes(tx, 'list', new Map(Object.entries(codes))));
const exported = async () =>
  parseCsv(
    String(await forum.organiser.call('GET /exports', { query: { name: 'attendance' } })).slice(1),
  ).map(({ cells }) => cells);

describe('printed badges', () => {
  it('open the door before a first sign-in, connect after it, and never sign anyone in', async () => {
    const [desk, other] = [await volunteer(), await forum.addPerson()];
    const { id, email } = await walkIn('early@example.org', 'Early Bird');
    const code = await printedCodeOf(desk, id);
    expect(await check(desk, { code })).toMatchObject({ person: { id, name: 'Early Bird' }, refusal: null });
    expect(await other.refusal('POST /badges/scan', { body: { code } })).toEqual([404, 'not_signed_in']);
    expect(
      (await forum.nobody.try('POST /auth/verify', { body: { token: code } })).body.accessToken,
    ).toBeUndefined();
    expect((await forum.client(code).try('GET /me')).status).toBe(401);

    const early = await forum.signIn(email);
    expect(await other.call('POST /badges/scan', { body: { code } })).toEqual({ userId: early.id });

    await early.call('POST /me/badge/renew');
    expect(await other.refusal('POST /badges/scan', { body: { code } })).toEqual([404, 'not_found']);
    expect((await check(desk, { code })).refusal).toBeNull();
  });

  it('keep their code in a reprint, unless it ends the old one', async () => {
    const [desk, wearer] = [await volunteer(), await forum.addPerson()];
    const [inApp, old] = [await appCodeOf(wearer), await printedCodeOf(desk, wearer.id)];
    expect(await printedCodeOf(desk, wearer.id)).toBe(old);
    const fresh = await printedCodeOf(desk, wearer.id, true);
    const refusals = await Promise.all(
      [old, fresh, inApp].map(async (code) => (await check(desk, { code })).refusal),
    );
    expect(refusals).toEqual(['replaced', null, null]);
    expect(await desk.refusal('POST /badges/scan', { body: { code: old } })).toEqual([404, 'not_found']);
  });

  it('show only groups that are a badge, and go to a volunteer one at a time', async () => {
    const [desk, nameless] = [await volunteer(), await walkIn('nameless@example.org')];
    const press = await addGroup('Press', true, nameless);
    const watched = await addGroup('Watched', false, nameless);
    const listed = await forum.organiser.call('GET /printed-badges', { query: { groupId: watched.id } });
    const face = {
      id: nameless.id,
      name: null,
      hint: 'na•••@example.org',
      organisation: null,
      printed: false,
    };
    expect(listed).toEqual([{ ...face, groups: [{ id: press.id, name: 'Press', colour: press.colour }] }]);
    const body = { personIds: [nameless.id, desk.id] };
    expect((await desk.try('GET /printed-badges')).status).toBe(403);
    expect((await desk.try('POST /printed-badges', { body })).status).toBe(403);
    const prints = await Promise.all(
      [1, 2].map(() => forum.organiser.call('POST /printed-badges', { body })),
    );
    expect(new Set(prints.flat().map(({ link }) => codeIn(link))).size).toBe(2);
  });
});

describe('the door', () => {
  it('follows a ticket to its new holder, and refuses an ended one', async () => {
    const [desk, buyer, friend] = [await volunteer(), await forum.addPerson(), await forum.addPerson()];
    await setTickets({ [buyer.email]: [' T-1 ', 'T-2'] });
    const wanted = new Map([
      [buyer.email, ['T-2', 'T-1']],
      [friend.email, ['T-1']],
    ]);
    expect(await withChangedTicketCodes(forum.ctx.db, 'list', wanted)).toEqual([friend.email]);
    expect((await check(desk, { code: 'T-1' })).person?.name).toBe(buyer.displayName);
    await setTickets({ [friend.email]: ['T-1'] });
    await setTickets({ [buyer.email]: [] });
    expect((await check(desk, { code: 'T-1' })).person?.name).toBe(friend.displayName);
    expect(await check(desk, { code: 'T-2' })).toEqual({ person: null, refusal: 'unknown', earlierAt: null });
  });

  it('gives a phone no address, code or private group, and later only what changed', async () => {
    const [desk, wearer] = [await volunteer(), await forum.addPerson({ displayName: 'Wanda' })];
    await walkIn('typed@example.org', 'Tom <typed@example.org>');
    await addGroup('Under protection', false, wearer);
    await setTickets({ [wearer.email]: ['TICKET-W'] });
    const codes = ['TICKET-W', await appCodeOf(wearer), await printedCodeOf(forum.organiser, wearer.id)];
    const list = await desk.call('POST /door/list');
    for (const secret of ['@', 'protection', wearer.id, ...codes])
      expect(JSON.stringify(list)).not.toContain(secret);
    expect(list.parts.flatMap(({ people }) => people).find(({ name }) => name === 'Wanda')).toEqual({
      ...{ id: expect.any(String), name: 'Wanda', organisation: null },
      codes: codes.map((code) => hashSecret(code).slice(0, 12)).sort(),
    });

    const body = { tags: list.parts.map(({ tag }) => tag) };
    expect((await desk.call('POST /door/list', { body })).parts).toEqual([]);
    await forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id: wearer.id } });
    const { parts } = await desk.call('POST /door/list', { body });
    expect(parts).toHaveLength(1);
    expect(parts[0]!.people).toContainEqual(expect.objectContaining({ name: 'Wanda', suspended: true }));
  });

  it('decides by audience and seats, the same on the server and from what a phone saves', async () => {
    const desk = await volunteer();
    const [seated, waiting, seatless, outsider, speaker, moderator, barred] = await forum.addPeople(7);
    const group = await addGroup('Delegation', false, seated!, waiting!, seatless!, barred!);
    const linked = await forum.organiser.call('POST /speakers', {
      body: { name: 'S', email: speaker!.email },
    });
    const { id } = await addSession({
      title: 'Secret talks',
      groupIds: [group.id],
      capacity: 1,
      speakerIds: [linked.id],
    });
    await forum.organiser.call('POST /moderators', { body: { email: moderator!.email, sessionId: id } });
    const seats = [
      { userId: seated!.id, sessionId: id, state: 'seated', turn: 1, createdAt: 0 },
      { userId: waiting!.id, sessionId: id, state: 'waiting', turn: 2, createdAt: 0 },
    ] as const;
    await forum.ctx.write((tx) => tx.insertInto('seats').values(seats).execute());
    await forum.organiser.call('PUT /desk/people/:id/suspension', { params: { id: barred!.id } });

    const people = [seated, waiting, seatless, outsider, speaker, moderator, forum.organiser, barred];
    const checks = await Promise.all(
      people.map((person) => check(desk, { personId: person!.id, sessionId: id })),
    );
    const expected = [null, 'waiting', 'no-seat', 'not-invited', null, null, null, 'suspended'];
    expect(checks.map(({ refusal }) => refusal)).toEqual(expected);
    const rule = readRule(await desk.call('GET /door/sessions/:id', { params: { id } }));
    expect(checks.map(({ person }) => objectionTo(person!, rule))).toEqual(expected);

    expect(await desk.call('GET /door/sessions')).toContainEqual(
      expect.objectContaining({ sessionId: id, restricted: true }),
    );
    expect(await admit(desk, waiting!.id, id)).toEqual({ objection: 'waiting', earlierAt: null });
    expect(JSON.stringify(desk.answers)).not.toMatch(/Secret|Delegation/);
    expect((await exported()).find((row) => row.includes(waiting!.email))?.at(-1)).toBe(
      'Was on the waiting list',
    );
  });

  it('tells a volunteer nothing of a closed session that is a day away', async () => {
    const [desk, group] = [await volunteer(), await addGroup('Ministers', false)];
    const { id } = await addSession({ groupIds: [group.id], start: iso(DAY), end: iso(DAY + HOUR) });
    expect(JSON.stringify(await desk.call('GET /door/sessions'))).not.toContain(id);
    expect(JSON.stringify(await forum.organiser.call('GET /door/sessions'))).toContain(id);
    const refused = [
      await desk.refusal('GET /door/sessions/:id', { params: { id } }),
      await desk.refusal('GET /door/present', { query: { sessionId: id } }),
      await desk.refusal('POST /door/check', { body: { personId: desk.id, sessionId: id } }),
    ];
    expect(refused).toEqual(Array(3).fill([404, 'not_found']));
  });
});

describe('attendance', () => {
  it('merges the scans of several phones with nothing lost or counted twice', async () => {
    const phones = await forum.addPeople(3, () => ({ role: 'organiser' }));
    const people = await forum.addPeople(5);
    const scan = fc.record({
      ...{ phone: fc.nat(2), person: fc.nat(4), minutesAgo: fc.nat(90), undone: fc.boolean() },
      // The places in the order of arrival of the scan, its repeat and its undo.
      places: fc.array(fc.nat(5), { minLength: 3, maxLength: 3 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(scan, { minLength: 1, maxLength: 10 }), async (scans) => {
        const { id: sessionId } = await addSession();
        const base = forum.clock.now();
        const timeOf = (minutesAgo: number) => new Date(base - minutesAgo * MINUTE).toISOString();
        const seen = new Map<string, string>();
        let since = 0;
        for (let place = 0; place <= 5; place++) {
          const sends = scans.flatMap(({ phone, person, minutesAgo, undone, places }, index) =>
            places.flatMap((at, copy) => {
              const body = {
                personId: people[person]!.id,
                sessionId,
                at: timeOf(minutesAgo),
                undone: undone && copy === 2,
              };
              const params = { id: `${sessionId}-${index}` };
              return at === place ? phones[phone]!.call('PUT /door/scans/:id', { params, body }) : [];
            }),
          );
          await Promise.all(sends);
          const changes = await forum.organiser.call('GET /door/present', { query: { sessionId, since } });
          for (const { id, at } of changes.people) void (at ? seen.set(id, at) : seen.delete(id));
          since = changes.cursor;
        }
        const standing = scans.filter(({ undone }) => !undone).sort((a, b) => b.minutesAgo - a.minutesAgo);
        const lastTimes = new Map(standing.map(({ person, minutesAgo }) => [person, timeOf(minutesAgo)]));
        expect([...seen.values()].sort()).toEqual([...lastTimes.values()].sort());
        const { attendance } = await forum.organiser.call('GET /overview');
        expect(attendance?.rooms.find((room) => room.sessionId === sessionId)?.admitted ?? 0).toBe(
          lastTimes.size,
        );
      }),
      { seed: 15, numRuns: 12 },
    );
  });

  it("counts a person once, lists each day's first arrival, and goes with the account", async () => {
    const [desk, guest] = [await volunteer(), await forum.addPerson({ displayName: '=Guest' })];
    const counts = async () => {
      const { arrived = 0, today = 0 } = (await forum.organiser.call('GET /overview')).attendance ?? {};
      return [arrived, today];
    };
    const [arrived, today] = await counts();
    // The forum's zone is two hours ahead.
    await admit(desk, guest.id, undefined, '2027-05-03T21:59:00Z');
    expect(await counts()).toEqual([arrived! + 1, today]);
    await admit(desk, guest.id, undefined, '2027-05-04T06:30:00Z');
    const late = await admit(desk, guest.id, undefined, '2027-05-03T22:01:00Z');
    expect(late.earlierAt).toBe('2027-05-04T06:30:00.000Z');
    expect(await counts()).toEqual([arrived! + 1, today! + 1]);
    expect((await exported()).filter((row) => row.includes(guest.email))).toEqual([
      [guest.email, "'=Guest", '', 'Entrance', '', '', '2027-05-03 23:59', ''],
      [guest.email, "'=Guest", '', 'Entrance', '', '', '2027-05-04 00:01', ''],
    ]);
    await guest.call('DELETE /me');
    expect(await counts()).toEqual([arrived, today]);
  });

  it("refuses one scan's id for another person", async () => {
    const [desk, other] = [await volunteer(), await forum.addPerson()];
    const params = { id: 'used' };
    await desk.call('PUT /door/scans/:id', { params, body: { personId: desk.id } });
    const body = { personId: other.id, undone: true };
    expect(await desk.refusal('PUT /door/scans/:id', { params, body })).toEqual([409, 'scan_id_taken']);
  });
});
