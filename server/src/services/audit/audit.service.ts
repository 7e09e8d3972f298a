import type { Text } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { insertAction } from './audit.queries';
import { english } from '../../utils/i18n/wording-for';

/** Adds to the log that organisers read. `action` is a stable code; `detail` is a sentence for people. */
export async function recordAction(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  action: string,
  detail: Text,
): Promise<void> {
  await insertAction(tx, {
    id: newId(),
    at: ctx.clock.now(),
    actorEmail: actor.email,
    action,
    detail: english.say(detail),
    phrase: JSON.stringify(detail),
  });
}
