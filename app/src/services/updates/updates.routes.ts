import { megaphoneOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const updatesFeature: Feature = {
  tabs: {
    updates: [{ path: '', loadComponent: () => import('./updates.page').then((m) => m.UpdatesPage) }],
    manage: [
      {
        path: 'announcements',
        loadComponent: () => import('./manage-updates.page').then((m) => m.ManageUpdatesPage),
      },
      {
        path: 'announcements/:id',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./composer.page').then((m) => m.ComposerPage),
      },
    ],
  },
  details: [{ path: 'post/:id', loadComponent: () => import('./post.page').then((m) => m.PostPage) }],
  manage: [
    {
      group: 'menu.content',
      order: 0,
      label: 'menu.announcements',
      hint: 'menu.announcementsHint',
      icon: megaphoneOutline,
      path: 'announcements',
    },
  ],
  lifecycle: () => import('./updates.service').then((m) => m.Updates),
};
