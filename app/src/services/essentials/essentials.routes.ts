import { informationCircleOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

const entry = { label: 'menu.essentials', icon: informationCircleOutline, path: 'essentials' } as const;

export const essentialsFeature: Feature = {
  tabs: {
    more: [
      { path: 'essentials', loadComponent: () => import('./essentials.page').then((m) => m.EssentialsPage) },
      {
        path: 'essentials/:id',
        loadComponent: () => import('./essential.page').then((m) => m.EssentialPageView),
      },
    ],
    manage: [
      {
        path: 'essentials',
        loadComponent: () => import('./manage-essentials.page').then((m) => m.ManageEssentialsPage),
      },
      {
        path: 'essentials/:id',
        canDeactivate: [unsavedChanges],
        loadComponent: () => import('./essential-form.page').then((m) => m.EssentialFormPage),
      },
    ],
  },
  more: [{ ...entry, group: 'menu.atForum', order: 10, hint: 'menu.essentialsHint' }],
  manage: [{ ...entry, group: 'menu.content', order: 20, hint: 'menu.pagesHint' }],
  writes: { 'essentials-order': () => import('./page-order.service').then((m) => m.PageOrder) },
  lifecycle: () => import('./essentials.service').then((m) => m.Essentials),
};
