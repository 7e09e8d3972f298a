import type { SessionValues, StoredType } from '../../../types/agenda';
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
  speakers: ['speakerIds', 'chairIds'],
  track: ['track'],
  type: ['type', 'ownTypeId'],
  description: ['description'],
  live: ['liveEnabled'],
  status: ['cancelled'],
  audience: ['groupIds'],
} as const satisfies Record<string, (keyof SessionValues)[]>;

export type MergedField = keyof typeof FIELDS;

export interface Directory {
  rooms: RoomPlan;
  speakers: SpeakerPlan;
  groups: { id: string; name: string }[];
  ownTypes: StoredType[];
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

/** The own type that the file's word names, or named at the last import. */
function ownTypeOf(kind: string, ownTypes: StoredType[], base?: ImportedSession): StoredType | undefined {
  const asBefore = base?.kind === kind ? ownTypes.find(({ id }) => id === base.ownTypeId) : undefined;
  return asBefore ?? ownTypes.find(({ name }) => nameKey(name) === kind);
}

/** An entry in our terms. Rooms and speakers that are as in `base` keep its ids, and need not exist any more. */
export function importedValues(
  entry: FileEntry,
  { rooms, speakers, ownTypes }: Directory,
  base?: ImportedSession,
): ImportedSession {
  const { title, track, room, start, end, cancelled, links } = entry;
  const kind = nameKey(entry.kind ?? '');
  const ownType = ownTypeOf(kind, ownTypes, base);
  const type = ownType?.basedOn ?? entry.type;
  const people = entry.speakers.map(personDigests);
  const groupIds = entry.groupIds ?? base?.groupIds;
  const settled = (field: MergedField): boolean => !base?.held?.includes(field);
  const speakerIds =
    base && settled('speakers') && samePeople(base.speakers, people)
      ? base.speakerIds
      : entry.speakers.map((person) => speakers.idFor(person));
  const chairIds = speakerIds.filter((_, index) => entry.chairs?.includes(entry.speakers[index]?.key ?? ''));
  return {
    ...{ title, type, track, room, start, end, cancelled },
    descriptionDigest: digestOf(entry.description),
    liveEnabled: type !== 'break',
    roomId: base && settled('room') && nameKey(base.room) === nameKey(room) ? base.roomId : rooms.idFor(room),
    speakers: people,
    ...(groupIds && { groupIds }),
    speakerIds,
    ...(chairIds.length > 0 && { chairIds }),
    ...(ownType && { kind, ownTypeId: ownType.id }),
    ...(links && { links }),
  };
}

export function sessionValues(imported: ImportedSession, description: string): SessionValues {
  const { title, type, track, roomId, start, end, speakerIds, liveEnabled, cancelled } = imported;
  const { chairIds = [], ownTypeId = null, groupIds = [] } = imported;
  return {
    title,
    description,
    type,
    track,
    roomId,
    start,
    end,
    speakerIds,
    liveEnabled,
    cancelled,
    chairIds,
    ownTypeId,
    groupIds,
  };
}

/** The file's room or speakers are not made while a hand edit keeps them out, so the record has no ids for them. */
function hold(imported: ImportedSession, field: MergedField): void {
  imported.held = [...(imported.held ?? []), field];
  if (field === 'room') imported.roomId = null;
  if (field === 'speakers') Object.assign(imported, { speakerIds: [], chairIds: [] });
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
  const ours = { ...session, groupIds: session.groupIds ?? [], description: digestOf(session.description) };

  const merge: Merge = { patch: {}, imported, changed: [], kept: [] };
  for (const field of Object.keys(FIELDS) as MergedField[]) {
    const names: readonly (keyof SessionValues)[] = FIELDS[field];
    const same = (a: SessionValues, b: SessionValues): boolean =>
      names.every((name) => JSON.stringify(a[name]) === JSON.stringify(b[name]));
    // A file that names no audience must not open a closed session.
    if (same(ours, theirs) || (field === 'audience' && !entry.groupIds)) continue;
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
