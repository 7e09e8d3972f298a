import type { SessionValues } from '../../types/agenda';
import type { ImportedSession, SourcedSession } from '../../types/import-plan';
import type { FileEntry } from '../../types/programme-file';
import { digestOf, nameKey, personDigests } from './comparable';
import type { RoomPlan } from './room-plan';
import type { SpeakerPlan } from './speaker-plan';

/** Start and end are one field: taking one from the file and one from a hand edit could reverse them. */
const FIELDS = {
  time: ['start', 'end'],
  room: ['roomId'],
  title: ['title'],
  speakers: ['speakerIds'],
  track: ['track'],
  type: ['type'],
  description: ['description'],
  live: ['liveEnabled'],
  status: ['cancelled'],
} as const satisfies Record<string, (keyof SessionValues)[]>;

export type MergedField = keyof typeof FIELDS;

export interface Directory {
  rooms: RoomPlan;
  speakers: SpeakerPlan;
}

export interface Merge {
  patch: Partial<SessionValues>;
  imported: ImportedSession;
  changed: MergedField[];
  /** Hand edits that stay, and those that give way because the file changed the same field. */
  kept: MergedField[];
  overwritten: MergedField[];
}

const samePeople = (a: ImportedSession['speakers'], b: ImportedSession['speakers']): boolean =>
  a.length === b.length &&
  a.every(({ key, name }, index) => key === b[index]?.key || name === b[index]?.name);

/** An entry in our terms. Rooms and speakers that are as in `base` keep its ids, and need not exist any more. */
export function importedValues(
  entry: FileEntry,
  { rooms, speakers }: Directory,
  base?: ImportedSession,
): ImportedSession {
  const { title, type, track, room, start, end, cancelled } = entry;
  const people = entry.speakers.map(personDigests);
  return {
    ...{ title, type, track, room, start, end, cancelled },
    descriptionDigest: digestOf(entry.description),
    liveEnabled: type !== 'break',
    roomId: base && nameKey(base.room) === nameKey(room) ? base.roomId : rooms.idFor(room),
    speakers: people,
    speakerIds:
      base && samePeople(base.speakers, people)
        ? base.speakerIds
        : entry.speakers.map((person) => speakers.idFor(person)),
  };
}

export function sessionValues(imported: ImportedSession, description: string): SessionValues {
  const { title, type, track, roomId, start, end, speakerIds, liveEnabled, cancelled } = imported;
  return { title, description, type, track, roomId, start, end, speakerIds, liveEnabled, cancelled };
}

/** Three-way, field by field: the file's value is taken only where the file changed it since the last import. */
export function mergeSession(session: SourcedSession, entry: FileEntry, directory: Directory): Merge {
  const imported = importedValues(entry, directory, session.imported);
  const values = sessionValues(imported, entry.description);
  const base = sessionValues(session.imported, session.imported.descriptionDigest);
  const theirs = { ...values, description: imported.descriptionDigest };
  const ours = { ...session, description: digestOf(session.description) };

  const merge: Merge = { patch: {}, imported, changed: [], kept: [], overwritten: [] };
  for (const field of Object.keys(FIELDS) as MergedField[]) {
    const names: readonly (keyof SessionValues)[] = FIELDS[field];
    const same = (a: SessionValues, b: SessionValues): boolean =>
      names.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));
    if (same(ours, theirs)) continue;
    if (same(base, theirs)) {
      merge.kept.push(field);
      continue;
    }
    merge.changed.push(field);
    if (!same(ours, base)) merge.overwritten.push(field);
    for (const name of names) Object.assign(merge.patch, { [name]: values[name] });
  }
  return merge;
}
