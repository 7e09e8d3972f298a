import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const onPath = () =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((program) => (process.env['PATH'] ?? '').split(delimiter).map((folder) => join(folder, program)))
    .find(existsSync);

const DISABLED_FEATURES = [
  // The address bar's own pages cost each new device more processor time than the app's start.
  ...[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'InitialWebUI',
    'PreloadTopChromeWebUI',
  ],
  // Chromium reads only the last such list, so those of Playwright's that matter here are repeated.
  ...[
    'PaintHolding',
    'HttpsUpgrades',
    'DestroyProfileOnBrowserClose',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
  ],
  ...[
    'ThirdPartyStoragePartitioning',
    'MediaRouter',
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'LensOverlay',
  ],
];

/** The browser reaches nothing but loopback. */
export const launchOptions = (): LaunchOptions => ({
  executablePath: process.env['CHROME_PATH'] || onPath(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    '--use-fake-device-for-media-stream',
  ],
});
