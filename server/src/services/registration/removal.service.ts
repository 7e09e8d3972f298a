import { removePersonalRows } from '../../lib/db/personal-rows';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { Registrant } from '../../types/participant-list';
import { chunks } from '../../utils/collections/chunks';
import { peopleChanged } from '../account/people-changes.service';
import { deleteAccount } from '../account/profile.service';
import { recordAction } from '../audit/audit.service';
import { localeOfAddress } from '../mail/mail.service';
import { forgetFormerAddresses, rememberFormerAddress, selectFormerAddresses } from './corrections.queries';
import { changeList, changePerson, requireMayLeave, tellOwner } from './list-changes.service';
import { selectEmailsByIds, selectRegistrants } from './registrants.queries';
import { beforeRemoval } from './registration.extension-points';
import { phrase } from '@core/types/messages/phrase';

/** Deleting an account touches every feature, so few share a transaction. */
const REMOVED_TOGETHER = 20;

/** Deletes people's accounts and their lines in the list. Their suspensions stay. */
export async function removeRegistrants(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  people: Registrant[],
): Promise<void> {
  if (people.length === 0) return;
  const emails = people.map(({ email }) => email);
  // Before the rows go, while other features can still find what is linked to them.
  await peopleChanged(ctx, tx, emails);
  for (const note of beforeRemoval.handlers(ctx)) await note(tx, emails);
  const owners: { email: string; locale?: string }[] = [];
  for (const { email, userId } of people) {
    if (userId === null) continue;
    owners.push({ email, locale: await localeOfAddress(tx, email) });
    await deleteAccount(ctx, tx, userId);
  }
  await removePersonalRows(tx, emails, 'registration');
  // Only now, since the removal drops mail that was waiting for them.
  for (const { email, locale } of owners) {
    await tellOwner(ctx, tx, email, 'mail.removedSubject', phrase('mail.removed'), locale);
  }
  await recordAction(ctx, tx, actor, 'person.removed', phrase('log.removed', { emails: emails.join(', ') }));
}

export const removePerson = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  changePerson(ctx, id, async (tx, person) => {
    await requireMayLeave(tx, person.email);
    await removeRegistrants(ctx, tx, actor, [person]);
    await rememberFormerAddress(tx, person.email, null);
  });

/** Organisers are passed over: they are removed one at a time, on purpose. */
export async function removePeople(ctx: Context, actor: Actor, ids: string[]): Promise<{ removed: number }> {
  let removed = 0;
  for (const chunk of chunks(ids, REMOVED_TOGETHER)) {
    removed += await changeList(ctx, async (tx) => {
      const people = await selectRegistrants(tx, await selectEmailsByIds(tx, chunk));
      const leaving = people.filter(({ role }) => role !== 'organiser');
      await removeRegistrants(ctx, tx, actor, leaving);
      return leaving.length;
    });
  }
  return { removed };
}

export { forgetFormerAddresses, rememberFormerAddress, selectFormerAddresses };
