import type { Audience, Viewer } from '@core/types/visibility';

export interface Restrictions {
  /** The sessions that are for some groups only. */
  audiences: ReadonlyMap<string, Audience>;
  /** By user id: those of them in which the person speaks or moderates, sorted. */
  ownSessions: ReadonlyMap<string, string[]>;
}

/** The stored facts that decide who sees which session, as of one moment. */
export interface VisibilityRules extends Restrictions {
  agendaPublished: boolean;
}

/** What one viewer may see of the programme. Features pass it on, and never read its fields. */
export interface View {
  viewer: Viewer;
  rules: VisibilityRules;
}

/** A row of a collection that only some people get. */
export interface RestrictedRow<Row> {
  row: Row;
  audience: Audience;
}

/** Where someone may have lost a session: these sessions for anyone, and any session for these people. */
export interface AccessChange {
  sessionIds?: string[];
  userIds?: string[];
}
