import { existsSync, readdirSync } from 'node:fs';

const ROOTS = ['app/src', 'core/src', 'server/src'];
const FOLDERS = ['services', 'guards', 'lib', 'utils', 'types'];
const ENTRY_FILE =
  /^(main\.ts|(image-|sqlite-)?worker\.ts|([a-z-]+\.)?routes\.ts|index\.html|[a-z-]+\.s?css)$/;

function problemsIn(root: string): string[] {
  return readdirSync(root, { withFileTypes: true }).flatMap((entry) => {
    const path = `${root}/${entry.name}`;
    if (entry.name.startsWith('.')) return [];
    if (entry.isDirectory()) {
      return FOLDERS.includes(entry.name) ? [] : [`${path}: a source root has only ${FOLDERS.join(', ')}.`];
    }
    return ENTRY_FILE.test(entry.name) ? [] : [`${path}: only entry files sit beside the folders.`];
  });
}

const problems = ROOTS.filter((root) => existsSync(root)).flatMap(problemsIn);
for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
