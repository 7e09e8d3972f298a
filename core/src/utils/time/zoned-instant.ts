import { DateTime } from 'luxon';
import type { WallTime } from './forum-time';

/**
 * The moment at which a zone's clocks show a date and time, or NaN for a date that does not exist.
 * A time that a clock change skips moves forward. Apart from `forum-time`, to keep Luxon off the first screen.
 */
export const zonedInstant = ({ date, time }: WallTime, zone: string): number =>
  DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();
