import type { Forum } from '@core/types/api/forum';
import { countOf } from '@core/utils/text/count-of';
import { momentLabel } from '@core/utils/time/forum-time';
import type { Mail } from '../../types/notices';
import type { MeetingRow } from '../../types/tables/meetings';

/** Gives times only: nothing that a participant wrote is sent in the forum's name. */
export function meetingMail(forum: Forum, unseen: MeetingRow[], link: string): Omit<Mail, 'to'> {
  const parts = [
    { state: 'cancelled', noun: 'cancelled meeting', lead: 'Cancelled:' },
    { state: 'pending', noun: 'meeting request', lead: 'Waiting for your answer:' },
  ]
    .map((part) => ({ ...part, rows: unseen.filter(({ state }) => state === part.state) }))
    .filter(({ rows }) => rows.length > 0);
  const lists = parts.map(({ lead, rows }) =>
    [lead, ...rows.map(({ start }) => `- ${momentLabel(start, forum.timezone)}`)].join('\n'),
  );
  return {
    subject: `${parts.map(({ rows, noun }) => countOf(rows.length, noun)).join(' and ')} at ${forum.name}`,
    text: [
      ...lists,
      `Times are in ${forum.timezone}. See who and where in My meetings:\n${link}`,
      'You get this mail because notifications reach none of your devices. You can turn meeting requests off in your profile.\n',
    ].join('\n\n'),
  };
}
