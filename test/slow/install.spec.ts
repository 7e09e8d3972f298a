import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../support/client';
import { startCommand } from '../support/command';
import { signInParts } from '../support/smtp';
import { temporaryFolder } from '../support/temporary';

/** A user's shell has none of what `npm run` and Vitest add, such as this checkout's tools on PATH. */
const shellEnv = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_(?!config_(registry|cache|userconfig))|INIT_CWD|NODE_ENV|VITEST)/.test(name),
    ),
  ),
  PATH: process.env['PATH']!.split(':')
    .filter((folder) => !folder.includes('node_modules'))
    .join(':'),
};

async function run(cwd: string, [program, ...args]: string[], env = {}) {
  const options = { cwd, env: { ...shellEnv, ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program!, args, options)).stdout.trim();
}

/** Offers this checkout's SQLite driver as the prebuilt one, which spares each install a minute of compiling. */
async function prebuiltDriver() {
  const folder = temporaryFolder();
  const driver = resolve('node_modules/better-sqlite3');
  const { version } = JSON.parse(readFileSync(join(driver, 'package.json'), 'utf8'));
  const name = `better-sqlite3-v${version}-node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  await run(driver, ['tar', '-czf', join(folder, `${name}.tar.gz`), 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** Installs as docs/operations.md says, and gives the path of the command. */
async function install(source: string) {
  const prefix = temporaryFolder();
  const flags = ['--global', '--install-links', '--prefer-offline', `--prefix=${prefix}`];
  await run(prefix, ['npm', 'install', ...flags, source], await prebuiltDriver());
  return join(prefix, 'bin', 'conference');
}

async function expectToWork(program: string) {
  const cwd = temporaryFolder();
  const start = (command: string) => {
    const running = startCommand([command], { PORT: '0' }, { program, cwd });
    onTestFinished(async () => void (await running.stop('SIGKILL')));
    return running;
  };

  const demo = start('demo');
  const [, demoUrl, token] = await demo.waitFor(/organiser: .*\n\s*(http\S+)\/sign-in#token=(\S+)\n/);
  const { accessToken } = await new Client(demoUrl!).call('POST /auth/verify', { body: { token } });
  const { sessions } = await new Client(demoUrl!, accessToken).call('GET /sync', { query: { sessions: '' } });
  expect(sessions.rows.length).toBeGreaterThan(10);
  const page = await (await fetch(`${demoUrl}/agenda`)).text();
  const { status, headers } = await fetch(`${demoUrl}/${/main-\w+\.js/.exec(page)![0]}`);
  expect([status, headers.get('cache-control')]).toEqual([200, expect.stringContaining('immutable')]);
  expect(headers.get('content-encoding')).toMatch(/^(br|gzip)$/);
  expect(await demo.stop()).toBe(0);

  const details = '--timezone UTC --start 2031-05-01 --end 2031-05-03 --organiser olive@example.org';
  await run(cwd, [program, 'init', '--name', 'Installed Forum', ...details.split(' ')]);
  const serve = start('serve');
  const [, url] = await serve.waitFor(/Serving (\S+) on/);
  const { token: link } = signInParts(await run(cwd, [program, 'sign-in', 'olive@example.org']));
  const signedIn = await new Client(url!).call('POST /auth/verify', { body: { token: link } });
  const organiser = new Client(url!, signedIn.accessToken);

  // These load the worker thread and the libraries that a start leaves out.
  const list = { name: 'people.csv', content: 'email\nada@example.org\n' };
  expect(await organiser.call('POST /import/participants', { file: list })).toMatchObject({ imported: 1 });
  const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await organiser.call('PUT /me/photo', { file: { name: 'me.png', content } });
  expect(await organiser.call('GET /openapi.json')).toHaveProperty('paths');
  expect(await run(cwd, [program, 'backup', 'forum.backup'])).toContain('Installed Forum');
  expect(await serve.stop()).toBe(0);
}

test('installed from a packed file, demo and serve work', async () => {
  const folder = temporaryFolder();
  // Other tests are running dist/, so it is packed as it stands. The install from git runs the build.
  const file = await run('.', [
    'npm',
    'pack',
    '--ignore-scripts',
    '--silent',
    `--pack-destination=${folder}`,
  ]);
  await expectToWork(await install(join(folder, file)));
});

test('installed from a git URL, demo and serve work', { timeout: 900_000 }, async () => {
  const repository = temporaryFolder();
  const files = await run('.', ['git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard']);
  for (const file of files.split('\0').filter(existsSync)) cpSync(file, join(repository, file));
  const git = [
    'git',
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.org',
    '-c',
    'commit.gpgsign=false',
  ];
  for (const command of ['init -q', 'add -A', 'commit -qm Snapshot']) {
    await run(repository, [...git, ...command.split(' ')]);
  }
  await expectToWork(await install(`git+${pathToFileURL(repository)}`));
});
