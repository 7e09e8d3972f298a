import { HOUR } from '@core/types/limits';
import { wallTime } from '@core/utils/forum-time';
import { sessionStatusAt } from '@core/utils/session-status';
import type { AgendaItem, Session } from '../types/agenda';

/** An exhibition that has been open since morning is not what "now" means. */
const RECENT = 3 * HOUR;

export interface AgendaDay {
  /** Those that start on this day. */
  sessions: Session[];
  /** Those that began earlier and run into it. */
  continuing: Session[];
}

/** The forum's dates and every other date on which a session starts, in order. `sessions` is sorted by start. */
export function agendaDays(
  sessions: readonly Session[],
  forumDates: string[],
  zone: string,
): Map<string, AgendaDay> {
  const known = new Map<number, string>();
  const dateOf = (at: number): string =>
    known.get(at) ?? (known.set(at, wallTime(at, zone).date).get(at) as string);
  const dates = [...new Set([...forumDates, ...sessions.map(({ start }) => dateOf(start))])].sort();
  const days = new Map(dates.map((date): [string, AgendaDay] => [date, { sessions: [], continuing: [] }]));
  for (const session of sessions) {
    const [first, last] = [dateOf(session.start), dateOf(session.end - 1)];
    days.get(first)?.sessions.push(session);
    if (last === first) continue;
    for (const date of dates) if (date > first && date <= last) days.get(date)?.continuing.push(session);
  }
  return days;
}

/** Today, or else the next day with sessions, or else the first. */
export function openingDay(days: ReadonlyMap<string, AgendaDay>, today: string): string {
  if (days.has(today)) return today;
  const filled = [...days].filter(([, day]) => day.sessions.length > 0).map(([date]) => date);
  return filled.find((date) => date > today) ?? filled[0] ?? [...days.keys()][0] ?? today;
}

export function agendaItems({ sessions, continuing }: AgendaDay): AgendaItem[] {
  const items: AgendaItem[] = [];
  let group: Extract<AgendaItem, { header: true }> | undefined;
  const add = (session: Session, start: number | null): void => {
    if (group?.start !== start)
      items.push((group = { key: `at ${start}`, header: true, start, sessions: [] }));
    group.sessions.push(session);
    items.push({ key: session.id, session });
  };
  for (const session of continuing) add(session, null);
  for (const session of sessions) add(session, session.start);
  return items;
}

/** The latest group that is on air, or else the next, or else the last. */
export function indexOfNow(items: readonly AgendaItem[], now: number): number {
  const onAir = items.findLastIndex(
    (item) =>
      item.header &&
      now - (item.start ?? 0) < RECENT &&
      item.sessions.some((session) => sessionStatusAt(session, now) === 'live'),
  );
  if (onAir >= 0) return onAir;
  const next = items.findIndex((item) => item.header && (item.start ?? 0) > now);
  return next >= 0
    ? next
    : Math.max(
        0,
        items.findLastIndex((item) => item.header),
      );
}
