import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { toSessionRow } from '../../utils/programme/session-versions';
import { onAccountCreated, onPeopleChanged } from '../account/account.extension-points';
import { hasDuty } from '../registration/registration.extension-points';
import { dueReminders, withdrawnPushes } from '../push/push.extension-points';
import { beforeErasure, exportSections } from '../account/personal-data.extension-points';
import { eraseSpeakers } from './speaker-erasure.service';
import { announceViewChanges, dutiesChanged, standingChanged } from './audience.changes.service';
import { hiddenSessionPushes } from './audience.service';
import { followMembers, sessionUsing } from './planned-bookmarks.service';
import { groupsChanged, useOfGroup } from '../groups/groups.extension-points';
import { speaksOrModerates } from './visibility.queries';
import { byView } from './visibility.service';
import { dueSessions } from './reminders.service';
import { addSampleAgenda } from './add-programme.sample';
import { deleteLostBookmarks } from './bookmarks.queries';
import {
  exportBookmarks,
  listBookmarks,
  listLostBookmarks,
  removeBookmark,
  saveBookmark,
} from './bookmarks.service';
import { createRoom, deleteRoom, editRoom, listRooms } from './rooms.service';
import { selectListedSessions, selectSessionTexts } from './sessions.queries';
import { createSession, deleteSession, editSession, getSession, listSessions } from './sessions.service';
import { selectBios, selectSpeakerIdsByEmail, selectSpeakers } from './speakers.queries';
import {
  createSpeaker,
  deleteSpeaker,
  editSpeaker,
  getSpeaker,
  getSpeakerRecord,
  listSpeakers,
  publishSpeakers,
  replaceSpeakerPhoto,
} from './speakers.service';
import { programmeToolRoutes } from './programme-tools.routes';

export const programme: Feature = {
  routes: {
    ...programmeToolRoutes,
    'GET /sessions': (ctx, { actor }) => listSessions(ctx, actor),
    'GET /sessions/:id': (ctx, { actor, params }) => getSession(ctx, actor, params.id),
    'POST /sessions': (ctx, call) =>
      sendOnce(ctx, 'session', call, {
        create: (claim, body) => createSession(ctx, claim, body),
        repeat: (id) => editSession(ctx, id, {}),
        change: (id, body) => editSession(ctx, id, body),
      }),
    'PATCH /sessions/:id': (ctx, { params, body }) => editSession(ctx, params.id, body),
    'DELETE /sessions/:id': (ctx, { actor, params }) => deleteSession(ctx, actor, params.id),

    'GET /rooms': (ctx) => listRooms(ctx, null),
    'POST /rooms': (ctx, call) =>
      sendOnce(ctx, 'room', call, {
        create: (claim, body) => createRoom(ctx, claim, body),
        repeat: (id) => editRoom(ctx, id, {}),
        change: (id, body) => editRoom(ctx, id, body),
      }),
    'PATCH /rooms/:id': (ctx, { params, body }) => editRoom(ctx, params.id, body),
    'DELETE /rooms/:id': (ctx, { params }) => deleteRoom(ctx, params.id),

    'GET /speakers': (ctx, { actor }) => listSpeakers(ctx, actor),
    'GET /speakers/:id': (ctx, { actor, params }) => getSpeaker(ctx, actor, params.id),
    'GET /speakers/:id/record': (ctx, { params }) => getSpeakerRecord(ctx.db, params.id),
    'POST /speakers': (ctx, call) =>
      sendOnce(ctx, 'speaker', call, {
        create: (claim, body) => createSpeaker(ctx, claim, body),
        repeat: (id) => editSpeaker(ctx, id, {}),
        change: (id, { unlisted: _unlisted, ...body }) => editSpeaker(ctx, id, body),
      }),
    'PATCH /speakers/:id': (ctx, { params, body }) => editSpeaker(ctx, params.id, body),
    'DELETE /speakers/:id': (ctx, { params }) => deleteSpeaker(ctx, params.id),
    'PUT /speakers/:id/photo': (ctx, { params, file }) => replaceSpeakerPhoto(ctx, params.id, file.bytes),
    'DELETE /speakers/:id/photo': (ctx, { params }) => replaceSpeakerPhoto(ctx, params.id, null),

    'GET /bookmarks': (ctx, { actor }) => listBookmarks(ctx, actor),
    'PUT /bookmarks/:sessionId': (ctx, { actor, params, body }) =>
      saveBookmark(ctx, actor, params.sessionId, { ...body, add: true }),
    'PATCH /bookmarks/:sessionId': (ctx, { actor, params, body }) =>
      saveBookmark(ctx, actor, params.sessionId, { ...body, add: false }),
    'DELETE /bookmarks/:sessionId': (ctx, { actor, params }) => removeBookmark(ctx, actor, params.sessionId),
    'GET /lost-bookmarks': (ctx, { actor }) => listLostBookmarks(ctx, actor),
    'DELETE /lost-bookmarks': (ctx, { actor }) => ctx.write((tx) => deleteLostBookmarks(tx, actor.id)),
  },
  collections: {
    sessions: byView(async (db, ids, view) => (await selectListedSessions(db, ids, view)).map(toSessionRow)),
    sessionTexts: byView(selectSessionTexts),
    speakers: byView(selectSpeakers, 'speakers'),
    speakerTexts: byView(selectBios, 'speakers'),
    // Rooms belong to the venue too, so the map works while the agenda is held back.
    rooms: { load: listRooms },
  },
  start: announceViewChanges,
  extensions: [
    onPeopleChanged.extend(async (ctx, tx, { emails, userIds }) => {
      // Only people who have an account appear on a speaker's profile.
      if (userIds.length > 0) await publishSpeakers(ctx, tx, await selectSpeakerIdsByEmail(tx, emails));
    }),
    onPeopleChanged.extend((ctx, tx, { userIds }) => standingChanged(ctx, tx, userIds)),
    onAccountCreated.extend(async (ctx, tx, { email }) => {
      if (await speaksOrModerates(tx, email)) await dutiesChanged(ctx, tx);
    }),
    groupsChanged.extend(followMembers),
    useOfGroup.extend(sessionUsing),
    withdrawnPushes.extend(hiddenSessionPushes),
    hasDuty.extend(async (db, { email }) => (await selectSpeakerIdsByEmail(db, [email])).length > 0),
    dueReminders.extend(dueSessions),
    exportSections.extend(async (ctx, userId) => ({ bookmarks: await exportBookmarks(ctx, userId) })),
    beforeErasure.extend(eraseSpeakers),
  ],
  sample: addSampleAgenda,
};
