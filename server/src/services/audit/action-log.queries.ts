import type { Db, Tables } from '../../types/database';

/** Entries older than the one with the id `before`, newest first. */
export function selectActions(
  db: Db,
  before: string | undefined,
  limit: number,
): Promise<Tables['auditLog'][]> {
  let query = db.selectFrom('auditLog').selectAll();
  if (before) {
    const at = db.selectFrom('auditLog').select('at').where('id', '=', before);
    query = query.where('at', '<=', at).where(({ eb, or }) => or([eb('at', '<', at), eb('id', '<', before)]));
  }
  return query.orderBy('at', 'desc').orderBy('id', 'desc').limit(limit).execute();
}
