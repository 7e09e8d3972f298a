import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { SERVER_CATALOGUES } from '@core/utils/i18n/generated/server-catalogues';
import { formatLocale, languageOf } from '@core/utils/i18n/locale';
import { Wording } from '@core/utils/i18n/wording';
import { LRUCache } from 'lru-cache';

// Each holds formatters, which are slow to make.
const kept = new LRUCache<string, Wording>({ max: 100 });

/** The wording for a reader with this BCP 47 tag. A language that is not offered reads English. */
export function wordingFor(tag: string | null | undefined, zone = 'UTC'): Wording {
  const locale = formatLocale(tag ?? SOURCE_LANGUAGE);
  let wording = kept.get(`${locale} ${zone}`);
  if (!wording) {
    wording = new Wording({
      locale,
      zone,
      messages: SERVER_CATALOGUES[languageOf(locale) ?? SOURCE_LANGUAGE],
    });
    kept.set(`${locale} ${zone}`, wording);
  }
  return wording;
}

/** For the command line, the server's log and stored errors. */
export const english = wordingFor(SOURCE_LANGUAGE);
