import { readdirSync, readFileSync } from 'node:fs';
import { visibilityProblems } from './support/visibility-rules';

const problems = ['app/src', 'core/src', 'server/src']
  .flatMap((root) =>
    readdirSync(root, { recursive: true, encoding: 'utf8' }).map(
      (path) => `${root}/${path.replaceAll('\\', '/')}`,
    ),
  )
  .filter((path) => /\.(ts|html)$/.test(path))
  .flatMap((path) => visibilityProblems(path, readFileSync(path, 'utf8')));
for (const problem of problems) console.error(problem);
if (problems.length > 0) console.error('See docs/visibility.md.');
process.exitCode = problems.length > 0 ? 1 : 0;
