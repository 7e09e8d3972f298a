import pLimit from 'p-limit';
import type {
  AgendaImportQuery,
  AgendaImportReport,
  ImportSource,
  ImportStage,
} from '@core/types/api/agenda-import';
import { conflict } from '@core/types/errors';
import type { ImportApproval } from '@core/types/preview';
import { countOf } from '@core/utils/text/count-of';
import { requireAsPreviewed } from '../../guards/as-previewed';
import { type Context, perContext } from '../../lib/runtime/context';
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
import { notifiable } from '../programme/audience.service';
import { selectBookmarksOn, selectSources } from './agenda-import.queries';
import { applyPlan } from './apply-plan.service';
import type { planAgendaImport } from './plan-import.task';
import { selectProgrammeVersion } from './stored-programme.queries';
import { readStoredProgramme } from './stored-programme.service';

const ATTEMPTS = 4;

const inTurn = perContext(() => pLimit(1));

export const listSources = (ctx: Context): Promise<ImportSource[]> => selectSources(ctx.db);

function requireConfirmation(plan: ImportPlan, confirmed = false): void {
  if (confirmed || !cancelsMost(plan)) return;
  const { count, of } = plan.cancels;
  throw conflict(
    'confirmation_needed',
    `This file would cancel ${count} of ${countOf(of, 'session')}. Send it with confirm=true to go ahead, or with source=new if it is a separate programme.`,
  );
}

/** Plans outside any transaction, and plans again if the agenda changed before the plan could be applied. */
async function planAndApply(
  ctx: Context,
  actor: Actor,
  file: Upload,
  query: AgendaImportQuery & ImportApproval,
): Promise<AgendaImportReport> {
  const announce = (stage: ImportStage): void =>
    ctx.realtime.toUsers([actor.id], 'agenda-import:progress', { stage });

  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    announce('reading');
    const { timezone, startDate, endDate } = await getForum(ctx);
    // Read before the rows, so that a write among the reads shows as another version.
    const version = await selectProgrammeVersion(ctx.db);
    const input = {
      bytes: file.bytes,
      fileName: file.name,
      source: query.source,
      replaceEdits: query.replaceEdits,
      forum: { timezone, startDate, endDate, dateOrder: query.dateOrder },
      stored: await readStoredProgramme(ctx.db),
    };
    const { plan, fingerprint } = await runInWorker<typeof planAgendaImport>('planAgendaImport', input, () =>
      announce('comparing'),
    );
    const bookmarks = await selectBookmarksOn(ctx.db, touchedSessions(plan));
    const report = importReport(plan, bookmarks, await notifiable(ctx.db, bookmarks), await listSources(ctx));
    if (query.dryRun) return { ...report, fingerprint, applied: false };

    requireAsPreviewed(query.fingerprint, fingerprint);
    requireConfirmation(plan, query.confirm);
    announce('saving');
    if (await applyPlan(ctx, actor, plan, version)) return { ...report, fingerprint, applied: true };
  }
  throw conflict(
    'agenda_busy',
    'The agenda kept being edited during this import, so nothing was imported. Try again.',
  );
}

/** One at a time on each node, which spares imports from planning twice. */
export function importAgenda(
  ctx: Context,
  actor: Actor,
  file: Upload,
  query: AgendaImportQuery & ImportApproval,
): Promise<AgendaImportReport> {
  return inTurn(ctx)(() => planAndApply(ctx, actor, file, query));
}
