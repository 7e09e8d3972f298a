import type { Feature } from '../../lib/runtime/context';
import { onPeopleChanged, onUnknownAddress } from '../account/account.extension-points';
import { beforeRemoval } from '../registration/registration.extension-points';
import { issueKey, listKeys, revokeKey, revokeOrphanedKeys } from './api-keys.service';
import { keepPeople, listCancelled } from './cancellations.service';
import { downloadProgramme, saveReview } from './programme-run.service';
import { barValidTickets } from './removed-holders.service';
import { describeSource, linkSource, listSources, pauseSource, unlinkSource } from './sources.service';
import { lookForNewTickets, startSchedule, syncNow } from './triggers.service';

/** It adds nothing to the sample forum, which must fetch nothing. */
export const sources: Feature = {
  routes: {
    'GET /sources': (ctx, { locale }) => listSources(ctx.db, locale),
    'POST /sources': async (ctx, { actor, body, locale }) =>
      describeSource(ctx.db, await linkSource(ctx, actor, body), locale),
    'DELETE /sources/:id': (ctx, { actor, params }) => unlinkSource(ctx, actor, params.id),
    async 'POST /sources/:id/sync'(ctx, { params, locale }) {
      await syncNow(ctx, params.id);
      return describeSource(ctx.db, params.id, locale);
    },
    'PUT /sources/:id/pause': (ctx, { actor, params }) => pauseSource(ctx, actor, params.id, true),
    'DELETE /sources/:id/pause': (ctx, { actor, params }) => pauseSource(ctx, actor, params.id, false),
    'GET /sources/:id/file': (ctx, { params }) => downloadProgramme(ctx, params.id),
    async 'POST /sources/:id/review'(ctx, { params, body, locale }) {
      await saveReview(ctx, params.id, body);
      await syncNow(ctx, params.id);
      return describeSource(ctx.db, params.id, locale);
    },
    'GET /sources/:id/cancelled': (ctx, { params }) => listCancelled(ctx, params.id),
    'POST /sources/:id/keep': (ctx, { actor, params, body }) => keepPeople(ctx, actor, params.id, body.ids),
    'GET /api-keys': listKeys,
    'POST /api-keys': (ctx, { actor, body }) => issueKey(ctx, actor, body),
    'DELETE /api-keys/:id': (ctx, { actor, params }) => revokeKey(ctx, actor, params.id),
  },
  extensions: [
    onUnknownAddress.extend(lookForNewTickets),
    onPeopleChanged.extend(revokeOrphanedKeys),
    beforeRemoval.extend(barValidTickets),
  ],
  start: startSchedule,
};
