import type { Feature } from '../../lib/runtime/context';
import { onPeopleChanged } from '../account/account.extension-points';
import { beforeAccountDeleted } from '../account/personal-data.extension-points';
import {
  onAccessChanged,
  onSessionsChanged,
  sessionFollowers,
} from '../programme/programme.extension-points';
import { giveUpSeat, listSeats, reserveSeat } from './reservations.service';
import { followAccess, followSessions, followSuspensions, releaseSeatsOf } from './seat-changes.service';
import { startSeatCounts, watchSeats } from './seat-counts.service';
import { exportHolders, listHolders, seatPerson, unseatPerson } from './seat-lists.service';
import { mailSeatNews, seatMail } from './seat-news.service';
import { selectSeatsIn } from './seats.queries';
import { addSampleSeats } from './seats.sample';

export const seats: Feature = {
  routes: {
    'GET /seats': (ctx, { actor }) => listSeats(ctx, actor),
    'PUT /sessions/:id/seat': (ctx, { actor, params, body }) =>
      reserveSeat(ctx, actor, params.id, body.giveUp),
    'DELETE /sessions/:id/seat': (ctx, { actor, params }) => giveUpSeat(ctx, actor, params.id),
    'GET /sessions/:id/seats': (ctx, { params }) => listHolders(ctx, params.id),
    'GET /sessions/:id/seats/export': (ctx, { actor, params, query, locale }) =>
      exportHolders(ctx, actor, params.id, query.separator === 'comma' ? ',' : ';', locale),
    'PUT /sessions/:id/seats/:email': (ctx, { actor, params }) => seatPerson(ctx, actor, params),
    'DELETE /sessions/:id/seats/:email': (ctx, { actor, params }) => unseatPerson(ctx, actor, params),
  },
  socketEvents: { 'seats:watch': (ctx, socket, { sessionIds }) => watchSeats(ctx, socket, sessionIds) },
  start(ctx) {
    startSeatCounts(ctx);
    ctx.outbox.handle(seatMail, (letter) => mailSeatNews(ctx, letter));
  },
  extensions: [
    onSessionsChanged.extend(followSessions),
    onAccessChanged.extend(followAccess),
    sessionFollowers.extend(selectSeatsIn),
    onPeopleChanged.extend((ctx, tx, { userIds }) => followSuspensions(ctx, tx, userIds)),
    beforeAccountDeleted.extend(async (ctx, tx, userId) => void (await releaseSeatsOf(ctx, tx, [userId]))),
  ],
  sample: addSampleSeats,
};
