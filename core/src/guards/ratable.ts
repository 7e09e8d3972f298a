import type { SessionType } from '../types/api/agenda';
import { sessionStatusAt, type SessionTiming } from '../utils/live/session-status';

export const isRatable = (session: SessionTiming & { type: SessionType }, now: number): boolean =>
  session.type !== 'break' && sessionStatusAt(session, now) === 'ended';
