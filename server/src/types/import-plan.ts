import type { AgendaFormat, ChangeKind } from '@core/types/api/agenda-import';
import type { Text } from '@core/types/messages/phrase';
import type { Translatable, Translations } from '@core/types/translations';
import type { EntryProblem } from './programme-file';
import type { FoundEdit } from './hand-edit';
import type { SessionValues, StoredType } from './agenda';
import type { SessionLink } from '@core/types/api/materials';

/**
 * A session as its file last had it: the base of the three-way comparison. Rooms and speakers are kept under
 * both the file's names and our ids, so that renaming or deleting one by hand does not look like a change of the file.
 */
export interface ImportedSession extends Omit<SessionValues, 'description'> {
  descriptionDigest: string;
  room: string | null;
  /** The file's word that named `ownTypeId`, so that renaming the type keeps its sessions. */
  kind?: string;
  links?: SessionLink[];
  /** Digests of the file's key and name for each. */
  speakers: { key: string; name: string }[];
  /** The fields in which a hand edit was kept over the file's change. The next import offers that change again. */
  held?: string[];
  /** It was one of the last sessions in a spreadsheet. */
  atEnd?: true;
  /** Digests of the file's translations, by what they translate and then by language and field. */
  translated?: Record<string, Record<string, string>>;
}

/** Which entry of which source a session came from. */
export interface ImportRecord {
  id: string;
  source: string;
  sourceKey: string | null;
  imported: ImportedSession;
}

export interface SourcedSession extends SessionValues, ImportRecord, Translatable {}

export interface SpeakerValues {
  name: string;
  title: string | null;
  organisation: string | null;
  bio: string;
}

export interface KnownSpeaker extends SpeakerValues {
  id: string;
  translations?: string | null;
  photoId?: string | null;
  photoSource?: string | null;
  /** The participant that an organiser linked. */
  email: string | null;
}

/** Who a person in one source's file is, and what that file last said of them. */
export interface SpeakerOrigin {
  source: string;
  key: string;
  speakerId: string;
  /** The file's address only suggests a link; an organiser confirms it. */
  email: string | null;
  imported: Omit<SpeakerValues, 'bio'> & { bioDigest: string; photoDigest?: string; held?: string[] };
}

export interface StoredSource {
  id: string;
  format: AgendaFormat;
  code: string | null;
  name: string | null;
  fileName: string;
  importedAt: number;
  /** A `RememberedMapping` as JSON. */
  mapping?: string | null;
}

/** The programme as it stands. Sessions made by hand are not in it, so no plan can touch them. */
export interface StoredProgramme {
  sources: StoredSource[];
  sessions: SourcedSession[];
  /** Imported sessions that were deleted by hand. */
  deleted: ImportRecord[];
  rooms: { id: string; name: string; translations?: string | null }[];
  tracks?: Map<string, Translations | undefined>;
  ownTypes?: StoredType[];
  /** By session id. */
  links?: Map<string, SessionLink[]>;
  speakers: KnownSpeaker[];
  origins: SpeakerOrigin[];
}

export interface SessionUpdate {
  id: string;
  /** Empty where only the record of the file changes. */
  patch: Partial<SessionValues>;
  sourceKey: string | null;
  imported: ImportedSession;
}

export interface PlannedChange {
  kind: ChangeKind;
  sessionId: string;
  title: string;
  start: number;
  details: Text[];
}

/** A track is translated through one of its sessions. */
export interface TranslationWrite {
  kind: 'session' | 'room' | 'speaker';
  id: string;
  patch: Translations;
}

/** A speaker's id, and the address of the photo to fetch for them. */
export interface Portrait {
  id: string;
  url: string;
}

export interface ImportWrites {
  /** All links of each session whose links change. */
  links: [sessionId: string, links: SessionLink[]][];
  portraits: Portrait[];
  translations: TranslationWrite[];
  newRooms: { id: string; name: string }[];
  newSpeakers: (SpeakerValues & { id: string })[];
  speakerUpdates: { id: string; patch: Partial<SpeakerValues> }[];
  origins: SpeakerOrigin[];
  newSessions: SourcedSession[];
  sessionUpdates: SessionUpdate[];
  /** The ids of deleted sessions that are no longer kept out. */
  forgottenDeletions: string[];
}

export interface ImportPlan {
  source: Omit<StoredSource, 'importedAt'>;
  writes: ImportWrites;
  counts: { added: number; changed: number; removed: number; unchanged: number; skipped: number };
  /** Of the source's sessions that are not cancelled, how many there are and how many this plan cancels. */
  cancels: { count: number; of: number };
  /** Whether the spreadsheet's last sessions are those of the earlier file. */
  ending: 'same' | 'changed' | 'missing';
  changes: PlannedChange[];
  handEdits: FoundEdit[];
  problems: EntryProblem[];
  notes: Text[];
  assumedTimezone: string | null;
}
