import type { Session, SessionType } from '@core/types/api/agenda';
import { isoFromField, toField } from '../forms/time-field';

/** A session as its form holds it. Times are `YYYY-MM-DDTHH:mm` in the forum's zone. */
export interface SessionFields {
  title: string;
  type: SessionType;
  track: string;
  roomId: string;
  start: string;
  end: string;
  speakerIds: string[];
  groupIds: string[];
  plannedGroupIds: string[];
  liveEnabled: boolean;
  description: string;
}

export const fieldsOf = (session: Session, zone: string): SessionFields => ({
  title: session.title,
  type: session.type,
  track: session.track ?? '',
  roomId: session.roomId ?? '',
  start: toField(Date.parse(session.start), zone),
  end: toField(Date.parse(session.end), zone),
  speakerIds: session.speakerIds,
  groupIds: session.groupIds ?? [],
  plannedGroupIds: session.plannedGroupIds ?? [],
  liveEnabled: session.liveEnabled,
  description: session.description,
});

export const requestOf = (
  fields: SessionFields,
  zone: string,
): Omit<SessionFields, 'roomId'> & { roomId: string | null } => ({
  ...fields,
  roomId: fields.roomId || null,
  start: isoFromField(fields.start, zone),
  end: isoFromField(fields.end, zone),
});
