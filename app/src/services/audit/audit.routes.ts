import { readerOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const auditFeature: Feature = {
  tabs: { manage: [{ path: 'log', loadComponent: () => import('./log.page').then((m) => m.LogPage) }] },
  manage: [
    { group: 'Forum', order: 70, label: 'Log', hint: 'Who did what', icon: readerOutline, path: 'log' },
  ],
};
