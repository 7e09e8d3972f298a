import type { Page } from '@playwright/test';
import type { Client } from '../support/client';
import type { TestForum } from '../support/forum';
import { frabSchedule } from '../support/frab-schedule';
import { ask, draftPoll, review, say } from '../support/live';
import { PICTURE, Scene, SCENE_TIME } from '../support/scene';
import { expect, LAPTOP, test } from './support/fixtures';

test.use({ forumOptions: { now: SCENE_TIME } });

/** Read as HTML it makes an element, and read as a template it becomes "2". */
const markup = (field: string) => `"'><b class=planted>${field}</b>{{1+1}}&amp;`;
/** Each key of a request gets the markup that is named by its value. */
const marked = (fields: Record<string, string>) =>
  Object.fromEntries(Object.entries(fields).map(([key, field]) => [key, markup(field)]));

async function plant(forum: TestForum) {
  const scene = await Scene.create(forum);
  const { host, owner: me, sessionId } = scene;
  const [peer, loud, blocked] = [await scene.person(), await scene.person(), await scene.person()];
  const on = (client: Client, key: Parameters<Client['call']>[0], id: string, body?: object) =>
    client.call(key, { params: { id, sessionId }, body });

  const profile = marked({ displayName: 'name', title: 'job', organisation: 'company', bio: 'bio' });
  for (const person of [host, me, peer, loud, blocked]) await person.call('PATCH /me', { body: profile });
  const meetingPoint = markup('point');
  await scene.add('PATCH /forum', {
    ...marked({ name: 'forum', codeOfConduct: 'conduct' }),
    meetingPoints: [meetingPoint],
  });
  const floor = await scene.add('POST /floors', marked({ name: 'floor' }));
  await host.call('PUT /floors/:id/image', { params: floor, file: PICTURE });
  const room = await scene.add('POST /rooms', {
    ...marked({ name: 'room' }),
    floorId: floor.id,
    x: 0.5,
    y: 0.5,
  });
  const speaker = await scene.add(
    'POST /speakers',
    marked({ name: 'speaker', title: 'rank', organisation: 'employer', bio: 'life' }),
  );
  const details = { ...marked({ title: 'session', description: 'about', track: 'track' }), roomId: room.id };
  await on(host, 'PATCH /sessions/:id', sessionId, { ...details, speakerIds: [speaker.id] });
  await on(me, 'PUT /bookmarks/:sessionId', sessionId);
  const past = await scene.session({
    ...details,
    start: '2027-05-04T07:00:00Z',
    end: '2027-05-04T07:30:00Z',
  });
  await on(me, 'PUT /sessions/:id/rating', past.id, { stars: 4, comment: markup('comment') });
  const post = await scene.add('POST /announcements', marked({ title: 'headline', body: 'story' }));
  const page = await scene.add('POST /essentials', marked({ title: 'page', body: 'advice' }));

  const poll = await draftPoll(host, sessionId, markup('poll'), [markup('option'), 'B']);
  await on(host, 'POST /polls/:id/open', poll.id);
  await review(host, await ask(peer, sessionId, markup('question')), 'approved');
  await ask(me, sessionId, markup('pending'));
  await scene.add('PUT /moderation/words', { words: ['withheld', markup('word')] });
  await say(await peer.connect(), sessionId, markup('message'));
  await say(await loud.connect(), sessionId, markup('withheld'));
  await host.call('PUT /live/:sessionId/mutes/:userId', { params: { sessionId, userId: loud.id } });
  await scene.add('POST /moderators', { email: peer.email, track: markup('track') });
  const stage = await on(host, 'POST /live/:sessionId/stage-links', sessionId);

  await scene.connectionRequestTo(me, peer);
  await me.call('PUT /blocks/:userId', { params: { userId: blocked.id } });
  await on(me, 'POST /users/:id/report', loud.id, { reason: 'other', note: markup('report') });
  await peer.call('POST /meetings', {
    body: { ...scene.freeSlot(), meetingPoint, inviteeId: me.id, note: markup('note') },
  });
  const walkIn = { email: 'walk-in@example.org', ...marked({ name: 'speaker', organisation: 'firm' }) };
  const guest = await scene.add('POST /desk/people', walkIn);
  await on(host, 'PUT /desk/people/:id/suspension', loud.id, { reason: markup('reason') });
  await scene.add('POST /reviewers', { label: markup('label'), days: 7 });
  return { host, me, peer, guest, sessionId, floor, speaker, past, post, page, stage };
}

/** What the screen in front shows, its form fields and sheets included. */
const shownText = (page: Page) =>
  page.evaluate(() => {
    const fields = [...document.querySelectorAll<HTMLInputElement>('input, textarea')];
    const values = fields.filter((field) => field.checkVisibility()).map(({ value }) => value);
    return [document.body.innerText, ...values].join('\n').toLowerCase();
  });

async function expectAsText(page: Page, fields: string, where: string) {
  const missing = async () => {
    const shown = await shownText(page);
    return fields.split(' ').filter((field) => !shown.includes(markup(field)));
  };
  await expect.configure({ soft: true }).poll(missing, { message: where, timeout: 5000 }).toEqual([]);
  expect(await page.locator('.planted').count(), where).toBe(0);
}

/** Each screen is a path, then any tabs or buttons to press, with the fields that it must show. */
async function tour(page: Page, screens: Record<string, string>) {
  for (const [screen, fields] of Object.entries(screens)) {
    const [path, ...presses] = screen.split(' > ');
    const previous = await page.locator('ion-tabs ion-router-outlet > .ion-page:visible').elementHandle();
    const leaves = new URL(page.url()).pathname !== path!.split('?')[0];
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    // The screen before may show the same fields.
    if (leaves) await previous!.waitForElementState('hidden');
    await expect(page.locator('ion-modal:visible, .ion-page-invisible')).toHaveCount(0);
    for (const name of presses)
      await page.getByRole('tab', { name }).or(page.getByRole('button', { name })).first().click();
    if (presses.includes('Request meeting')) await page.locator('ion-modal form').waitFor();
    await expectAsText(page, fields, screen);
  }
}

test('markup in every text field shows as text to participants', async ({ forum, open }) => {
  const { me, peer, sessionId, speaker, past, post, page, stage } = await plant(forum);
  await tour(await open(me), {
    '/agenda': 'session room speaker',
    [`/agenda/session/${sessionId}`]: 'session about track room speaker',
    [`/agenda/speaker/${speaker.id}`]: 'speaker rank employer life session',
    [`/agenda/session/${past.id}`]: 'comment',
    '/agenda?mine=1': 'session',
    '/live': 'session room',
    [`/live/room/${sessionId} > Poll`]: 'poll option',
    [`/live/room/${sessionId} > Questions`]: 'question pending name',
    [`/live/room/${sessionId} > Discussion`]: 'message name',
    '/people': 'name job company',
    '/people/requests': 'name',
    [`/people/person/${peer.id}`]: 'name job company bio',
    [`/people/person/${peer.id} > Request meeting`]: 'point',
    '/updates': 'headline story',
    [`/updates/post/${post.id}`]: 'headline story',
    '/more': 'name',
    '/more/meetings': 'name point note',
    '/more/map': 'room',
    '/more/essentials': 'page',
    [`/more/essentials/${page.id}`]: 'page advice',
    '/more/conduct': 'conduct',
    '/more/profile': 'name job company bio',
    '/more/badge': 'name company',
    '/more/privacy': 'name',
  });
  await expectAsText(await open(forum.nobody, '/sign-in'), 'forum', 'sign-in');
  await expectAsText(
    await open(forum.nobody, stage.url, { viewport: LAPTOP }),
    'session poll option',
    'stage',
  );
});

test('markup in every text field and file shows as text to organisers', async ({ forum, open }) => {
  const { host, guest, sessionId, floor, speaker, past, post, page: essential } = await plant(forum);
  const page = await open(host, '/manage', { viewport: LAPTOP });
  await tour(page, {
    '/manage/sessions': 'session room',
    [`/manage/edit-session/${sessionId}`]: 'session about track speaker',
    '/manage/speakers': 'speaker',
    [`/manage/edit-speaker/${speaker.id}`]: 'speaker rank employer life',
    '/manage/rooms': 'room',
    '/manage/grid': 'session room',
    '/manage/running-late': 'session',
    '/manage/link-speakers': 'speaker firm',
    '/manage/moderation': 'session pending withheld',
    [`/manage/moderate/${sessionId}`]: 'session pending poll option withheld name',
    [`/manage/moderate/${sessionId} > Approved`]: 'question',
    [`/manage/session/${past.id} > Ratings and comments`]: 'comment',
    '/manage/polls': 'session',
    '/manage/moderators': 'name track',
    '/manage/word-list': 'word',
    '/manage/desk': 'name firm',
    [`/manage/desk?person=${guest.id}`]: 'speaker firm',
    '/manage/invitations': 'forum',
    '/manage/reports': 'name report',
    '/manage/reviewers': 'label',
    '/manage/log': 'reason label',
    '/manage/announcements': 'headline',
    [`/manage/announcements/${post.id}`]: 'headline story',
    '/manage/essentials': 'page',
    [`/manage/essentials/${essential.id}`]: 'page advice',
    '/manage/floors': 'floor',
    [`/manage/floors/${floor.id}`]: 'floor room',
    '/manage/overview': 'session',
    '/manage/settings': 'forum point conduct',
  });

  const cell = `"${markup('cell').replaceAll('"', '""')}"`;
  const files = {
    'import-participants': `email,name\na@example.org,${cell}\n${cell},\n`,
    'import-agenda': frabSchedule([
      { id: 1, title: markup('cell').replace('&', '&amp;'), date: 'never' },
      { id: 2, title: 'Talk', date: SCENE_TIME },
    ]),
  };
  for (const [screen, content] of Object.entries(files)) {
    await page.goto(`/manage/${screen}`);
    await page
      .locator('input[type=file]')
      .setInputFiles({ name: 'file', mimeType: 'text/plain', buffer: Buffer.from(content) });
    await expectAsText(page, 'cell', screen);
  }
});
