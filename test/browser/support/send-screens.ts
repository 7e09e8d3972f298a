import { setChecked } from './controls';
import type { Locator, Page } from '@playwright/test';
import { on } from '../../support/meetings';
import { newAddress, PICTURE } from '../../support/scene';
import { addressFor, minutesFor, type SendName, type SendScene } from '../../support/sends';

/** How one send is made on screen. */
export interface SendScreen {
  /** An address, then any buttons or tabs to tap there. */
  at(scene: SendScene): [path: string, ...taps: (string | RegExp)[]];
  prepare?(scene: SendScene, texts: string[]): Promise<unknown>;
  /** Fills in whatever else the send needs. It is not done again after a reload. */
  rest?(page: Page, scene: SendScene): Promise<unknown>;
  /** Where the screen asks before it sends a second time. */
  again?(page: Page): Promise<unknown>;
  /** The field that takes the text. None where the send has no content. */
  label?: string;
  typed?(text: string): string;
  /** The button that sends, after any that only asks. */
  buttons: (string | RegExp)[];
}

export const control = (page: Page, name: string | RegExp): Locator =>
  page
    .getByRole('button', { name, exact: true })
    .or(page.getByRole('tab', { name }))
    .filter({ visible: true })
    .first();

export const box = (page: Page, label: string): Locator =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

const manage = (path: string, label: string, button: string, ...taps: string[]): SendScreen => ({
  at: () => [`/manage/${path}`, ...taps],
  label,
  buttons: [button],
});

const chooseTime = (page: Page) => setChecked(page.getByRole('radio', { name: '11:00' }));
const announcement = manage('announcements/new', 'Title', 'Publish');

/** These go through the write queue, not a `Sender`, and their own specs cut the connection. */
export const QUEUED_SENDS = ['POST /direct-messages'] as const;

/** The type demands a row for each row of `SENDS`, which a test compares with the contract. */
export const SEND_SCREENS: Record<Exclude<SendName, (typeof QUEUED_SENDS)[number]>, SendScreen> = {
  'chat:send': {
    at: ({ sessionId }) => [`/live/room/${sessionId}`, 'Discussion'],
    label: 'Write a message',
    buttons: ['Send'],
  },
  'POST /questions': {
    at: ({ sessionId }) => [`/live/room/${sessionId}`, 'Questions'],
    label: 'Ask a question',
    buttons: ['Ask'],
  },
  'POST /meetings': {
    at: ({ other }) => [`/people/person/${other.id}`, 'Request meeting'],
    rest: chooseTime,
    label: 'Note',
    buttons: ['Send request'],
  },
  'POST /meetings/:id/propose': {
    prepare: ({ sender, requestId }) => sender.call('POST /meetings/:id/accept', on({ id: requestId })),
    at: () => ['/more/meetings', 'Propose another time'],
    rest: chooseTime,
    label: 'Note',
    buttons: ['Send proposal'],
  },
  'POST /meeting-areas': manage('meeting-areas/new', 'Name', 'Add area'),
  'POST /announcements': announcement,
  'POST /announcements/with-image': {
    ...announcement,
    async rest(page) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        control(page, 'Add an image').click(),
      ]);
      await chooser.setFiles({
        name: 'picture.png',
        mimeType: 'image/png',
        buffer: Buffer.from(PICTURE.content),
      });
      await control(page, /^Remove/).waitFor();
    },
  },
  'POST /users/:id/report': {
    at: ({ other }) => [`/people/person/${other.id}`, 'Report to the organisers'],
    rest: (page) => setChecked(page.getByRole('radio').first()),
    label: 'What happened? (optional)',
    buttons: ['Send report'],
  },
  'POST /desk/people': {
    ...manage('desk', 'E-mail address', 'Add and show sign-in', 'Add a walk-in'),
    typed: addressFor,
  },
  'POST /invitations': {
    prepare: ({ forum }) => forum.register(newAddress()),
    at: () => ['/manage/invitations'],
    label: 'Your own words (optional)',
    buttons: [/^Invite/, 'Send'],
  },
  'POST /api-keys': manage('api-keys', 'Name', 'Issue a key'),
  'POST /reviewers': manage('reviewers', 'Name', 'Issue a sign-in'),
  'POST /moderators': {
    ...manage('moderators', 'Person', 'Add moderator', 'New moderator'),
    prepare: ({ forum }, texts) => Promise.all(texts.map((text) => forum.register(addressFor(text)))),
    rest: (page, { sessionId }) => page.locator('app-sheet select').selectOption(sessionId),
    typed: addressFor,
  },
  'POST /live/:sessionId/stage-links': {
    at: ({ sessionId }) => [`/manage/moderate/${sessionId}`, 'Stage screen'],
    buttons: ['Create a stage link'],
  },
  'POST /delays': {
    at: ({ sender }) => ['/manage/running-late', new RegExp(`^Keynote ${sender.id}`)],
    label: 'Minutes late',
    typed: (text) => String(minutesFor(text)),
    again: (page) => setChecked(page.getByRole('checkbox', { name: 'Add to the delay already made' })),
    buttons: [/^Delay by/],
  },
  'POST /sessions': manage('new-session', 'Title', 'Add session'),
  'POST /rooms': manage('rooms', 'Name', 'Add room', 'New room'),
  'POST /session-types': manage('session-types', 'Name', 'Add type', 'New type'),
  'POST /speakers': manage('new-speaker', 'Name', 'Add speaker'),
  'POST /partners': manage('edit-partner/new', 'Name', 'Add partner'),
  'POST /floors': manage('floors', 'Name', 'Add floor', 'New floor'),
  'POST /groups': manage('groups/new', 'Name', 'Add group'),
  'POST /essentials': {
    ...manage('essentials/new', 'Title', 'Add page'),
    rest: (page) => box(page, 'Text').fill('Ask at the desk'),
  },
  'POST /polls': {
    at: ({ sessionId }) => [`/manage/moderate/${sessionId}`, 'Polls', 'New poll'],
    async rest(page) {
      await box(page, 'Option 1').fill('Yes');
      await box(page, 'Option 2').fill('No');
    },
    label: 'Question',
    buttons: ['Add poll'],
  },
};
