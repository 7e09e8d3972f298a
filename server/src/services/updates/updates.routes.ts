import type { Announcement } from '@core/types/api/updates';
import type { Context, Feature } from '../../lib/runtime/context';
import type { Call } from '../../lib/runtime/feature-shape';
import { sendOnce } from '../../lib/sends/send-once';
import {
  announcementUsing,
  getAnnouncement,
  hiddenAnnouncementPushes,
  listFeed,
  listSaved,
  listScheduled,
} from './feed.service';
import {
  changeAnnouncement,
  createAnnouncement,
  publishIfDue,
  publishJob,
  removeAnnouncement,
  replaceImage,
} from './publishing.service';
import { addSampleNews } from './updates.sample';
import { useOfGroup } from '../groups/groups.extension-points';
import { byGroups } from '../groups/viewers.service';
import { withdrawnPushes } from '../push/push.extension-points';
import { announcementMail, mailAnnouncement } from './mailing.service';

const announce = (
  ctx: Context,
  call: Call<'POST /announcements'> | Call<'POST /announcements/with-image'>,
): Promise<Announcement> =>
  sendOnce(ctx, 'announcement', call, {
    create: (claim, input) => createAnnouncement(ctx, input, call.file?.bytes, claim),
    repeat: (id) => getAnnouncement(ctx, call.actor, id),
    change: (id, input) => createAnnouncement(ctx, input, call.file?.bytes, id),
  });

export const updates: Feature = {
  routes: {
    'GET /announcements': (ctx, { actor, query }) => listFeed(ctx, actor, query.limit, query.offset),
    'GET /announcements/scheduled': (ctx) => listScheduled(ctx),
    'GET /announcements/:id': (ctx, { actor, params }) => getAnnouncement(ctx, actor, params.id),
    'POST /announcements': announce,
    'POST /announcements/with-image': announce,
    'PATCH /announcements/:id': (ctx, { params, body }) => changeAnnouncement(ctx, params.id, body),
    'DELETE /announcements/:id': (ctx, { params }) => removeAnnouncement(ctx, params.id),
    'PUT /announcements/:id/image': (ctx, { params, file }) => replaceImage(ctx, params.id, file.bytes),
    'DELETE /announcements/:id/image': (ctx, { params }) => replaceImage(ctx, params.id, null),
  },
  collections: { announcements: byGroups(listSaved) },
  start(ctx) {
    ctx.outbox.handle(publishJob, (id) => publishIfDue(ctx, id));
    ctx.outbox.handle(announcementMail, (letter) => mailAnnouncement(ctx, letter));
  },
  extensions: [useOfGroup.extend(announcementUsing), withdrawnPushes.extend(hiddenAnnouncementPushes)],
  sample: addSampleNews,
};
