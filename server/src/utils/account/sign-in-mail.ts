import { escapeUTF8 } from 'entities/escape';
import { MINUTE, SIGN_IN } from '@core/types/limits/common';
import type { Wording } from '@core/utils/i18n/wording';
import type { Mail } from '../../types/notices';
import { htmlMail } from '../mail/word-mail';

export function signInMail(
  wording: Wording,
  to: string,
  forum: string,
  { link, code }: { link: string; code: string },
): Mail {
  const { t, language } = wording;
  const subject = t('mail.signInSubject', { forum });
  const typeCode = t('mail.signInCode');
  const terms = t('mail.signInTerms', { minutes: SIGN_IN.validFor / MINUTE });
  const body = `<h1 style="font-size:20px">${escapeUTF8(subject)}</h1>
<p>${escapeUTF8(typeCode)}</p>
<p style="font:600 32px ui-monospace,monospace;letter-spacing:4px">${code}</p>
<p><a href="${escapeUTF8(link)}" style="display:inline-block;padding:12px 20px;border-radius:4px;background:#14181f;color:#fff;text-decoration:none">${escapeUTF8(t('mail.signInButton'))}</a></p>
<p style="color:#525c6b">${escapeUTF8(terms)}</p>`;
  const paragraphs = [typeCode, code, t('mail.signInLink', { forum }), link, terms];
  return { to, subject, language, text: `${paragraphs.join('\n\n')}\n`, html: htmlMail(wording, body) };
}
