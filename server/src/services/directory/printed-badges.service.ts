import { newId } from '../../lib/crypto/ids';
import { takeLock } from '../../lib/db/meta';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { endPrints, insertPrints, selectCurrentPrints } from './printed-badges.queries';

/** The code to print for each address. It is the one printed before, unless `replace` ends that. */
export async function issuePrintedCodes(
  ctx: Context,
  tx: Tx,
  emails: string[],
  { replace = false } = {},
): Promise<Map<string, string>> {
  await takeLock(tx, 'printed-badges');
  if (replace) await endPrints(tx, emails);
  const codes = new Map((await selectCurrentPrints(tx, emails)).map(({ email, code }) => [email, code]));
  const fresh = emails
    .filter((email) => !codes.has(email))
    .map((email) => ({ email, code: newId(), state: 'current' as const, createdAt: ctx.clock.now() }));
  await insertPrints(tx, fresh);
  for (const { email, code } of fresh) codes.set(email, code);
  return codes;
}
