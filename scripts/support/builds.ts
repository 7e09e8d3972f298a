import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { npm, run, script, succeeds, tool } from './processes';
import type { Steps } from './steps';

interface Target {
  output: string;
  sources: string[];
  build(): Promise<void>;
}

const SHARED_SOURCES = ['core', 'package.json', 'package-lock.json', 'tsconfig.base.json'];
const COMPRESSIBLE = /\.(js|css|html|json|svg|webmanifest|wasm|txt)$/;

function filesIn(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** The server sends these precompressed copies, so it never compresses a static file itself. */
async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const TARGETS: Record<string, Target> = {
  app: {
    output: 'dist/app',
    sources: ['app', 'angular.json'],
    async build() {
      // Merging chunks makes the first download one script in place of thirty.
      const env = { NG_CLI_ANALYTICS: 'false', NG_BUILD_OPTIMIZE_CHUNKS: '1' };
      await run([...tool('@angular/cli', 'ng'), 'build'], { env });
      const files = filesIn(this.output).filter((file) => COMPRESSIBLE.test(file));
      await Promise.all(files.map(precompress));
    },
  },
  server: {
    output: 'dist/server',
    sources: ['server', 'scripts/build-server.ts'],
    build: () => run(script('scripts/build-server.ts')),
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...sources].flatMap(filesIn)) {
    if (!file.endsWith('.spec.ts')) hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** A step for each part of `dist` that is older than its sources, or for every part. */
export function buildSteps({ force = false } = {}): Steps {
  const steps: Steps = {};
  for (const [name, target] of Object.entries(TARGETS)) {
    const stamp = join(target.output, '.sources');
    const current = fingerprint(target.sources);
    if (!force && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) continue;
    steps[`build the ${name}`] = async () => {
      console.error(`Building the ${name}…`);
      await target.build();
      writeFileSync(stamp, current);
    };
  }
  return steps;
}

/** A step that sets up SQLite's native driver, if it is missing or was made for another Node version. */
export async function sqliteSteps(): Promise<Steps> {
  const probe = [process.execPath, '-e', "require('better-sqlite3')(':memory:').close()"];
  if (await succeeds(probe)) return {};
  return {
    async 'set up the SQLite driver'() {
      console.error('Setting up the SQLite driver. With no prebuilt one in reach, it compiles for a minute…');
      await run([...npm(), 'rebuild', 'better-sqlite3', '--ignore-scripts=false'], { env: { JOBS: 'max' } });
      await run(probe);
    },
  };
}

/** Whatever is still needed before `dist/server/main.js` can run. */
export const setUpSteps = async (): Promise<Steps> => ({ ...(await sqliteSteps()), ...buildSteps() });
