import { accountApi } from './api/account';
import { agendaApi } from './api/agenda';
import { agendaImportApi } from './api/agenda-import';
import { chatApi, chatClientEvents } from './api/chat';
import { checkInApi } from './api/check-in';
import { directMessagesApi } from './api/direct-messages';
import { sourcesApi } from './api/sources';
import { essentialsApi } from './api/essentials';
import { forumApi } from './api/forum';
import { groupsApi } from './api/groups';
import { insightsApi } from './api/insights';
import { liveApi, liveClientEvents } from './api/live';
import { materialsApi } from './api/materials';
import { assistantsApi } from './api/assistants';
import { availabilityApi } from './api/availability';
import { guestsApi } from './api/guests';
import { meetingAreasApi } from './api/meeting-areas';
import { meetingsApi } from './api/meetings';
import { operationsApi } from './api/operations';
import { participantsApi } from './api/participants';
import { partnersApi } from './api/partners';
import { peopleApi } from './api/people';
import { pollsApi } from './api/polls';
import { programmeToolsApi } from './api/programme-tools';
import { pushApi } from './api/push';
import { questionsApi } from './api/questions';
import { scheduleApi } from './api/schedule';
import { seatsApi, seatsClientEvents } from './api/seats';
import { sendsApi } from './api/sends';
import { suggestionsApi } from './api/suggestions';
import { syncApi } from './api/sync';
import { updatesApi } from './api/updates';
import { venueApi } from './api/venue';

/** Every endpoint. The app imports only its type, so no schema reaches the first screen. */
export const contract = {
  ...accountApi,
  ...agendaApi,
  ...agendaImportApi,
  ...sourcesApi,
  ...chatApi,
  ...checkInApi,
  ...directMessagesApi,
  ...essentialsApi,
  ...forumApi,
  ...groupsApi,
  ...insightsApi,
  ...liveApi,
  ...materialsApi,
  ...meetingsApi,
  ...meetingAreasApi,
  ...availabilityApi,
  ...assistantsApi,
  ...guestsApi,
  ...operationsApi,
  ...participantsApi,
  ...partnersApi,
  ...peopleApi,
  ...pollsApi,
  ...programmeToolsApi,
  ...pushApi,
  ...questionsApi,
  ...scheduleApi,
  ...seatsApi,
  ...sendsApi,
  ...suggestionsApi,
  ...syncApi,
  ...updatesApi,
  ...venueApi,
};
export type Contract = typeof contract;

/** Every event that a signed-in client may emit. */
export const clientEvents = { ...liveClientEvents, ...chatClientEvents, ...seatsClientEvents };
export type ClientEventContract = typeof clientEvents;
