import type { SessionEdit } from '@core/types/api/agenda';
import { momentLabel, wallTime } from '@core/utils/time/forum-time';
import type { Session } from '../../types/agenda';
import { TYPE_LABELS } from './session-labels';

const unseenEdits = (session: Session, seenVersion: string): SessionEdit[] =>
  (session.edits ?? []).filter(({ at }) => at > seenVersion);

/** Whether a session now starts on another day than in the version that the user saw. */
export function movedToAnotherDay(session: Session, seenVersion: string, zone: string): boolean {
  const seenStart = unseenEdits(session, seenVersion).find(({ was }) => was.start)?.was.start;
  return !!seenStart && wallTime(Date.parse(seenStart), zone).date !== wallTime(session.start, zone).date;
}

/** How a session differs from the version that the user saw, as sentences. */
export function changesSince(
  session: Session,
  seenVersion: string,
  roomName: string | null,
  zone: string,
): string[] {
  const unseen = unseenEdits(session, seenVersion);
  if (unseen.length === 0) return [];
  const was = unseen.reduceRight<SessionEdit['was']>((values, edit) => ({ ...values, ...edit.was }), {});
  const [start, end] = [
    was.start ? Date.parse(was.start) : session.start,
    was.end ? Date.parse(was.end) : session.end,
  ];
  const sameDay = !movedToAnotherDay(session, seenVersion, zone);
  const span = (from: number, to: number): string =>
    `${sameDay ? wallTime(from, zone).time : momentLabel(from, zone)}–${wallTime(to, zone).time}`;
  const differs = <Value>(before: Value | undefined, now: Value): before is Value =>
    before !== undefined && before !== now;

  const sentences = [
    differs(was.cancelled, session.cancelled) && (session.cancelled ? 'It was cancelled.' : 'It is back on.'),
    (start !== session.start || end !== session.end) &&
      `Time: now ${span(session.start, session.end)}, was ${span(start, end)}.`,
    differs(was.roomName, roomName) && `Room: now ${roomName ?? 'none'}, was ${was.roomName ?? 'none'}.`,
    differs(was.title, session.title) && `Title: was “${was.title}”.`,
    differs(was.type, session.type) &&
      `Type: now ${TYPE_LABELS[session.type]}, was ${TYPE_LABELS[was.type]}.`,
    differs(was.track, session.track) && `Track: now ${session.track ?? 'none'}, was ${was.track ?? 'none'}.`,
    was.speakers && 'The speakers changed.',
    was.description && 'The description changed.',
    differs(was.liveEnabled, session.liveEnabled) &&
      `Polls, questions and discussion are now ${session.liveEnabled ? 'on' : 'off'}.`,
  ].filter((sentence) => typeof sentence === 'string');
  return sentences.length > 0 ? sentences : ['It was edited, and is now as it was before.'];
}
