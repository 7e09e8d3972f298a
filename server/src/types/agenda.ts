import type { SessionEdit, SessionType } from '@core/types/api/agenda';
import type { Interval } from '@core/types/interval';
import type { Translatable, TranslationsPatch } from '@core/types/translations';
import type { ProgrammeTables } from './tables/programme';

/** What an organiser or a file says about a session. Times are epoch milliseconds. */
export interface SessionValues {
  title: string;
  description: string;
  type: SessionType;
  ownTypeId?: string | null;
  track: string | null;
  roomId: string | null;
  start: number;
  end: number;
  speakerIds: string[];
  /** Those of `speakerIds` who chair it. */
  chairIds?: string[];
  liveEnabled: boolean;
  cancelled: boolean;
  /** The groups that it is for, sorted. With none, it is for everyone. */
  groupIds?: string[];
  /** The groups in whose My day it is, sorted. */
  plannedGroupIds?: string[];
  /** With none, the session takes no reservations. */
  capacity?: number | null;
  bookingOpensAt?: number | null;
}

export interface StoredSession extends SessionValues, Translatable {
  id: string;
  /** The name of its own type. */
  typeName?: string;
  updatedAt: number;
  edits: SessionEdit[];
}

export type ListedSession = Omit<StoredSession, 'description'>;

/** A field that is left out or `undefined` keeps its value. */
export type Patch<Values> = { id: string } & Partial<Values>;

export type NewSession = Patch<SessionValues> & Pick<SessionValues, 'title' | 'type' | 'start' | 'end'>;

export interface SessionChanges {
  create?: NewSession[];
  patch?: Patch<SessionValues>[];
  remove?: string[];
}

/** A session on both sides of a real edit. */
export interface SessionRevision {
  before: StoredSession;
  after: StoredSession;
}

export interface ChangedSessions {
  created: StoredSession[];
  /** Without the patches that changed nothing. */
  revised: SessionRevision[];
  removed: StoredSession[];
}

export type StoredRoom = ProgrammeTables['rooms'];
export type StoredType = ProgrammeTables['sessionTypes'];
export type StoredSpeaker = ProgrammeTables['speakers'];

/** A room or speaker as a request gives it. */
export type Requested<Row> = Partial<Omit<Row, 'translations'>> & { translations?: TranslationsPatch };

/** Rooms or speakers to add, under ids that the caller made, and to change. */
export interface NamedChanges<Row> {
  create?: (Patch<Row> & { name: string })[];
  patch?: Patch<Row>[];
}

/** One session's part in a delay. */
export interface Move {
  sessionId: string;
  from: Interval;
  to: Interval;
}

/** A time that a person has promised to someone, such as an accepted meeting. */
export interface Appointment extends Interval {
  userId: string;
}
