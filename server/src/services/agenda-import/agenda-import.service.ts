import type {
  AgendaImportOptions,
  AgendaImportQuery,
  AgendaImportReport,
  ImportSource,
  ImportStage,
} from '@core/types/api/agenda-import';
import { conflict } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/runtime/context';
import type { Upload } from '../../lib/runtime/feature-shape';
import { runInWorker } from '../../lib/concurrency/worker-task';
import type { Actor } from '../../types/actor';
import type { ImportPlan } from '../../types/import-plan';
import {
  cancelsMost,
  importReport,
  touchedSessions,
} from '../../utils/agenda-import/comparison/import-report';
import { getForum } from '../forum/forum.service';
import { listGroups } from '../groups/groups.service';
import { wordUnderstood } from '../../utils/mapping/word-understood';
import { notifiable } from '../programme/audience.service';
import { wordingFor } from '../../utils/i18n/wording-for';
import { selectBookmarksOn, selectSources } from './agenda-import.queries';
import { applyPlan } from './apply-plan.service';
import type { planAgendaImport } from './plan-import.task';
import { selectProgrammeVersion } from './stored-programme.queries';
import { readStoredProgramme } from './stored-programme.service';
import { importTurns } from './import-turns.service';

const ATTEMPTS = 4;

/** For an import that nobody previews: it stays a preview unless `goAhead` agrees to its plan. */
interface Unattended {
  goAhead?: (plan: ImportPlan, report: Pick<AgendaImportReport, 'understood'>) => Promise<boolean>;
}

export const listSources = (ctx: Context): Promise<ImportSource[]> => selectSources(ctx.db);

function requireConfirmation(plan: ImportPlan, confirmed = false): void {
  if (confirmed || !cancelsMost(plan)) return;
  const { count, of } = plan.cancels;
  throw conflict('confirmation_needed', phrase('importPlan.confirmationNeeded', { count, total: of }));
}

/** Plans outside any transaction, and plans again if the agenda changed before the plan could be applied. */
async function planAndApply(
  ctx: Context,
  actor: Actor,
  file: Upload,
  query: AgendaImportQuery & AgendaImportOptions & Unattended,
  locale: string,
): Promise<AgendaImportReport> {
  const announce = (stage: ImportStage): void =>
    ctx.realtime.toUsers([actor.id], 'agenda-import:progress', { stage });

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    announce('reading');
    const { timezone, startDate, endDate, locales } = await getForum(ctx);
    // Read before the rows, so that a write among the reads shows as another version.
    const version = await selectProgrammeVersion(ctx.db);
    const input = {
      bytes: file.bytes,
      fileName: file.name,
      source: query.source,
      replaceEdits: query.replaceEdits,
      mapping: query.mapping,
      mayAsk: Boolean(query.dryRun || query.goAhead) && query.mapping !== undefined,
      forum: {
        timezone,
        startDate,
        endDate,
        locales,
        dateOrder: query.dateOrder,
        groups: await listGroups(ctx.db),
      },
      stored: await readStoredProgramme(ctx.db),
    };
    const { plan, fingerprint, ...read } = await runInWorker<typeof planAgendaImport>(
      'planAgendaImport',
      input,
      () => announce('comparing'),
    );
    const bookmarks = await selectBookmarksOn(ctx.db, touchedSessions(plan));
    const wording = wordingFor(locale, timezone);
    const understood = wordUnderstood(read.understood, wording);
    const changes = importReport(
      plan,
      bookmarks,
      await notifiable(ctx.db, bookmarks),
      await listSources(ctx),
      wording,
    );
    const report = { ...changes, understood, notes: [...understood.remarks, ...changes.notes] };
    if (query.dryRun || (await query.goAhead?.(plan, report)) === false)
      return { ...report, fingerprint, applied: false };

    requireAsPreviewed(query.fingerprint, fingerprint);
    requireConfirmation(plan, query.confirm);
    announce('saving');
    if (await applyPlan(ctx, actor, plan, version)) return { ...report, fingerprint, applied: true };
  }
  throw conflict('agenda_busy', phrase('importPlan.busy'));
}

export function importAgenda(
  ctx: Context,
  actor: Actor,
  file: Upload,
  query: AgendaImportQuery & AgendaImportOptions & Unattended,
  locale: string,
): Promise<AgendaImportReport> {
  return importTurns(ctx)(() => planAndApply(ctx, actor, file, query, locale));
}
