import type { Context } from '../../lib/runtime/context';
import { jobKind } from '../../lib/outbox/job';
import type { Tx } from '../../types/database';
import type { Mail } from '../../types/notices';

export const plainMail = jobKind<Mail>('mail', { queue: 'mail', priority: 3 });

/** Sends once `tx` has committed, behind any sign-in mail. It is stored as it is, so it holds no secret. */
export const queueMail = (ctx: Context, tx: Tx, mail: Mail): Promise<void> =>
  ctx.outbox.add(tx, plainMail, mail);
