import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, imageUrl, instant, role, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { PEOPLE_LIMITS } from '../limits/people';
import { peopleSafetyApi } from './people-safety';
import { countryCode, interestName, languageCode, profileDetails } from '../profile-details';
import { groupBadge } from './groups';

/** A person as any list shows them to others. */
export const personCard = z.object({
  id: z.string(),
  displayName: z.string(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  photoUrl: imageUrl,
  role,
  /** Has the speaker role, or is linked to a speaker of an agenda that the caller can see. */
  speaker: z.boolean(),
});
export type PersonCard = z.infer<typeof personCard>;

export const personProfile = personCard.extend({
  bio: z.string().nullable(),
  ...profileDetails.shape,
  speakerId: z.string().nullable(),
  /** Their groups that are marked as a badge. */
  groups: z.array(groupBadge),
  /** Only for its owner, organisers, and connections with whom it is shared. */
  email: z.string().optional(),
  /** The caller has blocked this person. */
  blocked: z.boolean(),
  acceptsConnections: z.boolean(),
  acceptsMeetings: z.boolean(),
  /** When the caller may ask again, after a decline. */
  connectAgainAt: instant.nullable(),
});
export type PersonProfile = z.infer<typeof personProfile>;

export const connection = z.object({
  id: z.string(),
  fromUserId: z.string(),
  toUserId: z.string(),
  state: z.enum(['pending', 'accepted', 'declined']),
  createdAt: instant,
  respondedAt: instant.nullable(),
  /** The other person. */
  person: personCard,
});
export type Connection = z.infer<typeof connection>;

export const directoryFilter = z.enum(['all', 'speakers', 'partners', 'connections']);
export type DirectoryFilter = z.infer<typeof directoryFilter>;

export const directoryQuery = z.object({
  q: text(TEXT_LIMITS.search).optional(),
  filter: directoryFilter.optional(),
  country: countryCode.optional(),
  language: languageCode.optional(),
  interest: interestName.optional(),
  /** The `next` of the page before. */
  after: z.base64url().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(PEOPLE_LIMITS.largestPage).optional(),
});
export type DirectoryQuery = z.infer<typeof directoryQuery>;

export const directoryPage = z.object({ items: z.array(personCard), next: z.string().nullable() });
export type DirectoryPage = z.infer<typeof directoryPage>;

export const badge = z.object({ link: z.string() });
export type Badge = z.infer<typeof badge>;

export const peopleApi = {
  'GET /users': {
    summary: 'Search the directory by name, title and organisation',
    access: 'user',
    costly: true,
    query: directoryQuery,
    response: directoryPage,
  },
  'GET /users/:id': { summary: 'A profile that I may see', access: 'user', response: personProfile },
  'GET /users/:id/vcard': {
    summary: 'The contact card of someone whose address I may see',
    access: 'user',
    file: 'text/vcard',
  },
  'GET /connections': {
    summary: 'My connections and requests, newest first',
    access: 'user',
    response: z.array(connection),
  },
  'POST /connections': {
    summary: 'Ask to connect; a request that crosses theirs connects at once',
    access: 'user',
    body: z.object({ toUserId: id }),
    response: connection,
    status: 201,
  },
  'POST /connections/:id/accept': { summary: 'Accept a request', access: 'owner', response: connection },
  'POST /connections/:id/decline': { summary: 'Decline a request', access: 'owner', response: connection },
  'DELETE /connections/:id': { summary: 'Withdraw a request or remove a connection', access: 'owner' },
  'GET /me/badge': { summary: "The link in my badge's QR code", access: 'user', response: badge },
  'POST /me/badge/renew': {
    summary: 'Replace my badge, and forget who scanned the old one',
    access: 'user',
    response: badge,
  },
  'POST /badges/scan': {
    summary: "Gain sight of the profile of a badge's owner, even a hidden one",
    access: 'user',
    body: z.object({ code: id }),
    response: z.object({ userId: z.string() }),
  },
  ...peopleSafetyApi,
} satisfies Endpoints;

export interface PeopleEvents {
  /** `news` is set for the person who did not act, where it is worth telling them. */
  'connections:changed': (event: { news: 'requested' | 'accepted' | null }) => void;
  'blocks:changed': () => void;
  /** Goes to organisers. */
  'person-reports:changed': () => void;
}
