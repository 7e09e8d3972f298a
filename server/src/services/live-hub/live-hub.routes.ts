import type { Feature } from '../../lib/runtime/context';
import { getModerationView, getQueue } from './moderation.service';
import { changeLiveSettings, followChannels, joinChannel, leaveChannels } from './channels.service';
import { getMyLive, getSnapshot } from './snapshots.service';
import { createStageLink, listStageLinks, revokeStageLink } from './stage-links.service';
import { QUEUE_CHANNEL, unwatchModeration, watchModeration, watchers } from './watchers.service';

export const liveHub: Feature = {
  routes: {
    'GET /live/:sessionId': (ctx, { actor, params, query }) =>
      getSnapshot(ctx, actor, params.sessionId, query.since),
    'GET /live/:sessionId/me': (ctx, { actor, params }) => getMyLive(ctx, actor, params.sessionId),
    'PATCH /live/:sessionId': (ctx, { actor, params, body }) =>
      changeLiveSettings(ctx, actor, params.sessionId, body),
    'GET /live/:sessionId/desk': (ctx, { actor, params }) => getModerationView(ctx, actor, params.sessionId),
    'GET /moderation/queue': (ctx) => getQueue(ctx),
    'GET /live/:sessionId/stage-links': (ctx, { params }) => listStageLinks(ctx, params.sessionId),
    'POST /live/:sessionId/stage-links': (ctx, { actor, params, body }) =>
      createStageLink(ctx, actor, params.sessionId, body),
    'DELETE /stage-links/:id': (ctx, { actor, params }) => revokeStageLink(ctx, actor, params.id),
  },
  socketEvents: {
    join: (ctx, socket, { sessionId }) => joinChannel(ctx, socket, sessionId),
    leave: (_ctx, socket, { sessionId }) => leaveChannels(socket, sessionId),
    'desk:watch': (ctx, socket, { sessionId }) => watchModeration(ctx, socket, sessionId),
    'desk:unwatch': (_ctx, socket, { sessionId }) => unwatchModeration(socket, sessionId),
    'queue:watch': (_ctx, socket) => void socket.join(QUEUE_CHANNEL),
    'queue:unwatch': (_ctx, socket) => void socket.leave(QUEUE_CHANNEL),
  },
  start(ctx) {
    followChannels(ctx);
    watchers(ctx).start();
  },
};
