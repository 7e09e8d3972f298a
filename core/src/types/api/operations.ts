import * as z from 'zod';
import type { Endpoints } from '../endpoint';

const health = z.object({ status: z.literal('ok'), version: z.string() });

export const operationsApi = {
  'GET /health': { summary: 'Whether the server runs', access: 'public', response: health },
  'GET /ready': {
    summary: 'Whether this node can serve: 503 while it cannot reach its database, or is stopping',
    access: 'public',
    response: health,
  },
} satisfies Endpoints;
