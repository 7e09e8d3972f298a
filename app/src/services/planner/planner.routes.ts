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
      group: 'On the day',
      order: 10,
      label: 'Running late',
      hint: 'Extend a session, or shift a room’s day',
      icon: timerOutline,
      path: 'running-late',
    },
    {
      group: 'Programme',
      order: 0,
      label: 'Grid',
      hint: 'Rooms by time, clashes and publishing',
      icon: gridOutline,
      path: 'grid',
    },
  ],
};
