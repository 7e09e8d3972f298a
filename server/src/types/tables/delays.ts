import type { Generated } from 'kysely';
import type { Bit } from './columns';

export interface DelaysTables {
  delays: {
    id: string;
    at: number;
    summary: string;
    /** A JSON array of `Move`. */
    moves: string;
    /** A JSON array of titles. */
    leftAlone: Generated<string>;
    undone: Generated<Bit>;
  };
}
