import type { SourceKind } from '@core/types/api/sources';
import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';

/** Takes the event's API address, or its page in pretix's back office. */
function pretixAddress(url: URL): URL {
  const [, prefix, organiser, event] =
    /^(.*)\/control\/event\/([^/]+)\/([^/]+)/.exec(url.pathname) ?? ([] as undefined[]);
  const path = event ? `${prefix}/api/v1/organizers/${organiser}/events/${event}` : url.pathname;
  const found = /^.*\/events\/[^/]+(?=(\/orders)?\/?$)/.exec(path);
  if (!found) throw invalid(phrase('sourceRuns.pretixAddress'), 'url');
  return new URL(`${url.origin}${found[0]}/`);
}

/** Takes the event's API address, or its public page, whose address ends in the event's number. */
function eventbriteAddress(url: URL): URL {
  const isPage = /(^|\.)eventbrite(\.[a-z]{2,3}){1,2}$/.test(url.hostname);
  const event = isPage && /^\/e\/(?:.*-)?(\d+)\/?$/.exec(url.pathname)?.[1];
  if (event) return new URL(`https://www.eventbriteapi.com/v3/events/${event}/`);
  const found = /^.*\/events\/[^/]+(?=(\/attendees)?\/?$)/.exec(url.pathname);
  if (!found) throw invalid(phrase('sourceRuns.eventbriteAddress'), 'url');
  return new URL(`${url.origin}${found[0]}/`);
}

/** The address to fetch, from what an organiser pasted. */
export function sourceAddress(kind: SourceKind, pasted: string): URL {
  const address = pasted.replace(/^webcal:/i, 'https:');
  if (!/^https?:/i.test(address) || !URL.canParse(address)) throw invalid(phrase('fetch.notWeb'), 'url');
  const url = new URL(address);
  url.hash = '';
  if (kind === 'programme') return url;
  return kind === 'pretix' ? pretixAddress(url) : eventbriteAddress(url);
}

/** Names a source in logs and mail. The rest of its address may hold a secret. */
export const hostOf = ({ url }: { url: string }): string => new URL(url).host;
