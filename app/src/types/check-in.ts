import type { Objection } from '@core/types/admission';
import type { BadgeFace, DoorCheck, DoorPerson } from '@core/types/api/check-in';
import type { PlainKey } from '@core/types/messages/phrase';

/** What the write queue sends. Its subject is the scan's id. */
export interface QueuedScan {
  personId: string;
  sessionId: string | null;
  at: number;
  undone: boolean;
}

/** Someone whom this phone let in. */
export interface Scan {
  id: string;
  person: DoorPerson;
  sessionId: string | null;
  at: number;
  undone: boolean;
  /** The volunteer let them in without a seat. */
  overruled?: boolean;
  /** What the server had against it, when it was too late to stop them. */
  objection?: Objection | null;
}

/** `no-rule` means that this phone has not loaded who may pass the door. */
export type DoorRefusal = NonNullable<DoorCheck['refusal']> | 'no-rule';

/** The answer to one scan. */
export type Verdict = { shownAt: number } & (
  | { kind: 'yes'; person: DoorPerson; scanId: string; earlierAt?: number }
  | { kind: 'undone'; person: DoorPerson }
  | { kind: 'checking'; person?: DoorPerson }
  /** `unconfirmed` means that it rests on the phone's list alone, because the server could not be asked. */
  | { kind: 'no'; person?: DoorPerson; refusal: DoorRefusal; unconfirmed?: boolean }
);

/** A kind of paper. Lengths are in millimetres. */
export interface BadgeFormat {
  label: PlainKey;
  page: { width: number; height: number };
  badge: { width: number; height: number };
  columns: number;
  rows: number;
  /** The paper is not perforated, so lines show where to cut. */
  cutLines?: boolean;
}

export type PrintedBadge = BadgeFace & { link: string };
