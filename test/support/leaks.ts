import { expect } from 'vitest';
import { STAGE_NAMESPACE } from '@core/types/limits/live';
import { sendDueReminders } from '../../server/src/services/push/reminders.service';
import type { Client, Input } from './client';
import type { Person } from './forum';
import { ask, draftPoll, joined, say } from './live';
import { Scene } from './scene';
import { type CallName, ENDS_SIGN_IN, isEvent, VALID_CALLS } from './valid-calls';

export const SECRET = 'Zanzibar';
const MINUTE = 60_000;

/** A scene in which every session, speaker, poll and other person's question holds the secret. */
export class SecretScene extends Scene {
  override add(key: any, body?: any): Promise<any> {
    return super.add(key, key === 'POST /speakers' ? { ...body, name: SECRET, bio: SECRET } : body);
  }

  override async session(details?: object) {
    const speakerIds = [(await this.add('POST /speakers', {})).id];
    return super.session({ title: SECRET, description: SECRET, track: SECRET, speakerIds, ...details });
  }

  override draftPoll() {
    return draftPoll(this.host, this.sessionId, SECRET, [SECRET, 'No']);
  }

  override async openPoll() {
    await this.closeAllPolls();
    return this.host.call('POST /polls/:id/open', { params: { id: (await this.draftPoll()).id } });
  }

  override async question(author?: Person) {
    return author ? super.question(author) : ask(this.host, this.sessionId, SECRET);
  }
}

/** One way of hiding the scene's programme from its `owner` and from stage screens. */
export interface Restriction {
  apply(scene: Scene): Promise<unknown>;
  lift(scene: Scene): Promise<unknown>;
  /** Whether it hides a session from its own moderator too. */
  hidesFromModerator: boolean;
  /** Who makes the calls under the restriction, where that is not the owner. */
  stranger?(scene: Scene): Promise<Person>;
}

const holdsSecret = (value: unknown) =>
  (Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value ?? null)).includes(SECRET);

async function answerTo(caller: Client, name: CallName, input: Input) {
  if (!isEvent(name)) return (await caller.try(name, input)).body;
  const socket = await caller.connect();
  const answer = [await socket.emitWithAck(name, input.body), socket.received];
  socket.disconnect();
  return answer;
}

const star = (person: Person, sessionId: string) =>
  person.call('PUT /bookmarks/:sessionId', { params: { sessionId } });

/**
 * Makes each valid call that is open to an outsider, once under the restriction and once without it.
 * Gives the calls whose answer held the secret. `shown` proves that the search would find a leak.
 */
export async function searchAnswers(scene: Scene, restriction: Restriction) {
  const deleted = await scene.session();
  for (const id of [scene.sessionId, deleted.id]) await star(scene.owner, id);
  await scene.host.call('DELETE /sessions/:id', { params: { id: deleted.id } });
  await say(await scene.host.connect(), scene.sessionId, SECRET);
  await scene.approvedQuestion();
  await scene.openPoll();

  const levels = [
    'public',
    'link',
    'user',
    'owner',
    ...(restriction.hidesFromModerator ? ['moderator'] : []),
  ];
  const skipped: CallName[] = [...ENDS_SIGN_IN, 'POST /setup', 'DELETE /lost-bookmarks'];
  const stranger = await restriction.stranger?.(scene);
  const found = { leaked: [] as CallName[], shown: [] as CallName[] };
  for (const { name, access, prepare } of VALID_CALLS) {
    if (!levels.includes(access) || skipped.includes(name)) continue;
    const caller = access === 'moderator' ? scene.moderator : scene.owner;
    const input = await prepare(scene, caller);
    await restriction.apply(scene);
    if (holdsSecret(await answerTo(stranger ?? caller, name, input))) found.leaked.push(name);
    await restriction.lift(scene);
    if (holdsSecret(await answerTo(caller, name, input))) found.shown.push(name);
  }
  return found;
}

/**
 * The owner and a stage screen follow the session, lose it, and the organiser then works on the programme.
 * Gives the ways by which the secret reached them. With `null`, nothing is hidden. Needs `push: true`.
 */
export async function searchDeliveries(scene: Scene, restriction: Restriction | null) {
  const { forum, host, owner, sessionId } = scene;
  const at = (minutes: number) => new Date(forum.clock.now() + minutes * MINUTE).toISOString();
  const soon = await scene.session({ start: at(15), end: at(30) });
  for (const id of [sessionId, soon.id]) await star(owner, id);
  const browser = await forum.subscribe(owner);
  const link = await host.call('POST /live/:sessionId/stage-links', { params: { sessionId } });
  const stage = await forum.client(link.token, owner.url).connect({ namespace: STAGE_NAMESPACE });
  const [outside, inside] = [await joined(owner, sessionId), await joined(host, sessionId)];
  const onStage = () => stage.events('stage:state').at(-1)?.session;
  await expect.poll(onStage).toBeDefined();

  if (restriction) {
    outside.received.length = 0;
    await restriction.apply(scene);
    await expect.poll(onStage).toBeNull();
    await expect.poll(() => outside.events('view:changed')).not.toEqual([]);
  }
  // What the screen shows now is searched too.
  stage.received.splice(0, stage.received.length - 1);
  outside.received.length = 0;

  await host.call('PATCH /sessions/:id', { params: { id: sessionId }, body: { end: at(70) } });
  await host.call('POST /delays', { body: { sessionId: soon.id, mode: 'extend', minutes: 5 } });
  await scene.openPoll();
  await scene.approvedQuestion();
  await say(inside, sessionId, SECRET);
  await expect.poll(() => inside.events('chat:message')).not.toEqual([]);
  forum.clock.advance(6 * MINUTE);
  await sendDueReminders(forum.ctx);
  await host.call('DELETE /sessions/:id', { params: { id: soon.id } });
  await scene.add('POST /announcements', { title: 'News', pushed: true, mailed: true });
  await scene.add('POST /essentials', { title: 'Wi-Fi', body: 'Open' });
  // A socket's events arrive in order, so all that was sent before this has arrived with it.
  await host.call('POST /announcements', { body: { title: 'Done', pushed: false } });
  await expect.poll(() => outside.events('announcement:new').at(-1)?.title).toBe('Done');

  const ways = {
    push: await forum.pushesTo(owner),
    'web push': browser.payloads,
    mail: forum.mail.received.filter(({ to }) => String(to).includes(owner.email)),
    stage: stage.received,
  };
  const found = [...outside.received, ...Object.entries(ways)].filter(([, sent]) => holdsSecret(sent));
  return [...new Set(found.map(([way]) => way))];
}
