import { Capacitor } from '@capacitor/core';
import { Preferences as NativePreferences } from '@capacitor/preferences';
import { PreferencesWeb } from '@capacitor/preferences/dist/esm/web';

// The plugin would fetch its web half on first use, and the whole start would wait for that round trip.
const Preferences = Capacitor.isNativePlatform() ? NativePreferences : new PreferencesWeb();

/** What the plugin puts before each key in localStorage. */
const WEB_PREFIX = 'CapacitorStorage.';

/** JSON values in the device's Preferences. A value that cannot be read counts as missing. */
export const preferences = {
  async get<Value>(key: string): Promise<Value | undefined> {
    try {
      const { value } = await Preferences.get({ key });
      return value === null ? undefined : (JSON.parse(value) as Value);
    } catch {
      return undefined;
    }
  },

  /** Resolves to false when storage is full or refused; the app then works from memory. */
  set: (key: string, value: unknown): Promise<boolean> =>
    Preferences.set({ key, value: JSON.stringify(value) }).then(
      () => true,
      () => false,
    ),

  remove: (key: string): Promise<void> => Preferences.remove({ key }).catch(() => undefined),

  keys: (): Promise<string[]> =>
    Preferences.keys().then(
      ({ keys }) => keys,
      () => [],
    ),

  /** Calls `changed` with each key that another browser tab writes or removes. */
  watch(changed: (key: string) => void): void {
    addEventListener('storage', ({ key }) => {
      if (key?.startsWith(WEB_PREFIX)) changed(key.slice(WEB_PREFIX.length));
    });
  },

  async removeWhere(matches: (key: string) => boolean): Promise<void> {
    await Promise.all((await preferences.keys()).filter(matches).map(preferences.remove));
  },
};
