import type { Feature } from '../../lib/runtime/context';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { onBlocked } from '../directory/directory.extension-points';
import { actingFor, onMeetingsChanged } from '../meetings/meetings.extension-points';
import { hasDuty } from '../registration/registration.extension-points';
import { tellAssistants } from './assistant-news.service';
import { addSampleAssistant } from './assistants.sample';
import {
  endAssistance,
  endOnBlock,
  exportAssistance,
  isAssistant,
  listAssistance,
  listAssistantsOf,
  nameAssistantFor,
  nameOwnAssistant,
  refreshOnDeletion,
  revokeAssistantFor,
} from './assistants.service';
import { findPrincipal, getAssistedDay } from './assisted-day.service';

export const assistants: Feature = {
  routes: {
    'GET /assistants': (ctx, { actor }) => listAssistance(ctx.db, actor.email),
    'POST /assistants': (ctx, { actor, body }) => nameOwnAssistant(ctx, actor, body.userId),
    'DELETE /assistants/:id': (ctx, { actor, params }) => endAssistance(ctx, actor, params.id),
    'GET /assisting/:userId': (ctx, { actor, params }) => getAssistedDay(ctx, actor, params.userId),
    'GET /desk/people/:id/assistants': (ctx, { actor, params }) => listAssistantsOf(ctx, actor, params.id),
    'POST /desk/people/:id/assistants': (ctx, { actor, params, body }) =>
      nameAssistantFor(ctx, actor, params.id, body.email),
    'DELETE /desk/assistants/:id': (ctx, { actor, params }) => revokeAssistantFor(ctx, actor, params.id),
  },
  extensions: [
    actingFor.extend(findPrincipal),
    onMeetingsChanged.extend(tellAssistants),
    onBlocked.extend(endOnBlock),
    hasDuty.extend(isAssistant),
    exportSections.extend(exportAssistance),
    beforeAccountDeleted.extend(refreshOnDeletion),
  ],
  sample: addSampleAssistant,
};
