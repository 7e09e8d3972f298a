import type { Feature } from '../../types/feature';

export const assistantsFeature: Feature = {
  details: [
    { path: 'assistants', loadComponent: () => import('./assistants.page').then((m) => m.AssistantsPage) },
    {
      path: 'assisting/:userId',
      loadComponent: () => import('./assisting.page').then((m) => m.AssistingPage),
    },
  ],
  lifecycle: () => import('./assistants.lifecycle').then((m) => m.AssistantsLifecycle),
};
