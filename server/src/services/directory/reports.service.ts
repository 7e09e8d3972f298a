import type { PersonReport, ReportInput, ReportOutcome, ReportReceipt } from '@core/types/api/people-safety';
import { MINUTE } from '@core/types/limits/common';
import { appLinks } from '@core/utils/access/app-links';
import { toIso } from '@core/utils/time/forum-time';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { requireAsSeen } from '../../guards/moderation';
import type { Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import { jobKind } from '../../lib/outbox/job';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { spend } from '../account/counters.service';
import { recordAction } from '../audit/audit.service';
import { indexList } from '../registration/list-changes.service';
import { queueNotice } from '../push/push.service';
import { lockHolderOf } from './blocks.service';
import { sentText } from './directory.extension-points';
import { selectOrganiserIds, selectPersons } from './persons.queries';
import { lockPeople, nameOf } from './persons.service';
import {
  changeOutcomes,
  hasReport,
  hasReportWithoutIds,
  insertReport,
  selectOutcomes,
  selectReportNote,
  selectReports,
} from './reports.queries';
import { STAND_IN_NAMES } from '@core/types/stand-in-names';

/**
 * Anyone can be reported, also one who is hidden, has blocked the reporter or has deleted their account.
 * A report about the only organiser waits for a second one: the forum's contact address may well be the
 * first one's mailbox.
 */
export function reportPerson(
  ctx: Context,
  actor: Actor,
  userId: string,
  body: ReportInput & { clientId?: string },
): Promise<ReportReceipt> {
  return sendOnce(
    ctx,
    `report ${userId}`,
    { actor, body },
    {
      create: (claim, input) =>
        ctx.write(async (tx) => {
          const quoteChecked = !!input.quote && (await wasSent(ctx, tx, userId, actor.id, input.quote));
          return fileReport(ctx, tx, actor, userId, { ...input, quoteChecked }, claim);
        }),
      repeat: async () => ({ delivered: (await selectOrganiserIds(ctx.db)).some((id) => id !== userId) }),
      async describe(id) {
        const note = await selectReportNote(ctx.db, id);
        return note ? phrase('refusal.reportSentWithNote', { note }) : phrase('refusal.reportSent');
      },
    },
  );
}

async function wasSent(
  ctx: Context,
  tx: Tx,
  authorId: string,
  readerId: string,
  text: string,
): Promise<boolean> {
  for (const sent of sentText.handlers(ctx)) if (await sent(tx, authorId, readerId, text)) return true;
  return false;
}

/** Reports the author of a text whose name the reporter may not know. A second report of it changes nothing. */
export function reportAuthor(
  ctx: Context,
  actor: Actor,
  work: { id: string; authorId: string; text: string },
): Promise<void> {
  const id = hashSecret(`${actor.registrationId} ${work.id}`);
  return ctx.write(async (tx) => {
    await lockPeople(tx, [actor.id, work.authorId]);
    if (await hasReport(tx, id)) return;
    const input = { reason: 'other', quote: work.text, quoteChecked: true } as const;
    await fileReport(ctx, tx, actor, work.authorId, input, async () => id);
  });
}

async function fileReport(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  userId: string,
  input: ReportInput & { quoteChecked: boolean },
  claim: Claim,
): Promise<ReportReceipt> {
  const holder = await lockHolderOf(tx, actor, userId);
  const [person] = await selectPersons(tx, holder.userId ? [holder.userId] : []);
  await spend(ctx, tx, 'person-reports', actor);
  await insertReport(tx, {
    id: await claim(tx),
    reporterId: actor.id,
    reportedEmail: holder.email,
    reportedName: person ? nameOf(person) : (holder.name ?? STAND_IN_NAMES.deleted),
    profileText: [person?.title, person?.organisation, person?.bio].filter(Boolean).join('\n'),
    reason: input.reason,
    note: input.note ?? null,
    quote: input.quote ?? null,
    quoteChecked: input.quoteChecked ? 1 : 0,
    createdAt: ctx.clock.now(),
  });
  const userIds = (await selectOrganiserIds(tx)).filter((id) => id !== holder.userId);
  tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'person-reports:changed'));
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds,
    senderId: actor.id,
    title: phrase('push.reported'),
    body: phrase('push.reportedBody'),
    path: appLinks.personReports(),
  });
  return { delivered: userIds.length > 0 };
}

/** An organiser never reads a report about themselves, which would name the reporter. */
export async function listReports(ctx: Context, actor: Actor): Promise<PersonReport[]> {
  // This gives a desk id to someone who has deleted their account, so that they can still be suspended.
  if (await hasReportWithoutIds(ctx.db)) await indexList(ctx);
  return (await selectReports(ctx.db, actor.email)).map((row) => ({
    id: row.id,
    reason: row.reason,
    note: row.note,
    quote: row.quote ?? null,
    quoteChecked: row.quoteChecked === 1,
    createdAt: toIso(row.createdAt),
    reporter: row.reporterId ? { id: row.reporterId, displayName: row.reporterName ?? '' } : null,
    reported: {
      userId: row.reportedId,
      deskId: row.reportedId ?? row.deskId ?? '',
      email: row.reportedEmail,
      suspended: row.suspendedAt !== null,
      displayName: row.reportedName,
      profileText: row.profileText,
    },
    outcome: row.outcome,
    handledAt: row.handledAt === null ? null : toIso(row.handledAt),
  }));
}

/** Takes deleted accounts' words and profiles out of handled reports, once the decision is unlikely to be undone. */
export const clearReportsJob = jobKind<string[]>('clear-reports');
const CLEAR_AFTER = 10 * MINUTE;

interface Closing {
  ids: string[];
  outcome: ReportOutcome;
  seenState?: 'open';
}

export function handleReports(
  ctx: Context,
  actor: Actor,
  { ids, outcome, seenState }: Closing,
): Promise<void> {
  return ctx.write(async (tx) => {
    const emails = await changeOutcomes(tx, ids, actor.email, null, { outcome, handledAt: ctx.clock.now() });
    for (const report of await selectOutcomes(tx, ids, actor.email))
      requireAsSeen<string | null>('report', { seen: seenState, current: report.outcome, wanted: outcome });
    if (emails.length === 0) return;
    await ctx.outbox.add(tx, clearReportsJob, ids, { dueAt: ctx.clock.now() + CLEAR_AFTER });
    await announce(ctx, tx, actor, phrase('log.reportsClosed', { emails: emails.join(', '), outcome }));
  });
}

export function reopenReports(ctx: Context, actor: Actor, { ids, outcome }: Closing): Promise<void> {
  return ctx.write(async (tx) => {
    const emails = await changeOutcomes(tx, ids, actor.email, outcome, { outcome: null, handledAt: null });
    if (emails.length > 0)
      await announce(ctx, tx, actor, phrase('log.reportsReopened', { emails: emails.join(', ') }));
  });
}

/** Writes the organisers' log, and refreshes their lists. */
async function announce(ctx: Context, tx: Tx, actor: Actor, summary: Phrase): Promise<void> {
  await recordAction(ctx, tx, actor, 'report.handled', summary);
  const organisers = await selectOrganiserIds(tx);
  tx.afterCommit(() => ctx.realtime.toUsers(organisers, 'person-reports:changed'));
}
