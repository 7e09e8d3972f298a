import { effect, inject, Injectable } from '@angular/core';
import type { Language } from '@core/types/messages/languages';
import { chooseLocale, localeFor } from '@core/utils/i18n/locale';
import { CurrentForum } from '../data/current-forum';
import { FirstScreen } from '../startup/first-screen';
import { preferences } from '../storage/preferences';
import { restoreLabels, saveLabels } from './saved-labels';
import { useLocale, wording, wordingZone } from './wording';

const KEY = 'locale';

const RETRY_MS = 3000;

/** A browser remembers a failed import, so only a reload fetches it again. The start screen stays until then. */
const reloadForMessages = (): Promise<never> =>
  new Promise(() => {
    if (navigator.onLine) setTimeout(() => location.reload(), RETRY_MS);
    else addEventListener('online', () => location.reload());
  });

/** The language that this device shows: the one chosen on it, or else the phone's own. */
@Injectable({ providedIn: 'root' })
export class DeviceLanguage {
  /** Resolves once the messages of the first screen have arrived. Every route waits for it. */
  readonly ready = this.restore();

  constructor() {
    const { zone } = inject(CurrentForum);
    effect(() => wordingZone.set(zone()));
    effect(() => {
      const { language, direction } = wording();
      Object.assign(document.documentElement, {
        lang: language === 'zh' ? 'zh-Hans' : language,
        dir: direction,
      });
    });
    void inject(FirstScreen).shown.then(saveLabels);
  }

  async restore(): Promise<void> {
    const [chosen] = await Promise.all([preferences.get<string>(KEY), restoreLabels()]);

    const locale = chooseLocale([chosen, ...navigator.languages]);
    await useLocale(locale).catch(() => reloadForMessages());
  }

  /** Rejects, and changes nothing, if the language is neither saved on the device nor in reach. */
  async choose(language: Language): Promise<void> {
    const locale = localeFor(language, navigator.languages);
    await useLocale(locale);
    await preferences.set(KEY, wording().locale);
  }
}
