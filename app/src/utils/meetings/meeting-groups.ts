import type { Meeting as MeetingAnswer } from '@core/types/api/meetings';
import { MINUTE } from '@core/types/limits/common';
import type { Meeting, MeetingGroup } from '../../types/meeting';

export function readMeeting(
  answer: MeetingAnswer,
  userId: string | undefined,
  all: MeetingAnswer[] = [],
): Meeting {
  const replaced = answer.replacesId ? all.find(({ id }) => id === answer.replacesId) : undefined;
  const start = Date.parse(answer.start);
  return {
    ...answer,
    start,
    end: start + answer.durationMin * MINUTE,
    leavesStanding: replaced?.state === 'accepted' || replaced?.state === 'pending',
    mine: answer.requesterId === userId,
    name: answer.person?.displayName ?? 'Deleted account',
  };
}

export function groupOf({ state, start, end, mine }: Meeting, now: number): MeetingGroup {
  if (state === 'pending' && start > now) return mine ? 'sent' : 'incoming';
  return state === 'accepted' && end > now ? 'upcoming' : 'past';
}

/** Its state in a word or two, with the class of its badge. */
export function statusOf(meeting: Meeting, now: number): { label: string; tone: string } {
  const { state, start, end, mine, endedBy } = meeting;
  if (state === 'accepted') {
    if (end <= now) return { label: 'Ended', tone: '' };
    return { label: start <= now ? 'Now' : 'Accepted', tone: 'go' };
  }
  if (state === 'pending') {
    if (start <= now) return { label: 'Expired', tone: '' };
    return { label: mine ? 'Awaiting answer' : 'Asks to meet', tone: 'cue' };
  }
  if (endedBy === 'forum') return { label: 'Forum times changed', tone: 'danger' };
  if (meeting.leavesStanding)
    return { label: state === 'declined' ? 'Move declined' : 'Move withdrawn', tone: '' };
  if (endedBy === (mine ? 'requester' : 'invitee')) return { label: `You ${state}`, tone: '' };
  return { label: state === 'declined' ? 'Declined' : 'Cancelled', tone: 'danger' };
}
