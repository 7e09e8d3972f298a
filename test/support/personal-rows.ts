import { DAY, MINUTE } from '@core/types/limits/common';
import { sendDueReminders } from '../../server/src/services/push/reminders.service';
import { setTicketCodes } from '../../server/src/services/registration/ticket-codes.service';
import { admit, printedCodeOf } from './door';
import type { Person } from './forum';
import { ask, say, voteFor } from './live';
import { assistedBy } from './meeting-calls';
import { PICTURE, type Scene } from './scene';
import { linkShop, Pretix } from './sources';
import { addPartner, scanBadge } from './partners';

interface Filling {
  scene: Scene;
  /** An organiser, so that they can do everything. */
  me: Person;
  /** A word that only this person writes. Put it into every text of theirs. */
  mark: string;
}

const at = ({ id }: { id: string }) => ({ params: { id } });
const inSession = ({ id }: { id: string }) => ({ params: { sessionId: id } });
const times = (start: number) => ({
  start: new Date(start).toISOString(),
  end: new Date(start + 30 * MINUTE).toISOString(),
});
const badgeOf = async (person: Person) => ({
  body: { code: (await person.call('GET /me/badge')).link.split('/').pop()! },
});

/** What a person does, through the API, to have a row in every personal table. A new table needs a step here. */
const STEPS: Record<string, (filling: Filling) => Promise<unknown>> = {
  async profile({ me, mark }) {
    await me.call('PATCH /me', { body: { displayName: `${mark} name`, title: mark, bio: `${mark} bio` } });
    await me.call('PUT /me/photo', { file: PICTURE });
    await me.call('PATCH /me', { body: { country: 'NO', link: `example.org/${mark}` } });
    await me.call('POST /auth/codes');
  },
  async pushes({ scene: { forum }, me }) {
    await forum.subscribe(me);
  },
  async listMapping({ me }) {
    const file = { name: 'list.csv', content: `email,notes\n${me.email},none\n` };
    await me.call('POST /import/participants', { file, body: { mapping: { columns: { notes: null } } } });
  },
  async sources({ scene: { forum }, me }) {
    await me.call('POST /api-keys', { body: { name: 'Registration' } });
    const shop = await new Pretix().start();
    shop.sell(me.email);
    const params = { id: (await linkShop(forum, shop)).id };
    await me.call('POST /sources/:id/sync', { params });
    await me.call('PUT /sources/:id/pause', { params });
    shop.stop();
  },
  async speaker({ scene, me }) {
    const csv = `title,start,end,speakers,speaker emails\nTides,2027-05-03 09:00,2027-05-03 10:00,Guest of honour,${me.email}`;
    await scene.host.call('POST /import/agenda', { file: { name: 'talks.csv', content: csv } });
    await scene.add('POST /speakers', { name: 'A speaker', email: me.email });
  },
  async bookmarks({ scene, me }) {
    const [soon, dropped] = [
      await scene.session(times(scene.forum.clock.now() + 11 * MINUTE)),
      await scene.session(),
    ];
    for (const session of [soon, dropped]) await me.call('PUT /bookmarks/:sessionId', inSession(session));
    await scene.host.call('DELETE /sessions/:id', at(dropped));
    scene.forum.clock.advance(2 * MINUTE);
    await sendDueReminders(scene.forum.ctx);
  },
  async ratings({ scene, me, mark }) {
    const ended = await scene.session(times(scene.forum.clock.now() - DAY));
    await me.call('PUT /sessions/:id/rating', {
      ...at(ended),
      body: { stars: 4, comment: `${mark} rating` },
    });
  },
  async groups({ scene, me }) {
    const { id } = await scene.add('POST /groups', { name: `Guests ${scene.forum.clock.now()}` });
    await scene.host.call('PUT /groups/:id/members/:email', { params: { id, email: me.email } });
  },
  moderating: ({ scene, me }) => scene.add('POST /moderators', { email: me.email, track: 'Rivers' }),
  votes: async ({ scene, me }) => voteFor(me, await scene.openPoll(), 0),
  async questions({ scene, me, mark }) {
    await ask(me, scene.sessionId, `${mark} question`, true);
    await me.call('PUT /questions/:id/upvote', at(await scene.approvedQuestion()));
  },
  async chat({ scene, me, mark }) {
    const { sessionId } = scene;
    await say(await me.connect(), sessionId, `${mark} message`);
    await me.call('POST /messages/:id/report', at(await scene.message()));
    const mute = (by: Person, { id }: Person) =>
      by.call('PUT /live/:sessionId/mutes/:userId', { params: { sessionId, userId: id } });
    await mute(me, await scene.person());
    await mute(scene.host, me);
  },
  async connections({ scene, me }) {
    await scene.contactOf(me);
    await scene.connectionRequestTo(await scene.person(), me);
  },
  seats: async ({ scene, me }) => me.call('PUT /sessions/:id/seat', at(await scene.session({ capacity: 1 }))),
  async directMessages({ scene, me, mark }) {
    const contact = await scene.contactOf(me);
    await me.call('POST /direct-messages', {
      body: { toUserId: contact.id, text: `${mark} hello`, clientId: 'hello' },
    });
    await contact.call('POST /direct-messages', { body: { toUserId: me.id, text: 'Hello to you' } });
  },
  async badges({ scene, me }) {
    await me.call('POST /badges/scan', await badgeOf(scene.owner));
    await (await scene.person()).call('POST /badges/scan', await badgeOf(me));
  },
  async door({ scene: { forum, host }, me, mark }) {
    await forum.ctx.write((tx) => setTicketCodes(tx, 'list', new Map([[me.email, [`${mark} ticket`]]])));
    await printedCodeOf(host, me.id);
    await admit(host, me.id);
  },
  async blocksAndReports({ scene, me, mark }) {
    const [pest, accuser] = [await scene.person(), await scene.person({ displayName: 'Secret Accuser' })];
    await me.call('POST /users/:id/report', {
      ...at(pest),
      body: { reason: 'spam', note: `${mark} report` },
    });
    await me.call('PUT /blocks/:userId', { params: { userId: pest.id } });
    await accuser.call('POST /users/:id/report', {
      ...at(me),
      body: { reason: 'profile', note: 'Secret note' },
    });
    await accuser.call('PUT /blocks/:userId', { params: { userId: me.id } });
  },
  async partners({ scene, me, mark }) {
    const [other, visitor] = [await scene.person(), await scene.person()];
    const [mine, theirs] = [await addPartner(scene.host, me), await addPartner(scene.host, other)];
    await scanBadge(me, mine, visitor, `${mark} note`);
    await scanBadge(other, theirs, me, `A note on ${mark}`);
    await me.call('PUT /partners/:id/consent', at(theirs));
    await me.call('PUT /partners/:id/visit', at(theirs));
  },
  async meetings({ scene, me, mark }) {
    const other = await scene.person();
    const body = { ...scene.freeSlot(), inviteeId: other.id, note: `${mark} meeting`, clientId: 'meeting' };
    await me.call('POST /meetings', { body });
    await other.call('POST /meetings', { body: { ...scene.freeSlot(), inviteeId: me.id } });
    await me.call('POST /me/calendar-feed');
  },
  async assistantsAndAreas({ scene, me }) {
    await me.call('POST /unavailable-times', { body: times(scene.forum.clock.now() - DAY) });
    await scene.add('POST /meeting-areas', {
      name: `Lounge ${scene.forum.clock.now()}`,
      tables: 1,
      hostEmails: [me.email],
    });
    const { person } = await assistedBy(scene, me);
    await me.call('POST /assistants', { body: { userId: person.id } });
    const body = { ...scene.freeSlot(), inviteeId: (await scene.person()).id };
    await me.call('POST /meetings', { body, query: { forUserId: person.id } });
  },
};

/** Someone with a corrected address, an earlier account, an invitation that failed, and all the steps above. */
export async function addFilledPerson(scene: Scene, mark: string): Promise<Person> {
  const { forum, host } = scene;
  const email = `filled${Buffer.from(mark).toString('hex')}@example.org`;
  const { id } = await host.call('POST /desk/people', { body: { email: email.replace('@', '.old@') } });
  await host.call('PATCH /desk/people/:id', { params: { id }, body: { email, role: 'organiser' } });
  forum.mail.refuse = () => 550;
  await host.call('POST /invitations', { body: { note: 'Welcome' } });
  await forum.ctx.outbox.flush();
  await (await forum.signIn(email)).call('DELETE /me');

  const me = await forum.signIn(email);
  for (const step of Object.values(STEPS)) await step({ scene, me, mark });
  await forum.ctx.outbox.flush();
  return me;
}
