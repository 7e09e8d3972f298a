import type { Forum } from '../../types/api/forum';
import { appLinks } from '../access/app-links';
import { dateLabel } from '../time/forum-time';

/** The invitation, as it is mailed and previewed. It holds no token, so it can be forwarded and never expires. */
export function invitationText(
  { name, startDate, endDate, contactEmail }: Forum,
  publicUrl: string,
  email: string,
  note: string | null,
): { subject: string; text: string } {
  const dates =
    startDate === endDate ? dateLabel(startDate) : `${dateLabel(startDate)} to ${dateLabel(endDate)}`;
  const paragraphs = [
    `You are registered for ${name}, ${dates}.`,
    note,
    'The app has the programme, live polls and questions, the people who are coming, and the venue map. Open it here:',
    publicUrl + appLinks.signIn(),
    `Sign in with ${email}. There is no password: we mail you a code.`,
    contactEmail && `Questions? Write to ${contactEmail}.`,
  ];
  return { subject: `Your app for ${name}`, text: `${paragraphs.filter(Boolean).join('\n\n')}\n` };
}
