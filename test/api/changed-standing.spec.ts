// What must hold across features when a person's account, role or token changes.
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import type { Person } from '../support/forum';
import { say } from '../support/live';
import { invite, listMeetingPoints, MEETING_FORUM } from '../support/meetings';
import { Scene, SCENE_TIME } from '../support/scene';
import { signInParts } from '../support/smtp';
import { ownForum, useForum } from '../support/use-forum';

const forum = useForum({ now: SCENE_TIME });

async function startAfresh(person: Person) {
  await person.call('DELETE /me');
  return forum.signIn(person.email);
}

const suspend = ({ id }: Person, by = forum.organiser) =>
  by.call('PUT /desk/people/:id/suspension', { params: { id } });

it('counts one report from a person who keeps deleting their account', async () => {
  const scene = await Scene.create(forum);
  const { id } = await scene.message();
  let reporter = await scene.person();
  for (let round = 0; round < 3; round++) {
    await reporter.call('POST /messages/:id/report', { params: { id } });
    reporter = await startAfresh(reporter);
  }
  const desk = await scene.host.call('GET /live/:sessionId/desk', { params: { sessionId: scene.sessionId } });
  expect(desk.toReview).toMatchObject([{ id, state: 'visible', reportCount: 1 }]);
});

it('keeps a mute, and the wait after a decline, for a person who deletes their account and returns', async () => {
  const { host, owner, sessionId } = await Scene.create(forum);
  const before = await forum.addPerson();
  await host.call('PUT /live/:sessionId/mutes/:userId', { params: { sessionId, userId: before.id } });
  const connect = { body: { toUserId: owner.id } };
  const { id } = await before.call('POST /connections', connect);
  await owner.call('POST /connections/:id/decline', { params: { id } });

  const after = await startAfresh(before);
  const socket = await after.connect();
  expect.soft(await say(socket, sessionId, 'Back again')).toMatchObject({ error: 'muted' });
  expect.soft(await after.refusal('POST /connections', connect)).toEqual([429, 'cooldown']);
  await host.call('DELETE /live/:sessionId/mutes/:userId', { params: { sessionId, userId: after.id } });
  expect(await say(socket, sessionId, 'Sorry')).toEqual({ ok: true });
});

it('stops the pushes to a lost phone when its owner signs out everywhere', async () => {
  const person = await forum.addPerson();
  const { pushAlias } = await person.call('GET /me');
  await person.call('POST /auth/sign-out', { body: { everywhere: true } });
  expect((await (await forum.signIn(person.email)).call('GET /me')).pushAlias).not.toBe(pushAlias);
});

it("gives a door volunteer no speaker's powers through a sign-in shown at the desk", async () => {
  const [volunteer, guest] = [await forum.addPerson({ doorVolunteer: true }), await forum.addPerson()];
  const showSignIn = () => volunteer.try('POST /desk/people/:id/sign-in', { params: { id: guest.id } });
  const { link, code } = (await showSignIn()).body;
  const { token } = signInParts(`${link} ${code}`);
  const kept = forum.client((await forum.nobody.call('POST /auth/verify', { body: { token } })).accessToken);

  // A speaker with no session yet moderates whichever they are put on later.
  await forum.organiser.call('POST /speakers', { body: { name: 'Guest', email: guest.email } });
  expect.soft(await kept.refusal('GET /me')).toEqual([401, 'unauthorized']);
  expect((await showSignIn()).status).toBe(403);
});

it('shows a hidden person as a speaker only once the agenda is published', async () => {
  const [speaker, viewer] = [await forum.addPerson({ directoryVisible: false }), await forum.addPerson()];
  await forum.organiser.call('POST /speakers', { body: { name: 'Surprise guest', email: speaker.email } });
  for (const agendaPublished of [false, true]) {
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished } });
    const { status } = await viewer.try('GET /users/:id', { params: { id: speaker.id } });
    expect(status).toBe(agendaPublished ? 200 : 404);
  }
});

it('gives no speaker badge for a link to a held-back agenda, on any card or filter', async () => {
  const own = await ownForum(MEETING_FORUM);
  await listMeetingPoints(own);
  const [guest, viewer] = [await own.addPerson(), await own.addPerson()];
  const byRole = await own.addPerson({ role: 'speaker' });
  await own.organiser.call('POST /speakers', { body: { name: 'Surprise guest', email: guest.email } });
  await guest.call('POST /connections', { body: { toUserId: viewer.id } });
  await invite(guest, viewer, '10:00');
  const speakersFor = async (person: Person) =>
    (await person.call('GET /users', { query: { filter: 'speakers' } })).items
      .map(({ id }: any) => id)
      .sort();

  for (const agendaPublished of [false, true]) {
    await own.organiser.call('PATCH /forum', { body: { agendaPublished } });
    const cards = [
      await viewer.call('GET /users/:id', { params: { id: guest.id } }),
      (await viewer.call('GET /users')).items.find(({ id }: any) => id === guest.id),
      (await viewer.call('GET /connections'))[0].person,
      (await viewer.call('GET /meetings'))[0].person,
    ];
    expect(cards).toMatchObject(Array(4).fill({ id: guest.id, speaker: agendaPublished }));
    const both = [guest.id, byRole.id].sort();
    expect(await speakersFor(viewer)).toEqual(agendaPublished ? both : [byRole.id]);
    expect(await speakersFor(own.organiser)).toEqual(both);
  }
});

it('dismisses a socket whose token ends while it is connecting', async () => {
  const own = await ownForum();
  const person = await own.addPerson();
  own.ctx.realtime.io.use((_socket, next) => void suspend(person, own.organiser).then(() => next()));
  const socket = await person.connect();
  await expect.poll(() => socket.connected, { timeout: 5000 }).toBe(false);
});

it('refuses a request that was opened before a suspension and finished after it', async () => {
  const person = await forum.addPerson({ role: 'organiser' });
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'application/json' };
  const sending = request(`${forum.url}/api/announcements`, { method: 'POST', headers });
  await new Promise((sent) => sending.write('{"title":', sent));
  await person.call('GET /me');
  await suspend(person);
  const [response] = await once(sending.end('"I am still here"}'), 'response');
  expect(response.resume().statusCode).toBe(401);
});

it('holds the limits on questions that one person sends at the same moment', async () => {
  const { owner, moderator, sessionId } = await Scene.create(forum);
  const askAtOnce = (person: Person, clientId?: string) =>
    Promise.all(
      Array.from({ length: 30 }, () =>
        person.try('POST /questions', { body: { sessionId, text: 'Why?', clientId } }),
      ),
    );
  expect.soft((await askAtOnce(owner)).filter(({ status }) => status === 201)).toHaveLength(20);
  const resent = await askAtOnce(moderator, 'same');
  expect(new Set(resent.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
});
