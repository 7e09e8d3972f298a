import { peopleCircleOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const groupsFeature: Feature = {
  tabs: {
    manage: [
      { path: 'groups', loadComponent: () => import('./groups.page').then((m) => m.GroupsPage) },
      {
        path: 'groups/:id',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./group.page').then((m) => m.GroupPage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.people',
      order: 5,
      label: 'menu.groups',
      hint: 'menu.groupsHint',
      icon: peopleCircleOutline,
      path: 'groups',
    },
  ],
};
