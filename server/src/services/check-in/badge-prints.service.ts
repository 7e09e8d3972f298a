import type { BadgeFace } from '@core/types/api/check-in';
import { notFound } from '@core/types/errors';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { isOrganiser } from '../../guards/access';
import { requireMayPrint } from '../../guards/door';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Attendee } from '../../types/check-in';
import type { Db } from '../../types/database';
import { withoutAddress } from '../../utils/check-in/door-person';
import { groupBy } from '../../utils/collections/group-by';
import { maskEmail } from '../../utils/registration/desk-text';
import { spend } from '../account/counters.service';
import { recordAction } from '../audit/audit.service';
import { issuePrintedCodes } from '../directory/printed-badges.service';
import { getGroup } from '../groups/groups.service';
import { indexList } from '../registration/list-changes.service';
import {
  selectAttendees,
  selectAttendeesByIds,
  selectBadgeGroups,
  selectBadgeMemberships,
  selectPrintedEmails,
} from './attendees.queries';

/** Gives a function that tells what the badge of any of these people shows. */
async function facesOf(db: Db, people: Attendee[]): Promise<(person: Attendee) => BadgeFace> {
  const few = people.length > 0 && people.length <= DOOR_LIMITS.printedAtOnce;
  const only = (key: 'email' | 'registrationId'): string[] | undefined =>
    few ? people.map((person) => person[key]) : undefined;
  const groups = new Map((await selectBadgeGroups(db)).map((group) => [group.id, group]));
  const printed = await selectPrintedEmails(db, only('email'));
  const memberships = groupBy(
    await selectBadgeMemberships(db, only('registrationId')),
    (row) => row.registrationId,
  );
  return ({ id, email, registrationId, organisation, ...person }) => {
    const name = withoutAddress(person.name);
    return {
      id: id ?? '',
      name,
      hint: name ? null : maskEmail(email),
      organisation: withoutAddress(organisation),
      groups: (memberships.get(registrationId) ?? []).flatMap(({ groupId }) => groups.get(groupId) ?? []),
      printed: printed.has(email),
    };
  };
}

export async function listBadges(
  ctx: Context,
  actor: Actor,
  { groupId, personId }: { groupId?: string; personId?: string },
): Promise<BadgeFace[]> {
  requireMayPrint(actor, personId !== undefined);
  await indexList(ctx);
  if (personId) {
    const named = await selectAttendeesByIds(ctx.db, [personId]);
    if (named.length === 0) throw notFound('person');
    return named.map(await facesOf(ctx.db, named));
  }
  if (groupId) await getGroup(ctx.db, groupId);
  const everyone = await selectAttendees(ctx.store.scans, groupId);
  const people = everyone.filter(({ id, suspendedAt }) => id && suspendedAt === null);
  return people.map(await facesOf(ctx.store.scans, people));
}

/** Leaves out anyone who has been taken off the list meanwhile. */
export async function printBadges(
  ctx: Context,
  actor: Actor,
  { personIds, replace }: { personIds: string[]; replace: boolean },
): Promise<(BadgeFace & { link: string })[]> {
  requireMayPrint(actor, personIds.length === 1);
  await indexList(ctx);
  return ctx.write(async (tx) => {
    const people = await selectAttendeesByIds(tx, personIds);
    const emails = people.map(({ email }) => email);
    const [email] = emails;
    if (!email) throw notFound('person');
    if (!isOrganiser(actor)) await spend(ctx, tx, 'desk', actor);
    const codes = await issuePrintedCodes(ctx, tx, emails, { replace });
    const detail =
      emails.length === 1
        ? phrase(replace ? 'doorServer.replacedOne' : 'doorServer.printedOne', { email })
        : phrase(replace ? 'doorServer.replacedMany' : 'doorServer.printedMany', { count: emails.length });
    await recordAction(ctx, tx, actor, replace ? 'badges.replaced' : 'badges.printed', detail);
    const faceOf = await facesOf(tx, people);
    return people.map((person) => ({
      ...faceOf(person),
      link: ctx.settings.publicUrl + appLinks.badge(codes.get(person.email) ?? ''),
    }));
  });
}
