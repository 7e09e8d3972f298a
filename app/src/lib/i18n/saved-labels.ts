import { preferences } from '../storage/preferences';

const KEY = 'formatted-labels';
const MOST_SAVED = 500;

let kept = { locale: '', labels: new Map<string, string>() };

/** The dates and times that were formatted for this locale, in this start or the last. */
export function labelsFor(locale: string): Map<string, string> {
  if (kept.locale !== locale) kept = { locale, labels: new Map() };
  return kept.labels;
}

export async function restoreLabels(): Promise<void> {
  const saved = await preferences.get<{ locale: string; labels: [string, string][] }>(KEY);
  if (saved) kept = { locale: saved.locale, labels: new Map(saved.labels) };
}

/** Lets the next start draw its first screen without setting up `Intl`, which takes a slow phone 80 ms. */
export const saveLabels = (): Promise<unknown> =>
  preferences.set(KEY, { locale: kept.locale, labels: [...kept.labels].slice(-MOST_SAVED) });
