import { cloudUploadOutline, linkOutline } from 'ionicons/icons';
import type { Feature } from '../../types/feature';

export const agendaImportFeature: Feature = {
  tabs: {
    manage: [
      {
        path: 'import-agenda',
        loadComponent: () => import('./import-agenda.page').then((m) => m.ImportAgendaPage),
      },
      {
        path: 'link-speakers',
        loadComponent: () => import('./link-speakers.page').then((m) => m.LinkSpeakersPage),
      },
    ],
  },
  manage: [
    {
      group: 'menu.programme',
      order: 80,
      label: 'menu.importAgenda',
      hint: 'menu.importAgendaHint',
      icon: cloudUploadOutline,
      path: 'import-agenda',
    },
    {
      group: 'menu.programme',
      order: 90,
      label: 'menu.linkSpeakers',
      hint: 'menu.linkSpeakersHint',
      icon: linkOutline,
      path: 'link-speakers',
    },
  ],
};
