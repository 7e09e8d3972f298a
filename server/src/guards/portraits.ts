import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { FetchRule } from '../types/fetching';
import type { Settings } from '../types/settings';
import { fetchRule, isListedHost } from './fetch-address';

/** With `FETCH_PORTRAITS=listed`, any other host is refused before its name is looked up. */
export function portraitRule(settings: Pick<Settings, 'fetchHosts' | 'fetchPortraits'>): FetchRule {
  const rule = fetchRule(settings);
  return {
    ...rule,
    requireUrl(url) {
      if (!mayFetchPortrait(settings, url)) throw new Refusal(422, 'address_refused', phrase('fetch.notWeb'));
      rule.requireUrl(url);
    },
  };
}

export const mayFetchPortrait = (
  { fetchHosts, fetchPortraits }: Pick<Settings, 'fetchHosts' | 'fetchPortraits'>,
  url: URL,
): boolean => fetchPortraits === 'all' || isListedHost(fetchHosts, url);
