import type { MessageParamsWith } from './keys.generated';

/** The parameters of each message, generated from the English catalogue. */
export type MessageParams = MessageParamsWith<Text>;
export type MessageKey = keyof MessageParamsWith<unknown>;

/** The keys of messages that take no parameters. */
export type PlainKey = {
  [Key in MessageKey]: MessageParams[Key] extends undefined ? Key : never;
}[MessageKey];

/** What follows a key in a call: its parameters, if it has any. */
export type ParamsFor<Key extends MessageKey> = MessageParams[Key] extends undefined
  ? []
  : [MessageParams[Key]];

/** A message that has no language yet. It is plain JSON, so it can be stored and worded for each reader later. */
export interface Phrase {
  key: MessageKey;
  params?: Record<string, Text | number>;
}

/** Anything that can be worded. A string is kept as it is. Times are epoch milliseconds. */
export type Text =
  | string
  | Phrase
  | { time: number }
  | { moment: number }
  /** `YYYY-MM-DD` */
  | { date: string }
  /** `YYYY-MM-DD`, shown without weekday or year. */
  | { dayAndMonth: string }
  /** Milliseconds. */
  | { duration: number }
  | { all: Text[] }
  | { oneOf: Text[] };

export const phrase = <Key extends MessageKey>(key: Key, ...[params]: ParamsFor<Key>): Phrase =>
  params ? { key, params } : { key };

/** One bundle of one language, as the build compiles it. */
export type Messages = Partial<Record<MessageKey, (params: Record<string, string | number>) => string>>;
