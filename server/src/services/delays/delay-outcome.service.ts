import type { DelayOutcome } from '@core/types/api/schedule';
import type { Interval } from '@core/types/interval';
import { MINUTE } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { Move } from '../../types/agenda';
import type { Db } from '../../types/database';
import { fingerprintOf } from '../../utils/collections/previews';
import { bookmarkersToNotify } from '../programme/bookmarks.service';
import { readListedSessions } from '../programme/sessions.service';
import { isHeldBack } from '../programme/visibility.service';
import { selectStandingDelays, toDelay } from './delays.queries';
import { speakersWithNewClashes } from './meeting-clashes.service';

/** A second delay within this time is probably an accidental repeat of the first. */
const RECENT = 10 * MINUTE;

const toSpan = ({ start, end }: Interval): { start: string; end: string } => ({
  start: toIso(start),
  end: toIso(end),
});

/** Moves as the organiser sees them. The first is that of the late session. `id` is `null` in a preview. */
export async function outcomeOf(
  ctx: Context,
  db: Db,
  id: string | null,
  moves: Move[],
  locale: string,
): Promise<DelayOutcome> {
  const ids = moves.map(({ sessionId }) => sessionId);
  const sessions = new Map((await readListedSessions(db, ids)).map((session) => [session.id, session]));
  const recent = (await selectStandingDelays(db, ctx.clock.now() - RECENT)).filter(
    (delay) => delay.id !== id && delay.moves.some(({ sessionId }) => sessions.has(sessionId)),
  );
  const bookmarkers = await bookmarkersToNotify(ctx, db, ids);
  const heldBack = await isHeldBack(ctx, ids[0] ?? '');
  return {
    id,
    fingerprint: fingerprintOf([moves, heldBack]),
    version: toIso(sessions.get(ids[0] ?? '')?.updatedAt ?? 0),
    moves: moves.flatMap(({ sessionId, from, to }) => {
      const session = sessions.get(sessionId);
      return session ? { sessionId, title: session.title, from: toSpan(from), to: toSpan(to) } : [];
    }),
    recent: recent.map((delay) => toDelay(delay, locale)),
    heldBack,
    bookmarkers: new Set([...bookmarkers.values()].flat()).size,
    speakersWithMeetings: (await speakersWithNewClashes(ctx, db, moves)).length,
  };
}
