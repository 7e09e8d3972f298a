export const CONTENT_LIMITS = {
  /** How many announcements a device keeps. */
  savedAnnouncements: 50,
  /** Leaves room for the newest among the saved ones. */
  pinnedAnnouncements: 20,
  essentialPages: 200,
  floors: 50,
} as const;
