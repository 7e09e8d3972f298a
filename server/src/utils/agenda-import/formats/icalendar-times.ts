import ICAL from 'ical.js';
import { SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { Notes } from './notes';
import { excerpt, type TimeReader } from './time-reader';

/** A calendar's date or time as written: `2027-05-04`, `2027-05-04T09:00:00`, or that with `Z`. */
export interface CalendarTime {
  text: string;
  tzid: string;
}

export const isAllDay = ({ text }: CalendarTime): boolean => text.length === 10;

/** jCal's raw values. ical.js's own time objects would roll a date that does not exist into the next month. */
export function rawValues(property: ICAL.Property): unknown[] {
  return (property.jCal as unknown[]).slice(3);
}

export function calendarTime(property: ICAL.Property, value: unknown = rawValues(property)[0]): CalendarTime {
  // A date that lacks `VALUE=DATE` is parsed as a time with empty parts.
  return { text: String(value).replace(/T::$/, ''), tzid: String(property.getParameter('tzid') ?? '') };
}

const MOST_ZONES = 50;
const MOST_ZONE_RULES = 40;

/** A clock change: once a year, on one weekday or date of one month. */
function isYearly(rule: unknown): boolean {
  const { freq, bymonth, byday, byhour, byminute, bysecond, byyearday } = rule as Record<string, unknown>;
  return (
    freq === 'YEARLY' &&
    bymonth !== undefined &&
    ![bymonth, byday, byhour, byminute, bysecond, byyearday].some(Array.isArray)
  );
}

/** ical.js expands a zone's rules without any bound, so only such as real zones have are trusted. */
function hasYearlyRules(zone: ICAL.Component): boolean {
  const parts = zone.getAllSubcomponents();
  const rules = parts.flatMap((part) => part.getAllProperties('rrule').flatMap(rawValues));
  return parts.length > 0 && rules.length <= MOST_ZONE_RULES && rules.every(isYearly);
}

/** The zones of one calendar: IANA names first, then its own definitions, as Outlook writes them. */
export class CalendarZones {
  readonly notes = new Notes();
  private readonly defaultZone: string | undefined;
  private readonly defined = new Map<string, ICAL.Timezone>();

  constructor(
    calendar: ICAL.Component,
    private readonly times: TimeReader,
  ) {
    this.defaultZone = times.knownZone(String(calendar.getFirstPropertyValue('x-wr-timezone') ?? ''));
    for (const component of calendar
      .getAllSubcomponents('vtimezone')
      .slice(0, MOST_ZONES)
      .filter(hasYearlyRules)) {
      const tzid = String(component.getFirstPropertyValue('tzid'));
      this.defined.set(tzid, new ICAL.Timezone({ component, tzid }));
    }
  }

  moment(time: CalendarTime): number {
    const { text, tzid } = time;
    // An all-day event has no zone: it covers that day wherever the forum is.
    if (isAllDay(time)) return this.times.stamp(`${text}T00:00`);
    if (!tzid || text.endsWith('Z')) return this.times.stamp(text, this.defaultZone);

    const named = this.ianaZone(tzid);
    if (named) return this.times.stamp(text, named);
    const defined = this.defined.get(tzid);
    if (!defined) {
      this.notes.add(phrase('agendaFile.undefinedZone', { zone: excerpt(tzid) }));
      return this.times.stamp(text);
    }
    const asUtc = this.times.stamp(`${text}Z`);
    if (Number.isNaN(asUtc) || text >= '2200') return asUtc;
    return asUtc - defined.utcOffset(ICAL.Time.fromDateTimeString(text)) * SECOND;
  }

  /** Some programs put a prefix before the name, as in `/mozilla.org/20070129_1/Europe/Berlin`. */
  private ianaZone(tzid: string): string | undefined {
    const parts = tzid.split('/');
    return [tzid, parts.slice(-3).join('/'), parts.slice(-2).join('/')].find((name) =>
      this.times.knownZone(name),
    );
  }
}
