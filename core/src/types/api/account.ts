import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { clearableText, email, imageUrl, instant, requiredText, role, secret } from '../fields';
import { SIGN_IN, SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { signInApi } from './sign-in';
import { problem } from '../messages/problem';
import { profileDetails, profileDetailsInput } from '../profile-details';

/** The caller's own profile. Nobody else sees its `email` or `pushAlias`. */
export const me = z.object({
  id: z.string(),
  email: z.string(),
  role,
  doorVolunteer: z.boolean(),
  displayName: z.string(),
  title: z.string().nullable(),
  organisation: z.string().nullable(),
  bio: z.string().nullable(),
  ...profileDetails.shape,
  photoUrl: imageUrl,
  directoryVisible: z.boolean(),
  pushEnabled: z.boolean(),
  meetingsEnabled: z.boolean(),
  shareContact: z.boolean(),
  pushAlias: z.string(),
  /** The BCP 47 tag for mail and pushes. With `null`, they are in the forum's first language. */
  locale: z.string().nullable(),
  profileComplete: z.boolean(),
  conductAccepted: z.boolean(),
  createdAt: instant,
});
export type Me = z.infer<typeof me>;

/** A BCP 47 tag, such as `fr` or `en-US`. Its language need not be one that is offered. */
const localeTag = z
  .string()
  .max(64)
  .regex(/^[a-z]{2,3}(-[a-z\d]{1,8})*$/i);

export const profilePatch = z
  .object({
    displayName: requiredText(TEXT_LIMITS.name),
    title: clearableText(TEXT_LIMITS.jobTitle),
    organisation: clearableText(TEXT_LIMITS.organisation),
    bio: clearableText(TEXT_LIMITS.bio),
    ...profileDetailsInput,
    directoryVisible: z.boolean(),
    pushEnabled: z.boolean(),
    meetingsEnabled: z.boolean(),
    shareContact: z.boolean(),
    locale: localeTag.nullable(),
    conductAccepted: z.literal(true, problem('validation.acceptConduct')),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatch>;

export const signInCode = z
  .string()
  .max(40)
  .overwrite((value) => value.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`),
    problem('validation.codeDigits', { digits: SIGN_IN.codeDigits }),
  );

export const signInProof = z.union(
  [z.object({ token: secret }), z.object({ email, code: signInCode })],
  problem('validation.tokenOrCode'),
);
export type SignInProof = z.infer<typeof signInProof>;

export const signedIn = z.object({ accessToken: z.string(), user: me, firstSignIn: z.boolean() });
export type SignedIn = z.infer<typeof signedIn>;

export const accountApi = {
  'POST /auth/link': {
    summary: 'Mail a one-time link and code',
    access: 'public',
    body: z.object({ email }),
    response: z.object({ mailGoesToTerminal: z.boolean() }),
    status: 202,
  },
  'POST /auth/verify': {
    summary: 'Spend a link or code for an access token',
    access: 'link',
    body: signInProof,
    response: signedIn,
  },
  ...signInApi,
  'PUT /auth/cookie': {
    summary: 'Set the two cookies with which a browser can restore this sign-in',
    access: 'user',
  },
  'POST /auth/restore': {
    summary: 'Get back the token that those cookies hold; 400 `no_sign_in` if it has ended',
    access: 'link',
    response: signedIn,
  },
  'POST /auth/sign-out': {
    summary: 'Revoke this token, or all of mine',
    access: 'user',
    body: z.object({ everywhere: z.boolean().optional() }),
  },
  'GET /me': { summary: 'My profile', access: 'user', response: me },
  'PATCH /me': {
    summary: 'Change my profile; a save with displayName completes set-up',
    access: 'user',
    body: profilePatch.extend(editBase),
    response: me,
  },
  'PUT /me/photo': {
    summary: 'Replace my photo',
    access: 'user',
    upload: { maxBytes: SIZE_LIMITS.imageBytes },
    response: me,
  },
  'DELETE /me/photo': { summary: 'Remove my photo', access: 'user', response: me },
} satisfies Endpoints;

export interface AccountEvents {
  /** The profile or role changed, perhaps on another device. */
  'me:changed': () => void;
}
