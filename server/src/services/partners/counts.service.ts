import type { PartnerCounts } from '@core/types/api/partners';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { lockPeople } from '../directory/persons.service';
import { countLeads, countVisits, hasVisit, insertVisit, selectMet } from './counts.queries';
import { selectPartners } from './partners.queries';
import { selectStaff, selectStaffOf } from './staff.queries';
import { lockPartner, requireStaff } from './staff.service';

/** Who visited is stored only so that each person counts once. Nobody else is ever told. */
export async function countVisit(ctx: Context, actor: Actor, partnerId: string): Promise<void> {
  const visit = { partnerId, userId: actor.id };
  if (
    (await hasVisit(ctx.db, visit)) ||
    (await selectStaffOf(ctx.db, actor.registrationId)).includes(partnerId)
  )
    return;
  await ctx.write(async (tx) => {
    await lockPeople(tx, [actor.id]);
    await lockPartner(tx, partnerId);
    await insertVisit(tx, visit);
  });
}

async function countsOf(db: Db, ids: string[]): Promise<PartnerCounts[]> {
  if (ids.length === 0) return [];
  const [visits, leads, staff] = await Promise.all([
    countVisits(db, ids),
    countLeads(db, ids),
    selectStaff(db, ids),
  ]);
  const met = groupBy(
    await selectMet(db, [...new Set(staff.flatMap(({ userId }) => userId ?? []))]),
    ({ userId }) => userId,
  );
  const teams = groupBy(staff, ({ partnerId }) => partnerId);
  return ids.map((partnerId) => {
    const team = new Set(teams.get(partnerId)?.flatMap(({ userId }) => userId ?? []));
    const meetings = [...team]
      .flatMap((userId) => met.get(userId) ?? [])
      .filter(({ otherId }) => !team.has(otherId ?? ''));
    return {
      partnerId,
      visits: visits.get(partnerId) ?? 0,
      meetings: meetings.length,
      leads: leads.get(partnerId) ?? 0,
    };
  });
}

export async function getOwnCounts(db: Db, actor: Actor, partnerId: string): Promise<PartnerCounts> {
  await requireStaff(db, actor, partnerId);
  return (await countsOf(db, [partnerId]))[0] as PartnerCounts;
}

export async function listCounts(db: Db): Promise<PartnerCounts[]> {
  return countsOf(
    db,
    (await selectPartners(db, null)).map(({ id }) => id),
  );
}
