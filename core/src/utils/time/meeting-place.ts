import { phrase, type Text } from '../../types/messages/phrase';

/** Where a meeting is, with its table if it has one. */
export const placeOf = ({ meetingPoint, table }: { meetingPoint: string; table?: number | null }): Text =>
  table ? phrase('meetingPlace.atTable', { place: meetingPoint, table }) : meetingPoint;
