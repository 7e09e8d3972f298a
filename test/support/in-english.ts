import { Refusal } from '@core/types/errors';
import type { Phrase } from '@core/types/messages/phrase';
import { wordingFor } from '../../server/src/utils/i18n/wording-for';

/** A copy of plain data in which every phrase is worded in English. */
export const phrasesInEnglish = <Data>(data: Data, zone?: string): Data =>
  JSON.parse(JSON.stringify(data), (_name, value: Partial<Phrase> | null) =>
    value?.key && Object.keys(value).every((name) => name === 'key' || name === 'params')
      ? wordingFor('en', zone).say(value as Phrase)
      : value,
  );

/** A file reader's result or refusal, worded in English. */
export const readInEnglish = <Data>(reading: Promise<Data>): Promise<Data> =>
  reading.then(phrasesInEnglish, (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(
      error.status,
      error.code,
      phrasesInEnglish(error.text),
      phrasesInEnglish(error.details),
    );
  });
