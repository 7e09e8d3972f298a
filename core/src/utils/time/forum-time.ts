import { DAY, MINUTE } from '../../types/limits/common';

/** A moment as the clocks of one zone show it. */
export interface WallTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

const offsetFormats = new Map<string, Intl.DateTimeFormat>();
const offsets = new Map<string, number>();
const OFFSETS_KEPT = 20_000;

/** `+05:30`, `-0800` or `+02` in milliseconds. Text with no sign, such as `Z`, is 0. */
export function parseOffset(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}

/** The part of the standard `Temporal` that is used here. Node 20 and older browsers have none. */
interface TemporalApi {
  ZonedDateTime: new (epochNanoseconds: bigint, zone: string) => { offset: string };
}

function offsetText(at: number, zone: string): string {
  // It spares a slow phone the 80 ms that a page's first `DateTimeFormat` takes.
  const { Temporal } = globalThis as { Temporal?: TemporalApi };
  if (Temporal) return new Temporal.ZonedDateTime(BigInt(Math.floor(at)) * 1_000_000n, zone).offset;

  let format = offsetFormats.get(zone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone: zone, timeZoneName: 'longOffset' });
    offsetFormats.set(zone, format);
  }
  return format.format(at).split('GMT')[1] ?? '';
}

/** Zones change offset on a quarter hour, so one look-up serves each; a programme needs thousands. */
function offsetAt(at: number, zone: string): number {
  const key = `${zone} ${Math.floor(at / (15 * MINUTE))}`;
  const known = offsets.get(key);
  if (known !== undefined) return known;

  const offset = parseOffset(offsetText(at, zone));
  if (offsets.size >= OFFSETS_KEPT) offsets.clear();
  offsets.set(key, offset);
  return offset;
}

export const toIso = (at: number): string => new Date(at).toISOString();

export function wallTime(at: number, zone: string): WallTime {
  const shifted = toIso(at + offsetAt(at, zone));
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** The zone's distance from UTC at a moment, such as `UTC+5:30`. */
export function offsetLabel(at: number, zone: string): string {
  const minutes = offsetAt(at, zone) / MINUTE;
  if (minutes === 0) return 'UTC';
  const rest = Math.abs(minutes) % 60;
  return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(Math.abs(minutes) / 60)}${rest ? `:${rest}` : ''}`;
}

export const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

/** Every date from `first` to `last`, both included. */
export function datesBetween(first: string, last: string): string[] {
  const count = (Date.parse(last) - Date.parse(first)) / DAY + 1;
  return Array.from({ length: Math.max(0, count) }, (_, day) => addDays(first, day));
}
