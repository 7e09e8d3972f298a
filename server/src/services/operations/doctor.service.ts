import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@core/types/limits/common';
import type { Product } from '../../lib/runtime/context';
import { Mailer, RefusedSender } from '../../lib/vendors/mailer';
import { version, webAppFolder } from '../../lib/files/package-files';
import type { Finding } from '../../types/finding';
import { fail, ok, warn } from '../../utils/operations/findings';
import type { Settings } from '../../types/settings';
import { isLoopback } from '../../utils/operations/loopback';
import { judgeOpenFiles } from '../../utils/operations/open-files';
import { readSettings } from '../../utils/operations/read-settings';
import { checkPush } from '../push/push-check.service';
import { checkData, checkLinkedSources } from './doctor-data.service';
import { countParticipants, selectAddressOutside } from './operations.queries';
import { hasDatabase, withStore } from './stored-data.service';
import { CommandError } from '../../types/command-error';

const PATIENCE = 5 * SECOND;

function causeOf(error: unknown): string {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause ? causeOf(cause) : message || String(code);
}

async function checkAddress({ publicUrl, trustProxy }: Settings): Promise<Finding[]> {
  const findings: Finding[] = [];
  if (isLoopback(new URL(publicUrl).hostname)) {
    findings.push(warn(`Only this machine can open ${publicUrl}. Set PUBLIC_URL before the forum.`));
  } else if (!trustProxy) {
    findings.push(warn('TRUST_PROXY is not set, so every client seems to come from your proxy. Set it.'));
  }
  const answer = await fetch(`${publicUrl}/api/ready`, { signal: AbortSignal.timeout(PATIENCE) }).then(
    (response) => (response.ok && response.headers.has('x-server-time')) || `it answered ${response.status}`,
    causeOf,
  );
  return [
    ...findings,
    answer === true
      ? ok(`The server answers at ${publicUrl}.`)
      : warn(`No server is ready at ${publicUrl} (${answer}). If one runs, check the proxy and PUBLIC_URL.`),
  ];
}

async function checkMail(settings: Settings): Promise<Finding[]> {
  if (!settings.smtpUrl) return [warn('SMTP_URL is not set, so mail is printed to the terminal.')];
  const { host } = new URL(settings.smtpUrl);
  const sender = /[^<\s]+@[^>\s]+/.exec(settings.mailFrom)?.[0] ?? settings.mailFrom;
  // Only a recipient at another domain shows whether the server relays.
  const outsider = hasDatabase(settings)
    ? await withStore(settings, ({ db }) => selectAddressOutside(db, sender.replace(/.*@/, ''))).catch(
        () => undefined,
      )
    : undefined;
  try {
    await new Mailer(settings, () => undefined).verify(outsider ?? sender);
    return [ok(`${host} accepts mail from ${settings.mailFrom}.`)];
  } catch (error) {
    return [
      fail(
        error instanceof RefusedSender
          ? `${host} refuses mail from ${settings.mailFrom} (${error.message}). Check MAIL_FROM and the login in SMTP_URL.`
          : `${host} cannot be used (${causeOf(error)}). Check the address and login in SMTP_URL.`,
      ),
    ];
  }
}

async function checkOpenFiles(settings: Settings): Promise<Finding[]> {
  const { userLimits } = process.report.getReport() as {
    userLimits?: Record<string, { soft: number | string }>;
  };
  // Before the first start there is no list to count.
  const participants = hasDatabase(settings)
    ? await withStore(settings, ({ db }) => countParticipants(db)).catch(() => 0)
    : 0;
  return [judgeOpenFiles(Number(userLimits?.['open_files']?.soft) || Infinity, participants)];
}

const checkProgram = (): Finding[] =>
  existsSync(join(webAppFolder, 'index.html'))
    ? [ok(`Version ${version}, on Node.js ${process.version}.`)]
    : [warn('The web app is not built, so only the API is served. Run "npm run build".')];

/** Prints the result of each check, and changes nothing. Returns whether no check failed. */
export async function doctor(
  { migrations }: Product,
  environment: NodeJS.ProcessEnv,
  print: (line: string) => void,
): Promise<boolean> {
  let failures = 0;
  const check = async (subject: string, look: () => Finding[] | Promise<Finding[]>): Promise<void> => {
    const findings = await (async (): Promise<Finding[]> => look())().catch((error: unknown) => [
      fail(error instanceof CommandError ? error.message : `The check failed: ${causeOf(error)}.`),
    ]);
    for (const { verdict, text } of findings) print(`${verdict.padEnd(5)} ${subject.padEnd(11)} ${text}`);
    failures += findings.filter(({ verdict }) => verdict === 'fail').length;
  };

  await check('program', checkProgram);
  await check('settings', () => readSettings(environment) && [ok('All are valid.')]);
  if (failures === 0) {
    const settings = readSettings(environment);
    await check('open files', () => checkOpenFiles(settings));
    await check('database', () => checkData(settings, migrations));
    if (failures === 0) await check('sources', () => checkLinkedSources(settings, migrations));
    await check('address', () => checkAddress(settings));
    await check('mail', () => checkMail(settings));
    await check('push', () => checkPush(settings));
  }
  print(failures === 0 ? '\nNothing failed.' : `\n${failures} failed.`);
  return failures === 0;
}
