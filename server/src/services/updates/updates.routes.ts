import type { Feature } from '../../lib/context';
import { getAnnouncement, listFeed, listSaved, listScheduled } from './feed.service';
import {
  changeAnnouncement,
  createAnnouncement,
  publishIfDue,
  publishJob,
  removeAnnouncement,
  replaceImage,
} from './publishing.service';
import { addSampleNews } from './updates.sample';

export const updates: Feature = {
  routes: {
    'GET /announcements': (ctx, { query }) => listFeed(ctx, query.limit, query.offset),
    'GET /announcements/scheduled': (ctx) => listScheduled(ctx),
    'GET /announcements/:id': (ctx, { actor, params }) => getAnnouncement(ctx, actor, params.id),
    'POST /announcements': (ctx, { body }) => createAnnouncement(ctx, body),
    'POST /announcements/with-image': (ctx, { body, file }) => createAnnouncement(ctx, body, file.bytes),
    'PATCH /announcements/:id': (ctx, { params, body }) => changeAnnouncement(ctx, params.id, body),
    'DELETE /announcements/:id': (ctx, { params }) => removeAnnouncement(ctx, params.id),
    'PUT /announcements/:id/image': (ctx, { params, file }) => replaceImage(ctx, params.id, file.bytes),
    'DELETE /announcements/:id/image': (ctx, { params }) => replaceImage(ctx, params.id, null),
  },
  collections: { announcements: { load: listSaved } },
  start: (ctx) => ctx.outbox.handle(publishJob, (id) => publishIfDue(ctx, id)),
  sample: addSampleNews,
};
