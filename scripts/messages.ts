// `npm run messages` checks the catalogues. run.js has compiled them before any task starts.
import { checkMessages } from './messages/check';

const problems = checkMessages();
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
