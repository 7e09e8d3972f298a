import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { instant, requiredText } from '../fields';
import { TEXT_LIMITS } from '../limits/common';

export const erasureStatus = z.object({
  registered: z.number(),
  accounts: z.number(),
  forumOver: z.boolean(),
  /** Until when the caller's sign-in is recent enough. */
  freshUntil: instant,
});
export type ErasureStatus = z.infer<typeof erasureStatus>;

export const erasureRequest = z.object({
  /** The forum's name, typed out as a confirmation. */
  forumName: requiredText(TEXT_LIMITS.name),
  /** Keeps the names, photos and bios that the programme published. */
  keepSpeakers: z.boolean().optional(),
});
export type ErasureRequest = z.infer<typeof erasureRequest>;

export const erasureApi = {
  'GET /erasure': {
    summary: 'What erasing would remove, and whether it may start',
    access: 'organiser',
    response: erasureStatus,
  },
  'POST /erasure': {
    summary: 'Erase all personal data after the forum; needs a fresh sign-in',
    access: 'organiser',
    body: erasureRequest,
  },
} satisfies Endpoints;
