/** Each language under its own name. `region` stands in when a reader's tag names none. */
export const LANGUAGES = {
  en: { name: 'English', region: 'GB', direction: 'ltr' },
  fr: { name: 'Français', region: 'FR', direction: 'ltr' },
  de: { name: 'Deutsch', region: 'DE', direction: 'ltr' },
  es: { name: 'Español', region: 'ES', direction: 'ltr' },
  ar: { name: 'العربية', region: 'AE', direction: 'rtl' },
  zh: { name: '简体中文', region: 'CN', direction: 'ltr' },
} as const;

export type Language = keyof typeof LANGUAGES;

/** The language in which messages are first written, and that of anyone whose own is not offered. */
export const SOURCE_LANGUAGE = 'en' satisfies Language;

/** English with accents and 40% more length, made by the build. It shows text that is untranslated or cut off. */
export const PSEUDO_LOCALE = 'en-XA';

/**
 * The parts of a catalogue, which are loaded separately: `first` before the first screen, `app` and `shared` after
 * it, and `manage` for those who run the forum. The server has `first`, `shared` and `server`.
 */
export const BUNDLES = ['first', 'shared', 'app', 'manage', 'server'] as const;
export type Bundle = (typeof BUNDLES)[number];
