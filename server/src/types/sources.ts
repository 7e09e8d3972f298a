import type { Selectable } from 'kysely';
import type { Phrase } from '@core/types/messages/phrase';
import type { FetchOptions } from './fetching';
import type { SourcesTables } from './tables/sources';

export type SourceRow = Selectable<SourcesTables['linkedSources']>;
export type TicketRow = SourcesTables['shopTickets'];

/** One ticket as a shop has it now. Its texts have not been checked. */
export interface ShopTicket {
  id: string;
  /** An `unpaid` ticket admits nobody, but nothing was taken from its holder either. */
  state: 'valid' | 'unpaid' | 'cancelled';
  email: string | null;
  name: string | null;
  organisation: string | null;
  title: string | null;
  type: string | null;
  code: string | null;
}

export interface ShopRequest {
  /** The event's API address, ending in a slash. */
  url: string;
  token: string;
  /** The `cursor` of the last answer, or `null` for every ticket. */
  since: string | null;
  /** The language in which to name ticket types. */
  language: string;
  fetching: Pick<FetchOptions, 'rule' | 'timeoutMs' | 'signal'>;
}

export interface ShopChanges {
  tickets: ShopTicket[];
  cursor: string | null;
}

/** A run that this node holds the lease for. */
export interface Run {
  source: SourceRow;
  /** Aborted when the server stops. */
  signal: AbortSignal;
  /** Throws if the source was unlinked or taken over while it was being fetched. */
  requireLease(): Promise<void>;
}

/** What a run that did not fail found. */
export interface RunResult extends Partial<Pick<SourceRow, 'cursor' | 'importId'>> {
  /** What it changed, if anything. */
  changes?: Phrase;
  /** Why it waits for an organiser. `null` ends a wait, and leaving it out lets one go on. */
  review?: Phrase | null;
}
