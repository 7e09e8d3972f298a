import { describe, expect, it } from 'vitest';
import { HOUR } from '@core/types/limits/common';
import { addSession, editSession, PDF, star } from '../../../../test/support/agenda';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum({ push: true });
const on = ({ id }: { id: string }) => ({ params: { id } });
const add = (key: any, body: object): Promise<any> => forum.organiser.call(key, { body });
const read = (session: { id: string }) => forum.organiser.call('GET /sessions/:id', on(session));
const later = (time: string) => new Date(Date.parse(time) + HOUR).toISOString();

describe('links and files', () => {
  it("are changed by the session's own speakers, stay out of the list, and mark nothing as changed", async () => {
    const [speaker, other] = await forum.addPeople(2);
    const { id } = await add('POST /speakers', { name: 'Ada', email: speaker!.email });
    const session = await addSession(forum, 'Tides', { speakerIds: [id] });
    const link = { kind: 'slides', title: 'Deck', url: 'https://example.org/deck' };
    const put = { ...on(session), body: link as any };

    expect(await other!.refusal('PUT /sessions/:id/links', put)).toEqual([403, 'forbidden']);
    await speaker!.call('PUT /sessions/:id/links', { ...put, body: { url: link.url } });
    expect((await speaker!.call('PUT /sessions/:id/links', put)).links).toEqual([link]);
    await speaker!.call('POST /sessions/:id/files', { ...on(session), file: PDF });
    const { files } = await speaker!.call('POST /sessions/:id/files', { ...on(session), file: PDF });
    expect(files).toMatchObject([{ name: 'slides.pdf', size: PDF.content.length }]);

    expect(await read(session)).toEqual({ ...session, links: [link], files });
    expect(JSON.stringify(await other!.call('GET /sessions'))).not.toMatch(/example\.org|slides\.pdf/);
    expect(JSON.stringify(await other!.call('GET /sync', { query: { sessionTexts: '' } }))).toContain(
      link.url,
    );
    const removal = { ...on(session), query: { url: link.url } };
    expect((await speaker!.call('DELETE /sessions/:id/links', removal)).links).toEqual([]);
  });

  it.each([
    'javascript:alert(1)',
    'data:text/html,x',
    'ftp://example.org',
    'https://a.org@b.org',
    'https://',
    '/x',
  ])('refuses the address %s', async (url) => {
    const session = await addSession(forum, 'Tides');
    const answer = await forum.organiser.try('PUT /sessions/:id/links', { ...on(session), body: { url } });
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, ['url']]);
  });

  it('takes only PDF, and gives a file only through its own session, to those who see that', async () => {
    const [session, other, person] = [
      await addSession(forum, 'A'),
      await addSession(forum, 'B'),
      await forum.addPerson(),
    ];
    const html = { name: 'slides.pdf', content: Buffer.from('<html>') };
    expect(
      (await forum.organiser.try('POST /sessions/:id/files', { ...on(session), file: html })).status,
    ).toBe(422);
    const { files } = await forum.organiser.call('POST /sessions/:id/files', { ...on(session), file: PDF });
    const download = ({ id }: { id: string }) =>
      person.try('GET /sessions/:id/files/:fileId', { params: { id, fileId: files[0]!.id } });

    expect(String((await download(session)).body)).toBe(String(PDF.content));
    expect((await download(other)).status).toBe(404);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: false } });
    expect((await download(session)).status).toBe(404);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished: true } });
    await forum.organiser.call('DELETE /sessions/:id', on(session));
    expect((await download(session)).status).toBe(404);
  });
});

it('keeps chairs among the people of a session', async () => {
  const [ada, bo] = [
    (await add('POST /speakers', { name: 'Ada' })).id,
    (await add('POST /speakers', { name: 'Bo' })).id,
  ];
  const panel = await addSession(forum, 'Ports', { speakerIds: [ada], chairIds: [bo] });
  expect(panel).toMatchObject({ speakerIds: [ada, bo], chairIds: [bo] });
  expect(await editSession(forum, panel, { speakerIds: [bo, ada] })).toMatchObject({ chairIds: [bo] });
  expect(await editSession(forum, panel, { chairIds: [ada] })).toMatchObject({
    speakerIds: [bo, ada],
    chairIds: [ada],
  });
  await forum.organiser.call('DELETE /speakers/:id', on({ id: ada }));
  expect(await read(panel)).toMatchObject({ speakerIds: [bo], chairIds: [] });
});

it('gives sessions the name and the base of their own type', async () => {
  const shuttle = await add('POST /session-types', { name: 'Shuttle', basedOn: 'break' });
  const session = await addSession(forum, 'To the port', { ownTypeId: shuttle.id });
  expect(session).toMatchObject({ type: 'break', typeName: 'Shuttle', liveEnabled: false });
  expect(await forum.organiser.refusal('POST /session-types', { body: { name: 'shuttle' } })).toEqual([
    409,
    'type_name_taken',
  ]);
  expect(await forum.organiser.refusal('DELETE /session-types/:id', on(shuttle))).toEqual([
    409,
    'type_in_use',
  ]);

  const body = { name: 'Tour', basedOn: 'workshop', translations: { fr: { name: 'Visite' } } } as const;
  await forum.organiser.call('PATCH /session-types/:id', { ...on(shuttle), body });
  const listed = (await forum.organiser.call('GET /sessions')).find(({ id }) => id === session.id);
  expect(listed).toMatchObject({
    type: 'workshop',
    typeName: 'Tour',
    translations: { fr: { typeName: 'Visite' } },
  });
  expect(await editSession(forum, session, { type: 'workshop' })).toMatchObject({ typeName: 'Tour' });
  expect(await editSession(forum, session, { type: 'talk' })).toMatchObject({
    type: 'talk',
    ownTypeId: null,
  });
  await forum.organiser.call('DELETE /session-types/:id', on(shuttle));
  const stale = { ...on(session), body: { ownTypeId: shuttle.id } };
  expect(await forum.organiser.refusal('PATCH /sessions/:id', stale)).toEqual([400, 'invalid']);
});

it('changes several sessions as previewed, once, with one push', async () => {
  const fan = await forum.addPerson();
  const both = [await addSession(forum, 'One'), await addSession(forum, 'Two', { from: 120 })];
  for (const session of both) await star(fan, session);
  const sessions = both.map(({ id, start, end }) => ({ id, start: later(start), end: later(end) }));
  const preview = () =>
    forum.organiser.call('PATCH /sessions', { query: { dryRun: 'true' }, body: { sessions } });
  const apply = (fingerprint: string) =>
    forum.organiser.try('PATCH /sessions', { body: { sessions, fingerprint } });

  const stale = await preview();
  expect(stale).toMatchObject({ notified: 1, changes: [{ title: 'One' }, { title: 'Two' }] });
  await editSession(forum, both[1]!, { track: 'Water' });
  expect((await apply(stale.fingerprint)).body.error).toBe('preview_changed');
  expect((await read(both[0]!)).start).toBe(both[0]!.start);

  const { fingerprint } = await preview();
  expect((await apply(fingerprint)).body.changes).toHaveLength(2);
  expect((await apply(fingerprint)).body.changes).toEqual([]);
  expect((await read(both[1]!)).start).toBe(sessions[1]!.start);
  expect(await forum.pushesTo(fan)).toHaveLength(1);
});
