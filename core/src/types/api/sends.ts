import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id } from '../fields';

export const sendsApi = {
  'POST /sends/settle': {
    summary: 'Whether my send with this `clientId` arrived; if it has not, it is refused from now on',
    access: 'user',
    body: z.object({ clientId: id }),
    response: z.object({ arrived: z.boolean() }),
  },
} satisfies Endpoints;
