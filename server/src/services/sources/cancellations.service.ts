import type { CancelledPerson } from '@core/types/api/sources';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase } from '@core/types/messages/phrase';
import { maySuspendAll } from '../../guards/unattended';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { TicketRow } from '../../types/sources';
import { recordAction } from '../audit/audit.service';
import { changeList, indexList } from '../registration/list-changes.service';
import { reinstateAddress, suspendAddress } from '../registration/standing.service';
import { getSource } from './sources.service';
import {
  type CancelledHolder,
  countHolders,
  selectCancelled,
  selectSuspensionTimes,
  settleTickets,
} from './tickets.queries';

const cancelledAt = async (db: Db, id: string): Promise<CancelledHolder[]> =>
  (await selectCancelled(db)).filter(({ sourceId }) => sourceId === id);

export async function listCancelled(ctx: Context, id: string): Promise<CancelledPerson[]> {
  await getSource(ctx.db, id);
  await indexList(ctx);
  return (await cancelledAt(ctx.db, id))
    .slice(0, SOURCE_LIMITS.cancelledShown)
    .flatMap(({ deskId, email, name }) => (deskId ? [{ id: deskId, email, name }] : []));
}

export const keepPeople = (ctx: Context, actor: Actor, id: string, deskIds: string[]): Promise<void> =>
  changeList(ctx, async (tx) => {
    await getSource(tx, id);
    const kept = (await cancelledAt(tx, id)).filter(({ deskId }) => deskId && deskIds.includes(deskId));
    if (kept.length === 0) return;
    const emails = kept.map(({ email }) => email);
    await settleTickets(tx, emails);
    await recordAction(
      ctx,
      tx,
      actor,
      'person.kept',
      phrase('sourceRuns.logKept', { emails: emails.join(', ') }),
    );
  });

/**
 * Suspends each person once, so that an organiser can lift it. Speakers and partners need no ticket and stay listed,
 * and so does everyone when many are cancelled at once.
 */
export async function suspendCancelled(ctx: Context, actor: Actor, id: string): Promise<number> {
  if ((await cancelledAt(ctx.db, id)).length === 0) return 0;
  return changeList(ctx, async (tx) => {
    const people = (await cancelledAt(tx, id)).filter(({ role }) => role === 'participant');
    if (people.length === 0 || !maySuspendAll(people.length, await countHolders(tx, id))) return 0;
    const emails = people.map(({ email }) => email);
    const already = await selectSuspensionTimes(tx, emails);
    await settleTickets(tx, [...already.keys()]);
    const others = emails.filter((email) => !already.has(email));
    for (const email of others) {
      await suspendAddress(ctx, tx, actor, email, phrase('sourceRuns.ticketCancelled'));
    }
    for (const [email, at] of await selectSuspensionTimes(tx, others)) await settleTickets(tx, [email], at);
    return others.length;
  });
}

/** Lifts the suspensions that a cancellation caused, for those who have a ticket again. `tickets` are all of theirs. */
export async function reinstateHolders(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  tickets: TicketRow[],
): Promise<void> {
  const holders = new Set(tickets.filter(({ state }) => state === 'valid').map(({ email }) => email));
  const causes = tickets.filter(({ email, suspendedAt }) => suspendedAt !== null && holders.has(email));
  const suspended = await selectSuspensionTimes(
    tx,
    causes.map(({ email }) => email),
  );
  for (const { email, suspendedAt } of causes) {
    if (suspended.get(email) !== suspendedAt) continue;
    suspended.delete(email);
    await reinstateAddress(ctx, tx, actor, email);
  }
}
