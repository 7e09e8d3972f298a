import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { SOURCE_LIMITS } from '../limits/sources';
import { problem } from '../messages/problem';
import { importApproval } from '../preview';
import { resendable } from '../resendable';
import { TABLE_LIMITS } from '../table';

export const sourceKind = z.enum(['programme', 'pretix', 'eventbrite']);
export type SourceKind = z.infer<typeof sourceKind>;

/** What happens to someone whose last ticket is cancelled. */
export const onCancel = z.enum(['list', 'suspend']);
export type OnCancel = z.infer<typeof onCancel>;

export const sourceInput = z.object({
  kind: sourceKind,
  url: requiredText(SOURCE_LIMITS.urlLength),
  /** Needed for a shop. If it is left out, a source that is linked already keeps its token. */
  token: z
    .string()
    .trim()
    .max(SOURCE_LIMITS.tokenLength, problem('validation.token'))
    .regex(/^[!-~]*$/, problem('validation.token'))
    .nullish(),
  onCancel: onCancel.optional(),
});
export type SourceInput = z.infer<typeof sourceInput>;

const sourceRun = z.object({
  id: z.string(),
  at: instant,
  outcome: z.enum(['applied', 'review', 'failed']),
  text: z.string(),
});
export type SourceRun = z.infer<typeof sourceRun>;

const linkedSource = z.object({
  id: z.string(),
  kind: sourceKind,
  url: z.string(),
  host: z.string(),
  hasToken: z.boolean(),
  onCancel,
  state: z.enum(['new', 'current', 'review', 'failing', 'paused']),
  lastCheckAt: instant.nullable(),
  lastSuccessAt: instant.nullable(),
  /** Why the last check failed. */
  error: z.string().nullable(),
  /** Why the programme's changes wait for an organiser. */
  review: z.string().nullable(),
  /** The import that a programme updates, as in `GET /import/agenda/sources`. */
  importId: z.string().nullable(),
  /** How many people are listed for removal. */
  cancelled: z.number(),
  /** The latest checks that changed something, waited or failed; newest first. */
  runs: z.array(sourceRun),
});
export type LinkedSource = z.infer<typeof linkedSource>;

const sourceReview = z.object({
  /** The ids of the preview's `handEdits` that stay. */
  keepEdits: importApproval.shape.replaceEdits,
  /** The ids of the preview's questions whose assumed answer is right. */
  keepAnswers: z.array(z.string().max(300)).max(TABLE_LIMITS.columns).optional(),
});
export type SourceReview = z.infer<typeof sourceReview>;

const cancelledPerson = z.object({ id: z.string(), email: z.string(), name: z.string().nullable() });
export type CancelledPerson = z.infer<typeof cancelledPerson>;

export const keyRequest = z.object({ name: requiredText(TEXT_LIMITS.name) });

const apiKey = z.object({
  id: z.string(),
  name: z.string(),
  issuedBy: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type ApiKey = z.infer<typeof apiKey>;

const issuedKey = apiKey.extend({ key: z.string() });
export type IssuedKey = z.infer<typeof issuedKey>;

export const sourcesApi = {
  'GET /sources': {
    summary: 'The linked programmes and ticket shops, with their state',
    access: 'organiser',
    response: z.array(linkedSource),
  },
  'POST /sources': {
    summary: 'Link a programme or ticket shop; for an address that is linked, change its token or options',
    access: 'organiser',
    body: sourceInput,
    response: linkedSource,
    status: 201,
  },
  'DELETE /sources/:id': { summary: 'Unlink a source; what it imported stays', access: 'organiser' },
  'POST /sources/:id/sync': {
    summary: 'Check a source now; answers when the run has ended, also if it failed',
    access: 'organiser',
    response: linkedSource,
  },
  'PUT /sources/:id/pause': { summary: 'Stop checking a source', access: 'organiser' },
  'DELETE /sources/:id/pause': { summary: 'Check a paused source again', access: 'organiser' },
  'GET /sources/:id/file': {
    summary: 'The file that a linked programme serves now, to preview with POST /import/agenda',
    access: 'organiser',
    file: 'application/octet-stream',
  },
  'POST /sources/:id/review': {
    summary: 'End a review: name the hand edits that stay, and check the source again',
    access: 'organiser',
    body: sourceReview,
    response: linkedSource,
  },
  'GET /sources/:id/cancelled': {
    summary: 'People whose last ticket is cancelled; POST /desk/removals removes them',
    access: 'organiser',
    response: z.array(cancelledPerson),
  },
  'POST /sources/:id/keep': {
    summary: 'Keep people on the participant list although their ticket is cancelled',
    access: 'organiser',
    body: z.object({ ids: z.array(id).min(1).max(SOURCE_LIMITS.cancelledShown) }),
  },
  'GET /api-keys': { summary: 'The keys that may import', access: 'organiser', response: z.array(apiKey) },
  'POST /api-keys': {
    summary: 'Issue a key that may only import; it is shown this once',
    access: 'organiser',
    body: keyRequest.extend(resendable),
    response: issuedKey,
    status: 201,
  },
  'DELETE /api-keys/:id': { summary: 'Revoke a key', access: 'organiser' },
} satisfies Endpoints;
