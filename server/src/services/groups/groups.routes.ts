import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { exportSections } from '../account/personal-data.extension-points';
import { joinGroups } from '../registration/registration.extension-points';
import { joinListedGroups } from './listed-groups.service';
import { createGroup, deleteGroup, editGroup, getGroup, listGroups } from './groups.service';
import { editMembers, exportGroups, listMembers, setMember } from './member-lists.service';
import { onAccountCreated } from '../account/account.extension-points';
import { announceMemberChanges, welcomeMember } from './members.service';
import { currentMemberships } from './viewers.service';
import { addSampleGroups } from './groups.sample';

export const groups: Feature = {
  routes: {
    'GET /groups': (ctx, { query }) => listGroups(ctx.db, query.member),
    'GET /groups/:id': (ctx, { params }) => getGroup(ctx.db, params.id),
    'POST /groups': (ctx, call) =>
      sendOnce(ctx, 'group', call, {
        create: (claim, body) => createGroup(ctx, body, claim),
        repeat: (id) => getGroup(ctx.db, id),
        change: (id, body) => editGroup(ctx, id, body),
      }),
    'PATCH /groups/:id': (ctx, { params, body }) => editGroup(ctx, params.id, body),
    'DELETE /groups/:id': (ctx, { actor, params }) => deleteGroup(ctx, actor, params.id),
    'GET /groups/:id/members': (ctx, { params, query }) => listMembers(ctx.db, params.id, query),
    'POST /groups/:id/members': (ctx, { actor, params, body }) => editMembers(ctx, actor, params.id, body),
    'PUT /groups/:id/members/:email': (ctx, { actor, params }) => setMember(ctx, actor, params, 'add'),
    'DELETE /groups/:id/members/:email': (ctx, { actor, params }) => setMember(ctx, actor, params, 'remove'),
  },
  sample: addSampleGroups,
  async start(ctx) {
    await currentMemberships(ctx);
    announceMemberChanges(ctx);
  },
  extensions: [
    joinGroups.extend(joinListedGroups),
    onAccountCreated.extend(welcomeMember),
    exportSections.extend(exportGroups),
  ],
};
