import { cafeOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const meetingsFeature: Feature = {
  details: [
    { path: 'meetings', loadComponent: () => import('./meetings.page').then((m) => m.MeetingsPage) },
    { path: 'unavailable', loadComponent: () => import('./unavailable.page').then((m) => m.UnavailablePage) },
    { path: 'tables/:id', loadComponent: () => import('./area-sheet.page').then((m) => m.AreaSheetPage) },
  ],
  tabs: {
    manage: [
      {
        path: 'meeting-areas',
        loadComponent: () => import('./meeting-areas.page').then((m) => m.MeetingAreasPage),
      },
      {
        path: 'meeting-areas/:id',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./area-form.page').then((m) => m.AreaFormPage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.people',
      order: 45,
      label: 'areas.title',
      hint: 'areas.hint',
      icon: cafeOutline,
      path: 'meeting-areas',
    },
  ],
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
