/** Each is far above what a published programme needs, and refuses a hostile file before it fills the memory. */
export const AGENDA_IMPORT_LIMITS = {
  /** Levels of XML elements or JSON containers. */
  nesting: 32,
  /** Open tags in one description; unclosed ones pile up in sloppy HTML. */
  htmlNesting: 500,
  /** XML elements, JSON values or calendar lines in a file. */
  nodes: 1_500_000,
  speakersPerSession: 100,
  speakers: 60_000,
  /** Sessions that one repeating calendar event may make. */
  occurrences: 500,
  /** Dates that all repeat rules of a file may try, matching or not. */
  recurrenceSteps: 100_000,
  /** Changes of each kind that a preview lists; its counts are always whole. */
  listedChanges: 1000,
  linksAtOnce: 5000,
} as const;
