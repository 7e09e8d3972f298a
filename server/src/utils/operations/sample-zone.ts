import { wallTime } from '@core/utils/time/forum-time';

/** No two neighbours are more than six hours apart, so one is always in its working day. */
const ZONES = [
  'Europe/Lisbon',
  'Europe/Helsinki',
  'Asia/Dubai',
  'Asia/Singapore',
  'Australia/Brisbane',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'America/Vancouver',
  'America/Toronto',
  'America/Sao_Paulo',
];

/** A zone in which it is now between 09:00 and 16:00, so that a believable programme is live. */
export function daytimeZone(now: number, preferred: string): string {
  const isDaytime = (zone: string): boolean => {
    const { time } = wallTime(now, zone);
    return time >= '09:00' && time < '16:00';
  };
  return [preferred, ...ZONES].find(isDaytime) ?? preferred;
}
