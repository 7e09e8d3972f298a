import { headerKey } from '../tables/header-key';

/** `cancelled` had a place and lost it; `unconfirmed` has none yet; `unknown` is a word of the organiser's own. */
export type TicketStatus = 'valid' | 'cancelled' | 'unconfirmed' | 'unknown';

// Tested in this order, on a cell without case, accents or spaces.
const STATUS_WORDS: [TicketStatus, RegExp][] = [
  [
    'valid',
    /^(pendingconfirmed|partiallyrefunded|partialrefund|not(yet)?(checkedin|cancell?ed|refunded|withdrawn))$/,
  ],
  [
    'cancelled',
    /cancel|refunded|void|declined|rejected|denied|expired|deleted|transferred|withdr[ae]w|revoked|dropped|disapproved/,
  ],
  [
    'cancelled',
    /(not|nolonger|wont|unableto)(be)?(attend(?!ed)|going|coming)|^(de|un)registered|^desinscrit|storniert|abgelaufen|abgesagt|abgemeldet|abgelehnt|annul|anul|rembours|refuse|desist|rechazad/,
  ],
  [
    'unconfirmed',
    /pending|(?<!ku)wait(?!er|ress)|invited|incomplete|abandoned|ausstehend|warteliste|attente|pendiente/,
  ],
  // A valid word with a negation before it, as in "Not yet paid" or "Non confirmé".
  [
    'unconfirmed',
    /(^(un|non?)|not|nicht)(yet|been)?(approved|confirm|paid|complete|registered|accepted|bezahlt|bestatigt|angemeldet|paye|pagad|inscrit)/,
  ],
  [
    'valid',
    /^$|attending|checkedin|paid|approved|confirm|complete|registered|going|accepted|^(active|valid|free|ok|yes)$|bezahlt|bestatigt|angemeldet|^(paye|inscrit|pagad|inscrit)/,
  ],
];

/** A column of yes and no says under such a header whether the ticket is cancelled, or whether it is valid. */
const CANCELLED_HEADER =
  /^(is)?(cancell?ed|refunded|withdrawn|void(ed)?|declined|rejected|storniert|annule)$/;
const VALID_HEADER = /^(is|willyou(be)?|areyou)?(attend(ing)?|coming|paid|approved|confirmed|rsvp)$/;
const YES = /^(y|yes|true|1|x|ja|oui|si)$/;
const NO = /^(n|no|false|0|nein|non)$/;
const STATUS_COLUMN = { mostWords: 12, longestWord: 40, knownShare: 0.5 };

/** Reads the cells of one status column. A list has few distinct words, so each is judged once. */
export function statusReader(header: string): (cell: string) => TicketStatus {
  const column = headerKey(header);
  const judge = (word: string): TicketStatus => {
    if (column === 'voidstatus')
      return /^(|false|no|0|notvoid(ed)?|active|valid)$/.test(word) ? 'valid' : 'cancelled';
    if (CANCELLED_HEADER.test(column) && (YES.test(word) || NO.test(word)))
      return YES.test(word) ? 'cancelled' : 'valid';
    if (VALID_HEADER.test(column) && (YES.test(word) || NO.test(word)))
      return YES.test(word) ? 'valid' : 'unconfirmed';
    const status = STATUS_WORDS.find(([, words]) => words.test(word))?.[0];
    return status ?? (column === 'approvalstatus' ? 'unconfirmed' : 'unknown');
  };
  const judged = new Map<string, TicketStatus>();
  return (cell) => {
    const status = judged.get(cell) ?? judge(headerKey(cell));
    judged.set(cell, status);
    return status;
  };
}

/** The words of a column, if they are few, mostly statuses, and would keep someone out. */
export function statusWordsIn(
  header: string,
  cells: string[],
): { all: string[]; someCancelled: boolean } | undefined {
  const all = [...new Set(cells)];
  if (all.length > STATUS_COLUMN.mostWords) return undefined;
  if (all.some((word) => word.length > STATUS_COLUMN.longestWord || word.includes('@'))) return undefined;
  const statuses = all.map(statusReader(header));
  const known = statuses.filter((status) => status !== 'unknown');
  if (known.length < all.length * STATUS_COLUMN.knownShare) return undefined;
  return known.some((status) => status !== 'valid')
    ? { all, someCancelled: known.includes('cancelled') }
    : undefined;
}
