import { inChunks } from '../../lib/db/bulk';
import { hashSecret } from '../../lib/crypto/ids';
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

/** Those of `addresses` that were corrected or removed, each with its person's present address. */
export async function selectFormerAddresses(
  db: Db,
  addresses: string[],
): Promise<Map<string, string | null>> {
  const byDigest = new Map(addresses.map((address) => [hashSecret(address), address]));
  const rows = await inChunks([...byDigest.keys()], (chunk) =>
    db.selectFrom('formerAddresses').selectAll().where('digest', 'in', chunk).execute(),
  );
  return new Map(rows.map(({ digest, email }) => [byDigest.get(digest) as string, email]));
}

/** Marks fields as edited by hand, so that an import changes them only after confirmation. */
export async function markSetByHand(tx: Tx, email: string, fields: ListField[]): Promise<void> {
  const row = await tx
    .selectFrom('participants')
    .select('byHand')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  const byHand = JSON.stringify([...new Set([...(JSON.parse(row.byHand) as ListField[]), ...fields])]);
  await tx.updateTable('participants').set({ byHand }).where('email', '=', email).execute();
}
