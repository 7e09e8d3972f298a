import type { DeskFilter, DeskPerson, WalkIn } from '@core/types/api/help-desk';
import type { ShownSignIn } from '@core/types/api/sign-in';
import { conflict, forbidden, notFound } from '@core/types/errors';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { searchWords } from '@core/utils/text/fold-text';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import { requireMaySignIn, requireOrdinaryAddress } from '../../guards/desk-reach';
import type { Context } from '../../lib/runtime/context';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { Registrant } from '../../types/participant-list';
import { isReviewer, maskEmail } from '../../utils/registration/desk-text';
import { spend } from '../account/counters.service';
import { issueSignInLink } from '../account/sign-in-links.service';
import { recordAction } from '../audit/audit.service';
import { forgetFormerAddresses, markSetByHand } from './corrections.queries';
import { changeList, changePerson, indexList, tellOwner } from './list-changes.service';
import {
  insertRegistrant,
  searchEmails,
  selectEmailsByIds,
  selectRegistrants,
  selectSuspended,
  updateRegistrant,
} from './registrants.queries';
import { hasDuty } from './registration.extension-points';

function shownTo(actor: Actor, person: Registrant): DeskPerson {
  const { deskId, email, name, organisation, role, doorVolunteer, suspended, invitedAt, userId } = person;
  return {
    ...{ name, organisation, role, doorVolunteer, suspended },
    id: deskId ?? userId ?? '',
    email: isOrganiser(actor) ? email : maskEmail(email),
    signedIn: userId !== null,
    storeReviewer: isReviewer(email),
    invitedAt: invitedAt === null || person.invitation === 'failed' ? null : toIso(invitedAt),
    invitation: invitedAt === null ? null : person.invitation,
  };
}

export async function describePerson(db: Db, actor: Actor, email: string | undefined): Promise<DeskPerson> {
  const [person] = await selectRegistrants(db, email ? [email] : []);
  if (!person) throw notFound('person');
  return shownTo(actor, person);
}

export const getPerson = async (ctx: Context, actor: Actor, id: string): Promise<DeskPerson> =>
  describePerson(ctx.db, actor, (await selectEmailsByIds(ctx.db, [id]))[0]);

export async function findPeople(
  ctx: Context,
  actor: Actor,
  { q: text = '', filter, offset = 0 }: { q?: string; filter?: DeskFilter; offset?: number },
): Promise<{ items: DeskPerson[]; next: number | null }> {
  const browses = isOrganiser(actor);
  if (!browses && searchWords(text).join('').length < DESK_LIMITS.volunteerSearchLetters)
    return { items: [], next: null };
  await indexList(ctx);
  const search = browses
    ? { text, inAddresses: true, filter, offset, limit: DESK_LIMITS.page + 1 }
    : { text, inAddresses: false, offset: 0, limit: DESK_LIMITS.volunteerResults };
  const emails = await searchEmails(ctx.db, search);
  const people = await selectRegistrants(ctx.db, emails.slice(0, DESK_LIMITS.page));
  return {
    items: people.map((person) => shownTo(actor, person)),
    next: emails.length > DESK_LIMITS.page ? offset + DESK_LIMITS.page : null,
  };
}

async function countVolunteerAction(ctx: Context, tx: Tx, actor: Actor): Promise<void> {
  if (!isOrganiser(actor)) await spend(ctx, tx, 'desk', actor);
}

export async function requireFreeAddress(tx: Tx, email: string): Promise<void> {
  requireOrdinaryAddress(email);
  const [taken] = await selectRegistrants(tx, [email]);
  if (taken) throw conflict('already_registered', phrase('refusal.addressTaken'));
}

export const addWalkIn = (
  ctx: Context,
  actor: Actor,
  body: WalkIn & { clientId?: string },
): Promise<DeskPerson> =>
  sendOnce(
    ctx,
    'walk-in',
    { actor, body },
    {
      create: (claim, person) => registerWalkIn(ctx, actor, claim, person),
      repeat: (id) => getPerson(ctx, actor, id),
      async describe(id) {
        const { name, email } = await getPerson(ctx, actor, id);
        return phrase('refusal.personAdded', { person: name ? `${name} (${email})` : email });
      },
    },
  );

function registerWalkIn(
  ctx: Context,
  actor: Actor,
  claim: Claim,
  { role = 'participant', ...person }: WalkIn,
): Promise<DeskPerson> {
  if (role !== 'participant' && !isOrganiser(actor)) throw forbidden(phrase('refusal.volunteerAdds'));
  return changeList(ctx, async (tx) => {
    await countVolunteerAction(ctx, tx, actor);
    await requireFreeAddress(tx, person.email);
    if (!isOrganiser(actor) && (await selectSuspended(tx, [person.email])).size > 0) {
      throw forbidden(phrase('refusal.addressSuspended'));
    }
    await insertRegistrant(tx, { ...person, role, deskId: await claim(tx), importedAt: ctx.clock.now() });
    await forgetFormerAddresses(tx, [person.email]);
    const typed = (['name', 'organisation'] as const).filter((field) => person[field]);
    await markSetByHand(tx, person.email, role === 'participant' ? typed : [...typed, 'role']);
    await recordAction(
      ctx,
      tx,
      actor,
      'person.added',
      phrase('log.personAdded', { email: person.email, role: phrase('log.role', { role }) }),
    );
    return describePerson(tx, actor, person.email);
  });
}

export function signInAtDesk(ctx: Context, actor: Actor, id: string): Promise<ShownSignIn> {
  return changePerson(ctx, id, async (tx, person) => {
    requireMaySignIn(actor, person, await holdsDuty(ctx, tx, person));
    await countVolunteerAction(ctx, tx, actor);
    const shown = await issueSignInLink(ctx, tx, person.email);
    const deskSignInBy = isOrganiser(actor) ? (person.deskSignInBy ?? 'organiser') : 'volunteer';
    await updateRegistrant(tx, person.email, { deskSignInBy });
    const detail = phrase('log.signInShown', { email: person.email });
    await recordAction(ctx, tx, actor, 'person.signed-in', detail);
    await tellOwner(ctx, tx, person.email, 'mail.deskSignInSubject', phrase('mail.deskSignIn'));
    return shown;
  });
}

async function holdsDuty(ctx: Context, tx: Tx, person: Registrant): Promise<boolean> {
  for (const check of hasDuty.handlers(ctx)) if (await check(tx, person)) return true;
  return false;
}
