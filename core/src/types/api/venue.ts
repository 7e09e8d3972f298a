import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { imageUrl, ordering, position, requiredText } from '../fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '../limits/common';
import { resendable } from '../resendable';

export const floor = z.object({
  id: z.string(),
  name: z.string(),
  imageUrl,
  /** The plan's width over its height, so that pins stand right before it has loaded. */
  aspectRatio: z.number().nullable(),
  order: z.number(),
});
export type Floor = z.infer<typeof floor>;

export const floorInput = z.object({ name: requiredText(TEXT_LIMITS.roomName), order: position.optional() });
export type FloorInput = z.infer<typeof floorInput>;

export const venueApi = {
  'GET /floors': { summary: 'The floors, in order', access: 'user', response: z.array(floor) },
  'POST /floors': {
    summary: 'Add a floor, by default at the end',
    access: 'organiser',
    body: floorInput.extend(resendable),
    response: floor,
    status: 201,
  },
  'PUT /floors/order': { summary: 'Arrange the floors', access: 'organiser', body: ordering },
  'PATCH /floors/:id': {
    summary: 'Change a floor',
    access: 'organiser',
    body: floorInput.partial().extend(editBase),
    response: floor,
  },
  'PUT /floors/:id/image': {
    summary: 'Replace its plan; the pins stay where they are',
    access: 'organiser',
    upload: { maxBytes: SIZE_LIMITS.imageBytes },
    response: floor,
  },
  'DELETE /floors/:id': { summary: 'Delete a floor; its rooms stay, without pins', access: 'organiser' },
} satisfies Endpoints;

export interface VenueCollections {
  floors: Floor;
}
