// How meetings are arranged for someone else. Who may do so is the business of `assistants`.
import { notFound } from '@core/types/errors';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { Principal } from '../../types/meetings';
import type { MeetingRow, MeetingsTables } from '../../types/tables/meetings';
import { sideOf } from '../../utils/meetings/meeting-sides';
import { upsertAssistedAction } from './assisted.queries';
import { actingFor } from './meetings.extension-points';

/** The caller, or the person for whom they ask to act. Anyone else answers as if they did not exist. */
export async function principalOf(
  ctx: Context,
  { actor, query }: { actor: Actor; query: { forUserId?: string } },
): Promise<Principal> {
  if (!query.forUserId || query.forUserId === actor.id) return actor;
  for (const find of actingFor.handlers(ctx)) {
    const principal = await find(ctx.db, actor, query.forUserId);
    if (principal) return principal;
  }
  throw notFound('person');
}

/** Records an action that an assistant took, or refuses it if they were revoked meanwhile. The person must be locked. */
export async function signAction(
  ctx: Context,
  tx: Tx,
  { id, assistant }: Principal,
  meeting: MeetingRow,
  action: MeetingsTables['assistedActions']['action'],
): Promise<void> {
  if (!assistant) return;
  await assistant.confirm(tx);
  const by = { assistantId: assistant.id, side: sideOf(meeting, id), at: ctx.clock.now() };
  await upsertAssistedAction(tx, { meetingId: meeting.id, action, ...by });
}
