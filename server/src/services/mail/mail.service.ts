import type { Context } from '../../lib/runtime/context';
import { jobKind } from '../../lib/outbox/job';
import type { Db, Tx } from '../../types/database';
import type { MailDraft } from '../../types/notices';
import { readerOf } from '../../utils/i18n/reader';
import { wordMail } from '../../utils/mail/word-mail';
import { getForum } from '../forum/forum.service';
import { selectLocale } from './mail.queries';

export const plainMail = jobKind<MailDraft>('mail', { queue: 'mail', priority: 3 });

export const localeOfAddress = (db: Db, email: string): Promise<string | undefined> =>
  selectLocale(db, email);

/** Sends after `tx` has committed and after any sign-in mail. The draft is stored, so it must hold no secret. */
export const queueMail = (ctx: Context, tx: Tx, draft: MailDraft): Promise<void> =>
  ctx.outbox.add(tx, plainMail, draft);

/** Words a mail in the language that its recipient has now, and sends it. */
export async function sendMail(ctx: Context, draft: MailDraft): Promise<void> {
  const { locales, timezone } = await getForum(ctx);
  const locale = (await selectLocale(ctx.db, draft.to)) ?? draft.locale;
  const { wording } = readerOf({ locales, timezone: draft.zone ?? timezone }, locale);
  await ctx.mailer.send(wordMail(wording, draft, ctx.settings.publicUrl));
}
