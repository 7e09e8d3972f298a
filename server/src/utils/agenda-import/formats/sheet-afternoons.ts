import { phrase } from '@core/types/messages/phrase';
import type { MappingStep } from '../../mapping/mapping-step';
import type { Clock } from './sheet-clocks';
import type { WrittenTimes } from './sheet-timing';

const HALF_DAY = 12 * 60;

const isBetween = (clock: Clock | undefined, fromHour: number, toHour: number): boolean =>
  clock !== undefined && clock.bare && clock.minutes >= fromHour * 60 && clock.minutes < toHour * 60;

/** Few sessions are held at these hours of the night, and many in the afternoon. */
const isDoubtful = (clock: Clock | undefined): boolean => isBetween(clock, 1, 7);

/** The file has no hour past 12, and either writes `1:00` without a zero or goes from late morning straight to it. */
function usesTwelveHours(rows: WrittenTimes[]): boolean {
  const clocks = rows.flatMap(({ start, end }) => (end ? [start, end] : [start]));
  if (clocks.some((clock) => isBetween(clock, 13, 25) || isBetween(clock, 0, 1))) return false;
  return clocks.some(
    (clock, index) => isDoubtful(clock) && (!clock.padded || isBetween(clocks[index - 1], 10, 13)),
  );
}

/** Moves times such as `1:00` to the afternoon, if that is the answer. `roomOf` tells which rows follow each other. */
export function settleAfternoons(
  rows: WrittenTimes[],
  roomOf: (row: WrittenTimes) => string,
  step: MappingStep,
): void {
  const doubtful = rows.filter(({ start, end }) => isDoubtful(start) || isDoubtful(end));
  if (doubtful.length === 0) return;
  const question = {
    text: phrase('sheetQuestion.afternoon'),
    options: { pm: phrase('sheetQuestion.inAfternoon'), am: phrase('sheetQuestion.asWritten') },
    examples: doubtful.map(({ cells }) => [cells.start, cells.end].filter(Boolean).join(' – ')),
  };
  if (step.ask('afternoon', question, usesTwelveHours(rows) ? 'pm' : 'am') === 'am') return;

  const lastStart = new Map<string, number>();
  for (const row of rows) {
    const { start, end } = row;
    const place = `${row.date} ${roomOf(row)}`;
    // 7:00 is breakfast at the head of a day, and dinner after its afternoon.
    const isEvening = isBetween(start, 7, 9) && (lastStart.get(place) ?? 0) >= 15 * 60;
    if (isDoubtful(start) || isEvening) start.minutes += HALF_DAY;
    lastStart.set(place, start.minutes);
    const endsTooEarly = end && end.minutes < start.minutes && end.minutes + HALF_DAY > start.minutes;
    if (endsTooEarly && isBetween(end, 1, 13)) end.minutes += HALF_DAY;
  }
}
