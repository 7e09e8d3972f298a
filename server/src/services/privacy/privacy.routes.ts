import type { Feature } from '../../lib/runtime/context';
import { erasePersonalData, finishErasure, getErasureStatus, scrubJob } from './erasure.service';
import { deleteMyAccount, exportMyData } from './my-data.service';

export const privacy: Feature = {
  routes: {
    'GET /me/export': (ctx, { actor }) => exportMyData(ctx, actor),
    'DELETE /me': (ctx, { actor }) => deleteMyAccount(ctx, actor),
    'GET /erasure': (ctx, { actor }) => getErasureStatus(ctx, actor),
    'POST /erasure': (ctx, { actor, body }) => erasePersonalData(ctx, actor, body),
  },
  start: (ctx) => ctx.outbox.handle(scrubJob, () => finishErasure(ctx)),
};
