import { MEETING_HOURS } from '@core/types/limits/meeting';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Every `HH:mm` at which a meeting can start or end. */
export const QUARTER_HOURS = Array.from(
  { length: 24 * 4 },
  (_, quarter) => `${twoDigits(Math.floor(quarter / 4))}:${twoDigits((quarter % 4) * 15)}`,
).filter((time) => time >= MEETING_HOURS.opens && time <= MEETING_HOURS.closes);
