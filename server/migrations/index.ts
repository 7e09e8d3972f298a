import type { Migration } from '../src/types/database';
import { foundation } from './0001-foundation';
import { agenda } from './0002-agenda';
import { agendaImport } from './0003-agenda-import';
import { schedule } from './0004-schedule';
import { participants } from './0005-participants';
import { live } from './0006-live';
import { polls } from './0007-polls';
import { questions } from './0008-questions';
import { chat } from './0009-chat';
import { people } from './0010-people';
import { meetings } from './0011-meetings';
import { updates } from './0012-updates';
import { venue } from './0013-venue';
import { essentials } from './0014-essentials';
import { push } from './0015-push';
import { insights } from './0016-insights';
import { sends } from './0018-sends';
import { previews } from './0021-previews';
import { registrations } from './0022-registrations';
import { jobDelays } from './0023-job-delays';
import { searchWords } from './0025-search-words';
import { linkIssueTimes } from './0031-link-issue-times';
import { deletedImports } from './0032-deleted-imports';
import { storedPhrases } from './0033-stored-phrases';
import { userLocales } from './0034-user-locales';
import { translations } from './0035-translations';
import { groups } from './0040-groups';
import { seats } from './0041-seats';
import { checkIn } from './0042-check-in';
import { importMappings } from './0043-import-mappings';
import { sources } from './0044-sources';
import { fullerProgramme } from './0045-fuller-programme';
import { meetingTables } from './0046-meeting-tables';
import { partners } from './0047-partners';
import { directMessages } from './0048-direct-messages';
import { profiles } from './0049-profiles';

/** In the order in which they run. A released migration never changes. */
export const migrations: Migration[] = [
  foundation,
  agenda,
  agendaImport,
  schedule,
  participants,
  live,
  polls,
  questions,
  chat,
  people,
  meetings,
  updates,
  venue,
  essentials,
  push,
  insights,
  sends,
  previews,
  registrations,
  jobDelays,
  searchWords,
  linkIssueTimes,
  deletedImports,
  storedPhrases,
  userLocales,
  translations,
  groups,
  seats,
  checkIn,
  importMappings,
  sources,
  fullerProgramme,
  meetingTables,
  partners,
  directMessages,
  profiles,
];
