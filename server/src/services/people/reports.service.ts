import type { PersonReport, ReportInput, ReportOutcome, ReportReceipt } from '@core/types/api/people-safety';
import { tooSoon } from '@core/types/errors';
import { DAY } from '@core/types/limits';
import { PEOPLE_LIMITS } from '@core/types/people-limits';
import { appLinks } from '@core/utils/app-links';
import { toIso } from '@core/utils/forum-time';
import type { Context } from '../../lib/context';
import { count, type Rate } from '../../lib/db/rate-counters';
import { newId } from '../../lib/ids';
import type { Actor } from '../../types/actor';
import { recordAction } from '../audit/audit.service';
import { indexList } from '../participants/list-changes.service';
import { queueNotice } from '../push/push.service';
import { lockOther } from './blocks.service';
import { selectOrganiserIds } from './persons.queries';
import { nameOf } from './persons.service';
import { closeReports, hasReportWithoutIds, insertReport, selectReports } from './reports.queries';

const REPORTS: Rate = { limit: PEOPLE_LIMITS.reportsPerDay, window: DAY };

/**
 * Anyone can be reported, also one who is hidden or has blocked the reporter. A report about the only
 * organiser waits for a second one: the forum's contact address may well be the first one's mailbox.
 */
export function reportPerson(
  ctx: Context,
  actor: Actor,
  userId: string,
  input: ReportInput,
): Promise<ReportReceipt> {
  return ctx.write(async (tx) => {
    const person = await lockOther(tx, actor.id, userId);
    const now = ctx.clock.now();
    const wait = await count(tx, `person-reports:${actor.id}`, REPORTS, now);
    if (wait) throw tooSoon('That was many reports for one day. Please speak to an organiser.', wait);
    await insertReport(tx, {
      id: newId(),
      reporterId: actor.id,
      reportedEmail: person.email,
      reportedName: nameOf(person),
      profileText: [person.title, person.organisation, person.bio].filter(Boolean).join('\n'),
      reason: input.reason,
      note: input.note ?? null,
      createdAt: now,
    });
    const userIds = (await selectOrganiserIds(tx)).filter((id) => id !== userId);
    tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'person-reports:changed'));
    await queueNotice(ctx, tx, {
      kind: 'personal',
      userIds,
      senderId: actor.id,
      title: 'A person was reported',
      body: 'Open Manage to review the report.',
      path: appLinks.personReports(),
    });
    return { delivered: userIds.length > 0 };
  });
}

/** An organiser never reads a report about themselves, which would name the reporter. */
export async function listReports(ctx: Context, actor: Actor): Promise<PersonReport[]> {
  // This gives a desk id to someone who has deleted their account, so that they can still be suspended.
  if (await hasReportWithoutIds(ctx.db)) await indexList(ctx);
  return (await selectReports(ctx.db, actor.email)).map((row) => ({
    id: row.id,
    reason: row.reason,
    note: row.note,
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

export function handleReports(
  ctx: Context,
  actor: Actor,
  ids: string[],
  outcome: ReportOutcome,
): Promise<void> {
  return ctx.write(async (tx) => {
    const emails = await closeReports(tx, ids, actor.email, { outcome, handledAt: ctx.clock.now() });
    if (emails.length === 0) return;
    await recordAction(
      ctx,
      tx,
      actor,
      'report.handled',
      `Closed reports about ${emails.join(', ')}: ${outcome}.`,
    );
    const organisers = await selectOrganiserIds(tx);
    tx.afterCommit(() => ctx.realtime.toUsers(organisers, 'person-reports:changed'));
  });
}
