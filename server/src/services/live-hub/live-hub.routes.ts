import { signalsLost } from '../../lib/realtime/bus';
import type { Feature } from '../../lib/runtime/context';
import { getDesk, getQueue } from './moderation.service';
import { changeRoom, followRooms, joinRoom, leaveRooms } from './channels.service';
import { getMyLive, getSnapshot } from './snapshots.service';
import { createStageLink, listStageLinks, revokeStageLink } from './stage-links.service';
import { QUEUE_ROOM, unwatchDesk, watchDesk, watchers } from './watchers.service';

export const liveHub: Feature = {
  routes: {
    'GET /live/:sessionId': (ctx, { actor, params, query }) =>
      getSnapshot(ctx, actor, params.sessionId, query.since),
    'GET /live/:sessionId/me': (ctx, { actor, params }) => getMyLive(ctx, actor, params.sessionId),
    'PATCH /live/:sessionId': (ctx, { actor, params, body }) =>
      changeRoom(ctx, actor, params.sessionId, body),
    'GET /live/:sessionId/desk': (ctx, { actor, params }) => getDesk(ctx, actor, params.sessionId),
    'GET /moderation/queue': (ctx) => getQueue(ctx),
    'GET /live/:sessionId/stage-links': (ctx, { params }) => listStageLinks(ctx, params.sessionId),
    'POST /live/:sessionId/stage-links': (ctx, { actor, params, body }) =>
      createStageLink(ctx, actor, params.sessionId, body),
    'DELETE /stage-links/:id': (ctx, { actor, params }) => revokeStageLink(ctx, actor, params.id),
  },
  socketEvents: {
    join: (ctx, socket, { sessionId }) => joinRoom(ctx, socket, sessionId),
    leave: (_ctx, socket, { sessionId }) => leaveRooms(socket, sessionId),
    'desk:watch': (ctx, socket, { sessionId }) => watchDesk(ctx, socket, sessionId),
    'desk:unwatch': (_ctx, socket, { sessionId }) => unwatchDesk(socket, sessionId),
    'queue:watch': (_ctx, socket) => void socket.join(QUEUE_ROOM),
    'queue:unwatch': (_ctx, socket) => void socket.leave(QUEUE_ROOM),
  },
  start(ctx) {
    followRooms(ctx);
    watchers(ctx).start();
  },
  // Every room loses everything at once, so every node and every device starts afresh.
  eraseEveryone: (ctx, tx) => ctx.bus.publish(tx, signalsLost, null),
};
