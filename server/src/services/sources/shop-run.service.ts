import { setImmediate as nextTurn } from 'node:timers/promises';
import { fetchRule } from '../../guards/fetch-address';
import type { Context } from '../../lib/runtime/context';
import { readEventbrite } from '../../lib/shops/eventbrite';
import { readPretix } from '../../lib/shops/pretix';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { Membership } from '../../types/groups';
import type { Run, RunResult, ShopTicket, TicketRow } from '../../types/sources';
import { chunks } from '../../utils/collections/chunks';
import { groupBy } from '../../utils/collections/group-by';
import { groupKey } from '../../utils/groups/group-names';
import { importer } from '../../utils/sources/importer';
import { describeChanges } from '../../utils/sources/run-changes';
import { hostOf } from '../../utils/sources/source-address';
import { cleanTicket, holdersOf, planTicket } from '../../utils/sources/ticket-plan';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { findOrCreateGroups, groupIdsByKey } from '../groups/groups.service';
import { changeMembers, registrationIdsOf } from '../groups/members.service';
import { changeList } from '../registration/list-changes.service';
import { readFormerAddresses } from '../registration/list-plan.service';
import { registerPeople } from '../registration/participant-import.service';
import { setTicketDigests, ticketDigest } from '../registration/ticket-codes.service';
import { reinstateHolders, suspendCancelled } from './cancellations.service';
import { readmitBuyers } from './removed-holders.service';
import { selectTickets, selectTicketsOf, upsertTickets } from './tickets.queries';

const isValid = ({ state }: TicketRow): boolean => state === 'valid';

/** Someone leaves a group only when their last ticket of its type goes. `held` are all their valid tickets. */
async function followTypes(
  ctx: Context,
  tx: Tx,
  { gained, lost, held }: Record<'gained' | 'lost' | 'held', TicketRow[]>,
): Promise<void> {
  await findOrCreateGroups(
    tx,
    gained.flatMap(({ type }) => type ?? []),
  );
  const groups = await groupIdsByKey(tx);
  const registrations = await registrationIdsOf(tx, [
    ...new Set([...gained, ...lost].map(({ email }) => email)),
  ]);
  const memberships = (rows: TicketRow[]): Membership[] =>
    rows.flatMap(({ email, type }) => {
      const [groupId, registrationId] = [type && groups.get(groupKey(type)), registrations.get(email)];
      return groupId && registrationId ? [{ groupId, registrationId }] : [];
    });
  const placeOf = ({ email, type }: TicketRow): string => `${email} ${groupKey(type ?? '')}`;
  const stillHeld = new Set(held.map(placeOf));
  const remove = memberships(lost.filter((row) => !stillHeld.has(placeOf(row))));
  await changeMembers(ctx, tx, { add: memberships(gained), remove });
}

/** Stores tickets, and gives their holders the groups and door codes that follow. Returns the rows that changed. */
async function saveTickets(ctx: Context, tx: Tx, actor: Actor, tickets: ShopTicket[]): Promise<TicketRow[]> {
  const sourceId = actor.id;
  const former = await readFormerAddresses(
    tx,
    tickets.flatMap(({ email }) => email ?? []),
  );
  const addressOf = ({ email }: ShopTicket): string => former.get(email ?? '') ?? email ?? '';
  const registered = await registrationIdsOf(tx, tickets.map(addressOf));
  const ids = tickets.map(({ id }) => id);
  const stored = groupBy(await selectTickets(tx, sourceId, ids), ({ ticketId }) => ticketId);
  const written = tickets.flatMap((ticket) => {
    const holder = registered.has(addressOf(ticket)) ? addressOf(ticket) : null;
    const code = ticket.code && ticketDigest(ticket.code);
    return planTicket(sourceId, { ...ticket, code }, holder, stored.get(ticket.id) ?? []);
  });
  if (written.length === 0) return written;
  await upsertTickets(tx, written);

  const emails = [...new Set(written.map(({ email }) => email))];
  const theirs = await selectTicketsOf(tx, emails);
  const held = theirs.filter(isValid);
  const lost = written.flatMap(({ ticketId, email }) =>
    (stored.get(ticketId) ?? []).filter((row) => row.email === email && isValid(row)),
  );
  await followTypes(ctx, tx, { gained: written.filter(isValid), lost, held });
  const codes = new Map(emails.map((email) => [email, [] as string[]]));
  for (const row of held) if (row.sourceId === sourceId && row.code) codes.get(row.email)?.push(row.code);
  await setTicketDigests(tx, sourceId, codes);
  await reinstateHolders(ctx, tx, actor, theirs);
  return written;
}

/** Every page is read before anything is written, so a shop that fails halfway changes nothing. */
export async function runShop(ctx: Context, { source, signal, requireLease }: Run): Promise<RunResult> {
  const { locales } = await getForum(ctx);
  const { cursor, tickets: received } = await (source.kind === 'pretix' ? readPretix : readEventbrite)({
    url: source.url,
    token: source.token ?? '',
    since: source.cursor,
    language: locales[0]?.split('-')[0] ?? 'en',
    fetching: { rule: fetchRule(ctx.settings), timeoutMs: ctx.settings.fetchTimeout, signal },
  });
  // An order that changes while the pages are read can be on two of them.
  const latest = new Map<string, ShopTicket>();
  for (const chunk of chunks(received)) {
    await nextTurn();
    for (const ticket of chunk.map(cleanTicket)) latest.set(ticket.id, ticket);
  }
  const tickets = [...latest.values()];

  const actor = importer(source.id, hostOf(source));
  const counts = { peopleAdded: 0, peopleChanged: 0, ticketsValid: 0, ticketsCancelled: 0 };
  await requireLease();
  await readmitBuyers(ctx, source, tickets);
  for (const people of chunks(holdersOf(tickets))) {
    await requireLease();
    for (const { outcome } of await registerPeople(ctx, actor, people))
      if (outcome !== 'unchanged') counts[outcome === 'added' ? 'peopleAdded' : 'peopleChanged']++;
  }
  for (const chunk of chunks(tickets)) {
    await nextTurn();
    await requireLease();
    for (const row of await changeList(ctx, (tx) => saveTickets(ctx, tx, actor, chunk)))
      counts[isValid(row) ? 'ticketsValid' : 'ticketsCancelled']++;
  }
  const peopleSuspended = source.onCancel === 'suspend' ? await suspendCancelled(ctx, actor, source.id) : 0;

  const ticketsSkipped = tickets.filter(({ state, email }) => state === 'valid' && !email).length;
  const changes = describeChanges({ ...counts, peopleSuspended, ticketsSkipped });
  if (changes) await ctx.write((tx) => recordAction(ctx, tx, actor, 'participants.imported', changes));
  return { cursor, changes };
}
