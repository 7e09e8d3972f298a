import { readerOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const auditFeature: Feature = {
  tabs: { manage: [{ path: 'log', loadComponent: () => import('./log.page').then((m) => m.LogPage) }] },
  manage: [
    {
      group: 'menu.forum',
      order: 70,
      label: 'menu.log',
      hint: 'menu.logHint',
      icon: readerOutline,
      path: 'log',
    },
  ],
};
