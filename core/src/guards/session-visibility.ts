import type { SessionFacts, Viewer } from '../types/visibility';

/** A viewer with no rights of their own, such as a stage screen. What they see, everyone sees. */
export const ANYONE: Viewer = { organiser: false };

/** The one rule of who sees a session. For anyone else the session does not exist. */
export const maySeeSession = (viewer: Viewer, session: SessionFacts): boolean =>
  viewer.organiser || !session.heldBack;

/** Whether a push or mail about a session may go to this viewer. A held-back one notifies no organiser either. */
export const mayBeNotified = (viewer: Viewer, session: SessionFacts): boolean =>
  !session.heldBack && maySeeSession(viewer, session);
