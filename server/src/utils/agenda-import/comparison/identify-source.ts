import type { AgendaFormat } from '@core/types/api/agenda-import';
import type {
  ImportedSession,
  StoredProgramme,
  SourcedSession,
  StoredSource,
} from '../../../types/import-plan';
import type { Programme } from '../../../types/programme-file';
import { groupBy } from '../../collections/group-by';
import { nameKey } from './comparable';

/** frab's XML and JSON carry the same ids. Between other formats the organiser chooses the source. */
const familyOf = (format: AgendaFormat): string => (format === 'frab-json' ? 'frab-xml' : format);

/** No two conferences share an id this long, whereas many number their sessions from 1. */
const UNIQUE_ID_LENGTH = 16;
/** A title alone may be a moved session, or another programme's "Opening". */
const TITLE_ALONE = 0.75;

type Evidence = Pick<ImportedSession, 'title' | 'start' | 'room' | 'type'> & { key: string | null };

function sureSigns({ key, title, start, room }: Evidence): string[] {
  const signs = [`at ${start} ${nameKey(title)}`];
  if (key === null) return signs;
  signs.push(`named ${key}\n${nameKey(title)}`);
  if (room) signs.push(`placed ${key}\n${start} ${nameKey(room)}`);
  return key.length >= UNIQUE_ID_LENGTH ? [...signs, `id ${key}`] : signs;
}

/** Every programme of a forum has the same breaks, so they count only where there is nothing else. */
function telling<Item extends Evidence>(items: Item[]): Item[] {
  const sessions = items.filter(({ type }) => type !== 'break');
  return sessions.length ? sessions : items;
}

/** The part of the smaller programme that is also in the other, from 0 to 1. */
function overlap(programme: Programme, sessions: SourcedSession[]): number {
  const entries = telling(programme.entries);
  const stored = telling(sessions.map(({ imported, sourceKey }) => ({ ...imported, key: sourceKey })));
  const signs = new Set(stored.flatMap(sureSigns));
  const titles = new Set(stored.map(({ title }) => nameKey(title)));

  let shared = 0;
  for (const entry of entries) {
    if (sureSigns(entry).some((sign) => signs.has(sign))) shared += 1;
    // Counted once, so that a title that repeats proves no more than any other.
    else if (titles.delete(nameKey(entry.title))) shared += TITLE_ALONE;
  }
  const current = stored.filter(({ cancelled }) => !cancelled).length;
  return Math.min(1, shared / Math.max(1, Math.min(entries.length, current)));
}

/** The earlier import of which this file is a later export, if there is one. */
export function identifySource(
  programme: Programme,
  fileName: string,
  stored: StoredProgramme,
): StoredSource | undefined {
  const sessionsOf = groupBy(stored.sessions, ({ source }) => source);

  function likelihood(source: StoredSource): number {
    if (familyOf(source.format) !== familyOf(programme.format)) return 0;
    if (source.code && programme.code) return source.code === programme.code ? 4 : 0;
    const shared = overlap(programme, sessionsOf.get(source.id) ?? []);
    if (source.name && programme.name && nameKey(source.name) === nameKey(programme.name))
      return 0.5 + shared * 2;
    // A file's name proves nothing ("export.csv"), but it lowers what the content has to show.
    return shared >= (source.fileName === fileName ? 0.25 : 0.5) ? shared * 2 : 0;
  }

  const ranked = stored.sources.map((source) => ({ source, score: likelihood(source) }));
  return ranked.sort((a, b) => b.score - a.score).find(({ score }) => score > 0)?.source;
}
