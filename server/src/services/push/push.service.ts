import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { Notice } from '../../types/notices';
import { selectRecipients, selectRegistrationId } from './devices.queries';
import { dispatchJob } from './dispatch.service';
import { insertNotice } from './queues.queries';

let lastSerial = 0;

/** Queues a push that is sent after `tx` commits. A vendor failure never reaches the caller. */
export async function queueNotice(ctx: Context, tx: Tx, notice: Notice): Promise<void> {
  const senderId = notice.kind === 'personal' ? notice.senderId : undefined;
  // Someone who is being removed from the list has no registration any more.
  const sender = senderId && ((await selectRegistrationId(tx, senderId)) ?? senderId);
  // Microseconds, so that notices of one millisecond keep their order.
  lastSerial = Math.max(lastSerial + 1, Date.now() * 1000);
  await insertNotice(tx, lastSerial, { ...notice, sender });
  await ctx.outbox.add(tx, dispatchJob, null);
}

/** Whether a push reaches the person: it is switched on, and a signed-in device of theirs takes it. */
export async function hasPush(ctx: Context, userId: string): Promise<boolean> {
  const [person] = await selectRecipients(ctx.db, [userId]);
  return !!person && (person.browsers.length > 0 || (person.hasNativePush && !!ctx.settings.oneSignal));
}
