import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { id, instant, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';

export const logEntry = z.object({
  id: z.string(),
  at: instant,
  actorEmail: z.string(),
  action: z.string(),
  detail: z.string(),
});
export type LogEntry = z.infer<typeof logEntry>;

export const actionLogApi = {
  'GET /log': {
    summary: 'Sensitive actions of organisers and door volunteers, newest first',
    access: 'organiser',
    query: z.object({ q: text(TEXT_LIMITS.search).optional(), before: id.optional() }),
    response: z.object({ items: z.array(logEntry), next: z.string().nullable() }),
  },
} satisfies Endpoints;
