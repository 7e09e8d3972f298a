import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { listPolls, showPoll } from './poll-reads.service';
import { addSamplePolls } from './polls.sample';
import { closePoll, createPoll, deletePoll, editPoll, openPoll } from './polls.service';
import { announceLostVotes, exportVotes, vote } from './votes.service';

export const polls: Feature = {
  routes: {
    'GET /polls': (ctx, { actor, query }) => listPolls(ctx, actor, query.sessionId),
    'GET /polls/:id': (ctx, { actor, params }) => showPoll(ctx, actor, params.id),
    'PUT /polls/:id/vote': (ctx, { actor, params, body }) => vote(ctx, actor, params.id, body),
    'POST /polls': (ctx, call) =>
      sendOnce(ctx, `poll ${call.body.sessionId}`, call, {
        create: (claim, { sessionId, ...draft }) => createPoll(ctx, call.actor, claim, sessionId, draft),
        repeat: (id) => showPoll(ctx, call.actor, id),
        change: (id, { question, options }) => editPoll(ctx, call.actor, id, { question, options }),
      }),
    'PATCH /polls/:id': (ctx, { actor, params, body }) => editPoll(ctx, actor, params.id, body),
    'DELETE /polls/:id': (ctx, { actor, params, query }) =>
      deletePoll(ctx, actor, params.id, query.seenState),
    'POST /polls/:id/open': (ctx, { actor, params, body }) => openPoll(ctx, actor, params.id, body),
    'POST /polls/:id/close': (ctx, { actor, params, body }) => closePoll(ctx, actor, params.id, body.toDraft),
  },
  extensions: [
    exportSections.extend(async (ctx, userId) => ({ votes: await exportVotes(ctx.db, userId) })),
    beforeAccountDeleted.extend(announceLostVotes),
  ],
  sample: addSamplePolls,
};
