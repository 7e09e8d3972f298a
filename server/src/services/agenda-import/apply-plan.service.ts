import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { ImportPlan } from '../../types/import-plan';
import { sessionValues } from '../../utils/agenda-import/comparison/merge-session';
import { withHandEdits } from '../../utils/collections/previews';
import { lockAgenda } from '../programme/agenda-access.service';
import { changeRooms } from '../programme/rooms.service';
import { changeSessions } from '../programme/session-changes.service';
import { changeSpeakers } from '../programme/speakers.service';
import { recordAction } from '../audit/audit.service';
import { saveImportRecord } from './agenda-import.queries';
import { forgetDeleted } from './deleted-imports.queries';
import { selectProgrammeVersion } from './stored-programme.queries';
import { applyTranslations } from './apply-translations.service';
import { type Phrase, phrase } from '@core/types/messages/phrase';
import { setLinks } from '../programme/materials.service';
import { queuePortraits } from './portraits.service';

const logLine = ({ source, counts, handEdits }: ImportPlan): Phrase =>
  withHandEdits(phrase('log.agendaImported', { file: source.fileName, ...counts }), handEdits);

/** Writes a plan in one transaction. Writes nothing, and answers false, if the agenda is no longer at `version`. */
export function applyPlan(ctx: Context, actor: Actor, plan: ImportPlan, version: string): Promise<boolean> {
  const { newRooms, newSpeakers, speakerUpdates, newSessions, sessionUpdates } = plan.writes;
  const sessions = {
    create: newSessions.map(({ id, imported, description }) => ({
      id,
      ...sessionValues(imported, description),
    })),
    patch: sessionUpdates.map(({ id, patch }) => ({ id, ...patch })),
  };
  const speakers = { create: newSpeakers, patch: speakerUpdates.map(({ id, patch }) => ({ id, ...patch })) };

  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    if ((await selectProgrammeVersion(tx)) !== version) return false;
    await changeRooms(ctx, tx, { create: newRooms });
    await changeSpeakers(ctx, tx, speakers);
    await changeSessions(ctx, tx, sessions);
    await setLinks(ctx, tx, new Map(plan.writes.links));
    await queuePortraits(ctx, tx, plan.writes.portraits);
    await applyTranslations(ctx, tx, plan.writes.translations);
    await forgetDeleted(tx, plan.writes.forgottenDeletions);
    await saveImportRecord(tx, plan, ctx.clock.now());
    await recordAction(ctx, tx, actor, 'agenda.imported', logLine(plan));
    return true;
  });
}
