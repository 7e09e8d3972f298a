import type { Page } from '@playwright/test';
import { PDF } from '../../support/agenda';
import type { Person } from '../../support/forum';
import { addOpenPoll, ask, draftPoll, review, say } from '../../support/live';
import { newAddress, PICTURE, type Scene } from '../../support/scene';
import { linkShop, Pretix } from '../../support/sources';
import type { Screen } from './screens';
import { PARTNER_ROWS } from './partner-rows';

export interface RowCase {
  /** The templates that it covers, as `listsWithActions` names them. */
  lists: string[];
  /** Makes one row that shows `name`. */
  add: (scene: Scene, name: string) => Promise<any>;
  /** The organiser opens it, unless `byOwner`. */
  screen: (scene: Scene, rows: any[]) => Screen;
  byOwner?: true;
  /** Brings the rows into view. */
  reveal?: (page: Page) => Promise<unknown>;
  control: RegExp;
  role?: 'radio';
  /** One tap sends one such request, opens one dialog or sheet, or takes one row out of a form, or picks one of its suggestions. */
  does: RegExp | 'opens' | 'removes' | 'picks';
  /** Takes the row away from elsewhere. Only a list that follows the server has this. */
  decide?: (scene: Scene, row: any) => Promise<unknown>;
  /** The list is not held under the pointer; its rows only ignore taps when they move. */
  moves?: true;
}

const named = (scene: Scene, displayName: string) => scene.person({ displayName });
const on = ({ id }: { id: string }) => ({ params: { id } });
const desk =
  (...taps: string[]) =>
  (scene: Scene): Screen => [`/manage/moderate/${scene.sessionId}`, ...taps];
const room =
  (part: string) =>
  (scene: Scene): Screen => [`/live/room/${scene.sessionId}`, part];
const at =
  (...screen: Screen) =>
  () =>
    screen;

const materials = (scene: Scene): Screen => [`/agenda/session-materials/${scene.sessionId}`];

const question = async (scene: Scene, name: string) => ask(await scene.person(), scene.sessionId, name);
const approved = async (scene: Scene, name: string) =>
  review(scene.host, await question(scene, name), 'approved');
const hideQuestion = (scene: Scene, row: any) => review(scene.moderator, row, 'hidden');
const message = async (scene: Scene, name: string) => scene.message(await named(scene, name));
const hideMessage = (scene: Scene, row: any) => scene.moderator.call('POST /messages/:id/hide', on(row));
const muteOf = ({ sessionId }: Scene, { id }: Person) => ({ params: { sessionId, userId: id } });

let shop: Promise<Pretix> | undefined;

async function cancelledTicket(scene: Scene, name: string) {
  const pretix = await (shop ??= new Pretix().start());
  pretix.sell((await scene.host.call('POST /desk/people', { body: { email: newAddress(), name } })).email, {
    state: 'cancelled',
  });
  return scene.host.call('POST /sources/:id/sync', on(await linkShop(scene.forum, pretix)));
}

async function held(scene: Scene, name: string) {
  const { host, sessionId } = scene;
  await host.call('PUT /moderation/words', { body: { words: ['row'] } });
  await say(await (await scene.person()).connect(), sessionId, name);
  const { toReview } = await host.call('GET /live/:sessionId/desk', { params: { sessionId } });
  return toReview.find(({ text }: any) => text === name);
}

/** Something that a new person sends to the owner. */
const fromSomeone =
  (send: (scene: Scene, from: Person) => Promise<any>) => async (scene: Scene, name: string) => {
    const from = await named(scene, name);
    return { ...(await send(scene, from)), from };
  };

async function speakersOfSession(scene: Scene, name: string) {
  const speaker = await scene.add('POST /speakers', { name });
  const speakerIds = (await scene.host.call('GET /speakers')).map(({ id }: any) => id);
  await scene.host.call('PATCH /sessions/:id', { params: { id: scene.sessionId }, body: { speakerIds } });
  return speaker;
}

async function pinned(scene: Scene, name: string) {
  const floor =
    (await scene.host.call('GET /floors'))[0] ?? (await scene.add('POST /floors', { name: 'Ground' }));
  await scene.host.call('PUT /floors/:id/image', { ...on(floor), file: PICTURE });
  return scene.add('POST /rooms', { name, floorId: floor.id, x: Number(name.at(-1)) / 5 + 0.1, y: 0.5 });
}

const moderation: Record<string, RowCase> = {
  'Approve on the moderation screen': {
    lists: ['question-moderation.component question', 'question-case.component button'],
    ...{ add: question, screen: desk('Questions'), decide: hideQuestion },
    ...{ control: /^Approve$/, does: /PATCH .*questions/ },
  },
  'Put on stage in the queue': {
    lists: ['queue.page question'],
    ...{ add: question, screen: at('/manage/moderation'), decide: hideQuestion },
    ...{ control: /^Put on stage$/, does: /PATCH .*live/ },
  },
  'Show in the queue': {
    lists: ['queue.page message'],
    ...{ add: held, screen: at('/manage/moderation'), decide: hideMessage },
    ...{ control: /^Show$/, does: /restore$/ },
  },
  'Show on the moderation screen': {
    lists: ['discussion-moderation.component message 2'],
    ...{ add: held, screen: desk('Discussion', 'To review'), decide: hideMessage },
    ...{ control: /^Show$/, does: /restore$/ },
  },
  'Hide in the running discussion': {
    lists: ['discussion-moderation.component message'],
    ...{ add: message, screen: desk('Discussion'), decide: hideMessage },
    ...{ control: /^Hide message/, does: /hide$/ },
  },
  Unmute: {
    lists: ['discussion-moderation.component mute'],
    async add(scene, name) {
      const person = await named(scene, name);
      await scene.host.call('PUT /live/:sessionId/mutes/:userId', muteOf(scene, person));
      return person;
    },
    decide: (scene, row) => scene.moderator.call('DELETE /live/:sessionId/mutes/:userId', muteOf(scene, row)),
    ...{ screen: desk('Discussion', 'Muted'), control: /^Unmute/, does: /mutes/ },
  },
  'Open poll': {
    lists: ['poll-moderation.component poll'],
    add: (scene, name) => draftPoll(scene.host, scene.sessionId, name),
    decide: (scene, row) => scene.moderator.call('DELETE /polls/:id', on(row)),
    ...{ screen: desk('Poll'), control: /^Open poll$/, does: /polls.*(open|close)$/ },
  },
  'Remove an option of a poll': {
    lists: ['poll-form.sheet option'],
    add: (scene, name) => draftPoll(scene.host, scene.sessionId, name, ['A', 'B', 'C', 'D', 'E']),
    ...{ screen: desk('Poll', 'Edit'), control: /^Remove option/, does: 'removes' },
  },
  'Revoke a stage link': {
    lists: ['stage-links.sheet link'],
    add: ({ host, sessionId }) => host.call('POST /live/:sessionId/stage-links', { params: { sessionId } }),
    ...{ screen: desk('Stage screen'), control: /^Revoke$/, does: 'opens' },
  },
};

const takingPart: Record<string, RowCase> = {
  'Report a direct message': {
    lists: ['conversation.page message'],
    async add({ moderator, owner }, text) {
      const { id } = (await moderator.try('POST /connections', { body: { toUserId: owner.id } })).body;
      if (id) await owner.call('POST /connections/:id/accept', on({ id }));
      return moderator.call('POST /direct-messages', { body: { toUserId: owner.id, text } });
    },
    screen: ({ moderator }) => [`/people/messages/${moderator.id}`],
    ...{ control: /^Report or block ./, does: 'opens' },
  },
  Vote: {
    lists: ['ballot.component option'],
    add: (scene) => scene.openPoll(),
    decide: (scene) => scene.closeAllPolls().then(() => addOpenPoll(scene.host, scene.sessionId)),
    ...{ screen: room('Poll'), role: 'radio', control: /^A/, does: /vote$/, moves: true },
  },
  Upvote: {
    lists: ['questions.component question'],
    ...{ add: approved, screen: room('Questions'), decide: hideQuestion },
    ...{ control: /^Upvote/, does: /PUT .*upvote$/ },
  },
  'Report a message': {
    lists: ['discussion.component message'],
    ...{ add: message, screen: room('Discussion'), decide: hideMessage },
    ...{ control: /^Report message/, does: 'opens' },
  },
  'Accept a connection': {
    lists: ['requests.page request'],
    add: fromSomeone((scene, from) => scene.connectionRequestTo(scene.owner, from)),
    decide: (_scene, row) => row.from.call('DELETE /connections/:id', on(row)),
    ...{ screen: at('/people/requests'), control: /^Accept$/, does: /connections/ },
  },
  'Withdraw a request': {
    lists: ['requests.page request 2'],
    add: fromSomeone((scene, to) => scene.connectionRequestTo(to, scene.owner)),
    decide: (_scene, row) => row.from.call('POST /connections/:id/decline', on(row)),
    ...{ screen: at('/people/requests'), control: /^Withdraw/, does: /connections/ },
  },
  'Connect on a profile': {
    lists: [],
    ...{ add: named, screen: (_scene, rows) => [`/people/person/${rows[0].id}`] },
    ...{ control: /^Connect$/, does: /connections/ },
  },
  'Decline a meeting': {
    lists: ['meetings.page meeting', 'meetings.page section'],
    add: fromSomeone((scene, from) =>
      from.call('POST /meetings', { body: { ...scene.freeSlot(), inviteeId: scene.owner.id } }),
    ),
    decide: (_scene, row) => row.from.call('POST /meetings/:id/cancel', on(row)),
    ...{ screen: at('/more/meetings'), control: /^Decline$/, does: /(accept|decline|cancel)$/ },
  },
  'Decline a meeting as an assistant': {
    lists: ['assisting.page meeting', 'assisting.page section'],
    add: fromSomeone(async (scene, from) => {
      await scene.moderator.call('POST /assistants', { body: { userId: scene.owner.id } });
      return from.call('POST /meetings', { body: { ...scene.freeSlot(), inviteeId: scene.moderator.id } });
    }),
    screen: (scene) => [`/more/assisting/${scene.moderator.id}`],
    ...{ control: /^Decline$/, does: /(accept|decline|cancel)$/ },
  },
  'Revoke an assistant': {
    lists: ['assistants.page assistant', 'assistants.page person'],
    add: fromSomeone((scene, { id }) => scene.owner.call('POST /assistants', { body: { userId: id } })),
    ...{ screen: at('/more/assistants'), control: /^Revoke/, does: /assistants/ },
  },
  'Remove an unavailable time': {
    lists: ['unavailable.page time'],
    add: (scene) =>
      scene.owner.call('POST /unavailable-times', {
        body: { start: scene.freeSlot().start, end: '2027-05-05T18:00:00Z' },
      }),
    ...{ screen: at('/more/unavailable'), control: /^Remove/, does: /unavailable-times/ },
  },
  Unblock: {
    lists: ['privacy.page person'],
    add: fromSomeone((scene, { id }) => scene.owner.call('PUT /blocks/:userId', { params: { userId: id } })),
    ...{ screen: at('/more/privacy'), control: /^Unblock/, does: /blocks/ },
  },
  'The star of a session, which every list of sessions shares': {
    lists: [
      'my-day.component item',
      'agenda.page item',
      'live.page item',
      'speaker.page session',
      'partner.page session',
      'room-sessions.component group',
      'room-sessions.component session',
    ],
    async add(scene, title) {
      const { id } = await scene.session({ title });
      return scene.owner.call('PUT /bookmarks/:sessionId', { params: { sessionId: id } });
    },
    ...{ screen: at('/agenda', 'My agenda'), control: /^Bookmark/, does: /DELETE .*bookmarks/ },
  },
  'Sign out': {
    lists: [],
    add: async () => undefined,
    screen: at('/more'),
    control: /^Sign out$/,
    does: 'opens',
  },
};

async function seated(scene: Scene, name: string) {
  const person = await named(scene, name);
  await scene.host.call('PATCH /sessions/:id', { params: { id: scene.sessionId }, body: { capacity: 9 } });
  await person.call('PUT /sessions/:id/seat', { params: { id: scene.sessionId } });
  return person;
}

const manage: Record<string, RowCase> = {
  'Take someone off a seat list': {
    lists: ['seat-list.page holder'],
    add: seated,
    screen: ({ sessionId }) => [`/agenda/seats/${sessionId}`],
    ...{ control: /^Remove Row/, does: 'opens' },
  },
  'Seat someone': {
    lists: ['seat-person.sheet person'],
    add: seated,
    screen: ({ sessionId }) => [`/agenda/seats/${sessionId}`, 'Seat someone'],
    ...{ control: /^Row \d/, does: /^PUT .*seats/ },
  },
  "Revoke a guest's assistant": {
    lists: ['desk-assistants.component assistant'],
    add: fromSomeone((scene, { id }) => scene.owner.call('POST /assistants', { body: { userId: id } })),
    ...{ screen: (scene) => [`/manage/guest/${scene.owner.id}`], control: /^Revoke/, does: 'opens' },
  },
  "Open a group's meeting rule": {
    lists: ['meeting-rules.component rule'],
    add: (scene, name) => scene.add('POST /groups', { name }),
    ...{ screen: at('/manage/meeting-areas'), control: /^Row/, does: 'opens' },
  },
  'Dismiss a report': {
    lists: ['reports.page open'],
    async add(scene, name) {
      const person = await named(scene, name);
      await (
        await scene.person()
      ).call('POST /users/:id/report', { ...on(person), body: { reason: 'spam' } });
      return (await scene.host.call('GET /person-reports')).find(
        (one: any) => one.reported.userId === person.id,
      );
    },
    decide: ({ forum }, { id }) =>
      forum.organiser.call('POST /person-reports/handle', { body: { ids: [id], outcome: 'warned' } }),
    ...{ screen: at('/manage/reports'), control: /^Dismiss$/, does: /handle$/ },
  },
  'Remove a moderator': {
    lists: ['moderators.page moderator'],
    ...{ add: (scene) => scene.moderatorOf(scene.sessionId), screen: at('/manage/moderators') },
    ...{ control: /^Remove /, does: 'opens' },
  },
  'Take someone out of a group': {
    lists: ['group-members.component member'],
    async add(scene, name) {
      const [known] = await scene.host.call('GET /groups');
      const { id } = known ?? (await scene.add('POST /groups', { name: 'Press' }));
      await scene.host.call('PUT /groups/:id/members/:email', {
        params: { id, email: (await named(scene, name)).email },
      });
      return { id };
    },
    screen: (_scene, [{ id }]) => [`/manage/groups/${id}`],
    ...{ control: /^Take Row/, does: 'opens' },
  },
  'Revoke an API key': {
    lists: ['api-keys.page key'],
    add: (scene, name) => scene.add('POST /api-keys', { name }),
    ...{ screen: at('/manage/api-keys'), control: /^Revoke /, does: 'opens' },
  },
  'Keep someone whose ticket is cancelled': {
    lists: ['cancelled-tickets.component person'],
    add: cancelledTicket,
    screen: (_scene, [{ id }]) => [`/manage/sources/${id}`],
    ...{ control: /^Keep /, does: /keep$/ },
  },
  'Revoke a reviewer': {
    lists: ['reviewers.page pass'],
    add: (scene, label) => scene.add('POST /reviewers', { label, days: 7 }),
    ...{ screen: at('/manage/reviewers'), control: /^Revoke /, does: 'opens' },
  },
  'Check someone in at the door': {
    lists: ['door.page person'],
    ...{ add: named, screen: at('/manage/door'), reveal: (page) => page.getByRole('searchbox').fill('Row') },
    ...{ control: /^Check in Row/, does: /PUT .*door\/scans/ },
  },
  'Undo a scan at the door': {
    lists: ['recent-scans.component scan'],
    ...{ add: named, screen: at('/manage/door'), control: /^Undo the scan/, does: /PUT .*door\/scans/ },
    async reveal(page) {
      for (const name of ['Row 0', 'Row 1', 'Row 2']) {
        await page.getByRole('searchbox').fill(name);
        const sent = page.waitForResponse(/door\/scans/);
        await page.getByRole('button', { name: `Check in ${name}` }).click();
        await sent;
      }
      await page.getByRole('button', { name: 'Camera' }).click();
    },
  },
  'Sign someone in at the help desk': {
    lists: ['desk-list.component person', 'desk-list.component person 2'],
    ...{ add: named, screen: at('/manage/desk'), control: /^Sign in Row/, does: 'opens' },
  },
  'Edit a room': {
    lists: ['rooms-manage.page room'],
    add: (scene, name) => scene.add('POST /rooms', { name }),
    ...{ screen: at('/manage/rooms'), control: /^Row/, does: 'opens' },
  },
  'Open a session type': {
    lists: ['session-types.page type'],
    add: (scene, name) => scene.add('POST /session-types', { name }),
    ...{ screen: at('/manage/session-types'), control: /^Row/, does: 'opens' },
  },
  'Remove a link': {
    lists: ['session-materials.page link'],
    add: ({ host, sessionId: id }, title) =>
      host.call('PUT /sessions/:id/links', {
        ...on({ id }),
        body: { title, url: `https://example.org/${title}` },
      }),
    ...{ screen: materials, control: /^Remove Row/, does: /links(\?|$)/ },
  },
  'Delete a file': {
    lists: ['session-materials.page file'],
    add: ({ host, sessionId: id }, name) =>
      host.call('POST /sessions/:id/files', { ...on({ id }), file: { ...PDF, name } }),
    ...{ screen: materials, control: /^Remove Row/, does: 'opens' },
  },
  'Undo a delay': {
    lists: ['running-late.page delay'],
    add: async (scene, title) =>
      scene.add('POST /delays', {
        sessionId: (await scene.session({ title })).id,
        mode: 'extend',
        minutes: 5,
      }),
    ...{ screen: at('/manage/running-late'), control: /^Undo: /, does: /undo$/ },
  },
  'Move a page down': {
    lists: ['arrange-list.component item'],
    add: (scene, title) => scene.add('POST /essentials', { title, body: 'Text' }),
    ...{ screen: at('/manage/essentials'), control: /^Move .* down$/, does: /order$/ },
  },
  'Remove a pin': {
    lists: ['floor.page room'],
    ...{ add: pinned, screen: (_scene, rows) => [`/manage/floors/${rows[0].floorId}`] },
    ...{ control: /^Remove the pin/, does: /PATCH .*rooms/ },
  },
  'Take a speaker off a session': {
    lists: ['speaker-picker.component speaker'],
    ...{ add: speakersOfSession, screen: (scene) => [`/manage/edit-session/${scene.sessionId}`] },
    ...{ control: /^Remove Row/, does: 'removes' },
  },
  'Add a speaker to a session': {
    lists: ['speaker-picker.component speaker 2'],
    add: (scene, name) => scene.add('POST /speakers', { name }),
    screen: (scene) => [`/manage/edit-session/${scene.sessionId}`],
    reveal: (page) => page.getByLabel('Add a speaker').fill('Row'),
    ...{ control: /^(?!Add ).*Row \d$/, does: 'picks' },
  },
};

const device: Record<string, RowCase> = {
  drafts: {
    lists: ['drafts.page draft'],
    add: async (_scene, name) => name,
    screen: at('/more/drafts'),
    async reveal(page) {
      await page.evaluate(() => {
        const { user } = JSON.parse(localStorage['CapacitorStorage.credentials']);
        for (const row of [0, 1, 2])
          localStorage[`CapacitorStorage.queue:${user.id}:draft:${row}`] =
            `{"label":"Row ${row}","value":{}}`;
      });
      await page.reload();
    },
    control: /^Discard$/,
    does: 'opens',
  },
};

export const ROW_CASES = {
  ...device,
  ...PARTNER_ROWS,
  ...moderation,
  ...Object.fromEntries(
    Object.entries(takingPart).map(([name, one]): [string, RowCase] => [name, { ...one, byOwner: true }]),
  ),
  ...manage,
};

/** Lists in which a tap only ticks, selects or opens something, in plain view, and changes nothing stored. */
export const CHOICE_LISTS = [
  'forum-languages.component locale',
  'cancelled-people.component person',
  'group-picker.component group',
  'delay-form.component choice',
  'delay-form.component usual',
  'discussion-moderation.component option',
  'edit-notices.component conflict',
  'edit-notices.component version',
  'floor-plan.component room',
  'hand-edits.component edit',
  'help-desk.page choice',
  'mapped-columns.component column',
  'mapping-question.component option',
  'mapping-step.component question',
  'mapping-step.component sheet',
  'mapping-step.component table',
  'import-report.component list',
  'link-speakers.page group',
  'link-speakers.page match',
  'link-speakers.page person',
  'details-fields.component code',
  'details-fields.component name',
  'directory-filters.component facet',
  'map.page booth',
  'map.page room',
  'meeting-sheet.component minutes',
  'moderator-form.sheet person',
  'people.page filter',
  'person-choice.sheet person',
  'question-moderation.component option',
  'segments.component option',
  'session-picker.component session',
  'settings-form.component swatch',
  'side-menu.component entry',
  'side-menu.component group',
  'day-grid.component block',
  'day-grid.component column',
  'session-materials.component file',
  'sessions-manage.page session',
  'slot-grid.component slot',
];

/** Lists of the app's own switches and buttons, whose rows never come, go or move. */
export const FIXED_LISTS = [
  'rating-form.component value',
  'report-sheet.component reason',
  'overview.page table',
  'privacy.page choice',
];
