import type { PlainKey } from '@core/types/messages/phrase';
import type { ResultItem, SearchResults, Session } from '../../types/agenda';
import { agendaItems } from './agenda-days';

const labelled = (label: PlainKey, sessions: Session[]): ResultItem[] =>
  sessions.length === 0
    ? []
    : [
        { key: label, header: true, label },
        ...sessions.map((session) => ({ key: session.id, session, dated: true as const })),
      ];

/** Title matches come first, by time. With none, the matches by speaker, room or track take their place. */
export function resultItems({ inTitle, inDetails, inDescription }: SearchResults): ResultItem[] {
  const [best, next] = inTitle.length > 0 ? [inTitle, inDetails] : [inDetails, []];
  return [
    ...agendaItems({ sessions: best, continuing: [] }),
    ...labelled('agenda.inDetails', next),
    ...labelled('agenda.inDescription', inDescription),
  ];
}
