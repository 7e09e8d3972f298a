import type { LogEntry } from '@core/types/api/action-log';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { toIso } from '@core/utils/time/forum-time';
import { contains } from '../../lib/db/contains';
import type { Db } from '../../types/database';

export async function selectLogPage(
  db: Db,
  { q, before }: { q?: string; before?: string },
): Promise<{ items: LogEntry[]; next: string | null }> {
  let query = db.selectFrom('auditLog').selectAll();
  if (q) {
    query = query.where(({ or, fn }) =>
      or(
        (['actorEmail', 'detail'] as const).map((column) =>
          contains(fn<string>('lower', [column]), q.toLowerCase()),
        ),
      ),
    );
  }
  if (before) {
    const at = db.selectFrom('auditLog').select('at').where('id', '=', before);
    query = query.where('at', '<=', at).where(({ eb, or }) => or([eb('at', '<', at), eb('id', '<', before)]));
  }
  const rows = await query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(DESK_LIMITS.logPage + 1)
    .execute();
  const items = rows.slice(0, DESK_LIMITS.logPage).map((row) => ({ ...row, at: toIso(row.at) }));
  return { items, next: rows.length > items.length ? (items.at(-1)?.id ?? null) : null };
}
