import { phrase, type Phrase, type Text } from '@core/types/messages/phrase';
import type { SessionEdit } from '@core/types/api/agenda';
import { wallTime } from '@core/utils/time/forum-time';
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
): Phrase[] {
  const unseen = unseenEdits(session, seenVersion);
  if (unseen.length === 0) return [];
  const was = unseen.reduceRight<SessionEdit['was']>((values, edit) => ({ ...values, ...edit.was }), {});
  const [start, end] = [
    was.start ? Date.parse(was.start) : session.start,
    was.end ? Date.parse(was.end) : session.end,
  ];
  const sameDay = !movedToAnotherDay(session, seenVersion, zone);
  const startText = (at: number): Text => (sameDay ? { time: at } : { moment: at });
  const none = phrase('programme.noRoomOrTrack');
  const differs = <Value>(before: Value | undefined, now: Value): before is Value =>
    before !== undefined && before !== now;

  const sentences = [
    differs(was.cancelled, session.cancelled) &&
      phrase(session.cancelled ? 'programme.wasCancelled' : 'programme.backOn'),
    (start !== session.start || end !== session.end) &&
      phrase('programme.timeChanged', {
        start: startText(session.start),
        end: { time: session.end },
        oldStart: startText(start),
        oldEnd: { time: end },
      }),
    differs(was.roomName, roomName) &&
      phrase('programme.roomChanged', { now: roomName ?? none, was: was.roomName ?? none }),
    differs(was.title, session.title) && phrase('programme.titleChanged', { was: was.title }),
    was.type &&
      (was.type !== session.type || (was.typeName ?? undefined) !== session.typeName) &&
      phrase('programme.typeChanged', {
        now: session.typeName ?? phrase(TYPE_LABELS[session.type]),
        was: was.typeName ?? phrase(TYPE_LABELS[was.type]),
      }),
    differs(was.track, session.track) &&
      phrase('programme.trackChanged', { now: session.track ?? none, was: was.track ?? none }),
    was.speakers && phrase('programme.speakersChanged'),
    was.description && phrase('programme.descriptionChanged'),
    differs(was.liveEnabled, session.liveEnabled) &&
      phrase(session.liveEnabled ? 'programme.liveNowOn' : 'programme.liveNowOff'),
  ].filter((sentence) => typeof sentence === 'object');
  return sentences.length > 0 ? sentences : [phrase('programme.changedBack')];
}
