import * as z from 'zod';
import { AGENDA_LIMITS, SESSION_TYPES } from '../limits/agenda';
import { audience, audienceInput } from '../audience';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, email, id, imageUrl, instant, instantInput, requiredText, text } from '../fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { resendable } from '../resendable';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { translatable, translated } from '../translation-fields';
import type { Translatable } from '../translations';
import { MATERIAL_LIMITS } from '../limits/materials';
import { linkInput, type Materials, materials } from './materials';

export { SESSION_TYPES };
export const sessionType = z.enum(SESSION_TYPES);
export type SessionType = z.infer<typeof sessionType>;

export const sessionStatus = z.enum(['scheduled', 'live', 'ended', 'cancelled']);
export type SessionStatus = z.infer<typeof sessionStatus>;

/** One edit: the version that it made, and what the edited fields held before. Long values are only marked. */
export const sessionEdit = z.object({
  at: instant,
  was: z
    .object({
      title: z.string(),
      type: sessionType,
      typeName: z.string().nullable(),
      track: z.string().nullable(),
      roomName: z.string().nullable(),
      start: instant,
      end: instant,
      liveEnabled: z.boolean(),
      cancelled: z.boolean(),
      speakers: z.literal(true),
      description: z.literal(true),
    })
    .partial(),
});
export type SessionEdit = z.infer<typeof sessionEdit>;

/** A session as devices keep it: no long text, and nothing that follows the clock. */
export const sessionRow = z.object({
  id: z.string(),
  title: z.string(),
  type: sessionType,
  /** One of the organisers' own types, and its name. `type` is then what that is based on. */
  ownTypeId: z.string().nullish(),
  typeName: z.string().optional(),
  track: z.string().nullable(),
  roomId: z.string().nullable(),
  start: instant,
  end: instant,
  speakerIds: z.array(z.string()),
  /** Those of `speakerIds` who chair the session. */
  chairIds: z.array(z.string()).optional(),
  liveEnabled: z.boolean(),
  cancelled: z.boolean(),
  /** The number of seats. Only a session that has one takes reservations. */
  capacity: z.number().nullish(),
  bookingOpensAt: instant.nullish(),
  ...audience,
  /** The groups in whose My day it is. */
  plannedGroupIds: audience.groupIds,
  updatedAt: instant,
  /** Oldest first; left out while there are none. */
  edits: z.array(sessionEdit).optional(),
  ...translated,
});
export type SessionRow = z.infer<typeof sessionRow>;

export const room = z.object({
  id: z.string(),
  name: z.string(),
  floorId: z.string().nullable(),
  x: z.number().nullable(),
  y: z.number().nullable(),
  ...translated,
});
export type Room = z.infer<typeof room>;

export const speaker = z.object({
  id: z.string(),
  name: z.string(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  photoUrl: imageUrl,
  /** The linked participant, once they have signed in. */
  userId: z.string().nullable(),
  ...translated,
});
export type Speaker = z.infer<typeof speaker>;

const listedSession = sessionRow.extend({ status: sessionStatus });
export const session = listedSession.extend({ description: z.string(), ...materials.shape });
export type Session = z.infer<typeof session>;

/** The organiser's own entries, without what the linked person's profile lays over them. */
export const speakerRecord = speaker.extend({ bio: z.string(), email: z.string().nullable() });
export type SpeakerRecord = z.infer<typeof speakerRecord>;

export const bookmark = z.object({
  userId: z.string(),
  sessionId: z.string(),
  createdAt: instant,
  seenVersion: instant,
});
export type Bookmark = z.infer<typeof bookmark>;

/** A session that was deleted while this person had it bookmarked. */
export const lostBookmark = z.object({ sessionId: z.string(), title: z.string(), start: instant });
export type LostBookmark = z.infer<typeof lostBookmark>;

export const sessionPatch = z
  .object({
    title: requiredText(TEXT_LIMITS.sessionTitle),
    description: text(TEXT_LIMITS.sessionDescription),
    type: sessionType,
    /** It sets `type` too. */
    ownTypeId: id.nullable(),
    track: clearableText(TEXT_LIMITS.track),
    roomId: id.nullable(),
    start: instantInput,
    end: instantInput,
    speakerIds: z.array(id).max(AGENDA_LIMITS.speakersPerSession),
    /** Any who are not in `speakerIds` are added there. */
    chairIds: z.array(id).max(AGENDA_LIMITS.speakersPerSession),
    /** Replaces all links. */
    links: z.array(linkInput).max(MATERIAL_LIMITS.linksPerSession),
    liveEnabled: z.boolean(),
    cancelled: z.boolean(),
    capacity: z.int().min(1).max(AGENDA_LIMITS.capacity).nullable(),
    bookingOpensAt: instantInput.nullable(),
    ...audienceInput,
    plannedGroupIds: audienceInput.groupIds,
    /** Another way to say `cancelled`. The other statuses follow the clock. */
    status: sessionStatus,
    ...translatable(TRANSLATED_FIELDS.session),
  })
  .partial();
export type SessionPatch = z.output<typeof sessionPatch>;

const sessionInput = sessionPatch.required({ title: true, type: true, start: true, end: true });

const fraction = z.number().min(0).max(1).nullable();
const roomPatch = z
  .object({ name: requiredText(TEXT_LIMITS.roomName), floorId: id.nullable(), x: fraction, y: fraction })
  .extend(translatable(TRANSLATED_FIELDS.room))
  .partial();
export const roomInput = roomPatch.required({ name: true });

export const speakerPatch = z
  .object({
    name: requiredText(TEXT_LIMITS.name),
    title: clearableText(TEXT_LIMITS.jobTitle),
    organisation: clearableText(TEXT_LIMITS.organisation),
    bio: text(TEXT_LIMITS.speakerBio),
    email: email.nullable(),
    ...translatable(TRANSLATED_FIELDS.speaker),
  })
  .partial();
export const speakerInput = speakerPatch.required({ name: true });

export const agendaApi = {
  'GET /sessions': {
    summary: 'Every session, cancelled ones included, without descriptions',
    access: 'user',
    costly: true,
    response: z.array(listedSession),
  },
  'GET /sessions/:id': {
    summary: 'One session, with its description, links and files',
    access: 'user',
    response: session,
  },
  'POST /sessions': {
    summary: 'Add a session',
    access: 'organiser',
    body: sessionInput.extend(resendable),
    response: session,
    status: 201,
  },
  'PATCH /sessions/:id': {
    summary: 'Change, cancel or restore a session',
    access: 'organiser',
    body: sessionPatch.extend(editBase),
    response: session,
  },
  'DELETE /sessions/:id': { summary: 'Delete a session, and tell its bookmarkers', access: 'organiser' },

  'GET /rooms': { summary: 'Every room', access: 'user', response: z.array(room) },
  'POST /rooms': {
    summary: 'Add a room',
    access: 'organiser',
    body: roomInput.extend(resendable),
    response: room,
    status: 201,
  },
  'PATCH /rooms/:id': {
    summary: 'Rename a room, or place it on a floor',
    access: 'organiser',
    body: roomPatch.extend(editBase),
    response: room,
  },
  'DELETE /rooms/:id': { summary: 'Delete a room that no session uses', access: 'organiser' },

  'GET /speakers': {
    summary: 'Every speaker, without bios',
    access: 'user',
    costly: true,
    response: z.array(speaker),
  },
  'GET /speakers/:id': {
    summary: 'One speaker, with the bio',
    access: 'user',
    response: speaker.extend({ bio: z.string() }),
  },
  'GET /speakers/:id/record': {
    summary: 'A speaker as organisers entered them, with the linked address',
    access: 'organiser',
    response: speakerRecord,
  },
  'POST /speakers': {
    summary: 'Add a speaker. With `unlisted`, only organisers see them until they are in a session',
    access: 'organiser',
    body: speakerInput.extend({ unlisted: z.boolean().optional(), ...resendable }),
    response: speakerRecord,
    status: 201,
  },
  'PATCH /speakers/:id': {
    summary: "Change a speaker, or link them to a participant's address",
    access: 'organiser',
    body: speakerPatch.extend(editBase),
    response: speakerRecord,
  },
  'DELETE /speakers/:id': {
    summary: 'Delete a speaker, and take them off their sessions',
    access: 'organiser',
  },
  'PUT /speakers/:id/photo': {
    summary: "Replace a speaker's photo",
    access: 'organiser',
    upload: { maxBytes: SIZE_LIMITS.imageBytes },
    response: speakerRecord,
  },
  'DELETE /speakers/:id/photo': {
    summary: "Remove a speaker's photo",
    access: 'organiser',
    response: speakerRecord,
  },

  'GET /bookmarks': { summary: 'My bookmarks', access: 'user', response: z.array(bookmark) },
  'PUT /bookmarks/:sessionId': {
    summary: 'Bookmark a session; `seenVersion` is the `updatedAt` that the user saw',
    access: 'user',
    body: z.object({ seenVersion: instantInput.optional() }),
    response: bookmark,
  },
  'PATCH /bookmarks/:sessionId': {
    summary: 'Note that I have seen a bookmarked session; it never adds a bookmark',
    access: 'user',
    body: z.object({ seenVersion: instantInput }),
    response: bookmark,
  },
  'DELETE /bookmarks/:sessionId': { summary: 'Remove a bookmark', access: 'user' },
  'GET /lost-bookmarks': {
    summary: 'Sessions that were deleted while I had them bookmarked',
    access: 'user',
    response: z.array(lostBookmark),
  },
  'DELETE /lost-bookmarks': { summary: 'Dismiss the list of deleted sessions', access: 'user' },
} satisfies Endpoints;

export interface AgendaEvents {
  /** The sessions that this user may see have changed. Refresh every list at a random moment within `spreadMs`. */
  'view:changed': (event: { spreadMs: number }) => void;
  'session:changed': (event: { rev: number; sessions: SessionRow[]; removed: string[] }) => void;
  /** One of this person's devices changed a bookmark; `null` means that it is gone. */
  'bookmark:changed': (event: { sessionId: string; bookmark: Bookmark | null }) => void;
}

export interface AgendaCollections {
  sessions: SessionRow;
  rooms: Room;
  speakers: Speaker;
  sessionTexts: { id: string; description: string } & Partial<Materials> & Translatable;
  speakerTexts: { id: string; bio: string } & Translatable;
}
