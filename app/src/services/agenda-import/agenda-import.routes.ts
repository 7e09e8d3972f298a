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
      group: 'Programme',
      order: 80,
      label: 'Import agenda',
      hint: 'From pretalx, Sessionize, a calendar or a spreadsheet',
      icon: cloudUploadOutline,
      path: 'import-agenda',
    },
    {
      group: 'Programme',
      order: 90,
      label: 'Link speakers',
      hint: 'Match speakers to participants',
      icon: linkOutline,
      path: 'link-speakers',
    },
  ],
};
