import { perContext, type Feature } from '../../lib/runtime/context';
import { JsonAnswer } from '../../lib/http/answers';

const openApi = perContext(async (ctx) => {
  const { buildOpenApi } = await import('../../lib/http/openapi');
  return new JsonAnswer(await buildOpenApi(ctx.settings.publicUrl));
});

export const host: Feature = {
  routes: { 'GET /openapi.json': (ctx) => openApi(ctx) },
};
