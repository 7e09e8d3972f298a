import type { Audience, SessionFacts, Viewer } from '../types/visibility';

/** A viewer with no rights of their own, such as a stage screen. What they see, everyone sees. */
export const ANYONE: Viewer = { organiser: false, groupIds: [], ownSessionIds: [] };

/** The one rule of who sees a restricted session, speaker, announcement or page. */
export const isAdmitted = (viewer: Viewer, audience: Audience | undefined): boolean =>
  !audience ||
  viewer.organiser ||
  audience.groupIds.some((id) => viewer.groupIds.includes(id)) ||
  viewer.ownSessionIds.some((id) => audience.sessionIds?.includes(id));

/** The audience of something with these `groupIds`. Empty means everyone. */
export const audienceOfGroups = (groupIds: readonly string[] = []): Audience | undefined =>
  groupIds.length > 0 ? { groupIds } : undefined;

/** Viewers with the same text are admitted to the same things. It is empty for `ANYONE`. */
export const rightsOf = ({ organiser, groupIds, ownSessionIds }: Viewer): string =>
  organiser ? 'all' : [...groupIds, ...ownSessionIds].join();

/** The one rule of who sees a session. For anyone else the session does not exist. */
export const maySeeSession = (viewer: Viewer, session: SessionFacts): boolean =>
  (viewer.organiser || !session.heldBack) && isAdmitted(viewer, session.audience);
