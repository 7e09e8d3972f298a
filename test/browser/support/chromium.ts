import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const onPath = () =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((program) => (process.env['PATH'] ?? '').split(delimiter).map((folder) => join(folder, program)))
    .find(existsSync);

/** The browser reaches nothing but loopback. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: process.env['CHROME_PATH'] || onPath(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--use-fake-device-for-media-stream',
  ],
});
