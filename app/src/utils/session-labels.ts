import type { SessionType } from '@core/types/api/agenda';
import { wallTime } from '@core/utils/forum-time';
import type { Interval } from '@core/utils/intervals';
import { DAY, MINUTE } from '@core/types/limits';
import { hueOf } from './hue';

export const TYPE_LABELS: Record<SessionType, string> = {
  keynote: 'Keynote',
  panel: 'Panel',
  workshop: 'Workshop',
  talk: 'Talk',
  break: 'Break',
};

/** Readable on the light ground and on the dark one. */
export const trackColour = (track: string | null): string | null =>
  track ? `hsl(${hueOf(track)} 62% 50%)` : null;

/** How many midnights of the zone a session runs past. One that ends at midnight passes none. */
export function midnightsIn({ start, end }: Interval, zone: string): number {
  return (Date.parse(wallTime(end - 1, zone).date) - Date.parse(wallTime(start, zone).date)) / DAY;
}

/** Such as `45 min` or `1 h 15 min`. */
export function lengthLabel(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** Such as `Architect · Studio Estuary`. */
export const affiliation = (person: { title: string | null; organisation: string | null }): string =>
  [person.title, person.organisation].filter(Boolean).join(' · ');
