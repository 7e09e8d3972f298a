import type { DateOrder } from '@core/types/api/agenda-import';
import { Refusal } from '@core/types/errors';
import { DAY } from '@core/types/limits/common';
import { foldText } from '@core/utils/text/fold-text';
import { datesBetween, toIso } from '@core/utils/time/forum-time';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { ReadSettings } from '../../../types/programme-file';
import { type MappingStep, NeedsChoice } from '../../mapping/mapping-step';
import { excerpt, isRealDate } from './time-reader';

const LANGUAGES = ['pt', 'it', 'nl', 'es', 'fr', 'de', 'en-GB', 'en-US'];

function namesOf(part: 'month' | 'weekday', samples: number[]): Map<string, number> {
  const formats = LANGUAGES.flatMap((language) =>
    ['long', 'short'].map((width) => new Intl.DateTimeFormat(language, { [part]: width, timeZone: 'UTC' })),
  );
  return new Map(
    formats.flatMap((format) =>
      samples.map((at, index) => [foldText(format.format(at)).replace('.', ''), index]),
    ),
  );
}

const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);
const MONTHS = namesOf(
  'month',
  upTo(12).map((month) => Date.UTC(2023, month)),
);
// 2023 began on a Sunday, which `getUTCDay` calls 0.
const WEEKDAYS = namesOf(
  'weekday',
  upTo(7).map((day) => Date.UTC(2023, 0, day + 1)),
)
  .set('tues', 2)
  .set('thur', 4)
  .set('thurs', 4);

const MONTH = `(?<name>${[...MONTHS.keys()].join('|')})(?![a-z])\\.?`;
const DAY_NUMBER = '(?<day>\\d\\d?)(?:st|nd|rd|th|er)?';
const YEAR = '(?:(?:,? (?:de )?|[-/])(?<year>\\d{4})(?![\\d:])|[-/](?<short>\\d\\d)(?![\\d:]))?';
const SPELLINGS = [
  /(?<![\d.:])(?<year>\d{4})[-/.年] ?(?<month>\d\d?)[-/.月] ?(?<day>\d\d?)(?!\d)日?/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\d)/,
  /(?<![\d.:])(?<a>\d\d?)(?<mark>[-/.]) ?(?<b>\d\d?)\k<mark> ?(?:(?<year>\d{4})|(?<short>\d\d))(?![\d:])/,
  new RegExp(`(?<![\\d.:])${DAY_NUMBER}\\.?[ /-]?(?:of |de )?${MONTH}${YEAR}`),
  new RegExp(`(?<![a-z])${MONTH}[ /-]${DAY_NUMBER}(?![\\d:])${YEAR}`),
  /(?<![\d.:])(?<a>\d\d?)(?:\/(?<b>\d\d?)(?![\d:/])|(?<mark>\.)(?<dotted>\d\d?)\.(?!\d))/,
];
const EXCEL_SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const LONGEST_CELL = 120;

type DateParts = Partial<
  Record<'year' | 'short' | 'month' | 'name' | 'day' | 'a' | 'b' | 'dotted' | 'mark', string>
>;

function findDate(cell: string): { parts?: DateParts; rest: string } {
  let text = foldText(cell.slice(0, LONGEST_CELL)).replace(/\s+/g, ' ');
  if (EXCEL_SERIAL.test(text))
    text = toIso(EXCEL_DAY_ZERO + Math.round(Number(text.replace(',', '.')) * 1440) * 60_000)
      .slice(0, 16)
      .replace('T', ' ')
      .replace(' 00:00', '');
  for (const spelling of SPELLINGS) {
    const match = spelling.exec(text);
    if (match)
      return {
        parts: { ...match.groups, b: match.groups?.['b'] ?? match.groups?.['dotted'] },
        rest: text.replace(spelling, ' '),
      };
  }
  return { rest: text };
}

const isoDate = (year: number | string, month: number | string, day: number | string): string =>
  `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

/** Whether the day or the month comes first, as the file's own dates or a header show. If they do not, the organiser is asked. */
export function dateOrderOf(
  cells: { where: Text; text: string }[],
  headers: string[],
  step: MappingStep,
): DateOrder {
  const shown = new Set<DateOrder>();
  let open: { where: Text; text: string; a: number; b: number } | undefined;
  let dottedOnly = true;
  for (const cell of cells) {
    const { a: first, b: second, mark } = findDate(cell.text).parts ?? {};
    const [a, b] = [Number(first), Number(second)];
    if (!(a > 0 && b > 0) || a === b || (a > 12 && b > 12)) continue;
    if (a > 12 || b > 12) shown.add(a > 12 ? 'dmy' : 'mdy');
    else open ??= { ...cell, a, b };
    dottedOnly &&= mark === '.';
  }
  const [order = 'dmy'] = shown;
  // No country writes 04.05.2027 with the month first.
  if (!open || shown.size === 1 || (dottedOnly && shown.size === 0)) return order;
  const format = /\b(?:(dd|tt|jj)[-/.]mm|mm[-/.]dd)[-/.](?:yy|jj|aa)/i.exec(headers.join(' '));
  if (format && shown.size === 0) return format[1] ? 'dmy' : 'mdy';

  const reading = (month: number, day: number): Text => ({ dayAndMonth: isoDate(2023, month, day) });
  const question = phrase('agendaFile.dateQuestion', {
    where: open.where,
    value: excerpt(open.text),
    dayFirst: reading(open.b, open.a),
    monthFirst: reading(open.a, open.b),
  });
  const options = { dmy: phrase('sheetQuestion.dayFirst'), mdy: phrase('sheetQuestion.monthFirst') };
  const answer = step.ask('dateOrder', { text: question, options });
  if (answer) return answer;
  throw new NeedsChoice(
    new Refusal(422, 'ambiguous_dates', phrase('agendaFile.ambiguousDates', { question }), {
      fields: { dateOrder: question },
    }),
  );
}

/** Reads the date in a cell, in any usual spelling. */
export class DateReader {
  /** Some date had no year, or was only "Tuesday" or "Day 2". */
  usedForumDates = false;
  readonly forumDates: string[];

  constructor(
    private readonly order: DateOrder,
    forum: ReadSettings,
  ) {
    this.forumDates = datesBetween(forum.startDate, forum.endDate);
  }

  /** `date` is empty where the cell has none, and not a real date where the cell's is impossible. */
  read(cell: string): { date: string; rest: string } {
    const { parts, rest: withDay } = findDate(cell);
    const dayNumber = /\b(?:day|tag|jour|dia|giorno|dag) ?(\d\d?)(?![\d:.])/.exec(withDay);
    let weekday: number | undefined;
    const rest = withDay.replace(dayNumber?.[0] ?? '', '').replace(/[a-z]+(?:-feira)?\.?/g, (word) => {
      const found = WEEKDAYS.get(word.replace('.', ''));
      weekday ??= found;
      return found === undefined ? word : '';
    });
    if (parts) return { date: this.dateOf(parts), rest };

    const days = dayNumber
      ? this.forumDates.slice(Number(dayNumber[1]) - 1, Number(dayNumber[1]))
      : this.forumDates.filter((date) => new Date(date).getUTCDay() === weekday);
    this.usedForumDates ||= days.length === 1;
    if (days.length === 1) return { date: days.join(), rest };
    return { date: dayNumber || weekday !== undefined ? 'unknown' : '', rest };
  }

  /** Spells out the bare numbers of a date column, which count the forum's days or are days of the month. */
  dayNumbers(column: string[], step: MappingStep): (cell: string) => string {
    const isNumber = (cell: string): boolean => /^\d\d?$/.test(cell);
    const numbers = [...new Set(column.filter(isNumber))];
    const counted = (cell: string): string | undefined => this.forumDates[Number(cell) - 1];
    const ofMonth = (cell: string): string | undefined =>
      this.forumDates.find((date) => Number(date.slice(8)) === Number(cell));

    let dateOf = numbers.every(ofMonth) ? ofMonth : counted;
    if (
      numbers.every((cell) => counted(cell) && ofMonth(cell)) &&
      numbers.some((cell) => counted(cell) !== ofMonth(cell))
    ) {
      const question = {
        text: phrase('sheetQuestion.dayNumbers'),
        options: { counted: phrase('sheetQuestion.forumDays'), month: phrase('sheetQuestion.monthDays') },
        examples: numbers,
      };
      if (step.ask('dayNumbers', question, 'month') === 'counted') dateOf = counted;
    }
    return (cell) => (isNumber(cell) ? (dateOf(cell) ?? `Day ${cell}`) : cell);
  }

  private dateOf({ year, short, name, a = '', b = '', ...parts }: DateParts): string {
    const dayFirst = this.order === 'dmy';
    const month = name ? (MONTHS.get(name) ?? NaN) + 1 : (parts.month ?? (dayFirst ? b : a));
    const day = parts.day ?? (dayFirst ? a : b);
    if (year ?? short) return isoDate(year ?? `20${short}`, month, day);

    this.usedForumDates = true;
    const start = this.forumDates[0] ?? '';
    const distance = (date: string): number => Math.abs(Date.parse(date) - Date.parse(start));
    const candidates = [-1, 0, 1].map((step) => isoDate(Number(start.slice(0, 4)) + step, month, day));
    return candidates.find((date) => isRealDate(date) && distance(date) <= 183 * DAY) ?? 'unknown';
  }
}
