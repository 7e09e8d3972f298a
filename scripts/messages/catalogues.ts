import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type Bundle, BUNDLES, type Language } from '../../core/src/types/messages/languages';

export const LOCALES = 'core/locales';

export interface Entry {
  key: string;
  bundle: Bundle;
  /** In ICU MessageFormat. */
  message: string;
  file: string;
}

/** The messages of `LANGUAGE/BUNDLE/AREA.json`, each under the key `AREA.NAME`. */
export function readCatalogue(language: Language): Entry[] {
  return BUNDLES.flatMap((bundle) => {
    const folder = join(LOCALES, language, bundle);
    return (existsSync(folder) ? readdirSync(folder).sort() : []).flatMap((name) => {
      const file = join(folder, name);
      const messages = JSON.parse(readFileSync(file, 'utf8')) as Record<string, string>;
      const area = basename(name, '.json');
      return Object.entries(messages).map(([key, message]) => ({
        key: `${area}.${key}`,
        bundle,
        message,
        file,
      }));
    });
  });
}
