import { latestEnd } from '../../utils/db/clock-slack';
import type { Store } from '../db/store';

/**
 * After the clock is set back, reschedules the jobs that were timed by the wrong clock. Each waits its
 * original delay again.
 */
export async function pullBackJobs(store: Store, now: number): Promise<void> {
  const latest = latestEnd(0, now);
  const ahead = store.db.selectFrom('jobs').select('id').where('delayedFrom', '>', latest).limit(1);
  if (!(await ahead.executeTakeFirst())) return;
  await store.write((tx) =>
    tx
      .updateTable('jobs')
      .set((row) => ({
        dueAt: row(row('dueAt', '-', row.ref('delayedFrom').$notNull()), '+', now),
        delayedFrom: now,
      }))
      .where('delayedFrom', '>', latest)
      .execute(),
  );
}
