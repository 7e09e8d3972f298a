import * as z from 'zod';
import type { ClientEvents, Endpoints } from '../endpoint';
import { id, instant } from '../fields';
import { SEAT_LIMITS } from '../limits/seats';

export const seat = z.object({
  sessionId: z.string(),
  state: z.enum(['seated', 'waiting']),
  /** The place on the waiting list, from 1. Null for someone who is seated. */
  position: z.number().nullable(),
});
export type Seat = z.infer<typeof seat>;

export const seatCount = z.object({ sessionId: z.string(), taken: z.number(), waiting: z.number() });
export type SeatCount = z.infer<typeof seatCount>;

export const seatHolder = seat.extend({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  organisation: z.string().nullable(),
  createdAt: instant,
});
export type SeatHolder = z.infer<typeof seatHolder>;

export const seatsApi = {
  'GET /seats': {
    summary: 'My seats, and my places on waiting lists',
    access: 'user',
    response: z.array(seat),
  },
  'PUT /sessions/:id/seat': {
    summary:
      'Reserve a seat or join the waiting list; `giveUp` names overlapping sessions to swap for this one',
    access: 'user',
    body: z.object({ giveUp: z.array(id).max(SEAT_LIMITS.swapped).optional() }),
    response: seat,
  },
  'DELETE /sessions/:id/seat': { summary: 'Give up my seat, or leave the waiting list', access: 'user' },

  'GET /sessions/:id/seats': {
    summary: 'Who is seated, then who is waiting, in order',
    access: 'organiser',
    costly: true,
    response: z.array(seatHolder),
  },
  'GET /sessions/:id/seats/export': {
    summary: 'The same list as a spreadsheet',
    access: 'organiser',
    costly: true,
    query: z.object({ separator: z.enum(['comma', 'semicolon']).default('comma') }),
    file: 'text/csv',
  },
  'PUT /sessions/:id/seats/:email': {
    summary: 'Seat someone, also past the capacity or before booking opens',
    access: 'organiser',
    response: seat,
  },
  'DELETE /sessions/:id/seats/:email': {
    summary: 'Take someone off the list, and tell them',
    access: 'organiser',
  },
} satisfies Endpoints;

export const seatsClientEvents = {
  'seats:watch': {
    summary: 'Get the seat counts of these sessions, in place of those asked for before',
    access: 'user',
    payload: z.object({ sessionIds: z.array(id).max(SEAT_LIMITS.watched) }),
    ack: z.object({ counts: z.array(seatCount) }),
  },
} satisfies ClientEvents;

/** What happened to a person's seat without their doing. */
export type SeatNews =
  'promoted' | 'added' | 'removed' | 'cancelled' | 'overlap' | 'lostAccess' | 'suspended';

export interface SeatsEvents {
  /** To those who watch the session, at most once a second. */
  'seats:counted': (count: SeatCount) => void;
  /** To its holder, when a seat is new or has moved up, at most once a second. */
  'seat:placed': (seat: Seat) => void;
  /** Fetch `GET /seats` again. */
  'seats:changed': (event: { news: SeatNews | null }) => void;
}
