import type { Forum } from '@core/types/api/forum';
import type { ForumDates } from '@core/utils/time/free-slots';
import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Db, Tx } from '../../types/database';

/** Gives the meetings and requests that the forum could not hold with these dates and this time zone. */
export const strandedByDates = new ExtensionPoint<
  (db: Db, dates: ForumDates, now: number) => Promise<{ id: string; start: number; accepted: boolean }[]>
>();

/** Runs in the transaction that changes the forum's dates or time zone. */
export const onDatesChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, before: Forum, dates: ForumDates) => Promise<void>
>();
