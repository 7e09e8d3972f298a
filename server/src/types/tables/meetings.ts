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
    areaId?: string | null;
    /** Given on acceptance. It counts only while the meeting is accepted. */
    table?: number | null;
    /** A change of its area left it without a table. */
    tableLost?: Bit;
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
  /** `opens` and `closes` are `HH:mm` in the forum's zone. */
  meetingAreas: { id: string; name: string; tables: number; opens: string; closes: string };
  areaHosts: { areaId: string; email: string };
  unavailableTimes: { id: string; userId: string; start: number; end: number };
  /** `fromGroupIds` is a JSON array, which may name deleted groups. */
  meetingRules: { groupId: string; restricted: Bit; fromGroupIds: string };
  assistedActions: {
    meetingId: string;
    action: NonNullable<Meeting['assisted']>[number]['action'];
    /** Cleared when the account goes, so that the action is still not taken for the person's own. */
    assistantId: string | null;
    side: MeetingSide;
    at: number;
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
export type AreaRow = MeetingsTables['meetingAreas'];
