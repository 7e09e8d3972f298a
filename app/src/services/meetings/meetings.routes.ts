import { cafeOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const meetingsFeature: Feature = {
  details: [{ path: 'meetings', loadComponent: () => import('./meetings.page').then((m) => m.MeetingsPage) }],
  more: [
    {
      group: 'You',
      order: 5,
      label: 'My meetings',
      hint: 'Requests to answer, and where to be',
      icon: cafeOutline,
      path: 'meetings',
    },
  ],
  lifecycle: () => import('./meetings.lifecycle').then((m) => m.MeetingsLifecycle),
};
