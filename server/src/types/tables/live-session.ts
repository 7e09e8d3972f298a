import type { Generated } from 'kysely';
import type { Bit } from './columns';

export interface LiveSessionTables {
  /** Made on first use. Every write to a session's discussion locks its row. */
  /** Each session's live settings. The name is older than the word channel, and means no physical room. */
  liveRooms: {
    sessionId: string;
    chatPaused: Generated<Bit>;
    /** The last number given to a message as its `seq` or `rev`. */
    chatRev: Generated<number>;
    /** When the channel will have worked off the messages accepted so far. */
    chatFreeAt: Generated<number>;
    stageQuestionId: string | null;
  };
  /** One of `sessionId`, `roomId` and `track` is set. */
  moderators: {
    id: string;
    email: string;
    sessionId: string | null;
    roomId: string | null;
    track: string | null;
  };
}
