import { readFileSync } from 'node:fs';
import type { CapacitorConfig } from '@capacitor/cli';

const { appId, appName } = JSON.parse(readFileSync('native.json', 'utf8'));

const config: CapacitorConfig = {
  appId,
  appName,
  webDir: 'dist/native',
  backgroundColor: '#14181f',
  // Plugin calls carry the token, which must stay out of the device's log.
  loggingBehavior: 'none',
  android: { minWebViewVersion: 111 },
  // OneSignal must own the notification delegate, or its pushes do not show while the app is open.
  ios: { handleApplicationNotifications: false },
  plugins: {
    LocalNotifications: { smallIcon: 'ic_stat_onesignal_default' },
    // The header and the tab bar are dark in both themes.
    StatusBar: { style: 'DARK' },
    SystemBars: { style: 'DARK' },
  },
};

export default config;
