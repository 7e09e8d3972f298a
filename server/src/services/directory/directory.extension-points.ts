import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Db, Tx } from '../../types/database';
import type { PersonRow } from './persons.queries';

/** Gives those of `userIds` whom `viewerId` may see although they are hidden from the directory. */
export const acquaintances = new ExtensionPoint<
  (db: Db, viewerId: string, userIds: string[]) => Promise<string[]>
>();

/** Runs in the transaction of a new block, which holds both people's rows locked. */
export const onBlocked = new ExtensionPoint<
  (ctx: Context, tx: Tx, blockerId: string, blockedId: string) => Promise<void>
>();

/** Tells whether a person takes meeting requests from `viewerId`, blocks aside. */
export const takesMeetingsFrom = new ExtensionPoint<
  (db: Db, viewerId: string, person: PersonRow) => Promise<boolean>
>();

/** Tells whether exactly this text is stored as one that `authorId` sent to `readerId`. */
export const sentText = new ExtensionPoint<
  (db: Db, authorId: string, readerId: string, text: string) => Promise<boolean>
>();
