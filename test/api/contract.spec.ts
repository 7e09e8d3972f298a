// What users' scripts depend on, as such a script sees it: the command, fetch and socket.io-client.
// It uses none of the project's types, so renaming something on both sides fails here.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { io, type Socket } from 'socket.io-client';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { runCommand, startServerProcess } from '../support/command';
import { startOneSignal } from '../support/onesignal';
import { createDatabase } from '../support/postgres';
import { signInParts, startSmtp } from '../support/smtp';

const [MINUTE, DAY] = [60_000, 86_400_000];
const at = (offset: number) => new Date(Date.now() + offset).toISOString();
const day = (offset: number) => at(offset * DAY).slice(0, 10);
const id = expect.stringMatching(/^\S{16,}$/);
const time = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/);
const text = expect.any(String);
const refused = (status: number, error: unknown = text) => ({ status, body: { error, message: text } });

const folder = mkdtempSync(join(tmpdir(), 'conference-test-'));
const [mail, oneSignal] = await Promise.all([startSmtp(), startOneSignal()]);
const env: Record<string, string> = {
  DATA_DIR: folder,
  SMTP_URL: mail.url,
  MAIL_FROM: 'forum@example.org',
  ...oneSignal.env,
};
const sockets: Socket[] = [];
let server: Awaited<ReturnType<typeof startServerProcess>>;

function script(token?: string, user: any = {}) {
  async function send(method: string, path: string, body?: object) {
    const json = body && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: json ? JSON.stringify(body) : (body as FormData),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
    });
    return { status: response.status, body: JSON.parse((await response.text()) || 'null') };
  }
  async function ok(method: string, path: string, body?: object) {
    const answer = await send(method, path, body);
    expect(answer.status, `${method} ${path}: ${answer.body?.message}`).toBeLessThan(300);
    return answer.body;
  }
  async function listen(sessionId?: string) {
    const socket = io(server.url, { auth: { token }, forceNew: true });
    const heard: Record<string, any[]> = {};
    sockets.push(socket.onAny((name, event) => (heard[name] ??= []).push(event)));
    if (sessionId) expect(await socket.emitWithAck('join', { sessionId })).toEqual({ ok: true });
    else await new Promise<void>((connected) => socket.once('connect', connected));
    return { socket, last: (name: string) => expect.poll(() => heard[name]?.at(-1)) };
  }
  return { ...(user as { id: string }), send, ok, listen, get: (path: string) => ok('GET', path) };
}

function upload(content: string) {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  return form;
}

const nobody = script();
let [organiser, ann, ben, cem] = [nobody, nobody, nobody, nobody];

async function signIn(proof: object, displayName: string) {
  const answer = await nobody.ok('POST', '/auth/verify', proof);
  expect(answer).toMatchObject({
    accessToken: text,
    user: { id, email: text, role: text },
    firstSignIn: true,
  });
  const person = script(answer.accessToken, answer.user);
  expect(await person.ok('PATCH', '/me', { displayName })).toMatchObject({ id, displayName });
  return person;
}

async function mailedProof(email: string) {
  expect((await nobody.send('POST', '/auth/link', { email })).status).toBe(202);
  const letter = await mail.next(email);
  expect(letter.text).toContain(`:${server.port}/sign-in#token=`);
  return signInParts(letter.text);
}

const addSession = (start: number, details = {}) =>
  organiser.ok('POST', '/sessions', {
    ...{ title: 'Opening', type: 'keynote', start: at(start), end: at(start + 60 * MINUTE) },
    ...details,
  });

beforeAll(async () => {
  const postgres = process.env['TEST_DATABASE'] === 'postgres';
  if (postgres) env['DATABASE_URL'] = await createDatabase(process.env['TEST_DATABASE_URL']!);
  const options = `--name Forum --timezone UTC --start ${day(-1)} --end ${day(2)} --organiser olive@example.org`;
  expect((await runCommand(['init', ...options.split(' ')], env)).code).toBe(0);
  server = await startServerProcess(env);
  const { token } = signInParts((await runCommand(['sign-in', 'olive@example.org'], env)).output);
  organiser = await signIn({ token }, 'Olive');

  const list =
    'email,role\n Ann@Example.org ,\nBen <ben@example.org>,speaker\ncem@example.org,partner\nnonsense,\n';
  expect(await organiser.ok('POST', '/import/participants', upload(list))).toMatchObject({
    ...{ imported: 3, skipped: 1 },
    problems: [{ row: 5, reason: text }],
  });
  ann = await signIn({ token: (await mailedProof('ann@example.org')).token }, 'Ann');
  ben = await signIn({ email: 'ben@example.org', code: (await mailedProof('ben@example.org')).code }, 'Ben');
  cem = await signIn({ token: (await mailedProof('cem@example.org')).token }, 'Cem');
});

afterAll(async () => {
  for (const socket of sockets) socket.disconnect();
  await server.stop();
  await Promise.all([mail.stop(), oneSignal.stop()]);
  rmSync(folder, { recursive: true, force: true });
});

it('signs people in, and keeps the forum and its list', async () => {
  await nobody.get('/health');
  expect((await nobody.get('/openapi.json')).paths).toHaveProperty(['/api/polls/{id}/vote', 'put']);
  expect(await nobody.send('POST', '/auth/link', { email: 'who@example.org' })).toEqual({
    status: 403,
    body: { error: 'not_registered', message: 'Not registered for this forum' },
  });
  expect(await nobody.send('GET', '/me')).toMatchObject(refused(401));
  expect(await ann.send('GET', '/participants')).toMatchObject(refused(403));
  expect(await ann.send('GET', '/nothing')).toMatchObject(refused(404));

  const { token } = await mailedProof('ann@example.org');
  expect(await nobody.ok('POST', '/auth/verify', { token })).toMatchObject({ firstSignIn: false });
  expect(await nobody.send('POST', '/auth/verify', { token })).toMatchObject(refused(400));
  expect(await ann.get('/me')).toMatchObject({
    ...{ id, email: 'ann@example.org', role: 'participant', displayName: 'Ann', pushAlias: id },
    ...{ directoryVisible: true, pushEnabled: true, photoUrl: null, createdAt: time },
  });
  expect(await organiser.get('/participants')).toEqual([
    { email: 'ann@example.org', role: 'participant' },
    { email: 'ben@example.org', role: 'speaker' },
    { email: 'cem@example.org', role: 'partner' },
    { email: 'olive@example.org', role: 'organiser' },
  ]);
  await organiser.ok('PATCH', '/forum', { meetingPoints: ['Foyer'] });
  expect(await ann.get('/forum')).toMatchObject({
    ...{ id, name: 'Forum', timezone: 'UTC', meetingPoints: ['Foyer'] },
    ...{ startDate: day(-1), endDate: day(2) },
  });
});

it('imports and edits the agenda, and tells bookmarkers', async () => {
  const talk = (title: string, date: string) =>
    `<event id="1"><date>${date}T09:00:00Z</date><duration>00:30</duration><room>Hall</room><title>${title}</title>
     <abstract>Long text</abstract><persons><person>Ada</person></persons></event>`;
  const file = `<schedule><day><room>${talk('One', day(1))}${talk('Two', day(9))}</room></day></schedule>`;
  const counts = { added: 2, changed: 0, removed: 0, unchanged: 0, skipped: 0, problems: [] };
  expect(await organiser.ok('POST', '/import/agenda?dryRun=true', upload(file))).toMatchObject(counts);
  expect(await ann.get('/sessions')).toEqual([]);
  expect(await organiser.ok('POST', '/import/agenda', upload(file))).toMatchObject(counts);
  const [[room], [speaker], sessions] = await Promise.all(['/rooms', '/speakers', '/sessions'].map(ann.get));
  expect([room, speaker]).toMatchObject([
    { id, name: 'Hall' },
    { id, name: 'Ada' },
  ]);
  expect(sessions).toMatchObject([
    { title: 'One', roomId: room.id, speakerIds: [speaker.id] },
    { title: 'Two' },
  ]);
  expect(JSON.stringify(sessions)).not.toContain('Long text');

  const session = await addSession(30 * MINUTE, { description: 'Welcome', track: 'Main', roomId: room.id });
  expect(session).toMatchObject({
    ...{ id, title: 'Opening', description: 'Welcome', type: 'keynote', track: 'Main', roomId: room.id },
    ...{ start: time, end: time, speakerIds: [], liveEnabled: true, updatedAt: time, status: 'scheduled' },
  });
  for (const method of ['DELETE', 'PUT', 'PUT']) await ann.ok(method, `/bookmarks/${session.id}`);
  expect(await ann.get('/bookmarks')).toEqual([
    { userId: ann.id, sessionId: session.id, createdAt: time, seenVersion: session.updatedAt },
  ]);

  const { last } = await ann.listen();
  await organiser.ok('PATCH', `/sessions/${session.id}`, { status: 'cancelled' });
  await last('session:changed').toMatchObject({ sessions: [{ id: session.id, title: 'Opening' }] });
  expect(await ann.get('/sessions')).toContainEqual(expect.objectContaining({ status: 'cancelled' }));
  const { pushAlias } = await ann.get('/me');
  await expect
    .poll(() => oneSignal.shownTo(pushAlias))
    .toMatchObject([{ title: 'Session changed: Opening' }]);
});

it('runs polls, questions and the discussion', async () => {
  const { id: sessionId, status } = await addSession(-MINUTE);
  expect(status).toBe('live');
  const [hall, sender] = [await ben.listen(sessionId), await ann.listen(sessionId)];

  const draft = { sessionId, question: 'Which?', options: [{ text: 'A' }, { text: 'B' }, { text: 'C' }] };
  const [poll, second] = [
    await organiser.ok('POST', '/polls', draft),
    await organiser.ok('POST', '/polls', draft),
  ];
  expect(poll).toMatchObject({ ...draft, id, state: 'draft', options: [{ id }, { id }, { id }] });
  expect(await organiser.ok('POST', `/polls/${poll.id}/open`)).toMatchObject({
    state: 'open',
    openedAt: time,
  });
  expect(await organiser.send('POST', `/polls/${second.id}/open`)).toMatchObject(refused(409));
  const [a, b, c] = poll.options.map((option: any) => option.id);
  await ann.ok('PUT', `/polls/${poll.id}/vote`, { optionId: b });
  for (const voter of [ann, ben]) await voter.ok('PUT', `/polls/${poll.id}/vote`, { optionId: a });
  await cem.ok('PUT', `/polls/${poll.id}/vote`, { optionId: b });
  const counts = { [a]: 2, [b]: 1, [c]: 0 };
  await hall.last('poll:update').toEqual({ pollId: poll.id, counts });
  expect((await organiser.get(`/polls/${poll.id}`)).counts).toEqual(counts);
  expect(await organiser.ok('POST', `/polls/${poll.id}/close`)).toMatchObject({ state: 'closed' });

  const asked = { sessionId, text: 'Why?', anonymous: true };
  const question = await ann.ok('POST', '/questions', asked);
  expect(question).toMatchObject({ ...asked, id, state: 'pending', upvoteCount: 0, createdAt: time });
  expect(await ben.get(`/questions?sessionId=${sessionId}`)).toEqual([]);
  await organiser.ok('PATCH', `/questions/${question.id}`, { state: 'approved' });
  await hall.last('question:update').toMatchObject({ questions: [{ id: question.id, userId: null }] });
  for (const voter of [ben, ben, cem]) await voter.ok('PUT', `/questions/${question.id}/upvote`);
  await cem.ok('DELETE', `/questions/${question.id}/upvote`);
  expect(await ben.get(`/questions?sessionId=${sessionId}`)).toMatchObject([{ upvoteCount: 1 }]);

  const say = ({ socket }: typeof hall, clientId: string, room = sessionId) =>
    socket.emitWithAck('chat:send', { sessionId: room, text: 'Hello', clientId });
  expect(await Promise.all([say(sender, 'first'), say(sender, 'second')])).toMatchObject([
    { ok: true },
    { error: 'rate_limited' },
  ]);
  await hall.last('chat:message').toMatchObject({
    sessionId,
    messages: [{ id, sessionId, userId: ann.id, text: 'Hello', createdAt: time }],
  });
  const [message] = await ben.get(`/messages?sessionId=${sessionId}`);
  await organiser.ok('POST', `/messages/${message.id}/hide`);
  await hall.last('chat:hidden').toMatchObject({ sessionId });
  await organiser.ok('PUT', `/live/${sessionId}/mutes/${ben.id}`);
  await hall.last('muted').toMatchObject({ sessionId });
  expect(await say(hall, 'third')).toMatchObject({ error: 'muted' });
  expect(await say(hall, 'fourth', (await addSession(DAY)).id)).toMatchObject({ error: 'closed' });
  expect(await hall.socket.emitWithAck('leave')).toEqual({ ok: true });
});

it('finds and connects people', async () => {
  const found = await ann.get('/users?q=be');
  expect(found).toMatchObject({ items: [{ id: ben.id, displayName: 'Ben', role: 'speaker' }], next: null });
  expect(JSON.stringify(found)).not.toMatch(/pushAlias|@example/);

  const request = await ann.ok('POST', '/connections', { toUserId: ben.id });
  expect(request).toMatchObject({
    id,
    fromUserId: ann.id,
    toUserId: ben.id,
    state: 'pending',
    createdAt: time,
  });
  await ben.ok('POST', `/connections/${request.id}/accept`);
  expect(await ann.get('/connections')).toMatchObject([{ state: 'accepted', respondedAt: time }]);

  const declined = await ann.ok('POST', '/connections', { toUserId: cem.id });
  await cem.ok('POST', `/connections/${declined.id}/decline`);
  await ann.ok('DELETE', `/connections/${declined.id}`);
  expect(await ann.send('POST', '/connections', { toUserId: cem.id })).toMatchObject(refused(429));
});

it('arranges meetings', async () => {
  const slot = {
    inviteeId: cem.id,
    start: `${day(1)}T14:00:00.000Z`,
    durationMin: 30,
    meetingPoint: 'Foyer',
  };
  const first = await ann.ok('POST', '/meetings', { ...slot, note: 'Coffee?' });
  const second = await ben.ok('POST', '/meetings', slot);
  expect(first).toMatchObject({
    ...slot,
    id,
    requesterId: ann.id,
    note: 'Coffee?',
    state: 'pending',
    updatedAt: time,
  });
  await cem.ok('POST', `/meetings/${first.id}/accept`);
  expect(await cem.send('POST', `/meetings/${second.id}/accept`)).toEqual({
    status: 409,
    body: { error: 'slot_taken', message: 'This time is no longer free' },
  });
  await cem.ok('POST', `/meetings/${second.id}/decline`);
  await ann.ok('POST', `/meetings/${first.id}/cancel`);
  expect((await cem.get('/meetings')).map(({ state }: any) => state).sort()).toEqual([
    'cancelled',
    'declined',
  ]);
});

it('publishes announcements, floors and essentials', async () => {
  const { last } = await cem.listen();
  const news = { title: 'Lunch', body: 'In the foyer', pinned: true, pushed: true };
  const announcement = await organiser.ok('POST', '/announcements', news);
  expect(announcement).toMatchObject({ ...news, id, publishedAt: time });
  await last('announcement:new').toMatchObject(announcement);
  await organiser.ok('POST', '/announcements', { title: 'Later', body: '', pinned: false, pushed: false });
  expect(await cem.get('/announcements?limit=50')).toMatchObject([announcement, { title: 'Later' }]);
  const { pushAlias } = await cem.get('/me');
  await expect.poll(() => oneSignal.shownTo(pushAlias).map(({ title }) => title)).toContain('Lunch');

  await organiser.ok('POST', '/floors', { name: 'Ground' });
  await organiser.ok('POST', '/essentials', { title: 'Wi-Fi', body: 'Open' });
  expect(await cem.get('/floors')).toMatchObject([{ id, name: 'Ground', imageUrl: null, order: 0 }]);
  expect(await cem.get('/essentials')).toEqual([
    { id, title: 'Wi-Fi', body: 'Open', order: 0, groupIds: [] },
  ]);
});
