import type { Feature } from '../../lib/context';
import { createOnce } from '../../lib/db/create-once';
import { addSampleFloors } from './venue.sample';
import { addFloor, arrangeFloors, changeFloor, listFloors, removeFloor, replacePlan } from './venue.service';

export const venue: Feature = {
  routes: {
    'GET /floors': (ctx) => listFloors(ctx, null),
    'POST /floors': (ctx, { actor, body: { clientId, ...body } }) =>
      createOnce(ctx.db, {
        table: 'floors',
        userId: actor.id,
        clientId,
        create: (id) => addFloor(ctx, body, id),
        edit: (id) => changeFloor(ctx, id, body),
      }),
    'PUT /floors/order': (ctx, { body }) => arrangeFloors(ctx, body.ids),
    'PATCH /floors/:id': (ctx, { params, body }) => changeFloor(ctx, params.id, body),
    'PUT /floors/:id/image': (ctx, { params, file }) => replacePlan(ctx, params.id, file.bytes),
    'DELETE /floors/:id': (ctx, { params }) => removeFloor(ctx, params.id),
  },
  collections: { floors: { load: listFloors } },
  sample: addSampleFloors,
};
