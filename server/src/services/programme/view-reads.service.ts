import { LRUCache } from 'lru-cache';
import { batchedRead } from '../../lib/db/batched-read';
import type { Db } from '../../types/database';
import type { View } from '../../types/visibility';
import { keyOfView, viewOfKey } from './visibility.service';

type SelectInView<Row> = (db: Db, keys: string[], view: View) => Promise<Row[]>;

/** A `batchedRead` whose query depends on a view. Callers who see the same share a query. */
export function batchedReadInView<Row>(
  select: SelectInView<Row>,
  keysOf: (row: Row) => (string | null)[],
): SelectInView<Row> {
  const reads = new LRUCache<string, (db: Db, keys: string[]) => Promise<Row[]>>({
    max: 200,
    memoMethod: (viewKey) => batchedRead((db, keys) => select(db, keys, viewOfKey(viewKey)), keysOf),
  });
  return (db, keys, view) => reads.memo(keyOfView(view))(db, keys);
}
