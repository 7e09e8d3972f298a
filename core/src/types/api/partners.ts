import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, id, imageUrl, ordering, requiredText, text } from '../fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { PARTNER_LIMITS } from '../limits/partners';
import { problem } from '../messages/problem';
import { typedLink } from '../profile-details';
import { resendable } from '../resendable';
import { leadsApi } from './leads';
import { personCard } from './people';

const fraction = z.number().min(0).max(1);
/** A place on a floor's plan, as fractions of its width and height. */
const boothPin = z.object({ floorId: id, x: fraction, y: fraction });
export type BoothPin = z.infer<typeof boothPin>;

export const partner = z.object({
  id: z.string(),
  name: z.string(),
  /** Tiers are listed in the order of their first partners. */
  tier: z.string().nullable(),
  description: z.string().nullable(),
  links: z.array(z.object({ title: z.string(), url: z.string() })),
  logoUrl: imageUrl,
  /** The booth's name or number. */
  booth: z.string().nullable(),
  /** It counts only while its floor exists. */
  pin: boothPin.nullable(),
  /** The sessions that it presents, among those that the caller may see. */
  sessionIds: z.array(z.string()),
  order: z.number(),
});
export type Partner = z.infer<typeof partner>;

/** What the partner's own staff may change. */
export const partnerPagePatch = z
  .object({
    description: clearableText(PARTNER_LIMITS.description),
    links: z
      .array(
        z.object({
          title: text(PARTNER_LIMITS.linkTitle).default(''),
          url: typedLink.min(1, problem('validation.typedLink')),
        }),
      )
      .max(PARTNER_LIMITS.links),
  })
  .partial();

export const partnerInput = partnerPagePatch.extend({
  name: requiredText(TEXT_LIMITS.organisation),
  tier: clearableText(PARTNER_LIMITS.tier).optional(),
  booth: clearableText(PARTNER_LIMITS.booth).optional(),
  pin: boothPin.nullable().optional(),
});
export type PartnerInput = z.infer<typeof partnerInput>;

export const staffCard = personCard.extend({ acceptsMeetings: z.boolean() });
export type StaffCard = z.infer<typeof staffCard>;

export const staffMember = z.object({ email: z.string(), name: z.string().nullable() });
export type StaffMember = z.infer<typeof staffMember>;

export const partnerCounts = z.object({
  partnerId: z.string(),
  /** People other than its staff who opened its page. */
  visits: z.number(),
  /** Accepted meetings between one of its staff and someone else. */
  meetings: z.number(),
  /** People who share their details with it now. */
  leads: z.number(),
});
export type PartnerCounts = z.infer<typeof partnerCounts>;

const logo = { upload: { maxBytes: SIZE_LIMITS.imageBytes }, response: partner };

export const partnersApi = {
  'GET /partners': { summary: 'The partners, in order', access: 'user', response: z.array(partner) },
  'POST /partners': {
    summary: 'Add a partner at the end',
    access: 'organiser',
    body: partnerInput.extend(resendable),
    response: partner,
    status: 201,
  },
  'PUT /partners/order': { summary: 'Arrange the partners', access: 'organiser', body: ordering },
  'PATCH /partners/:id': {
    summary: 'Change a partner',
    access: 'organiser',
    body: partnerInput.partial().extend(editBase),
    response: partner,
  },
  'DELETE /partners/:id': { summary: 'Delete a partner with its leads and notes', access: 'organiser' },
  'PUT /partners/:id/logo': { summary: "Replace a partner's logo", access: 'organiser', ...logo },
  'DELETE /partners/:id/logo': { summary: "Remove a partner's logo", access: 'organiser', response: partner },
  'PATCH /partners/:id/page': {
    summary: 'Change the page of a partner whose staff I am on',
    access: 'owner',
    body: partnerPagePatch.extend(editBase),
    response: partner,
  },
  'PUT /partners/:id/page/logo': { summary: "Replace my partner's logo", access: 'owner', ...logo },
  'DELETE /partners/:id/page/logo': {
    summary: "Remove my partner's logo",
    access: 'owner',
    response: partner,
  },
  'PUT /partners/:id/sessions/:sessionId': {
    summary: 'Show that it presents a session',
    access: 'organiser',
  },
  'DELETE /partners/:id/sessions/:sessionId': { summary: 'Take it off a session', access: 'organiser' },
  'GET /partners/:id/staff': {
    summary: 'Those of its staff whose profiles I may see',
    access: 'user',
    response: z.array(staffCard),
  },
  'GET /partners/:id/staff-list': {
    summary: 'All of its staff, with their addresses',
    access: 'organiser',
    response: z.array(staffMember),
  },
  'PUT /partners/:id/staff/:email': { summary: 'Put a registered person on its staff', access: 'organiser' },
  'DELETE /partners/:id/staff/:email': { summary: 'Take someone off its staff', access: 'organiser' },
  'PUT /partners/:id/visit': { summary: 'Count me, once, among the visitors of its page', access: 'user' },
  'GET /partners/:id/counts': { summary: "My partner's counts", access: 'owner', response: partnerCounts },
  'GET /partner-counts': {
    summary: 'The counts of every partner',
    access: 'organiser',
    response: z.array(partnerCounts),
  },
  ...leadsApi,
} satisfies Endpoints;

export interface PartnersCollections {
  partners: Partner;
}

export interface PartnersEvents {
  /** `GET /me/partners` has changed. `asked` is set for someone whose badge a partner has just scanned. */
  'my-partners:changed': (event: { asked: boolean }) => void;
}
