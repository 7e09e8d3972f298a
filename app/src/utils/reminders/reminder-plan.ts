import { DAY, REMINDER_LEAD } from '@core/types/limits/common';
import { compareText } from '@core/utils/text/compare-text';
import type { Alarm, Reminder } from '../../types/reminder';

/** iOS silently keeps 64. */
export const MOST_ALARMS = 60;
/** A browser's timer overflows after 24.8 days. */
export const WEB_HORIZON = 24 * DAY;
const LARGEST_ID = 0x7fffffff;

interface Moment {
  /** By the server's clock. */
  now: number;
  /** The server's clock less the phone's. */
  offset: number;
  /** How far ahead the device can schedule. */
  horizon: number;
}

/** FNV-1a, as the positive 32-bit integer that the plugin wants. */
function idOf(key: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < key.length; at++) hash = Math.imul(hash ^ key.charCodeAt(at), 0x01000193);
  return hash & LARGEST_ID;
}

/** The alarms of the soonest things that have not started. Those already due are listed, so that they are not withdrawn. */
export function planAlarms(
  sources: Record<string, readonly Reminder[]>,
  { now, offset, horizon }: Moment,
): Alarm[] {
  const taken = new Set<number>();
  return Object.entries(sources)
    .flatMap(([source, reminders]) => reminders.map((reminder) => ({ ...reminder, source })))
    .filter(({ start }) => start > now && start - REMINDER_LEAD - now < horizon)
    .sort((a, b) => a.start - b.start || compareText(a.key, b.key))
    .slice(0, MOST_ALARMS)
    .map(({ key, start, ...content }) => {
      let id = idOf(key);
      while (taken.has(id)) id = (id + 1) & LARGEST_ID;
      taken.add(id);
      return { ...content, id, at: start - REMINDER_LEAD - offset };
    });
}
