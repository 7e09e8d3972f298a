import type { SessionType } from '@core/types/api/agenda';
import type { Bit } from './columns';

export interface ProgrammeTables {
  rooms: {
    id: string;
    name: string;
    floorId: string | null;
    x: number | null;
    y: number | null;
    translations: string | null;
  };
  speakers: {
    id: string;
    name: string;
    title: string | null;
    organisation: string | null;
    bio: string;
    photoId: string | null;
    /** Where the photo came from; see `utils/programme/photo-source`. */
    photoSource: string | null;
    /** The linked participant. */
    email: string | null;
    translations: string | null;
  };
  sessions: {
    id: string;
    title: string;
    description: string;
    type: SessionType;
    ownTypeId: string | null;
    track: string | null;
    roomId: string | null;
    start: number;
    end: number;
    liveEnabled: Bit;
    cancelled: Bit;
    capacity: number | null;
    bookingOpensAt: number | null;
    updatedAt: number;
    /** JSON arrays: the groups that it is for, and those in whose My day it is. */
    groupIds: string | null;
    plannedGroupIds: string | null;
    /** A JSON array of `SessionEdit`. */
    edits: string | null;
    /** Those of the title and description. */
    translations: string | null;
  };
  /** Only tracks that are translated. The id is the name that sessions give. */
  tracks: { id: string; translations: string };
  sessionSpeakers: { sessionId: string; speakerId: string; position: number; chair: Bit };
  sessionTypes: { id: string; name: string; basedOn: SessionType; translations: string | null };
  /** `links` is a JSON array of `SessionLink`. */
  sessionLinks: { sessionId: string; links: string };
  sessionFiles: { id: string; sessionId: string; name: string; size: number; data: Buffer };
  /** Speakers whose latest session was restricted. They stay hidden when they have no session left. */
  restrictedSpeakers: { speakerId: string };
  /** `planned` marks one that came from a group's My day. */
  bookmarks: { userId: string; sessionId: string; createdAt: number; seenVersion: number; planned?: Bit };
  lostBookmarks: { userId: string; sessionId: string; title: string; start: number; groupIds: string | null };
}
