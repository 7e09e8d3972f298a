import { mayAsk } from '../../guards/may-ask';
import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { onAccessRevoked, onPeopleChanged } from '../account/account.extension-points';
import { acquaintances, onBlocked, takesMeetingsFrom } from '../directory/directory.extension-points';
import { onDatesChanged, strandedByDates } from '../forum/forum.extension-points';
import { dueReminders } from '../push/push.extension-points';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { hasDuty } from '../registration/registration.extension-points';
import { acceptMeeting, cancelMeeting, declineMeeting } from './answers.service';
import { getSheet, isHost } from './area-sheets.service';
import { addSampleArea } from './areas.sample';
import { addArea, changeArea, listAreas, removeArea } from './areas.service';
import { principalOf } from './assisted.service';
import { deleteFeed } from './calendar.queries';
import { endFeed, followedCalendar, getFeed, myCalendar, renewFeed } from './calendar.service';
import { endMeetingsBetween, endMeetingsOfSuspended, eraseMeetingsOf } from './endings.service';
import { mailUnseenNews, unseenNewsJob } from './meeting-news.service';
import { selectPartners } from './meetings.queries';
import { addSampleMeetings } from './meetings.sample';
import { dueMeetings, exportMeetings, listMeetings, markSeen } from './meetings.service';
import { proposeTime, requestMeeting } from './requests.service';
import { askFacts, changeRule, listRules } from './rules.service';
import { slotsInstead, slotsWith } from './slots.service';
import { cancelStranded, strandedMeetings } from './stranded-meetings.service';
import { listUnavailable, markUnavailable, unmarkUnavailable } from './unavailable.service';

export const meetings: Feature = {
  routes: {
    'GET /meetings': (ctx, { actor }) => listMeetings(ctx, actor),
    'GET /meetings/slots': async (ctx, call) => slotsWith(ctx, await principalOf(ctx, call), call.query),
    'POST /meetings': async (ctx, call) => requestMeeting(ctx, await principalOf(ctx, call), call.body),
    'POST /meetings/:id/accept': async (ctx, call) =>
      acceptMeeting(ctx, await principalOf(ctx, call), call.params.id),
    'POST /meetings/:id/decline': async (ctx, call) =>
      declineMeeting(ctx, await principalOf(ctx, call), call.params.id),
    'POST /meetings/:id/cancel': async (ctx, call) =>
      cancelMeeting(ctx, await principalOf(ctx, call), call.params.id),
    'GET /meetings/:id/slots': async (ctx, call) =>
      slotsInstead(ctx, await principalOf(ctx, call), call.params.id, call.query.meetingPoint),
    'POST /meetings/:id/propose': async (ctx, call) =>
      proposeTime(ctx, await principalOf(ctx, call), call.params.id, call.body),
    'GET /meeting-areas': (ctx, { actor }) => listAreas(ctx, actor),
    'POST /meeting-areas': (ctx, call) =>
      sendOnce(ctx, 'meeting-area', call, {
        create: (claim, body) => addArea(ctx, call.actor, body, claim),
        repeat: (id) => changeArea(ctx, call.actor, id, {}),
        change: (id, body) => changeArea(ctx, call.actor, id, body),
      }),
    'PATCH /meeting-areas/:id': (ctx, { actor, params, body }) => changeArea(ctx, actor, params.id, body),
    'DELETE /meeting-areas/:id': (ctx, { actor, params }) => removeArea(ctx, actor, params.id),
    'GET /meeting-areas/:id/sheet': (ctx, { actor, params, query }) =>
      getSheet(ctx, actor, params.id, query.date),
    'GET /meeting-rules': (ctx) => listRules(ctx.db),
    'PATCH /meeting-rules/:id': (ctx, { actor, params, body }) => changeRule(ctx, actor, params.id, body),
    'GET /unavailable-times': (ctx, { actor }) => listUnavailable(ctx.db, actor.id),
    'POST /unavailable-times': (ctx, { actor, body }) => markUnavailable(ctx, actor.id, body),
    'DELETE /unavailable-times/:id': (ctx, { actor, params }) => unmarkUnavailable(ctx, actor.id, params.id),
    'POST /meetings/seen': (ctx, { actor, body }) => markSeen(ctx, actor.id, body.upTo),
    'GET /me/calendar': (ctx, { actor }) => myCalendar(ctx, actor),
    'GET /me/calendar-feed': (ctx, { actor }) => getFeed(ctx, actor.id),
    'POST /me/calendar-feed': (ctx, { actor }) => renewFeed(ctx, actor),
    'DELETE /me/calendar-feed': (ctx, { actor }) => endFeed(ctx, actor.id),
    'GET /calendars/:secret/my-day.ics': (ctx, { params }) => followedCalendar(ctx, params.secret),
  },
  start: (ctx) => ctx.outbox.handle(unseenNewsJob, (news) => mailUnseenNews(ctx, news)),
  extensions: [
    onPeopleChanged.extend((ctx, tx, { userIds }) => endMeetingsOfSuspended(ctx, tx, userIds)),
    onAccessRevoked.extend((_ctx, tx, userId) => deleteFeed(tx, userId)),
    onBlocked.extend(endMeetingsBetween),
    strandedByDates.extend(strandedMeetings),
    onDatesChanged.extend(cancelStranded),
    dueReminders.extend(dueMeetings),
    acquaintances.extend(selectPartners),
    takesMeetingsFrom.extend(async (db, viewerId, person) => mayAsk(await askFacts(db, viewerId, person))),
    hasDuty.extend(isHost),
    exportSections.extend(exportMeetings),
    beforeAccountDeleted.extend(eraseMeetingsOf),
  ],
  async sample(ctx, sample) {
    await addSampleMeetings(ctx, sample);
    await addSampleArea(ctx, sample);
  },
};
