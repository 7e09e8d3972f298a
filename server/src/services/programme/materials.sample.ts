import type { SessionLink } from '@core/types/api/materials';
import { upsertRows } from '../../lib/db/bulk';
import { newId } from '../../lib/crypto/ids';
import type { NewSession, StoredType } from '../../types/agenda';
import type { Tx } from '../../types/database';

/** Stores two own types, and gives the sessions with those types and with a chair for each panel. */
export async function withTypesAndChairs(tx: Tx, sessions: NewSession[]): Promise<NewSession[]> {
  const plenary: StoredType = { id: newId(), name: 'Plenary', basedOn: 'keynote', translations: null };
  const social: StoredType = { id: newId(), name: 'Social', basedOn: 'break', translations: null };
  await upsertRows(tx, 'sessionTypes', [plenary, social]);
  return sessions.map((session) => ({
    ...session,
    ...(session.title.startsWith('Opening') && { ownTypeId: plenary.id }),
    ...(session.title === 'Welcome reception' && { ownTypeId: social.id }),
    ...(session.type === 'panel' && { chairIds: session.speakerIds?.slice(-1) }),
  }));
}

/** Keynotes are streamed, and talks that have ended have slides. The addresses are fictional. */
export function sampleLinks(sessions: NewSession[], now: number): Map<string, SessionLink[]> {
  const linksOf = ({ type, end }: NewSession, index: number): SessionLink[] => {
    const link = (kind: SessionLink['kind'], title = ''): SessionLink => ({
      ...{ kind, title },
      url: `https://example.org/${kind}/${index + 1}`,
    });
    if (type !== 'keynote') return type === 'talk' && end < now ? [link('slides')] : [];
    return [link(end < now ? 'recording' : 'stream'), link('slides'), link('web', 'Further reading')];
  };
  return new Map(sessions.map((session, index) => [session.id, linksOf(session, index)]));
}
