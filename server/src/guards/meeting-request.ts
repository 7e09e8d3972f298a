import { conflict, invalid, Refusal } from '@core/types/errors';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Interval } from '@core/types/interval';
import { overlaps } from '@core/utils/time/intervals';
import type { Bit } from '../types/tables/columns';
import type { MeetingRow } from '../types/tables/meetings';
import { isOpen } from '../utils/meetings/meeting-sides';

export function requireTakesMeetings({ meetingsEnabled }: { meetingsEnabled: Bit }): void {
  if (!meetingsEnabled) throw new Refusal(403, 'meetings_off', 'This person is not taking meeting requests.');
}

/** While organisers have listed no meeting points, any place will do. */
export function requireMeetingPoint(listed: string[], meetingPoint: string): void {
  if (listed.length > 0 && !listed.includes(meetingPoint)) {
    throw invalid("Choose one of the forum's meeting points.", 'meetingPoint');
  }
}

export function requireUnderMeetingRequestLimit(openRequests: number): void {
  if (openRequests >= MEETING_LIMITS.openRequests) {
    throw conflict(
      'too_many_requests',
      `${MEETING_LIMITS.openRequests} of your meeting requests await an answer. Withdraw some before you send more.`,
    );
  }
}

/** Says nothing of who is busy, or why. */
export function requireFree(busy: Interval[], span: Interval): void {
  if (busy.some((interval) => overlaps(interval, span))) {
    throw conflict('slot_taken', 'This time is no longer free');
  }
}

/** `standing` holds what the proposal answers, and the meeting that it would move. */
export function requireOtherTerms(standing: MeetingRow[], span: Interval, meetingPoint: string): void {
  const isSame = (row: MeetingRow): boolean =>
    row.start === span.start && row.end === span.end && row.meetingPoint === meetingPoint;
  if (standing.some(isSame)) {
    throw conflict('same_terms', 'That changes nothing. Choose another time, length or meeting point.');
  }
}

export function requireOpen(meeting: MeetingRow, now: number): void {
  if (isOpen(meeting, now)) return;
  if (meeting.state === 'pending') throw conflict('expired', 'This request expired at its start.');
  if (meeting.state === 'accepted') throw conflict('meeting_over', 'This meeting is over.');
  throw conflict('already_answered', `This meeting was already ${meeting.state}.`);
}
