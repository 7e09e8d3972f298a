import type { SignInMailState } from '@core/types/api/sign-in';
import { tooSoon } from '@core/types/errors';
import { HOUR, MINUTE, SECOND, SIGN_IN } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import type { Holder } from '../../guards/limits';
import { requireRegistered } from '../../guards/registered';
import type { Context } from '../../lib/runtime/context';
import { count, waitFor, type Rate } from '../../lib/db/rate-counters';
import { jobKind } from '../../lib/outbox/job';
import { selectKeyedJob, type KeyedJob } from '../../lib/outbox/keyed-job';
import type { Db, Tx } from '../../types/database';
import { isReviewer } from '../../utils/registration/desk-text';
import { signInMail } from '../../utils/account/sign-in-mail';
import { readerOf } from '../../utils/i18n/reader';
import { getForum } from '../forum/forum.service';
import { localeOfAddress } from '../mail/mail.service';
import { onUnknownAddress } from './account.extension-points';
import { countUse, resetLimit, waitLeft } from './counters.service';
import { hasNewest, markNewest } from './links.queries';
import { issueSignInLink } from './sign-in-links.service';
import { selectRegistration } from './users.queries';

/** An address, alone or with the locale of the screen that asked. */
type MailRequest = string | { email: string; locale: string };

/** The link is made when the mail is sent, so the outbox holds no secret and the link does not expire in the queue. */
export const signInMailJob = jobKind<MailRequest>('sign-in-mail', {
  queue: 'mail',
  priority: 0,
  longestPause: 15 * SECOND,
  giveUpAfter: HOUR,
});

const MAIL_LIMITS = ['mails', 'daily-mails'] as const;
/** Per client address, which a whole venue shares. It never stands in the way of a registered person. */
const UNREGISTERED: Rate = { limit: 3000, window: 10 * MINUTE };

/** Whether a request for another mail would be refused now. */
export async function isAtMailLimit(ctx: Context, db: Db, holder: Holder): Promise<boolean> {
  for (const limit of MAIL_LIMITS) if (await waitLeft(ctx, db, limit, holder)) return true;
  return false;
}

export async function resetMailLimits(tx: Tx, holder: Holder): Promise<void> {
  for (const limit of MAIL_LIMITS) await resetLimit(tx, limit, holder);
}

async function countUnregistered(ctx: Context, ip: string): Promise<void> {
  const [key, now] = [`unregistered:${ip}`, ctx.clock.now()];
  const wait =
    (await waitFor(ctx.db, key, UNREGISTERED, now)) ||
    (await ctx.write((tx) => count(tx, key, UNREGISTERED, now)));
  if (wait) throw tooSoon(phrase('refusal.manyUnknown'), wait);
}

/**
 * The limits refuse a mail only where another would not help: a working link was delivered or is on its
 * way, or the last mail has only just failed. So a stranger who uses them up keeps nobody out.
 */
async function anotherMailHelps(
  db: Db,
  email: string,
  last: KeyedJob | undefined,
  now: number,
): Promise<boolean> {
  if (!last) return !(await hasNewest(db, email));
  return last.failedAt !== null && now - last.failedAt >= SIGN_IN.mailWindow;
}

export async function requestSignInMail(
  ctx: Context,
  email: string,
  ip: string,
  locale?: string,
): Promise<void> {
  let found = await selectRegistration(ctx.db, email);
  if (!found) {
    await countUnregistered(ctx, ip);
    for (const look of onUnknownAddress.handlers(ctx)) await look(ctx);
    found = await selectRegistration(ctx.db, email);
  }
  const registration = requireRegistered(found);
  if (isReviewer(email)) return;
  await ctx.write(async (tx) => {
    let wait = 0;
    for (const limit of MAIL_LIMITS) wait = Math.max(wait, await countUse(ctx, tx, limit, registration));
    const [last, now] = [await selectKeyedJob(tx, signInMailJob, email), ctx.clock.now()];
    if (wait && !(await anotherMailHelps(tx, email, last, now))) {
      const news = last?.failedAt ? phrase('refusal.mailFailed') : phrase('refusal.manyMails');
      throw tooSoon(news, wait);
    }
    await markNewest(tx, email, null);
    // Asking again keeps the place in a throttled queue.
    const dueAt = last?.failedAt === null ? Math.min(last.dueAt, now) : now;
    await ctx.outbox.add(tx, signInMailJob, locale ? { email, locale } : email, { key: email, dueAt });
  });
}

export async function sendSignInMail(ctx: Context, request: MailRequest): Promise<void> {
  const { email, locale } = typeof request === 'string' ? { email: request, locale: undefined } : request;
  if ((await selectRegistration(ctx.db, email))?.suspendedAt !== null) return;
  const forum = await getForum(ctx);
  const { wording } = readerOf(forum, locale ?? (await localeOfAddress(ctx.db, email)));
  const issued = await ctx.write((tx) => issueSignInLink(ctx, tx, email, { mailed: true }));
  await ctx.mailer.send(signInMail(wording, email, forum.name, issued));
  await ctx.write((tx) => markNewest(tx, email, issued.id));
}

/** What became of the last mail that was asked for. */
export async function getSignInMailState(ctx: Context, email: string): Promise<SignInMailState> {
  const job = await selectKeyedJob(ctx.db, signInMailJob, email);
  if (!job) return 'sent';
  if (job.failedAt !== null) return 'failed';
  return job.lastError === null ? 'queued' : 'delayed';
}
