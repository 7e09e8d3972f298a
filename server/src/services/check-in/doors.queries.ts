// A door needs its session also where the volunteer may not see it, so these read no text of a session.
import type { SelectQueryBuilder } from 'kysely';
import type { SentRule } from '@core/types/api/check-in';
import type { DoorSession } from '../../types/check-in';
import type { Db, Tables } from '../../types/database';

const COLUMNS = ['id', 'roomId', 'start', 'end', 'cancelled', 'capacity', 'groupIds'] as const;

const toDoorSession = (row: Pick<Tables['sessions'], (typeof COLUMNS)[number]>): DoorSession => ({
  ...row,
  cancelled: row.cancelled === 1,
  groupIds: JSON.parse(row.groupIds ?? '[]') as string[],
});

export async function selectDoorSession(db: Db, id: string): Promise<DoorSession | undefined> {
  const row = await db.selectFrom('sessions').select(COLUMNS).where('id', '=', id).executeTakeFirst();
  return row && toDoorSession(row);
}

export async function selectComingSessions(db: Db, endAfter: number, limit: number): Promise<DoorSession[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(COLUMNS)
    .where('end', '>=', endAfter)
    .where('cancelled', '=', 0)
    .orderBy('start')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(toDoorSession);
}

type People = SelectQueryBuilder<Tables, 'participants', { deskId: string | null }>;

const idsOf = async (people: People): Promise<string[]> =>
  (await people.execute()).flatMap(({ deskId }) => deskId ?? []);

/** Who may pass a session's door: out of everyone, or with `only` out of that one address. */
export async function selectRule(
  db: Db,
  { id, cancelled, groupIds, capacity }: DoorSession,
  moderators: string[],
  only?: string,
): Promise<SentRule> {
  const everyone = db.selectFrom('participants').select('deskId');
  const people = only ? everyone.where('email', '=', only) : everyone;
  if (groupIds.length === 0 && capacity === null)
    return { cancelled, hosts: [], audience: null, seats: null };

  const speakers = db
    .selectFrom('sessionSpeakers')
    .innerJoin('speakers', 'speakers.id', 'sessionSpeakers.speakerId')
    .select('speakers.email')
    .where('sessionId', '=', id);
  const hosts = people.where(({ or, eb }) =>
    or([
      eb('role', '=', 'organiser'),
      eb('email', 'in', speakers),
      ...moderators.map((email) => eb('email', '=', email)),
    ]),
  );
  const members = (): People =>
    people.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('groupMembers')
          .select('groupId')
          .whereRef('groupMembers.registrationId', '=', 'participants.registrationId')
          .where('groupId', 'in', groupIds),
      ),
    );
  const holding = (state: 'seated' | 'waiting'): People =>
    people.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('users')
          .innerJoin('seats', 'seats.userId', 'users.id')
          .select('users.id')
          .whereRef('users.email', '=', 'participants.email')
          .where('seats.sessionId', '=', id)
          .where('seats.state', '=', state),
      ),
    );
  return {
    cancelled,
    hosts: await idsOf(hosts),
    audience: groupIds.length > 0 ? await idsOf(members()) : null,
    seats:
      capacity === null
        ? null
        : { capacity, seated: await idsOf(holding('seated')), waiting: await idsOf(holding('waiting')) },
  };
}
