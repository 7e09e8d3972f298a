import { clientEvents, contract } from '@core/types/contract';
import type { Endpoint } from '@core/types/endpoint';
import { MINUTE } from '@core/types/limits/common';
import type { Input } from './client';
import type { Person, TestForum } from './forum';
import { addLiveSession } from './live';
import { invite, listMeetingPoints, terms } from './meetings';
import { PICTURE } from './scene';

const takesClientId = (schema: any) => Boolean(schema?.shape && 'clientId' in schema.shape);

/** Every call and event whose body takes a `clientId`. */
export const resendableCalls = () => [
  ...Object.entries<Endpoint>(contract)
    .filter(([name, { body }]) => takesClientId(body) && name !== 'POST /sends/settle')
    .map(([name]) => name),
  ...Object.entries(clientEvents)
    .filter(([, { payload }]) => takesClientId(payload))
    .map(([name]) => name),
];

/** The people and the live session that one send needs, on a forum made with `MEETING_FORUM`. */
export interface SendScene {
  forum: TestForum;
  /** An organiser, who may make every send. */
  sender: Person;
  other: Person;
  sessionId: string;
  /** A request from `other` to `sender`. */
  requestId: string;
}

export async function sendScene(forum: TestForum): Promise<SendScene> {
  const [sender, other] = [await forum.addPerson({ role: 'organiser' }), await forum.addPerson()];
  await listMeetingPoints(forum);
  const { id: sessionId } = await addLiveSession(forum, { title: `Keynote ${sender.id}` });
  return { forum, sender, other, sessionId, requestId: (await invite(other, sender, '09:00')).id };
}

interface SendRow {
  /** A request that carries `text`, which is one lower-case word. */
  input(scene: SendScene, text: string): Input | Promise<Input>;
  /** What the server holds: one string for each thing made, with its text in it. */
  stored(scene: SendScene, texts: string[]): Promise<unknown[]>;
  /** What a resend with other text does. */
  changed: 'applied' | 'refused' | 'has no content';
}

const column =
  (table: any, name: any) =>
  async ({ forum }: SendScene) =>
    (await forum.ctx.db.selectFrom(table).select(name).execute()).map((row: any) => row[name]);

const announcement = (file?: Input['file']): SendRow => ({
  input: (_scene, title) => ({ body: { title }, file }),
  stored: column('announcements', 'title'),
  changed: 'applied',
});

const named = (table: string): SendRow => ({
  input: (_scene, name) => ({ body: { name } }),
  stored: column(table, 'name'),
  changed: 'applied',
});

export const addressFor = (text: string) => `${text}@example.org`;

/** A delay has no text, so each text stands for a length. */
export const minutesFor = (text: string) => (text.endsWith('first') ? 10 : 15);

export const SENDS = {
  'chat:send': {
    input: ({ sessionId }, text) => ({ body: { sessionId, text } }),
    stored: column('chatMessages', 'text'),
    changed: 'refused',
  },
  'POST /questions': {
    input: ({ sessionId }, text) => ({ body: { sessionId, text } }),
    stored: column('questions', 'text'),
    changed: 'applied',
  },
  'POST /meetings': {
    input: ({ other }, note) => ({ body: { inviteeId: other.id, ...terms('11:00', { note }) } }),
    stored: column('meetings', 'note'),
    changed: 'applied',
  },
  'POST /direct-messages': {
    async input({ sender, other, requestId }, text) {
      await sender.try('POST /meetings/:id/accept', { params: { id: requestId } });
      return { body: { toUserId: other.id, text } };
    },
    stored: column('directMessages', 'text'),
    changed: 'refused',
  },
  'POST /meetings/:id/propose': {
    input: ({ requestId }, note) => ({ params: { id: requestId }, body: terms('11:00', { note }) }),
    stored: column('meetings', 'note'),
    changed: 'applied',
  },
  'POST /groups': named('groups'),
  'POST /meeting-areas': {
    input: (_scene, name) => ({ body: { name, tables: 10 } }),
    stored: column('meetingAreas', 'name'),
    changed: 'applied',
  },
  'POST /announcements': announcement(),
  'POST /announcements/with-image': announcement(PICTURE),
  'POST /users/:id/report': {
    input: ({ other }, note) => ({ params: { id: other.id }, body: { reason: 'spam', note } }),
    stored: column('personReports', 'note'),
    changed: 'refused',
  },
  'POST /desk/people': {
    input: (_scene, text) => ({ body: { email: addressFor(text) } }),
    stored: column('participants', 'email'),
    changed: 'refused',
  },
  'POST /invitations': {
    async input({ forum }, note) {
      await forum.organiser.try('POST /desk/people', {
        body: { email: `guest.${[...note].join('.')}@example.org` },
      });
      return { body: { note } };
    },
    stored: column('invitationNotes', 'text'),
    changed: 'refused',
  },
  'POST /api-keys': {
    input: (_scene, name) => ({ body: { name } }),
    stored: column('apiKeys', 'name'),
    changed: 'refused',
  },
  'POST /reviewers': {
    input: (_scene, label) => ({ body: { label, days: 7 } }),
    stored: column('reviewerPasses', 'label'),
    changed: 'refused',
  },
  'POST /moderators': {
    async input({ forum, sessionId }, text) {
      await forum.organiser.try('POST /desk/people', { body: { email: addressFor(text) } });
      return { body: { email: addressFor(text), sessionId } };
    },
    stored: column('moderators', 'email'),
    changed: 'refused',
  },
  'POST /live/:sessionId/stage-links': {
    input: ({ sessionId }) => ({ params: { sessionId } }),
    stored: ({ sender, sessionId }) =>
      sender.call('GET /live/:sessionId/stage-links', { params: { sessionId } }),
    changed: 'has no content',
  },
  'POST /delays': {
    input: ({ sessionId }, text) => ({ body: { sessionId, mode: 'extend', minutes: minutesFor(text) } }),
    async stored({ forum, sessionId }, texts) {
      const { start, end } = await forum.organiser.call('GET /sessions/:id', { params: { id: sessionId } });
      const late = (Date.parse(end) - Date.parse(start)) / MINUTE - 60;
      return late === 0 ? [] : [texts.find((text) => minutesFor(text) === late) ?? texts.join()];
    },
    changed: 'refused',
  },
  'POST /sessions': {
    input: (_scene, title) => ({
      body: { title, type: 'talk', start: '2031-05-07T09:00:00Z', end: '2031-05-07T10:00:00Z' },
    }),
    stored: column('sessions', 'title'),
    changed: 'applied',
  },
  'POST /rooms': named('rooms'),
  'POST /session-types': named('sessionTypes'),
  'POST /speakers': named('speakers'),
  'POST /floors': named('floors'),
  'POST /partners': named('partners'),
  'POST /essentials': {
    input: (_scene, title) => ({ body: { title, body: 'Text' } }),
    stored: column('essentials', 'title'),
    changed: 'applied',
  },
  'POST /polls': {
    input: ({ sessionId }, question) => ({
      body: { sessionId, question, options: [{ text: 'A' }, { text: 'B' }] },
    }),
    stored: column('polls', 'question'),
    changed: 'applied',
  },
} satisfies Record<string, SendRow>;

export type SendName = keyof typeof SENDS;

let words = 0;
/** Two texts that no other test of this process uses, and which of them the server holds, once for each copy. */
export function textsFor(name: SendName, scene: SendScene) {
  const word = `text${++words}x`;
  const [first, second] = [`${word}first`, `${word}second`];
  const { stored, changed }: SendRow = SENDS[name];
  const held = async () =>
    (await stored(scene, [first, second])).flatMap((row) =>
      changed === 'has no content' ? first : [first, second].filter((text) => String(row).includes(text)),
    );
  return { first, second, held };
}
