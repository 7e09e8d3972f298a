import { escapeUTF8 } from 'entities/escape';
import { MINUTE, SIGN_IN } from '@core/types/limits/common';
import type { Mail } from '../../types/notices';

export function signInMail(
  to: string,
  forumName: string,
  { link, code }: { link: string; code: string },
): Mail {
  const terms = `Both work once, for ${SIGN_IN.validFor / MINUTE} minutes. If you did not ask for this, ignore it.`;
  return {
    to,
    subject: `Sign in to ${forumName}`,
    text: `Type this code in the app:\n\n${code}\n\nOr open this link to sign in to ${forumName}:\n\n${link}\n\n${terms}\n`,
    html: `<div style="font:16px/1.5 system-ui,sans-serif;color:#14181f;max-width:30em">
<h1 style="font-size:20px">Sign in to ${escapeUTF8(forumName)}</h1>
<p>Type this code in the app:</p>
<p style="font:600 32px ui-monospace,monospace;letter-spacing:4px">${code}</p>
<p><a href="${escapeUTF8(link)}" style="display:inline-block;padding:12px 20px;border-radius:4px;background:#14181f;color:#fff;text-decoration:none">Or sign in with this link</a></p>
<p style="color:#525c6b">${terms}</p>
</div>`,
  };
}
