import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Db, Tx } from '../../types/database';

/**
 * Tells whether this person may do more than a participant, such as speak or moderate.
 * Door volunteers cannot sign such a person in.
 */
export const hasDuty = new ExtensionPoint<
  (db: Db, person: { email: string; userId: string | null }) => Promise<boolean>
>();

/** Puts each address into the groups that a participant list names for it, and ends those of earlier lists. */
export const joinGroups = new ExtensionPoint<
  (ctx: Context, tx: Tx, names: Map<string, string[]>) => Promise<void>
>();

/** Runs before these addresses leave the participant list, while their rows can still be read. */
export const beforeRemoval = new ExtensionPoint<(tx: Tx, emails: string[]) => Promise<void>>();
