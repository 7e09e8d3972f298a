import { flagOutline, qrCodeOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const directoryFeature: Feature = {
  tabs: {
    people: [
      { path: '', loadComponent: () => import('./people.page').then((m) => m.PeoplePage) },
      {
        path: 'suggestions',
        loadComponent: () => import('./suggestions.page').then((m) => m.SuggestionsPage),
      },
      { path: 'requests', loadComponent: () => import('./requests.page').then((m) => m.RequestsPage) },
      { path: 'badge/:code', loadComponent: () => import('./badge-link.page').then((m) => m.BadgeLinkPage) },
    ],
    manage: [{ path: 'reports', loadComponent: () => import('./reports.page').then((m) => m.ReportsPage) }],
  },
  details: [
    { path: 'person/:id', loadComponent: () => import('./person.page').then((m) => m.PersonPage) },
    { path: 'badge', loadComponent: () => import('./badge.page').then((m) => m.BadgePage) },
  ],
  more: [
    {
      group: 'menu.you',
      order: 20,
      label: 'menu.badge',
      hint: 'menu.badgeHint',
      icon: qrCodeOutline,
      path: 'badge',
    },
  ],
  manage: [
    {
      group: 'menu.people',
      order: 25,
      label: 'menu.reported',
      hint: 'menu.reportedHint',
      icon: flagOutline,
      path: 'reports',
    },
  ],
  lifecycle: () => import('./directory.lifecycle').then((m) => m.PeopleLifecycle),
};
