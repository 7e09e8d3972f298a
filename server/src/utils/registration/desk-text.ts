import { searchableText } from '@core/utils/text/fold-text';

/** Fits PostgreSQL's limit on an index entry, in any script. */
const SEARCH_TEXT_LENGTH = 500;

/** A reserved name that no mail reaches, so a reviewer's address can never be anyone's own. */
export const REVIEWER_DOMAIN = '@review.invalid';

export const isReviewer = (email: string): boolean => email.endsWith(REVIEWER_DOMAIN);

/** What the desk searches and sorts by. Someone without a name goes by their address. */
export function searchTextOf(
  email: string,
  names: (string | null)[],
  organisations: (string | null)[],
): string {
  const parts = new Set([names.find(Boolean) ?? email, ...names, ...organisations]);
  return searchableText([...parts].filter(Boolean).join(' '))
    .slice(0, SEARCH_TEXT_LENGTH)
    .toWellFormed();
}

/** Enough for a door volunteer to ask "is it the one at example.org?". */
export function maskEmail(email: string): string {
  const at = email.lastIndexOf('@');
  const letters = [...email.slice(0, at)];
  return `${letters.slice(0, Math.min(2, letters.length - 1)).join('')}•••${email.slice(at)}`;
}
