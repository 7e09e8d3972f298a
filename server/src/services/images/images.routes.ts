import type { Feature } from '../../lib/runtime/context';
import { readImage } from './images.service';

export const images: Feature = {
  routes: {
    'GET /images/:id': async (ctx, { params }) => ({
      content: await readImage(ctx, params.id),
      immutable: true,
    }),
  },
};
