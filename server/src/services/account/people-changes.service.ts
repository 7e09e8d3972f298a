import { IDS_PER_SIGNAL, topic } from '../../lib/realtime/bus';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { selectUserIds } from './users.queries';
import { onPeopleChanged, type ChangedPeople } from './account.extension-points';

/** The ids of users whose profile, role, standing or tokens changed, or who are gone. */
export const usersChanged = topic<string[]>('users-changed');

export async function announcePeople(ctx: Context, tx: Tx, people: ChangedPeople): Promise<void> {
  for (const handle of onPeopleChanged.handlers(ctx)) await handle(ctx, tx, people);
  for (const ids of chunks(people.userIds, IDS_PER_SIGNAL)) await ctx.bus.publish(tx, usersChanged, ids);
}

/** Call after writing to `users`, `participants` or `suspensions`, to update caches, sockets and other features. */
export async function peopleChanged(ctx: Context, tx: Tx, emails: string[]): Promise<void> {
  if (emails.length > 0) await announcePeople(ctx, tx, { emails, userIds: await selectUserIds(tx, emails) });
}
