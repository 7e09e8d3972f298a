import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { insertAction } from './audit.queries';

/** Adds to the log that organisers read. `action` is a stable code; `detail` is a sentence for people. */
export async function recordAction(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  action: string,
  detail: string,
): Promise<void> {
  await insertAction(tx, { id: newId(), at: ctx.clock.now(), actorEmail: actor.email, action, detail });
}
