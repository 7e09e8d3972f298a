import { setImmediate } from 'node:timers/promises';
import type { LogEntry } from '@core/types/api/action-log';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { toIso } from '@core/utils/time/forum-time';
import type { Db } from '../../types/database';
import { storedText } from '../../utils/i18n/stored-text';
import { wordingFor } from '../../utils/i18n/wording-for';
import { selectActions } from './action-log.queries';

const SEARCH_BATCH = 500;

/** Drops case, direction marks and the difference between kinds of space, which a reader cannot type. */
const searchable = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\u200e\u2066-\u2069]/g, '')
    .replace(/\s/g, ' ');

/** One page of the log in the reader's language. A search matches the worded entries, so it cannot be SQL. */
export async function readLogPage(
  db: Db,
  { q = '', before }: { q?: string; before?: string },
  locale: string,
): Promise<{ items: LogEntry[]; next: string | null }> {
  const { logPage } = DESK_LIMITS;
  const { say } = wordingFor(locale);
  const sought = searchable(q);
  const batch = q ? SEARCH_BATCH : logPage + 1;
  const found: LogEntry[] = [];
  for (let cursor = before; ; await setImmediate()) {
    const rows = await selectActions(db, cursor, batch);
    for (const { phrase, ...row } of rows) {
      const detail = say(storedText(phrase, row.detail));
      if ([row.actorEmail, detail].some((text) => searchable(text).includes(sought)))
        found.push({ ...row, detail, at: toIso(row.at) });
    }
    if (rows.length < batch || found.length > logPage) break;
    cursor = rows.at(-1)?.id;
  }
  const items = found.slice(0, logPage);
  return { items, next: found.length > logPage ? (items.at(-1)?.id ?? null) : null };
}
