import type { Translations } from '@core/types/translations';
import { fromTexts, textsOf, type TranslatedText } from '@core/utils/i18n/translation-changes';

/** The translations of a session's `fields`, with those of its room's name under the field `roomField`. */
export const withRoomName = (
  session: Translations | undefined,
  fields: string[],
  room: Translations | undefined,
  roomField: string,
): Translations =>
  fromTexts([
    ...textsOf(session).filter(([, field]) => fields.includes(field)),
    ...textsOf(room).map(([locale, , name]): TranslatedText => [locale, roomField, name]),
  ]);
