import type { Feature } from '../../lib/runtime/context';
import { onAccessRevoked, onPeopleChanged } from '../account/account.extension-points';
import { acquaintances, onBlocked } from '../directory/directory.extension-points';
import { onDatesChanged, strandedByDates } from '../forum/forum.extension-points';
import { dueReminders } from '../push/push.extension-points';
import { beforeAccountDeleted, exportSections } from '../account/personal-data.extension-points';
import { acceptMeeting, cancelMeeting, declineMeeting } from './answers.service';
import { deleteFeed } from './calendar.queries';
import { endFeed, followedCalendar, getFeed, myCalendar, renewFeed } from './calendar.service';
import { endMeetingsBetween, endMeetingsOfSuspended, eraseMeetingsOf } from './endings.service';
import { mailUnseenNews, unseenNewsJob } from './meeting-news.service';
import { selectPartners } from './meetings.queries';
import { addSampleMeetings } from './meetings.sample';
import { dueMeetings, exportMeetings, listMeetings, markSeen } from './meetings.service';
import { proposeTime, requestMeeting } from './requests.service';
import { slotsInstead, slotsWith } from './slots.service';
import { cancelStranded, strandedMeetings } from './stranded-meetings.service';

export const meetings: Feature = {
  routes: {
    'GET /meetings': (ctx, { actor }) => listMeetings(ctx, actor),
    'GET /meetings/slots': (ctx, { actor, query }) => slotsWith(ctx, actor.id, query.inviteeId),
    'POST /meetings': (ctx, { actor, body }) => requestMeeting(ctx, actor, body),
    'POST /meetings/:id/accept': (ctx, { actor, params }) => acceptMeeting(ctx, actor, params.id),
    'POST /meetings/:id/decline': (ctx, { actor, params }) => declineMeeting(ctx, actor, params.id),
    'POST /meetings/:id/cancel': (ctx, { actor, params }) => cancelMeeting(ctx, actor, params.id),
    'GET /meetings/:id/slots': (ctx, { actor, params }) => slotsInstead(ctx, actor.id, params.id),
    'POST /meetings/:id/propose': (ctx, { actor, params, body }) => proposeTime(ctx, actor, params.id, body),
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
    exportSections.extend(exportMeetings),
    beforeAccountDeleted.extend(eraseMeetingsOf),
  ],
  sample: addSampleMeetings,
};
