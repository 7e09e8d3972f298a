import { HOUR } from '@core/types/limits/common';
import { wallTime } from '@core/utils/time/forum-time';
import { sessionStatusAt } from '@core/utils/live/session-status';
import type { AgendaItem, Session } from '../../types/agenda';

/** "Now" may skip a session that has run for longer than this, such as an all-day exhibition. */
const RECENT = 3 * HOUR;
/** A session that starts within this time matters more than one that has long been running. */
const SOON = HOUR;

export interface AgendaDay {
  /** Those that start on this day. */
  sessions: Session[];
  /** Those that began earlier and run into it. */
  continuing: Session[];
}

const anyLive = (sessions: readonly Session[], now: number): boolean =>
  sessions.some((session) => sessionStatusAt(session, now) === 'live');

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

/** Today, or after the last midnight the day of a session that is still running. */
export function currentDay(days: ReadonlyMap<string, AgendaDay>, today: string, now: number): string {
  if (days.has(today)) return today;
  const running = [...days].findLast(([, day]) => anyLive([...day.continuing, ...day.sessions], now));
  return running?.[0] ?? today;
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

/** The latest group that is live, or else the next, or else the last. */
export function indexOfNow(items: readonly AgendaItem[], now: number): number {
  const groups = items.flatMap((item, index) =>
    item.header ? { ...item, start: item.start ?? 0, index } : [],
  );
  const live = groups.findLast(({ sessions }) => anyLive(sessions, now));
  const next = groups.find(({ start }) => start > now);
  if (!live || !next) return (live ?? next ?? groups.at(-1))?.index ?? 0;
  const adjacent = groups.indexOf(next) === groups.indexOf(live) + 1;
  const nextMattersMore = !adjacent && now - live.start >= RECENT && next.start - now <= SOON;
  return nextMattersMore ? next.index : live.index;
}
