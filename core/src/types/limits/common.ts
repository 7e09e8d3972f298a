export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const MEGABYTE = 1024 * 1024;

/** A text may take this many UTF-16 units for each character that it may have. A flag takes four. */
export const UNITS_PER_CHARACTER = 4;

/** A field of up to this many characters is shown whole in lists, so it keeps only this many lines. */
export const SHORT_TEXT = { characters: 500, lines: 12 } as const;

/** Longest text of each field, in characters as `countCharacters` counts them. */
export const TEXT_LIMITS = {
  email: 254,
  name: 120,
  jobTitle: 160,
  organisation: 160,
  bio: 500,
  speakerBio: 20_000,
  sessionTitle: 500,
  sessionDescription: 50_000,
  track: 160,
  typeName: 60,
  roomName: 160,
  meetingPoint: 120,
  meetingNote: 300,
  pollQuestion: 280,
  pollOption: 120,
  question: 280,
  chatMessage: 500,
  pageTitle: 160,
  pageBody: 20_000,
  comment: 1000,
  search: 100,
} as const;

export const SIZE_LIMITS = {
  /** A body that only organisers may send, any other body, and the `options` beside a file. */
  jsonBytes: MEGABYTE,
  participantJsonBytes: 64 * 1024,
  optionsBytes: 128 * 1024,
  jsonNesting: 32,
  socketMessageBytes: 16 * 1024,
  importBytes: 50 * MEGABYTE,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 64_000_000,
  importedSessions: 20_000,
  importedParticipants: 200_000,
  meetingPoints: 100,
  forumDays: 62,
} as const;

export const SIGN_IN = {
  codeDigits: 8,
  validFor: 10 * MINUTE,
  triesPerCode: 5,
  wrongCodesPerDay: 10,
  mailsPerWindow: 5,
  mailWindow: 15 * MINUTE,
  mailsPerDay: 20,
  deviceCodesPerHour: 30,
  tokenOutlivesForumBy: 30 * DAY,
  /** How recent a sign-in must be for an action that cannot be undone. */
  freshFor: 10 * MINUTE,
} as const;

export const REMINDER_LEAD = 10 * MINUTE;
export const LIVE_GRACE = 15 * MINUTE;
export const CHAT_INTERVAL = 5 * SECOND;
