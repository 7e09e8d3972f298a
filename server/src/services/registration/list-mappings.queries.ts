import type { Db, Tx } from '../../types/database';
import type { RememberedMapping } from '../../types/import-mapping';
import { fingerprintOf } from '../../utils/collections/previews';

const MOST_RECALLED = 50;

/** Newest first. */
export async function selectListMappings(db: Db): Promise<RememberedMapping[]> {
  const rows = await db
    .selectFrom('listMappings')
    .select('remembered')
    .orderBy('usedAt', 'desc')
    .limit(MOST_RECALLED)
    .execute();
  return rows.map(({ remembered }) => JSON.parse(remembered) as RememberedMapping);
}

export async function saveListMapping(tx: Tx, mapping: RememberedMapping, usedAt: number): Promise<void> {
  const values = { remembered: JSON.stringify(mapping), usedAt };
  await tx
    .insertInto('listMappings')
    .values({ id: fingerprintOf(mapping.headers.toSorted()), ...values })
    .onConflict((clash) => clash.column('id').doUpdateSet(values))
    .execute();
}
