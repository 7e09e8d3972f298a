import type { Feature } from '../../lib/runtime/context';
import { beforeAccountDeleted } from '../account/personal-data.extension-points';
import { sentText } from '../directory/directory.extension-points';
import { endConversationsOf, listConversations, listMessages, markRead } from './conversations.service';
import { hasSent } from './direct-messages.queries';
import { addSampleConversations } from './direct-messages.sample';
import { pushUnread, sendMessage, unreadMessagesJob } from './sending.service';

export const directMessages: Feature = {
  routes: {
    'GET /conversations': (ctx, { actor }) => listConversations(ctx, actor),
    'GET /direct-messages': (ctx, { actor, query }) => listMessages(ctx, actor, query),
    'POST /direct-messages': (ctx, { actor, body }) => sendMessage(ctx, actor, body),
    'POST /direct-messages/read': (ctx, { actor, body }) => markRead(ctx, actor, body.withUserId, body.upTo),
  },
  start: (ctx) => ctx.outbox.handle(unreadMessagesJob, (ids) => pushUnread(ctx, ids)),
  extensions: [beforeAccountDeleted.extend(endConversationsOf), sentText.extend(hasSent)],
  sample: addSampleConversations,
};
