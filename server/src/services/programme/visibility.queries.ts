import { sql, type SelectQueryBuilder } from 'kysely';
import { ANYONE, isAdmitted } from '@core/guards/session-visibility';
import type { Role } from '@core/types/fields';
import type { Audience } from '@core/types/visibility';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tables, Tx } from '../../types/database';
import type { Restrictions, View, VisibilityRules } from '../../types/visibility';
import { groupBy } from '../../utils/collections/group-by';
import { idsOf } from '../../utils/collections/patches';
import { readGroupIds } from '../../utils/db/group-ids-column';

export const NO_RESTRICTIONS: Restrictions = { audiences: new Map(), ownSessions: new Map() };

/** For writes and organisers' tools. */
export const WHOLE_PROGRAMME: View = {
  viewer: { ...ANYONE, organiser: true },
  rules: { ...NO_RESTRICTIONS, agendaPublished: true },
};

/** Whether a view holds what is meant for everyone. */
export const seesCommon = ({ viewer, rules }: View): boolean => viewer.organiser || rules.agendaPublished;

/** The restricted sessions to which a viewer is admitted. */
export const admittedIds = ({ viewer, rules }: View): string[] =>
  [...rules.audiences].filter(([, audience]) => isAdmitted(viewer, audience)).map(([id]) => id);

/** The one query of the sessions in a view: `maySeeSession` in SQL. Add columns, joins and conditions to it. */
export function visibleSessions(db: Db, view: View): SelectQueryBuilder<Tables, 'sessions', object> {
  const sessions = db.selectFrom('sessions').where(sql.lit(seesCommon(view)));
  if (view.viewer.organiser) return sessions;
  // The stored column decides what is for everyone, so rules that are a moment old give nothing away.
  const admitted = admittedIds(view);
  return sessions.where((row) =>
    row.or([
      row('sessions.groupIds', 'is', null),
      ...(admitted.length > 0 ? [row('sessions.id', 'in', admitted)] : []),
    ]),
  );
}

/** The speakers of the sessions in a view, and those who have no session, unless their last was restricted. */
export function visibleSpeakers(db: Db, view: View): SelectQueryBuilder<Tables, 'speakers', object> {
  const speakers = db.selectFrom('speakers');
  if (view.viewer.organiser) return speakers;
  const speaking = db.selectFrom('sessionSpeakers').select('speakerId');
  const seen = speaking.where('sessionId', 'in', visibleSessions(db, view).select('sessions.id'));
  return speakers.where((row) =>
    row.or([
      row('speakers.id', 'in', seen),
      row.and([
        sql.lit(seesCommon(view)),
        row('speakers.id', 'not in', speaking),
        row('speakers.id', 'not in', db.selectFrom('restrictedSpeakers').select('speakerId')),
      ]),
    ]),
  );
}

const restrictedSessions = (db: Db): SelectQueryBuilder<Tables, 'sessions', object> =>
  db.selectFrom('sessions').where('sessions.groupIds', 'is not', null);

export async function selectSessionAudiences(db: Db): Promise<Map<string, Audience>> {
  const rows = await restrictedSessions(db).select(['id', 'groupIds']).orderBy('id').execute();
  return new Map(
    rows.map(({ id, groupIds }) => [id, { groupIds: readGroupIds(groupIds), sessionIds: [id] }]),
  );
}

/** For each speaker who is or was in a restricted session: who sees them through those sessions. */
export async function selectSpeakerAudiences(db: Db): Promise<Map<string, Audience>> {
  const marked = await db.selectFrom('restrictedSpeakers').select('speakerId').execute();
  const links = await restrictedSessions(db)
    .innerJoin('sessionSpeakers', 'sessionSpeakers.sessionId', 'sessions.id')
    .select(['speakerId', 'sessions.id', 'groupIds'])
    .execute();
  const audiences = new Map<string, Audience>(marked.map(({ speakerId }) => [speakerId, { groupIds: [] }]));
  for (const [speakerId, sessions] of groupBy(links, (link) => link.speakerId)) {
    const groupIds = sessions.flatMap((session) => readGroupIds(session.groupIds));
    audiences.set(speakerId, { groupIds: [...new Set(groupIds)], sessionIds: idsOf(sessions) });
  }
  return audiences;
}

/** Marks speakers as last seen in a restricted session, or in one for everyone. */
export async function markSpeakers(tx: Tx, restricted: string[], open: string[]): Promise<void> {
  await inChunks(open, (chunk) =>
    tx.deleteFrom('restrictedSpeakers').where('speakerId', 'in', chunk).execute(),
  );
  await inChunks(restricted, (chunk) =>
    tx
      .insertInto('restrictedSpeakers')
      .values(chunk.map((speakerId) => ({ speakerId })))
      .onConflict((clash) => clash.doNothing())
      .execute(),
  );
}

async function selectOwnSessions(db: Db): Promise<Map<string, string[]>> {
  const speaking = restrictedSessions(db)
    .innerJoin('sessionSpeakers', 'sessionSpeakers.sessionId', 'sessions.id')
    .innerJoin('speakers', 'speakers.id', 'sessionSpeakers.speakerId')
    .innerJoin('users', 'users.email', 'speakers.email')
    .select(['sessions.id', 'users.id as userId']);
  const moderating = restrictedSessions(db)
    .innerJoin('moderators', (join) =>
      join.on((row) =>
        row.or([
          row('moderators.sessionId', '=', row.ref('sessions.id')),
          row('moderators.roomId', '=', row.ref('sessions.roomId')),
          row('moderators.track', '=', row.ref('sessions.track')),
        ]),
      ),
    )
    .innerJoin('users', 'users.email', 'moderators.email')
    .select(['sessions.id', 'users.id as userId']);
  const people = groupBy(await speaking.union(moderating).execute(), ({ userId }) => userId);
  return new Map([...people].map(([userId, sessions]) => [userId, idsOf(sessions).sort()]));
}

export async function speaksOrModerates(db: Db, email: string): Promise<boolean> {
  const linked = db.selectFrom('speakers').select('id').where('email', '=', email);
  const assigned = db.selectFrom('moderators').select('id').where('email', '=', email);
  return (await linked.unionAll(assigned).execute()).length > 0;
}

export async function selectRestrictions(db: Db): Promise<Restrictions> {
  const audiences = await selectSessionAudiences(db);
  return audiences.size === 0 ? NO_RESTRICTIONS : { audiences, ownSessions: await selectOwnSessions(db) };
}

export async function selectRules(db: Db): Promise<VisibilityRules> {
  const forum = await db.selectFrom('forum').select('agendaPublished').executeTakeFirst();
  return { ...(await selectRestrictions(db)), agendaPublished: forum?.agendaPublished === 1 };
}

export async function selectRole(db: Db, userId: string): Promise<Role> {
  const person = await db
    .selectFrom('users')
    .innerJoin('participants', 'participants.email', 'users.email')
    .select('role')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  return person?.role ?? 'participant';
}
