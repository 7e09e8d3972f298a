import type { Generated } from 'kysely';
import type { OnCancel, SourceKind, SourceRun } from '@core/types/api/sources';
import type { Bit } from './columns';

export interface SourcesTables {
  linkedSources: {
    id: string;
    kind: SourceKind;
    url: string;
    token: string | null;
    onCancel: OnCancel;
    paused: Generated<Bit>;
    createdAt: number;
    /** How many runs have started. The node that started the last one holds the lease. */
    runs: Generated<number>;
    leasedUntil: number | null;
    dueAt: number;
    /** The service asked for no request before this time. */
    retryAt: number | null;
    /** When a sign-in last prompted a run. */
    lookedAt: number | null;
    checkedAt: number | null;
    succeededAt: number | null;
    /** Failed runs in a row. */
    failures: Generated<number>;
    /** Phrases, as JSON. */
    error: string | null;
    review: string | null;
    /** The digest of a programme's last file, or the time from which a shop is asked for changes. */
    cursor: string | null;
    importId: string | null;
    /** A JSON array of the ids of the hand edits and assumed answers that the last review accepted. */
    accepted: Generated<string>;
  };
  sourceRuns: {
    id: string;
    sourceId: string;
    run: number;
    at: number;
    outcome: SourceRun['outcome'];
    /** A phrase, as JSON. */
    text: string;
  };
  /** The tickets that people on the participant list hold or held. */
  shopTickets: {
    sourceId: string;
    ticketId: string;
    email: string;
    type: string | null;
    /** The digest of its barcode's text. */
    code: string | null;
    /** A cancelled ticket is `settled` once its holder was kept or suspended. */
    state: 'valid' | 'cancelled' | 'settled';
    /** The time of the suspension that its cancellation caused. */
    suspendedAt: number | null;
  };
  apiKeys: {
    id: string;
    name: string;
    hash: string;
    issuedBy: string;
    createdAt: number;
    lastUsedAt: number | null;
  };
}
