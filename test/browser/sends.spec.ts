import type { Page } from '@playwright/test';
import { addLiveSession } from '../support/live';
import { agree, invite, MEETING_FORUM, on, terms } from '../support/meetings';
import { resendableCalls, type SendName, SENDS, sendScene, textsFor } from '../support/sends';
import { setChecked } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';
import { LostAnswers, storedSends } from './support/lost-answers';
import { box, control, QUEUED_SENDS, SEND_SCREENS } from './support/send-screens';

test.use({ forumOptions: MEETING_FORUM });

const UNKNOWN = 'No answer came, so this may have been sent.';
const said = (page: Page, text: string | RegExp) =>
  page.getByRole('alert').getByText(text).filter({ visible: true });

async function tap(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await control(page, name).click();
}

test('every send has a row', () => {
  expect([...Object.keys(SEND_SCREENS), ...QUEUED_SENDS].sort()).toEqual(resendableCalls().sort());
});

for (const [name, screen] of Object.entries(SEND_SCREENS)) {
  const { changed } = SENDS[name as SendName];
  const { label, buttons, typed = (text) => text } = screen;

  test(
    `${name} happens once after a cut answer, a reload and a resend`,
    { tag: '@slow' },
    async ({ forum, open }) => {
      for (const edits of label ? [false, true] : [false]) {
        await test.step(edits ? 'with changes' : 'without changes', async () => {
          const scene = await sendScene(forum);
          const { first, second, held } = textsFor(name as SendName, scene);
          await screen.prepare?.(scene, [first, second]);
          const network = new LostAnswers(true);
          const [path, ...taps] = screen.at(scene);
          const page = await open(scene.sender, path, { prepare: network.prepare });
          await tap(page, taps);
          await screen.rest?.(page, scene);
          if (label) await box(page, label).fill(typed(first));
          network.loses = 'answer';
          await tap(page, buttons);
          await expect(said(page, UNKNOWN)).toBeVisible();
          expect(await held()).toEqual([first]);

          await screen.prepare?.(scene, []);
          await page.goto(path);
          await tap(page, taps);
          if (label) await expect(box(page, label)).toHaveValue(typed(first));
          if (label && edits) await box(page, label).fill(typed(second));
          await screen.again?.(page);
          await tap(page, buttons.slice(0, -1));
          await network.pressInReach(control(page, buttons.at(-1)!));

          if (screen.again || (edits && changed === 'refused'))
            await expect(said(page, /already (\w+ )?(sent|went|added|issued|made)/)).toBeVisible();
          else await expect.poll(() => storedSends(page)).toEqual([]);
          expect(await held()).toEqual([edits && changed === 'applied' ? second : first]);
          await expect(said(page, UNKNOWN)).toBeHidden();
        });
      }
    },
  );
}

test('the app finds out before it says anything, at once or after a reload', async ({ forum, open }) => {
  const { other, sessionId } = await sendScene(forum);
  const asked = async () =>
    (await other.call('GET /questions', { query: { sessionId } })).map(({ text }: any) => text).sort();
  const network = new LostAnswers();
  const page = await open(other, `/live/room/${sessionId}`, { prepare: network.prepare });
  const question = box(page, 'Ask a question');
  await tap(page, ['Questions']);

  await question.fill('Arrived?');
  network.loses = 'answer';
  await tap(page, ['Ask']);
  await expect(question).toHaveValue('');
  await expect(page.locator('app-composer .notice')).toHaveCount(0);

  await question.fill('Dropped?');
  network.loses = 'request';
  await tap(page, ['Ask']);
  await expect(said(page, 'This was not sent.')).toBeVisible();
  await expect(question).toHaveValue('Dropped?');
  expect(await asked()).toEqual(['Arrived?']);

  await page.route('**/sends/settle', (route) => route.fulfill({ status: 502 }));
  network.loses = 'answer';
  await tap(page, ['Ask']);
  await expect(said(page, UNKNOWN)).toBeVisible();
  await page.goto('about:blank');
  await page.unroute('**/sends/settle');
  await page.goto(`/live/room/${sessionId}`);
  await tap(page, ['Questions']);
  await expect(said(page, '“Dropped?” was sent.')).toBeVisible();
  await expect(question).toHaveValue('');
  expect(await asked()).toEqual(['Arrived?', 'Dropped?']);
  await expectAccessible(page);
});

test('a form that was discarded in doubt learns the outcome, and its next use makes something new', async ({
  forum,
  open,
}) => {
  const network = new LostAnswers(true);
  const page = await open(forum.organiser, '/manage/rooms', { prepare: network.prepare });
  await tap(page, ['New room']);
  await box(page, 'Name').fill('Attic');
  network.loses = 'answer';
  await tap(page, ['Add room']);
  await expect(said(page, UNKNOWN)).toBeVisible();
  await tap(page, ['Close', 'Discard']);
  await expect(page.locator('app-sheet')).toHaveCount(0);

  await network.restoreReach();
  await tap(page, ['New room']);
  await expect(said(page, '“Attic” was sent.')).toBeVisible();
  await box(page, 'Name').fill('Cellar');
  await tap(page, ['Add room']);
  const names = async () => (await forum.organiser.call('GET /rooms')).map(({ name }: any) => name).sort();
  await expect.poll(names).toEqual(['Attic', 'Cellar']);
});

test('a question keeps its own anonymous flag, in every tab and through a resend', async ({
  forum,
  open,
}) => {
  const { other, sessionId } = await sendScene(forum);
  const elsewhere = await addLiveSession(forum);
  const network = new LostAnswers(true);
  const page = await open(other, `/live/room/${sessionId}`, { prepare: network.prepare });
  const tab = await page.context().newPage();
  const anonymous = (within: Page) => within.getByRole('checkbox', { name: 'Ask anonymously' });
  await tap(page, ['Questions']);
  await setChecked(anonymous(page));
  await box(page, 'Ask a question').fill('Who pays?');

  await tab.goto(`/live/room/${elsewhere.id}`);
  await tap(tab, ['Questions']);
  await expect(anonymous(tab)).toBeChecked();
  await setChecked(anonymous(tab), false);
  await tab.goto(`/live/room/${sessionId}`);
  await tap(tab, ['Questions']);
  await expect(box(tab, 'Ask a question')).toHaveValue('Who pays?');
  await expect(anonymous(tab)).toBeChecked();
  await setChecked(anonymous(tab), false);
  await expect(anonymous(page)).not.toBeChecked();

  network.loses = 'answer';
  await tap(page, ['Ask']);
  await expect(said(page, UNKNOWN)).toBeVisible();
  await setChecked(anonymous(page));
  await network.pressInReach(control(page, 'Ask'));
  await expect(box(tab, 'Ask a question')).toHaveValue('');
  expect(await other.call('GET /questions', { query: { sessionId } })).toMatchObject([
    { text: 'Who pays?', anonymous: true },
  ]);
});

test('a proposal starts from the note, and a declined move says that the meeting stands', async ({
  forum,
  open,
}) => {
  const { sender, other } = await sendScene(forum);
  const ana = await forum.addPerson({ displayName: 'Ana' });
  const move = await other.call(
    'POST /meetings/:id/propose',
    on(await agree(other, ana, '14:00'), terms('15:00')),
  );
  await ana.call('POST /meetings/:id/decline', on(move));
  await invite(sender, other, '16:00', { note: 'About ferries' });
  const page = await open(other, '/more/meetings');
  const declined = page.getByRole('region', { name: 'Not moved' });
  await expect(declined).toContainText('Move declined');
  await expect(declined).toContainText('Your meeting of Wed 7 May, 14:00 stands.');
  await expect(page.getByText('Called off')).toHaveCount(0);

  await page
    .getByRole('region', { name: 'Incoming' })
    .getByRole('button', { name: 'Propose another time' })
    .click();
  await expect(box(page, 'Note')).toHaveValue('About ferries');
  await setChecked(page.getByRole('radio', { name: '16:30' }));
  await tap(page, ['Send proposal']);
  await expect(page.getByRole('region', { name: 'Sent' }).getByText('About ferries')).toBeVisible();
});

test('a question typed in 1.0.0 opens with its anonymous choice', async ({ forum, open }) => {
  const { other, sessionId } = await sendScene(forum);
  const stored = { [`question-draft:${sessionId}`]: 'From before?', 'ask-anonymously': true };
  const store = ([id, values]: [string, object]) => {
    for (const [name, value] of Object.entries(values))
      localStorage.setItem(`CapacitorStorage.queue:${id}:${name}`, JSON.stringify(value));
  };
  const page = await open(other, `/live/room/${sessionId}`, {
    prepare: (device) => device.addInitScript(store, [other.id, stored] as [string, object]),
  });
  await tap(page, ['Questions']);
  await expect(box(page, 'Ask a question')).toHaveValue('From before?');
  await expect(page.getByRole('checkbox', { name: 'Ask anonymously' })).toBeChecked();
});
