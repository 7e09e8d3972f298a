import type { SessionRow } from '@core/types/api/agenda';
import type { PlainKey } from '@core/types/messages/phrase';

/** A session with its times in epoch milliseconds, so it is also an `Interval` and a `SessionTiming`. */
export interface Session extends Omit<SessionRow, 'start' | 'end'> {
  start: number;
  end: number;
}

/** What the user last did to one bookmark, until the server confirms it. */
export type BookmarkIntent = { kind: 'add' | 'see'; seenVersion: string } | { kind: 'remove' };

/** A line of the agenda: a session, or the header of those that start together. */
export type AgendaItem =
  | { key: string; header?: false; session: Session; dated?: true }
  | {
      key: string;
      header: true;
      /** `null` over sessions that began on an earlier day. */ start: number | null;
      sessions: Session[];
    };

/** Search results by where the words were found. Each part is in order of start. */
export interface SearchResults {
  inTitle: Session[];
  /** With the speakers, the room, the track or the type. */
  inDetails: Session[];
  inDescription: Session[];
}

/** A line of search results. A `label` heads the sessions that follow the best matches. */
export type ResultItem = AgendaItem | { key: string; header: true; label: PlainKey };
