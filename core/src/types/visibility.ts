/** What matters about a person, or a stage screen, in deciding what they see. */
export interface Viewer {
  organiser: boolean;
  groupIds: readonly string[];
  /** The restricted sessions in which they speak or moderate. */
  ownSessionIds: readonly string[];
}

/** Whom a restricted thing is for, besides organisers. */
export interface Audience {
  groupIds: readonly string[];
  /** The speakers and moderators of these sessions see it too. */
  sessionIds?: readonly string[];
}

/** What matters about a session in deciding who sees it. */
export interface SessionFacts {
  heldBack: boolean;
  /** Left out for a session that is for everyone. */
  audience?: Audience;
}

/** An organiser's request with a group's id in this header is answered as for a member. It cannot write. */
export const VIEW_AS_HEADER = 'x-view-as-group';
