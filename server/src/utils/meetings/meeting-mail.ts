import type { Forum } from '@core/types/api/forum';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { MailDraft } from '../../types/notices';
import type { MeetingRow } from '../../types/tables/meetings';

const LISTS = [
  { state: 'cancelled', counted: 'mail.cancelledCount', heading: 'mail.cancelledList' },
  { state: 'pending', counted: 'mail.requestCount', heading: 'mail.requestList' },
] as const;

const timesOf = (meetings: { start: number }[]): Text[] =>
  meetings.map(({ start }) => phrase('mail.listedTime', { when: { moment: start } }));

/** Gives times only: nothing that a participant wrote is sent in the forum's name. */
export function meetingMail(forum: Forum, unseen: MeetingRow[], link: string): Omit<MailDraft, 'to'> {
  const lists = LISTS.map((list) => ({
    ...list,
    rows: unseen.filter(({ state }) => state === list.state),
  })).filter(({ rows }) => rows.length > 0);
  const counts = lists.map(({ counted, rows }) => phrase(counted, { count: rows.length }));
  return {
    zone: forum.timezone,
    subject: phrase('mail.meetingsSubject', { news: { all: counts }, forum: forum.name }),
    text: [
      ...lists.map(({ heading, rows }) => [phrase(heading), ...timesOf(rows)]),
      [phrase('mail.seeMeetings', { zone: forum.timezone }), link],
      phrase('mail.whyMeetings'),
    ],
  };
}

/** Lists the meetings that a change of dates cancelled, in the time zone that the forum had before. */
export const strandedMail = (
  before: Forum,
  lost: { start: number }[],
  link: string,
): Omit<MailDraft, 'to'> => ({
  zone: before.timezone,
  subject: phrase('mail.strandedSubject', { forum: before.name }),
  text: [
    phrase('mail.stranded'),
    timesOf(lost),
    [phrase('mail.seeStranded', { zone: before.timezone }), link],
  ],
});
