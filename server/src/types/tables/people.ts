import type { Connection } from '@core/types/api/people';
import type { ReportOutcome, ReportReason } from '@core/types/api/people-safety';

export interface PeopleTables {
  /** Folded text to search by. Who may be found is decided from `users` on each search. */
  directory: { userId: string; sortKey: string; nameText: string; allText: string };
  connections: {
    id: string;
    /** Both ids in order: one row for each pair, whoever asked. */
    pair: string;
    fromUserId: string;
    toUserId: string;
    state: Connection['state'];
    createdAt: number;
    respondedAt: number | null;
  };
  badges: { userId: string; code: string };
  badgeScans: { viewerId: string; ownerId: string };
  /** Blocks and reports name an address, so that deleting an account and returning sheds neither. */
  blocks: { blockerId: string; blockedEmail: string; createdAt: number };
  personReports: {
    id: string;
    reporterId: string | null;
    reportedEmail: string;
    reportedName: string;
    profileText: string;
    reason: ReportReason;
    note: string | null;
    createdAt: number;
    outcome: ReportOutcome | null;
    handledAt: number | null;
  };
}

export type ConnectionRow = PeopleTables['connections'];
