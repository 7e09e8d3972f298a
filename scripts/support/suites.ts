import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { findPostgres } from '../../test/support/postgres';
import { run, tool } from './processes';
import { runStep } from './steps';

const WORKERS = `--workers=${Math.min(availableParallelism(), 6)}`;

export interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

interface Suite {
  name: string;
  /** Runs the tests, and writes the runner's JSON report to the file. */
  start(reportFile: string): Promise<void>;
  count(report: string): Tally;
}

async function runSuite({ name, start, count }: Suite): Promise<Tally> {
  const file = resolve('.cache', `report-${process.pid}.json`);
  mkdirSync('.cache', { recursive: true });
  const ok = await runStep(name, () => start(file));
  const tally = existsSync(file) ? count(readFileSync(file, 'utf8')) : { passed: 0, failed: 0, skipped: 0 };
  rmSync(file, { force: true });
  // A runner can fail with no failed test: a file that does not load, or an unhandled error.
  return ok ? tally : { ...tally, failed: Math.max(1, tally.failed) };
}

export const runVitest = (projects: string[], args: string[], env: NodeJS.ProcessEnv = {}): Promise<Tally> =>
  runSuite({
    name: `tests: ${projects.join(', ')}`,
    start(file) {
      const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${file}`];
      const chosen = projects.map((project) => `--project=${project}`);
      return run([...tool('vitest'), 'run', ...chosen, ...reporters, ...args], { env, live: true });
    },
    count(report) {
      const { numPassedTests: passed, numFailedTests: failed, numTotalTests: total } = JSON.parse(report);
      return { passed, failed, skipped: total - passed - failed };
    },
  });

export const runPlaywright = (args: string[]): Promise<Tally> =>
  runSuite({
    name: 'tests: browser',
    start: (file) =>
      run([...tool('@playwright/test', 'playwright'), 'test', '--reporter=list,json', WORKERS, ...args], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file },
        live: true,
      }),
    count(report) {
      const { expected, flaky, unexpected, skipped } = JSON.parse(report).stats;
      return { passed: expected + flaky, failed: unexpected, skipped };
    },
  });

/** Whether the tests that need PostgreSQL can run. CI may not go without them. */
export function hasPostgres(): boolean {
  if (findPostgres()) return true;
  if (process.env['CI'] === 'true') {
    console.error('PostgreSQL is not installed, and its tests are required with CI=true.');
    process.exit(1);
  }
  console.error('PostgreSQL is not installed, so the tests that need it are skipped.');
  return false;
}

/** Prints the closing line and sets the exit code. Each failed step counts as one failure. */
export function conclude(tallies: Tally[], failedSteps: string[]): void {
  const sum = (field: keyof Tally): number => tallies.reduce((total, tally) => total + tally[field], 0);
  const failed = sum('failed') + failedSteps.length;
  if (failedSteps.length > 0) console.log(`\nFailed steps: ${failedSteps.join(', ')}`);
  console.log(`\nDone in ${Math.round(process.uptime())} s.`);
  console.log(
    `${sum('passed')} passed, ${failed} failed${sum('skipped') ? `, ${sum('skipped')} skipped` : ''}`,
  );
  process.exitCode = failed > 0 ? 1 : 0;
}
