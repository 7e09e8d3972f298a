import { toIso, wallTime } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Wording } from '@core/utils/i18n/wording';

/** The value of a `datetime-local` input, which shows the forum's zone whatever the device's is. */
export function toField(at: number, zone: string): string {
  const { date, time } = wallTime(at, zone);
  return `${date}T${time}`;
}

/** NaN while the field is empty or half typed. */
export function fromField(value: string, zone: string): number {
  const [date = '', time = ''] = value.split('T');
  return zonedInstant({ date, time }, zone);
}

/** Empty while the field holds no time, which a schema then refuses. */
export function isoFromField(value: string, zone: string): string {
  const at = fromField(value, zone);
  return Number.isNaN(at) ? '' : toIso(at);
}

/** The field's time in words. */
export function fieldLabel(value: string, wording: Wording): string {
  const at = fromField(value, wording.zone);
  return Number.isNaN(at) ? '' : wording.moment(at);
}
