import { describe, expect, it } from 'vitest';
import { addSession, editSession, star } from '../../../../test/support/agenda';
import { addTalk, agree, listMeetingPoints, MEETING_FORUM } from '../../../../test/support/meetings';
import { ownForum, useForum } from '../../../../test/support/use-forum';

describe('Running late', () => {
  const forum = useForum({ push: true, now: '2027-05-04T08:10:00Z' });
  const delay = (body: object, dryRun = false) =>
    forum.organiser.try('POST /delays', { query: { dryRun }, body: { minutes: 20, ...body } });
  const undo = (id: string) => forum.organiser.try('POST /delays/:id/undo', { params: { id } });
  const times = async (roomId: string) =>
    (await forum.organiser.call('GET /sessions'))
      .filter((s: any) => s.roomId === roomId)
      .map((s: any) => `${s.start.slice(11, 16)}-${s.end.slice(11, 16)}`);
  const at = (start: string, end: string, day = '04') => ({
    start: `2027-05-${day}T${start}:00Z`,
    end: `2027-05-${day}T${end}:00Z`,
  });

  let halls = 0;
  async function roomWithDay(fields = {}) {
    const { id: roomId } = await forum.organiser.call('POST /rooms', { body: { name: `Hall ${++halls}` } });
    const add = (title: string, more: object) => addSession(forum, title, { roomId, ...more });
    await add('Earlier', at('07:00', '07:45'));
    const late = await add('Late', at('08:00', '08:45'));
    const next = await add('Next', { ...at('09:00', '09:45'), ...fields });
    await add('Cancelled', { ...at('10:00', '10:45'), cancelled: true });
    await add('Tomorrow', at('07:00', '07:45', '05'));
    return { roomId, late, next };
  }

  it("previews without a change, moves the rest of the room's day with one push each, and undoes it", async () => {
    const { roomId, late, next } = await roomWithDay();
    const before = await times(roomId);
    const fan = await forum.addPerson();
    for (const session of [late, next]) await star(fan, session);
    const request = { sessionId: late.id, mode: 'overrun' };

    const { body: preview } = await delay(request, true);
    expect(preview).toMatchObject({
      id: null,
      bookmarkers: 1,
      moves: [{ title: 'Late' }, { title: 'Next' }],
    });
    expect(await times(roomId)).toEqual(before);

    const taps = await Promise.all([1, 2, 3].map(() => delay({ ...request, version: preview.version })));
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect(await times(roomId)).toEqual([
      '07:00-07:45',
      '08:00-09:05',
      '09:20-10:05',
      '10:00-10:45',
      '07:00-07:45',
    ]);
    expect(await forum.pushesTo(fan)).toHaveLength(1);

    const [{ id }] = await forum.organiser.call('GET /delays');
    for (let again = 0; again < 2; again++) expect((await undo(id)).status).toBe(204);
    expect(await times(roomId)).toEqual(before);
  });

  it('applies a preview once, and not at all if a session that follows has changed', async () => {
    const { roomId, late, next } = await roomWithDay();
    const request = { sessionId: late.id, mode: 'shift', minutes: 15 };
    const previewed = async () => ({
      ...request,
      fingerprint: (await delay(request, true)).body.fingerprint,
    });
    const stale = await previewed();
    await editSession(forum, next, at('09:05', '09:45'));
    expect((await delay(stale)).body.error).toBe('preview_changed');

    const fresh = await previewed();
    const taps = await Promise.all([delay(fresh), delay(fresh)]);
    expect(taps.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:15-09:00', '09:20-10:00']);
    expect((await delay({ ...request, sessionId: next.id }, true)).body.recent).toMatchObject([
      { summary: '“Late” starts 15 min later, with 1 session after it.' },
    ]);
  });

  it('applies a resent delay once, and refuses it with other minutes', async () => {
    const { roomId, late } = await roomWithDay();
    const request = { sessionId: late.id, mode: 'shift', minutes: 15, clientId: 'a-delay-sent-twice' };
    const [first, second] = await Promise.all([delay(request), delay(request)]);
    expect(second.body).toMatchObject({ id: first.body.id, moves: first.body.moves, recent: [] });
    expect((await delay({ ...request, minutes: 30 })).body).toEqual({
      error: 'already_sent',
      message: 'This delay was already made: “Late” starts 15 min later, with 1 session after it.',
    });
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:15-09:00', '09:15-10:00']);
  });

  it('moves the night after a session that ends at midnight, and not the next day', async () => {
    const { roomId } = await roomWithDay();
    const party = await addSession(forum, 'Party', { roomId, ...at('20:00', '22:00') });
    await addSession(forum, 'Afterwards', { roomId, ...at('22:30', '23:30') });
    const { body } = await delay({ sessionId: party.id, mode: 'overrun' });
    expect(body.moves.map(({ title }: any) => title)).toEqual(['Party', 'Afterwards']);
  });

  it('undoes all but a session that was retimed by hand since, and names it', async () => {
    const { roomId, late, next } = await roomWithDay();
    const { id } = (await delay({ sessionId: late.id, mode: 'shift' })).body;
    await editSession(forum, next, at('09:30', '09:50'));
    expect((await undo(id)).status).toBe(204);
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:00-08:45', '09:30-09:50']);
    expect(await forum.organiser.call('GET /delays')).toContainEqual(
      expect.objectContaining({ id, undone: true, leftAlone: ['Next'] }),
    );
  });

  it('says that nobody is told while the agenda is held back', async () => {
    const { late } = await roomWithDay();
    await star(await forum.addPerson(), late);
    const publish = (agendaPublished: boolean) =>
      forum.organiser.call('PATCH /forum', { body: { agendaPublished } });
    await publish(false);
    const { body } = await delay({ sessionId: late.id, mode: 'shift' }, true);
    await publish(true);
    expect(body).toMatchObject({ heldBack: true, bookmarkers: 0 });
  });

  it('extends alone or shifts whole, and undoes only in reverse order', async () => {
    const { roomId, late, next } = await roomWithDay();
    const extended = await delay({ sessionId: late.id, mode: 'extend', minutes: 5 });
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:00-08:50', '09:00-09:45']);
    const shifted = await delay({ sessionId: late.id, mode: 'shift' });
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:20-09:10', '09:20-10:05']);

    expect((await undo(extended.body.id)).status).toBe(409);
    await editSession(forum, next, { title: 'Retitled since' });
    for (const { body } of [shifted, extended]) await undo(body.id);
    expect((await times(roomId)).slice(1, 3)).toEqual(['08:00-08:45', '09:00-09:45']);
    for (const minutes of [0, -5, 2.5, 241])
      expect((await delay({ sessionId: late.id, mode: 'shift', minutes })).status).toBe(400);
  });
});

it('tells a speaker whose meeting now clashes, and no other', async () => {
  const forum = await ownForum({ ...MEETING_FORUM, push: true });
  await listMeetingPoints(forum);
  const [speaker, guest] = await forum.addPeople(2);
  const talk = await addTalk(forum, speaker!, 'Tides', '10:00', '10:45');
  await agree(guest!, speaker!, '11:00');
  const delay = (minutes: number) =>
    forum.organiser.call('POST /delays', { body: { sessionId: talk.id, mode: 'shift', minutes } });
  const told = () =>
    forum.mail.received.filter(({ subject }) => subject.includes('clashes')).map(({ to }) => to);

  const counts = [await delay(15), await delay(5), await delay(5)].map(
    (outcome) => outcome.speakersWithMeetings,
  );
  expect(counts).toEqual([0, 1, 0]);
  await expect.poll(told).toEqual([speaker!.email]);
  expect((await forum.pushesTo(speaker!)).filter(({ title }) => title.includes('clashes'))).toHaveLength(1);
});
