import { conflict, invalid } from '@core/types/errors';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import type { Interval } from '@core/types/interval';
import { overlaps } from '@core/utils/time/intervals';
import { phrase } from '@core/types/messages/phrase';
import type { MeetingRow } from '../types/tables/meetings';
import { isOpen } from '../utils/meetings/meeting-sides';

/** While organisers have listed no meeting points, any place will do. */
export function requireMeetingPoint(listed: string[], meetingPoint: string): void {
  if (listed.length > 0 && !listed.includes(meetingPoint)) {
    throw invalid(phrase('refusal.meetingPoint'), 'meetingPoint');
  }
}

export function requireUnderMeetingRequestLimit(openRequests: number): void {
  if (openRequests >= MEETING_LIMITS.openRequests) {
    throw conflict(
      'too_many_requests',
      phrase('refusal.openMeetingRequests', { count: MEETING_LIMITS.openRequests }),
    );
  }
}

/** Says nothing of who is busy, or why. */
export function requireFree(busy: Interval[], span: Interval): void {
  if (busy.some((interval) => overlaps(interval, span))) {
    throw conflict('slot_taken', phrase('refusal.timeTaken'));
  }
}

/** `standing` holds what the proposal answers, and the meeting that it would move. */
export function requireOtherTerms(standing: MeetingRow[], span: Interval, meetingPoint: string): void {
  const isSame = (row: MeetingRow): boolean =>
    row.start === span.start && row.end === span.end && row.meetingPoint === meetingPoint;
  if (standing.some(isSame)) {
    throw conflict('same_terms', phrase('refusal.sameTerms'));
  }
}

export function requireOpen(meeting: MeetingRow, now: number): void {
  if (isOpen(meeting, now)) return;
  if (meeting.state === 'pending') throw conflict('expired', phrase('refusal.requestExpired'));
  if (meeting.state === 'accepted') throw conflict('meeting_over', phrase('refusal.meetingOver'));
  throw conflict('already_answered', phrase('refusal.meetingAnswered', { state: meeting.state }));
}
