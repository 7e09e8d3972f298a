import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { id, instant, instantInput, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { LIVE_LIMITS } from '../limits/live';
import { resendable } from '../resendable';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { translatable, translated } from '../translation-fields';
import { problem } from '../messages/problem';

export const pollState = z.enum(['draft', 'open', 'closed']);
export type PollState = z.infer<typeof pollState>;

/** Votes by option id. Every option is named, with 0 too. */
export const pollCounts = z.record(z.string(), z.number());
export type PollCounts = z.infer<typeof pollCounts>;

export const poll = z.object({
  id: z.string(),
  sessionId: z.string(),
  question: z.string(),
  options: z.array(z.object({ id: z.string(), text: z.string() })),
  state: pollState,
  counts: pollCounts,
  createdAt: instant,
  openedAt: instant.nullable(),
  ...translated,
});
export type Poll = z.infer<typeof poll>;

export const myPoll = poll.extend({ myOptionId: z.string().nullable() });
export type MyPoll = z.infer<typeof myPoll>;

export const pollDraft = z.object({
  question: requiredText(TEXT_LIMITS.pollQuestion),
  ...translatable(TRANSLATED_FIELDS.poll),
  options: z
    .array(z.object({ text: requiredText(TEXT_LIMITS.pollOption) }))
    .min(LIVE_LIMITS.fewestOptions, problem('validation.fewOptions', { min: LIVE_LIMITS.fewestOptions }))
    .max(LIVE_LIMITS.mostOptions, problem('validation.manyOptions', { max: LIVE_LIMITS.mostOptions }))
    .superRefine((options, context) => {
      for (const [index, { text }] of options.entries()) {
        const first = options.findIndex((other) => other.text === text);
        if (text && first < index)
          context.addIssue({
            code: 'custom',
            path: [index, 'text'],
            message: problem('validation.sameOption', { number: first + 1 }),
          });
      }
    }),
});
export type PollDraft = z.infer<typeof pollDraft>;

/** What the moderator's screen showed; 409 `already_decided` if the state has changed since. */
const seenPoll = z.object({ seenState: pollState.optional() });

export const pollsApi = {
  'GET /polls': {
    summary: "A session's polls, oldest first; drafts go to its moderators only",
    access: 'user',
    query: z.object({ sessionId: id }),
    response: z.array(myPoll),
  },
  'GET /polls/:id': { summary: 'A poll with its counts and my vote', access: 'user', response: myPoll },
  'PUT /polls/:id/vote': {
    summary: 'Vote, or change my vote; 409 `closed` if the poll or the session is',
    access: 'user',
    body: z.object({
      optionId: id,
      madeAt: instantInput.optional().meta({
        description:
          'When the vote was chosen. If it arrives late, it does not replace a vote chosen since, which `myOptionId` then names.',
      }),
    }),
    response: myPoll,
  },
  'POST /polls': {
    summary: 'Draft a poll',
    access: 'moderator',
    body: pollDraft.extend({ sessionId: id, ...resendable }),
    response: poll,
    status: 201,
  },
  'PATCH /polls/:id': {
    summary: 'Change a draft; 409 `poll_frozen` once it has been opened',
    access: 'moderator',
    body: pollDraft.partial().extend(editBase),
    response: poll,
  },
  'DELETE /polls/:id': { summary: 'Delete a poll and its votes', access: 'moderator', query: seenPoll },
  'POST /polls/:id/open': {
    summary: 'Open or reopen a poll; 409 `another_poll_open` if the session has an open one',
    access: 'moderator',
    body: seenPoll.extend({
      /** The question and then each option, as the screen showed them. */
      seenWording: z.array(z.string()).optional(),
    }),
    response: poll,
  },
  'POST /polls/:id/close': {
    summary: 'Close a poll; with `toDraft`, one that has no votes becomes a draft again',
    access: 'moderator',
    body: z.object({ toDraft: z.boolean().optional() }),
    response: poll,
  },
} satisfies Endpoints;

export interface PollsEvents {
  'poll:update': (event: { pollId: string; counts: PollCounts }) => void;
  /** To the voter's devices, joined or not. */
  'poll:voted': (event: { sessionId: string; pollId: string; optionId: string }) => void;
  /** Polls that were opened, closed or deleted. Never a draft. */
  'poll:state': (event: { sessionId: string; polls: Poll[]; removedIds: string[] }) => void;
}
