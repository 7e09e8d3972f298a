import { escapeUTF8 } from 'entities/escape';
import type { Wording } from '@core/utils/i18n/wording';
import type { Mail, MailDraft } from '../../types/notices';

/** Mail programs may drop the attributes of `html`, so the `div` repeats them. */
export function htmlMail({ language, direction }: Wording, body: string): string {
  const attributes = `lang="${language}" dir="${direction}"`;
  const style = 'font:16px/1.5 system-ui,sans-serif;color:#14181f;max-width:30em';
  return `<html ${attributes}><body><div ${attributes} style="${style}">\n${body}\n</div></body></html>`;
}

/** Only a line that is one of the forum's own addresses becomes a link. */
function htmlOf(text: string, publicUrl: string): string {
  const isOwnLink = (line: string): boolean => `${line}/`.startsWith(`${publicUrl}/`) && !/\s/.test(line);
  const htmlLine = (line: string): string =>
    isOwnLink(line) ? `<a dir="ltr" href="${escapeUTF8(line)}">${escapeUTF8(line)}</a>` : escapeUTF8(line);
  return text
    .trimEnd()
    .split('\n\n')
    .map((paragraph) => `<p dir="auto">${paragraph.split('\n').map(htmlLine).join('<br>')}</p>`)
    .join('\n');
}

/** Plain text cannot state its direction, so a right-to-left mail gets an HTML part too. */
export function wordMail(wording: Wording, draft: MailDraft, publicUrl: string): Mail {
  const text =
    typeof draft.text === 'string'
      ? draft.text
      : `${draft.text.map((lines) => [lines].flat().map(wording.say).join('\n')).join('\n\n')}\n`;
  return {
    to: draft.to,
    subject: wording.say(draft.subject),
    text,
    language: wording.language,
    html: wording.direction === 'rtl' ? htmlMail(wording, htmlOf(text, publicUrl)) : undefined,
  };
}
