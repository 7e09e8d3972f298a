// Builds the app for the server in native.json, and updates android/ and ios/ to match. It compiles neither.
import { drawNativeIcons } from './support/native-icons';
import { applyNativeSettings, readNativeSettings } from './support/native-settings';
import { run, tool } from './support/processes';

try {
  if (parseInt(process.versions.node) < 22) {
    throw new Error(`The Capacitor CLI needs Node.js 22 or later, and this is ${process.version}.`);
  }
  const settings = readNativeSettings('.');
  console.error(`Building ${settings.appName} for ${settings.serverUrl}…`);
  const build = [
    'build',
    '-c',
    'production,native',
    '--define',
    `SERVER_URL=${JSON.stringify(settings.serverUrl)}`,
  ];
  await run([...tool('@angular/cli', 'ng'), ...build], { env: { NG_CLI_ANALYTICS: 'false' } });
  applyNativeSettings('.', settings);
  await drawNativeIcons('.', settings);
  await run([...tool('@capacitor/cli', 'cap'), 'sync'], {
    env: { ONESIGNAL_DISABLE_LOCATION: 'true' },
    live: true,
  });
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
