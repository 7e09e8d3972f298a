/**
 * The user's own lists, which `GET /refresh` covers, and the endpoint that gives each. The endpoint takes no
 * input and is open to every user. A device saves a list under its name, so a name must not change.
 */
export const PERSONAL_LISTS = {
  badge: 'GET /me/badge',
  blocks: 'GET /blocks',
  bookmarks: 'GET /bookmarks',
  connections: 'GET /connections',
  conversations: 'GET /conversations',
  duties: 'GET /moderation/mine',
  'lost-bookmarks': 'GET /lost-bookmarks',
  me: 'GET /me',
  meetings: 'GET /meetings',
  'my-partners': 'GET /me/partners',
  ratings: 'GET /ratings/mine',
  seats: 'GET /seats',
} as const;

export type PersonalListName = keyof typeof PERSONAL_LISTS;

export const isPersonalList = (name: string): name is PersonalListName => Object.hasOwn(PERSONAL_LISTS, name);
