import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** This module runs from the bundle and, in tests, from its source, at different depths. */
const findRoot = (folder: string): string =>
  existsSync(join(folder, 'package.json')) || folder === dirname(folder) ? folder : findRoot(dirname(folder));

const root = findRoot(dirname(fileURLToPath(import.meta.url)));

export const webAppFolder = join(root, 'dist', 'app');
export const imageWorkerFile = join(root, 'dist', 'server', 'image-worker.js');
export const sqliteWorkerFile = join(root, 'dist', 'server', 'sqlite-worker.js');
export const workerFile = join(root, 'dist', 'server', 'worker.js');
export const { version } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')) as {
  version: string;
};
