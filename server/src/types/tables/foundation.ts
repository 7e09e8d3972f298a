import type { Generated } from 'kysely';
import type { Role } from '@core/types/fields';
import type { Bit } from './columns';
import type { DeskColumns } from './participants';

export interface FoundationTables {
  migrations: { name: string };
  meta: { key: string; value: string };
  forum: {
    singleton: 1;
    id: string;
    name: string;
    timezone: string;
    startDate: string;
    endDate: string;
    /** A JSON array of strings. */
    meetingPoints: string;
    agendaPublished: Bit;
    logoId: string | null;
    accentColor: string;
    contactEmail: string | null;
    codeOfConduct: string | null;
  };
  images: { id: string; data: Buffer; width: number; height: number };
  /** The participant list: who may sign in, and the one source of roles. */
  participants: DeskColumns & {
    email: string;
    /** Made by the database. It stays when the account is deleted or the address changes. */
    registrationId: Generated<string>;
    role: Role;
    name: string | null;
    title: string | null;
    organisation: string | null;
    doorVolunteer: Generated<Bit>;
    importedAt: number;
    invitedAt: number | null;
  };
  /** Apart from `participants`, so that removal and a new import do not lift one. */
  suspensions: { email: string; createdAt: number };
  users: {
    id: string;
    email: string;
    displayName: string;
    title: string | null;
    organisation: string | null;
    bio: string | null;
    photoId: string | null;
    directoryVisible: Generated<Bit>;
    pushEnabled: Generated<Bit>;
    meetingsEnabled: Generated<Bit>;
    shareContact: Generated<Bit>;
    profileComplete: Generated<Bit>;
    pushAlias: string;
    conductAcceptedAt: number | null;
    createdAt: number;
  };
  /** Whose each deleted account was, so that its owner can still be blocked and reported. */
  deletedAccounts: {
    /** The hash of the account's id, which is itself kept nowhere. */
    id: string;
    email: string;
    deletedAt: number;
  };
  tokens: { hash: string; userId: string; issuedAt: number; expiresAt: number | null };
  signInLinks: {
    hash: string;
    email: string;
    codeHash: string;
    triesLeft: number;
    expiresAt: number;
    mailed: Bit;
    /** It was delivered, and no mail has been asked for since. */
    newest: Generated<Bit>;
    spent: Generated<Bit>;
    /** Set where a signed-in device showed it. */
    issuerTokenHash: string | null;
  };
  rateCounters: { key: string; count: number; resetAt: number };
  jobs: {
    id: string;
    kind: string;
    key: string | null;
    /** The job's queue. */
    lane: string;
    priority: number;
    payload: string;
    dueAt: number;
    firstDueAt: number;
    /** When the delay until `dueAt` began; `null` for a job that is due at a fixed time. */
    delayedFrom: number | null;
    leasedUntil: Generated<number>;
    attempts: Generated<number>;
    lastError: string | null;
    failedAt: number | null;
  };
  syncHeads: { collection: string; rev: number };
  syncChanges: { collection: string; id: string; rev: number };
  auditLog: { id: string; at: number; actorEmail: string; action: string; detail: string };
}
