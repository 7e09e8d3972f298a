import type { Feature } from '../../lib/runtime/context';
import { hasDuty } from '../registration/registration.extension-points';
import { addSampleModerators } from './live-session.sample';
import { assignModerator, listModerators, isAssigned, myDuties, removeModerator } from './moderators.service';

export const liveSession: Feature = {
  routes: {
    'GET /moderation/mine': (ctx, { actor }) => myDuties(ctx, actor),
    'GET /moderators': (ctx) => listModerators(ctx.db),
    'POST /moderators': (ctx, { actor, body }) => assignModerator(ctx, actor, body),
    'DELETE /moderators/:id': (ctx, { actor, params }) => removeModerator(ctx, actor, params.id),
  },
  extensions: [hasDuty.extend((db, { email }) => isAssigned(db, email))],
  sample: addSampleModerators,
};
