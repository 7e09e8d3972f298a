import type { Forum } from '../../types/api/forum';
import { appLinks } from '../access/app-links';
import type { Wording } from '../i18n/wording';

/** The invitation, as it is mailed and previewed. It holds no token, so it can be forwarded and never expires. */
export function invitationText(
  { t }: Wording,
  { name: forum, startDate, endDate, contactEmail }: Forum,
  publicUrl: string,
  email: string,
  note: string | null,
): { subject: string; text: string } {
  const [first, last] = [{ date: startDate }, { date: endDate }];
  const paragraphs = [
    startDate === endDate
      ? t('invitationMail.registeredDay', { forum, day: first })
      : t('invitationMail.registeredDays', { forum, first, last }),
    note,
    t('invitationMail.about'),
    publicUrl + appLinks.signIn(),
    t('invitationMail.signIn', { email }),
    contactEmail && t('invitationMail.questions', { email: contactEmail }),
  ];
  const text = `${paragraphs.filter(Boolean).join('\n\n')}\n`;
  return { subject: t('invitationMail.subject', { forum }), text };
}
