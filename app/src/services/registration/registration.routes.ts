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
      { path: 'reviewers', loadComponent: () => import('./reviewers.page').then((m) => m.ReviewersPage) },
    ],
  },
  manage: [
    {
      group: 'On the day',
      order: 30,
      label: 'Help desk',
      hint: 'Find people, add walk-ins and sign them in',
      icon: idCardOutline,
      path: 'desk',
      desk: true,
    },
    {
      group: 'People',
      order: 0,
      label: 'Import participants',
      hint: 'From a spreadsheet, a ticket shop or pasted addresses',
      icon: cloudUploadOutline,
      path: 'import-participants',
    },
    {
      group: 'People',
      order: 10,
      label: 'Invitations',
      hint: 'Write to those who have not signed in',
      icon: mailOutline,
      path: 'invitations',
    },
    {
      group: 'Forum',
      order: 80,
      label: 'Store reviewers',
      hint: 'A sign-in for Apple’s and Google’s reviews',
      icon: storefrontOutline,
      path: 'reviewers',
    },
  ],
};
