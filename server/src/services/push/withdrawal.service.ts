import type { Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import type { PushQueue } from '../../types/push';
import { groupBy } from '../../utils/collections/group-by';
import { waitingDrafts, withoutDrafts } from '../../utils/push/push-queue';
import { withdrawnPushes } from './push.extension-points';

/** Takes out of these queues, by user id, what their people may no longer see. A push can wait for minutes. */
export async function dropWithdrawn(ctx: Context, db: Db, queues: Map<string, PushQueue>): Promise<void> {
  const waiting = [...queues].flatMap(([userId, queue]) =>
    waitingDrafts(queue).map(({ tag, path }) => ({ userId, tag, path })),
  );
  if (waiting.length === 0) return;
  for (const find of withdrawnPushes.handlers(ctx)) {
    for (const [userId, drafts] of groupBy(await find(db, waiting), (draft) => draft.userId))
      queues.set(
        userId,
        withoutDrafts(
          queues.get(userId) as PushQueue,
          drafts.map(({ tag }) => tag),
        ),
      );
  }
}
