import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { clearableText, instant, role } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { asPreviewed, previewFields } from '../preview';
import { resendable } from '../resendable';
import { actionLogApi } from './action-log';
import { erasureApi } from './erasure';
import { helpDeskApi } from './help-desk';
import { participantImportApi } from './participant-import';
import { reviewersApi } from './reviewers';

export const invitationStatus = z.object({
  ...previewFields,
  registered: z.number(),
  signedIn: z.number(),
  /** Not signed in, and never invited. */
  uninvited: z.number(),
  /** Not signed in, and invited long enough ago for a reminder. */
  remindable: z.number(),
  /** Invitations that the mail server has not taken yet. */
  sending: z.number(),
  /** Why the mail server has not taken some of those, where it has said. */
  delayReason: z.string().nullable(),
  /** Not signed in, and their last invitation could not be delivered. */
  failed: z.number(),
  /** The first of those. `id` is what `/desk/people/:id` takes. */
  undelivered: z.array(
    z.object({ id: z.string(), email: z.string(), name: z.string().nullable(), reason: z.string() }),
  ),
  lastInvitedAt: instant.nullable(),
});
export type InvitationStatus = z.infer<typeof invitationStatus>;

export const invitationRequest = z.object({
  /** Also writes to people who were invited before. */
  remind: z.boolean().optional(),
  note: clearableText(TEXT_LIMITS.comment).optional(),
});
export type InvitationRequest = z.infer<typeof invitationRequest>;

export const participantsApi = {
  'GET /participants': {
    summary: 'Everyone who may sign in',
    access: 'organiser',
    response: z.array(z.object({ email: z.string(), role })),
  },
  'GET /invitations': {
    summary: 'Who has signed in, and who can be invited',
    access: 'organiser',
    response: invitationStatus,
  },
  'POST /invitations': {
    summary: 'Mail an invitation, which holds no token, to people who have not signed in',
    access: 'organiser',
    body: invitationRequest.extend({ ...resendable, ...asPreviewed }),
    response: z.object({ invited: z.number() }),
    status: 202,
  },
  ...actionLogApi,
  ...erasureApi,
  ...reviewersApi,
  ...participantImportApi,
  ...helpDeskApi,
} satisfies Endpoints;

export interface ParticipantsEvents {
  /** Goes to the organiser whose import is being saved. */
  'participants:progress': (progress: { done: number; total: number }) => void;
}
