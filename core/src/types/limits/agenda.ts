export const SESSION_TYPES = ['keynote', 'panel', 'workshop', 'talk', 'break'] as const;

export const AGENDA_LIMITS = {
  speakersPerSession: 100,
  ownTypes: 100,
  changedAtOnce: 2000,
  capacity: 100_000,
  /** Edits that a session remembers one by one; older ones are merged. */
  editsKept: 6,
  /** Above this, open apps fetch one shared, compressed answer rather than each being sent the rows. */
  rowsPerEvent: 100,
  lateMinutes: 240,
} as const;
