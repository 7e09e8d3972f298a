import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { resendable } from '../resendable';

export const questionState = z.enum(['pending', 'approved', 'hidden', 'answered']);
export type QuestionState = z.infer<typeof questionState>;

export const question = z.object({
  id: z.string(),
  sessionId: z.string(),
  /** Of an anonymous question, `userId` and `authorName` reach only organisers and the author. */
  userId: z.string().nullable(),
  authorName: z.string().nullable(),
  text: z.string(),
  anonymous: z.boolean(),
  state: questionState,
  upvoteCount: z.number(),
  createdAt: instant,
});
export type Question = z.infer<typeof question>;

export const myQuestion = question.extend({ mine: z.boolean(), upvoted: z.boolean() });
export type MyQuestion = z.infer<typeof myQuestion>;

export const newQuestion = z.object({
  sessionId: id,
  text: requiredText(TEXT_LIMITS.question),
  anonymous: z.boolean().default(false),
  ...resendable,
});
export type NewQuestion = z.infer<typeof newQuestion>;

export const questionReview = z.object({
  state: questionState,
  /** What the moderator's screen showed; 409 `already_decided` if the state has changed since. */
  seenState: questionState.optional(),
});
export type QuestionReview = z.infer<typeof questionReview>;

export const questionsApi = {
  'GET /questions': {
    summary: 'Approved and answered questions and my own, or all for a moderator; most upvoted first',
    access: 'user',
    costly: true,
    query: z.object({ sessionId: id }),
    response: z.array(myQuestion),
  },
  'POST /questions': {
    summary: 'Ask a question, which awaits review; 409 `closed` outside the live window',
    access: 'user',
    body: newQuestion,
    response: myQuestion,
    status: 201,
  },
  'PATCH /questions/:id': {
    summary: 'Approve, hide or mark answered; any state but approved takes it off the stage',
    access: 'moderator',
    body: questionReview,
    response: question,
  },
  'DELETE /questions/:id': { summary: 'Delete my question while it is pending', access: 'owner' },
  'POST /questions/:id/report': {
    summary: 'Report a published question to the organisers, once; it works for an anonymous one too',
    access: 'user',
  },
  'PUT /questions/:id/upvote': { summary: 'Upvote, once', access: 'user', response: myQuestion },
  'DELETE /questions/:id/upvote': { summary: 'Take my upvote back', access: 'user', response: myQuestion },
} satisfies Endpoints;

export interface QuestionUpdate {
  sessionId: string;
  /** Approved and answered ones. A moderator of the session gets pending and hidden ones too. */
  questions: Question[];
  /** Deleted, or no longer for this audience. */
  removedIds: string[];
  /** Questions of which only the count changed. */
  upvotes: { id: string; upvoteCount: number }[];
}

export interface QuestionsEvents {
  'question:update': (event: QuestionUpdate) => void;
  /** To the devices of the person who gave or took back the upvote, joined or not. */
  'question:upvoted': (event: { sessionId: string; questionId: string; upvoted: boolean }) => void;
}
