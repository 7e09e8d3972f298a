import type { Poll, PollDraft, PollState } from '@core/types/api/polls';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { patchTranslations } from '@core/utils/i18n/translation-changes';
import { phrase } from '@core/types/messages/phrase';
import { closed } from '../../guards/live-session';
import { requireAsSeen } from '../../guards/moderation';
import { requireUnchanged } from '../../guards/unchanged';
import { isRace } from '../../lib/http/as-refusal';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { Claim } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { LiveSession } from '../../types/live';
import { moderatedSession, signalLive } from '../live-session/live-sessions.service';
import { allPolls, getPoll } from './poll-reads.service';
import { deletePollRow, hasVotes, insertPoll, lockPoll, optionsOf, type PollRow } from './polls.queries';
import {
  parseTranslations,
  patchTranslationsColumn,
  toTranslationsColumn,
} from '../../utils/db/translations-column';
import { followOptions } from '../../utils/polls/option-translations';

const storedOptions = (options: PollDraft['options']): string =>
  JSON.stringify(options.map(({ text }) => ({ id: newId(), text })));

export async function createPoll(
  ctx: Context,
  actor: Actor,
  claim: Claim,
  sessionId: string,
  draft: PollDraft,
): Promise<Poll> {
  await moderatedSession(ctx, actor, sessionId);
  if ((await allPolls(ctx, sessionId)).length >= LIVE_LIMITS.pollsPerSession) {
    throw conflict('too_many', phrase('refusal.manyPolls', { max: LIVE_LIMITS.pollsPerSession }));
  }
  const made = await ctx.write(async (tx) => {
    const id = await claim(tx);
    await insertPoll(tx, {
      ...{ id, sessionId, question: draft.question, options: storedOptions(draft.options) },
      ...{ state: 'draft', createdAt: ctx.clock.now(), openedAt: null },
      translations: patchTranslationsColumn(null, draft.translations),
    });
    await signalLive(ctx, tx, sessionId, { moderation: [id] });
    return id;
  });
  return getPoll(ctx, made);
}

/** Runs a moderator's change with the poll locked, so that it never interleaves with a batch of votes. */
async function changePoll(
  ctx: Context,
  actor: Actor,
  id: string,
  change: (tx: Tx, poll: PollRow, session: LiveSession) => Promise<PollRow | undefined>,
): Promise<void> {
  const session = await moderatedSession(ctx, actor, (await getPoll(ctx, id)).sessionId);
  await ctx.write(async (tx) => {
    const before = await lockPoll(tx, id);
    if (!before) throw notFound('poll');
    const { state } = (await change(tx, before, session)) ?? before;
    const isPublic = state !== 'draft' || before.state !== 'draft';
    await signalLive(ctx, tx, session.id, { moderation: [id], ...(isPublic && { polls: [id] }) });
  });
}

export async function editPoll(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<Partial<PollDraft>>,
): Promise<Poll> {
  await changePoll(ctx, actor, id, (tx, poll) => {
    if (poll.state !== 'draft') throw conflict('poll_frozen', phrase('refusal.pollOpened'));
    const before = { ...parseTranslations(poll), options: optionsOf(poll) };
    requireUnchanged(before, patch, base);
    const followed = followOptions(before.translations, before.options, patch.options ?? before.options);
    return lockPoll(tx, id, {
      question: patch.question,
      options: patch.options && storedOptions(patch.options),
      translations: toTranslationsColumn(patchTranslations(followed, patch.translations)),
    });
  });
  return getPoll(ctx, id);
}

export async function openPoll(
  ctx: Context,
  actor: Actor,
  id: string,
  { seenState, seenWording }: { seenState?: PollState; seenWording?: string[] },
): Promise<Poll> {
  await changePoll(ctx, actor, id, async (tx, poll, session) => {
    if (session.cancelled) throw closed(phrase('refusal.sessionCancelled'));
    if (poll.state === 'open') return poll;
    requireAsSeen('poll', { seen: seenState, current: poll.state });
    const wording = [poll.question, ...optionsOf(poll).map(({ text }) => text)];
    requireAsSeen('poll', {
      seen: seenWording && JSON.stringify(seenWording),
      current: JSON.stringify(wording),
    });
    // A unique index allows a session one open poll.
    return lockPoll(tx, id, { state: 'open', openedAt: ctx.clock.now() }).catch((error: unknown) => {
      throw isRace(error) ? conflict('another_poll_open', phrase('refusal.otherPollOpen')) : error;
    });
  });
  return getPoll(ctx, id);
}

export async function closePoll(ctx: Context, actor: Actor, id: string, toDraft = false): Promise<Poll> {
  await changePoll(ctx, actor, id, async (tx, { state }) => {
    if (state === 'draft') throw conflict('not_open', phrase('refusal.pollDraft'));
    if (toDraft && !(await hasVotes(tx, id))) return lockPoll(tx, id, { state: 'draft', openedAt: null });
    return lockPoll(tx, id, { state: 'closed' });
  });
  return getPoll(ctx, id);
}

export function deletePoll(ctx: Context, actor: Actor, id: string, seen?: PollState): Promise<void> {
  return changePoll(ctx, actor, id, async (tx, poll) => {
    requireAsSeen('poll', { seen, current: poll.state });
    await deletePollRow(tx, id);
    return poll;
  });
}
