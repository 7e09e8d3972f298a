import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Tx } from '../../types/database';

/** Runs in the transaction in which an organiser deletes a session, while its rows are still there. */
export const beforeSessionDeleted = new ExtensionPoint<(tx: Tx, sessionId: string) => Promise<void>>();
