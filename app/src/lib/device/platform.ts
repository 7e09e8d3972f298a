import { Capacitor } from '@capacitor/core';

/** In the native app or in a browser. */
export const isAndroid = (): boolean =>
  Capacitor.getPlatform() === 'android' || navigator.userAgent.includes('Android');

/** Safari on an iPhone or iPad, or the web app on its Home Screen. An iPad's user agent is a Mac's. */
export const isMobileSafari = (): boolean =>
  !Capacitor.isNativePlatform() && 'standalone' in navigator && navigator.maxTouchPoints > 0;
