/** SQLite has no boolean, so both databases store 0 or 1. */
export type Bit = 0 | 1;
