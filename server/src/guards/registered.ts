import { Refusal } from '@core/types/errors';

/** Someone on the participant list may sign in, unless they are suspended. */
export function requireRegistered<Person extends { suspendedAt: number | null }>(
  person: Person | undefined,
): Person {
  if (!person) throw new Refusal(403, 'not_registered', 'Not registered for this forum');
  if (person.suspendedAt !== null) {
    throw new Refusal(403, 'suspended', 'This account is suspended. Ask the organisers for help.');
  }
  return person;
}
