import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { text } from '../fields';
import { LINK_KINDS, MATERIAL_LIMITS } from '../limits/materials';
import { problem } from '../messages/problem';

const linkKind = z.enum(LINK_KINDS);
export type LinkKind = z.infer<typeof linkKind>;

/** The title may be empty. A session has each address once. */
export const sessionLink = z.object({ kind: linkKind, title: z.string(), url: z.string() });
export type SessionLink = z.infer<typeof sessionLink>;

const sessionFile = z.object({ id: z.string(), name: z.string(), size: z.int() });
export type SessionFile = z.infer<typeof sessionFile>;

export const materials = z.object({ links: z.array(sessionLink), files: z.array(sessionFile) });
export type Materials = z.infer<typeof materials>;

const NOT_WEB = problem('validation.webAddress');
/** The pattern refuses credentials before the host, which can disguise where a link leads. */
const url = text(MATERIAL_LIMITS.url)
  .regex(/^https?:\/\/[^\s/\\?#@]+([/?#].*)?$/i, { error: NOT_WEB, abort: true })
  .refine((value) => z.url().safeParse(value).success, NOT_WEB);

export const linkInput = z.object({
  kind: linkKind.default('web'),
  title: text(MATERIAL_LIMITS.linkTitle).default(''),
  url,
});

export const materialsApi = {
  'PUT /sessions/:id/links': {
    summary: 'Add a link to a session, or change the one with this address; for organisers and its speakers',
    access: 'owner',
    body: linkInput,
    response: materials,
  },
  'DELETE /sessions/:id/links': {
    summary: 'Remove a link from a session; for organisers and its speakers',
    access: 'owner',
    query: z.object({ url: text(MATERIAL_LIMITS.url) }),
    response: materials,
  },
  'POST /sessions/:id/files': {
    summary:
      'Add a PDF file to a session, or replace the one with this name; for organisers and its speakers',
    access: 'owner',
    upload: { maxBytes: MATERIAL_LIMITS.fileMegabytes * 1024 * 1024 },
    response: materials,
  },
  'GET /sessions/:id/files/:fileId': {
    summary: "Download a session's file",
    access: 'user',
    costly: true,
    file: 'application/pdf',
  },
  'DELETE /sessions/:id/files/:fileId': {
    summary: 'Delete a file of a session; for organisers and its speakers',
    access: 'owner',
    response: materials,
  },
} satisfies Endpoints;
