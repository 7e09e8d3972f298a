import { desk } from '../../guards/role.guard';
import type { Feature } from '../../types/feature';

export const shellFeature: Feature = {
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
