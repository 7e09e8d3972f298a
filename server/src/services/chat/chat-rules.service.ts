import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireMayMute } from '../../guards/moderation';
import { requireUnchanged } from '../../guards/unchanged';
import { topic } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import type { Actor } from '../../types/actor';
import { wordMatcher } from '../../utils/live/held-words';
import { recordAction } from '../audit/audit.service';
import {
  lockLiveSettings,
  moderatedSession,
  moderatorsOf,
  signalLive,
} from '../live-session/live-sessions.service';
import {
  deleteMute,
  insertMute,
  replaceHeldWords,
  selectHeldWords,
  selectMuted,
  selectPerson,
} from './chat-rules.queries';

export { selectHeldWords as listHeldWords } from './chat-rules.queries';

const wordsChanged = topic('held-words-changed');

const matchers = perContext((ctx) => {
  const matcher = new SharedReads(ctx, async () => wordMatcher(await selectHeldWords(ctx.db)), 1);
  ctx.bus.on(wordsChanged, () => matcher.clear());
  return matcher;
});

export const heldWordMatcher = (ctx: Context): Promise<(text: string) => boolean> =>
  matchers(ctx).get('list');

export async function setHeldWords(
  ctx: Context,
  actor: Actor,
  edit: Edit<{ words: string[] }>,
): Promise<string[]> {
  const words = [...new Set(edit.words)];
  await ctx.write(async (tx) => {
    await takeLock(tx, 'held-words');
    requireUnchanged({ words: await selectHeldWords(tx) }, { words }, edit.base);
    await replaceHeldWords(tx, words);
    await recordAction(ctx, tx, actor, 'words.changed', phrase('log.heldWords'));
    await ctx.bus.publish(tx, wordsChanged, null);
  });
  return words;
}

export async function setMute(
  ctx: Context,
  actor: Actor,
  { sessionId, userId }: { sessionId: string; userId: string },
  muted: boolean,
): Promise<void> {
  const { title } = await moderatedSession(ctx, actor, sessionId);
  const moderators = await moderatorsOf(ctx, sessionId);
  await ctx.write(async (tx) => {
    await lockLiveSettings(tx, sessionId);
    const person = await selectPerson(tx, userId);
    if (!person) throw notFound('person');
    requireMayMute(actor, person, moderators);
    const { email } = person;
    if ((await selectMuted(tx, sessionId, [userId])).has(userId) === muted) return;
    if (muted)
      await insertMute(tx, { sessionId, email, byOrganiserId: actor.id, createdAt: ctx.clock.now() });
    else await deleteMute(tx, sessionId, email);
    const detail = phrase(muted ? 'log.muted' : 'log.unmuted', { email, title });
    await recordAction(ctx, tx, actor, muted ? 'chat.muted' : 'chat.unmuted', detail);
    await signalLive(ctx, tx, sessionId, { moderation: [] });
    tx.afterCommit(() => ctx.realtime.toUsers([userId], 'muted', { sessionId, muted }));
  });
}
