import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Db } from '../../types/database';

/**
 * Tells whether this person may do more than a participant, such as speak or moderate.
 * Door volunteers cannot sign such a person in.
 */
export const hasDuty = new ExtensionPoint<
  (db: Db, person: { email: string; userId: string | null }) => Promise<boolean>
>();
