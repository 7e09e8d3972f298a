import type { AccountEvents } from './api/account';
import type { AgendaEvents } from './api/agenda';
import type { AgendaImportEvents } from './api/agenda-import';
import type { ChatEvents } from './api/chat';
import type { DirectMessagesEvents } from './api/direct-messages';
import type { LiveEvents } from './api/live';
import type { AssistantsEvents } from './api/assistants';
import type { MeetingAreasEvents } from './api/meeting-areas';
import type { MeetingsEvents } from './api/meetings';
import type { ParticipantsEvents } from './api/participants';
import type { PartnersEvents } from './api/partners';
import type { PeopleEvents } from './api/people';
import type { PollsEvents } from './api/polls';
import type { QuestionsEvents } from './api/questions';
import type { SeatsEvents } from './api/seats';
import type { SyncEvents } from './api/sync';
import type { UpdatesEvents } from './api/updates';

/** Every event that the server emits. */
export interface ServerEvents
  extends
    AccountEvents,
    AgendaEvents,
    AgendaImportEvents,
    ChatEvents,
    DirectMessagesEvents,
    LiveEvents,
    MeetingsEvents,
    MeetingAreasEvents,
    AssistantsEvents,
    ParticipantsEvents,
    PartnersEvents,
    PeopleEvents,
    PollsEvents,
    QuestionsEvents,
    SeatsEvents,
    SyncEvents,
    UpdatesEvents {}
