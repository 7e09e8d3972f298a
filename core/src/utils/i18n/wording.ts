import { type Language, LANGUAGES, SOURCE_LANGUAGE } from '../../types/messages/languages';
import type { MessageKey, Messages, ParamsFor, Phrase, Text } from '../../types/messages/phrase';
import { Formats } from './formats';
import { languageOf } from './locale';

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface WordingOptions {
  /** The reader's BCP 47 tag. */
  locale: string;
  zone: string;
  messages: Messages;
  /** What to show for a key that `messages` lacks. */
  missing?: (key: MessageKey) => string;
}

/** Words messages for one reader. */
export class Wording extends Formats {
  readonly locale: string;
  readonly language: Language;
  readonly direction: 'ltr' | 'rtl';

  constructor(private readonly options: WordingOptions) {
    super(options.locale, options.zone);
    this.locale = options.locale;
    this.language = languageOf(options.locale) ?? SOURCE_LANGUAGE;
    this.direction = LANGUAGES[this.language].direction;
  }

  readonly t = <Key extends MessageKey>(key: Key, ...[params]: ParamsFor<Key>): string =>
    this.message({ key, params } as Phrase);

  readonly say = (text: Text): string => {
    if (typeof text === 'string') return text;
    if ('key' in text) return this.message(text);
    if ('time' in text) return this.time(text.time);
    if ('moment' in text) return this.moment(text.moment);
    if ('date' in text) return this.date(text.date);
    if ('dayAndMonth' in text) return this.dayAndMonth(text.dayAndMonth);
    if ('duration' in text) return this.duration(text.duration);
    if ('all' in text) return this.list(text.all.map(this.say));
    return this.list(text.oneOf.map(this.say), 'disjunction');
  };

  /** `Tue 4 May, 09:30`. */
  moment(at: number): string {
    return this.t('time.moment', { date: this.day(at), time: this.time(at) });
  }

  private message({ key, params = {} }: Phrase): string {
    const format = this.options.messages[key];
    if (!format) return this.options.missing?.(key) ?? key;
    const values = Object.entries(params).map(([name, value]) => [name, this.parameter(value)]);
    return format(Object.fromEntries(values));
  }

  /** Right-to-left text is isolated, so that it does not reorder the sentence. The build does the reverse case. */
  private parameter(value: Text | number): string | number {
    if (typeof value === 'number') return value;
    const text = this.say(value);
    return this.direction === 'ltr' && RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text;
  }
}
