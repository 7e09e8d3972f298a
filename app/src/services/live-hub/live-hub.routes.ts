import { chatbubblesOutline, shieldHalfOutline, statsChartOutline, textOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const liveHubFeature: Feature = {
  tabs: {
    live: [{ path: '', loadComponent: () => import('./live.page').then((m) => m.LivePage) }],
    manage: [
      { path: 'moderation', loadComponent: () => import('./queue.page').then((m) => m.QueuePage) },
      { path: 'polls', loadComponent: () => import('./prepare.page').then((m) => m.PreparePage) },
      {
        path: 'moderators',
        loadComponent: () => import('../live-session/moderators.page').then((m) => m.ModeratorsPage),
      },
      {
        path: 'word-list',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('../chat/word-list.page').then((m) => m.WordListPage),
      },
    ],
  },
  details: [
    { path: 'room/:id', loadComponent: () => import('./live-session.page').then((m) => m.LiveSessionPage) },
    // No guard: who moderates what changes during a session, so the server decides on every fetch.
    { path: 'moderate/:id', loadComponent: () => import('./moderate.page').then((m) => m.ModeratePage) },
  ],
  top: [{ path: 'stage', loadComponent: () => import('./stage.page').then((m) => m.StagePage) }],
  manage: [
    {
      group: 'menu.onTheDay',
      order: 20,
      label: 'menu.moderation',
      hint: 'menu.moderationHint',
      icon: chatbubblesOutline,
      path: 'moderation',
    },
    {
      group: 'menu.onTheDay',
      order: 25,
      label: 'menu.polls',
      hint: 'menu.pollsHint',
      icon: statsChartOutline,
      path: 'polls',
      covers: ['moderate'],
    },
    {
      group: 'menu.people',
      order: 20,
      label: 'menu.moderators',
      hint: 'menu.moderatorsHint',
      icon: shieldHalfOutline,
      path: 'moderators',
    },
    {
      group: 'menu.people',
      order: 22,
      label: 'menu.words',
      hint: 'menu.wordsHint',
      icon: textOutline,
      path: 'word-list',
    },
  ],
  writes: {
    vote: () => import('../polls/voting.service').then((m) => m.Voting),
    upvote: () => import('../questions/upvoting.service').then((m) => m.Upvoting),
  },
};
