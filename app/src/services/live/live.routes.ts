import type { Feature } from '../../types/feature';

export const liveFeature: Feature = {
  tabs: {
    live: [{ path: '', loadComponent: () => import('./live.page').then((m) => m.LivePage) }],
  },
  details: [{ path: 'room/:id', loadComponent: () => import('./room.page').then((m) => m.RoomPage) }],
};
