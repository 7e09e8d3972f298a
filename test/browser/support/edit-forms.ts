import type { Page } from '@playwright/test';
import type { Contract } from '@core/types/contract';
import { HOUR } from '@core/types/limits/common';
import type { FormName } from '../../../app/src/types/form-names';
import type { Person, TestForum } from '../../support/forum';
import { addLiveSession, draftPoll } from '../../support/live';
import { addPartner, scanBadge } from '../../support/partners';

/** Where a form is: an address, then any tabs or buttons to tap there. */
export interface Place {
  at: [path: string, ...taps: (string | RegExp)[]];
  /** Who fills it in, if not the organiser. */
  person?: Person;
  /** What it edits. */
  id?: string;
}

export interface FormRow {
  name: FormName;
  /** Tells two rows of one form apart. */
  variant?: string;
  prepare(forum: TestForum): Place | Promise<Place>;
  /** The field that is typed in. */
  label: string;
  /** Only for a form that edits something. */
  edits?: {
    button: string;
    write: keyof Contract;
    /** Answers with the thing, or with a list that holds it. */
    read: keyof Contract;
    /** The typed field's name in a request, and what typed text becomes there. */
    field: string;
    stored?: (typed: string) => unknown;
    /** Someone else's change of another field. None where the form has one field. */
    other?: object;
    /** What each request holds beside the typed field. */
    alongside?: object;
  };
}

const add = (forum: TestForum, key: keyof Contract, body: object) => forum.organiser.call(key, { body });
const at =
  (...place: Place['at']) =>
  (): Place => ({ at: place });

/** Every form that edits or creates something. */
export const FORMS: FormRow[] = [
  {
    name: 'profile',
    prepare: at('/more/profile'),
    label: 'Job title',
    edits: {
      write: 'PATCH /me',
      read: 'GET /me',
      field: 'title',
      button: 'Save',
      other: { directoryVisible: false },
    },
  },
  {
    name: 'profile',
    variant: 'set-up',
    prepare: async (forum) => ({
      at: ['/welcome'],
      person: await forum.addPerson({ profileComplete: false }),
    }),
    label: 'Job title',
  },
  {
    name: 'settings',
    prepare: at('/manage/settings'),
    label: 'Forum name',
    edits: {
      button: 'Save settings',
      write: 'PATCH /forum',
      read: 'GET /forum',
      field: 'name',
      other: { meetingPoints: ['Pier'] },
    },
  },
  {
    name: 'session',
    async prepare(forum) {
      const { id } = await addLiveSession(forum);
      return { id, at: [`/manage/edit-session/${id}`] };
    },
    label: 'Title',
    edits: {
      button: 'Save session',
      write: 'PATCH /sessions/:id',
      read: 'GET /sessions/:id',
      field: 'title',
      other: { description: 'Theirs' },
    },
  },
  {
    name: 'speaker',
    async prepare(forum) {
      await forum.register('linked@example.org');
      const { id } = await add(forum, 'POST /speakers', { name: 'Ada' });
      return { id, at: [`/manage/edit-speaker/${id}`] };
    },
    label: 'Bio',
    edits: {
      button: 'Save speaker',
      write: 'PATCH /speakers/:id',
      read: 'GET /speakers/:id/record',
      field: 'bio',
      other: { email: 'linked@example.org' },
    },
  },
  {
    name: 'room',
    prepare: async (forum) => ({
      id: (await add(forum, 'POST /rooms', { name: 'first@example.org' })).id,
      at: ['/manage/rooms', /@example.org/],
    }),
    label: 'Name',
    edits: {
      button: 'Save room',
      write: 'PATCH /rooms/:id',
      read: 'GET /rooms',
      field: 'name',
      other: { x: 0.5 },
    },
  },
  {
    name: 'essential',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /essentials', { title: 'Wi-Fi', body: 'Ask' });
      return { id, at: [`/manage/essentials/${id}`] };
    },
    label: 'Text',
    edits: {
      button: 'Save page',
      write: 'PATCH /essentials/:id',
      read: 'GET /essentials',
      field: 'body',
      other: { title: 'Theirs' },
    },
  },
  {
    name: 'group',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /groups', { name: `Press ${forum.clock.now()}` });
      return { id, at: [`/manage/groups/${id}`] };
    },
    label: 'Name',
    edits: {
      button: 'Save group',
      write: 'PATCH /groups/:id',
      read: 'GET /groups/:id',
      field: 'name',
      other: { badge: true },
    },
  },
  {
    name: 'announcement',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /announcements', { title: 'Lunch' });
      return { id, at: [`/manage/announcements/${id}`] };
    },
    label: 'Title',
    edits: {
      button: 'Save announcement',
      write: 'PATCH /announcements/:id',
      read: 'GET /announcements/:id',
      field: 'title',
      other: { body: 'Theirs', pinned: true },
    },
  },
  {
    name: 'partner',
    async prepare(forum) {
      const { id } = await addPartner(forum.organiser);
      return { id, at: [`/manage/edit-partner/${id}`] };
    },
    label: 'Description',
    edits: {
      button: 'Save partner',
      write: 'PATCH /partners/:id',
      read: 'GET /partners',
      field: 'description',
      other: { tier: 'Gold' },
    },
  },
  {
    name: 'lead-note',
    async prepare(forum) {
      const { organiser } = forum;
      const { id } = await scanBadge(
        organiser,
        await addPartner(organiser, organiser),
        await forum.addPerson(),
      );
      return { at: [`/more/lead/${id}`, 'Add a note'] };
    },
    label: 'Note',
  },
  {
    name: 'floor',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /floors', { name: 'Ground' });
      return { id, at: [`/manage/floors/${id}`, 'Rename'] };
    },
    label: 'Name',
    edits: {
      button: 'Save floor',
      write: 'PATCH /floors/:id',
      read: 'GET /floors',
      field: 'name',
      other: { order: 7 },
    },
  },
  {
    name: 'word-list',
    prepare: at('/manage/word-list'),
    label: 'Words and phrases, one on each line',
    edits: {
      button: 'Save word list',
      write: 'PUT /moderation/words',
      read: 'GET /moderation/words',
      field: 'words',
      stored: (typed) => [typed],
    },
  },
  {
    name: 'poll',
    async prepare(forum) {
      const session = await addLiveSession(forum);
      const { id } = await draftPoll(forum.organiser, session.id);
      return { id, at: [`/manage/moderate/${session.id}`, 'Polls', 'Edit'] };
    },
    label: 'Question',
    edits: {
      button: 'Save poll',
      write: 'PATCH /polls/:id',
      read: 'GET /polls/:id',
      field: 'question',
      other: { options: [{ text: 'Yes' }, { text: 'No' }] },
    },
  },
  {
    name: 'desk-person',
    prepare: async (forum) => ({
      id: (await forum.addPerson({ displayName: 'Desk Guest' })).id,
      at: ['/manage/desk', 'Desk Guest'],
    }),
    label: 'E-mail address',
    edits: {
      button: 'Save changes',
      write: 'PATCH /desk/people/:id',
      read: 'GET /desk/people/:id',
      field: 'email',
      other: { role: 'partner' },
    },
  },
  {
    name: 'rating',
    async prepare(forum) {
      const [start, end] = [2, 1].map((hours) => new Date(forum.clock.now() - hours * HOUR).toISOString());
      const { id } = await addLiveSession(forum, { start, end });
      await forum.organiser.call('PUT /sessions/:id/rating', { params: { id }, body: { stars: 3 } });
      return { id, at: [`/agenda/session/${id}`, /^You gave it/] };
    },
    label: 'Comment (optional)',
    edits: {
      button: 'Send rating',
      write: 'PUT /sessions/:id/rating',
      read: 'GET /ratings/mine',
      field: 'comment',
      other: { stars: 5 },
      alongside: { stars: 5 },
    },
  },

  { name: 'session', variant: 'new', prepare: at('/manage/new-session'), label: 'Description' },
  { name: 'speaker', variant: 'new', prepare: at('/manage/new-speaker'), label: 'Bio' },
  {
    name: 'session-type',
    prepare: async (forum) => ({
      id: (await add(forum, 'POST /session-types', { name: 'first@example.org' })).id,
      at: ['/manage/session-types', /@example.org/],
    }),
    label: 'Name',
    edits: {
      button: 'Save type',
      write: 'PATCH /session-types/:id',
      read: 'GET /session-types',
      field: 'name',
      other: { basedOn: 'panel' },
    },
  },
  {
    name: 'link',
    prepare: async (forum) => ({
      at: [`/agenda/session-materials/${(await addLiveSession(forum)).id}`, 'New link'],
    }),
    label: 'Title (optional)',
  },
  { name: 'room', variant: 'new', prepare: at('/manage/rooms', 'New room'), label: 'Name' },
  { name: 'essential', variant: 'new', prepare: at('/manage/essentials/new'), label: 'Text' },
  { name: 'announcement', variant: 'new', prepare: at('/manage/announcements/new'), label: 'Text' },
  { name: 'floor', variant: 'new', prepare: at('/manage/floors', 'New floor'), label: 'Name' },
  {
    name: 'poll',
    variant: 'new',
    prepare: async (forum) => ({
      at: [`/manage/moderate/${(await addLiveSession(forum)).id}`, 'Polls', 'New poll'],
    }),
    label: 'Option 2',
  },
  {
    name: 'meeting',
    prepare: async (forum) => ({ at: [`/people/person/${(await forum.addPerson()).id}`, 'Request meeting'] }),
    label: 'Note',
  },
  {
    name: 'meeting-area',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /meeting-areas', { name: 'Lounge', tables: 4 });
      return { id, at: [`/manage/meeting-areas/${id}`] };
    },
    label: 'Name',
    edits: {
      button: 'Save area',
      write: 'PATCH /meeting-areas/:id',
      read: 'GET /meeting-areas',
      field: 'name',
      other: { tables: 7 },
    },
  },
  {
    name: 'guest',
    async prepare(forum) {
      const { id } = await add(forum, 'POST /desk/people', { email: 'honour@example.org' });
      return { id, at: [`/manage/guest/${id}`] };
    },
    label: 'Job title',
    edits: {
      button: 'Save',
      write: 'PATCH /desk/people/:id/preparation',
      read: 'GET /desk/people/:id/preparation',
      field: 'title',
      other: { directoryVisible: false },
    },
  },
  {
    name: 'assistant',
    prepare: async (forum) => ({ at: [`/manage/guest/${(await forum.addPerson()).id}`] }),
    label: "Assistant's e-mail address",
  },
  { name: 'moderator', prepare: at('/manage/moderators', 'New moderator'), label: 'Person' },
  { name: 'walk-in', prepare: at('/manage/desk', 'Add a walk-in'), label: 'Name (optional)' },
  { name: 'invitation', prepare: at('/manage/invitations'), label: 'Your own words (optional)' },
  { name: 'api-key', prepare: at('/manage/api-keys'), label: 'Name' },
  { name: 'source', prepare: at('/manage/sources', 'New source'), label: 'Address' },
  { name: 'reviewer', prepare: at('/manage/reviewers'), label: 'Name' },
  {
    name: 'suspension',
    async prepare(forum) {
      await forum.addPerson({ displayName: 'Loud Guest' });
      return { at: ['/manage/desk', 'Loud Guest', 'Suspend'] };
    },
    label: 'Reason (optional)',
  },
  {
    name: 'report',
    prepare: async (forum) => ({
      at: [`/people/person/${(await forum.addPerson()).id}`, 'Report to the organisers'],
    }),
    label: 'What happened? (optional)',
  },
];

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first();

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Loads the app afresh, and opens the form. */
export async function openForm(page: Page, { at: [path, ...taps] }: Place) {
  await page.goto(path);
  for (const name of taps) await page.getByRole('tab', { name, exact: true }).or(button(page, name)).click();
}

/** The drafts that the device has stored. */
export const storedDrafts = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes(':draft:')));
