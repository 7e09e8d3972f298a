import { email as emailField } from '@core/types/fields';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { GROUP_LIMITS } from '@core/types/limits/groups';
import type { ListedPerson } from '../../types/participant-list';
import type { ShopTicket, TicketRow } from '../../types/sources';
import { oneLine, shortened } from '../text/storable-text';

const tidy = (value: string | null, most: number): string | null =>
  shortened(oneLine(value ?? ''), most) || null;

/** An address is never taken as a name, since names are shown to others. */
export function cleanTicket(ticket: ShopTicket): ShopTicket {
  return {
    ...ticket,
    id: tidy(ticket.id, TEXT_LIMITS.name) ?? '',
    email: emailField.safeParse(ticket.email).data ?? null,
    name: ticket.name?.includes('@') ? null : tidy(ticket.name, TEXT_LIMITS.name),
    organisation: tidy(ticket.organisation, TEXT_LIMITS.organisation),
    title: tidy(ticket.title, TEXT_LIMITS.jobTitle),
    type: tidy(ticket.type, GROUP_LIMITS.name),
  };
}

/** One person for each address with a valid ticket, described by the first of their tickets. A shop sets no role. */
export function holdersOf(tickets: ShopTicket[]): ListedPerson[] {
  const people = new Map<string, ListedPerson>();
  for (const { state, email, name, organisation, title } of tickets) {
    if (state === 'valid' && email && !people.has(email))
      people.set(email, { row: people.size + 1, email, role: null, name, organisation, title });
  }
  return [...people.values()];
}

/**
 * The rows of one ticket that must be written. `holder` is its holder's address on the participant list, or `null`
 * if they are not on it. A ticket that passes to someone else is cancelled for its former holder.
 */
export function planTicket(
  sourceId: string,
  { id: ticketId, state, type, code }: ShopTicket,
  holder: string | null,
  stored: TicketRow[],
): TicketRow[] {
  const own = stored.find(({ email }) => email === holder);
  const lost = stored
    .filter((row) => row.state === 'valid' && (row !== own || state !== 'valid'))
    .map((row): TicketRow => ({ ...row, state: 'cancelled' }));
  if (!holder || state === 'unpaid') return lost;
  const isCurrent =
    state === 'valid' ? own?.state === 'valid' && own.type === type && own.code === code : own !== undefined;
  if (isCurrent) return lost;
  const suspendedAt = own?.suspendedAt ?? null;
  return [...lost, { sourceId, ticketId, email: holder, type, code, state, suspendedAt }];
}
