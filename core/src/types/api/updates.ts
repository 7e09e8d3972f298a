import * as z from 'zod';
import { CONTENT_LIMITS } from '../limits/content';
import { audience, audienceInput } from '../audience';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { imageUrl, instant, instantInput, requiredText, text } from '../fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { resendable } from '../resendable';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { translatable, translated } from '../translation-fields';

export const announcement = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  imageUrl,
  pinned: z.boolean(),
  pushed: z.boolean(),
  publishedAt: instant,
  /** Waiting for `publishedAt`, and seen by organisers only. */
  scheduled: z.boolean(),
  mailed: z.boolean().optional(),
  ...audience,
  ...translated,
});
export type Announcement = z.infer<typeof announcement>;

const announcementFields = z.object({
  title: requiredText(TEXT_LIMITS.pageTitle),
  body: text(TEXT_LIMITS.pageBody),
  pinned: z.boolean(),
  pushed: z.boolean(),
  /** A time to come schedules it. `null`, or a past time, publishes it now. */
  publishedAt: instantInput.nullable(),
  /** Also sends it by mail to everyone whom it is for, once at most. */
  mailed: z.boolean(),
  ...audienceInput,
  ...translatable(TRANSLATED_FIELDS.announcement),
});

export const announcementPatch = announcementFields.partial();
export type AnnouncementPatch = z.infer<typeof announcementPatch>;

export const announcementInput = announcementPatch.required({ title: true }).extend(resendable);
export type AnnouncementInput = z.infer<typeof announcementInput>;

const upload = { maxBytes: SIZE_LIMITS.imageBytes };
const create = { access: 'organiser', body: announcementInput, response: announcement, status: 201 } as const;

export const updatesApi = {
  'GET /announcements': {
    summary: 'Published announcements: pinned first, then newest',
    access: 'user',
    query: z.object({
      limit: z.coerce.number<number>().int().min(1).max(200).default(CONTENT_LIMITS.savedAnnouncements),
      offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0),
    }),
    response: z.array(announcement),
  },
  'GET /announcements/scheduled': {
    summary: 'Announcements that wait for their time, soonest first',
    access: 'organiser',
    response: z.array(announcement),
  },
  'GET /announcements/:id': { summary: 'One announcement', access: 'user', response: announcement },
  'POST /announcements': { summary: 'Publish or schedule an announcement', ...create },
  'POST /announcements/with-image': { summary: 'The same, with its image in one step', ...create, upload },
  'PATCH /announcements/:id': {
    summary: 'Change an announcement; it is pushed once at most',
    access: 'organiser',
    body: announcementPatch.extend(editBase),
    response: announcement,
  },
  'DELETE /announcements/:id': { summary: 'Delete an announcement', access: 'organiser' },
  'PUT /announcements/:id/image': {
    summary: 'Replace its image',
    access: 'organiser',
    upload,
    response: announcement,
  },
  'DELETE /announcements/:id/image': {
    summary: 'Remove its image',
    access: 'organiser',
    response: announcement,
  },
} satisfies Endpoints;

export interface UpdatesEvents {
  'announcement:new': (event: Announcement & { rev: number }) => void;
}

export interface UpdatesCollections {
  announcements: Announcement;
}
