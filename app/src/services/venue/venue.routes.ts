import { mapOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const venueFeature: Feature = {
  details: [{ path: 'map', loadComponent: () => import('./map.page').then((m) => m.MapPage) }],
  tabs: {
    manage: [
      { path: 'booth/:id', loadComponent: () => import('./booth.page').then((m) => m.BoothPage) },
      { path: 'floors', loadComponent: () => import('./floors.page').then((m) => m.FloorsPage) },
      { path: 'floors/:id', loadComponent: () => import('./floor.page').then((m) => m.FloorPage) },
    ],
  },
  more: [
    {
      group: 'menu.atForum',
      order: 0,
      label: 'menu.map',
      hint: 'menu.mapHint',
      icon: mapOutline,
      path: 'map',
    },
  ],
  manage: [
    {
      group: 'menu.content',
      order: 10,
      label: 'menu.floors',
      hint: 'menu.floorsHint',
      icon: mapOutline,
      path: 'floors',
    },
  ],
  writes: {
    'booth-pin': () => import('./booths.service').then((m) => m.Booths),
    pin: () => import('./floor-plan-edits.service').then((m) => m.FloorPlanEdits),
    'floor-order': () => import('./floor-plan-edits.service').then((m) => m.FloorPlanEdits),
  },
  lifecycle: () => import('./venue.service').then((m) => m.Venue),
};
