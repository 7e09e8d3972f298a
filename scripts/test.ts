// `npm test` runs everything. `npm test -- checks sqlite` runs only the parts named.
import { availableParallelism } from 'node:os';
import { startPostgres } from '../test/support/postgres';
import { provideChrome } from './support/browser';
import { setUpSteps } from './support/builds';
import { checkSteps } from './support/checks';
import { runSteps } from './support/steps';
import { conclude, hasPostgres, runPlaywright, runVitest, type Tally } from './support/suites';

const PARTS = ['checks', 'unit', 'sqlite', 'postgres', 'browser'];
const asked = process.argv.slice(2);
if (asked.some((part) => !PARTS.includes(part))) {
  console.error(`The parts of the test run are: ${PARTS.join(', ')}.`);
  process.exit(2);
}
const parts = (asked.length > 0 ? asked : PARTS).filter((part) => part !== 'postgres' || hasPostgres());
const cores = availableParallelism();

const setUp = {
  ...(parts.some((part) => part !== 'checks') && (await setUpSteps())),
  ...(parts.includes('browser') && { 'find a browser': provideChrome }),
};
const failedSteps = await runSteps({ ...setUp, ...(parts.includes('checks') && checkSteps) }, cores + 1);

const tallies: Tally[] = [];
const projects = parts.filter((part) => part !== 'checks' && part !== 'browser');
if (projects.length > 0) {
  const postgres = projects.includes('postgres') ? await startPostgres({ fsync: false }) : undefined;
  const workers = `--maxWorkers=${Math.min(cores, 8)}`;
  tallies.push(await runVitest(projects, [workers], { TEST_DATABASE_URL: postgres?.url }));
  await postgres?.stop();
}
if (parts.includes('browser') && !failedSteps.some((step) => step in setUp)) {
  tallies.push(await runPlaywright(['--grep-invert=@slow']));
}
conclude(tallies, failedSteps);
