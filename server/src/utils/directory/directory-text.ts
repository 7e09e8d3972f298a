import { invalid } from '@core/types/errors';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import { foldText, joinedWords, searchWords } from '@core/utils/text/fold-text';
import { phrase } from '@core/types/messages/phrase';
import type { DirectoryTables } from '../../types/tables/directory';

const SORTED_LETTERS = 40;

/** Hyphens and commas part words, so that "luc" starts a word of "Jean-Luc" and "Holt, Maren" finds her. */
const parted = (text: string): string => text.replace(/[\p{Pd},]/gu, ' ');
const wordsOf = (text: string): string[] => foldText(parted(text)).split(/\s+/).filter(Boolean);

export const queryWords = (query: string): string[] =>
  [...new Set(searchWords(parted(query)))].slice(0, PEOPLE_LIMITS.searchWords);

export function directoryText(user: {
  id: string;
  displayName: string;
  title: string | null;
  organisation: string | null;
}): Pick<DirectoryTables['directory'], 'sortKey' | 'nameText' | 'allText'> {
  const name = wordsOf(user.displayName).join(' ');
  const joinedNames = joinedWords(foldText(user.displayName));
  const affiliation = `${user.title ?? ''} ${user.organisation ?? ''}`;
  return {
    // The id makes the key unique; the separator sorts before any letter or space.
    sortKey: `${[...name].slice(0, SORTED_LETTERS).join('')}\u0001${user.id}`,
    nameText: ['', name, ...joinedNames].join(' '),
    allText: [name, ...wordsOf(affiliation), ...joinedNames, ...joinedWords(foldText(affiliation))].join(' '),
  };
}

/** Results come in two runs: people whose name starts with the words, then every other match. */
export interface DirectoryPlace {
  run: 'name' | 'other';
  sortKey: string;
}

export const encodePlace = ({ run, sortKey }: DirectoryPlace): string =>
  Buffer.from(`${run}:${sortKey}`).toString('base64url');

export function decodePlace(cursor: string): DirectoryPlace {
  const [, run, sortKey] = /^(name|other):([^\0]+)$/.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (!sortKey) throw invalid(phrase('refusal.pageCursor'), 'after');
  return { run: run as DirectoryPlace['run'], sortKey };
}
