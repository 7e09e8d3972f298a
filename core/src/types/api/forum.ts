import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, date, email, imageUrl, instant, requiredText, secret } from '../fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { asPreviewed, previewFields } from '../preview';
import { signedIn } from './account';
import { forumLocales, translatable, translated } from '../translation-fields';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { problem } from '../messages/problem';
import { PROFILE_LIMITS } from '../limits/profiles';
import { interestName } from '../profile-details';

function isTimeZone(name: string): boolean {
  try {
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const forum = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  meetingPoints: z.array(z.string()),
  /** What people can choose from for their profiles. */
  interests: z.array(z.string()),
  agendaPublished: z.boolean(),
  logoUrl: imageUrl,
  accentColor: z.string(),
  contactEmail: z.string().nullable(),
  codeOfConduct: z.string().nullable(),
  /** The first is the language of the plain fields. */
  locales: z.array(z.string()),
  ...translated,
});
export type Forum = z.infer<typeof forum>;

const forumBasics = z.object({
  name: requiredText(TEXT_LIMITS.name),
  timezone: z.string().max(64).refine(isTimeZone, problem('validation.timeZone')),
  startDate: date,
  endDate: date,
});

export const forumSetup = forumBasics.extend({ organiserEmail: email });
export type ForumSetup = z.infer<typeof forumSetup>;

export const forumPatch = forumBasics
  .extend({
    meetingPoints: z.array(requiredText(TEXT_LIMITS.meetingPoint)).max(SIZE_LIMITS.meetingPoints),
    interests: z.array(interestName).max(PROFILE_LIMITS.forumInterests),
    agendaPublished: z.boolean(),
    accentColor: z.string().regex(/^#[0-9a-f]{6}$/i, problem('validation.colour')),
    contactEmail: email.nullable(),
    codeOfConduct: clearableText(TEXT_LIMITS.pageBody),
    locales: forumLocales,
    ...translatable(TRANSLATED_FIELDS.forum),
  })
  .partial();
export type ForumPatch = z.infer<typeof forumPatch>;

/** What other dates or another zone would call off. Organisers learn when a meeting is, and not whose. */
export const datesPreview = z.object({
  ...previewFields,
  meetings: z.array(z.object({ start: instant, accepted: z.boolean() })),
});
export type DatesPreview = z.infer<typeof datesPreview>;

/** What the app needs before anyone signs in. */
export const appConfig = z.object({
  /** `null` until the forum is set up. */
  forum: forum
    .pick({
      name: true,
      timezone: true,
      startDate: true,
      endDate: true,
      logoUrl: true,
      accentColor: true,
      contactEmail: true,
    })
    .nullable(),
  publicUrl: z.string(),
  mailGoesToTerminal: z.boolean(),
  oneSignalAppId: z.string().nullable(),
  bugsnagApiKey: z.string().nullable(),
  version: z.string(),
});
export type AppConfig = z.infer<typeof appConfig>;

export const forumApi = {
  'GET /config': { summary: 'What the app shows before sign-in', access: 'public', response: appConfig },
  'GET /openapi.json': {
    summary: 'This API as an OpenAPI document',
    access: 'public',
    response: z.looseObject({}),
  },
  'POST /setup': {
    summary: 'Create the forum from the one-time set-up link, and sign its organiser in',
    access: 'link',
    body: forumSetup.extend({ token: secret }),
    response: signedIn,
    status: 201,
  },
  'GET /forum': { summary: 'The forum', access: 'user', response: forum },
  'PATCH /forum': {
    summary: 'Change the forum',
    access: 'organiser',
    body: forumPatch.extend({ ...editBase, ...asPreviewed }),
    response: forum,
  },
  'POST /forum/preview': {
    summary: 'The meetings and requests that other dates or another zone would call off',
    access: 'organiser',
    body: forumBasics.omit({ name: true }).partial(),
    response: datesPreview,
  },
  'PUT /forum/logo': {
    summary: 'Replace the logo',
    access: 'organiser',
    upload: { maxBytes: SIZE_LIMITS.imageBytes },
    response: forum,
  },
  'DELETE /forum/logo': { summary: 'Remove the logo', access: 'organiser', response: forum },
  'GET /images/:id': {
    summary: 'An uploaded image, by its secret address',
    access: 'link',
    file: 'image/webp',
  },
} satisfies Endpoints;
