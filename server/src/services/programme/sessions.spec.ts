import { describe, expect, it } from 'vitest';
import { AGENDA_LIMITS } from '@core/types/limits/agenda';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { addSession, editSession, star } from '../../../../test/support/agenda';
import { ownForum, useForum } from '../../../../test/support/use-forum';
import { newId } from '../../lib/crypto/ids';
import { insertBookmarks } from './bookmarks.queries';
import { changeSessions } from './session-changes.service';
import { FULL_HALL } from './sessions.service';

const later = (time: string, by = HOUR) => new Date(Date.parse(time) + by).toISOString();

describe('sessions', () => {
  const forum = useForum({ push: true });
  const byId = ({ id }: { id: string }) => ({ params: { id } });

  it('fills in defaults, keeps long text out of the list, and follows the clock', async () => {
    const talk = await addSession(forum, 'Tides', { from: -5, description: 'Long text' });
    const lunch = await addSession(forum, 'Lunch', { type: 'break' });
    expect(talk).toMatchObject({ status: 'live', liveEnabled: true, roomId: null, speakerIds: [] });
    expect(lunch).toMatchObject({ status: 'scheduled', liveEnabled: false });
    expect(JSON.stringify(await forum.organiser.call('GET /sessions'))).not.toContain('Long text');
    expect((await forum.organiser.call('GET /sessions/:id', byId(talk))).description).toBe('Long text');
    expect((await editSession(forum, talk, { status: 'cancelled' })).status).toBe('cancelled');
    expect((await editSession(forum, talk, { cancelled: false })).status).toBe('live');
  });

  it('refuses bad input beside its field, and changes nothing', async () => {
    const session = await addSession(forum, 'Sound');
    for (const [field, body] of Object.entries({
      end: { start: session.end },
      title: { title: ' ' },
      roomId: { title: 'Lost', roomId: 'nowhere' },
      speakerIds: { speakerIds: ['nobody'] },
      start: { start: '2027-05-04 09:30' },
    })) {
      const answer = await forum.organiser.try('PATCH /sessions/:id', { ...byId(session), body });
      expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, [field]]);
    }
    expect(await forum.organiser.call('GET /sessions/:id', byId(session))).toEqual(session);
    expect(await forum.organiser.refusal('PATCH /sessions/:id', byId({ id: 'gone' }))).toEqual([
      404,
      'not_found',
    ]);
    expect(await (await forum.addPerson()).refusal('DELETE /sessions/:id', byId(session))).toEqual([
      403,
      'forbidden',
    ]);
  });

  it('sends open apps the rows, pushes only time, room and status, and ignores a save that changes nothing', async () => {
    const [fan, other] = await forum.addPeople(2);
    const session = await addSession(forum, 'Ferries');
    await star(fan!, session);
    const socket = await other!.connect();

    expect(
      await editSession(forum, session, { title: 'Ferries', start: session.start, speakerIds: [] }),
    ).toEqual(session);
    const retitled = await editSession(forum, session, { title: 'Night ferries' });
    expect(retitled.updatedAt > session.updatedAt).toBe(true);
    expect(await forum.pushesTo(fan!)).toEqual([]);

    const moved = await editSession(forum, session, { start: later(session.start), end: later(session.end) });
    expect(moved.edits.map((edit: any) => edit.was)).toEqual([
      { title: 'Ferries' },
      { start: session.start, end: session.end },
    ]);
    await expect
      .poll(() => socket.events('session:changed').map((event) => event.sessions[0].start))
      .toEqual([session.start, moved.start]);
    expect((await forum.pushesTo(fan!)).map(({ title }) => title)).toEqual([
      'Session changed: Night ferries',
    ]);
    expect(await forum.pushesTo(other!)).toEqual([]);
  });

  it('loses no edit to a race, and keeps the first value when it merges old edits', async () => {
    const session = await addSession(forum, 'Take 0');
    const edits = await Promise.all(
      Array.from({ length: 10 }, (_, take) => editSession(forum, session, { title: `Take ${take + 1}` })),
    );
    expect(new Set(edits.map(({ updatedAt }) => updatedAt)).size).toBe(10);
    const last = await forum.organiser.call('GET /sessions/:id', byId(session));
    expect([last.edits.length, last.edits[0].was.title]).toEqual([AGENDA_LIMITS.editsKept, 'Take 0']);
  });

  it('never lets the version seen go back or run ahead, and seeing adds no bookmark', async () => {
    const person = await forum.addPerson();
    const first = await addSession(forum, 'Draft');
    const second = await editSession(forum, first, { title: 'Final' });
    const params = { sessionId: first.id };
    expect(
      await person.refusal('PATCH /bookmarks/:sessionId', {
        params,
        body: { seenVersion: second.updatedAt },
      }),
    ).toEqual([404, 'not_found']);
    const queued = await star(person, first, { seenVersion: first.updatedAt });
    expect([queued.seenVersion, await star(person, first)]).toEqual([first.updatedAt, queued]);
    await person.call('PATCH /bookmarks/:sessionId', {
      params,
      body: { seenVersion: later(second.updatedAt) },
    });
    expect((await star(person, first, { seenVersion: first.updatedAt })).seenVersion).toBe(second.updatedAt);
    for (let again = 0; again < 2; again++) await person.call('DELETE /bookmarks/:sessionId', { params });
    expect(await person.call('GET /bookmarks')).toEqual([]);
  });

  it('a bookmarked session is removed: neither a crash nor silence', async () => {
    const fan = await forum.addPerson();
    const session = await addSession(forum, 'Doomed');
    await star(fan, session);
    const { sessions } = await fan.call('GET /sync', { query: { sessions: '' } });
    await forum.organiser.call('DELETE /sessions/:id', byId(session));

    expect((await fan.call('GET /sync', { query: { sessions: sessions.cursor } })).sessions).toMatchObject({
      rows: [],
      removed: [session.id],
    });
    expect((await forum.pushesTo(fan))[0]!.title).toContain('Doomed');
    expect(await fan.call('GET /bookmarks')).toEqual([]);
    expect(await fan.call('GET /lost-bookmarks')).toEqual([
      { sessionId: session.id, title: 'Doomed', start: session.start },
    ]);
    expect(await fan.refusal('PUT /bookmarks/:sessionId', { params: { sessionId: session.id } })).toEqual([
      404,
      'not_found',
    ]);
    await fan.call('DELETE /lost-bookmarks');
    expect(await fan.call('GET /lost-bookmarks')).toEqual([]);
  });

  it('deletes a session that a full hall has starred as it does any other', async () => {
    const own = await ownForum();
    const fans = await own.addPeople(FULL_HALL);
    const session = await addSession(own, 'Keynote');
    const starred = { sessionId: session.id, createdAt: 0, seenVersion: 0 };
    await own.ctx.write((tx) =>
      insertBookmarks(
        tx,
        fans.map(({ id }) => ({ ...starred, userId: id })),
      ),
    );
    const socket = await fans[0]!.connect();

    await own.organiser.call('DELETE /sessions/:id', byId(session));

    await expect.poll(() => socket.events('session:changed')).toMatchObject([{ removed: [session.id] }]);
    expect(await fans.at(-1)!.call('GET /bookmarks')).toEqual([]);
    expect(await fans.at(-1)!.call('GET /lost-bookmarks')).toMatchObject([{ title: 'Keynote' }]);
    expect(await own.organiser.refusal('DELETE /sessions/:id', byId(session))).toEqual([404, 'not_found']);
  });

  it('hides a held-back agenda from participants on every route, event and push', async () => {
    const fan = await forum.addPerson();
    const speaker = await forum.organiser.call('POST /speakers', { body: { name: 'Plain' } });
    const session = await addSession(forum, 'Plain', { speakerIds: [speaker.id] });
    await star(fan, session);
    const [outside, inside] = await Promise.all([fan.connect(), forum.organiser.connect()]);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: false } });
    await editSession(forum, session, { title: 'Secret', description: 'Secret', end: later(session.end) });
    await forum.organiser.call('PATCH /speakers/:id', {
      ...byId(speaker),
      body: { name: 'Secret', bio: 'Secret' },
    });

    const query = { sessions: '', speakers: '', sessionTexts: '', speakerTexts: '' };
    const held = await fan.call('GET /sync', { query });
    for (const key of ['GET /sessions', 'GET /speakers', 'GET /bookmarks'] as const)
      expect(await fan.call(key)).toEqual([]);
    expect(await fan.refusal('GET /sessions/:id', byId(session))).toEqual([404, 'not_found']);
    expect(await fan.refusal('GET /speakers/:id', byId(speaker))).toEqual([404, 'not_found']);
    await expect.poll(() => inside.events('session:changed').length).toBe(1);
    await expect
      .poll(() => outside.events('sync:changed').flatMap(({ collections }) => collections))
      .toContain('speakers');
    expect(JSON.stringify([fan.answers, outside.received, await forum.pushesTo(fan)])).not.toContain(
      'Secret',
    );

    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: true } });
    const open = await fan.call('GET /sync', { query: { sessions: held.sessions.cursor } });
    expect(open.sessions.rows.map((row: any) => row.title)).toContain('Secret');
    expect(await fan.call('GET /bookmarks')).toHaveLength(1);
  });

  it('moves 1,500 sessions as one action: one push, and a refresh in place of the rows', async () => {
    const { ctx } = forum;
    const fan = await forum.addPerson();
    const start = forum.clock.now() + HOUR;
    const create = Array.from({ length: 1500 }, (_, n) => ({
      id: newId(),
      title: `No. ${n}`,
      type: 'talk' as const,
      start,
      end: start + HOUR,
    }));
    await ctx.write((tx) => changeSessions(ctx, tx, { create }));
    for (const session of [create[0]!, create[1499]!]) await star(fan, session);
    const socket = await fan.connect();

    const { revised } = await ctx.write((tx) =>
      changeSessions(ctx, tx, { patch: create.map(({ id }) => ({ id, start: start + MINUTE })) }),
    );
    expect(revised).toHaveLength(1500);
    expect(await forum.pushesTo(fan)).toHaveLength(1);
    await expect
      .poll(() => socket.events('sync:changed').flatMap(({ collections }) => collections))
      .toContain('sessions');
    expect(socket.events('session:changed')).toEqual([]);
  });

  it('shortening the event strands no session', async () => {
    const session = await addSession(forum, 'Tomorrow', { from: 24 * 60 });
    const { startDate } = await forum.organiser.call('GET /forum');
    await forum.organiser.call('PATCH /forum', { body: { endDate: startDate } });
    expect((await forum.organiser.call('GET /sessions')).map(({ id }: any) => id)).toContain(session.id);
    expect((await editSession(forum, session, { title: 'Still editable' })).start).toBe(session.start);
  });

  it('keeps a room that is in use', async () => {
    const room = await forum.organiser.call('POST /rooms', { body: { name: 'Hall' } });
    const session = await addSession(forum, 'In the hall', { roomId: room.id });
    expect(await forum.organiser.refusal('DELETE /rooms/:id', byId(room))).toEqual([409, 'room_in_use']);
    expect((await editSession(forum, session, { roomId: null })).edits[0].was).toEqual({ roomName: 'Hall' });
    await forum.organiser.call('DELETE /rooms/:id', byId(room));
    expect(await forum.organiser.call('GET /rooms')).toEqual([]);
  });

  it("lays a linked person's photo and bio over the speaker's, and shows nobody the address", async () => {
    const { default: sharp } = await import('sharp');
    const file = {
      name: 'a.png',
      content: await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    };
    const [person, reader] = await forum.addPeople(2, () => ({ directoryVisible: false }));
    const speaker = await forum.organiser.call('POST /speakers', {
      body: { name: 'Dr Quay', bio: 'From the organisers' },
    });
    const link = (email: string | null) =>
      forum.organiser.try('PATCH /speakers/:id', { ...byId(speaker), body: { email } });
    const shown = () => reader!.call('GET /speakers/:id', byId(speaker));
    const { photoUrl } = await forum.organiser.call('PUT /speakers/:id/photo', { ...byId(speaker), file });

    expect((await link('stranger@example.org')).body.fields).toHaveProperty('email');
    await link(person!.email);
    expect(await shown()).toMatchObject({ userId: person!.id, bio: 'From the organisers', photoUrl });
    const { speakerTexts } = await reader!.call('GET /sync', { query: { speakerTexts: '', speakers: '' } });
    await person!.call('PATCH /me', { body: { bio: 'My own words' } });
    const me = await person!.call('PUT /me/photo', { file });
    expect(await shown()).toMatchObject({ bio: 'My own words', photoUrl: me.photoUrl });
    const delta = await reader!.call('GET /sync', { query: { speakerTexts: speakerTexts.cursor } });
    expect(delta.speakerTexts.rows).toEqual([{ id: speaker.id, bio: 'My own words' }]);
    expect(JSON.stringify(reader!.answers)).not.toContain(person!.email);

    const session = await addSession(forum, 'By Dr Quay', { speakerIds: [speaker.id, speaker.id] });
    expect(session.speakerIds).toEqual([speaker.id]);
    await forum.organiser.call('DELETE /speakers/:id', byId(speaker));
    expect(await reader!.call('GET /sessions/:id', byId(session))).toMatchObject({
      speakerIds: [],
      edits: [{ was: { speakers: true } }],
    });
  });
});
