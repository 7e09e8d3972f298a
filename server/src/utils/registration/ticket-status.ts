import { headerKey } from '../tables/read-table';

/** `cancelled` had a place and lost it; `unconfirmed` has none yet; `unknown` is a word of the organiser's own. */
export type TicketStatus = 'valid' | 'cancelled' | 'unconfirmed' | 'unknown';

// Tested in this order, on a cell without case, accents or spaces.
const STATUS_WORDS: [TicketStatus, RegExp][] = [
  ['valid', /^(pendingconfirmed|partiallyrefunded|partialrefund)$/],
  [
    'cancelled',
    /cancel|refunded|void|declined|rejected|denied|expired|deleted|transferred|withdrawn|revoked/,
  ],
  ['cancelled', /^not(attending|going|coming)|storniert|abgelaufen|abgesagt|annul|rembours/],
  ['unconfirmed', /pending|wait|invited|incomplete|abandoned|ausstehend|warteliste|attente|pendiente/],
  ['unconfirmed', /^(un|not)(approved|confirmed|paid)/],
  [
    'valid',
    /^$|attending|checkedin|paid|approved|confirm|complete|registered|going|accepted|^(active|valid|free|ok|yes)$|bezahlt/,
  ],
];

/** Reads the cells of one status column. A list has few distinct words, so each is judged once. */
export function statusReader(header: string): (cell: string) => TicketStatus {
  const column = headerKey(header);
  const judge = (word: string): TicketStatus => {
    if (column === 'voidstatus')
      return /^(|false|no|0|notvoid(ed)?|active|valid)$/.test(word) ? 'valid' : 'cancelled';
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
