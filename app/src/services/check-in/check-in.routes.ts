import { printOutline, scanOutline } from 'ionicons/icons';
import { desk } from '../../guards/role.guard';
import type { Feature } from '../../types/feature';

export const checkInFeature: Feature = {
  tabs: {
    manage: [
      {
        path: 'door',
        canActivate: [desk],
        loadComponent: () => import('./door.page').then((m) => m.DoorPage),
      },
      {
        path: 'badges',
        canActivate: [desk],
        loadComponent: () => import('./print-badges.page').then((m) => m.PrintBadgesPage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.onTheDay',
      order: 35,
      label: 'door.title',
      hint: 'door.menuHint',
      icon: scanOutline,
      path: 'door',
      desk: true,
    },
    {
      group: 'menu.people',
      order: 15,
      label: 'badges.title',
      hint: 'badges.menuHint',
      icon: printOutline,
      path: 'badges',
    },
  ],
  writes: { scan: () => import('./scans.service').then((m) => m.Scans) },
  lifecycle: () => import('./door-storage.service').then((m) => m.DoorStorage),
};
