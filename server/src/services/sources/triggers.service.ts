// The three things that start a run: its schedule, an organiser, and an unknown address at sign-in.
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { within } from '../../lib/concurrency/within';
import { type Context, perContext, repeat } from '../../lib/runtime/context';
import type { SourceRow } from '../../types/sources';
import { isAhead } from '../../utils/sources/source-status';
import { isRunning, isThrottled, stopRuns, stopSignal, tryRun } from './runs.service';
import { selectSource, selectSources, type SourcePatch } from './sources.queries';
import { getSource } from './sources.service';

const SCHEDULE_TICK = 10 * SECOND;
const POLL = 100;

/** The looks that sign-ins on this node wait for, by source and run. */
const looks = perContext(() => new Map<string, Promise<void>>());

export async function runDueSources(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = (await selectSources(ctx.db)).filter(
    (source) =>
      !source.paused &&
      !isRunning(source, now) &&
      !isThrottled(source, now) &&
      !isAhead(source.dueAt, SOURCE_LIMITS.longestRetryAfter, now),
  );
  await Promise.all(due.map((source) => tryRun(ctx, source)));
}

export function startSchedule(ctx: Context): void {
  // Not awaited, so that a slow source delays no other. The lease keeps its runs from overlapping.
  repeat(ctx, SCHEDULE_TICK, async () => void runDueSources(ctx).catch(ctx.report));
  ctx.onStop(() => stopRuns(ctx));
}

/**
 * Resolves when a run that started after `seen` was read has ended, on this node or another. `claim` gives what
 * to store if this node starts it, or `null` while it is too soon.
 */
async function untilNextRun(
  ctx: Context,
  seen: SourceRow,
  claim: (source: SourceRow, now: number) => SourcePatch | null,
): Promise<void> {
  while (!stopSignal(ctx).aborted) {
    const [source, now] = [await selectSource(ctx.db, seen.id), ctx.clock.now()];
    if (!source || isThrottled(source, now)) return;
    const lastEnded = source.leasedUntil === null ? source.runs : source.runs - 1;
    if (lastEnded > seen.runs) return;
    const patch = isRunning(source, now) ? null : claim(source, now);
    if (patch && (await tryRun(ctx, source, patch))) return;
    await pause(POLL);
  }
}

/** A programme that waits for review is compared again, since the agenda may have changed in its favour. */
export async function syncNow(ctx: Context, id: string): Promise<void> {
  await untilNextRun(ctx, await getSource(ctx.db, id), ({ review }) => (review ? { cursor: null } : {}));
}

function sharedLook(ctx: Context, shop: SourceRow): Promise<void> {
  const { lookGap } = SOURCE_LIMITS;
  const key = `${shop.id} ${shop.runs}`;
  const look =
    looks(ctx).get(key) ??
    untilNextRun(ctx, shop, ({ lookedAt }, now) =>
      isAhead((lookedAt ?? 0) + lookGap, lookGap, now) ? null : { lookedAt: now },
    )
      .catch(ctx.report)
      .finally(() => looks(ctx).delete(key));
  looks(ctx).set(key, look);
  return look;
}

/** Asks the shops for their newest tickets. Everyone who comes before a look starts shares it. */
export async function lookForNewTickets(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const hasJustFailed = ({ failures, checkedAt }: SourceRow): boolean =>
    failures > 1 && isAhead((checkedAt ?? 0) + MINUTE, MINUTE, now);
  const shops = (await selectSources(ctx.db)).filter(
    (source) => source.kind !== 'programme' && !source.paused && !hasJustFailed(source),
  );
  if (shops.length === 0) return;
  const looked = Promise.all(shops.map((shop) => sharedLook(ctx, shop)));
  // A slow shop's look goes on, and may let the person in at their next try.
  await within(SOURCE_LIMITS.lookPatience, looked).catch(() => undefined);
}
