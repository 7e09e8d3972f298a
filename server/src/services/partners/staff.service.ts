import type { StaffCard, StaffMember } from '@core/types/api/partners';
import { conflict, notFound, Refusal } from '@core/types/errors';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { PartnerRow } from '../../types/tables/partners';
import { recordAction } from '../audit/audit.service';
import { blockedWith } from '../directory/blocks.service';
import { asSeenIn, readPersons, toCard } from '../directory/persons.service';
import { takesMeetings } from '../directory/profiles.service';
import { visibleAmong } from '../directory/visibility.service';
import { viewOf } from '../programme/visibility.service';
import { changeList, endDeskSignIns } from '../registration/list-changes.service';
import { selectPartners, updatePartner } from './partners.queries';
import { deletePost, insertPost, selectRegistrationId, selectStaff, selectStaffOf } from './staff.queries';

/** Every write to a partner, its staff or its leads takes this lock. Lock people before it. */
export async function lockPartner(tx: Tx, id: string): Promise<PartnerRow> {
  const row = await updatePartner(tx, id, {});
  if (!row) throw notFound('partner');
  return row;
}

/** Being an organiser is not enough. */
export async function requireStaff(db: Db, actor: Actor, partnerId: string): Promise<void> {
  if (!(await selectStaffOf(db, actor.registrationId)).includes(partnerId))
    throw new Refusal(403, 'forbidden', phrase('partnerRefusal.staffOnly'));
}

export async function isStaff(db: Db, { email }: { email: string }): Promise<boolean> {
  const registrationId = await selectRegistrationId(db, email);
  return registrationId !== undefined && (await selectStaffOf(db, registrationId)).length > 0;
}

export const staffUserIds = async (db: Db, partnerIds: string[]): Promise<string[]> =>
  (await selectStaff(db, partnerIds)).flatMap(({ userId }) => userId ?? []);

/** Makes these people's open apps reload `GET /me/partners`. */
export function refreshMyPartners(ctx: Context, tx: Tx, userIds: string[], asked = false): void {
  if (userIds.length > 0)
    tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'my-partners:changed', { asked }));
}

export async function refreshStaff(ctx: Context, tx: Tx, partnerIds: string[]): Promise<void> {
  refreshMyPartners(ctx, tx, await staffUserIds(tx, partnerIds));
}

async function requirePartner(db: Db, id: string): Promise<void> {
  if ((await selectPartners(db, [id])).length === 0) throw notFound('partner');
}

/** Being on a partner's staff does not show someone who is hidden from the directory. */
export async function listStaffCards(ctx: Context, actor: Actor, partnerId: string): Promise<StaffCard[]> {
  await requirePartner(ctx.db, partnerId);
  const staff = await readPersons(ctx.db, await staffUserIds(ctx.db, [partnerId]));
  const [visible, blocked] = [
    await visibleAmong(ctx, ctx.db, actor, staff),
    await blockedWith(ctx.db, actor),
  ];
  const shown = staff.filter(
    ({ id, suspendedAt }) => visible.has(id) && !blocked.has(id) && suspendedAt === null,
  );
  const people = await asSeenIn(ctx.db, await viewOf(ctx, actor), shown);
  return Promise.all(
    people.map(async (person) => ({
      ...toCard(person),
      acceptsMeetings: person.id !== actor.id && (await takesMeetings(ctx, actor, person)),
    })),
  );
}

export async function listStaff(db: Db, partnerId: string): Promise<StaffMember[]> {
  await requirePartner(db, partnerId);
  const staff = await selectStaff(db, [partnerId]);
  return staff.map(({ email, displayName, listedName }) => ({ email, name: displayName || listedName }));
}

/** Staff can read the leads, so each change is logged. It changes nobody's role. */
export function setStaff(
  ctx: Context,
  actor: Actor,
  partnerId: string,
  address: string,
  on: boolean,
): Promise<void> {
  const email = address.trim().toLowerCase();
  return changeList(ctx, async (tx) => {
    if (on) await endDeskSignIns(ctx, tx, [email], 'helper');
    const { name } = await lockPartner(tx, partnerId);
    const staff = await selectStaff(tx, [partnerId]);
    const member = staff.find((row) => row.email === email);
    if (on === (member !== undefined)) return;
    if (member) {
      await refreshStaff(ctx, tx, [partnerId]);
      await deletePost(tx, member);
      return recordAction(
        ctx,
        tx,
        actor,
        'partner.staff-removed',
        phrase('partnerLog.staffRemoved', { email, name }),
      );
    }
    const registrationId = await selectRegistrationId(tx, email);
    if (!registrationId) throw new Refusal(404, 'not_registered', phrase('partnerRefusal.notRegistered'));
    if (staff.length >= PARTNER_LIMITS.staff)
      throw conflict('too_many', phrase('refusal.listFull', { max: PARTNER_LIMITS.staff }));
    await insertPost(tx, { partnerId, registrationId });
    await refreshStaff(ctx, tx, [partnerId]);
    await recordAction(
      ctx,
      tx,
      actor,
      'partner.staff-added',
      phrase('partnerLog.staffAdded', { email, name }),
    );
  });
}
