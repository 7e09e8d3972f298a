import type { SessionType } from '@core/types/api/agenda';
import type { AgendaFormat, DateOrder } from '@core/types/api/agenda-import';
import type { Text } from '@core/types/messages/phrase';
import type { Translations } from '@core/types/translations';
import type { SessionLink } from '@core/types/api/materials';

/** What a reader needs to know besides the file. */
export interface ReadSettings {
  timezone: string;
  startDate: string;
  endDate: string;
  dateOrder?: DateOrder;
  /** The forum's languages. */
  locales?: string[];
  groups?: { id: string; name: string }[];
}

export interface RawSpeaker {
  id?: string;
  name: string;
  email?: string;
  title?: string;
  organisation?: string;
  bio?: string;
  photoUrl?: string;
  /** They chair this entry rather than speak in it. */
  chair?: boolean;
  translations?: Record<string, Pick<RawSpeaker, 'title' | 'organisation' | 'bio'>>;
}

export interface RawLink {
  url: string;
  title?: string;
  /** The file's own word for what it leads to. */
  kind?: string;
}

/** Epoch milliseconds, or the reason why the file gives none. */
export type Timing = { start: number; end: number } | { problem: Text };

/** One entry as its format spells it. Text is not yet cleaned, and may be empty. */
export interface RawEntry {
  /** Where people find it in the file, such as `Row 12`. Entries without one are numbered. */
  where?: Text;
  id: string;
  title: string;
  /** Plain text, Markdown or HTML, in reading order. */
  texts: string[];
  /** The file's own word for the kind of session. */
  kind: string;
  track: string;
  room: string;
  speakers: RawSpeaker[];
  links?: RawLink[];
  timing: Timing;
  cancelled?: boolean;
  /** By language. */
  translations?: Record<string, Pick<RawEntry, 'title' | 'texts' | 'track' | 'room'>>;
  /** Empty for everyone, and missing where the file does not say. */
  groupIds?: string[];
  /** Why the file itself keeps this entry off the programme. */
  withheld?: Text;
}

export interface RawProgramme {
  format: AgendaFormat;
  /** A code that the source system gives this conference and never changes. */
  code?: string;
  name?: string;
  /** What relative links in descriptions start from. */
  baseUrl?: string;
  entries: RawEntry[];
  notes?: Text[];
}

export interface FileSpeaker {
  /** The file's id for the person, or else their name. */
  key: string;
  name: string;
  email: string | null;
  title: string | null;
  organisation: string | null;
  bio: string;
  photoUrl?: string;
  translations?: Translations;
}

export interface FileEntry {
  key: string | null;
  title: string;
  description: string;
  type: SessionType;
  /** The file's word for the type, which may be the name of an own type. */
  kind?: string;
  track: string | null;
  room: string | null;
  start: number;
  end: number;
  speakers: FileSpeaker[];
  /** The keys of those among `speakers` who chair it. */
  chairs?: string[];
  links?: SessionLink[];
  cancelled: boolean;
  groupIds?: string[];
  translations?: Translations;
  roomTranslations?: Translations;
}

export interface EntryProblem {
  where: Text;
  title: string;
  reason: Text;
}

export interface SkippedEntry extends EntryProblem {
  key: string | null;
  /** The entry is faulty rather than withdrawn, so a session that came from it is not cancelled. */
  faulty: boolean;
}

export interface Programme {
  format: AgendaFormat;
  code: string | null;
  name: string | null;
  entries: FileEntry[];
  skipped: SkippedEntry[];
  notes: Text[];
  /** The forum's zone, if any time in the file had none. */
  assumedTimezone: string | null;
}
