import type { PlainKey } from '@core/types/messages/phrase';
import type { SessionType } from '@core/types/api/agenda';
import { wallTime } from '@core/utils/time/forum-time';
import type { Interval } from '@core/types/interval';
import { DAY } from '@core/types/limits/common';

export const TYPE_LABELS: Record<SessionType, PlainKey> = {
  keynote: 'programme.keynote',
  panel: 'programme.panel',
  workshop: 'programme.workshop',
  talk: 'programme.talk',
  break: 'programme.break',
};

/** Visible on light and dark backgrounds. Red is left out because it marks live sessions. */
const TRACK_COLOURS = [
  '#12a594',
  '#e08a1e',
  '#8e5ce6',
  '#3e8ef7',
  '#6aa82f',
  '#d85fc0',
  '#a9784f',
  '#3cc0e0',
  '#c2b324',
  '#6b7bb0',
];

/** By its place among the programme's tracks, so that the first ten all differ. */
export const trackColour = (track: string | null, tracks: readonly string[]): string | null =>
  TRACK_COLOURS[tracks.indexOf(track ?? '') % TRACK_COLOURS.length] ?? null;

/** How many midnights of the zone a session runs past. One that ends at midnight passes none. */
export function midnightsIn({ start, end }: Interval, zone: string): number {
  return (Date.parse(wallTime(end - 1, zone).date) - Date.parse(wallTime(start, zone).date)) / DAY;
}

/** Such as `Architect · Studio Estuary`. */
export const affiliation = (person: { title: string | null; organisation: string | null }): string =>
  [person.title, person.organisation].filter(Boolean).join(' · ');
