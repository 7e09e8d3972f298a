import type { Generated } from 'kysely';
import type { MessageState } from '@core/types/api/chat';
import type { Bit } from './columns';

export interface ChatTables {
  /** A deleted message stays as a row with no text, so that a device that was away learns of it. */
  chatMessages: {
    id: string;
    sessionId: string;
    userId: string | null;
    clientId: string | null;
    text: string;
    state: MessageState;
    seq: number;
    /** When it last appeared to the room or left it; `null` if it never has. */
    rev: number | null;
    reportCount: Generated<number>;
    needsReview: Bit;
    restored: Generated<Bit>;
    createdAt: number;
  };
  messageReports: { messageId: string; reporterEmail: string; createdAt: number };
  /** By address, so that deleting the account and signing in again does not lift one. */
  mutes: { sessionId: string; email: string; byOrganiserId: string | null; createdAt: number };
  heldWords: { word: string; position: number };
}
