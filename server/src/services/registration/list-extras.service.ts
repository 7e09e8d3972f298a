import { requireRoomForGroups } from '../../guards/group-names';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { ListedPerson, ListExtras } from '../../types/participant-list';
import { groupBy } from '../../utils/collections/group-by';
import { groupKey } from '../../utils/groups/group-names';
import { selectGroupNames, selectMemberships } from './participant-import.queries';
import { joinGroups } from './registration.extension-points';
import { setTicketCodes, withChangedTicketCodes } from './ticket-codes.service';

const CODE_SOURCE = 'list';

const byEmail = <Row>(
  rows: Row[],
  pick: (row: Row) => [string, string[] | undefined],
): Map<string, string[]> =>
  new Map(rows.map(pick).flatMap(([email, values]) => (values ? [[email, values]] : [])));

/** The groups that a list would make. It is refused before anything is saved if they are too many. */
export async function newGroupsOf(db: Db, people: ListedPerson[]): Promise<string[]> {
  const named = new Set(people.flatMap(({ groups = [] }) => groups));
  if (named.size === 0) return [];
  const known = new Set((await selectGroupNames(db)).map(groupKey));
  const added = [...named].filter((name) => !known.has(groupKey(name)) && known.add(groupKey(name)));
  requireRoomForGroups(known.size);
  return added;
}

/** For each address whose groups or ticket codes change, the new ones. */
export async function planExtras(db: Db, people: ListedPerson[]): Promise<Map<string, ListExtras>> {
  const groups = byEmail(people, (person) => [person.email, person.groups]);
  const codes = byEmail(people, (person) => [person.email, person.ticketCodes]);
  const extras = new Map<string, ListExtras>();

  const memberships = groups.size > 0 ? await selectMemberships(db, [...groups.keys()]) : [];
  const held = groupBy(memberships, ({ email }) => email);
  for (const [email, names] of groups) {
    const own = held.get(email) ?? [];
    const [named, isIn] = [new Set(names.map(groupKey)), new Set(own.map(({ name }) => groupKey(name)))];
    const changedGroups = [
      ...names.filter((name) => !isIn.has(groupKey(name))),
      ...own.flatMap(({ name, listed }) => (listed && !named.has(groupKey(name)) ? name : [])),
    ].sort();
    if (changedGroups.length > 0) extras.set(email, { groups: names, changedGroups });
  }
  for (const email of codes.size > 0 ? await withChangedTicketCodes(db, CODE_SOURCE, codes) : [])
    extras.set(email, { ...extras.get(email), ticketCodes: codes.get(email) });
  return extras;
}

/** Call once the people are on the list. */
export async function saveExtras(
  ctx: Context,
  tx: Tx,
  rows: (ListExtras & { entry: { email: string } })[],
): Promise<void> {
  const groups = byEmail(rows, (row) => [row.entry.email, row.groups]);
  const codes = byEmail(rows, (row) => [row.entry.email, row.ticketCodes]);
  if (groups.size > 0) for (const join of joinGroups.handlers(ctx)) await join(ctx, tx, groups);
  if (codes.size > 0) await setTicketCodes(tx, CODE_SOURCE, codes);
}
