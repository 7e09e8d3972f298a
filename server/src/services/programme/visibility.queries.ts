import { sql, type SelectQueryBuilder } from 'kysely';
import type { Role } from '@core/types/fields';
import type { Db, Tables } from '../../types/database';
import type { View, VisibilityRules } from '../../types/visibility';
import { idsOf } from '../../utils/collections/patches';

/** For writes and organisers' tools. */
export const WHOLE_PROGRAMME: View = { viewer: { organiser: true }, rules: { agendaPublished: true } };

/** Whether a view holds what is meant for everyone. */
const seesCommon = ({ viewer, rules }: View): boolean => viewer.organiser || rules.agendaPublished;

/** The one query of the sessions in a view: `maySeeSession` in SQL. Add columns, joins and conditions to it. */
export const visibleSessions = (db: Db, view: View): SelectQueryBuilder<Tables, 'sessions', object> =>
  db.selectFrom('sessions').where(sql.lit(seesCommon(view)));

/** The speakers of the sessions in a view, and those who have no session yet. */
export function visibleSpeakers(db: Db, view: View): SelectQueryBuilder<Tables, 'speakers', object> {
  const speakers = db.selectFrom('speakers');
  if (view.viewer.organiser) return speakers;
  const speaking = db.selectFrom('sessionSpeakers').select('speakerId');
  const seen = speaking.where('sessionId', 'in', visibleSessions(db, view).select('sessions.id'));
  return speakers.where((row) =>
    row.or([
      row('speakers.id', 'in', seen),
      row.and([sql.lit(seesCommon(view)), row('speakers.id', 'not in', speaking)]),
    ]),
  );
}

export async function selectRules(db: Db): Promise<VisibilityRules> {
  const forum = await db.selectFrom('forum').select('agendaPublished').executeTakeFirst();
  return { agendaPublished: forum?.agendaPublished === 1 };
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

export async function selectOrganiserIds(db: Db): Promise<string[]> {
  return idsOf(
    await db
      .selectFrom('participants')
      .innerJoin('users', 'users.email', 'participants.email')
      .select('users.id')
      .where('role', '=', 'organiser')
      .execute(),
  );
}
