import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { conflict, notFound } from '@core/types/errors';
import { toIso } from '@core/utils/forum-time';
import type { Interval } from '@core/types/interval';
import { MINUTE } from '@core/types/limits';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/context';
import { newId } from '../../lib/ids';
import type { Actor } from '../../types/actor';
import type { Move } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { describeDelay, planDelay } from '../../utils/delay-plan';
import { fingerprintOf } from '../../utils/previews';
import { lockAgenda } from '../agenda/agenda-access.service';
import { readBookmarkers } from '../agenda/bookmarks.service';
import { changeSessions } from '../agenda/session-changes.service';
import { readListedSessions, readSessionIdsInRoom } from '../agenda/sessions.service';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { insertDelay, markUndone, selectDelay, selectStandingDelays, toDelay } from './delays.queries';
import { speakersWithNewClashes, tellSpeakers } from './meeting-clashes.service';

/** A second delay this soon after the first is more likely a repeat of it than news. */
const RECENT = 10 * MINUTE;

const sameTime = (a: Interval, b: Interval): boolean => a.start === b.start && a.end === b.end;

const toSpan = ({ start, end }: Interval): { start: string; end: string } => ({
  start: toIso(start),
  end: toIso(end),
});

async function workOut(
  ctx: Context,
  db: Db,
  input: DelayInput,
): Promise<{ moves: Move[]; title: string; outcome: DelayOutcome }> {
  const [late] = await readListedSessions(db, [input.sessionId]);
  if (!late) throw notFound('session');
  if (late.cancelled) throw conflict('cancelled', 'This session is cancelled.');
  if (input.version !== undefined && input.version !== late.updatedAt) {
    throw conflict('changed', 'This session has just been changed. Check the new preview.');
  }
  const inRoom = late.roomId ? await readListedSessions(db, await readSessionIdsInRoom(db, late.roomId)) : [];
  const { timezone, agendaPublished } = await getForum(ctx);
  const moves = planDelay(late, inRoom, input, timezone);
  const moved = new Set(moves.map(({ sessionId }) => sessionId));
  const recent = (await selectStandingDelays(db, ctx.clock.now() - RECENT)).filter((delay) =>
    delay.moves.some(({ sessionId }) => moved.has(sessionId)),
  );
  const titles = new Map(inRoom.map(({ id, title }) => [id, title]));
  const told = agendaPublished ? moves : [];
  const bookmarkers = await readBookmarkers(
    db,
    told.map(({ sessionId }) => sessionId),
  );
  const outcome = {
    id: null,
    fingerprint: fingerprintOf([moves, agendaPublished]),
    recent: recent.map(toDelay),
    heldBack: !agendaPublished,
    version: toIso(late.updatedAt),
    moves: moves.map(({ sessionId, from, to }) => ({
      sessionId,
      title: titles.get(sessionId) ?? late.title,
      from: toSpan(from),
      to: toSpan(to),
    })),
    bookmarkers: new Set([...bookmarkers.values()].flat()).size,
    speakersWithMeetings: (await speakersWithNewClashes(ctx, db, told)).length,
  };
  return { moves, title: late.title, outcome };
}

async function carryOut(ctx: Context, tx: Tx, moves: Move[]): Promise<void> {
  await changeSessions(ctx, tx, { patch: moves.map(({ sessionId, to }) => ({ id: sessionId, ...to })) });
  if ((await getForum(ctx)).agendaPublished)
    await tellSpeakers(ctx, tx, await speakersWithNewClashes(ctx, tx, moves));
}

export const previewDelay = async (ctx: Context, input: DelayInput): Promise<DelayOutcome> =>
  (await workOut(ctx, ctx.db, input)).outcome;

export function applyDelay(ctx: Context, actor: Actor, input: DelayInput): Promise<DelayOutcome> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { moves, title, outcome } = await workOut(ctx, tx, input);
    requireAsPreviewed(input.fingerprint, outcome.fingerprint);
    const delay = {
      id: newId(),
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

/** A session that was retimed by hand since keeps that time. Delays that build on this one are undone first. */
export function undoDelay(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const delay = await selectDelay(tx, id);
    if (!delay) throw notFound('delay');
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
      if (later) throw conflict('changed', `Undo the later delay first: ${later.summary}`);
      if (!sameTime(session, from)) leftAlone.push(session.title);
    }
    await carryOut(ctx, tx, back);
    await markUndone(tx, id, leftAlone);
    await recordAction(ctx, tx, actor, 'schedule.undone', `Undid: ${delay.summary}`);
  });
}
