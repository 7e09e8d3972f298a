import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { getForum } from '../forum/forum.service';

/** While the agenda is held back, its sessions and speakers exist for organisers alone. Costs no query. */
export async function seesAgenda(ctx: Context, actor: Pick<Actor, 'role'>): Promise<boolean> {
  return isOrganiser(actor) || (await getForum(ctx)).agendaPublished;
}

/** A collection that is empty for those from whom the agenda is held back. */
export const heldBack = <Row>(
  load: (db: Db, ids: string[] | null) => Promise<Row[]>,
): CollectionSource<Context, Row> => ({
  view: async (ctx, actor) => ((await seesAgenda(ctx, actor)) ? 'open' : 'held'),
  load: async (ctx, ids, view) => (view === 'open' ? load(ctx.db, ids) : []),
});

/** Every write to sessions, rooms or speakers takes this first, so what it reads stays true until it commits. */
export const lockAgenda = (tx: Tx): Promise<void> => takeLock(tx, 'agenda');
