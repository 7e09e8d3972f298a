import type { Session } from '@core/types/api/agenda';
import { isoFromField, toField } from '../forms/time-field';
import { chosenType, typeChoice } from './type-choice';

/** A session as its form holds it. Times are `YYYY-MM-DDTHH:mm` in the forum's zone. */
export interface SessionFields {
  title: string;
  /** As `typeChoice` gives it. */
  type: string;
  track: string;
  roomId: string;
  start: string;
  end: string;
  speakerIds: string[];
  groupIds: string[];
  plannedGroupIds: string[];
  chairIds: string[];
  liveEnabled: boolean;
  capacity: number | null;
  bookingOpensAt: string;
  description: string;
}

export const fieldsOf = (session: Session, zone: string): SessionFields => ({
  title: session.title,
  type: typeChoice(session),
  track: session.track ?? '',
  roomId: session.roomId ?? '',
  start: toField(Date.parse(session.start), zone),
  end: toField(Date.parse(session.end), zone),
  speakerIds: session.speakerIds,
  groupIds: session.groupIds ?? [],
  plannedGroupIds: session.plannedGroupIds ?? [],
  chairIds: session.chairIds ?? [],
  liveEnabled: session.liveEnabled,
  capacity: session.capacity ?? null,
  bookingOpensAt: session.bookingOpensAt ? toField(Date.parse(session.bookingOpensAt), zone) : '',
  description: session.description,
});

export const requestOf = (
  fields: SessionFields,
  zone: string,
): ReturnType<typeof chosenType> &
  Omit<SessionFields, 'type' | 'roomId' | 'bookingOpensAt'> & {
    roomId: string | null;
    bookingOpensAt: string | null;
  } => ({
  ...fields,
  ...chosenType(fields.type),
  roomId: fields.roomId || null,
  start: isoFromField(fields.start, zone),
  end: isoFromField(fields.end, zone),
  bookingOpensAt: isoFromField(fields.bookingOpensAt, zone) || null,
});
