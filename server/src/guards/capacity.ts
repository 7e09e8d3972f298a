import { conflict, Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { overlaps } from '@core/utils/time/intervals';
import type { Booking, HeldSeat, SeatRequest } from '../types/seats';

/** Without a capacity there is no limit. A lowered capacity can be less than the seats taken. */
export const seatsLeft = ({ capacity, taken }: Booking): number =>
  Math.max(0, (capacity ?? Infinity) - taken);

/** An organiser may seat someone before booking opens. */
export function requireBookingOpen(
  booking: Booking,
  { byOrganiser }: SeatRequest,
  now: number,
  zone: string,
): void {
  if (booking.capacity === null) throw conflict('no_booking', phrase('seatRefusal.noBooking'));
  if (booking.cancelled) throw conflict('session_cancelled', phrase('seatRefusal.cancelled'));
  if (booking.end <= now) throw conflict('session_ended', phrase('seatRefusal.ended'));
  const opens = booking.bookingOpensAt;
  if (byOrganiser || opens === null || opens <= now) return;
  throw new Refusal(409, 'booking_not_open', phrase('seatRefusal.notOpen', { when: { moment: opens } }), {
    zone,
  });
}

/** Gives the person's seats at the same time. It refuses unless they agreed to give up every one of them. */
export function requireSwapAgreed(booking: Booking, request: SeatRequest, held: HeldSeat[]): HeldSeat[] {
  const clashing = held.filter((seat) => overlaps(seat, booking));
  if (clashing.every(({ sessionId }) => request.giveUp?.includes(sessionId))) return clashing;
  throw conflict(
    'seat_overlap',
    phrase(request.byOrganiser ? 'seatRefusal.theirOverlap' : 'seatRefusal.overlap'),
  );
}
