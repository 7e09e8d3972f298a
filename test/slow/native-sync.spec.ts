import { execFile, execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, realpathSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { copyNativeProjects, readText } from '../support/native-projects';
import { temporaryFolder } from '../support/temporary';

const node = process.env['NATIVE_NODE'] || process.execPath;
const canRunCapacitor = parseInt(String(execFileSync(node, ['-p', 'process.versions.node']))) >= 22;

const SOURCES = [
  'app',
  'core',
  'scripts',
  'server',
  'angular.json',
  'capacitor.config.ts',
  'package.json',
  'tsconfig.json',
  'tsconfig.base.json',
];
const GENERATED = [
  'android/capacitor.settings.gradle',
  'android/app/capacitor.build.gradle',
  'ios/App/CapApp-SPM/Package.swift',
];

/** The sync writes into plugins' folders and records their real paths, so those are copies and the rest links. */
function lendPackages(root: string) {
  mkdirSync(join(root, 'node_modules'));
  for (const name of readdirSync('node_modules')) {
    const [source, target] = [realpathSync(join('node_modules', name)), join(root, 'node_modules', name)];
    if (/capacitor|onesignal/.test(name)) cpSync(source, target, { recursive: true });
    else symlinkSync(source, target);
  }
}

test.runIf(canRunCapacitor)(
  'npm run native builds for the server and syncs both projects (Node 22+, or NATIVE_NODE)',
  async () => {
    const root = temporaryFolder();
    for (const path of SOURCES) cpSync(path, join(root, path), { recursive: true });
    copyNativeProjects(root, { serverUrl: 'https://day.example.com', appId: 'com.example.day' });
    lendPackages(root);

    await promisify(execFile)(node, ['--import', 'tsx', 'scripts/native.ts'], {
      cwd: root,
      env: { ...process.env, CI: 'true' },
    });

    for (const file of GENERATED)
      expect(readText(root, file), `${file} is out of date`).toBe(readText('.', file));
    for (const folder of ['android/app/src/main/assets', 'ios/App/App']) {
      expect(JSON.parse(readText(root, `${folder}/capacitor.config.json`)).appId).toBe('com.example.day');
      const files = readdirSync(join(root, folder, 'public'));
      expect(files).toEqual(expect.arrayContaining(['index.html', 'cordova_plugins.js']));
      expect(files).not.toContain('ngsw-worker.js');
      const code = files
        .filter((name) => name.endsWith('.js'))
        .map((name) => readText(root, `${folder}/public/${name}`));
      expect(code.some((text) => text.includes('https://day.example.com'))).toBe(true);
    }
  },
);
