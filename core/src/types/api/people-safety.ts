import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { clearableText, id, instant } from '../fields';
import { PEOPLE_LIMITS } from '../limits/people';
import { resendable } from '../resendable';
import { problem } from '../messages/problem';

export const blockedPerson = z.object({ id: z.string(), displayName: z.string(), createdAt: instant });
export type BlockedPerson = z.infer<typeof blockedPerson>;

export const reportReason = z.enum(
  ['harassment', 'spam', 'profile', 'impersonation', 'other'],
  problem('validation.reason'),
);
export type ReportReason = z.infer<typeof reportReason>;

export const reportInput = z.object({
  reason: reportReason,
  note: clearableText(PEOPLE_LIMITS.reportNote).optional(),
  /** What the person sent, such as the note of a meeting request. */
  quote: clearableText(PEOPLE_LIMITS.reportNote).optional(),
});
export type ReportInput = z.infer<typeof reportInput>;

export const reportReceipt = z.object({
  /** False when the only organiser is the one reported. The report then waits for a second organiser. */
  delivered: z.boolean(),
});
export type ReportReceipt = z.infer<typeof reportReceipt>;

export const reportOutcome = z.enum(['dismissed', 'warned', 'suspended']);
export type ReportOutcome = z.infer<typeof reportOutcome>;

export const personReport = z.object({
  id: z.string(),
  reason: reportReason,
  note: z.string().nullable(),
  quote: z.string().nullable(),
  /** Whether the server found the quote to be this person's own text. If not, it is only the reporter's word. */
  quoteChecked: z.boolean(),
  createdAt: instant,
  /** Null once the reporter has deleted their account. */
  reporter: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  reported: z.object({
    /** Null while they have no account. */
    userId: z.string().nullable(),
    /** What `/desk/people/:id` takes for them. */
    deskId: z.string(),
    email: z.string(),
    suspended: z.boolean(),
    /** The name and the other text of the profile as they were when reported. */
    displayName: z.string(),
    profileText: z.string(),
  }),
  outcome: reportOutcome.nullable(),
  handledAt: instant.nullable(),
});
export type PersonReport = z.infer<typeof personReport>;

const closedReports = z.object({ ids: z.array(id).min(1).max(1000), outcome: reportOutcome });

export const peopleSafetyApi = {
  'GET /blocks': { summary: 'The people I have blocked', access: 'user', response: z.array(blockedPerson) },
  'PUT /blocks/:userId': { summary: 'Block a person, ending our connection and meetings', access: 'user' },
  'DELETE /blocks/:userId': { summary: 'Lift a block', access: 'user' },
  'POST /users/:id/report': {
    summary: 'Report a person to the organisers',
    access: 'user',
    body: reportInput.extend(resendable),
    response: reportReceipt,
  },
  'GET /person-reports': {
    summary: 'Open reports and the latest handled ones, but for those about me',
    access: 'organiser',
    response: z.array(personReport),
  },
  'POST /person-reports/handle': {
    summary: 'Close reports, noting what was done',
    access: 'organiser',
    body: closedReports.extend({ seenState: z.literal('open').optional() }),
  },
  'POST /person-reports/reopen': {
    summary: 'Reopen those of these reports that were closed with this outcome; a suspension stays',
    access: 'organiser',
    body: closedReports,
  },
  'GET /me/export': { summary: 'All my data, as one file', access: 'user', file: 'application/json' },
  'DELETE /me': { summary: 'Delete my account and its content', access: 'user' },
} satisfies Endpoints;
