/** An organiser's texts in the forum's other languages, by BCP 47 tag and then by field. */
export type Translations = Record<string, Record<string, string>>;

/** Changes only the texts that it names. `null` or empty text removes one, and `null` for a language all of its. */
export type TranslationsPatch = Record<string, Record<string, string | null | undefined> | null>;

/** Something whose plain fields are in the forum's first language. `translations` is left out while there are none. */
export interface Translatable {
  translations?: Translations;
}

/** Something as one reader sees it. */
export interface Translated extends Translatable {
  /** The plain fields that a translation stands in for. */
  untranslated?: Record<string, unknown>;
}

export const MOST_LANGUAGES = 12;
