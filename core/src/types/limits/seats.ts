export const SEAT_LIMITS = {
  /** Sessions whose counts one socket follows. */
  watched: 20,
  /** Seats that one swap can give up. */
  swapped: 50,
} as const;
