import type { Feature } from '../../lib/runtime/context';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { askQuestion } from './asking.service';
import { listQuestions } from './question-reads.service';
import { reportQuestion } from './question-reports.service';
import { addSampleQuestions } from './questions.sample';
import { announceLostQuestions, deleteQuestion, exportQuestions, reviewQuestion } from './questions.service';
import { setUpvote } from './upvotes.service';

export const questions: Feature = {
  routes: {
    'GET /questions': (ctx, { actor, query }) => listQuestions(ctx, actor, query.sessionId),
    'POST /questions': (ctx, { actor, body }) => askQuestion(ctx, actor, body),
    'PATCH /questions/:id': (ctx, { actor, params, body }) => reviewQuestion(ctx, actor, params.id, body),
    'DELETE /questions/:id': (ctx, { actor, params }) => deleteQuestion(ctx, actor, params.id),
    'POST /questions/:id/report': (ctx, { actor, params }) => reportQuestion(ctx, actor, params.id),
    'PUT /questions/:id/upvote': (ctx, { actor, params }) => setUpvote(ctx, actor, params.id, true),
    'DELETE /questions/:id/upvote': (ctx, { actor, params }) => setUpvote(ctx, actor, params.id, false),
  },
  extensions: [
    exportSections.extend((ctx, userId) => exportQuestions(ctx.db, userId)),
    beforeAccountDeleted.extend(announceLostQuestions),
  ],
  sample: addSampleQuestions,
};
