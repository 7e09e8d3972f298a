import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { importProblems, orderProblems, readFeatureOrder } from './feature-order';
import { readFeatureFiles } from './source-files';
import { readTableOwners, writeProblems } from './table-owners';

const ROOTS = ['app/src', 'core/src', 'server/src'];
const FOLDERS = ['services', 'guards', 'lib', 'utils', 'types'];
const ENTRY_FILE =
  /^(main\.ts|(image-|sqlite-)?worker\.ts|([a-z-]+\.)?routes\.ts|index\.html|[a-z-]+\.s?css)$/;

function folderProblems(project: string, root: string): string[] {
  return readdirSync(join(project, root), { withFileTypes: true }).flatMap((entry) => {
    const path = `${root}/${entry.name}`;
    if (entry.name.startsWith('.')) return [];
    if (entry.isDirectory()) {
      return FOLDERS.includes(entry.name) ? [] : [`${path}: a source root has only ${FOLDERS.join(', ')}.`];
    }
    return ENTRY_FILE.test(entry.name) ? [] : [`${path}: only entry files sit beside the folders.`];
  });
}

/** Checks the folders, the order of features and who writes which table. The order of layers is dependency-cruiser's job. */
export function layoutProblems(project: string): string[] {
  const app = readFeatureOrder(project, 'app/src/app.routes.ts');
  const server = readFeatureOrder(project, 'server/src/routes.ts');
  const serverFiles = readFeatureFiles(project, server.services);
  const owners = readTableOwners(project);
  return [
    ...ROOTS.flatMap((root) => folderProblems(project, root)),
    ...[app, server].flatMap((order) => orderProblems(project, order)),
    ...readFeatureFiles(project, app.services).flatMap((file) => importProblems(file, app)),
    ...serverFiles.flatMap((file) => [...importProblems(file, server), ...writeProblems(file, owners)]),
  ];
}
