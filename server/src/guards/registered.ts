import { Refusal } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';

/** Someone on the participant list may sign in, unless they are suspended. */
export function requireRegistered<Person extends { suspendedAt: number | null }>(
  person: Person | undefined,
): Person {
  if (!person) throw new Refusal(403, 'not_registered', phrase('refusal.notRegistered'));
  if (person.suspendedAt !== null) {
    throw new Refusal(403, 'suspended', phrase('refusal.suspended'));
  }
  return person;
}
