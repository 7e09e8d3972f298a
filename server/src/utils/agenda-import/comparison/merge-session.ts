import type { SessionValues } from '../../../types/agenda';
import type { ImportedSession, SourcedSession } from '../../../types/import-plan';
import type { FileEntry } from '../../../types/programme-file';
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
  /** Hand edits of fields that the file did not change. */
  kept: MergedField[];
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
  const settled = (field: MergedField): boolean => !base?.held?.includes(field);
  return {
    ...{ title, type, track, room, start, end, cancelled },
    descriptionDigest: digestOf(entry.description),
    liveEnabled: type !== 'break',
    roomId: base && settled('room') && nameKey(base.room) === nameKey(room) ? base.roomId : rooms.idFor(room),
    speakers: people,
    speakerIds:
      base && settled('speakers') && samePeople(base.speakers, people)
        ? base.speakerIds
        : entry.speakers.map((person) => speakers.idFor(person)),
  };
}

export function sessionValues(imported: ImportedSession, description: string): SessionValues {
  const { title, type, track, roomId, start, end, speakerIds, liveEnabled, cancelled } = imported;
  return { title, description, type, track, roomId, start, end, speakerIds, liveEnabled, cancelled };
}

/** The file's room or speakers are not made while a hand edit keeps them out, so the record has no ids for them. */
function hold(imported: ImportedSession, field: MergedField): void {
  imported.held = [...(imported.held ?? []), field];
  if (field === 'room') imported.roomId = null;
  if (field === 'speakers') imported.speakerIds = [];
}

/**
 * Three-way, field by field: the file's value is taken only where the file changed it since the last import.
 * Where a hand changed the same field, `mayReplace` decides.
 */
export function mergeSession(
  session: SourcedSession,
  entry: FileEntry,
  directory: Directory,
  mayReplace: (field: MergedField, inFile: SessionValues) => boolean,
): Merge {
  const imported = importedValues(entry, directory, session.imported);
  const values = sessionValues(imported, entry.description);
  const base = sessionValues(session.imported, session.imported.descriptionDigest);
  const theirs = { ...values, description: imported.descriptionDigest };
  const ours = { ...session, description: digestOf(session.description) };

  const merge: Merge = { patch: {}, imported, changed: [], kept: [] };
  for (const field of Object.keys(FIELDS) as MergedField[]) {
    const names: readonly (keyof SessionValues)[] = FIELDS[field];
    const same = (a: SessionValues, b: SessionValues): boolean =>
      names.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));
    if (same(ours, theirs)) continue;
    const wasHeld = session.imported.held?.includes(field);
    if (!wasHeld && same(base, theirs)) {
      merge.kept.push(field);
      continue;
    }
    if ((wasHeld || !same(ours, base)) && !mayReplace(field, values)) {
      hold(imported, field);
      continue;
    }
    merge.changed.push(field);
    for (const name of names) Object.assign(merge.patch, { [name]: values[name] });
  }
  return merge;
}
