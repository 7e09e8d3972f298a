import { describe, expect, it } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { addSession, editSession } from '../../../../test/support/agenda';
import type { Person } from '../../../../test/support/forum';
import { release, reserve } from '../../../../test/support/seats';
import { onPostgres, ownForum, useForum } from '../../../../test/support/use-forum';
import { changeMembers, registrationIdsOf } from '../groups/members.service';
import { sendDueReminders } from '../push/reminders.service';
import { tellOfSeat } from './seat-news.service';

const forum = useForum({ push: true });
const at = ({ id }: { id: string }) => ({ params: { id } });
const people = (count: number) => forum.addPeople(count) as Promise<[Person, Person, Person, Person]>;
const workshop = (title: string, capacity: number, rest: object = {}) =>
  addSession(forum, title, { capacity, ...rest });
const places = async (person: Person) =>
  (await person.call('GET /seats')).map(({ position }) => position ?? 'seated');
const pushes = async (person: Person) => JSON.stringify(await forum.pushesTo(person));
async function mails({ email }: Person) {
  await forum.ctx.outbox.flush();
  return forum.mail.received.filter(({ to }) => to === email).map(({ subject }) => subject);
}

describe('reserving', () => {
  it('seats people up to the capacity, lists the rest in order, and is idempotent', async () => {
    const [session, [ana, ben, cy]] = [await workshop('Knots', 1), await people(3)];
    expect(session.capacity).toBe(1);
    const sessionId = session.id;
    for (let repeat = 0; repeat < 2; repeat++) {
      expect(await reserve(ana, session)).toEqual({ sessionId, state: 'seated', position: null });
      expect(await reserve(ben, session)).toEqual({ sessionId, state: 'waiting', position: 1 });
      expect(await reserve(cy, session)).toEqual({ sessionId, state: 'waiting', position: 2 });
    }
    expect(await ana.call('GET /bookmarks')).toEqual([]);
    expect(String(await ana.call('GET /me/calendar'))).toContain('Knots');
    expect(String(await ben.call('GET /me/calendar'))).not.toContain('Knots');

    const socket = await cy.connect();
    expect((await socket.emitWithAck('seats:watch', { sessionIds: [sessionId] })).counts).toEqual([
      { sessionId, taken: 1, waiting: 2 },
    ]);
    await release(ana, session);
    await release(ana, session);
    expect([await places(ana), await places(ben), await places(cy)]).toEqual([[], ['seated'], [1]]);
    expect(await pushes(ben)).toContain('A seat in “Knots” became free');
    expect(await mails(ben)).toEqual(['You have a seat']);
    const patient = { timeout: 10_000 };
    await expect
      .poll(() => socket.events('seats:counted').at(-1), patient)
      .toEqual({ sessionId, taken: 1, waiting: 1 });
    await expect.poll(() => socket.events('seat:placed').at(-1)?.position, patient).toBe(1);
  });

  it('is refused without a capacity, before booking opens, and once cancelled or ended', async () => {
    const [ana] = await people(1);
    const refusal = async (session: { id: string }) =>
      (await ana.refusal('PUT /sessions/:id/seat', at(session))).join();
    const later = await workshop('Later', 5, {
      bookingOpensAt: new Date(forum.clock.now() + MINUTE).toISOString(),
    });
    expect(await refusal(await addSession(forum, 'Open'))).toBe('409,no_booking');
    expect(await refusal(await workshop('Off', 5, { cancelled: true }))).toBe('409,session_cancelled');
    expect(await refusal(await workshop('Over', 5, { from: -90 }))).toBe('409,session_ended');
    expect(await refusal({ id: 'unknown' })).toBe('404,not_found');
    expect(await refusal(later)).toBe('409,booking_not_open');
    forum.clock.advance(MINUTE);
    expect((await reserve(ana, later)).state).toBe('seated');
  });

  it('refuses overlapping seats, and swaps only for a seat that is free', async () => {
    const [[ana, ben], first, second] = [await people(2), await workshop('A', 1), await workshop('B', 1)];
    await reserve(ana, first);
    expect(await ana.refusal('PUT /sessions/:id/seat', at(second))).toEqual([409, 'seat_overlap']);
    await reserve(ben, second);
    expect((await reserve(ana, second, [first.id])).state).toBe('waiting');
    await release(ben, second);
    await reserve(ben, first);
    expect((await places(ana)).sort()).toEqual([1, 'seated']);
    await reserve(ana, second, [first.id]);
    expect(await ana.call('GET /seats')).toEqual([{ sessionId: second.id, state: 'seated', position: null }]);
    expect(await places(ben)).toEqual(['seated']);
  });

  it('gives racing requests exactly the seats there are, and nobody two at once', async () => {
    const [crowd, sessions] = [await people(40), [await workshop('A', 7), await workshop('B', 7)]];
    const url = onPostgres ? (await forum.spawn()).url : forum.url;
    await Promise.all(
      crowd.flatMap(({ token }, index) =>
        [...sessions, ...sessions].map((session, turn) =>
          forum
            .client(token, (index + turn) % 3 ? url : forum.url)
            .try('PUT /sessions/:id/seat', at(session)),
        ),
      ),
    );
    const seated: string[] = [];
    for (const session of sessions) {
      const list = await forum.organiser.call('GET /sessions/:id/seats', at(session));
      expect(list.map(({ position }) => position)).toEqual(
        list.map((_, index) => (index < 7 ? null : index - 6)),
      );
      seated.push(...list.slice(0, 7).map(({ userId }) => userId));
    }
    expect(new Set(seated).size).toBe(14);
  });

  it('reminds a browser of a seat that has no bookmark', async () => {
    const own = await ownForum({ push: true });
    const ana = await own.addPerson();
    await own.subscribe(ana);
    const session = await addSession(own, 'Knots', { from: 15, capacity: 1 });
    await reserve(ana, session);
    own.clock.advance(6 * MINUTE);
    await sendDueReminders(own.ctx);
    expect(await own.ctx.db.selectFrom('sentReminders').select(['userId', 'key']).execute()).toEqual([
      { userId: ana.id, key: session.id },
    ]);
  });
});

describe('organisers', () => {
  it('add past the capacity, remove, export, and lower the capacity without removing anyone', async () => {
    const session = await workshop('Knots', 2);
    const [ana, ben, cy] = await people(3);
    const dee = await forum.addPerson({ displayName: '=Dee' });
    const of = ({ email }: { email: string }) => ({ params: { id: session.id, email } });
    for (const person of [ana, ben, cy, dee]) await reserve(person, session);
    expect((await editSession(forum, session, { capacity: 1 })).updatedAt).toBe(session.updatedAt);
    await forum.organiser.call('PUT /sessions/:id/seats/:email', of(dee));
    await forum.organiser.call('DELETE /sessions/:id/seats/:email', of(ana));
    expect(await Promise.all([ana, ben, cy, dee].map(places))).toEqual([[], ['seated'], [1], ['seated']]);
    expect([await mails(ana), await mails(dee)]).toEqual([
      ['Your reservation has ended'],
      ['You have a seat'],
    ]);
    const csv = String(await forum.organiser.call('GET /sessions/:id/seats/export', at(session)));
    expect(csv).toContain(`"'=Dee",${dee.email},,Seated,`);
    expect(csv).toContain(`${cy.email},,Waiting,1`);
    expect(
      await forum.organiser.refusal('PUT /sessions/:id/seats/:email', of({ email: 'no@example.org' })),
    ).toEqual([404, 'not_found']);
    await editSession(forum, session, { capacity: null });
    expect(await places(cy)).toEqual(['seated']);
  });
});

describe('changes', () => {
  it('a cancellation tells people and frees their time, and a deletion ends the seats', async () => {
    const [[ana, ben], first, second] = [
      await people(2),
      await workshop('Knots', 1),
      await workshop('Sails', 1),
    ];
    await reserve(ana, first);
    await reserve(ben, second);
    await reserve(ana, second);
    await release(ben, second);
    await editSession(forum, first, { cancelled: true });
    expect(await places(ana)).toEqual(['seated', 'seated']);
    expect((await mails(ana)).sort()).toEqual([
      'A session that you reserved is cancelled',
      'You have a seat',
    ]);

    await reserve(ben, second);
    await forum.organiser.call('DELETE /sessions/:id', at(second));
    expect([await places(ana), await places(ben)]).toEqual([['seated'], []]);
    expect(await pushes(ben)).toContain('Session changed: Sails');
  });

  it('a move that makes seats overlap keeps both, and says so once', async () => {
    const [[ana], first, second] = [
      await people(1),
      await workshop('A', 1),
      await workshop('B', 1, { from: 120 }),
    ];
    await reserve(ana, first);
    await reserve(ana, second);
    await editSession(forum, second, { start: first.start });
    await editSession(forum, second, { end: first.end });
    expect(await places(ana)).toEqual(['seated', 'seated']);
    expect(await mails(ana)).toEqual(['Two of your seats now overlap']);
  });

  it('a lost group, a suspension and a deleted account each pass the seat on', async () => {
    const group = await forum.organiser.call('POST /groups', { body: { name: 'Delegation' } });
    const member = ({ email }: Person) => ({ params: { id: group.id, email } });
    const session = await workshop('Closed table', 1, { groupIds: [group.id] });
    const [ana, ben, cy, dee] = await people(4);
    for (const person of [ana, ben, cy, dee]) {
      await forum.organiser.call('PUT /groups/:id/members/:email', member(person));
      await reserve(person, session);
    }
    const holders = async () =>
      (await forum.organiser.call('GET /sessions/:id/seats', at(session))).map(({ userId, state }) => [
        userId,
        state,
      ]);

    await forum.organiser.call('DELETE /groups/:id/members/:email', member(ana));
    expect((await holders())[0]).toEqual([ben.id, 'seated']);
    expect(await pushes(ana)).toContain('no longer open to you');
    expect(await pushes(ana)).not.toContain('Closed table');
    await forum.organiser.call('PUT /desk/people/:id/suspension', at(ben));
    expect(await mails(ben)).toContain('Your reservation has ended');
    await cy.call('DELETE /me');
    expect(await holders()).toEqual([[dee.id, 'seated']]);

    const other = await forum.organiser.call('POST /groups', { body: { name: 'Press' } });
    await editSession(forum, session, { groupIds: [other.id] });
    expect(await holders()).toEqual([]);
  });

  it("a notice has the title in its reader's language, and is dropped for someone who has lost the session", async () => {
    const own = await ownForum({ push: true });
    const { organiser } = own;
    await organiser.call('PATCH /forum', { body: { locales: ['en', 'fr'] } });
    const group = await organiser.call('POST /groups', { body: { name: 'Delegation' } });
    const translations = { fr: { title: 'Fleuves' } };
    const session = await addSession(own, 'Rivers', { capacity: 5, groupIds: [group.id], translations });
    const [french, leaver] = (await own.addPeople(2)) as [Person, Person];
    await french.call('PATCH /me', { body: { locale: 'fr' } });
    for (const { email } of [french, leaver])
      await organiser.call('PUT /groups/:id/members/:email', { params: { id: group.id, email } });
    const registrationIds = await registrationIdsOf(own.ctx.db, [leaver.email]);
    const remove = [...registrationIds.values()].map((registrationId) => ({
      groupId: group.id,
      registrationId,
    }));

    // In one transaction, so that the notices still wait when the group is lost.
    await own.ctx.write(async (tx) => {
      await tellOfSeat(own.ctx, tx, 'promoted', session, [french.id, leaver.id]);
      await changeMembers(own.ctx, tx, { remove });
    });
    await own.ctx.outbox.flush();
    const mailsTo = ({ email }: Person) => own.mail.received.filter(({ to }) => to === email);
    expect(JSON.stringify(await own.pushesTo(french))).toContain('Fleuves');
    expect(JSON.stringify(mailsTo(french))).toContain('Fleuves');
    expect(JSON.stringify([await own.pushesTo(leaver), mailsTo(leaver)])).not.toContain('Rivers');
  });

  it('holding the programme back hides seats, and ends none', async () => {
    const group = await forum.organiser.call('POST /groups', { body: { name: 'Guests' } });
    const [[ana], session] = [await people(1), await workshop('Knots', 1)];
    const membership = { params: { id: group.id, email: ana.email } };
    await forum.organiser.call('PUT /groups/:id/members/:email', membership);
    await reserve(ana, session);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: false } });
    await forum.organiser.call('DELETE /groups/:id/members/:email', membership);
    const hidden = await places(ana);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: true } });
    expect([hidden, await places(ana)]).toEqual([[], ['seated']]);
  });
});
