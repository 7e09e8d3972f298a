import type { Meeting as MeetingAnswer } from '@core/types/api/meetings';
import { MINUTE } from '@core/types/limits/common';
import type { PlainKey } from '@core/types/messages/phrase';
import type { Wording } from '@core/utils/i18n/wording';
import type { Meeting, MeetingGroup } from '../../types/meeting';

export function readMeeting(
  answer: MeetingAnswer,
  userId: string | undefined,
  all: MeetingAnswer[],
  { t }: Wording,
): Meeting {
  const replaced = answer.replacesId ? all.find(({ id }) => id === answer.replacesId) : undefined;
  const start = Date.parse(answer.start);
  return {
    ...answer,
    start,
    end: start + answer.durationMin * MINUTE,
    leavesStanding: replaced?.state === 'accepted' || replaced?.state === 'pending',
    movesFrom: replaced?.state === 'accepted' ? Date.parse(replaced.start) : undefined,
    mine: answer.requesterId === userId,
    name: answer.person?.displayName ?? t('myDay.deletedAccount'),
  };
}

/** Earliest first. Meetings that were replaced by a proposal are left out. */
export const readMeetings = (
  answers: MeetingAnswer[],
  userId: string | undefined,
  wording: Wording,
): Meeting[] =>
  answers
    .filter(({ endedBy }) => endedBy !== 'proposal')
    .map((answer) => readMeeting(answer, userId, answers, wording))
    .sort((a, b) => a.start - b.start);

/** The past ones come latest first. */
export function groupMeetings(meetings: Meeting[], now: number): Record<MeetingGroup, Meeting[]> {
  const groups: Record<MeetingGroup, Meeting[]> = { incoming: [], upcoming: [], sent: [], past: [] };
  for (const meeting of meetings) groups[groupOf(meeting, now)].push(meeting);
  groups.past.reverse();
  return groups;
}

export function groupOf({ state, start, end, mine }: Meeting, now: number): MeetingGroup {
  if (state === 'pending' && start > now) return mine ? 'sent' : 'incoming';
  return state === 'accepted' && end > now ? 'upcoming' : 'past';
}

/** Its state in a word or two, with the class of its badge. */
export function statusOf(meeting: Meeting, now: number): { label: PlainKey; tone: string } {
  const { state, start, end, mine, endedBy } = meeting;
  if (state === 'accepted') {
    if (end <= now) return { label: 'myMeetings.ended', tone: '' };
    return { label: start <= now ? 'myDay.now' : 'myMeetings.accepted', tone: 'go' };
  }
  if (state === 'pending') {
    if (start <= now) return { label: 'myMeetings.expired', tone: '' };
    return { label: mine ? 'myMeetings.awaiting' : 'myMeetings.asksToMeet', tone: 'cue' };
  }
  if (endedBy === 'forum') return { label: 'myMeetings.forumChanged', tone: 'danger' };
  if (meeting.leavesStanding)
    return { label: state === 'declined' ? 'myMeetings.moveDeclined' : 'myMeetings.moveWithdrawn', tone: '' };
  const byAssistant = meeting.assisted?.some(({ action }) => action === state);
  if (endedBy === (mine ? 'requester' : 'invitee') && !byAssistant && !meeting.forUserId)
    return { label: state === 'declined' ? 'myMeetings.youDeclined' : 'myMeetings.youCancelled', tone: '' };
  return { label: state === 'declined' ? 'myMeetings.declined' : 'myMeetings.cancelled', tone: 'danger' };
}
