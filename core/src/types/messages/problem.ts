import { type MessageKey, type ParamsFor, phrase, type Phrase } from './phrase';

/** A catalogue message as a zod error message. Zod takes only strings, so the phrase is written as JSON. */
export const problem = <Key extends MessageKey>(key: Key, ...params: ParamsFor<Key>): string =>
  JSON.stringify(phrase(key, ...params));

/** The phrase in a zod issue's message. A message that `problem` did not make reads "This is not valid." */
export const readProblem = (message: string): Phrase =>
  message.startsWith('{"key":') ? (JSON.parse(message) as Phrase) : phrase('validation.invalid');
