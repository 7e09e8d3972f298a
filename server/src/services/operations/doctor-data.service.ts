import { accessSync, constants, existsSync, statfsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { MINUTE } from '@core/types/limits/common';
import { appliedMigrations } from '../../lib/db/open-store';
import { CONNECTIONS_PER_NODE } from '../../lib/db/postgres';
import type { Db, Migration } from '../../types/database';
import type { Finding } from '../../types/finding';
import { fail, ok, warn } from '../../utils/operations/findings';
import type { Settings } from '../../types/settings';
import { checkSources } from '../sources/sources-check.service';
import {
  checkSqliteFile,
  countNodes,
  selectBacklog,
  selectForumName,
  selectLatestFailure,
  selectPostgresSettings,
} from './operations.queries';
import { hasDatabase, placeOf, withStore } from './stored-data.service';

const GIGABYTE = 2 ** 30;
const LONG_WAIT = 5 * MINUTE;
const NO_FORUM = warn(
  'There is no forum yet. Run "conference serve" and open its link, or "conference init".',
);

const nearestExisting = (path: string): string => (existsSync(path) ? path : nearestExisting(dirname(path)));

function checkFolder(settings: Settings): Finding {
  const folder = nearestExisting(resolve(settings.dataDir));
  try {
    accessSync(`${folder}/.`, constants.W_OK);
  } catch {
    return fail(`${placeOf(settings)} cannot be written to. Choose another folder, or give it to this user.`);
  }
  const { bavail, bsize } = statfsSync(folder);
  const text = `SQLite in ${placeOf(settings)}, with ${((bavail * bsize) / GIGABYTE).toFixed(1)} GB free.`;
  return bavail * bsize < GIGABYTE
    ? warn(`${text} Free some space: a full disk stops every write.`)
    : ok(text);
}

async function* checkSqlite(db: Db): AsyncGenerator<Finding> {
  const complaint = await checkSqliteFile(db);
  if (complaint !== 'ok')
    yield fail(`The file is damaged (${complaint}). Restore a backup into an empty folder.`);
}

async function* checkPostgres(db: Db): AsyncGenerator<Finding> {
  const server = await selectPostgresSettings(db);
  const nodes = await countNodes(db);
  yield ok(`PostgreSQL ${server['server_version']}. Nodes running: ${nodes}.`);
  if (server['server_encoding'] !== 'UTF8') {
    yield fail(`Its encoding is ${server['server_encoding']}. Create the database with ENCODING 'UTF8'.`);
  }
  for (const name of ['fsync', 'synchronous_commit'].filter((one) => server[one] === 'off')) {
    yield warn(`${name} is off, so a power cut can lose acknowledged votes. Turn it on.`);
  }
  const needed = (Math.max(nodes, 1) + 1) * CONNECTIONS_PER_NODE;
  if (Number(server['max_connections']) < needed) yield warn(`Raise max_connections to ${needed} or more.`);
}

async function* checkOutbox(db: Db): AsyncGenerator<Finding> {
  for (const { queue, due, failed, oldest } of await selectBacklog(db, Date.now())) {
    const waited = Date.now() - (oldest ?? Date.now());
    if (failed === 0 && waited < LONG_WAIT) continue;
    const reason = (await selectLatestFailure(db, queue)) ?? 'none. Is the server running?';
    const wait = due > 0 ? `, and ${due} wait, the oldest for ${Math.round(waited / MINUTE)} minutes` : '';
    yield warn(`Of the ${queue} jobs, ${failed} were given up${wait}. The latest failure: ${reason}`);
  }
}

/** Reads the data as it is: nothing is created or migrated. */
export async function checkData(settings: Settings, migrations: Migration[]): Promise<Finding[]> {
  const findings = settings.databaseUrl ? [] : [checkFolder(settings)];
  if (!hasDatabase(settings)) return [...findings, NO_FORUM];
  return withStore(settings, async ({ db, dialect }) => {
    for await (const finding of dialect === 'sqlite' ? checkSqlite(db) : checkPostgres(db))
      findings.push(finding);
    const applied = await appliedMigrations(db, dialect, migrations);
    const forum = applied.length > 0 && (await selectForumName(db));
    if (!forum) return [...findings, NO_FORUM];
    findings.push(ok(`It holds ${forum}.`));
    if (applied.length < migrations.length) {
      return [...findings, warn('The next start upgrades this data. Run "conference backup" first.')];
    }
    for await (const finding of checkOutbox(db)) findings.push(finding);
    return findings;
  });
}

/** Says nothing where `checkData` reports that the data is missing or not yet upgraded. */
export async function checkLinkedSources(settings: Settings, migrations: Migration[]): Promise<Finding[]> {
  if (!hasDatabase(settings)) return [];
  return withStore(settings, async ({ db, dialect }) =>
    (await appliedMigrations(db, dialect, migrations)).length < migrations.length
      ? []
      : checkSources(db, Date.now()),
  );
}
