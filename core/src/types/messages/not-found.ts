import type { PlainKey } from './phrase';

/** The sentence of a 404 for each kind of thing. */
export const NOT_FOUND = {
  address: 'notFound.address',
  person: 'notFound.person',
  message: 'notFound.message',
  session: 'notFound.session',
  'session type': 'notFound.sessionType',
  delay: 'notFound.delay',
  request: 'notFound.request',
  'earlier import': 'notFound.earlierImport',
  source: 'notFound.source',
  'API key': 'notFound.apiKey',
  page: 'notFound.page',
  image: 'notFound.image',
  'stage link': 'notFound.stageLink',
  assignment: 'notFound.assignment',
  calendar: 'notFound.calendar',
  meeting: 'notFound.meeting',
  'meeting area': 'areaRefusal.noArea',
  time: 'areaRefusal.noTime',
  assistant: 'assistantNews.notFound',
  partner: 'notFound.partner',
  lead: 'notFound.lead',
  poll: 'notFound.poll',
  bookmark: 'notFound.bookmark',
  group: 'notFound.group',
  room: 'notFound.room',
  floor: 'notFound.floor',
  speaker: 'notFound.speaker',
  file: 'notFound.file',
  question: 'notFound.question',
  'sign-in': 'notFound.signIn',
  announcement: 'notFound.announcement',
} satisfies Record<string, PlainKey>;

export type Findable = keyof typeof NOT_FOUND;
