import type { Feature } from '../../lib/runtime/context';
import { listBadges, printBadges } from './badge-prints.service';
import { addSampleArrivals } from './check-in.sample';
import { changedParts } from './door-list.service';
import { getRule, listDoors } from './doors.service';
import { checkPerson, listPresent, recordScan } from './scans.service';

export const checkIn: Feature = {
  routes: {
    'POST /door/list': (ctx, { body }) => changedParts(ctx, body.tags),
    'GET /door/sessions': (ctx, { actor }) => listDoors(ctx, actor),
    'GET /door/sessions/:id': (ctx, { actor, params }) => getRule(ctx, actor, params.id),
    'GET /door/present': (ctx, { actor, query }) => listPresent(ctx, actor, query),
    'POST /door/check': (ctx, { actor, body }) => checkPerson(ctx, actor, body),
    'PUT /door/scans/:id': (ctx, { actor, params, body }) => recordScan(ctx, actor, params.id, body),
    'GET /printed-badges': (ctx, { actor, query }) => listBadges(ctx, actor, query),
    'POST /printed-badges': (ctx, { actor, body }) => printBadges(ctx, actor, body),
  },
  sample: addSampleArrivals,
};
