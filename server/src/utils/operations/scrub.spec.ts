import { expect, test } from 'vitest';
import { scrub } from './scrub';

test.each([
  ['550 <ada@example.org>: no such user', '550 <[address]>: no such user'],
  ['cannot reach smtps://ada:pw@localhost:465', 'cannot reach smtps://[login]@localhost:465'],
  [`no feed at /calendar/${'k'.repeat(43)}.ics`, 'no feed at /calendar/[secret].ics'],
  ['invalid input syntax for type bigint: "my\nnote"', 'invalid input syntax for type bigint: [value]'],
  [`Unexpected token 'm', ..."my note" is not valid JSON`, `Unexpected token 'm', ...[value]`],
  ['violates unique constraint "users_email_key"', 'violates unique constraint "users_email_key"'],
])('scrubs %s', (message, logged) => {
  expect(scrub(message)).toBe(logged);
});
