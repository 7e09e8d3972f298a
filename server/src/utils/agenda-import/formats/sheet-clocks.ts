import { foldText } from '@core/utils/text/fold-text';

/** Minutes after midnight, with the offset that was written beside them. */
export interface Clock {
  minutes: number;
  offset: string;
  /** Nothing beside it says which half of the day is meant. */
  bare: boolean;
  /** Its hour has a leading zero, or was not typed at all. */
  padded: boolean;
}

const CLOCK = /^(\d\d?)(?:[:.h]?(\d\d)(?::?\d\d(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m?\.?|h|hrs?|uhr)?$/;
const OFFSET = /(?: ?(?:utc|gmt) ?([+-]\d\d?(?::?\d\d)?)?|(?<=\d)z| ?(\+\d\d(?::?\d\d)?))$/;
/** After seconds or a space, `-05:00` is an offset; in `9:00-10:00` it is an end. */
const NEGATIVE_OFFSET =
  /(?:(?<=^t[\d:.]+)|(?<=^\d\d?:\d\d:\d\d(?:\.\d+)?) ?|(?<=\d) (?=-\d{4}$))(-\d\d:?\d\d)$/;
const RANGE = / ?(?:[-–—]|\b(?:to|until|bis)\b) ?/;

function splitOffset(text: string): { clocks: string; offset: string } {
  const match = OFFSET.exec(text) ?? NEGATIVE_OFFSET.exec(text);
  if (!match) return { clocks: text, offset: '' };
  const offset = (match[1] ?? match[2] ?? 'Z').replace(/(?<=^[+-])(?=\d(?:$|:))/, '0');
  return { clocks: text.slice(0, match.index), offset };
}

function minutesOf(text: string): { minutes: number; twelveHour: boolean; padded: boolean } {
  // Excel keeps a time as a part of a day, and shows that in a cell with no format.
  if (/^0[.,](\d|\d{3,})$/.test(text))
    return { minutes: Math.round(Number(text.replace(',', '.')) * 1440), twelveHour: false, padded: true };
  const [, hour = 'x', minute = '0', half] =
    CLOCK.exec(text.replace('noon', '12pm').replace('midnight', '12am')) ?? [];
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  return {
    minutes: Number(minute) < 60 && minutes <= 1440 ? minutes : NaN,
    twelveHour: Boolean(half),
    padded: hour.length > 1,
  };
}

/** No, one or two clock times from what is left of a cell without its date; `undefined` if that is something else. */
export function readClocks(rest: string): Clock[] | undefined {
  const text = rest
    .replace(/\([^()]*\)|\b(?:at|um|from)\b|[@|]|,(?!\d)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ –—:-]+| $/g, '');
  if (!text) return [];
  const { clocks, offset } = splitOffset(text);
  const [start, end, more] = clocks.replace(/^t/, '').split(RANGE).map(minutesOf);
  if (!start || more || Number.isNaN(start.minutes + (end?.minutes ?? 0))) return undefined;
  const clock = ({ minutes, twelveHour, padded }: typeof start): Clock => ({
    minutes,
    offset,
    bare: !twelveHour && !offset && !text.startsWith('t'),
    padded,
  });
  if (!end) return [clock(start)];
  // In "2:00–3:30 pm" the one mark is for both; in "11:30–1:00 pm" it is not.
  const sharesMark = end.twelveHour && !start.twelveHour && start.minutes + 720 < end.minutes;
  const first = { ...clock(start), minutes: start.minutes + (sharesMark ? 720 : 0) };
  return [{ ...first, bare: first.bare && !end.twelveHour }, clock(end)];
}

const SPELLED_LENGTH =
  /^(?:pt)?(?:(\d{1,3}(?:\.\d+)?) ?(?:h|hrs?|hours?|std|stunden?)\.? ?)?(?:(\d{1,4}) ?(?:m|mins?|minutes?|minuten|minutos|')?\.?)?$/;

/** `45`, `45 min`, `0:45`, `1h30` or `1.5 hours`, in minutes; or NaN. */
export function lengthInMinutes(cell: string, bareUnit: 'hours' | 'minutes'): number {
  const text = foldText(cell.slice(0, 40)).replace(',', '.');
  // Three decimals may be thousands, as in 1.000.
  if (/^\d{1,4}(\.\d\d?)?$/.test(text)) {
    if (bareUnit === 'hours') return Math.round(Number(text) * 60);
    return Number.isInteger(Number(text)) ? Number(text) : NaN;
  }
  const [whole, hours = 0, minutes = 0] =
    /^(\d{1,3}):([0-5]\d)(?::\d\d)?$/.exec(text) ?? SPELLED_LENGTH.exec(text) ?? [];
  return whole ? Math.round(Number(hours) * 60) + Number(minutes) : NaN;
}
