import { effect, inject, Injectable } from '@angular/core';
import { chooseLocale } from '@core/utils/i18n/locale';
import { CurrentForum } from '../data/current-forum';
import { FirstScreen } from '../startup/first-screen';
import { preferences } from '../storage/preferences';
import { restoreLabels, saveLabels } from './saved-labels';
import { useLocale, wording, wordingZone } from './wording';

const KEY = 'locale';

/** The language that this device shows: the one chosen on it, or else the phone's own. */
@Injectable({ providedIn: 'root' })
export class DeviceLanguage {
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
    await useLocale(chooseLocale([chosen, ...navigator.languages]));
  }

  async choose(locale: string): Promise<void> {
    await useLocale(locale);
    await preferences.set(KEY, locale);
  }
}
