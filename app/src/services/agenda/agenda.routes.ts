import type { Feature } from '../../types/feature';

export const agendaFeature: Feature = {
  lifecycle: () => import('./agenda.lifecycle').then((m) => m.AgendaLifecycle),
};
