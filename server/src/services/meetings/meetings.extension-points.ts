import type { MeetingNews } from '@core/types/api/meetings';
import type { Context } from '../../lib/runtime/context';
import { ExtensionPoint } from '../../lib/runtime/extension-point';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';

/** Gives the person with this id if `actor` may arrange their meetings. */
export const actingFor = new ExtensionPoint<
  (db: Db, actor: Actor, userId: string) => Promise<Principal | undefined>
>();

/** Runs in the transaction that changed these people's meetings or free times. `senderId` caused the news. */
export const onMeetingsChanged = new ExtensionPoint<
  (ctx: Context, tx: Tx, userIds: string[], news: MeetingNews | null, senderId?: string) => Promise<void>
>();
