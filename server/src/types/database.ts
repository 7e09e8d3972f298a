import type { Kysely } from 'kysely';
import type { FoundationTables } from './tables/foundation';
import type { ProgrammeTables } from './tables/programme';
import type { SeatsTables } from './tables/seats';
import type { AgendaImportTables } from './tables/agenda-import';
import type { SourcesTables } from './tables/sources';
import type { DelaysTables } from './tables/delays';
import type { RegistrationTables } from './tables/registration';
import type { LiveSessionTables } from './tables/live-session';
import type { PollsTables } from './tables/polls';
import type { QuestionsTables } from './tables/questions';
import type { CheckInTables } from './tables/check-in';
import type { ChatTables } from './tables/chat';
import type { DirectoryTables } from './tables/directory';
import type { MeetingsTables } from './tables/meetings';
import type { AssistantsTables } from './tables/assistants';
import type { DirectMessagesTables } from './tables/direct-messages';
import type { UpdatesTables } from './tables/updates';
import type { VenueTables } from './tables/venue';
import type { PartnersTables } from './tables/partners';
import type { EssentialsTables } from './tables/essentials';
import type { PushTables } from './tables/push';
import type { SendsTables } from './tables/sends';
import type { InsightsTables } from './tables/insights';
import type { ForumTables } from './tables/forum';
import type { GroupsTables } from './tables/groups';
import type { ImagesTables } from './tables/images';
import type { AccountTables } from './tables/account';
import type { SyncTables } from './tables/sync';
import type { AuditTables } from './tables/audit';
import type { LiveHubTables } from './tables/live-hub';

/** Every table. Only the feature that `tables/<feature>.ts` is named after writes its tables. Times are epoch milliseconds. */
export interface Tables
  extends
    FoundationTables,
    LiveHubTables,
    AuditTables,
    SyncTables,
    AccountTables,
    ImagesTables,
    ForumTables,
    ProgrammeTables,
    SeatsTables,
    AgendaImportTables,
    SourcesTables,
    DelaysTables,
    RegistrationTables,
    GroupsTables,
    LiveSessionTables,
    PollsTables,
    QuestionsTables,
    ChatTables,
    CheckInTables,
    DirectoryTables,
    MeetingsTables,
    AssistantsTables,
    DirectMessagesTables,
    UpdatesTables,
    VenueTables,
    PartnersTables,
    EssentialsTables,
    PushTables,
    SendsTables,
    InsightsTables {}

/** For reading: committed data, or a transaction's own view. */
export type Db = Kysely<Tables>;

/** A write transaction. Only database work belongs in one, since it may be run again. */
export type Tx = Db & {
  /** Runs once the transaction is committed, and never if it is not. */
  afterCommit(action: () => void): void;
};

/** Runs work in a transaction, and resolves once that is durable. Never nested. */
export type Write = <T>(work: (tx: Tx) => Promise<T>) => Promise<T>;

export type Dialect = 'sqlite' | 'postgres';

export interface Migration {
  name: string;
  up(db: Kysely<unknown>, dialect: Dialect): Promise<void>;
}
