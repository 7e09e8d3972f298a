import type { DeskPatch, DeskPerson } from '@core/types/api/help-desk';
import type { Edit } from '@core/types/edit-base';
import { conflict } from '@core/types/errors';
import type { Role } from '@core/types/fields';
import { phrase, type Text } from '@core/types/messages/phrase';
import { requireOrdinaryAddress } from '../../guards/desk-reach';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { Registrant } from '../../types/participant-list';
import { toBit } from '../../utils/db/bits';
import { peopleChanged } from '../account/people-changes.service';
import { recordAction } from '../audit/audit.service';
import { localeOfAddress } from '../mail/mail.service';
import { markSetByHand, rememberFormerAddress } from './corrections.queries';
import { describePerson, requireFreeAddress } from './help-desk.service';
import { changePerson, cutOff, endDeskSignIns, requireMayLeave, tellOwner } from './list-changes.service';
import { deleteSuspension, insertSuspension, selectSuspended, updateRegistrant } from './registrants.queries';

async function changeEmail(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  person: Registrant,
  email: string,
): Promise<void> {
  await requireFreeAddress(tx, email);
  if ((await selectSuspended(tx, [email])).size > 0)
    throw conflict('suspended_address', phrase('refusal.newAddressSuspended'));
  await cutOff(ctx, tx, person.email);
  await updateRegistrant(tx, person.email, { email, invitedAt: null });
  await rememberFormerAddress(tx, person.email, email);
  if (person.suspended) await insertSuspension(tx, email, ctx.clock.now());
  await recordAction(
    ctx,
    tx,
    actor,
    'person.email-changed',
    phrase('log.addressChanged', { before: person.email, after: email }),
  );
  // The old address may be a stranger's, so it is not told the new one.
  await tellOwner(
    ctx,
    tx,
    person.email,
    'mail.addressSubject',
    phrase('mail.addressLeft'),
    await localeOfAddress(tx, email),
  );
  await tellOwner(ctx, tx, email, 'mail.addressSubject', [
    phrase('mail.addressTaken'),
    ctx.settings.publicUrl,
  ]);
}

async function changeRole(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  { email, role: before }: Registrant,
  role: Role,
): Promise<void> {
  await requireMayLeave(tx, email);
  if (role === 'organiser') await endDeskSignIns(ctx, tx, [email], 'organiser');
  await updateRegistrant(tx, email, { role });
  await markSetByHand(tx, email, ['role']);
  await recordAction(
    ctx,
    tx,
    actor,
    'person.role-changed',
    phrase('log.roleChanged', {
      email,
      before: phrase('log.role', { role: before }),
      after: phrase('log.role', { role }),
    }),
  );
  await tellOwner(
    ctx,
    tx,
    email,
    'mail.roleSubject',
    phrase('mail.roleChanged', {
      before: phrase('mail.role', { role: before }),
      after: phrase('mail.role', { role }),
    }),
  );
}

async function changeDoorDuty(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  email: string,
  onDuty: boolean,
): Promise<void> {
  if (onDuty) await endDeskSignIns(ctx, tx, [email], 'helper');
  await updateRegistrant(tx, email, { doorVolunteer: toBit(onDuty) });
  await recordAction(
    ctx,
    tx,
    actor,
    'person.door-duty',
    onDuty ? phrase('log.doorDuty', { email }) : phrase('log.doorDutyEnded', { email }),
  );
  const news = phrase(onDuty ? 'mail.doorStarted' : 'mail.doorEnded');
  await tellOwner(ctx, tx, email, 'mail.doorSubject', news);
}

export function editPerson(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<DeskPatch>,
): Promise<DeskPerson> {
  return changePerson(ctx, id, async (tx, person) => {
    requireOrdinaryAddress(person.email);
    requireUnchanged(person, patch, base);
    const { email = person.email, role = person.role, doorVolunteer = person.doorVolunteer } = patch;
    if (email !== person.email) await changeEmail(ctx, tx, actor, person, email);
    if (role !== person.role) await changeRole(ctx, tx, actor, { ...person, email }, role);
    if (doorVolunteer !== person.doorVolunteer) await changeDoorDuty(ctx, tx, actor, email, doorVolunteer);
    await peopleChanged(ctx, tx, [email]);
    return describePerson(tx, actor, email);
  });
}

/** For someone who is not suspended. `reason` goes to the log, and not to the person. */
export async function suspendAddress(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  email: string,
  reason?: Text | null,
): Promise<void> {
  await requireMayLeave(tx, email);
  await insertSuspension(tx, email, ctx.clock.now());
  await cutOff(ctx, tx, email);
  await peopleChanged(ctx, tx, [email]);
  await recordAction(
    ctx,
    tx,
    actor,
    'person.suspended',
    reason ? phrase('log.suspendedFor', { email, reason }) : phrase('log.suspended', { email }),
  );
  await tellOwner(ctx, tx, email, 'mail.suspendedSubject', phrase('mail.suspended'));
}

/** For someone who is suspended. */
export async function reinstateAddress(ctx: Context, tx: Tx, actor: Actor, email: string): Promise<void> {
  await deleteSuspension(tx, email);
  await peopleChanged(ctx, tx, [email]);
  await recordAction(ctx, tx, actor, 'person.reinstated', phrase('log.suspensionLifted', { email }));
  await tellOwner(ctx, tx, email, 'mail.reinstatedSubject', [
    phrase('mail.reinstated'),
    ctx.settings.publicUrl,
  ]);
}

export function suspendPerson(
  ctx: Context,
  actor: Actor,
  id: string,
  reason?: string | null,
): Promise<DeskPerson> {
  return changePerson(ctx, id, async (tx, { email, suspended }) => {
    if (!suspended) await suspendAddress(ctx, tx, actor, email, reason);
    return describePerson(tx, actor, email);
  });
}

export function liftSuspension(ctx: Context, actor: Actor, id: string): Promise<DeskPerson> {
  return changePerson(ctx, id, async (tx, { email, suspended }) => {
    if (suspended) await reinstateAddress(ctx, tx, actor, email);
    return describePerson(tx, actor, email);
  });
}
