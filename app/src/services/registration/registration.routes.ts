import { cloudUploadOutline, idCardOutline, mailOutline, storefrontOutline } from 'ionicons/icons';
import { desk } from '../../guards/role.guard';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const registrationFeature: Feature = {
  tabs: {
    manage: [
      {
        path: 'desk',
        canActivate: [desk],
        loadComponent: () => import('./help-desk.page').then((m) => m.HelpDeskPage),
      },
      {
        path: 'import-participants',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./import-participants.page').then((m) => m.ImportParticipantsPage),
      },
      {
        path: 'invitations',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./invitations.page').then((m) => m.InvitationsPage),
      },
      {
        path: 'guest/:id',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./guest.page').then((m) => m.GuestPage),
      },
      { path: 'reviewers', loadComponent: () => import('./reviewers.page').then((m) => m.ReviewersPage) },
    ],
  },
  manage: [
    {
      group: 'menu.onTheDay',
      order: 30,
      label: 'menu.desk',
      hint: 'menu.deskHint',
      icon: idCardOutline,
      path: 'desk',
      desk: true,
    },
    {
      group: 'menu.people',
      order: 0,
      label: 'menu.importParticipants',
      hint: 'menu.importParticipantsHint',
      icon: cloudUploadOutline,
      path: 'import-participants',
    },
    {
      group: 'menu.people',
      order: 10,
      label: 'menu.invitations',
      hint: 'menu.invitationsHint',
      icon: mailOutline,
      path: 'invitations',
    },
    {
      group: 'menu.forum',
      order: 80,
      label: 'menu.reviewers',
      hint: 'menu.reviewersHint',
      icon: storefrontOutline,
      path: 'reviewers',
    },
  ],
};
