import { buildSteps } from './support/builds';
import { runStepsOrExit } from './support/steps';

await runStepsOrExit(buildSteps());
