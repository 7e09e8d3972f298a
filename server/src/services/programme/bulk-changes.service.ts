import type { BulkInput, BulkReport, BulkValues } from '@core/types/api/programme-tools';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { StoredSession } from '../../types/agenda';
import type { Db } from '../../types/database';
import { fingerprintOf } from '../../utils/collections/previews';
import { recordAction } from '../audit/audit.service';
import { lockAgenda } from './agenda-access.service';
import { changeSessions, previewSessions } from './session-changes.service';

function valuesOf(session: StoredSession): BulkValues {
  const { start, end, roomId, track, type, ownTypeId = null, cancelled, liveEnabled } = session;
  return { start: toIso(start), end: toIso(end), roomId, track, type, ownTypeId, cancelled, liveEnabled };
}

export async function previewBulk(ctx: Context, db: Db, { sessions }: BulkInput): Promise<BulkReport> {
  const { changed, notices } = await previewSessions(ctx, db, { patch: sessions });
  const changes = changed.revised
    .sort((a, b) => a.before.start - b.before.start)
    .map(({ before, after }) => ({
      id: before.id,
      title: before.title,
      from: valuesOf(before),
      to: valuesOf(after),
    }));
  const notified = new Set(notices.flatMap(({ userIds }) => userIds)).size;
  return { changes, notified, fingerprint: fingerprintOf(changes) };
}

/** The patches hold final values, so a request that is sent again finds nothing left to change. */
export function applyBulk(ctx: Context, actor: Actor, input: BulkInput): Promise<BulkReport> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const report = await previewBulk(ctx, tx, input);
    const count = report.changes.length;
    if (count === 0) return report;
    requireAsPreviewed(input.fingerprint, report.fingerprint);
    await changeSessions(ctx, tx, { patch: input.sessions });
    await recordAction(ctx, tx, actor, 'sessions.changed', phrase('log.sessionsChanged', { count }));
    return report;
  });
}
