import type { Interval } from '@core/types/interval';
import { inChunks } from '../../lib/db/bulk';
import type { Db, Tx } from '../../types/database';
import type { AssistantRow } from '../../types/tables/assistants';
import type { View } from '../../types/visibility';
import { visibleSessions, visibleSpeakers } from '../programme/visibility.service';

type Side = 'personEmail' | 'assistantEmail';

/** A row with the other of its two people. */
export type NamedRow = AssistantRow & { email: string; userId: string | null; name: string | null };

/** The rows in which this address is on one side, oldest first. */
export async function selectLinks(db: Db, side: Side, email: string): Promise<NamedRow[]> {
  const other = side === 'personEmail' ? 'assistantEmail' : 'personEmail';
  const rows = await db
    .selectFrom('assistants')
    .innerJoin('participants', 'participants.email', `assistants.${other}`)
    .leftJoin('users', 'users.email', 'participants.email')
    .selectAll('assistants')
    .select(['participants.email', 'participants.name', 'users.id as userId', 'displayName'])
    .where(side, '=', email)
    .orderBy('assistants.createdAt')
    .orderBy('assistants.id')
    .execute();
  return rows.map(({ displayName, ...row }) => ({ ...row, name: displayName || row.name }));
}

export const selectLink = (db: Db, id: string): Promise<AssistantRow | undefined> =>
  db.selectFrom('assistants').selectAll().where('id', '=', id).executeTakeFirst();

/** The accounts of these people's assistants. */
export const selectAssistantsOf = (
  db: Db,
  userIds: string[],
): Promise<{ personId: string; assistantId: string }[]> =>
  inChunks(userIds, (chunk) =>
    db
      .selectFrom('users as person')
      .innerJoin('assistants', 'assistants.personEmail', 'person.email')
      .innerJoin('users as assistant', 'assistant.email', 'assistants.assistantEmail')
      .select(['person.id as personId', 'assistant.id as assistantId'])
      .where('person.id', 'in', chunk)
      .execute(),
  );

export async function selectAccountIds(db: Db, emails: string[]): Promise<Map<string, string>> {
  const rows = await db.selectFrom('users').select(['email', 'id']).where('email', 'in', emails).execute();
  return new Map(rows.map(({ email, id }) => [email, id]));
}

export const isRegistered = async (db: Db, email: string): Promise<boolean> =>
  (await db.selectFrom('participants').select('email').where('email', '=', email).execute()).length > 0;

export async function insertLink(tx: Tx, row: AssistantRow): Promise<void> {
  await tx.insertInto('assistants').values(row).execute();
}

export async function deleteLink(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('assistants').where('id', '=', id).execute();
}

export type PlannedSession = Interval & { id: string; kind: 'speaking' | 'seat' | 'starred' };

/** The times of the sessions in a person's view that they present, have a seat in or starred. Each comes once. */
export async function selectPlannedSessions(
  db: Db,
  person: { id: string; email: string },
  view: View,
  seatedIds: string[],
): Promise<PlannedSession[]> {
  const presented = visibleSpeakers(db, view)
    .innerJoin('sessionSpeakers', 'sessionSpeakers.speakerId', 'speakers.id')
    .select('sessionId')
    .where('speakers.email', '=', person.email);
  const starred = db.selectFrom('bookmarks').select('sessionId').where('userId', '=', person.id);
  const sessions = visibleSessions(db, view)
    .select(['sessions.id', 'start', 'end'])
    .where('cancelled', '=', 0);
  const found = new Map<string, PlannedSession>();
  // A later kind replaces an earlier one.
  for (const [kind, rows] of [
    ['starred', await sessions.where('sessions.id', 'in', starred).execute()],
    ['seat', await inChunks(seatedIds, (ids) => sessions.where('sessions.id', 'in', ids).execute())],
    ['speaking', await sessions.where('sessions.id', 'in', presented).execute()],
  ] as const) {
    for (const row of rows) found.set(row.id, { ...row, kind });
  }
  return [...found.values()];
}
