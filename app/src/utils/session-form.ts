import type { Session, SessionType } from '@core/types/api/agenda';
import { toIso, wallTime } from '@core/utils/forum-time';
import { zonedInstant } from '@core/utils/zoned-instant';

/** A session as its form holds it. Times are `YYYY-MM-DDTHH:mm` in the forum's zone. */
export interface SessionFields {
  title: string;
  type: SessionType;
  track: string;
  roomId: string;
  start: string;
  end: string;
  speakerIds: string[];
  liveEnabled: boolean;
  description: string;
}

export function toField(at: number, zone: string): string {
  const { date, time } = wallTime(at, zone);
  return `${date}T${time}`;
}

/** NaN while the field is empty or half typed. */
export function fromField(value: string, zone: string): number {
  const [date = '', time = ''] = value.split('T');
  return zonedInstant({ date, time }, zone);
}

export const fieldsOf = (session: Session, zone: string): SessionFields => ({
  title: session.title,
  type: session.type,
  track: session.track ?? '',
  roomId: session.roomId ?? '',
  start: toField(Date.parse(session.start), zone),
  end: toField(Date.parse(session.end), zone),
  speakerIds: session.speakerIds,
  liveEnabled: session.liveEnabled,
  description: session.description,
});

/**
 * With `loaded`, only what was edited: another organiser's change to another field survives, and so does
 * a time in the hour that a clock change repeats.
 */
export function requestOf(
  fields: SessionFields,
  zone: string,
  loaded?: SessionFields,
): Record<string, unknown> {
  const instant = (value: string): string => {
    const at = fromField(value, zone);
    return Number.isNaN(at) ? '' : toIso(at);
  };
  const request = {
    ...fields,
    roomId: fields.roomId || null,
    start: instant(fields.start),
    end: instant(fields.end),
  };
  const edited = (name: keyof SessionFields): boolean =>
    !loaded || String(fields[name]) !== String(loaded[name]);
  return Object.fromEntries(Object.entries(request).filter(([name]) => edited(name as keyof SessionFields)));
}
