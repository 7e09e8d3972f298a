// Ends a run: frees its lease, stores how it went, and tells the organisers where they must act.
import type { SourceRun } from '@core/types/api/sources';
import type { RefusalData } from '@core/types/errors';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { RunResult, SourceRow } from '../../types/sources';
import { hostOf } from '../../utils/sources/source-address';
import { nextTry } from '../../utils/sources/source-status';
import { queueMail } from '../mail/mail.service';
import { queueNotice } from '../push/push.service';
import { insertRun, selectOrganisers, updateInRun } from './sources.queries';

const addToHistory = (
  ctx: Context,
  tx: Tx,
  { id: sourceId, runs: run }: SourceRow,
  outcome: SourceRun['outcome'],
  text: Phrase,
): Promise<void> =>
  insertRun(tx, { id: newId(), sourceId, run, at: ctx.clock.now(), outcome, text: JSON.stringify(text) });

async function tellOrganisers(
  ctx: Context,
  tx: Tx,
  id: string,
  subject: Phrase,
  news: Phrase,
): Promise<void> {
  const organisers = await selectOrganisers(tx);
  const path = `/manage/sources/${id}`;
  for (const { email } of organisers)
    await queueMail(ctx, tx, { to: email, subject, text: [news, ctx.settings.publicUrl + path] });
  const userIds = organisers.flatMap(({ userId }) => userId ?? []);
  await queueNotice(ctx, tx, { kind: 'personal', userIds, title: subject, body: news, path });
}

export const recordSuccess = (
  ctx: Context,
  source: SourceRow,
  { changes, review, ...progress }: RunResult,
): Promise<void> =>
  ctx.write(async (tx) => {
    const now = ctx.clock.now();
    const saved = await updateInRun(tx, source, {
      ...progress,
      ...nextTry(0, undefined, now),
      ...{ leasedUntil: null, checkedAt: now, succeededAt: now, failures: 0, error: null },
      review: review && JSON.stringify(review),
    });
    if (!saved) return;
    if (changes) await addToHistory(ctx, tx, source, 'applied', changes);
    if (!review || saved.review === source.review) return;
    await addToHistory(ctx, tx, source, 'review', review);
    const subject = phrase('sourceRuns.reviewSubject', { host: hostOf(source) });
    if (!source.review) await tellOrganisers(ctx, tx, source.id, subject, review);
  });

/** The same error, repeated, is one entry of the history. */
export const recordFailure = (
  ctx: Context,
  source: SourceRow,
  { text, details }: Pick<RefusalData, 'text' | 'details'>,
): Promise<void> =>
  ctx.write(async (tx) => {
    const [now, failures, error] = [ctx.clock.now(), source.failures + 1, JSON.stringify(text)];
    const failed = { leasedUntil: null, checkedAt: now, failures, error };
    if (!(await updateInRun(tx, source, { ...failed, ...nextTry(failures, details.retryAfter, now) })))
      return;
    if (error !== source.error) await addToHistory(ctx, tx, source, 'failed', text);
    const subject = phrase('sourceRuns.failingSubject', { host: hostOf(source) });
    if (failures === SOURCE_LIMITS.failuresBeforeMail)
      await tellOrganisers(ctx, tx, source.id, subject, text);
  });
