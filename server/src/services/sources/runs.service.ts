// Runs a source under a lease in the database, so that one node runs it at a time.
import { Refusal } from '@core/types/errors';
import { MINUTE } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase } from '@core/types/messages/phrase';
import { type Context, perContext } from '../../lib/runtime/context';
import type { Run, SourceRow } from '../../types/sources';
import { isAhead } from '../../utils/sources/source-status';
import { runProgramme } from './programme-run.service';
import { recordFailure, recordSuccess } from './run-record.service';
import { runShop } from './shop-run.service';
import { selectSource, type SourcePatch, updateInRun } from './sources.queries';

const LEASE = MINUTE;

const thisNode = perContext(() => ({ stopping: new AbortController(), runs: new Set<Promise<void>>() }));

export const isRunning = ({ leasedUntil }: SourceRow, now: number): boolean =>
  isAhead(leasedUntil, LEASE, now);

export const isThrottled = ({ retryAt }: SourceRow, now: number): boolean =>
  isAhead(retryAt, SOURCE_LIMITS.longestRetryAfter, now);

export const stopSignal = (ctx: Context): AbortSignal => thisNode(ctx).stopping.signal;

export async function stopRuns(ctx: Context): Promise<void> {
  thisNode(ctx).stopping.abort();
  await Promise.allSettled(thisNode(ctx).runs);
}

async function perform(ctx: Context, source: SourceRow): Promise<void> {
  const renew = (): Promise<SourceRow | undefined> =>
    ctx.write((tx) => updateInRun(tx, source, { leasedUntil: ctx.clock.now() + LEASE }));
  const run: Run = {
    source,
    signal: stopSignal(ctx),
    async requireLease() {
      run.signal.throwIfAborted();
      if ((await selectSource(ctx.db, source.id))?.runs !== source.runs)
        throw new Refusal(409, 'lease_lost', phrase('sourceRuns.broken'));
    },
  };
  let renewal: Promise<unknown> | undefined;
  const timer = setInterval(() => (renewal = renew().catch(ctx.report)), LEASE / 4);
  const [outcome] = await Promise.allSettled([
    (source.kind === 'programme' ? runProgramme : runShop)(ctx, run),
  ]);
  clearInterval(timer);
  await renewal;

  if (outcome.status === 'fulfilled') return recordSuccess(ctx, source, outcome.value);
  if (run.signal.aborted)
    return void (await ctx.write((tx) => updateInRun(tx, source, { leasedUntil: null })));
  if (outcome.reason instanceof Refusal) return recordFailure(ctx, source, outcome.reason);
  ctx.report(outcome.reason);
  return recordFailure(ctx, source, { text: phrase('sourceRuns.broken'), details: {} });
}

/** Runs a source that was read as not running. Answers false if another run has started since it was read. */
export async function tryRun(ctx: Context, source: SourceRow, patch: SourcePatch = {}): Promise<boolean> {
  const lease = { ...patch, runs: source.runs + 1, leasedUntil: ctx.clock.now() + LEASE };
  const leased = await ctx.write((tx) => updateInRun(tx, source, lease));
  if (!leased) return false;
  const { runs } = thisNode(ctx);
  const run = perform(ctx, leased);
  runs.add(run);
  await run.finally(() => runs.delete(run));
  return true;
}
