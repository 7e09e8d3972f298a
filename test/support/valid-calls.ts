import type { ClientEventContract } from '@core/types/contract';
import type { Access } from '@core/types/endpoint';
import { issueSetupLink } from '../../server/src/services/runtime/setup.service';
import type { Input } from './client';
import type { Person } from './forum';
import { frabSchedule } from './frab-schedule';
import { programmeCalls } from './programme-calls';
import { MEETING_CALLS } from './meeting-calls';
import { newAddress, PICTURE, type Scene, SCENE_FORUM, SCENE_TIME } from './scene';
import { signInCookies } from './sign-in-cookies';
import { linkOwnAddress, ownAddress } from './sources';
import { signInParts } from './smtp';
import { PARTNER_CALLS } from './partners';
import type { CallName, Prepare } from './call-types';

export type { CallName, Prepare };

type Calls = Partial<Record<CallName, Prepare>>;
type Make = (scene: Scene, caller: Person) => Promise<{ id: string }>;

const plain = (...names: CallName[]): Calls => Object.fromEntries(names.map((name) => [name, () => ({})]));
const sending =
  (input: Input): Prepare =>
  () =>
    input;
/** A call on a new object. */
const on =
  (make: Make, input: Input = {}): Prepare =>
  async (scene, caller) => ({ ...input, params: { id: (await make(scene, caller)).id } });
const inSession =
  (part: keyof Input, input: Input = {}): Prepare =>
  ({ sessionId }) => ({ ...input, [part]: { ...(input[part] as object), sessionId } });

const file = { file: PICTURE };
const times = { start: SCENE_TIME, end: '2027-05-04T09:00:00Z' };
const pollDraft = { question: 'Which?', options: [{ text: 'A' }, { text: 'B' }] };

const person: Make = (scene) => scene.person();
const session: Make = (scene) => scene.session();
let rooms = 0;
const newRoom = () => ({ name: `Hall ${++rooms}` });
const room: Make = (scene) => scene.add('POST /rooms', newRoom());
const newGroup = () => ({ name: `Group ${++rooms}` });
const group: Make = (scene) => scene.add('POST /groups', newGroup());
const groupMember: Prepare = async (scene, caller) => ({
  params: { id: (await group(scene, caller)).id, email: (await scene.person()).email },
});
const speaker: Make = (scene) => scene.add('POST /speakers', { name: 'Ada' });
const floor: Make = (scene) => scene.add('POST /floors', { name: 'Ground' });
const page: Make = (scene) => scene.add('POST /essentials', { title: 'Wi-Fi', body: 'Open' });
const announcement: Make = (scene) => scene.add('POST /announcements', { title: 'News' });
const draft: Make = (scene) => scene.draftPoll();
const approved: Make = (scene) => scene.approvedQuestion();
const message: Make = (scene) => scene.message();
const requestToOwner: Make = (scene) => scene.connectionRequestTo(scene.owner);
const delayOf = async (scene: Scene) => ({
  sessionId: (await scene.session()).id,
  mode: 'extend',
  minutes: 5,
});
const muteOf: Prepare = async (scene) => ({
  params: { sessionId: scene.sessionId, userId: (await scene.person()).id },
});
const blockOf: Prepare = async (scene) => ({ params: { userId: (await scene.person()).id } });

const ended: Make = (scene) => scene.session({ start: '2027-05-04T06:00:00Z', end: '2027-05-04T07:00:00Z' });
const meetingWithOwner: Make = async (scene) =>
  (await scene.person()).call('POST /meetings', { body: { ...scene.freeSlot(), inviteeId: scene.owner.id } });

const bookable: Make = (scene) => scene.session({ capacity: 1 });
const seatOf: Prepare = async (scene, caller) => ({
  params: { id: (await bookable(scene, caller)).id, email: (await scene.person()).email },
});

const anyone: Calls = {
  ...plain('GET /config', 'GET /health', 'GET /ready', 'GET /openapi.json'),
  'POST /auth/link/status': async (scene) => ({ body: { email: (await scene.person()).email } }),
  'POST /auth/link': async (scene) => ({ body: { email: (await scene.person()).email } }),
};

const holderOfLink: Calls = {
  async 'POST /auth/verify'(scene) {
    const params = { id: (await scene.person()).id };
    const { link, code } = await scene.host.call('POST /desk/people/:id/sign-in', { params });
    return { body: { token: signInParts(`${link} ${code}`).token } };
  },
  'POST /auth/restore': async (scene) => ({ headers: { cookie: await signInCookies(await scene.person()) } }),
  async 'POST /setup'({ forum }) {
    const token = (await issueSetupLink(forum.ctx)).split('=')[1];
    return { body: { ...SCENE_FORUM, organiserEmail: newAddress(), token } };
  },
  async 'GET /calendars/:secret/my-day.ics'({ owner }) {
    return { params: { secret: (await owner.call('POST /me/calendar-feed')).url.split('/').at(-2) } };
  },
  async 'GET /images/:id'(scene) {
    const { photoUrl } = await (await scene.person()).call('PUT /me/photo', file);
    return { params: { id: photoUrl.split('/').at(-1) } };
  },
};

const signedIn: Calls = {
  ...programmeCalls.user,
  ...MEETING_CALLS.user,
  ...plain('GET /seats', 'GET /conversations'),
  // The scene's sessions all overlap, so the caller swaps any earlier seat.
  async 'PUT /sessions/:id/seat'(scene, caller) {
    const params = { id: (await bookable(scene, caller)).id };
    return { params, body: { giveUp: (await caller.call('GET /seats')).map(({ sessionId }) => sessionId) } };
  },
  'DELETE /sessions/:id/seat': on(bookable),
  'seats:watch': ({ sessionId }) => ({ body: { sessionIds: [sessionId] } }),
  'GET /direct-messages': ({ owner }) => ({ query: { withUserId: owner.id } }),
  'POST /direct-messages': async (scene, caller) => ({
    body: { toUserId: (await scene.contactOf(caller)).id, text: 'Hello' },
  }),
  'POST /direct-messages/read': ({ owner }) => ({ body: { withUserId: owner.id, upTo: 1 } }),
  ...PARTNER_CALLS.user,
  ...plain('POST /auth/codes'),
  ...plain('GET /suggestions', 'GET /directory/facets'),
  'GET /auth/codes/:id': on(({ owner }) => owner.call('POST /auth/codes')),
  ...plain('GET /me', 'DELETE /me', 'DELETE /me/photo', 'GET /me/export', 'POST /auth/sign-out'),
  ...plain('GET /forum', 'GET /sessions', 'GET /rooms', 'GET /speakers', 'GET /floors', 'GET /essentials'),
  ...plain('GET /bookmarks', 'GET /lost-bookmarks', 'DELETE /lost-bookmarks', 'GET /announcements'),
  ...plain('GET /users', 'GET /connections', 'GET /blocks', 'GET /me/badge', 'POST /me/badge/renew'),
  ...plain('GET /push/key', 'DELETE /push/device', 'GET /moderation/mine', 'leave', 'queue:unwatch'),
  ...plain('PUT /auth/cookie', 'GET /meetings', 'GET /me/calendar', 'GET /ratings/mine'),
  ...plain('GET /me/calendar-feed', 'POST /me/calendar-feed', 'DELETE /me/calendar-feed'),
  'PUT /sessions/:id/rating': on(ended, { body: { stars: 4 } }),
  'DELETE /sessions/:id/rating': on(ended),
  'GET /meetings/slots': ({ moderator, owner }, caller) => ({
    query: { inviteeId: (caller === owner ? moderator : owner).id },
  }),
  'POST /meetings': async (scene) => ({
    body: { ...scene.freeSlot(), inviteeId: (await scene.person()).id },
  }),
  'POST /meetings/seen': sending({ body: { upTo: SCENE_TIME } }),
  'PATCH /me': sending({ body: { bio: 'Hello' } }),
  'PUT /me/photo': sending(file),
  'PUT /push/device': sending({ body: { channel: 'native' } }),
  'GET /refresh': sending({ query: { forum: '', me: '', bookmarks: '', meetings: '' } }),
  'GET /sync': sending({ query: { sessions: '', announcements: '' } }),
  'GET /sessions/:id': ({ sessionId }) => ({ params: { id: sessionId } }),
  'GET /speakers/:id': on(speaker),
  'GET /announcements/:id': on(announcement),
  'PUT /bookmarks/:sessionId': inSession('params'),
  'DELETE /bookmarks/:sessionId': inSession('params'),
  async 'PATCH /bookmarks/:sessionId'({ sessionId }, caller) {
    await caller.call('PUT /bookmarks/:sessionId', { params: { sessionId } });
    return { params: { sessionId }, body: { seenVersion: SCENE_TIME } };
  },
  'GET /live/:sessionId': inSession('params'),
  'GET /live/:sessionId/me': inSession('params'),
  'GET /messages': inSession('query'),
  'GET /polls': inSession('query'),
  'GET /questions': inSession('query'),
  'GET /polls/:id': on((scene) => scene.openPoll()),
  async 'PUT /polls/:id/vote'(scene) {
    const { id, options } = await scene.openPoll();
    return { params: { id }, body: { optionId: options[0].id } };
  },
  'POST /sends/settle': sending({ body: { clientId: 'never-sent' } }),
  'POST /questions': inSession('body', { body: { text: 'Why?' } }),
  'POST /questions/:id/report': on(approved),
  'PUT /questions/:id/upvote': on(approved),
  'DELETE /questions/:id/upvote': on(approved),
  'POST /messages/:id/report': on(message),
  join: inSession('body'),
  'desk:unwatch': inSession('body'),
  'chat:send'({ forum, sessionId }) {
    forum.clock.advance(5000);
    return { body: { sessionId, text: 'Hello' } };
  },
  'GET /users/:id': on(person),
  'GET /users/:id/vcard': on((scene, caller) => scene.contactOf(caller)),
  'POST /users/:id/report': on(person, { body: { reason: 'spam' } }),
  'POST /connections': async (scene) => ({ body: { toUserId: (await scene.person()).id } }),
  'PUT /blocks/:userId': blockOf,
  'DELETE /blocks/:userId': blockOf,
  'POST /badges/scan': async ({ owner }) => ({
    body: { code: /[\w-]+$/.exec((await owner.call('GET /me/badge')).link)![0] },
  }),
};

const owner: Calls = {
  ...programmeCalls.owner,
  ...MEETING_CALLS.owner,
  ...PARTNER_CALLS.owner,
  'DELETE /messages/:id': on((scene) => scene.message(scene.owner)),
  'DELETE /questions/:id': on((scene) => scene.question(scene.owner)),
  'POST /connections/:id/accept': on(requestToOwner),
  'POST /connections/:id/decline': on(requestToOwner),
  'DELETE /connections/:id': on(requestToOwner),
  'POST /meetings/:id/accept': on(meetingWithOwner),
  'POST /meetings/:id/decline': on(meetingWithOwner),
  'POST /meetings/:id/cancel': on(meetingWithOwner),
  'GET /meetings/:id/slots': on(meetingWithOwner),
  'POST /meetings/:id/propose': (scene, caller) =>
    on(meetingWithOwner, { body: scene.freeSlot() })(scene, caller),
};

const moderator: Calls = {
  'PATCH /live/:sessionId': inSession('params', { body: { chatPaused: false } }),
  'GET /live/:sessionId/desk': inSession('params'),
  'desk:watch': inSession('body'),
  'PUT /live/:sessionId/mutes/:userId': muteOf,
  'DELETE /live/:sessionId/mutes/:userId': muteOf,
  'POST /messages/:id/hide': on(message),
  'POST /messages/:id/restore': on(message),
  'POST /messages/:id/undo': on(message, {
    body: { before: { state: 'visible', needsReview: true, kept: false } },
  }),
  'PATCH /questions/:id': on((scene) => scene.question(), { body: { state: 'approved' } }),
  'POST /polls': inSession('body', { body: pollDraft }),
  'PATCH /polls/:id': on(draft, { body: pollDraft }),
  'DELETE /polls/:id': on(draft),
  'POST /polls/:id/open': on((scene) => scene.closeAllPolls().then(() => scene.draftPoll())),
  'POST /polls/:id/close': on((scene) => scene.openPoll()),
};

const desk: Calls = {
  'GET /desk/people': sending({ query: { q: 'person' } }),
  'GET /desk/people/:id': on(person),
  ...plain('POST /door/list', 'GET /door/sessions', 'GET /door/present'),
  'GET /door/sessions/:id': ({ sessionId }) => ({ params: { id: sessionId } }),
  'POST /door/check': ({ owner, sessionId }) => ({ body: { personId: owner.id, sessionId } }),
  async 'PUT /door/scans/:id'(scene) {
    const { id } = await scene.person();
    return { params: { id }, body: { personId: id, sessionId: scene.sessionId } };
  },
  'GET /printed-badges': ({ owner }) => ({ query: { personId: owner.id } }),
  'POST /printed-badges': ({ owner }) => ({ body: { personIds: [owner.id] } }),
  'POST /desk/people': () => ({ body: { email: newAddress() } }),
  'POST /desk/people/:id/sign-in': on(person),
};

const organiser: Calls = {
  ...programmeCalls.organiser,
  ...MEETING_CALLS.organiser,
  'GET /sessions/:id/seats': on(bookable),
  'GET /sessions/:id/seats/export': on(bookable),
  'PUT /sessions/:id/seats/:email': seatOf,
  'DELETE /sessions/:id/seats/:email': seatOf,
  ...PARTNER_CALLS.organiser,
  ...plain('GET /participants', 'GET /invitations', 'POST /invitations', 'GET /log', 'GET /reviewers'),
  ...plain('GET /import/agenda/sources', 'GET /import/agenda/template', 'GET /import/speaker-links'),
  ...plain('GET /moderation/queue', 'GET /moderation/words', 'GET /moderators', 'queue:watch'),
  ...plain('GET /erasure', 'GET /delays', 'GET /person-reports', 'GET /announcements/scheduled'),
  'PATCH /forum': sending({ body: { accentColor: '#112233' } }),
  'PUT /forum/logo': sending(file),
  ...plain('DELETE /forum/logo', 'GET /overview'),
  'GET /ratings': inSession('query'),
  'GET /exports': sending({ query: { name: 'questions' } }),
  'POST /sessions': sending({ body: { title: 'Talk', type: 'talk', ...times } }),
  'PATCH /sessions/:id': on(session, { body: { title: 'Renamed' } }),
  'DELETE /sessions/:id': on(session),
  'POST /rooms': () => ({ body: newRoom() }),
  'PATCH /rooms/:id': async (scene, caller) => ({
    params: { id: (await room(scene, caller)).id },
    body: newRoom(),
  }),
  'DELETE /rooms/:id': on(room),
  'POST /speakers': sending({ body: { name: 'Ada' } }),
  'GET /speakers/:id/record': on(speaker),
  'PATCH /speakers/:id': on(speaker, { body: { name: 'Renamed' } }),
  'DELETE /speakers/:id': on(speaker),
  'PUT /speakers/:id/photo': on(speaker, file),
  'DELETE /speakers/:id/photo': on(speaker),
  'POST /forum/preview': () => ({ body: { timezone: 'Europe/Lisbon' } }),
  'POST /delays': async (scene) => ({ body: await delayOf(scene) }),
  'POST /delays/:id/undo': on(async (scene) => scene.add('POST /delays', await delayOf(scene))),
  'POST /import/agenda': sending({
    file: { name: 'schedule.xml', content: frabSchedule([{ id: 1, title: 'Talk', date: SCENE_TIME }]) },
  }),
  'POST /import/speaker-links': async (scene, caller) => ({
    body: { links: [{ speakerId: (await speaker(scene, caller)).id, email: (await scene.person()).email }] },
  }),
  'POST /import/participants': () => ({ file: { name: 'list.csv', content: `email\n${newAddress()}\n` } }),
  'PATCH /desk/people/:id': on(person, { body: { role: 'partner' } }),
  'PUT /desk/people/:id/suspension': on(person),
  'DELETE /desk/people/:id/suspension': on(person),
  'DELETE /desk/people/:id': on(person),
  'POST /desk/removals': async (scene) => ({ body: { ids: [(await scene.person()).id] } }),
  ...plain('GET /sources', 'GET /api-keys'),
  'POST /sources': ({ forum }) => ({ body: { kind: 'programme', url: ownAddress(forum) } }),
  'DELETE /sources/:id': on(linkOwnAddress),
  'POST /sources/:id/sync': on(linkOwnAddress),
  'PUT /sources/:id/pause': on(linkOwnAddress),
  'DELETE /sources/:id/pause': on(linkOwnAddress),
  'GET /sources/:id/file': on(linkOwnAddress),
  'POST /sources/:id/review': on(linkOwnAddress, { body: { keepEdits: [] } }),
  'GET /sources/:id/cancelled': on(linkOwnAddress),
  'POST /sources/:id/keep': on(linkOwnAddress, { body: { ids: ['none'] } }),
  'POST /api-keys': sending({ body: { name: 'Shop' } }),
  'DELETE /api-keys/:id': on(async (scene) => {
    const [issued] = await scene.host.call('GET /api-keys');
    return issued ?? scene.add('POST /api-keys', { name: 'Shop' });
  }),
  'POST /reviewers': sending({ body: { label: 'Store', days: 7 } }),
  'DELETE /reviewers/:id': on(async (scene) => {
    const [issued] = await scene.host.call('GET /reviewers');
    return issued ?? scene.add('POST /reviewers', { label: 'Store', days: 7 });
  }),
  'POST /person-reports/reopen': async () => ({ body: { ids: ['none'], outcome: 'dismissed' } }),
  'POST /person-reports/handle': async (scene) => ({
    body: { ids: [(await scene.personReport()).id], outcome: 'warned' },
  }),
  async 'POST /erasure'(scene) {
    await scene.add('PATCH /forum', { startDate: '2027-05-01', endDate: '2027-05-02' });
    return { body: { forumName: SCENE_FORUM.name } };
  },
  'PUT /moderation/words': sending({ body: { words: ['spoiler'] } }),
  'POST /moderators': async (scene) => ({ body: { email: (await scene.person()).email, track: 'Rivers' } }),
  'DELETE /moderators/:id': on(async (scene) =>
    scene.add('POST /moderators', { email: (await scene.person()).email, track: 'Rivers' }),
  ),
  'GET /live/:sessionId/stage-links': inSession('params'),
  'POST /live/:sessionId/stage-links': inSession('params'),
  'DELETE /stage-links/:id': on(async (scene) =>
    scene.host.call('POST /live/:sessionId/stage-links', {
      params: { sessionId: (await scene.session()).id },
    }),
  ),
  'POST /announcements': sending({ body: { title: 'News' } }),
  'POST /announcements/with-image': sending({ body: { title: 'News' }, ...file }),
  'PATCH /announcements/:id': on(announcement, { body: { title: 'Renamed' } }),
  'DELETE /announcements/:id': on(announcement),
  'PUT /announcements/:id/image': on(announcement, file),
  'DELETE /announcements/:id/image': on(announcement),
  'POST /essentials': sending({ body: { title: 'Wi-Fi', body: 'Open' } }),
  'PUT /essentials/order': async (scene, caller) => ({ body: { ids: [(await page(scene, caller)).id] } }),
  'PATCH /essentials/:id': on(page, { body: { title: 'Renamed' } }),
  'DELETE /essentials/:id': on(page),
  ...plain('GET /groups'),
  'POST /groups': () => ({ body: newGroup() }),
  'PATCH /groups/:id': on(group, { body: { badge: true } }),
  'GET /groups/:id': on(group),
  'DELETE /groups/:id': on(group),
  'GET /groups/:id/members': on(group, { query: { q: 'a' } }),
  'POST /groups/:id/members': on(group, { body: { add: ['nobody@example.org'] } }),
  'PUT /groups/:id/members/:email': groupMember,
  'DELETE /groups/:id/members/:email': groupMember,
  'POST /floors': sending({ body: { name: 'Ground' } }),
  'PUT /floors/order': async (scene, caller) => ({ body: { ids: [(await floor(scene, caller)).id] } }),
  'PATCH /floors/:id': on(floor, { body: { name: 'Renamed' } }),
  'PUT /floors/:id/image': on(floor, file),
  'DELETE /floors/:id': on(floor),
};

const BY_ACCESS: Record<Access, Calls> = {
  ...{ public: anyone, link: holderOfLink, user: signedIn },
  ...{ owner, moderator, desk, organiser },
};

/** Every endpoint and event. Who may call each is stated here a second time, so that a slip in the contract shows. */
export const VALID_CALLS = Object.entries(BY_ACCESS).flatMap(([access, calls]) =>
  Object.entries(calls).map(([name, prepare]) => ({
    name: name as CallName,
    access: access as Access,
    prepare,
  })),
);

/** These end their caller's token. */
export const ENDS_SIGN_IN: CallName[] = ['POST /auth/sign-out', 'DELETE /me', 'POST /erasure'];

export const isEvent = (name: CallName): name is keyof ClientEventContract => !name.includes(' ');
