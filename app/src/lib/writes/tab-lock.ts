import { SECOND } from '@core/types/limits/common';

/** Longer than a request may take. A tab that holds a lock for longer has been suspended. */
const PATIENCE = 20 * SECOND;

/** Runs `work` while no other tab runs work of this name. A page without https has no locks, and just runs it. */
export async function withTabLock(name: string, work: () => Promise<void>): Promise<void> {
  let started: Promise<void> | undefined;
  const run = (): Promise<void> => (started ??= work());
  if (!navigator.locks) return run();
  await navigator.locks
    .request(name, { signal: AbortSignal.timeout(PATIENCE) }, run)
    .catch(() => started ?? navigator.locks.request(name, { steal: true }, run).catch(run));
}
