import { needsToken, requireAccess } from '../../guards/access';
import type { Context } from '../../lib/context';
import type { Gate } from '../../lib/http/mount-endpoints';
import { authenticate, reauthenticate } from '../account/authenticate.service';
import { personLimits } from '../account/limits.service';

/** Lets requests in by their token, the contract's access and the caller's limits. */
export const gateOf = (ctx: Context): Gate => ({
  async admit(method, endpoint, token) {
    if (!needsToken(endpoint.access)) return null;
    const actor = requireAccess('user', await authenticate(ctx, token));
    if (method === 'GET') personLimits(ctx).requireRead(actor, endpoint, ctx.clock.now());
    else personLimits(ctx).requireAction(actor, ctx.clock.now());
    return requireAccess(endpoint.access, actor);
  },
  readmit: async ({ access }, actor) => requireAccess(access, await reauthenticate(ctx, actor)),
});
