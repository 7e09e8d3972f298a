import * as z from 'zod';
import { OBJECTIONS } from '../admission';
import type { Endpoints } from '../endpoint';
import { id, instant, instantInput, requiredText } from '../fields';
import { DOOR_LIMITS } from '../limits/check-in';
import { groupBadge } from './groups';

const ids = z.array(z.string());
const objection = z.enum(OBJECTIONS);

/** All that a door's phone knows of a person. It has no address. */
const doorPerson = z.object({
  /** The help desk's id. */
  id: z.string(),
  name: z.string().nullable(),
  organisation: z.string().nullable(),
  suspended: z.boolean().optional(),
  /** Only groups that are marked as a badge. */
  groupIds: ids.optional(),
});
export type DoorPerson = z.infer<typeof doorPerson>;

/** The codes are shortened hashes, so the list cannot be used to forge a badge or to open a profile. */
const listedPerson = doorPerson.extend({ codes: ids, endedCodes: ids.optional() });
export type ListedPerson = z.infer<typeof listedPerson>;

const listPart = z.object({ index: z.number(), tag: z.string(), people: z.array(listedPerson) });
export type ListPart = z.infer<typeof listPart>;

/** A session's door. It has no title, because its volunteer may not be allowed to see the session. */
const door = z.object({
  sessionId: z.string(),
  roomId: z.string().nullable(),
  start: instant,
  end: instant,
  /** It has an audience or a capacity. */
  restricted: z.boolean(),
});
export type Door = z.infer<typeof door>;

const sentRule = z.object({
  cancelled: z.boolean(),
  hosts: ids,
  audience: ids.nullable(),
  seats: z.object({ capacity: z.number(), seated: ids, waiting: ids }).nullable(),
});
export type SentRule = z.infer<typeof sentRule>;

/** Left out or `null`, it means the forum's entrance. */
const sessionId = id.nullable().default(null);

const doorCheck = z.object({
  person: doorPerson.nullable(),
  /** `null` means that the person may go in. */
  refusal: z.enum([...OBJECTIONS, 'unknown', 'replaced']).nullable(),
  /** When they last went through this door. */
  earlierAt: instant.nullable(),
});
export type DoorCheck = z.infer<typeof doorCheck>;

const scanInput = z.object({
  personId: id,
  sessionId,
  at: instantInput.optional(),
  undone: z.boolean().default(false),
});
export type ScanInput = z.infer<typeof scanInput>;

const storedScan = z.object({
  objection: objection.nullable(),
  /** When the person last went through this door by another scan. */
  earlierAt: instant.nullable(),
});
export type StoredScan = z.infer<typeof storedScan>;

const badgeFace = z.object({
  id: z.string(),
  name: z.string().nullable(),
  /** For someone without a name: their address, partly hidden, so that the desk knows whose badge it is. */
  hint: z.string().nullable(),
  organisation: z.string().nullable(),
  groups: z.array(groupBadge),
  printed: z.boolean(),
});
export type BadgeFace = z.infer<typeof badgeFace>;

export const attendance = z.object({
  arrived: z.number(),
  today: z.number(),
  expected: z.number(),
  /** The sessions that run now or are about to. */
  rooms: z.array(
    z.object({
      sessionId: z.string(),
      title: z.string(),
      room: z.string().nullable(),
      admitted: z.number(),
      capacity: z.number().nullable(),
    }),
  ),
});
export type Attendance = z.infer<typeof attendance>;

export const checkInApi = {
  'POST /door/list': {
    summary: 'The people to check against offline: the parts of the list whose tags differ from those sent',
    access: 'desk',
    costly: true,
    body: z.object({ tags: z.array(z.string().max(64)).max(DOOR_LIMITS.listParts).default([]) }),
    response: z.object({ groups: z.array(groupBadge), parts: z.array(listPart) }),
  },
  'GET /door/sessions': {
    summary: 'The doors of running and coming sessions',
    access: 'desk',
    response: z.array(door),
  },
  'GET /door/sessions/:id': {
    summary: "Who may pass a session's door",
    access: 'desk',
    costly: true,
    response: sentRule,
  },
  'GET /door/present': {
    summary: 'Who last went through a door when. With `since`, only changes: `at` is null after an undo',
    access: 'desk',
    costly: true,
    query: z.object({ sessionId: id.optional(), since: z.coerce.number().int().min(0).optional() }),
    response: z.object({
      cursor: z.number(),
      people: z.array(z.object({ id: z.string(), at: instant.nullable() })),
    }),
  },
  'POST /door/check': {
    summary: "Whether a person, or the holder of a badge's or ticket's code, may go in. It records nothing",
    access: 'desk',
    body: z.object({ code: requiredText(DOOR_LIMITS.code).optional(), personId: id.optional(), sessionId }),
    response: doorCheck,
  },
  'PUT /door/scans/:id': {
    summary: 'Record that a person went in, or undo that for good. The caller makes up `:id`',
    access: 'desk',
    body: scanInput,
    response: storedScan,
  },
  'GET /printed-badges': {
    summary: "What everyone's badges show, or a group's, or one person's. Door volunteers name one person",
    access: 'desk',
    costly: true,
    query: z.object({ groupId: id.optional(), personId: id.optional() }),
    response: z.array(badgeFace),
  },
  'POST /printed-badges': {
    summary: 'The links to print as QR codes. `replace` ends earlier prints. Door volunteers name one person',
    access: 'desk',
    body: z.object({
      personIds: z.array(id).min(1).max(DOOR_LIMITS.printedAtOnce),
      replace: z.boolean().default(false),
    }),
    response: z.array(badgeFace.extend({ link: z.string() })),
  },
} satisfies Endpoints;
