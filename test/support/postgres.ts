import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const STOP_SIGNALS = { fast: 'SIGINT', crash: 'SIGQUIT' } as const;

export interface Postgres {
  /** The address of the cluster's `postgres` database, as its superuser. */
  url: string;
  /** Stops the server and keeps its data. `crash` skips the checkpoint, as a power cut would. */
  halt(how?: keyof typeof STOP_SIGNALS): Promise<void>;
  /** Halts the server if it runs, and starts it again on the same port. */
  restart(how?: keyof typeof STOP_SIGNALS): Promise<void>;
  /** Stops the server and deletes its data. */
  stop(): Promise<void>;
}

/** The folder that holds PostgreSQL's server programs, if this machine has them. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...(process.env['PATH'] ?? '').split(delimiter),
    ...debian.sort((a, b) => Number(b) - Number(a)).map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => ['initdb', 'postgres'].every((program) => existsSync(join(folder, program))));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

function untilReady(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    server.stderr?.on('data', (chunk) => {
      log = (log + chunk).slice(-4000);
      if (log.includes('ready to accept connections')) resolve();
    });
    server.once('error', reject);
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/** A throwaway cluster on a free loopback port. It ends with this process at the latest. */
export async function startPostgres({ fsync = true } = {}): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const folder = mkdtempSync(join(tmpdir(), 'conference-postgres-'));
  const password = randomBytes(12).toString('hex');
  const user = unprivilegedUser();
  const options = { ...user, cwd: folder, env: { LC_ALL: 'C' } };
  if (user) chownSync(folder, user.uid, user.gid);
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  const init = '-D data -U postgres -A password --pwfile password -E UTF8 --locale C --no-sync';
  await promisify(execFile)(join(programs, 'initdb'), init.split(' '), options);

  const port = await freePort();
  const settings = Object.entries({
    port,
    fsync,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
  }).map(([name, value]) => `--${name}=${value}`);
  let server: ChildProcess | undefined;

  const halt: Postgres['halt'] = async (how = 'fast') => {
    if (server?.kill(STOP_SIGNALS[how])) await once(server, 'exit');
  };
  const restart: Postgres['restart'] = async (how) => {
    await halt(how);
    server = spawn(join(programs, 'postgres'), ['-D', 'data', ...settings], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await untilReady(server);
  };
  const discard = () => {
    server?.kill(STOP_SIGNALS.crash);
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  };
  process.once('exit', discard);
  await restart();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    halt,
    restart,
    async stop() {
      await halt('crash');
      process.off('exit', discard);
      discard();
    },
  };
}

/** Makes an empty database in the cluster that `url` names, and gives its address. */
export async function createDatabase(url: string): Promise<string> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(`CREATE DATABASE ${name} TEMPLATE template0`);
  } finally {
    await client.end();
  }
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}
