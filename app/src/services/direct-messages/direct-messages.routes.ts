import type { Feature } from '../../types/feature';

export const directMessagesFeature: Feature = {
  details: [
    { path: 'messages', loadComponent: () => import('./inbox.page').then((m) => m.InboxPage) },
    {
      path: 'messages/:id',
      loadComponent: () => import('./conversation.page').then((m) => m.ConversationPage),
    },
  ],
  writes: {
    'direct-messages': () => import('./message-queue.service').then((m) => m.MessageQueue),
    'messages-read': () => import('./inbox.service').then((m) => m.Inbox),
  },
  lifecycle: () => import('./direct-messages.lifecycle').then((m) => m.DirectMessagesLifecycle),
};
