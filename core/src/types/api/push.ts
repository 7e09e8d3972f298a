import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { requiredText } from '../fields';
import { PUSH_LIMITS } from '../limits/push';
import { problem } from '../messages/problem';

const base64url = (length: number): z.ZodString =>
  z.string().regex(new RegExp(`^[\\w-]{${length}}={0,2}$`), problem('validation.pushKey'));

export const pushDevice = z.discriminatedUnion('channel', [
  /** OneSignal keeps the device's token; this only says that pushes reach it. */
  z.object({ channel: z.literal('native') }),
  z.object({
    channel: z.literal('web'),
    endpoint: requiredText(PUSH_LIMITS.endpoint),
    keys: z.object({ p256dh: base64url(87), auth: base64url(22) }),
  }),
]);
export type PushDevice = z.infer<typeof pushDevice>;

export const pushApi = {
  'GET /push/key': {
    summary: 'The public key with which a browser subscribes to Web Push',
    access: 'user',
    response: z.object({ publicKey: z.string() }),
  },
  'PUT /push/device': {
    summary: 'Say that this device takes pushes, until its token ends',
    access: 'user',
    body: pushDevice,
  },
  'DELETE /push/device': { summary: 'Say that this device takes no pushes', access: 'user' },
} satisfies Endpoints;
