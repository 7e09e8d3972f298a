// `npm run test:slow` runs the install, fault and fuzz suites, and the browser tests that are tagged `@slow`.
// `npm run test:slow -- fault` picks files of test/slow by name, and `-- browser` picks the browser tests.
import { startPostgres } from '../test/support/postgres';
import { provideChrome } from './support/browser';
import { setUpSteps } from './support/builds';
import { runStepsOrExit } from './support/steps';
import { conclude, hasPostgres, runPlaywright, runVitest, type Tally } from './support/suites';

const asked = process.argv.slice(2);
const files = asked.filter((name) => name !== 'browser');
await runStepsOrExit({ ...(await setUpSteps()), 'find a browser': provideChrome });

const tallies: Tally[] = [];
if (asked.length === 0 || files.length > 0) {
  const postgres = hasPostgres() ? await startPostgres({ fsync: false }) : undefined;
  tallies.push(await runVitest(['slow'], ['--maxWorkers=2', ...files], { TEST_DATABASE_URL: postgres?.url }));
  await postgres?.stop();
}
if (asked.length === 0 || asked.includes('browser')) tallies.push(await runPlaywright(['--grep=@slow']));
conclude(tallies, []);
