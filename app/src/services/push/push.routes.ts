import { notificationsOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const pushFeature: Feature = {
  details: [
    {
      path: 'notifications',
      loadComponent: () => import('./notifications.page').then((m) => m.NotificationsPage),
    },
  ],
  more: [
    {
      group: 'menu.groupSettings',
      order: 10,
      label: 'menu.notifications',
      hint: 'menu.notificationsHint',
      icon: notificationsOutline,
      path: 'notifications',
    },
  ],
  boot: () => import('./device.lifecycle').then((m) => m.DeviceLifecycle),
  lifecycle: () => import('./push.service').then((m) => m.Push),
};
