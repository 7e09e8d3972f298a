import { speedometerOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const insightsFeature: Feature = {
  tabs: {
    manage: [
      { path: 'overview', loadComponent: () => import('./overview.page').then((m) => m.OverviewPage) },
    ],
  },
  manage: [
    {
      group: 'menu.onTheDay',
      order: -1,
      label: 'menu.overview',
      hint: 'menu.overviewHint',
      icon: speedometerOutline,
      path: 'overview',
    },
  ],
};
