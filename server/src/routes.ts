import { migrations } from '../migrations/index';
import type { Feature, Product } from './lib/runtime/context';
import { account } from './services/account/account.routes';
import { agendaImport } from './services/agenda-import/agenda-import.routes';
import { assistants } from './services/assistants/assistants.routes';
import { audit } from './services/audit/audit.routes';
import { chat } from './services/chat/chat.routes';
import { checkIn } from './services/check-in/check-in.routes';
import { delays } from './services/delays/delays.routes';
import { directMessages } from './services/direct-messages/direct-messages.routes';
import { directory } from './services/directory/directory.routes';
import { essentials } from './services/essentials/essentials.routes';
import { forum } from './services/forum/forum.routes';
import { groups } from './services/groups/groups.routes';
import { images } from './services/images/images.routes';
import { insights } from './services/insights/insights.routes';
import { liveHub } from './services/live-hub/live-hub.routes';
import { liveSession } from './services/live-session/live-session.routes';
import { mail } from './services/mail/mail.routes';
import { meetings } from './services/meetings/meetings.routes';
import { operations } from './services/operations/operations.routes';
import { partners } from './services/partners/partners.routes';
import { polls } from './services/polls/polls.routes';
import { privacy } from './services/privacy/privacy.routes';
import { programme } from './services/programme/programme.routes';
import { push } from './services/push/push.routes';
import { questions } from './services/questions/questions.routes';
import { registration } from './services/registration/registration.routes';
import { runtime } from './services/runtime/runtime.routes';
import { seats } from './services/seats/seats.routes';
import { sends } from './services/sends/sends.routes';
import { sources } from './services/sources/sources.routes';
import { sync } from './services/sync/sync.routes';
import { updates } from './services/updates/updates.routes';
import { venue } from './services/venue/venue.routes';

/**
 * Every folder of `services`, in order. A feature imports only those before it, which `npm test` checks.
 * Features also start, run their extensions and add to the sample forum in this order.
 */
const featureOrder: Record<string, Feature> = {
  audit,
  images,
  sync,
  forum,
  mail,
  account,
  sends,
  push,
  registration,
  groups,
  programme,
  seats,
  directory,
  meetings,
  assistants,
  directMessages,
  liveSession,
  polls,
  questions,
  chat,
  liveHub,
  checkIn,
  delays,
  agendaImport,
  sources,
  venue,
  partners,
  updates,
  essentials,
  insights,
  privacy,
  operations,
  runtime,
  demo: {},
};

export const product: Product = { migrations, features: Object.values(featureOrder) };
