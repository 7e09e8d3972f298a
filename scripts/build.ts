import { buildSteps, sqliteSteps } from './support/builds';
import { runStepsOrExit } from './support/steps';

await runStepsOrExit({ ...(await sqliteSteps()), ...buildSteps({ force: true }) });
