import type { Db } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';

type Select<Row> = (db: Db, keys: string[]) => Promise<Row[]>;

/** Resolves when no promise callback is left to run, without waiting for I/O or a timer. */
const afterCallbacks = (): Promise<void> =>
  new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));

/**
 * Makes a read by keys whose simultaneous calls share one query. `keysOf` names the keys that a row belongs to.
 * A call gets the rows of each of its keys, in the query's order, and must not modify them.
 * Nothing is cached: the query starts after the call, on the connection or transaction that the call gave.
 */
export function batchedRead<Row>(select: Select<Row>, keysOf: (row: Row) => (string | null)[]): Select<Row> {
  const gathering = new WeakMap<Db, { keys: Set<string>; rows: Promise<Map<string, Row[]>> }>();

  async function read(db: Db, keys: Set<string>): Promise<Map<string, Row[]>> {
    await afterCallbacks();
    gathering.delete(db);
    const found = new Map<string, Row[]>();
    for (const chunk of chunks([...keys])) {
      const groups = new Map<string | null, Row[]>(chunk.map((key) => [key, []]));
      for (const row of await select(db, chunk)) for (const key of keysOf(row)) groups.get(key)?.push(row);
      for (const key of chunk) found.set(key, groups.get(key) ?? []);
    }
    return found;
  }

  return async (db, keys) => {
    if (keys.length === 0) return [];
    let batch = gathering.get(db);
    if (!batch) {
      const all = new Set<string>();
      batch = { keys: all, rows: read(db, all) };
      gathering.set(db, batch);
    }
    for (const key of keys) batch.keys.add(key);
    const found = await batch.rows;
    const rows: Row[] = [];
    for (const key of new Set(keys)) for (const row of found.get(key) ?? []) rows.push(row);
    return rows;
  };
}
