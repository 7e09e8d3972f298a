// A send whose answer was lost comes again. It must happen once, and never succeed while other content is kept.
import { describe, expect, it } from 'vitest';
import { contract } from '@core/types/contract';
import type { Endpoint } from '@core/types/endpoint';
import type { Person } from '../support/forum';
import { joined, review } from '../support/live';
import { at, invite, listMeetingPoints, MEETING_FORUM, on } from '../support/meetings';
import { resendableCalls, type SendName, SENDS, type SendScene, sendScene, textsFor } from '../support/sends';
import { useForum } from '../support/use-forum';

const forum = useForum(MEETING_FORUM);

/** Resolves to `ok` or the code of the refusal. */
async function send(name: SendName, scene: SendScene, text: string, clientId: string) {
  const input = await SENDS[name].input(scene, text);
  const body = { ...((input as any).body as object), clientId };
  if (name === 'chat:send') {
    const socket = await joined(scene.sender, scene.sessionId);
    return (await socket.emitWithAck(name, body)).error ?? 'ok';
  }
  const answer = await scene.sender.try(name, { ...input, body });
  return answer.status < 300 ? 'ok' : `${answer.body.error}`;
}

const arrived = async (person: Person, clientId: string) =>
  (await person.call('POST /sends/settle', { body: { clientId } })).arrived;

it('the table holds every resendable call, and every create is resendable or harmless to repeat', () => {
  expect(Object.keys(SENDS).sort()).toEqual(resendableCalls().sort());
  const others = Object.entries<Endpoint>(contract).filter(
    ([name, { status }]) => status && !(name in SENDS),
  );
  expect(others.map(([name]) => name).sort()).toEqual([
    // Each of these replaces or finds the one before.
    'POST /assistants',
    'POST /auth/codes',
    'POST /auth/link',
    'POST /connections',
    'POST /desk/people/:id/assistants',
    'POST /me/calendar-feed',
    'POST /setup',
    'POST /sources',
    'POST /unavailable-times',
  ]);
});

it('naming an assistant or marking a time again finds the first, and mails and logs nothing more', async () => {
  const { organiser } = forum;
  const [guest, aide, deputy] = [await forum.addPerson(), await forum.addPerson(), await forum.addPerson()];
  const calls = [
    () => guest.call('POST /assistants', { body: { userId: aide.id } }),
    () => organiser.call('POST /desk/people/:id/assistants', on(guest, { email: deputy.email })),
    () => guest.call('POST /unavailable-times', { body: { start: at('18:00'), end: at('19:00') } }),
  ];
  for (const call of calls) {
    const [first, racing] = await Promise.all([call(), call()]);
    expect([racing, await call()]).toEqual([first, first]);
  }
  expect((await guest.call('GET /assistants')).assistants).toHaveLength(2);
  expect(await guest.call('GET /unavailable-times')).toHaveLength(1);
  expect(JSON.stringify(await organiser.call('GET /log')).match(/assistant\.named/g)).toHaveLength(1);
  await forum.ctx.outbox.flush();
  const mails = forum.mail.received.map((mail) => JSON.stringify(mail));
  expect(mails.filter((mail) => mail.includes(guest.email) && mail.includes('assistant'))).toHaveLength(2);
});

describe.each(Object.keys(SENDS) as SendName[])('%s', (name) => {
  it('happens once for racing copies, and applies or refuses a change', async () => {
    const scene = await sendScene(forum);
    const { first, second, held } = textsFor(name, scene);
    const { changed } = SENDS[name];
    expect(await Promise.all([1, 2, 3].map(() => send(name, scene, first, 'one')))).toEqual([
      'ok',
      'ok',
      'ok',
    ]);
    expect(await held()).toEqual([first]);
    expect(await arrived(scene.sender, 'one')).toBe(true);
    expect(await arrived(scene.other, 'one')).toBe(false);

    expect(await send(name, scene, second, 'one')).toBe(changed === 'refused' ? 'already_sent' : 'ok');
    expect(await held()).toEqual([changed === 'applied' ? second : first]);
    expect(await send(name, scene, first, 'one')).toBe('ok');
    expect(await held()).toEqual([first]);
  });

  it('cannot arrive after its sender was told that it had not', async () => {
    const scene = await sendScene(forum);
    const { first, held } = textsFor(name, scene);
    expect(await arrived(scene.sender, 'late')).toBe(false);
    expect(await send(name, scene, first, 'late')).toBe('send_closed');
    expect(await held()).toEqual([]);
  });
});

it('a send that races the question about it either arrives or never does', async () => {
  const scene = await sendScene(forum);
  for (let round = 0; round < 15; round++) {
    const { first, held } = textsFor('POST /rooms', scene);
    const pause = new Promise((resolve) => setTimeout(resolve, round / 2));
    const [, told] = await Promise.all([
      send('POST /rooms', scene, first, first),
      pause.then(() => arrived(scene.sender, first)),
    ]);
    expect(await held()).toEqual(told ? [first] : []);
  }
});

it("an unchanged resend keeps someone else's edit, and revives nothing", async () => {
  const { sender } = await sendScene(forum);
  const body = { name: 'Attic', clientId: 'room' };
  const room = await sender.call('POST /rooms', { body });
  await forum.organiser.call('PATCH /rooms/:id', on(room, { name: 'Loft' }));
  expect(await sender.call('POST /rooms', { body })).toMatchObject({ id: room.id, name: 'Loft' });
  await forum.organiser.call('DELETE /rooms/:id', on(room));
  expect((await sender.try('POST /rooms', { body })).status).toBe(404);
});

it('a question becomes anonymous while it awaits review, and afterwards says how it went out', async () => {
  const { other, sessionId } = await sendScene(forum);
  const ask = (clientId: string, anonymous: boolean, text = 'Why?') =>
    other.try('POST /questions', { body: { sessionId, text, anonymous, clientId } });
  const { body: named } = await ask('one', false);
  expect((await ask('one', true)).body).toMatchObject({ id: named.id, anonymous: true });

  const { body: reworded } = await ask('one', true, 'Why not?');
  await expect(review(forum.organiser, named, 'approved')).rejects.toThrow('404');
  await review(forum.organiser, reworded, 'approved');
  const reader = await forum.addPerson();
  const published = await reader.call('GET /questions', { query: { sessionId } });
  expect(published).toMatchObject([{ text: 'Why not?', anonymous: true }]);
  expect(JSON.stringify(published)).not.toContain(other.id);

  await review(forum.organiser, (await ask('two', false)).body, 'approved');
  expect(await ask('two', true)).toMatchObject({
    status: 409,
    body: {
      error: 'already_sent',
      message: expect.stringContaining('“Why?” was already sent with your name'),
    },
  });
});

it('a meeting request takes new terms until it has been seen', async () => {
  const [ana, ben] = [await forum.addPerson(), await forum.addPerson()];
  await listMeetingPoints(forum);
  const first = await invite(ana, ben, '10:00', { clientId: 'one', note: 'Old' });
  const changed = { durationMin: 15, meetingPoint: 'Terrace', note: null };
  await invite(ana, ben, '12:00', { clientId: 'one', ...changed });
  const [request, ...others] = await ben.call('GET /meetings');
  expect([request, others]).toMatchObject([{ id: first.id, ...changed }, []]);

  await ben.call('POST /meetings/seen', { body: { upTo: request.updatedAt } });
  await expect(invite(ana, ben, '13:00', { clientId: 'one' })).rejects.toThrow(
    'already sent for Wed 7 May, 12:00, 15 minutes, at Terrace, with no note',
  );
});

it('a resend cannot take back the push or the publication of an announcement', async () => {
  const post = (rest: object) =>
    forum.organiser.try('POST /announcements', { body: { title: 'Doors', clientId: 'post', ...rest } });
  await post({ pushed: true });
  expect((await post({ pushed: false })).body.message).toBe('“Doors” was already published and pushed.');
  expect((await post({ pushed: true, publishedAt: '2031-05-08T09:00:00Z' })).body.error).toBe('already_sent');
});

it('receipts hold no text, and go with the account', async () => {
  const { other, sessionId } = await sendScene(forum);
  await other.call('POST /questions', { body: { sessionId, text: 'Secret?', clientId: 'private-id' } });
  const receipts = () =>
    forum.ctx.db.selectFrom('sendReceipts').selectAll().where('userId', '=', other.id).execute();
  expect(await receipts()).toHaveLength(1);
  expect(JSON.stringify(await receipts())).not.toMatch(/Secret|private-id/);
  await other.call('DELETE /me');
  expect(await receipts()).toEqual([]);
});
