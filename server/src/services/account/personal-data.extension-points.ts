// Rows are exported, deleted and erased by their table's class (utils/privacy/table-classes.ts).
// A feature extends these only to format a section of the export, or to notify people before rows are deleted.
import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Tx } from '../../types/database';

/** Gives, by name, the sections of "Download my data" that the feature's tables class as `shaped`. */
export const exportSections = new ExtensionPoint<
  (ctx: Context, userId: string) => Promise<Record<string, unknown>>
>();

/** Runs in the transaction that deletes an account, while its rows are still there. */
export const beforeAccountDeleted = new ExtensionPoint<
  (ctx: Context, tx: Tx, userId: string) => Promise<void>
>();

/** Runs in the transaction that erases all personal data, while the rows are still there. */
export const beforeErasure = new ExtensionPoint<
  (ctx: Context, tx: Tx, options: { keepSpeakers: boolean }) => Promise<void>
>();
