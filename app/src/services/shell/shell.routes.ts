import { desk } from '../../guards/role.guard';
import type { Feature } from '../../types/feature';

export const shellFeature: Feature = {
  boot: () => import('./app-version.service').then((m) => m.AppVersion),
  lifecycle: () => import('./shell.lifecycle').then((m) => m.ShellLifecycle),
  tabs: {
    more: [{ path: '', loadComponent: () => import('./more.page').then((m) => m.MorePage) }],
    manage: [
      {
        path: '',
        canActivate: [desk],
        loadComponent: () => import('../manage/manage.page').then((m) => m.ManagePage),
      },
    ],
  },
};
