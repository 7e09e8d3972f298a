import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, id, instant } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { problem } from '../messages/problem';
import { attendance } from './check-in';

export const STARS = [1, 2, 3, 4, 5] as const;
const STARS_ERROR = problem('validation.stars');

export const ratingInput = z.object({
  stars: z.int(STARS_ERROR).min(1, STARS_ERROR).max(STARS.length, STARS_ERROR),
  comment: clearableText(TEXT_LIMITS.comment).optional(),
});
export type RatingInput = z.infer<typeof ratingInput>;

/** It names no author, also to organisers, so that people are frank. */
export const rating = z.object({ sessionId: z.string(), stars: z.number(), comment: z.string().nullable() });
export type Rating = z.infer<typeof rating>;

const ranked = z.object({ sessionId: z.string(), title: z.string(), count: z.number() });
const deliveries = z.object({ waiting: z.number(), retrying: z.number(), failed: z.number() });

export const overview = z.object({
  people: z.object({ registered: z.number(), signedIn: z.number(), withProfile: z.number() }),
  /** First sign-ins, oldest first, in the forum's zone. */
  signIns: z.object({
    byDay: z.array(z.object({ date: z.string(), count: z.number() })),
    byHour: z.array(z.object({ time: z.string(), count: z.number() })),
  }),
  /** `null` until someone has been scanned at a door. */
  attendance: attendance.nullable(),
  mostBookmarked: z.array(ranked),
  live: z.object({
    polls: z.number(),
    votes: z.number(),
    questions: z.number(),
    messages: z.number(),
    mostVotes: z.array(ranked),
    mostQuestions: z.array(ranked),
  }),
  meetings: z.object({
    pending: z.number(),
    accepted: z.number(),
    declined: z.number(),
    cancelled: z.number(),
    connections: z.number(),
  }),
  ratings: z.object({
    /** How many gave one star, two stars, and so on. */
    byStars: z.array(z.number()),
    mostRated: z.array(ranked.extend({ mean: z.number() })),
  }),
  deliveries: z.object({
    mail: deliveries,
    push: deliveries,
    problems: z.array(
      z.object({ channel: z.string(), reason: z.string(), count: z.number(), since: instant }),
    ),
  }),
});
export type Overview = z.infer<typeof overview>;

const EXPORTS = ['participants', 'polls', 'questions', 'ratings', 'attendance'] as const;
export type ExportName = (typeof EXPORTS)[number];

export const insightsApi = {
  'GET /ratings/mine': { summary: 'My ratings', access: 'user', response: z.array(rating) },
  'PUT /sessions/:id/rating': {
    summary: 'Rate a session that has ended, or change my rating',
    access: 'user',
    body: ratingInput.extend(editBase),
    response: rating,
  },
  'DELETE /sessions/:id/rating': { summary: 'Withdraw my rating', access: 'user' },
  'GET /ratings': {
    summary: "A session's ratings, without their authors",
    access: 'organiser',
    query: z.object({ sessionId: id }),
    response: z.array(rating),
  },
  'GET /overview': { summary: 'The forum in figures', access: 'organiser', response: overview },
  'GET /exports': {
    summary: 'A table as CSV. Excel expects semicolons where the decimal mark is a comma',
    access: 'organiser',
    query: z.object({ name: z.enum(EXPORTS), separator: z.enum(['comma', 'semicolon']).default('comma') }),
    file: 'text/csv',
  },
} satisfies Endpoints;
