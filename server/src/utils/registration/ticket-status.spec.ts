import { expect, it } from 'vitest';
import { statusReader } from './ticket-status';

it.each([
  ['cancelled', 'Withdrew, Dropped out, No longer attending, Will not be attending, Won’t attend, Not going'],
  ['cancelled', 'Deregistered, Unregistered, Désinscrit, Disapproved'],
  ['unconfirmed', 'Unpaid, Not yet paid, Payment not completed, Not registered, Not accepted'],
  ['unconfirmed', 'Nicht bezahlt, Unbestätigt, Non confirmé, No confirmado'],
  ['valid', 'Attending, Registered, Registration complete, Registration confirmed, Admission paid, Bezahlt'],
  ['valid', 'Not checked in, Not cancelled, Partially refunded'],
])('reads as %s: %s', (status, list) => {
  const read = statusReader('Status');
  expect(list.split(', ').filter((word) => read(word) !== status)).toEqual([]);
});
