import { DAY, MINUTE } from './limits';

export const PUSH_LIMITS = {
  /** OneSignal disables an app that averages more than ten for each person in this window. */
  perWindow: 8,
  window: 15 * MINUTE,
  /** Other participants cause these, and must not use up the room for the organisers' news. */
  personalPerWindow: 6,
  sessionChangesMergeFor: 2 * MINUTE,
  worthDeliveringFor: DAY,
  /** With these, a payload stays under the 3 kB that every push service takes. */
  title: 200,
  body: 400,
  endpoint: 2000,
} as const;
