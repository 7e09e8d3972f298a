import * as z from 'zod';
import type { Endpoints } from '../endpoint';

/** What changed in one collection since a cursor. */
export interface CollectionDelta<Row> {
  /** Opaque; send it with the next refresh. */
  cursor: string;
  /** Grows with every change. Socket events that carry rows have one too, which orders the two. */
  rev: number;
  /** `rows` is the whole collection, and replaces the saved copy. */
  full: boolean;
  rows: Row[];
  removed: string[];
}

export const syncApi = {
  'GET /sync': {
    summary:
      'Changes to shared collections. Name each with its last cursor, or an empty one for all rows; unchanged ones are left out',
    access: 'user',
    costly: true,
    query: z.record(z.string().max(40), z.string().max(120)),
    response: z.record(
      z.string(),
      z.object({
        cursor: z.string(),
        rev: z.number(),
        full: z.boolean(),
        rows: z.array(z.unknown()),
        removed: z.array(z.string()),
      }),
    ),
  },
} satisfies Endpoints;

export interface SyncEvents {
  /** Refresh these collections at a random moment within `spreadMs`. */
  'sync:changed': (event: { collections: string[]; spreadMs: number }) => void;
  /** Follows a connection that is one of a crowd: catch up on a live session now, and on the rest after `waitMs`. */
  'sync:wait': (event: { waitMs: number }) => void;
}
