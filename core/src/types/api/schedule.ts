import * as z from 'zod';
import { AGENDA_LIMITS } from '../agenda-limits';
import type { Endpoints } from '../endpoint';
import { flag, id, instant, instantInput } from '../fields';

/**
 * - `extend`: the session ends later, and nothing else moves.
 * - `overrun`: the session ends later, and the rest of its room's day follows.
 * - `shift`: the session starts later, and the rest of its room's day follows.
 */
export const delayMode = z.enum(['extend', 'overrun', 'shift']);
export type DelayMode = z.infer<typeof delayMode>;

const MINUTES = `Give whole minutes from 1 to ${AGENDA_LIMITS.lateMinutes}.`;

export const delayInput = z.object({
  sessionId: id,
  mode: delayMode,
  minutes: z.int(MINUTES).min(1, MINUTES).max(AGENDA_LIMITS.lateMinutes, MINUTES),
  /** The session's `updatedAt` in the preview. With it, a second tap or a second organiser cannot double the delay. */
  version: instantInput.optional(),
});
export type DelayInput = z.output<typeof delayInput>;

const span = z.object({ start: instant, end: instant });

export const delayOutcome = z.object({
  /** `null` in a preview. */
  id: z.string().nullable(),
  version: instant,
  moves: z.array(z.object({ sessionId: z.string(), title: z.string(), from: span, to: span })),
  /** People who bookmarked any of these sessions. */
  bookmarkers: z.number(),
  /** Speakers with a meeting that now clashes. Organisers learn nothing more of it. */
  speakersWithMeetings: z.number(),
});
export type DelayOutcome = z.infer<typeof delayOutcome>;

export const delay = z.object({ id: z.string(), at: instant, summary: z.string(), undone: z.boolean() });
export type Delay = z.infer<typeof delay>;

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
    summary: 'Put the sessions of a delay back, unless one has been retimed since',
    access: 'organiser',
  },
} satisfies Endpoints;
