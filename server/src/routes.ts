import { migrations } from '../migrations/index';
import type { Product } from './lib/runtime/context';
import { account } from './services/account/account.routes';
import { agenda } from './services/programme/programme.routes';
import { agendaImport } from './services/agenda-import/agenda-import.routes';
import { chat } from './services/chat/chat.routes';
import { essentials } from './services/essentials/essentials.routes';
import { forum } from './services/forum/forum.routes';
import { host } from './services/runtime/runtime.routes';
import { images } from './services/images/images.routes';
import { insights } from './services/insights/insights.routes';
import { live } from './services/live-hub/live-hub.routes';
import { mail } from './services/mail/mail.routes';
import { meetings } from './services/meetings/meetings.routes';
import { operations } from './services/operations/operations.routes';
import { participants } from './services/registration/registration.routes';
import { people } from './services/directory/directory.routes';
import { polls } from './services/polls/polls.routes';
import { push } from './services/push/push.routes';
import { questions } from './services/questions/questions.routes';
import { schedule } from './services/delays/delays.routes';
import { sends } from './services/sends/sends.routes';
import { sync } from './services/sync/sync.routes';
import { updates } from './services/updates/updates.routes';
import { venue } from './services/venue/venue.routes';

/** Features start, and add to the sample forum, in this order. */
export const product: Product = {
  migrations,
  features: [
    host,
    forum,
    account,
    images,
    mail,
    sync,
    sends,
    agenda,
    agendaImport,
    schedule,
    participants,
    venue,
    essentials,
    updates,
    live,
    polls,
    questions,
    chat,
    people,
    meetings,
    push,
    insights,
    operations,
  ],
};
