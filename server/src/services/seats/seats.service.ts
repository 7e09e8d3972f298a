export { selectHeldSeats as seatsOf } from './held-seats.queries';
