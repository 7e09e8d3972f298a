import type { Feature } from '../../lib/runtime/context';
import { version } from '../../lib/files/package-files';
import { previewDates } from './dates-change.service';
import { selectForum } from './forum.queries';
import { addSampleLogo } from './forum.sample';
import { changeForum, findForum, getForum, replaceLogo } from './forum.service';

export const forum: Feature = {
  routes: {
    'GET /config': async (ctx) => ({
      forum: await findForum(ctx),
      publicUrl: ctx.settings.publicUrl,
      mailGoesToTerminal: !ctx.settings.smtpUrl,
      oneSignalAppId: ctx.settings.oneSignal?.appId ?? null,
      bugsnagApiKey: ctx.settings.bugsnagApiKey,
      version,
    }),
    'GET /forum': (ctx) => getForum(ctx),
    'PATCH /forum': (ctx, { actor, body: { fingerprint, ...patch } }) =>
      changeForum(ctx, actor, patch, fingerprint),
    'POST /forum/preview': async (ctx, { body }) => previewDates(ctx, ctx.db, await getForum(ctx), body),
    'PUT /forum/logo': (ctx, { file }) => replaceLogo(ctx, file.bytes),
    'DELETE /forum/logo': (ctx) => replaceLogo(ctx, null),
  },
  sample: addSampleLogo,
  collections: {
    // Not from the cache, which may trail the revision by a signal's journey.
    forum: { load: async (ctx) => [await selectForum(ctx.db)].filter((row) => row !== null) },
  },
};
