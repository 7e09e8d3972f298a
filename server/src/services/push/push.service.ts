import type { Context } from '../../lib/context';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import type { Notice } from '../../types/notices';

export const noticeJob = jobKind<Notice>('notice', { lane: 'push' });

/** Pushes once `tx` has committed. A vendor's trouble never reaches the caller. */
export const queueNotice = (ctx: Context, tx: Tx, notice: Notice): Promise<void> =>
  ctx.outbox.add(tx, noticeJob, notice);
