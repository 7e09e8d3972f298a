import type { Route } from '@angular/router';
import { flagOutline, qrCodeOutline, shieldCheckmarkOutline } from 'ionicons/icons';
import { signedIn } from '../../guards/signed-in.guard';
import type { Feature } from '../../types/feature';

const deleteAccountPage: Route['loadComponent'] = () =>
  import('../privacy/delete-account.page').then((m) => m.DeleteAccountPage);

export const peopleFeature: Feature = {
  tabs: {
    people: [
      { path: '', loadComponent: () => import('./people.page').then((m) => m.PeoplePage) },
      { path: 'requests', loadComponent: () => import('./requests.page').then((m) => m.RequestsPage) },
      { path: 'badge/:code', loadComponent: () => import('./badge-link.page').then((m) => m.BadgeLinkPage) },
    ],
    more: [
      { path: 'privacy', loadComponent: () => import('../privacy/privacy.page').then((m) => m.PrivacyPage) },
      { path: 'delete-account', loadComponent: deleteAccountPage },
    ],
    manage: [{ path: 'reports', loadComponent: () => import('./reports.page').then((m) => m.ReportsPage) }],
  },
  details: [
    { path: 'person/:id', loadComponent: () => import('./person.page').then((m) => m.PersonPage) },
    { path: 'badge', loadComponent: () => import('./badge.page').then((m) => m.BadgePage) },
  ],
  // The address for a store listing. It works before profile set-up is finished.
  top: [{ path: 'delete-account', canActivate: [signedIn], loadComponent: deleteAccountPage }],
  more: [
    {
      group: 'You',
      order: 20,
      label: 'My badge',
      hint: 'Show your QR code, or scan one',
      icon: qrCodeOutline,
      path: 'badge',
    },
    {
      group: 'Settings',
      order: 30,
      label: 'Privacy',
      hint: 'Blocked people, your data and your account',
      icon: shieldCheckmarkOutline,
      path: 'privacy',
    },
  ],
  manage: [
    {
      group: 'People',
      order: 25,
      label: 'Reported people',
      hint: 'Review, suspend or remove',
      icon: flagOutline,
      path: 'reports',
    },
  ],
  lifecycle: () => import('./directory.lifecycle').then((m) => m.PeopleLifecycle),
};
