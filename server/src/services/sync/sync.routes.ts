import type { Feature } from '../../lib/runtime/context';
import { announceChanges } from './changes.service';
import { refresh } from './refresh.service';
import { changesSince, loadEpoch } from './sync.service';

export const sync: Feature = {
  routes: {
    'GET /sync': (ctx, { actor, query }) => changesSince(ctx, actor, query),
    'GET /refresh': (ctx, { actor, query }) => refresh(ctx, actor, query),
  },
  start(ctx) {
    announceChanges(ctx);
    return loadEpoch(ctx);
  },
};
