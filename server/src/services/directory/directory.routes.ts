import type { Feature } from '../../lib/runtime/context';
import { onPeopleChanged } from '../account/account.extension-points';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { selectScanned } from './badges.queries';
import { getBadge, renewBadge, scanBadge } from './badges.service';
import { block, listBlocked, refreshBlockers, unblock } from './blocks.service';
import { selectAcquainted } from './connections.queries';
import {
  answerConnection,
  listConnections,
  removeConnection,
  requestConnection,
} from './connections.service';
import { indexPeople, searchDirectory } from './directory.service';
import { addSampleConnections } from './directory.sample';
import { getProfile, getVcard } from './profiles.service';
import { exportContacts, leaveDirectory } from './personal-data.service';
import { clearReportsOfDeleted } from './reports.queries';
import { clearReportsJob, handleReports, listReports, reopenReports, reportPerson } from './reports.service';
import { acquaintances } from './directory.extension-points';
import { listFacets, listSuggestions } from './suggestions.service';

export const directory: Feature = {
  routes: {
    'GET /users': (ctx, { actor, query }) => searchDirectory(ctx, actor, query),
    'GET /users/:id': (ctx, { actor, params }) => getProfile(ctx, actor, params.id),
    'GET /users/:id/vcard': (ctx, { actor, params }) => getVcard(ctx, actor, params.id),
    'GET /suggestions': (ctx, { actor }) => listSuggestions(ctx, actor),
    'GET /directory/facets': (ctx) => listFacets(ctx),
    'GET /connections': (ctx, { actor }) => listConnections(ctx, actor),
    'POST /connections': (ctx, { actor, body }) => requestConnection(ctx, actor, body.toUserId),
    'POST /connections/:id/accept': (ctx, { actor, params }) =>
      answerConnection(ctx, actor, params.id, 'accepted'),
    'POST /connections/:id/decline': (ctx, { actor, params }) =>
      answerConnection(ctx, actor, params.id, 'declined'),
    'DELETE /connections/:id': (ctx, { actor, params }) => removeConnection(ctx, actor, params.id),
    'GET /me/badge': (ctx, { actor }) => getBadge(ctx, actor),
    'POST /me/badge/renew': (ctx, { actor }) => renewBadge(ctx, actor),
    'POST /badges/scan': (ctx, { actor, body }) => scanBadge(ctx, actor, body.code),
    'GET /blocks': (ctx, { actor }) => listBlocked(ctx.db, actor),
    'PUT /blocks/:userId': (ctx, { actor, params }) => block(ctx, actor, params.userId),
    'DELETE /blocks/:userId': (ctx, { actor, params }) => unblock(ctx, actor, params.userId),
    'POST /users/:id/report': (ctx, { actor, params, body }) => reportPerson(ctx, actor, params.id, body),
    'GET /person-reports': (ctx, { actor }) => listReports(ctx, actor),
    'POST /person-reports/handle': (ctx, { actor, body }) => handleReports(ctx, actor, body),
    'POST /person-reports/reopen': (ctx, { actor, body }) => reopenReports(ctx, actor, body),
  },
  start: (ctx) =>
    ctx.outbox.handle(clearReportsJob, (ids) => ctx.write((tx) => clearReportsOfDeleted(tx, ids))),
  extensions: [
    onPeopleChanged.extend(async (ctx, tx, { userIds }) => {
      await indexPeople(ctx, tx, userIds);
      await refreshBlockers(ctx, tx, userIds);
    }),
    acquaintances.extend(async (db, viewerId, userIds) => [
      ...(await selectAcquainted(db, viewerId, userIds)),
      ...(await selectScanned(db, viewerId, userIds)),
    ]),
    exportSections.extend(exportContacts),
    beforeAccountDeleted.extend(leaveDirectory),
  ],
  sample: addSampleConnections,
};
