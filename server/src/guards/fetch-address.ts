import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { FetchRule } from '../types/fetching';
import type { Settings } from '../types/settings';

/** The only part of IPv6 that is allocated to the public internet. */
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local, multicast and reserved addresses, and for those that wrap IPv4 in IPv6. */
export function isPublicAddress(address: string): boolean {
  if (!isIP(address)) return false;
  const parsed = ipaddr.parse(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

const hostAndPort = ({ hostname, port, protocol }: URL): string =>
  `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`;

export const isListedHost = (fetchHosts: string[], url: URL): boolean =>
  fetchHosts.includes(hostAndPort(url));

/** Allows public hosts over TLS, and whatever `FETCH_HOSTS` lists. */
export function fetchRule({ fetchHosts }: Pick<Settings, 'fetchHosts'>): FetchRule {
  const isListed = (url: URL): boolean => isListedHost(fetchHosts, url);
  return {
    requireUrl(url) {
      if (!['http:', 'https:'].includes(url.protocol) || url.username || url.password)
        throw new Refusal(422, 'address_refused', phrase('fetch.notWeb'));
      if (isListed(url)) return;
      // `URL` has already turned other spellings of an IP address, such as 0x7f.1, into the usual one.
      const literal = url.hostname.replace(/^\[|\]$/g, '');
      const host = hostAndPort(url);
      if (isIP(literal) && !isPublicAddress(literal))
        throw new Refusal(422, 'address_refused', phrase('fetch.private', { host }));
      if (url.protocol !== 'https:')
        throw new Refusal(422, 'address_refused', phrase('fetch.noTls', { host }));
    },
    mayConnect: (url, address) => isListed(url) || isPublicAddress(address),
  };
}
