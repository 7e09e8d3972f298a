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
      group: 'On the day',
      order: -1,
      label: 'Overview',
      hint: 'Sign-ins, activity, ratings, delivery and exports',
      icon: speedometerOutline,
      path: 'overview',
    },
  ],
};
