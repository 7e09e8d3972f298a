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

/** A personal list as its endpoint answers it, and the `ETag` of that answer. */
export interface TaggedList {
  tag: string;
  value: unknown;
}

const knownVersions = z.record(z.string().max(40), z.string().max(120));

const deltas = z.record(
  z.string(),
  z.object({
    cursor: z.string(),
    rev: z.number(),
    full: z.boolean(),
    rows: z.array(z.unknown()),
    removed: z.array(z.string()),
  }),
);

export const syncApi = {
  'GET /sync': {
    summary:
      'Changes to shared collections. Name each with its last cursor, or an empty one for all rows; unchanged ones are left out',
    access: 'user',
    costly: true,
    query: knownVersions,
    response: deltas,
  },
  'GET /refresh': {
    summary:
      'Changes to shared collections and to my own lists. Name a collection with its cursor and a list with its ETag; unchanged ones are left out. `collections` is null where the changes are long: ask `/sync` for them',
    access: 'user',
    costly: true,
    query: knownVersions,
    response: z.object({
      collections: deltas.nullable(),
      lists: z.record(z.string(), z.object({ tag: z.string(), value: z.unknown() })),
    }),
  },
} satisfies Endpoints;

export interface SyncEvents {
  /** Refresh these collections at a random moment within `spreadMs`. */
  'sync:changed': (event: { collections: string[]; spreadMs: number }) => void;
}
