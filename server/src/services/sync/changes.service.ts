import type { CollectionName } from '@core/types/collections';
import { SECOND } from '@core/types/limits/common';
import { topic } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import { insertChanges, selectHeads } from './sync.queries';

const collectionChanged = topic<CollectionName>('collection-changed');

/**
 * Notes that rows were added, changed or removed, and gives the new revision. Open apps are asked to
 * refresh, unless `quiet` says that the caller sends them the rows itself.
 */
export async function recordChanges(
  ctx: Context,
  tx: Tx,
  collection: CollectionName,
  ids: string[],
  { quiet = false } = {},
): Promise<number> {
  if (ids.length === 0) return 0;
  if (!quiet) await ctx.bus.publish(tx, collectionChanged, collection);
  return insertChanges(tx, collection, ids);
}

export const revisionOf = async (db: Db, collection: CollectionName): Promise<number> =>
  (await selectHeads(db)).get(collection) ?? 0;

/** Over how long this node's apps spread a refresh that they are all asked for. */
export const refreshSpread = (ctx: Context): number =>
  Math.min(2 * ctx.realtime.io.sockets.sockets.size, 30 * SECOND);

/** Tells this node's clients what to refresh. The more there are, the longer changes gather and refreshes spread. */
export function announceChanges(ctx: Context): void {
  const { io } = ctx.realtime;
  const waiting = new Set<CollectionName>();
  let timer: NodeJS.Timeout | undefined;
  ctx.bus.on(collectionChanged, (collection) => {
    waiting.add(collection);
    const spreadMs = refreshSpread(ctx);
    timer ??= setTimeout(() => {
      io.local.emit('sync:changed', { collections: [...waiting], spreadMs });
      waiting.clear();
      timer = undefined;
    }, spreadMs / 2);
  });
  ctx.onStop(() => clearTimeout(timer));
}
