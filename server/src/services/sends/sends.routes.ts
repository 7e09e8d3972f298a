import type { Feature } from '../../lib/runtime/context';
import { settleSend } from './settle.service';

export const sends: Feature = {
  routes: {
    'POST /sends/settle': async (ctx, { actor, body }) => ({
      arrived: await settleSend(ctx, actor, body.clientId),
    }),
  },
};
