import type { Feature } from '../../types/feature';
import { AgendaPage } from './agenda.page';

export const agendaFeature: Feature = {
  tabs: {
    // Not lazy: it is the first screen, and a second round trip would delay it.
    agenda: [{ path: '', component: AgendaPage }],
  },
  details: [
    { path: 'session/:id', loadComponent: () => import('./session.page').then((m) => m.SessionPage) },
    { path: 'speaker/:id', loadComponent: () => import('./speaker.page').then((m) => m.SpeakerPage) },
  ],
  lifecycle: () => import('./agenda.lifecycle').then((m) => m.AgendaLifecycle),
};
