import { Command } from 'commander';
import { Refusal } from '@core/types/errors';
import type { Context } from './lib/runtime/context';
import { version } from './lib/files/package-files';
import { product } from './routes';
import { demo } from './services/demo/demo.service';
import { init, printSignIn, serve, withContext, type InitOptions } from './services/runtime/commands.service';
import { readSettings } from './utils/operations/read-settings';
import { CommandError } from './types/command-error';

const run = (command: (ctx: Context) => Promise<void>): Promise<void> =>
  withContext(product, readSettings(process.env), command);

const program = new Command('conference')
  .description('A companion app for one multi-day forum. Settings come from the environment.')
  .version(version);

program
  .command('serve')
  .description('serve the API, the sockets and the web app')
  .action(() => run(serve));

program
  .command('demo')
  .description('serve a fictional sample forum on loopback')
  .action(() => demo(product, process.env['PORT']));

program
  .command('init')
  .description('set the forum up without a browser')
  .requiredOption('--name <name>', "the forum's name")
  .requiredOption('--timezone <zone>', 'an IANA time zone, such as Europe/Brussels')
  .requiredOption('--start <date>', 'the first day, as YYYY-MM-DD')
  .requiredOption('--end <date>', 'the last day, as YYYY-MM-DD')
  .requiredOption('--organiser <email>', "the first organiser's e-mail address")
  .action((options: InitOptions) => run((ctx) => init(ctx, options)));

program
  .command('sign-in <email>')
  .description('print a one-time sign-in link and code')
  .action((email: string) => printSignIn(product, readSettings(process.env), email));

program
  .command('backup <file>')
  .description('write all data and images to one file, also while the server runs')
  .action(async (file: string) => {
    const { backup } = await import('./services/operations/backup.service');
    console.log(await backup(product, readSettings(process.env), file));
  });

program
  .command('restore <file>')
  .description('load a backup into SQLite or PostgreSQL, with the server stopped')
  .option('--replace', 'delete the forum that is there now', false)
  .action(async (file: string, options: { replace: boolean }) => {
    const { restore } = await import('./services/operations/restore.service');
    console.log(await restore(product, readSettings(process.env), file, options));
  });

program
  .command('doctor')
  .description('check settings, database, mail and push, and say what to mend')
  .action(async () => {
    const { doctor } = await import('./services/operations/doctor.service');
    process.exitCode = (await doctor(product, process.env, console.log)) ? 0 : 1;
  });

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommandError) program.error(error.message);
  if (!(error instanceof Refusal)) throw error;
  const { english } = await import('./utils/i18n/wording-for');
  program.error(english.say(error.text));
}
