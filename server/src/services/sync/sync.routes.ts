import type { Feature } from '../../lib/runtime/context';
import { announceChanges } from './changes.service';
import { changesSince, loadEpoch } from './sync.service';
import { giveRefreshTurns } from './turns.service';

export const sync: Feature = {
  routes: { 'GET /sync': (ctx, { actor, query }) => changesSince(ctx, actor, query) },
  start(ctx) {
    announceChanges(ctx);
    giveRefreshTurns(ctx.realtime.io, ctx.clock);
    return loadEpoch(ctx);
  },
};
