import { forumSetup } from '@core/types/api/forum';
import { email } from '@core/types/fields';
import { MINUTE, SECOND, SIGN_IN } from '@core/types/limits/common';
import { validate } from '@core/utils/i18n/validate';
import { openContext, type Context, type Product } from '../../lib/runtime/context';
import { keepHeapSmall } from '../../lib/runtime/heap';
import { version } from '../../lib/files/package-files';
import type { Settings } from '../../types/settings';
import { parseInput } from '../../utils/text/parse-input';
import { issueSignInLink } from '../account/sign-in-links.service';
import { findForum } from '../forum/forum.service';
import { createForum, issueSetupLink } from './setup.service';
import { hasDatabase, noForumIn } from '../operations/stored-data.service';
import { startServer } from './server.service';
import { english } from '../../utils/i18n/wording-for';
import { CommandError } from '../../types/command-error';

export type InitOptions = Record<'name' | 'timezone' | 'start' | 'end' | 'organiser', string>;

const OPTION_OF_FIELD: Record<string, string> = {
  startDate: 'start',
  endDate: 'end',
  organiserEmail: 'organiser',
};

/** Every acknowledged write is on disk and every job is leased, so a stop that hangs may be cut short. */
const LONGEST_STOP = 15 * SECOND;

/** Runs a command on the forum's data, and closes it afterwards. */
export async function withContext(
  product: Product,
  settings: Settings,
  command: (ctx: Context) => Promise<void>,
): Promise<void> {
  const ctx = await openContext(product, settings);
  try {
    await command(ctx);
  } finally {
    await ctx.close();
  }
}

export const untilStopped = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });

export async function serve(ctx: Context): Promise<void> {
  keepHeapSmall();
  const stopped = untilStopped();
  // A failed log write or an unhandled rejection must not end the process and drop every connection.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
  process.on('unhandledRejection', (err) => ctx.log.error({ err }, 'a promise was left unhandled'));
  const port = await startServer(ctx);
  ctx.log.info({ version, port, database: ctx.store.dialect }, 'started');
  ctx.print(`Serving ${ctx.settings.publicUrl} on ${ctx.settings.host} port ${port}`);
  if (!ctx.settings.smtpUrl) ctx.print('SMTP_URL is not set, so mail is printed here.');
  if (!(await findForum(ctx))) {
    ctx.print(
      `\nThere is no forum yet. Open this one-time link to set it up:\n\n  ${await issueSetupLink(ctx)}\n`,
    );
  }
  await stopped;
  ctx.log.info('stopping');
  setTimeout(() => {
    ctx.log.error('the stop took too long, and was cut short');
    process.exit(1);
  }, LONGEST_STOP).unref();
}

export async function init(
  ctx: Context,
  { name, timezone, start, end, organiser }: InitOptions,
): Promise<void> {
  const checked = validate(forumSetup, {
    name,
    timezone,
    startDate: start,
    endDate: end,
    organiserEmail: organiser,
  });
  if ('problems' in checked) {
    throw new CommandError(
      checked.problems
        .map(([field, problem]) => `--${OPTION_OF_FIELD[field] ?? field}: ${english.say(problem)}`)
        .join('\n'),
    );
  }
  const setup = checked.data;
  await ctx.write((tx) => createForum(ctx, tx, setup));
  ctx.print(`${setup.name} is set up. Run "conference serve", and sign in as ${setup.organiserEmail}.`);
}

export async function printSignIn(product: Product, settings: Settings, address: string): Promise<void> {
  if (!hasDatabase(settings)) throw noForumIn(settings);
  await withContext(product, settings, async (ctx) => {
    if (!(await findForum(ctx))) throw noForumIn(settings);
    const { link, code } = await ctx.write((tx) => issueSignInLink(ctx, tx, parseInput(email, address)));
    ctx.print(`Link: ${link}\nCode: ${code}\nThey work once, for ${SIGN_IN.validFor / MINUTE} minutes.`);
  });
}
