import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { email, instant } from '../fields';

/** A one-time link and code that the help desk or a signed-in device shows. */
export const shownSignIn = z.object({
  /** For `GET /auth/codes/:id`. It signs nobody in. */
  id: z.string(),
  link: z.string(),
  code: z.string(),
  expiresAt: instant,
});
export type ShownSignIn = z.infer<typeof shownSignIn>;

/** `out_of_tries` closes the code and leaves the link. `ended` means expired, replaced or revoked. */
export const shownSignInState = z.enum(['waiting', 'used', 'out_of_tries', 'ended']);
export type ShownSignInState = z.infer<typeof shownSignInState>;

/** `delayed`: the mail server did not take it, and it will be tried again. `sent`: none is waiting. */
export const signInMailState = z.enum(['queued', 'delayed', 'failed', 'sent']);
export type SignInMailState = z.infer<typeof signInMailState>;

export const signInApi = {
  'POST /auth/link/status': {
    summary: 'What became of the last sign-in mail to an address; changes nothing',
    access: 'public',
    body: z.object({ email }),
    response: z.object({ state: signInMailState }),
  },
  'POST /auth/codes': {
    summary: 'A one-time link and code that sign in another device of mine',
    access: 'user',
    response: shownSignIn,
    status: 201,
  },
  'GET /auth/codes/:id': {
    summary: 'Whether a sign-in that I or the help desk showed has been used',
    access: 'user',
    response: z.object({ state: shownSignInState }),
  },
} satisfies Endpoints;
