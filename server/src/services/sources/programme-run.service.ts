import { subtle } from 'node:crypto';
import type { AgendaImportReport } from '@core/types/api/agenda-import';
import type { SourceReview } from '@core/types/api/sources';
import { badFile, notFound } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { fetchRule } from '../../guards/fetch-address';
import { isNoTable, reasonToWait } from '../../guards/unattended';
import { safeFetch } from '../../lib/fetching/safe-fetch';
import type { FileAnswer } from '../../lib/http/answers';
import type { Context } from '../../lib/runtime/context';
import type { Upload } from '../../lib/runtime/feature-shape';
import type { ImportPlan } from '../../types/import-plan';
import type { Run, RunResult, SourceRow } from '../../types/sources';
import { importer } from '../../utils/sources/importer';
import { describeChanges } from '../../utils/sources/run-changes';
import { hostOf } from '../../utils/sources/source-address';
import { withoutExportTime } from '../../utils/sources/without-export-time';
import { importAgenda } from '../agenda-import/agenda-import.service';
import { selectSources, updateSource } from './sources.queries';
import { getSource } from './sources.service';

const WEB_PAGE = /^\s*<(!doctype html|html|head|body)\b/i;

async function fetchProgramme(ctx: Context, source: SourceRow, signal?: AbortSignal): Promise<Upload> {
  const { bytes } = await safeFetch(source.url, {
    rule: fetchRule(ctx.settings),
    maxBytes: SIZE_LIMITS.importBytes,
    timeoutMs: ctx.settings.fetchTimeout,
    authorization: source.token ? `Token ${source.token}` : undefined,
    signal,
  });
  const [host, start] = [hostOf(source), bytes.subarray(0, 1000).toString()];
  if (bytes.length < 1000 && !start.trim()) throw badFile(phrase('sourceRuns.empty', { host }));
  if (WEB_PAGE.test(start)) throw badFile(phrase('sourceRuns.webPage', { host }));
  return { name: host, bytes };
}

export async function downloadProgramme(ctx: Context, id: string): Promise<FileAnswer> {
  const source = await getSource(ctx.db, id);
  if (source.kind !== 'programme') throw notFound('file');
  const { name, bytes } = await fetchProgramme(ctx, source);
  return { content: bytes, fileName: name };
}

/** No later run waits for the hand edits and assumed answers that this review accepted. */
export const saveReview = (
  ctx: Context,
  id: string,
  { keepEdits = [], keepAnswers = [] }: SourceReview,
): Promise<unknown> =>
  ctx.write((tx) =>
    updateSource(tx, id, { accepted: JSON.stringify([...keepEdits, ...keepAnswers]), cursor: null }),
  );

const changesSomething = ({ counts, writes, ending }: ImportPlan): boolean =>
  ending === 'changed' ||
  counts.added + counts.changed + counts.removed + writes.speakerUpdates.length + writes.portraits.length > 0;

/** Plans the file as an upload is planned, and applies the plan if it is harmless. */
async function importFile(ctx: Context, run: Run, file: Upload, importId?: string): Promise<RunResult> {
  const { source } = run;
  const others = (await selectSources(ctx.db)).filter(({ id }) => id !== source.id);
  const isTaken = (plan: ImportPlan): boolean => others.some((other) => other.importId === plan.source.id);
  const accepted = new Set(JSON.parse(source.accepted) as string[]);
  let planned!: ImportPlan;
  async function goAhead(
    plan: ImportPlan,
    { understood }: Pick<AgendaImportReport, 'understood'>,
  ): Promise<boolean> {
    planned = plan;
    await run.requireLease();
    return changesSomething(plan) && !isTaken(plan) && !reasonToWait(plan, understood, accepted);
  }
  const host = hostOf(source);
  const request = { source: importId, mapping: {}, goAhead };
  const report = await importAgenda(ctx, importer(source.id, host), file, request, 'en');
  if (isNoTable(report.understood)) throw badFile(phrase('sourceRuns.notProgramme', { host }));
  // Two addresses that look like one programme would otherwise cancel each other's sessions.
  if (!importId && isTaken(planned)) return importFile(ctx, run, file, 'new');

  if (!report.applied)
    return { importId: report.source?.id, review: reasonToWait(planned, report.understood, accepted) };
  const changes = describeChanges({
    sessionsAdded: report.added,
    sessionsChanged: report.changed,
    sessionsRemoved: report.removed,
    speakersChanged: report.changedSpeakers,
    entriesSkipped: report.skipped,
  });
  return { importId: planned.source.id, review: null, changes };
}

/** Tells an unchanged file by its digest, since pretalx does not honour `If-None-Match`. */
export async function runProgramme(ctx: Context, run: Run): Promise<RunResult> {
  const { source, signal } = run;
  const file = await fetchProgramme(ctx, source, signal);
  const cursor = Buffer.from(await subtle.digest('SHA-256', withoutExportTime(file.bytes))).toString(
    'base64url',
  );
  if (cursor === source.cursor) return {};
  return { ...(await importFile(ctx, run, file, source.importId ?? undefined)), cursor };
}
