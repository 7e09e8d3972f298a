import type { Feature } from '../../lib/runtime/context';
import { agendaTemplate } from '../../utils/agenda-import/formats/template';
import { getForum } from '../forum/forum.service';
import { beforeErasure } from '../account/personal-data.extension-points';
import { beforeSessionDeleted } from '../programme/programme.extension-points';
import { addSampleSpeakerMatches } from './agenda-import.sample';
import { importAgenda, listSources } from './agenda-import.service';
import { rememberDeleted } from './deleted-imports.queries';
import { forgetImportedSpeakers } from './speaker-erasure.queries';
import { linkSpeakers, suggestLinks } from './speaker-links.service';
import { startPortraits } from './portraits.service';

export const agendaImport: Feature = {
  routes: {
    'POST /import/agenda': (ctx, { actor, file, query, body, locale }) =>
      importAgenda(ctx, actor, file, { ...query, ...body }, locale),
    'GET /import/agenda/sources': listSources,
    'GET /import/agenda/template': async (ctx) => ({
      content: agendaTemplate((await getForum(ctx)).startDate),
      fileName: 'agenda-template.csv',
    }),
    'GET /import/speaker-links': suggestLinks,
    'POST /import/speaker-links': (ctx, { actor, body }) => linkSpeakers(ctx, actor, body.links),
  },
  start: startPortraits,
  extensions: [
    beforeSessionDeleted.extend(rememberDeleted),
    beforeErasure.extend(async (_ctx, tx, { keepSpeakers }) => {
      if (!keepSpeakers) await forgetImportedSpeakers(tx);
    }),
  ],
  sample: addSampleSpeakerMatches,
};
