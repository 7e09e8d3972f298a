import { createOutline, laptopOutline, personOutline } from 'ionicons/icons';
import { signedIn } from '../../guards/signed-in.guard';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

export const accountFeature: Feature = {
  top: [
    { path: 'sign-in', loadComponent: () => import('./sign-in.page').then((m) => m.SignInPage) },
    {
      path: 'welcome',
      canActivate: [signedIn],
      loadComponent: () => import('./welcome.page').then((m) => m.WelcomePage),
    },
  ],
  details: [
    {
      path: 'profile',
      canDeactivate: [unsavedChanges],
      loadComponent: () => import('./profile.page').then((m) => m.ProfilePage),
    },
    { path: 'drafts', loadComponent: () => import('./drafts.page').then((m) => m.DraftsPage) },
    {
      path: 'other-device',
      loadComponent: () => import('./other-device.page').then((m) => m.OtherDevicePage),
    },
  ],
  more: [
    {
      group: 'menu.you',
      order: 90,
      label: 'menu.drafts',
      hint: 'menu.draftsHint',
      icon: createOutline,
      path: 'drafts',
    },
    {
      group: 'menu.groupSettings',
      order: 0,
      label: 'menu.profile',
      hint: 'menu.profileHint',
      icon: personOutline,
      path: 'profile',
    },
    {
      group: 'menu.groupSettings',
      order: 40,
      label: 'menu.otherDevice',
      hint: 'menu.otherDeviceHint',
      icon: laptopOutline,
      path: 'other-device',
    },
  ],
  writes: {
    locale: () => import('./account-language.service').then((m) => m.AccountLanguage),
    'profile-switch': () => import('./profile-switches.service').then((m) => m.ProfileSwitches),
  },
  boot: () => import('./token.lifecycle').then((m) => m.TokenLifecycle),
  lifecycle: () => import('./account.lifecycle').then((m) => m.AccountLifecycle),
};
