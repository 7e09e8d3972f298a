import { layoutProblems } from './support/layout/layout-problems';

const problems = layoutProblems('.');
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
