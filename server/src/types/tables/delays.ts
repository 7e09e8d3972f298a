import type { Generated } from 'kysely';
import type { Bit } from './columns';

export interface DelaysTables {
  delays: {
    id: string;
    at: number;
    /** In English. */
    summary: string;
    /** The same as a `Text` in JSON. */
    phrase: string | null;
    /** A JSON array of `Move`. */
    moves: string;
    /** A JSON array of titles. */
    leftAlone: Generated<string>;
    undone: Generated<Bit>;
  };
}
