import { labels } from '@core/utils/i18n/labels';
import { preferences } from '../storage/preferences';

const KEY = 'formatted-labels';
const MOST_SAVED = 500;

export async function restoreLabels(): Promise<void> {
  for (const [key, label] of (await preferences.get<[string, string][]>(KEY)) ?? []) labels.set(key, label);
}

/** Lets the next start draw its first screen without setting up `Intl`. */
export const saveLabels = (): Promise<unknown> => preferences.set(KEY, [...labels].slice(-MOST_SAVED));
