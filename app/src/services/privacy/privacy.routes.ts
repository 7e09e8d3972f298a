import type { Route } from '@angular/router';
import { shieldCheckmarkOutline, trashOutline } from 'ionicons/icons';
import { signedIn } from '../../guards/signed-in.guard';
import type { Feature } from '../../types/feature';

const deleteAccountPage: Route['loadComponent'] = () =>
  import('./delete-account.page').then((m) => m.DeleteAccountPage);

export const privacyFeature: Feature = {
  tabs: {
    more: [
      { path: 'privacy', loadComponent: () => import('./privacy.page').then((m) => m.PrivacyPage) },
      { path: 'delete-account', loadComponent: deleteAccountPage },
    ],
    manage: [{ path: 'erase', loadComponent: () => import('./erasure.page').then((m) => m.ErasurePage) }],
  },
  // The address for a store listing. It works before profile set-up is finished.
  top: [{ path: 'delete-account', canActivate: [signedIn], loadComponent: deleteAccountPage }],
  more: [
    {
      group: 'menu.groupSettings',
      order: 30,
      label: 'menu.privacy',
      hint: 'menu.privacyHint',
      icon: shieldCheckmarkOutline,
      path: 'privacy',
    },
  ],
  manage: [
    {
      group: 'menu.forum',
      order: 90,
      label: 'menu.erase',
      hint: 'menu.eraseHint',
      icon: trashOutline,
      path: 'erase',
    },
  ],
};
