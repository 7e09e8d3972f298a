import type { Generated } from 'kysely';

export interface DirectMessagesTables {
  directMessages: {
    id: string;
    /** Both ids in order, as in `connections`. */
    pair: string;
    seq: number;
    fromUserId: string;
    toUserId: string;
    text: string;
    clientId: string | null;
    createdAt: number;
  };
  /** One row for each of the two people. */
  conversations: {
    userId: string;
    otherId: string;
    pair: string;
    lastSeq: number;
    readSeq: Generated<number>;
  };
}

export type DirectMessageRow = DirectMessagesTables['directMessages'];
