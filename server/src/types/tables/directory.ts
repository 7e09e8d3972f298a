import type { Connection } from '@core/types/api/people';
import type { ReportOutcome, ReportReason } from '@core/types/api/people-safety';
import type { Bit } from './columns';

export interface DirectoryTables {
  /** All that a search needs, for everyone who is not suspended. `onPeopleChanged` keeps it. */
  directory: {
    userId: string;
    sortKey: string;
    nameText: string;
    allText: string;
    /** Anyone may find them, and not only their connections. */
    listed: Bit;
    speaker: Bit;
    partner: Bit;
  };
  /** One row for each interest, language and country of a person in `directory`. */
  directoryTags: {
    userId: string;
    tag: string;
    listed: Bit;
    /** The user's id again, in a column that both databases sort alike. */
    place: string;
  };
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
  printedBadges: {
    code: string;
    email: string;
    /** `doors-only` once its owner replaced their code or deleted their account, and `ended` after a reprint. */
    state: 'current' | 'doors-only' | 'ended';
    createdAt: number;
  };
  badgeScans: { viewerId: string; ownerId: string };
  /** Blocks and reports refer to registrations, so they outlast both people's accounts and follow a new address. */
  blocks: { blockerEmail: string; blockedEmail: string; createdAt: number };
  personReports: {
    id: string;
    reporterId: string | null;
    reportedEmail: string;
    reportedName: string;
    profileText: string;
    reason: ReportReason;
    note: string | null;
    quote?: string | null;
    quoteChecked?: 0 | 1;
    createdAt: number;
    outcome: ReportOutcome | null;
    handledAt: number | null;
  };
}

export type ConnectionRow = DirectoryTables['connections'];
