import { sql, type SelectQueryBuilder } from 'kysely';
import type { Moderator } from '@core/types/api/moderation';
import { batchedRead } from '../../lib/db/batched-read';
import type { Db, Tables, Tx } from '../../types/database';

type Duties = SelectQueryBuilder<{ duties: { sessionId: string; email: string | null } }, 'duties', object>;

/** Every pair of a session and an address that moderates it. */
function duties(db: Db): Duties {
  const assigned = db
    .selectFrom('moderators')
    .innerJoin('sessions', (join) =>
      join.on((row) =>
        row.or([
          row('moderators.sessionId', '=', row.ref('sessions.id')),
          row('moderators.roomId', '=', row.ref('sessions.roomId')),
          row('moderators.track', '=', row.ref('sessions.track')),
        ]),
      ),
    )
    .select(['sessions.id as sessionId', 'moderators.email']);
  const speaking = db
    .selectFrom('sessionSpeakers')
    .innerJoin('speakers', 'speakers.id', 'sessionSpeakers.speakerId')
    .select(['sessionSpeakers.sessionId', 'speakers.email']);
  return db.selectFrom(speaking.unionAll(assigned).as('duties')) as unknown as Duties;
}

export async function selectModeratorEmails(db: Db, sessionId: string): Promise<Set<string>> {
  const rows = await duties(db).select('email').where('sessionId', '=', sessionId).execute();
  return new Set(rows.flatMap(({ email }) => email ?? []));
}

const readDuties = batchedRead(
  (db, emails) =>
    duties(db)
      .select(['email', 'sessionId'])
      .distinct()
      .where('email', 'in', emails)
      .orderBy('sessionId')
      .execute(),
  ({ email }) => [email],
);

export async function selectModeratedSessionIds(db: Db, email: string): Promise<string[]> {
  return (await readDuties(db, [email])).map(({ sessionId }) => sessionId);
}

const readOnCall = batchedRead(
  (db, emails) => {
    const linked = db.selectFrom('speakers').select('email').where('email', 'in', emails);
    const assigned = db.selectFrom('moderators').select('email').where('email', 'in', emails);
    return linked.union(assigned).execute();
  },
  ({ email }) => [email],
);

/** True also while they have no session. */
export async function isModeratorOrSpeaker(db: Db, email: string): Promise<boolean> {
  return (await readOnCall(db, [email])).length > 0;
}

export function selectAssignments(
  db: Db,
  only: { id?: string; email?: string } = {},
): Promise<(Moderator & { userId: string | null })[]> {
  return db
    .selectFrom('moderators')
    .innerJoin('participants', 'participants.email', 'moderators.email')
    .leftJoin('users', 'users.email', 'moderators.email')
    .selectAll('moderators')
    .select('users.id as userId')
    .select(sql<string>`coalesce(nullif("users"."displayName", ''), "participants"."name", '')`.as('name'))
    .$if(only.id !== undefined, (query) => query.where('moderators.id', '=', only.id as string))
    .$if(only.email !== undefined, (query) => query.where('moderators.email', '=', only.email as string))
    .orderBy('moderators.email')
    .orderBy('moderators.id')
    .execute();
}

export async function isRegistered(db: Db, email: string): Promise<boolean> {
  return !!(await db
    .selectFrom('participants')
    .select('email')
    .where('email', '=', email)
    .executeTakeFirst());
}

export async function selectRoomName(db: Db, id: string): Promise<string | undefined> {
  return (await db.selectFrom('rooms').select('name').where('id', '=', id).executeTakeFirst())?.name;
}

export async function insertAssignment(tx: Tx, row: Tables['moderators']): Promise<void> {
  await tx.insertInto('moderators').values(row).execute();
}

export async function deleteAssignment(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('moderators').where('id', '=', id).execute();
}
