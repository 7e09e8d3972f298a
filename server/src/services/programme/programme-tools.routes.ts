import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { applyBulk, previewBulk } from './bulk-changes.service';
import { deleteFile, readFile, removeLink, saveFile, saveLink } from './materials.service';
import { createOwnType, deleteOwnType, editOwnType, listOwnTypes } from './own-types.service';

export const programmeToolRoutes: Feature['routes'] = {
  'PATCH /sessions': (ctx, { actor, query, body }) =>
    query.dryRun ? previewBulk(ctx, ctx.db, body) : applyBulk(ctx, actor, body),

  'PUT /sessions/:id/links': (ctx, { actor, params, body }) => saveLink(ctx, actor, params.id, body),
  'DELETE /sessions/:id/links': (ctx, { actor, params, query }) =>
    removeLink(ctx, actor, params.id, query.url),
  'POST /sessions/:id/files': (ctx, { actor, params, file }) => saveFile(ctx, actor, params.id, file),
  'GET /sessions/:id/files/:fileId': (ctx, { actor, params }) =>
    readFile(ctx, actor, params.id, params.fileId),
  'DELETE /sessions/:id/files/:fileId': (ctx, { actor, params }) =>
    deleteFile(ctx, actor, params.id, params.fileId),

  'GET /session-types': listOwnTypes,
  'POST /session-types': (ctx, call) =>
    sendOnce(ctx, 'session-type', call, {
      create: (claim, body) => createOwnType(ctx, claim, body),
      repeat: (id) => editOwnType(ctx, id, {}),
      change: (id, body) => editOwnType(ctx, id, body),
    }),
  'PATCH /session-types/:id': (ctx, { params, body }) => editOwnType(ctx, params.id, body),
  'DELETE /session-types/:id': (ctx, { params }) => deleteOwnType(ctx, params.id),
};
