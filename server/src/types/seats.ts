import type { Interval } from '@core/types/interval';
import type { Bit } from './tables/columns';

/** A session with the state of its seats. */
export interface Booking extends Interval {
  id: string;
  title: string;
  cancelled: Bit;
  capacity: number | null;
  bookingOpensAt: number | null;
  taken: number;
  waiting: number;
  lastTurn: number;
}

export interface SeatAddressee {
  id: string;
  email: string;
  locale: string | null;
}

export interface SeatKey {
  sessionId: string;
  userId: string;
}

export interface HeldSeat extends SeatKey, Interval {}

export interface SeatRequest extends SeatKey {
  /** Overlapping sessions whose seats the person gives up if they get this one. */
  giveUp?: string[];
  byOrganiser?: boolean;
}
