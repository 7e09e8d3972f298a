import { settingsOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const forumFeature: Feature = {
  top: [{ path: 'setup', loadComponent: () => import('./setup.page').then((m) => m.SetupPage) }],
  tabs: {
    more: [{ path: 'conduct', loadComponent: () => import('./conduct.page').then((m) => m.ConductPage) }],
    manage: [
      {
        path: 'settings',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./settings.page').then((m) => m.SettingsPage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.forum',
      order: 0,
      label: 'menu.settings',
      hint: 'menu.settingsHint',
      icon: settingsOutline,
      path: 'settings',
    },
  ],
};
