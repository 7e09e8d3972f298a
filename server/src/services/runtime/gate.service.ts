import { needsToken, requireAccess } from '../../guards/access';
import { requireKeyAccess } from '../../guards/api-key';
import { workKindOf } from '../../guards/fair-share';
import type { Context } from '../../lib/runtime/context';
import { hashSecret } from '../../lib/crypto/ids';
import type { Gate } from '../../lib/http/mount-endpoints';
import { authenticate, reauthenticate } from '../account/authenticate.service';
import { personLimits } from '../account/limits.service';
import { claimMemory, inTurn } from '../account/shares.service';
import { viewingAs } from '../../guards/view-as';
import { authenticateKey, isApiKey, noteKeyUse } from '../sources/api-keys.service';

/** Lets requests in by their token, the contract's access and the caller's limits. */
export const gateOf = (ctx: Context): Gate => ({
  async admit(method, endpoint, token, viewAs) {
    if (!needsToken(endpoint.access)) return null;
    if (isApiKey(token)) {
      const key = requireKeyAccess(endpoint, await authenticateKey(ctx, hashSecret(token)));
      await noteKeyUse(ctx, key);
      return key;
    }
    const actor = requireAccess('user', await authenticate(ctx, token));
    if (method === 'GET') personLimits(ctx).requireRead(actor, endpoint, ctx.clock.now());
    else personLimits(ctx).requireAction(actor, ctx.clock.now());
    return requireAccess(endpoint.access, viewAs === undefined ? actor : viewingAs(actor, method, viewAs));
  },
  readmit: async (endpoint, actor) =>
    actor.automated
      ? requireKeyAccess(endpoint, await authenticateKey(ctx, actor.tokenHash))
      : requireAccess(endpoint.access, await reauthenticate(ctx, actor)),
  inTurn: (endpoint, actor, work) => inTurn(ctx, actor, workKindOf(endpoint), work),
  nextPiece: (actor) => inTurn(ctx, actor, 'uploadPiece', async () => undefined),
  claimMemory: (actor, kind, evict) => claimMemory(ctx, actor, kind, evict),
});
