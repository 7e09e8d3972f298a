import { inChunks } from '../../lib/db/bulk';
import { hashSecret } from '../../lib/ids';
import type { Db, Tx } from '../../types/database';
import type { ListField } from '../../types/participant-list';

/** Keeps an import from registering `address` again. `email` is where its person is now, or `null` if removed. */
export async function rememberFormerAddress(tx: Tx, address: string, email: string | null): Promise<void> {
  await forgetFormerAddresses(tx, email ? [address, email] : [address]);
  await tx
    .insertInto('formerAddresses')
    .values({ digest: hashSecret(address), email })
    .execute();
}

/** Call for addresses that join the list. */
export async function forgetFormerAddresses(tx: Tx, addresses: string[]): Promise<void> {
  await inChunks(addresses.map(hashSecret), (chunk) =>
    tx.deleteFrom('formerAddresses').where('digest', 'in', chunk).execute(),
  );
}

export async function deleteFormerAddresses(tx: Tx): Promise<void> {
  await tx.deleteFrom('formerAddresses').execute();
}

/** Those of `addresses` that were corrected or removed, each with its person's present address. */
export async function selectFormerAddresses(
  db: Db,
  addresses: string[],
): Promise<Map<string, string | null>> {
  const rows = await db.selectFrom('formerAddresses').selectAll().execute();
  const byDigest = new Map(rows.map(({ digest, email }) => [digest, email]));
  const found = new Map<string, string | null>();
  for (const address of rows.length > 0 ? addresses : []) {
    const email = byDigest.get(hashSecret(address));
    if (email !== undefined) found.set(address, email);
  }
  return found;
}

/** Keeps an import from changing these fields unasked. */
export async function markSetByHand(tx: Tx, email: string, fields: ListField[]): Promise<void> {
  const row = await tx
    .selectFrom('participants')
    .select('byHand')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const byHand = JSON.stringify([...new Set([...(JSON.parse(row.byHand) as ListField[]), ...fields])]);
  await tx.updateTable('participants').set({ byHand }).where('email', '=', email).execute();
}
