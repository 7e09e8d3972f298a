import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, imageUrl, instant, instantInput, requiredText } from '../fields';
import { PARTNER_LIMITS } from '../limits/partners';

/** `scanned` awaits the person's answer. */
const leadState = z.enum(['scanned', 'shared']);

export const lead = z.object({
  id: z.string(),
  partnerId: z.string(),
  state: leadState,
  source: z.enum(['page', 'scan']),
  /** When it was shared, or until then scanned. */
  at: instant,
  /** These two are given only for someone in the directory. */
  userId: z.string().nullable(),
  photoUrl: imageUrl,
  /** These three are given for someone in the directory, and for anyone who shared. */
  displayName: z.string().nullable(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  /** Only once shared. */
  email: z.string().nullable(),
  notes: z.array(
    z.object({
      id: z.string(),
      text: z.string(),
      authorId: z.string(),
      authorName: z.string(),
      createdAt: instant,
    }),
  ),
});
export type Lead = z.infer<typeof lead>;

export const consent = z.object({ partnerId: z.string(), state: leadState, at: instant });
export type Consent = z.infer<typeof consent>;

export const myPartners = z.object({
  /** The partners that have my details, or have asked for them. */
  consents: z.array(consent),
  /** The ids of the partners whose staff I am on. */
  staffOf: z.array(z.string()),
  /** Their leads and unanswered scans, newest first. */
  leads: z.array(lead),
});
export type MyPartners = z.infer<typeof myPartners>;

export const noteInput = z.object({ text: requiredText(PARTNER_LIMITS.note) });

export const leadScan = z.object({
  code: id,
  /** When a scan that waited on the device was made. */
  at: instantInput.optional(),
  /** The sender chooses the note's id, so that a repeat adds nothing. */
  note: noteInput.extend({ id }).optional(),
});
export type LeadScan = z.infer<typeof leadScan>;

export const leadsApi = {
  'GET /me/partners': {
    summary: 'Who has my details, and the leads of partners whose staff I am on',
    access: 'user',
    response: myPartners,
  },
  'PUT /partners/:id/consent': {
    summary: 'Share my name, title, organisation and address with a partner',
    access: 'user',
    response: consent,
  },
  'DELETE /partners/:id/consent': {
    summary: "Withdraw my details, or decline a scan; the partner's notes on me go too",
    access: 'user',
  },
  'POST /partners/:id/scans': {
    summary: "Ask a badge's owner to share their details with my partner; safe to repeat",
    access: 'owner',
    body: leadScan,
    response: lead,
  },
  'GET /partners/:id/leads': {
    summary: 'The people who share their details with my partner, newest first',
    access: 'owner',
    costly: true,
    response: z.array(lead),
  },
  'GET /partners/:id/leads.csv': {
    summary: 'The same as a table',
    access: 'owner',
    costly: true,
    query: z.object({ separator: z.enum(['comma', 'semicolon']).default('comma') }),
    file: 'text/csv',
  },
  'PUT /leads/:id/notes/:noteId': {
    summary: 'Write a note on a lead, under an id of my choice',
    access: 'owner',
    body: noteInput,
    response: lead,
  },
  'DELETE /leads/:id/notes/:noteId': { summary: 'Delete a note of mine', access: 'owner', response: lead },
} satisfies Endpoints;
