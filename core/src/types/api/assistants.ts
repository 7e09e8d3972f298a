import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { email, id, instant } from '../fields';
import { meeting, type MeetingNews } from './meetings';

/** One person's leave for another to arrange their meetings. It names whichever of the two is the other. */
export const assistance = z.object({
  id: z.string(),
  /** `null` until that person first signs in. */
  userId: z.string().nullable(),
  name: z.string().nullable(),
  namedBy: z.enum(['person', 'organiser']),
  createdAt: instant,
});
export type Assistance = z.infer<typeof assistance>;

export const deskAssistance = assistance.extend({ email: z.string() });
export type DeskAssistance = z.infer<typeof deskAssistance>;

export const assistantByEmail = z.object({ email });

export const assistedDay = z.object({
  name: z.string(),
  /** Without their notes. */
  meetings: z.array(meeting),
  /** The rest of the person's day, earliest first. A session that the assistant may not see is only `busy`. */
  entries: z.array(
    z.object({
      kind: z.enum(['speaking', 'seat', 'starred', 'busy', 'unavailable']),
      sessionId: z.string().nullable(),
      start: instant,
      end: instant,
    }),
  ),
});
export type AssistedDay = z.infer<typeof assistedDay>;

/** An assistant acts through the meetings' own endpoints, with `forUserId`. */
export const assistantsApi = {
  'GET /assistants': {
    summary: 'My assistants, and the people whom I assist',
    access: 'user',
    response: z.object({ assistants: z.array(assistance), assisting: z.array(assistance) }),
  },
  'POST /assistants': {
    summary: 'Name an assistant; the same person again adds nothing',
    access: 'user',
    body: z.object({ userId: id }),
    response: assistance,
    status: 201,
  },
  'DELETE /assistants/:id': { summary: 'Revoke an assistant, or stop being one', access: 'owner' },
  'GET /assisting/:userId': {
    summary: 'The meetings and day of someone whom I assist',
    access: 'owner',
    costly: true,
    response: assistedDay,
  },
  'GET /desk/people/:id/assistants': {
    summary: "A person's assistants",
    access: 'organiser',
    response: z.array(deskAssistance),
  },
  'POST /desk/people/:id/assistants': {
    summary: 'Name an assistant for a person, who is told by mail',
    access: 'organiser',
    body: assistantByEmail,
    response: deskAssistance,
    status: 201,
  },
  'DELETE /desk/assistants/:id': { summary: "Revoke someone's assistant", access: 'organiser' },
} satisfies Endpoints;

export interface AssistantsEvents {
  /** To both people, when an assistant is named or revoked. */
  'assistants:changed': () => void;
  /** To a person's assistants, when that person's meetings or unavailable times change. */
  'assisting:changed': (event: { userId: string; news: MeetingNews | null }) => void;
}
