import type { Feature } from '../../lib/runtime/context';
import { hiddenByModerator, restoredByModerator, returnedTo } from '../../utils/live/message-states';
import { visibleSession } from '../live-session/live-sessions.service';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { exportChat, messagePage } from './chat-reads.service';
import { listHeldWords, setHeldWords, setMute } from './chat-rules.service';
import { addSampleChat } from './chat.sample';
import { deleteMessage, reportMessage, reviewMessage, withdrawMessagesOf } from './message-changes.service';
import { sendMessage } from './send-message.service';

export const chat: Feature = {
  routes: {
    async 'GET /messages'(ctx, { actor, query: { sessionId, limit, before } }) {
      await visibleSession(ctx, actor, sessionId);
      return messagePage(ctx.db, sessionId, limit, before);
    },
    'DELETE /messages/:id': (ctx, { actor, params }) => deleteMessage(ctx, actor, params.id),
    'POST /messages/:id/report': (ctx, { actor, params }) => reportMessage(ctx, actor, params.id),
    'POST /messages/:id/hide': (ctx, { actor, params, body }) =>
      reviewMessage(ctx, actor, params.id, hiddenByModerator, body),
    'POST /messages/:id/restore': (ctx, { actor, params, body }) =>
      reviewMessage(ctx, actor, params.id, restoredByModerator, body),
    'POST /messages/:id/undo': (ctx, { actor, params, body }) =>
      reviewMessage(ctx, actor, params.id, returnedTo(body.before), body),
    'PUT /live/:sessionId/mutes/:userId': (ctx, { actor, params }) => setMute(ctx, actor, params, true),
    'DELETE /live/:sessionId/mutes/:userId': (ctx, { actor, params }) => setMute(ctx, actor, params, false),
    'GET /moderation/words': async (ctx) => ({ words: await listHeldWords(ctx.db) }),
    'PUT /moderation/words': async (ctx, { actor, body }) => ({
      words: await setHeldWords(ctx, actor, body),
    }),
  },
  socketEvents: { 'chat:send': (ctx, socket, message) => sendMessage(ctx, socket.data.actor, message) },
  extensions: [
    exportSections.extend((ctx, userId) => exportChat(ctx.db, userId)),
    beforeAccountDeleted.extend(withdrawMessagesOf),
  ],
  sample: addSampleChat,
};
