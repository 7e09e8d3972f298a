import { HOUR, MINUTE, SECOND } from './common';

export const SOURCE_LIMITS = {
  sources: 20,
  urlLength: 2000,
  tokenLength: 500,
  checkEvery: 3 * MINUTE,
  /** A failing source is checked less and less often, down to this. */
  longestPause: 15 * MINUTE,
  /** The longest `Retry-After` that is honoured. */
  longestRetryAfter: HOUR,
  /** Organisers are told when this many checks in a row have failed. */
  failuresBeforeMail: 3,
  /** Unknown addresses at sign-in prompt at most one look at a shop in this time. */
  lookGap: 5 * SECOND,
  /** How long a sign-in waits for that look. */
  lookPatience: 9 * SECOND,
  keptRuns: 20,
  shopPageBytes: 10 * 2 ** 20,
  shopPages: 4000,
  cancelledShown: 500,
  keys: 20,
} as const;
