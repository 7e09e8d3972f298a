import type { Objection } from '@core/types/admission';
import type { Bit } from './columns';

export interface CheckInTables {
  /** One row for each scan. A person is in while any of their scans at that door is not undone. */
  doorScans: {
    /** Made by the phone, so that a scan that is sent again is stored once. */
    id: string;
    email: string;
    /** `null` is the forum's entrance. */
    sessionId: string | null;
    /** When the phone scanned. */
    at: number;
    /** When the server stored or undid it. */
    changedAt: number;
    undone: Bit;
    /** What spoke against letting the person in when the scan reached the server. */
    objection: Objection | null;
  };
}
