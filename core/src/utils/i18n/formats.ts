import { MINUTE } from '../../types/limits/common';
import { wallTime } from '../time/forum-time';
import { remembered } from './labels';
import { formatLocale } from './locale';
import { formatNumber } from './runtime';

const DATE = { weekday: 'short', day: 'numeric', month: 'short' } as const;

const once = <Value>(make: () => Value): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= make());
};

/** Dates, times, numbers, lists and sorting as one reader expects them. Times are in the forum's zone. */
export class Formats {
  /** For any other use of `Intl`. */
  readonly intlLocale: string;

  private readonly dates = once(() => this.dateFormat(DATE));
  private readonly times = once(() => this.dateFormat({ timeStyle: 'short' }));
  private readonly dateRanges = once(() =>
    this.dateFormat({ day: 'numeric', month: 'long', year: 'numeric' }),
  );
  private readonly collator = once(() => new Intl.Collator(this.intlLocale, { numeric: true }));

  constructor(
    locale: string,
    readonly zone: string,
  ) {
    this.intlLocale = formatLocale(locale);
  }

  /** `09:30` or `9:30 AM`. */
  time(at: number): string {
    return this.clockTime(wallTime(at, this.zone).time);
  }

  /** The same for a time of day given as `HH:mm`. */
  clockTime(time: string): string {
    return this.label(time, () => this.times().format(Date.parse(`2000-01-01T${time}Z`)));
  }

  /** `Tue 4 May`, from `YYYY-MM-DD`. */
  date(date: string): string {
    return this.label(date, () => this.dates().format(Date.parse(date)));
  }

  /** `4 May`, from `YYYY-MM-DD`. */
  dayAndMonth(date: string): string {
    return this.dateFormat({ day: 'numeric', month: 'short' }).format(Date.parse(date));
  }

  /** The date of a moment. */
  day(at: number): string {
    return this.date(wallTime(at, this.zone).date);
  }

  /** `4–6 May 2027`, from two of `YYYY-MM-DD`. */
  dateRange(first: string, last: string): string {
    return this.label(`${first} ${last}`, () =>
      this.dateRanges().formatRange(Date.parse(first), Date.parse(last)),
    );
  }

  /** `1 hr 30 min`, rounded up to a minute. */
  duration(milliseconds: number): string {
    const minutes = Math.ceil(milliseconds / MINUTE);
    return this.label(`${minutes} min`, () => {
      const amounts = {
        day: Math.floor(minutes / 1440),
        hour: Math.floor(minutes / 60) % 24,
        minute: minutes % 60,
      };
      return Object.entries(amounts)
        .filter(([unit, amount]) => amount > 0 || (unit === 'minute' && minutes === 0))
        .map(([unit, amount]) => amount.toLocaleString(this.intlLocale, { style: 'unit', unit }))
        .join(' ');
    });
  }

  number(value: number): string {
    return formatNumber(value, this.intlLocale);
  }

  /** `67%` or `67 %`, from 67. */
  percent(value: number): string {
    return this.label(`${value}%`, () => (value / 100).toLocaleString(this.intlLocale, { style: 'percent' }));
  }

  /** `A, B and C`, or with `disjunction` `A, B or C`. */
  list(items: readonly string[], type: 'conjunction' | 'disjunction' = 'conjunction'): string {
    return items.length < 2 ? (items[0] ?? '') : new Intl.ListFormat(this.intlLocale, { type }).format(items);
  }

  readonly compare = (a: string, b: string): number => this.collator().compare(a, b);

  private dateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(this.intlLocale, { ...options, timeZone: 'UTC' });
  }

  private label(key: string, format: () => string): string {
    return remembered(this.intlLocale, key, format);
  }
}
