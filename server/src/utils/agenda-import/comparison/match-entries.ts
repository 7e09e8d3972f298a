import type { ImportRecord } from '../../../types/import-plan';
import type { FileEntry } from '../../../types/programme-file';
import { groupBy } from '../../collections/group-by';
import { digestOf, nameKey, personDigests } from './comparable';
import { pairNearest } from './pair-nearest';

/** What matching looks at. For a session these are the values last imported, so hand edits never break a match. */
interface Traits {
  index: number;
  key: string | null;
  title: string;
  start: number;
  room: string;
  speakers: string[];
  gone: boolean;
  whole: string;
}

type Source = Omit<FileEntry, 'key' | 'description' | 'speakers'> & { speakers: { name: string }[] };

function traitsOf(values: Source, index: number, key: string | null, digest: string): Traits {
  const { title, start, end, room, track, type, cancelled } = values;
  const speakers = values.speakers.map(({ name }) => name);
  const whole = JSON.stringify([title, start, end, room, track, type, cancelled, speakers, digest]);
  return { index, key, title: nameKey(title), start, room: nameKey(room), speakers, gone: cancelled, whole };
}

type Likeness = (traits: Traits) => string | null;

/** Surest first. A session that is still on is preferred to one removed earlier, unless that one fits exactly. */
const BY_TITLE: Likeness[] = [
  ({ whole }) => whole,
  ({ title, start, room }) => `${start} ${room}\n${title}`,
  ({ title, start }) => `${start} ${title}`,
  ({ title, gone }) => (gone ? null : title),
  ({ title }) => title,
];
const BY_SHARED_ID: Likeness[] = [...BY_TITLE, ({ gone }) => (gone ? null : ''), () => ''];

const sameSlot: Likeness = ({ start, room, gone }) => (gone ? null : `${start} ${room}`);

/** Another title in the same slot is a retitle, unless different people give it. */
const couldBeRetitled = (a: Traits, b: Traits): boolean =>
  !a.speakers.length || !b.speakers.length || a.speakers.some((name) => b.speakers.includes(name));

/** For each entry of the file, the session of the same source that it updates, if any. No session is used twice. */
export function matchEntries<Session extends ImportRecord>(
  entries: FileEntry[],
  sessions: Session[],
): (Session | undefined)[] {
  const matches = entries.map((): Session | undefined => undefined);
  if (sessions.length === 0) return matches;
  const fresh = new Set(
    entries.map((entry, index) =>
      traitsOf(
        { ...entry, speakers: entry.speakers.map(personDigests) },
        index,
        entry.key,
        digestOf(entry.description),
      ),
    ),
  );
  const stored = new Set(
    sessions.map(({ imported, sourceKey }, index) =>
      traitsOf(imported, index, sourceKey, imported.descriptionDigest),
    ),
  );

  function pair(ofEntry: Likeness, ofSession: Likeness, accept?: typeof couldBeRetitled): void {
    const candidates = groupBy(stored, ofSession);
    for (const [likeness, group] of groupBy(fresh, ofEntry))
      for (const [entry, session] of pairNearest(group, candidates.get(likeness) ?? [])) {
        if (accept && !accept(entry, session)) continue;
        matches[entry.index] = sessions[session.index];
        fresh.delete(entry);
        stored.delete(session);
      }
  }

  for (const likeness of BY_SHARED_ID) {
    const withId: Likeness = (traits) => {
      const rest = likeness(traits);
      return traits.key === null || rest === null ? null : `${traits.key}\n${rest}`;
    };
    pair(withId, withId);
  }

  // Where no id is known, the exporter makes new ones each time, or the file is another format's.
  const idsAreUseless = fresh.size === entries.length;
  const idless =
    (likeness: Likeness): Likeness =>
    (traits) =>
      traits.key === null ? likeness(traits) : null;
  for (const likeness of BY_TITLE) {
    pair(idsAreUseless ? likeness : idless(likeness), likeness);
    pair(likeness, idless(likeness));
  }
  pair(idless(sameSlot), idless(sameSlot), couldBeRetitled);
  return matches;
}
