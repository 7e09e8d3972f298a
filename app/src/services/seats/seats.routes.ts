import { organiser } from '../../guards/role.guard';
import type { Feature } from '../../types/feature';

export const seatsFeature: Feature = {
  details: [
    {
      path: 'seats/:id',
      canActivate: [organiser],
      loadComponent: () => import('./seat-list.page').then((m) => m.SeatListPage),
    },
  ],
  lifecycle: () => import('./seats.lifecycle').then((m) => m.SeatsLifecycle),
};
