import { DAY, MINUTE } from './common';

export const PUSH_LIMITS = {
  /** OneSignal disables an app that averages more than ten for each person in this window. */
  perWindow: 8,
  window: 15 * MINUTE,
  /** Of those, how many other participants may cause. The rest is kept for the organisers' news. */
  fromAllParticipants: 5,
  /** Enough for a meeting's request, acceptance and cancellation. */
  fromOneParticipant: 3,
  sessionChangesMergeFor: 2 * MINUTE,
  worthDeliveringFor: DAY,
  /** With these, a payload stays under the 3 kB that every push service takes. */
  title: 200,
  body: 400,
  endpoint: 2000,
} as const;

/** The Android app makes this notification channel, and the server names it in every push. */
export const ANDROID_PUSH_CHANNEL = 'news';
