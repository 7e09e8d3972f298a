import { foldText } from './fold-text';

/** Two spellings with one key are one interest, so organisers can correct case and accents without loss. */
export const interestKey = (name: string): string => foldText(name).replace(/\s+/g, ' ').trim();

/** Those of the forum's interests that are among `chosen`, in the forum's spelling and order. */
export function onList(forumInterests: readonly string[], chosen: readonly string[]): string[] {
  const keys = new Set(chosen.map(interestKey));
  return forumInterests.filter((name) => keys.has(interestKey(name)));
}

/** Keeps the first spelling of each. */
export const distinctInterests = (names: readonly string[]): string[] =>
  names.filter((name, at) => names.findIndex((other) => interestKey(other) === interestKey(name)) === at);
