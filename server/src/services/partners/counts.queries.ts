import type { Db, Tx } from '../../types/database';
import type { PartnersTables } from '../../types/tables/partners';
import { chunks } from '../../utils/collections/chunks';

type Visit = PartnersTables['partnerVisits'];

export async function hasVisit(db: Db, { partnerId, userId }: Visit): Promise<boolean> {
  const visits = db.selectFrom('partnerVisits').select('userId').where('partnerId', '=', partnerId);
  return (await visits.where('userId', '=', userId).executeTakeFirst()) !== undefined;
}

export async function insertVisit(tx: Tx, visit: Visit): Promise<void> {
  await tx
    .insertInto('partnerVisits')
    .values(visit)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

const byPartner = (rows: { partnerId: string; count: unknown }[]): Map<string, number> =>
  new Map(rows.map(({ partnerId, count }) => [partnerId, Number(count)]));

export async function countVisits(db: Db, partnerIds: string[]): Promise<Map<string, number>> {
  return byPartner(
    await db
      .selectFrom('partnerVisits')
      .select(({ fn }) => ['partnerId', fn.countAll().as('count')])
      .where('partnerId', 'in', partnerIds)
      .groupBy('partnerId')
      .execute(),
  );
}

/** Suspended people are left out, as they are from the list. */
export async function countLeads(db: Db, partnerIds: string[]): Promise<Map<string, number>> {
  const suspended = db
    .selectFrom('suspensions')
    .innerJoin('users', 'users.email', 'suspensions.email')
    .select('users.id');
  return byPartner(
    await db
      .selectFrom('leads')
      .select(({ fn }) => ['partnerId', fn.countAll().as('count')])
      .where('partnerId', 'in', partnerIds)
      .where('state', '=', 'shared')
      .where('userId', 'not in', suspended)
      .groupBy('partnerId')
      .execute(),
  );
}

/** For each accepted meeting of each of these users, who the other person is. */
export async function selectMet(
  db: Db,
  userIds: string[],
): Promise<{ userId: string | null; otherId: string | null }[]> {
  const accepted = db.selectFrom('meetings').where('state', '=', 'accepted');
  const found = [];
  for (const ids of chunks(userIds)) {
    found.push(
      await accepted
        .select(['requesterId as userId', 'inviteeId as otherId'])
        .where('requesterId', 'in', ids)
        .unionAll(
          accepted.select(['inviteeId as userId', 'requesterId as otherId']).where('inviteeId', 'in', ids),
        )
        .execute(),
    );
  }
  return found.flat();
}
