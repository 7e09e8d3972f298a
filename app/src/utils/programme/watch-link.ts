import type { SessionStatus } from '@core/types/api/agenda';
import type { SessionLink } from '@core/types/api/materials';

/** The link behind a session's Watch button: the stream while it is live, and the recording once it has ended. */
export function watchLink(links: readonly SessionLink[], status: SessionStatus): SessionLink | undefined {
  const wanted = { live: 'stream', ended: 'recording', scheduled: undefined, cancelled: undefined }[status];
  return links.find(({ kind }) => kind === wanted);
}

/** The links under the button. Streams are listed only while they can be watched. */
export function listedLinks(links: readonly SessionLink[], status: SessionStatus): SessionLink[] {
  const watched = watchLink(links, status);
  return links.filter((link) => link !== watched && (link.kind !== 'stream' || status === 'live'));
}
