// `npm run test:slow` runs the install, fault and fuzz suites. `npm run test:slow -- fault` picks files by name.
import { startPostgres } from '../test/support/postgres';
import { provideChrome } from './support/browser';
import { setUpSteps } from './support/builds';
import { runStepsOrExit } from './support/steps';
import { conclude, hasPostgres, runVitest } from './support/suites';

const postgres = hasPostgres() ? await startPostgres({ fsync: false }) : undefined;
await runStepsOrExit({ ...(await setUpSteps()), 'find a browser': provideChrome });
const args = ['--maxWorkers=2', ...process.argv.slice(2)];
const tally = await runVitest(['slow'], args, { TEST_DATABASE_URL: postgres?.url });
await postgres?.stop();
conclude([tally], []);
