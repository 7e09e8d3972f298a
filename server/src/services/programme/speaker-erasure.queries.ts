import type { Tx } from '../../types/database';

/** Gives the speakers, and the ids of the sessions that had one. */
export async function deleteAllSpeakers(
  tx: Tx,
): Promise<{ speakers: { id: string; photoId: string | null }[]; sessionIds: string[] }> {
  const sessions = await tx.selectFrom('sessionSpeakers').select('sessionId').distinct().execute();
  const speakers = await tx.deleteFrom('speakers').returning(['id', 'photoId']).execute();
  return { speakers, sessionIds: sessions.map(({ sessionId }) => sessionId) };
}
