import { keyOutline, syncOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const sourcesFeature: Feature = {
  tabs: {
    manage: [
      { path: 'sources', loadComponent: () => import('./sources.page').then((m) => m.SourcesPage) },
      { path: 'sources/:id', loadComponent: () => import('./source.page').then((m) => m.SourcePage) },
      { path: 'api-keys', loadComponent: () => import('./api-keys.page').then((m) => m.ApiKeysPage) },
    ],
  },
  manage: [
    {
      group: 'menu.forum',
      order: 40,
      label: 'sources.title',
      hint: 'sources.menuHint',
      icon: syncOutline,
      path: 'sources',
    },
    {
      group: 'menu.forum',
      order: 45,
      label: 'apiKeys.title',
      hint: 'apiKeys.menuHint',
      icon: keyOutline,
      path: 'api-keys',
    },
  ],
};
