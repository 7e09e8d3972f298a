import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { addSampleFloors } from './venue.sample';
import { addFloor, arrangeFloors, changeFloor, listFloors, removeFloor, replacePlan } from './venue.service';

export const venue: Feature = {
  routes: {
    'GET /floors': (ctx) => listFloors(ctx, null),
    'POST /floors': (ctx, call) =>
      sendOnce(ctx, 'floor', call, {
        create: (claim, body) => addFloor(ctx, body, claim),
        repeat: (id) => changeFloor(ctx, id, {}),
        change: (id, body) => changeFloor(ctx, id, body),
      }),
    'PUT /floors/order': (ctx, { body }) => arrangeFloors(ctx, body.ids),
    'PATCH /floors/:id': (ctx, { params, body }) => changeFloor(ctx, params.id, body),
    'PUT /floors/:id/image': (ctx, { params, file }) => replacePlan(ctx, params.id, file.bytes),
    'DELETE /floors/:id': (ctx, { params }) => removeFloor(ctx, params.id),
  },
  collections: { floors: { load: listFloors } },
  sample: addSampleFloors,
};
