import type { SessionTiming } from '../live/session-status';

interface Placed extends SessionTiming {
  roomId: string | null;
  speakerIds: readonly string[];
}

/** Two sessions that need one room, or one speaker, at the same time. */
export interface Clash<Session> {
  kind: 'room' | 'speaker';
  /** The room's or the speaker's. */
  id: string;
  first: Session;
  second: Session;
}

/** Names every session that clashes at least once, but not every pair, whose number could be the square of theirs. */
export function findClashes<Session extends Placed>(sessions: readonly Session[]): Clash<Session>[] {
  const clashes: Clash<Session>[] = [];
  const lastToEnd = { room: new Map<string, Session>(), speaker: new Map<string, Session>() };
  const claim = (kind: Clash<Session>['kind'], id: string, second: Session): void => {
    const first = lastToEnd[kind].get(id);
    if (first && second.start < first.end) clashes.push({ kind, id, first, second });
    if (!first || second.end > first.end) lastToEnd[kind].set(id, second);
  };
  for (const session of sessions.filter(({ cancelled }) => !cancelled).sort((a, b) => a.start - b.start)) {
    if (session.roomId) claim('room', session.roomId, session);
    for (const id of session.speakerIds) claim('speaker', id, session);
  }
  return clashes;
}
