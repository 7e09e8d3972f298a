import ICAL from 'ical.js';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { type CalendarTime, calendarTime, type CalendarZones, isAllDay, rawValues } from './icalendar-times';

/** The steps that a file's repeat rules have left. A rule that never matches, such as 30 February, would never end. */
export interface StepBudget {
  steps: number;
}

/** Without an end, ical.js looks for the first match of a yearly rule up to the year 20000. */
const FAR_END = '2200-01-01T00:00:00';
const STEPS_TO_FAR_END = 200;

function spend(budget: StepBudget, steps: number): void {
  budget.steps -= steps;
  if (budget.steps < 0) throw badFile(phrase('agendaFile.rulesTooLong'));
}

function boundedIterator(parts: object, dtstart: ICAL.Time, budget: StepBudget): ICAL.RecurIterator {
  const rule = ICAL.Recur.fromData({ ...parts, until: ICAL.Time.fromDateTimeString(FAR_END) });
  // ical.js walks through an interval, and through a month, day by day.
  const searchesMonths = rule.freq === 'YEARLY' || rule.freq === 'MONTHLY';
  const cost = (Math.abs(rule.interval) || 1) * (searchesMonths ? 31 : 1);
  spend(budget, cost + (searchesMonths ? STEPS_TO_FAR_END : 0));
  const iterator = rule.iterator(dtstart);
  const matches = iterator.check_contracting_rules.bind(iterator);
  iterator.check_contracting_rules = (): boolean => {
    spend(budget, cost);
    return matches();
  };
  return iterator;
}

interface Expansion {
  zones: CalendarZones;
  budget: StepBudget;
  /** A rule with no end stops after this date. */
  lastDate: string;
}

/** Rules repeat on the wall clock, so they are worked out without a zone and placed in it afterwards. */
function startsByRule(
  first: CalendarTime,
  data: unknown,
  { zones, budget, lastDate }: Expansion,
): CalendarTime[] {
  const { until, ...parts } = data as { until?: string; count?: number };
  const utc = first.text.endsWith('Z') ? 'Z' : '';
  const local = first.text.replace('Z', '');
  const dtstart = isAllDay(first) ? ICAL.Time.fromDateString(local) : ICAL.Time.fromDateTimeString(local);
  const iterator = boundedIterator(parts, dtstart, budget);

  const last = (until ?? (parts.count ? FAR_END : lastDate)).replace(/T::$/, '');
  const isPast = (time: CalendarTime): boolean =>
    last.length === 10
      ? time.text.slice(0, 10) > last
      : zones.moment(time) > zones.moment({ text: last, tzid: first.tzid });

  const starts: CalendarTime[] = [];
  for (
    let next = iterator.next();
    next && starts.length <= AGENDA_IMPORT_LIMITS.occurrences;
    next = iterator.next()
  ) {
    const time = { text: next.toString() + utc, tzid: first.tzid };
    if (isPast(time)) break;
    starts.push(time);
  }
  return starts;
}

/** An `RDATE` may be a period, whose start comes first. */
const listedTimes = (event: ICAL.Component, name: string): CalendarTime[] =>
  event
    .getAllProperties(name)
    .flatMap((property) => rawValues(property).map((value) => calendarTime(property, [value].flat()[0])));

/** Every start of an event by its moment: `DTSTART`, `RRULE` and `RDATE`, less `EXDATE`. */
export function startsOf(
  event: ICAL.Component,
  first: CalendarTime,
  expansion: Expansion,
): Map<number, CalendarTime> {
  const { zones, budget } = expansion;
  const [extras, exceptions] = [listedTimes(event, 'rdate'), listedTimes(event, 'exdate')];
  spend(budget, extras.length + exceptions.length);
  const rules = event.getAllProperties('rrule').flatMap(rawValues);
  const all = [first, ...rules.flatMap((rule) => startsByRule(first, rule, expansion)), ...extras];

  const exceptDays = new Set(exceptions.filter(isAllDay).map(({ text }) => text));
  const starts = new Map(
    all.filter(({ text }) => !exceptDays.has(text.slice(0, 10))).map((time) => [zones.moment(time), time]),
  );
  for (const time of exceptions) if (!isAllDay(time)) starts.delete(zones.moment(time));
  return starts;
}
