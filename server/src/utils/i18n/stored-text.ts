import type { Text } from '@core/types/messages/phrase';
import { SERVER_CATALOGUES } from '@core/utils/i18n/generated/server-catalogues';

/**
 * A row's stored phrase, or else its English sentence. Rows from 1.0.0 have no phrase, and a later version may
 * no longer have a stored phrase's message.
 */
export function storedText(phrase: string | null, sentence: string): Text {
  if (phrase === null) return sentence;
  let known = true;
  const text = JSON.parse(phrase, (name, value: unknown) => {
    if (name === 'key' && !Object.hasOwn(SERVER_CATALOGUES.en, String(value))) known = false;
    return value;
  }) as Text;
  return known ? text : sentence;
}
