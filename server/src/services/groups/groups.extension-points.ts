import type { Phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Db, Tx } from '../../types/database';
import type { MembershipChanges } from '../../types/groups';

/** Runs in the transaction in which people joined or left groups, after the change. */
export const groupsChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, changes: MembershipChanges) => Promise<void>
>();

/** Gives a sentence that says what uses the group, which can then not be deleted. */
export const useOfGroup = new ExtensionPoint<(db: Db, groupId: string) => Promise<Phrase | undefined>>();
