import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { DESK_LIMITS } from '../limits/participant';
import { resendable } from '../resendable';
import { problem } from '../messages/problem';

export const reviewerPass = z.object({
  id: z.string(),
  label: z.string(),
  email: z.string(),
  expiresAt: instant,
});
export type ReviewerPass = z.infer<typeof reviewerPass>;

/** The code is stored hashed, so it is shown only here. */
export const issuedPass = reviewerPass.extend({ code: z.string() });
export type IssuedPass = z.infer<typeof issuedPass>;

const DAYS = problem('validation.days', { max: DESK_LIMITS.reviewerDays });

export const passRequest = z.object({
  label: requiredText(TEXT_LIMITS.name),
  days: z.int(DAYS).min(1, DAYS).max(DESK_LIMITS.reviewerDays, DAYS),
});
export type PassRequest = z.infer<typeof passRequest>;

export const reviewersApi = {
  'GET /reviewers': {
    summary: "Store reviewers' sign-ins",
    access: 'organiser',
    response: z.array(reviewerPass),
  },
  'POST /reviewers': {
    summary: 'Issue an address and code that sign in as a participant until they expire',
    access: 'organiser',
    body: passRequest.extend(resendable),
    response: issuedPass,
    status: 201,
  },
  'DELETE /reviewers/:id': {
    summary: "Revoke a reviewer's sign-in and delete its account",
    access: 'organiser',
  },
} satisfies Endpoints;
