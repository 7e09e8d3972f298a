import swagger from '@fastify/swagger';
import Fastify, { type FastifySchema } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Endpoint } from '@core/types/endpoint';
import { version } from '../files/package-files';
import { endpoints, splitKey, statusOf } from './mount-endpoints';

const refusal = z.object({
  error: z.string(),
  message: z.string(),
  retryAfter: z.number().optional(),
  current: z.record(z.string(), z.unknown()).optional(),
  fields: z.record(z.string(), z.string()).optional(),
});
const bytes = z.string().meta({ format: 'binary' });

function describe(path: string, endpoint: Endpoint): FastifySchema {
  const { summary, access, query, body, upload, response, file } = endpoint;
  const sent = upload ? z.object({ file: bytes, ...(body && { options: body.optional() }) }) : body;
  return {
    summary,
    description: `Access: ${access}${endpoint.takesApiKey ? ', or an API key' : ''}.`,
    tags: path.split('/').slice(1, 2),
    security: access === 'public' || access === 'link' ? [] : [{ token: [] }],
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(query instanceof z.ZodObject && { querystring: query }),
    ...(sent && { body: sent }),
    response: {
      [statusOf(endpoint)]: file ? { content: { [file]: { schema: bytes } } } : (response ?? z.null()),
      '4xx': refusal,
    },
  };
}

/** Generates the document from the contract. It uses a separate Fastify instance, so start-up is not slowed. */
export async function buildOpenApi(publicUrl: string): Promise<unknown> {
  const scratch = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await scratch.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Conference Participant', version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const [key, endpoint] of Object.entries(endpoints)) {
    const [method, path] = splitKey(key);
    scratch.route({ method, url: `/api${path}`, schema: describe(path, endpoint), handler: () => null });
  }
  await scratch.ready();
  return scratch.swagger();
}
