import { DAY, HOUR, MINUTE } from '@core/types/limits/common';
import { phrase, type Text } from '@core/types/messages/phrase';
import { wallTime } from '@core/utils/time/forum-time';
import type { Programme, ReadSettings } from '../../../types/programme-file';
import { excerpt } from './time-reader';

const PLAUSIBLE = { shortest: 3 * MINUTE, longestTyped: 12 * HOUR, nightFrom: '01:00', nightUntil: '06:00' };

/** Remarks on sessions that are imported as written, although their hour or length is often a misreading. */
export function implausibleTimes(
  { entries, format }: Pick<Programme, 'entries' | 'format'>,
  { timezone, endDate }: ReadSettings,
): Text[] {
  const starts = new Set(entries.map(({ start }) => start));
  const atNight = new Set(
    [...starts].filter((start) => {
      const { time } = wallTime(start, timezone);
      return time >= PLAUSIBLE.nightFrom && time < PLAUSIBLE.nightUntil;
    }),
  );
  const early = entries.filter(({ start }) => atNight.has(start));
  // An exhibition may last for days, but in a typed sheet or past the forum's end that is more often a slip.
  const oddLength = entries.filter(({ start, end }) => {
    if (end - start <= PLAUSIBLE.longestTyped) return end - start < PLAUSIBLE.shortest;
    return format === 'spreadsheet' || (end - start > DAY && wallTime(end - 1, timezone).date > endDate);
  });

  return [
    ...early
      .slice(0, 1)
      .map(({ title, start }) =>
        phrase('agendaFile.atNight', { count: early.length, title: excerpt(title), time: { time: start } }),
      ),
    ...oddLength.slice(0, 1).map(({ title, start, end }) =>
      phrase('agendaFile.oddLength', {
        count: oddLength.length,
        title: excerpt(title),
        length: { duration: end - start },
      }),
    ),
  ];
}
