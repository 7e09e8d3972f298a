import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { ChangedSessions } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { AccessChange } from '../../types/visibility';

/** Runs in the transaction in which an organiser deletes a session, while its rows are still there. */
export const beforeSessionDeleted = new ExtensionPoint<(tx: Tx, sessionId: string) => Promise<void>>();

/** Runs in the transaction of `changeSessions`, after sessions are written and before the removed ones are deleted. */
export const onSessionsChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, changed: ChangedSessions) => Promise<void>
>();

/** Gives the people, besides bookmarkers, who get the push when one of these sessions moves or goes. */
export const sessionFollowers = new ExtensionPoint<
  (db: Db, sessionIds: string[]) => Promise<{ sessionId: string; userId: string }[]>
>();

/** Runs in a transaction in which someone may have lost a restricted session. Ask `admitted` who did. */
export const onAccessChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, change: AccessChange) => Promise<void>
>();
