import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { conflict, notFound } from '@core/types/errors';
import type { Interval } from '@core/types/interval';
import { phrase } from '@core/types/messages/phrase';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/runtime/context';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Move } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { describeDelay, planDelay } from '../../utils/delays/delay-plan';
import { lockAgenda } from '../programme/agenda-access.service';
import { changeSessions } from '../programme/session-changes.service';
import { readListedSessions, readSessionIdsInRoom } from '../programme/sessions.service';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { outcomeOf } from './delay-outcome.service';
import {
  insertDelay,
  markUndone,
  selectDelay,
  selectStandingDelays,
  type StoredDelay,
} from './delays.queries';
import { speakersWithNewClashes, tellSpeakers } from './meeting-clashes.service';

const sameTime = (a: Interval, b: Interval): boolean => a.start === b.start && a.end === b.end;

async function workOut(
  ctx: Context,
  db: Db,
  input: DelayInput,
  locale: string,
): Promise<{ moves: Move[]; title: string; outcome: DelayOutcome }> {
  const [late] = await readListedSessions(db, [input.sessionId]);
  if (!late) throw notFound('session');
  if (late.cancelled) throw conflict('cancelled', phrase('refusal.delayCancelled'));
  if (input.version !== undefined && input.version !== late.updatedAt) {
    throw conflict('changed', phrase('refusal.sessionChanged'));
  }
  const inRoom = late.roomId ? await readListedSessions(db, await readSessionIdsInRoom(db, late.roomId)) : [];
  const moves = planDelay(late, inRoom, input, (await getForum(ctx)).timezone);
  return { moves, title: late.title, outcome: await outcomeOf(ctx, db, null, moves, locale) };
}

async function getDelay(db: Db, id: string): Promise<StoredDelay> {
  const delay = await selectDelay(db, id);
  if (!delay) throw notFound('delay');
  return delay;
}

async function carryOut(ctx: Context, tx: Tx, moves: Move[]): Promise<void> {
  await changeSessions(ctx, tx, { patch: moves.map(({ sessionId, to }) => ({ id: sessionId, ...to })) });
  await tellSpeakers(ctx, tx, await speakersWithNewClashes(ctx, tx, moves));
}

export const previewDelay = async (ctx: Context, input: DelayInput, locale: string): Promise<DelayOutcome> =>
  (await workOut(ctx, ctx.db, input, locale)).outcome;

function createDelay(
  ctx: Context,
  actor: Actor,
  input: DelayInput,
  claim: Claim,
  locale: string,
): Promise<DelayOutcome> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { moves, title, outcome } = await workOut(ctx, tx, input, locale);
    requireAsPreviewed(input.fingerprint, outcome.fingerprint);
    const delay = {
      id: await claim(tx),
      at: ctx.clock.now(),
      summary: describeDelay(title, input, moves.length),
      moves,
    };
    await carryOut(ctx, tx, moves);
    await insertDelay(tx, delay);
    await recordAction(ctx, tx, actor, 'schedule.delayed', delay.summary);
    return { ...outcome, id: delay.id };
  });
}

export const applyDelay = (
  ctx: Context,
  actor: Actor,
  body: DelayInput,
  locale: string,
): Promise<DelayOutcome> =>
  sendOnce(
    ctx,
    'delay',
    { actor, body },
    {
      create: (claim, input) => createDelay(ctx, actor, input, claim, locale),
      repeat: async (id) => outcomeOf(ctx, ctx.db, id, (await getDelay(ctx.db, id)).moves, locale),
      describe: async (id) => phrase('refusal.delayMade', { summary: (await getDelay(ctx.db, id)).summary }),
    },
  );

/** A session that was retimed by hand since keeps that time. Delays that build on this one are undone first. */
export function undoDelay(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const delay = await getDelay(tx, id);
    if (delay.undone) return;
    const moveOf = new Map(delay.moves.map((move) => [move.sessionId, move]));
    const others = (await selectStandingDelays(tx, delay.at)).filter((other) => other.id !== id);
    const back: Move[] = [];
    const leftAlone: string[] = [];
    for (const session of await readListedSessions(tx, [...moveOf.keys()])) {
      const { sessionId, from, to } = moveOf.get(session.id) as Move;
      if (sameTime(session, to)) {
        back.push({ sessionId, from: to, to: from });
        continue;
      }
      const later = others.find(({ moves }) =>
        moves.some((move) => move.sessionId === sessionId && sameTime(move.from, to)),
      );
      if (later) throw conflict('changed', phrase('refusal.undoLater', { summary: later.summary }));
      if (!sameTime(session, from)) leftAlone.push(session.title);
    }
    await carryOut(ctx, tx, back);
    await markUndone(tx, id, leftAlone);
    await recordAction(
      ctx,
      tx,
      actor,
      'schedule.undone',
      phrase('log.delayUndone', { summary: delay.summary }),
    );
  });
}
