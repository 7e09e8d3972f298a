import { hashSecret } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { deleteTicketCodes, selectTicketCodes, upsertTicketCodes } from './ticket-codes.queries';

/** For each address, the texts in the barcodes of its tickets. */
export type TicketCodes = ReadonlyMap<string, readonly string[]>;

/** What is stored in place of a code. */
export const ticketDigest = (code: string): string => hashSecret(code.trim());

const digestsOf = (codes: readonly string[]): string[] =>
  codes.filter((code) => code.trim()).map(ticketDigest);

/** The addresses whose codes `setTicketCodes` would change. */
export async function withChangedTicketCodes(db: Db, source: string, codes: TicketCodes): Promise<string[]> {
  const stored = groupBy(await selectTicketCodes(db, [...codes.keys()]), ({ email }) => email);
  return [...codes].flatMap(([email, given]) => {
    const [wanted, rows] = [new Set(digestsOf(given)), stored.get(email) ?? []];
    const held = new Set(rows.map(({ digest }) => digest));
    const loses = rows.some((row) => row.source === source && !wanted.has(row.digest));
    return loses || [...wanted].some((digest) => !held.has(digest)) ? [email] : [];
  });
}

/**
 * Replaces the codes that `source` gave these people, who must be on the participant list. An empty list ends them.
 * A code that someone else held moves to its new holder, as a transferred ticket does.
 */
export const setTicketCodes = (tx: Tx, source: string, codes: TicketCodes): Promise<void> =>
  setTicketDigests(tx, source, new Map([...codes].map(([email, given]) => [email, digestsOf(given)])));

/** The same, for a caller that has only each code's `ticketDigest`. */
export async function setTicketDigests(tx: Tx, source: string, codes: TicketCodes): Promise<void> {
  const holders = new Map(
    [...codes].flatMap(([email, given]) => given.map((digest) => [digest, email] as const)),
  );
  await deleteTicketCodes(tx, source, [...codes.keys()]);
  await upsertTicketCodes(
    tx,
    [...holders].map(([digest, email]) => ({ digest, email, source })),
  );
}
