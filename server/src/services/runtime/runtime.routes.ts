import { perContext, type Feature } from '../../lib/runtime/context';
import { JsonAnswer } from '../../lib/http/answers';
import { claimForum } from './setup.service';

const openApi = perContext(async (ctx) => {
  const { buildOpenApi } = await import('../../lib/http/openapi');
  return new JsonAnswer(await buildOpenApi(ctx.settings.publicUrl));
});

export const runtime: Feature = {
  routes: {
    'GET /openapi.json': (ctx) => openApi(ctx),
    'POST /setup': (ctx, { body: { token, ...setup } }) => claimForum(ctx, token, setup),
  },
};
