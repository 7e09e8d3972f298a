import type { Meeting } from '@core/types/api/meetings';
import type { Bit } from './columns';

export type MeetingSide = 'requester' | 'invitee';

export interface MeetingsTables {
  meetings: {
    id: string;
    /** Cleared when the account goes, so that the other person still sees the cancellation. */
    requesterId: string | null;
    inviteeId: string | null;
    /** Names the deleted account, so that the other person can still block and report its owner. */
    formerPersonId?: string | null;
    start: number;
    end: number;
    state: Meeting['state'];
    meetingPoint: string;
    note: string | null;
    /** `invitee` where a proposal carries their note over. Otherwise the note is the requester's. */
    noteBy?: 'invitee' | null;
    clientId: string | null;
    replacesId: string | null;
    /** The invitee's own request that this proposal ended. It stands again if the proposal is withdrawn. */
    displacedId?: string | null;
    endedBy: Meeting['endedBy'];
    unseenBy: MeetingSide | null;
    /** The unseen change is worth a mail, and none has been sent. */
    mailDue: Bit;
    /** Stays through a cancellation. */
    acceptedAt: number | null;
    updatedAt: number;
  };
  calendarFeeds: {
    userId: string;
    hash: string;
    createdAt: number;
    /** Set where the sign-in that made it ends before the usual time. */
    expiresAt: number | null;
  };
}

export type MeetingRow = MeetingsTables['meetings'];
