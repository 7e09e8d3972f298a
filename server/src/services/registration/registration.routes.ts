import { MINUTE } from '@core/types/limits/common';
import { repeat, type Feature } from '../../lib/runtime/context';
import { onPeopleChanged, signInByCode } from '../account/account.extension-points';
import { wordingFor } from '../../utils/i18n/wording-for';
import { getGuest, prepareGuest } from './guests.service';
import { addWalkIn, findPeople, getPerson, signInAtDesk } from './help-desk.service';
import { getInvitationStatus, invitationJob, invitePeople, sendInvitation } from './invitations.service';
import { indexList } from './list-changes.service';
import { importParticipants } from './participant-import.service';
import { addSampleRegistrants } from './registration.sample';
import { selectRoles } from './registrants.queries';
import { removePeople, removePerson } from './removal.service';
import { issuePass, listPasses, revokePass, signInReviewer } from './reviewers.service';
import { markUnindexed } from './search-index.queries';
import { editPerson, liftSuspension, suspendPerson } from './standing.service';

export const registration: Feature = {
  routes: {
    'GET /participants': (ctx) => selectRoles(ctx.store.scans),
    'POST /import/participants': (ctx, { actor, file, query, body, locale }) =>
      importParticipants(ctx, actor, file.bytes, { ...body, ...query }, wordingFor(locale)),
    'GET /desk/people': (ctx, { actor, query }) => findPeople(ctx, actor, query),
    'GET /desk/people/:id': (ctx, { actor, params }) => getPerson(ctx, actor, params.id),
    'POST /desk/people': (ctx, { actor, body }) => addWalkIn(ctx, actor, body),
    'PATCH /desk/people/:id': (ctx, { actor, params, body }) => editPerson(ctx, actor, params.id, body),
    'POST /desk/people/:id/sign-in': (ctx, { actor, params }) => signInAtDesk(ctx, actor, params.id),
    'PUT /desk/people/:id/suspension': (ctx, { actor, params, body }) =>
      suspendPerson(ctx, actor, params.id, body.reason),
    'DELETE /desk/people/:id/suspension': (ctx, { actor, params }) => liftSuspension(ctx, actor, params.id),
    'DELETE /desk/people/:id': (ctx, { actor, params }) => removePerson(ctx, actor, params.id),
    'GET /desk/people/:id/preparation': (ctx, { params }) => getGuest(ctx, params.id),
    'PATCH /desk/people/:id/preparation': (ctx, { actor, params, body }) =>
      prepareGuest(ctx, actor, params.id, body),
    'POST /desk/removals': (ctx, { actor, body }) => removePeople(ctx, actor, body.ids),
    'GET /invitations': (ctx) => getInvitationStatus(ctx),
    'POST /invitations': (ctx, { actor, body }) => invitePeople(ctx, actor, body),
    'GET /reviewers': (ctx) => listPasses(ctx),
    'POST /reviewers': (ctx, { actor, body }) => issuePass(ctx, actor, body),
    'DELETE /reviewers/:id': (ctx, { actor, params }) => revokePass(ctx, actor, params.id),
  },
  start(ctx) {
    ctx.outbox.handle(invitationJob, (invitation) => sendInvitation(ctx, invitation));
    // Otherwise the desk's first search would wait for everyone who has signed in since the import.
    repeat(ctx, MINUTE, () => indexList(ctx));
  },
  extensions: [
    onPeopleChanged.extend((_ctx, tx, { emails }) => markUnindexed(tx, emails)),
    signInByCode.extend(signInReviewer),
  ],
  sample: addSampleRegistrants,
};
