import { invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { interestKey } from '@core/utils/text/interests';

/** An interest that organisers have taken off their list may be kept, but not added. */
export function requireListedInterests(wanted: string[], forumInterests: string[], held: string[]): void {
  const allowed = new Set([...forumInterests, ...held].map(interestKey));
  const name = wanted.find((interest) => !allowed.has(interestKey(interest)));
  if (name !== undefined) throw invalid(phrase('profileRefusal.unlistedInterest', { name }), 'interests');
}
