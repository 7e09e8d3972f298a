import type { MeetingRow, MeetingSide } from '../../types/tables/meetings';

type Pair = Pick<MeetingRow, 'requesterId' | 'inviteeId'>;

export const sideOf = (meeting: Pair, userId: string): MeetingSide =>
  meeting.requesterId === userId ? 'requester' : 'invitee';

export const otherSideOf = (meeting: Pair, userId: string): MeetingSide =>
  meeting.requesterId === userId ? 'invitee' : 'requester';

/** `null` once that person has deleted their account. */
export const partnerOf = (meeting: Pair, userId: string): string | null =>
  meeting[`${otherSideOf(meeting, userId)}Id`];

export const peopleIn = ({ requesterId, inviteeId }: Pair): string[] =>
  [requesterId, inviteeId].filter((id) => id !== null);

/** A request can be answered until its start, and a meeting cancelled until its end. */
export const isOpen = ({ state, start, end }: MeetingRow, now: number): boolean =>
  (state === 'pending' && start > now) || (state === 'accepted' && end > now);
