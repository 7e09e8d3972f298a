import { gridOutline, timerOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const plannerFeature: Feature = {
  tabs: {
    manage: [
      { path: 'grid', loadComponent: () => import('./grid.page').then((m) => m.GridPage) },
      {
        path: 'running-late',
        loadComponent: () => import('./running-late.page').then((m) => m.RunningLatePage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.onTheDay',
      order: 10,
      label: 'menu.late',
      hint: 'menu.lateHint',
      icon: timerOutline,
      path: 'running-late',
    },
    {
      group: 'menu.programme',
      order: 0,
      label: 'menu.grid',
      hint: 'menu.gridHint',
      icon: gridOutline,
      path: 'grid',
    },
  ],
};
