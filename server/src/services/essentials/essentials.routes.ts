import type { Feature } from '../../lib/runtime/context';
import { sendOnce } from '../../lib/sends/send-once';
import { selectPages } from './essentials.queries';
import { addSamplePages } from './essentials.sample';
import { addPage, arrangePages, changePage, listPages, pageUsing, removePage } from './essentials.service';
import { useOfGroup } from '../groups/groups.extension-points';
import { byGroups } from '../groups/viewers.service';

export const essentials: Feature = {
  routes: {
    'GET /essentials': (ctx, { actor }) => listPages(ctx, actor),
    'POST /essentials': (ctx, call) =>
      sendOnce(ctx, 'page', call, {
        create: (claim, body) => addPage(ctx, body, claim),
        repeat: (id) => changePage(ctx, id, {}),
        change: (id, body) => changePage(ctx, id, body),
      }),
    'PUT /essentials/order': (ctx, { body }) => arrangePages(ctx, body.ids),
    'PATCH /essentials/:id': (ctx, { params, body }) => changePage(ctx, params.id, body),
    'DELETE /essentials/:id': (ctx, { params }) => removePage(ctx, params.id),
  },
  collections: { essentials: byGroups((ctx, ids) => selectPages(ctx.db, ids)) },
  extensions: [useOfGroup.extend(pageUsing)],
  sample: addSamplePages,
};
