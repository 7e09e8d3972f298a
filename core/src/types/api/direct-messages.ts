import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, requiredText } from '../fields';
import { DIRECT_MESSAGE_LIMITS } from '../limits/direct-messages';
import { resendable } from '../resendable';
import { personCard } from './people';

export const directMessage = z.object({
  id: z.string(),
  /** Counts a conversation's messages from 1, without gaps. */
  seq: z.number(),
  fromUserId: z.string(),
  toUserId: z.string(),
  text: z.string(),
  /** Null for the recipient. */
  clientId: z.string().nullable(),
  createdAt: instant,
});
export type DirectMessage = z.infer<typeof directMessage>;

export const conversation = z.object({ person: personCard, last: directMessage, unread: z.number() });
export type Conversation = z.infer<typeof conversation>;

const seq = z.int().min(1).max(1_000_000_000);

export const directMessagesApi = {
  'GET /conversations': {
    summary: 'My conversations, the latest first, each with its last message and its unread count',
    access: 'user',
    response: z.array(conversation),
  },
  'GET /direct-messages': {
    summary: 'My messages with one person, newest first; pass `next` as `cursor` for earlier ones',
    access: 'user',
    query: z.object({ withUserId: id, cursor: z.coerce.number().pipe(seq).optional() }),
    response: z.object({
      items: z.array(directMessage),
      next: z.string().nullable(),
      person: personCard,
      mayWrite: z.boolean(),
    }),
  },
  'POST /direct-messages': {
    summary: 'Write to a connection, or to someone with whom I have an accepted meeting',
    access: 'user',
    body: z.object({ toUserId: id, text: requiredText(DIRECT_MESSAGE_LIMITS.text), ...resendable }),
    response: directMessage,
    status: 201,
  },
  'POST /direct-messages/read': {
    summary: 'Mark a conversation as read up to the message with this `seq`; the other person is not told',
    access: 'user',
    body: z.object({ withUserId: id, upTo: seq }),
  },
} satisfies Endpoints;

export interface DirectMessagesEvents {
  /** To the devices of the sender and of the recipient. */
  'direct-message': (message: DirectMessage) => void;
  /** Fetch `GET /conversations` again. */
  'conversations:changed': () => void;
}
