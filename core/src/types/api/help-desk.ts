import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, email, id, instant, role, ROLES, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { DESK_LIMITS } from '../limits/participant';
import { resendable } from '../resendable';
import { shownSignIn } from './sign-in';

export const deskPerson = z.object({
  id: z.string(),
  /** Partly hidden from door volunteers. */
  email: z.string(),
  name: z.string().nullable(),
  organisation: z.string().nullable(),
  role,
  doorVolunteer: z.boolean(),
  signedIn: z.boolean(),
  suspended: z.boolean(),
  storeReviewer: z.boolean(),
  /** `null` unless an invitation was sent or is on its way. */
  invitedAt: instant.nullable(),
  /** What became of their last invitation. */
  invitation: z.enum(['sending', 'sent', 'failed']).nullable(),
});
export type DeskPerson = z.infer<typeof deskPerson>;

export const deskFilter = z.enum([...ROLES, 'volunteer', 'signed-in', 'not-signed-in', 'suspended']);
export type DeskFilter = z.infer<typeof deskFilter>;

export const walkIn = z.object({
  email,
  name: clearableText(TEXT_LIMITS.name).optional(),
  organisation: clearableText(TEXT_LIMITS.organisation).optional(),
  role: role.optional(),
});
export type WalkIn = z.infer<typeof walkIn>;

export const deskPatch = z.object({ email, role, doorVolunteer: z.boolean() }).partial();
export type DeskPatch = z.infer<typeof deskPatch>;

export const suspension = z.object({ reason: clearableText(DESK_LIMITS.reason).optional() });

/** `:id` is a desk person's id, or the user id of their account. */
export const helpDeskApi = {
  'GET /desk/people': {
    summary: 'Find people on the participant list by name, organisation or address',
    access: 'desk',
    query: z.object({
      q: text(TEXT_LIMITS.email).optional(),
      filter: deskFilter.optional(),
      offset: z.coerce.number().int().min(0).max(1_000_000).optional(),
    }),
    response: z.object({ items: z.array(deskPerson), next: z.number().nullable() }),
  },
  'GET /desk/people/:id': { summary: 'One person on the list', access: 'desk', response: deskPerson },
  'POST /desk/people': {
    summary: 'Add a walk-in; door volunteers add participants only',
    access: 'desk',
    body: walkIn.extend(resendable),
    response: deskPerson,
    status: 201,
  },
  'PATCH /desk/people/:id': {
    summary: "Change a person's address, role or door duty",
    access: 'organiser',
    body: deskPatch.extend(editBase),
    response: deskPerson,
  },
  'POST /desk/people/:id/sign-in': {
    summary: 'A one-time link and code to show to this person, who is told by mail',
    access: 'desk',
    response: shownSignIn,
  },
  'PUT /desk/people/:id/suspension': {
    summary: 'Sign a person out and keep them out',
    access: 'organiser',
    body: suspension,
    response: deskPerson,
  },
  'DELETE /desk/people/:id/suspension': {
    summary: 'Lift a suspension',
    access: 'organiser',
    response: deskPerson,
  },
  'DELETE /desk/people/:id': {
    summary: 'Take a person off the list and delete their account',
    access: 'organiser',
  },
  'POST /desk/removals': {
    summary: 'Take several people off the list; organisers among them stay',
    access: 'organiser',
    body: z.object({ ids: z.array(id).min(1).max(DESK_LIMITS.removedAtOnce) }),
    response: z.object({ removed: z.number() }),
  },
} satisfies Endpoints;
