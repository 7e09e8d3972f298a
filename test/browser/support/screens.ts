import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page, type Request } from '@playwright/test';
import ts from 'typescript';
import { sampleLiveSessions } from '../../../server/src/services/live-session/live-session.sample';
import type { TestForum } from '../../support/forum';

/** An address, then any buttons, links or tabs to tap there. */
export type Screen = [path: string, ...taps: string[]];

/** Every screen of the sample forum, by who opens it. */
export async function sampleScreens(forum: TestForum) {
  const { organiser, sample } = forum;
  const first = async (table: 'announcements' | 'essentials' | 'floors' | 'groups' | 'speakers') =>
    (await forum.ctx.db.selectFrom(table).select('id').executeTakeFirstOrThrow()).id;
  const [speaker, essential, floor] = await Promise.all([
    first('speakers'),
    first('essentials'),
    first('floors'),
  ]);
  const { keynote } = await sampleLiveSessions(forum.ctx, sample);
  const area = (await organiser.call('GET /meeting-areas'))[0]!.id;
  const post = (await organiser.call('GET /announcements'))[0].id;
  const stage = await organiser.call('POST /live/:sessionId/stage-links', { params: { sessionId: keynote } });
  const person = `/people/person/${sample.speaker.id}`;
  const room = `/live/room/${keynote}`;
  const under = (tab: string, paths: string[]) => paths.map((path): Screen => [`/${tab}/${path}`]);
  const newcomer = await forum.addPerson({ profileComplete: false });

  const { sessionId: full } = await forum.ctx.db
    .selectFrom('seats')
    .select('sessionId')
    .where('state', '=', 'waiting')
    .executeTakeFirstOrThrow();
  const { otherId } = await forum.ctx.db
    .selectFrom('conversations')
    .select('otherId')
    .where('userId', '=', sample.participants[0].id)
    .executeTakeFirstOrThrow();
  const staff = await forum.signIn(sample.participants[0].email);
  const { staffOf, consents, leads } = await staff.call('GET /me/partners');

  const participant: Screen[] = [
    ['/agenda'],
    ['/agenda', 'My agenda'],
    ...under('agenda', [`session/${keynote}`, `speaker/${speaker}`]),
    ['/more/line-up'],
    ['/live'],
    [room, 'Poll'],
    [room, 'Questions'],
    [room, 'Discussion'],
    ['/people'],
    ...under('people', ['messages', `messages/${otherId}`]),
    [`/agenda/session/${full}`],
    ...under('people', ['requests', 'badge/no-such-badge']),
    [person],
    ['/updates'],
    [`/updates/post/${post}`],
    ['/more'],
    ...under('more', ['meetings', 'map', 'essentials', `essentials/${essential}`, 'profile', 'badge']),
    ...under('more', [
      'notifications',
      'privacy',
      'other-device',
      'drafts',
      'conduct',
      'delete-account',
      'no-such-screen',
    ]),
    ...under('more', ['unavailable', 'assistants', `assisting/${sample.speaker.id}`]),
    ['/people/suggestions'],
    ...under('more', ['partners', `partner/${consents[0]!.partnerId}`, 'shared-details', 'leads']),
    ...under('more', [`lead/${leads[0]!.id}`, `scan-leads/${staffOf[0]}`]),
    [person, 'Request meeting'],
  ];
  const manager: Screen[] = [
    ['/manage'],
    [`/manage/seats/${full}`],
    ...under('manage', [
      'partners',
      ...['partners', 'edit-partner', 'booth'].map((path) => `${path}/${staffOf[0]}`),
    ]),
    ...under('manage', [
      'overview',
      'sessions',
      'new-session',
      `edit-session/${keynote}`,
      'grid',
      'session-types',
      `session-materials/${keynote}`,
      'running-late',
    ]),
    ...under('manage', ['speakers', 'new-speaker', `edit-speaker/${speaker}`, 'link-speakers', 'rooms']),
    ...under('manage', [
      'import-agenda',
      'import-participants',
      'desk',
      'invitations',
      'reports',
      'reviewers',
    ]),
    ...under('manage', ['door', 'badges']),
    ...under('manage', ['moderation', `moderate/${keynote}`, 'polls', 'moderators', 'word-list']),
    ...under('manage', ['groups', `groups/${await first('groups')}`]),
    ...under('manage', ['announcements', `announcements/${post}`, 'essentials', `essentials/${essential}`]),
    ...under('manage', [
      'meeting-areas',
      `meeting-areas/${area}`,
      `tables/${area}`,
      `guest/${sample.speaker.id}`,
    ]),
    ...under('manage', ['sources', 'sources/none', 'api-keys']),
    ...under('manage', ['floors', `floors/${floor}`, 'settings', 'log', 'erase']),
  ];
  const outside: Screen[] = [['/sign-in'], ['/setup#token=none'], [`/stage#token=${stage.token}`]];

  return {
    participant: { person: await forum.signIn(sample.participants[0].email), screens: participant },
    organiser: { person: organiser, screens: manager },
    newcomer: { person: newcomer, screens: [['/welcome']] as Screen[] },
    nobody: { person: forum.nobody, screens: outside },
  };
}

/** The `path` of every route with a component, as the routes files write it. */
export function declaredRoutes() {
  const paths = new Set<string>();
  const visit = (node: ts.Node) => {
    if (ts.isObjectLiteralExpression(node)) {
      const property = (name: string) => node.properties.find((each) => each.name?.getText() === name);
      const path = property('path');
      if (path && ts.isPropertyAssignment(path) && (property('component') ?? property('loadComponent')))
        paths.add(path.initializer.getText().slice(1, -1));
    }
    ts.forEachChild(node, visit);
  };
  for (const file of readdirSync('app/src', { recursive: true, encoding: 'utf8' })) {
    if (!file.endsWith('.routes.ts')) continue;
    visit(
      ts.createSourceFile(file, readFileSync(join('app/src', file), 'utf8'), ts.ScriptTarget.Latest, true),
    );
  }
  return [...paths];
}

/** Opens screens inside the running app, which is much quicker than loading the app for each. */
export function screenOpener(page: Page) {
  const pending = new Set<Request>();
  page.on('request', (request) => !request.url().includes('/socket.io/') && pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));

  const busy = async () => {
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    return pending.size + (await page.locator('.skeleton:visible, .ion-page-invisible').count());
  };
  const settle = () => expect.poll(busy, { intervals: [30] }).toBe(0);

  const enter = (path: string) =>
    page.evaluate(
      (path) =>
        new Promise<void>((entered) => {
          document.addEventListener('ionViewDidEnter', () => entered(), { capture: true, once: true });
          // To Ionic an older entry is a step back, which keeps no screen beneath the new one.
          history.pushState({ navigationId: -1 }, '', path);
          dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
        }),
      path,
    );

  return async ([path, ...taps]: Screen) => {
    const [from, to] = [new URL(page.url()), new URL(path, page.url())];
    if (to.hash) {
      pending.clear();
      await page.goto(path);
    } else if (from.pathname !== to.pathname) await enter(path);
    await page.locator('h1:visible, h2:visible').first().waitFor();
    await settle();
    for (const name of taps) {
      await page.getByRole('tab', { name }).or(page.getByRole('button', { name })).first().click();
      await settle();
    }
  };
}
