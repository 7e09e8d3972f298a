import * as z from 'zod';
import { text } from './fields';
import { MOST_LANGUAGES, type Translations, type TranslationsPatch } from './translations';

/** Written as `Intl` writes it, such as `fr` or `pt-BR`, so that a language has one spelling. */
const languageTag = z.string().regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/);

export const forumLocales = z
  .array(languageTag)
  .min(1)
  .max(MOST_LANGUAGES)
  .overwrite((tags) => [...new Set(tags)]);

/** Added to an answer. */
export const translated: { translations: z.ZodOptional<z.ZodType<Translations, Translations>> } = {
  translations: z.record(z.string(), z.record(z.string(), z.string())).optional(),
};

/** Added to a request, with the most characters of each field that can be translated. */
export function translatable(limits: Record<string, number>): {
  translations: z.ZodOptional<z.ZodType<TranslationsPatch, TranslationsPatch>>;
} {
  const texts = Object.entries(limits).map(([field, max]) => [field, text(max).nullish()] as const);
  return {
    translations: z
      .record(languageTag, z.strictObject(Object.fromEntries(texts)).nullable())
      .refine((languages) => Object.keys(languages).length <= MOST_LANGUAGES)
      .optional()
      .meta({
        description:
          'Texts in other languages, such as `{"fr": {"title": "…"}}`. Texts that are left out stay as they are. `null` or empty text removes one.',
      }),
  };
}
