import type { GuestPatch, PreparedGuest } from '@core/types/api/guests';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { peopleChanged } from '../account/people-changes.service';
import { recordAction } from '../audit/audit.service';
import { markSetByHand } from './corrections.queries';
import { selectGuest } from './guests.queries';
import { changePerson } from './list-changes.service';
import { selectEmailsByIds, updateRegistrant } from './registrants.queries';

export async function getGuest(ctx: Context, id: string): Promise<PreparedGuest> {
  const [email] = await selectEmailsByIds(ctx.db, [id]);
  if (!email) throw notFound('person');
  return { ...(await selectGuest(ctx.db, email)), id };
}

/** The first sign-in copies this to the account. An import keeps what is typed here. */
export function prepareGuest(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<GuestPatch>,
): Promise<PreparedGuest> {
  return changePerson(ctx, id, async (tx, { email }) => {
    const before = await selectGuest(tx, email);
    if (before.signedIn) throw conflict('already_signed_in', phrase('areaRefusal.signedIn'));
    requireUnchanged(before, patch, base);
    const guest = { ...before, ...patch, id };
    await updateRegistrant(tx, email, {
      ...{ name: guest.name, title: guest.title, organisation: guest.organisation },
      directoryVisibleAtFirst: guest.directoryVisible ? 1 : 0,
      meetingsEnabledAtFirst: guest.meetingsEnabled ? 1 : 0,
    });
    const typed = (['name', 'title', 'organisation'] as const).filter((key) => guest[key] !== before[key]);
    await markSetByHand(tx, email, typed);
    await peopleChanged(ctx, tx, [email]);
    await recordAction(ctx, tx, actor, 'person.prepared', phrase('areaLog.prepared', { email }));
    return guest;
  });
}
