import * as z from 'zod';
import { AGENDA_LIMITS } from '../limits/agenda';
import type { Endpoints } from '../endpoint';
import { flag, id, instant, instantInput } from '../fields';
import { asPreviewed, previewFields } from '../preview';
import { resendable } from '../resendable';
import { problem } from '../messages/problem';

/**
 * - `extend`: the session ends later, and nothing else moves.
 * - `overrun`: the session ends later, and the rest of its room's day follows.
 * - `shift`: the session starts later, and the rest of its room's day follows.
 */
export const delayMode = z.enum(['extend', 'overrun', 'shift']);
export type DelayMode = z.infer<typeof delayMode>;

const MINUTES = problem('validation.minutes', { max: AGENDA_LIMITS.lateMinutes });

export const delayInput = z.object({
  sessionId: id,
  mode: delayMode,
  minutes: z.int(MINUTES).min(1, MINUTES).max(AGENDA_LIMITS.lateMinutes, MINUTES),
  ...asPreviewed,
  ...resendable,
  /** The session's `updatedAt` in the preview. `fingerprint` also covers the sessions that follow. */
  version: instantInput.optional(),
});
export type DelayInput = z.output<typeof delayInput>;

const span = z.object({ start: instant, end: instant });

export const delay = z.object({
  id: z.string(),
  at: instant,
  summary: z.string(),
  undone: z.boolean(),
  /** The titles of the sessions that Undo did not move, since they had been retimed by hand. */
  leftAlone: z.array(z.string()),
});
export type Delay = z.infer<typeof delay>;

export const delayOutcome = z.object({
  ...previewFields,
  /** `null` in a preview. */
  id: z.string().nullable(),
  version: instant,
  moves: z.array(z.object({ sessionId: z.string(), title: z.string(), from: span, to: span })),
  /** Delays of the last few minutes that moved any of these sessions. This one would add to them. */
  recent: z.array(delay),
  /** The agenda is not published, so nobody is told. */
  heldBack: z.boolean(),
  /** People who are told because they bookmarked any of these sessions. */
  bookmarkers: z.number(),
  /** Speakers with a meeting that now clashes. Organisers learn nothing more of it. */
  speakersWithMeetings: z.number(),
});
export type DelayOutcome = z.infer<typeof delayOutcome>;

export const scheduleApi = {
  'POST /delays': {
    summary: "Running late: extend a session, or shift the rest of its room's day; `?dryRun=true` previews",
    access: 'organiser',
    query: z.object({ dryRun: flag.optional() }),
    body: delayInput,
    response: delayOutcome,
  },
  'GET /delays': {
    summary: 'The latest delays, newest first',
    access: 'organiser',
    response: z.array(delay),
  },
  'POST /delays/:id/undo': {
    summary: 'Put the sessions of a delay back, but for those retimed by hand since',
    access: 'organiser',
  },
} satisfies Endpoints;
