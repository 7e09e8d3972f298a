import { cafeOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const meetingsFeature: Feature = {
  details: [{ path: 'meetings', loadComponent: () => import('./meetings.page').then((m) => m.MeetingsPage) }],
  more: [
    {
      group: 'menu.you',
      order: 5,
      label: 'menu.meetings',
      hint: 'menu.meetingsHint',
      icon: cafeOutline,
      path: 'meetings',
    },
  ],
  lifecycle: () => import('./meetings.lifecycle').then((m) => m.MeetingsLifecycle),
};
