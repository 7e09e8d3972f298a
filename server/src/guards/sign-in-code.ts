import { Refusal, tooSoon } from '@core/types/errors';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import type { Bit } from '../types/tables/columns';

interface Code {
  mailed: Bit;
  triesLeft: number;
}

/** The codes that a guess is compared with. `closedFor` is how long the account takes no mailed code. */
export const codesToTry = <Live extends Code>(live: Live[], closedFor: number): Live[] =>
  live.filter(({ mailed, triesLeft }) => triesLeft > 0 && !(mailed && closedFor > 0));

const invalidCode = (message: Phrase): Refusal => new Refusal(400, 'invalid_code', message);

/**
 * Why a guess that matched none of `codesToTry` is refused. It calls no right code wrong, and tells nothing
 * of a code that may still work. `guessed` is the live code that the guess equals, if any.
 */
export function refusalOfCode(live: Code[], guessed: Code | undefined, closedFor: number): Refusal {
  const noneTried = codesToTry(live, closedFor).length === 0;
  if (closedFor > 0) {
    return noneTried
      ? tooSoon(phrase('refusal.linksOnly'), closedFor, 'links_only')
      : invalidCode(phrase('refusal.mailedCodesClosed'));
  }
  if (guessed || (noneTried && live.length > 0)) {
    return invalidCode(phrase('refusal.codeOutOfTries'));
  }
  return invalidCode(phrase('refusal.wrongCode'));
}
