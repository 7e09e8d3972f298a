import { type SelectQueryBuilder, sql } from 'kysely';
import type { GroupBadge } from '@core/types/api/groups';
import type { Attendee } from '../../types/check-in';
import type { Db, Tables } from '../../types/database';
import type { Membership } from '../../types/groups';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';

type Attendees = SelectQueryBuilder<Tables, 'participants', Attendee>;

// As at the help desk, the registered name comes first: its owner cannot change it.
const attendees = (db: Db): Attendees =>
  db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .select([
      'deskId as id',
      'participants.email',
      'registrationId',
      'suspensions.createdAt as suspendedAt',
      sql<string | null>`coalesce(participants.name, nullif(users."displayName", ''))`.as('name'),
      sql<string | null>`coalesce(users.organisation, participants.organisation)`.as('organisation'),
    ]) as unknown as Attendees;

/** Everyone but the app stores' reviewers, or the members of one group. */
export function selectAttendees(db: Db, groupId?: string): Promise<Attendee[]> {
  const all = attendees(db).where('participants.email', 'not like', `%${REVIEWER_DOMAIN}`).orderBy('deskId');
  if (!groupId) return all.execute();
  const members = db.selectFrom('groupMembers').select('registrationId').where('groupId', '=', groupId);
  return all.where('registrationId', 'in', members).execute();
}

/** By desk ids or user ids. */
export function selectAttendeesByIds(db: Db, ids: string[]): Promise<Attendee[]> {
  const listed = db.selectFrom('participants').select('email').where('deskId', 'in', ids);
  const signedIn = db.selectFrom('users').select('email').where('id', 'in', ids);
  return attendees(db).where('participants.email', 'in', listed.unionAll(signedIn)).execute();
}

export const selectAttendee = (db: Db, email: string): Promise<Attendee | undefined> =>
  attendees(db).where('participants.email', '=', email).executeTakeFirst();

type BadgeCode = { email: string; code: string; state: string };

/** The codes of the app's badges and of printed ones: all, or those that equal `code`. */
export async function selectBadgeCodes(db: Db, code?: string): Promise<BadgeCode[]> {
  const inApp = db
    .selectFrom('badges')
    .innerJoin('users', 'users.id', 'badges.userId')
    .select(['email', 'code', sql.lit('current').as('state')]);
  const printed = db.selectFrom('printedBadges').select(['email', 'code', 'state']);
  return [
    ...(await (code ? inApp.where('code', '=', code) : inApp).execute()),
    ...(await (code ? printed.where('code', '=', code) : printed).execute()),
  ];
}

export function selectTickets(db: Db, digest?: string): Promise<{ email: string; digest: string }[]> {
  const all = db.selectFrom('ticketCodes').select(['email', 'digest']);
  return (digest ? all.where('digest', '=', digest) : all).execute();
}

export async function selectPrintedEmails(db: Db, only?: string[]): Promise<Set<string>> {
  const all = db.selectFrom('printedBadges').select('email').where('state', '!=', 'ended');
  const rows = await (only ? all.where('email', 'in', only) : all).execute();
  return new Set(rows.map(({ email }) => email));
}

export const selectBadgeGroups = (db: Db): Promise<GroupBadge[]> =>
  db.selectFrom('groups').select(['id', 'name', 'colour']).where('badge', '=', 1).orderBy('name').execute();

/** The memberships in groups that are marked as a badge: everyone's, or those of a few registrations. */
export function selectBadgeMemberships(db: Db, only?: string[]): Promise<Membership[]> {
  const all = db
    .selectFrom('groupMembers')
    .innerJoin('groups', 'groups.id', 'groupMembers.groupId')
    .select(['groupId', 'registrationId'])
    .where('badge', '=', 1)
    .orderBy('name');
  return (only ? all.where('registrationId', 'in', only) : all).execute();
}
