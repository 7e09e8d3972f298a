import type { Db } from '../../types/database';
import type { LinkableParticipant, LinkableSpeaker } from '../../utils/agenda-import/suggest-speaker-links';

export const selectLinkableSpeakers = (db: Db): Promise<LinkableSpeaker[]> =>
  db
    .selectFrom('speakers')
    .select(['id', 'name', 'organisation', 'email as linkedEmail'])
    .select(({ selectFrom }) => [
      selectFrom('importedSpeakers')
        .select(({ fn }) => fn.min('importedSpeakers.email').as('email'))
        .whereRef('speakerId', '=', 'speakers.id')
        .as('fileEmail'),
      selectFrom('sessionSpeakers')
        .innerJoin('sessions', 'sessions.id', 'sessionId')
        .select('sessions.title')
        .whereRef('speakerId', '=', 'speakers.id')
        .orderBy('start')
        .limit(1)
        .as('sessionTitle'),
    ])
    .execute();

export const selectParticipantsAfter = (
  db: Db,
  after: string,
  limit: number,
): Promise<LinkableParticipant[]> =>
  db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .select(['participants.email', 'name', 'displayName'])
    .select(({ fn }) => fn.coalesce('participants.organisation', 'users.organisation').as('organisation'))
    .where('participants.email', '>', after)
    .orderBy('participants.email')
    .limit(limit)
    .execute();
