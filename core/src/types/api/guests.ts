import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';

/** What a person's account starts with at their first sign-in. */
export const preparedGuest = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  directoryVisible: z.boolean(),
  meetingsEnabled: z.boolean(),
  /** From then on only they change their profile. */
  signedIn: z.boolean(),
});
export type PreparedGuest = z.infer<typeof preparedGuest>;

export const guestPatch = z
  .object({
    name: clearableText(TEXT_LIMITS.name),
    title: clearableText(TEXT_LIMITS.jobTitle),
    organisation: clearableText(TEXT_LIMITS.organisation),
    directoryVisible: z.boolean(),
    meetingsEnabled: z.boolean(),
  })
  .partial();
export type GuestPatch = z.infer<typeof guestPatch>;

export const guestsApi = {
  'GET /desk/people/:id/preparation': {
    summary: "The name and privacy that a person's account starts with",
    access: 'organiser',
    response: preparedGuest,
  },
  'PATCH /desk/people/:id/preparation': {
    summary: 'Prepare the name and privacy of someone who has not signed in',
    access: 'organiser',
    body: guestPatch.extend(editBase),
    response: preparedGuest,
  },
} satisfies Endpoints;
