import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { onPeopleChanged } from '../account/account.extension-points';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { onAccessChanged, onSessionsChanged } from '../programme/programme.extension-points';
import { byView, viewOf } from '../programme/visibility.service';
import { hasDuty } from '../registration/registration.extension-points';
import { countVisit, getOwnCounts, listCounts } from './counts.service';
import { exportLeads, exportPartnerData, getMyPartners, listLeads } from './lead-lists.service';
import { refreshLeadsOf, scanLead, setNote, shareDetails, withdrawDetails } from './leads.service';
import { addSamplePartners } from './partners.sample';
import {
  addPartner,
  arrangePartners,
  changePartner,
  listPartners,
  removePartner,
  replaceLogo,
  republishPresenters,
  setPresenting,
} from './partners.service';
import { isStaff, listStaff, listStaffCards, requireStaff, setStaff } from './staff.service';

export const partners: Feature = {
  routes: {
    'GET /partners': async (ctx, { actor }) => listPartners(ctx.db, null, await viewOf(ctx, actor)),
    'POST /partners': (ctx, call) =>
      sendOnce(ctx, 'partner', call, {
        create: (claim, body) => addPartner(ctx, call.actor, body, claim),
        repeat: (id) => changePartner(ctx, call.actor, id, {}),
        change: (id, body) => changePartner(ctx, call.actor, id, body),
      }),
    'PUT /partners/order': (ctx, { body }) => arrangePartners(ctx, body.ids),
    'PATCH /partners/:id': (ctx, { actor, params, body }) => changePartner(ctx, actor, params.id, body),
    'DELETE /partners/:id': (ctx, { actor, params }) => removePartner(ctx, actor, params.id),
    'PUT /partners/:id/logo': (ctx, { actor, params, file }) =>
      replaceLogo(ctx, actor, params.id, file.bytes),
    'DELETE /partners/:id/logo': (ctx, { actor, params }) => replaceLogo(ctx, actor, params.id, null),
    async 'PATCH /partners/:id/page'(ctx, { actor, params, body }) {
      await requireStaff(ctx.db, actor, params.id);
      return changePartner(ctx, actor, params.id, body);
    },
    async 'PUT /partners/:id/page/logo'(ctx, { actor, params, file }) {
      await requireStaff(ctx.db, actor, params.id);
      return replaceLogo(ctx, actor, params.id, file.bytes);
    },
    async 'DELETE /partners/:id/page/logo'(ctx, { actor, params }) {
      await requireStaff(ctx.db, actor, params.id);
      return replaceLogo(ctx, actor, params.id, null);
    },
    'PUT /partners/:id/sessions/:sessionId': (ctx, { actor, params: { id, sessionId } }) =>
      setPresenting(ctx, actor, { partnerId: id, sessionId }, true),
    'DELETE /partners/:id/sessions/:sessionId': (ctx, { actor, params: { id, sessionId } }) =>
      setPresenting(ctx, actor, { partnerId: id, sessionId }, false),
    'GET /partners/:id/staff': (ctx, { actor, params }) => listStaffCards(ctx, actor, params.id),
    'GET /partners/:id/staff-list': (ctx, { params }) => listStaff(ctx.db, params.id),
    'PUT /partners/:id/staff/:email': (ctx, { actor, params }) =>
      setStaff(ctx, actor, params.id, params.email, true),
    'DELETE /partners/:id/staff/:email': (ctx, { actor, params }) =>
      setStaff(ctx, actor, params.id, params.email, false),
    'PUT /partners/:id/visit': (ctx, { actor, params }) => countVisit(ctx, actor, params.id),
    'GET /partners/:id/counts': (ctx, { actor, params }) => getOwnCounts(ctx.db, actor, params.id),
    'GET /partner-counts': (ctx) => listCounts(ctx.db),

    'GET /me/partners': (ctx, { actor }) => getMyPartners(ctx.db, actor),
    'PUT /partners/:id/consent': (ctx, { actor, params }) => shareDetails(ctx, actor, params.id),
    'DELETE /partners/:id/consent': (ctx, { actor, params }) => withdrawDetails(ctx, actor, params.id),
    'POST /partners/:id/scans': (ctx, { actor, params, body }) => scanLead(ctx, actor, params.id, body),
    'GET /partners/:id/leads': (ctx, { actor, params }) => listLeads(ctx.db, actor, params.id),
    'GET /partners/:id/leads.csv': (ctx, { actor, params, query, locale }) =>
      exportLeads(ctx, actor, params.id, query.separator === 'comma' ? ',' : ';', locale),
    'PUT /leads/:id/notes/:noteId': (ctx, { actor, params, body }) =>
      setNote(ctx, actor, params.id, params.noteId, body.text),
    'DELETE /leads/:id/notes/:noteId': (ctx, { actor, params }) =>
      setNote(ctx, actor, params.id, params.noteId, null),
  },
  collections: { partners: byView(listPartners) },
  extensions: [
    onPeopleChanged.extend((ctx, tx, { userIds }) => refreshLeadsOf(ctx, tx, userIds)),
    beforeAccountDeleted.extend((ctx, tx, userId) => refreshLeadsOf(ctx, tx, [userId])),
    hasDuty.extend(isStaff),
    exportSections.extend(exportPartnerData),
    onAccessChanged.extend((ctx, tx, { sessionIds = [] }) => republishPresenters(ctx, tx, sessionIds)),
    onSessionsChanged.extend((ctx, tx, { revised, removed }) =>
      republishPresenters(
        ctx,
        tx,
        [...revised.map(({ after }) => after), ...removed].map(({ id }) => id),
      ),
    ),
  ],
  sample: addSamplePartners,
};
