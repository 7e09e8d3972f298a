import { Refusal, tooSoon } from '@core/types/errors';
import type { Bit } from '../types/tables/columns';

interface Code {
  mailed: Bit;
  triesLeft: number;
}

/** The codes that a guess is compared with. `closedFor` is how long the account takes no mailed code. */
export const codesToTry = <Live extends Code>(live: Live[], closedFor: number): Live[] =>
  live.filter(({ mailed, triesLeft }) => triesLeft > 0 && !(mailed && closedFor > 0));

const invalidCode = (message: string): Refusal => new Refusal(400, 'invalid_code', message);

/**
 * Why a guess that matched none of `codesToTry` is refused. It calls no right code wrong, and tells nothing
 * of a code that may still work. `guessed` is the live code that the guess equals, if any.
 */
export function refusalOfCode(live: Code[], guessed: Code | undefined, closedFor: number): Refusal {
  const noneTried = codesToTry(live, closedFor).length === 0;
  if (closedFor > 0) {
    return noneTried
      ? tooSoon(
          'Too many wrong codes were tried today. Use the link in the mail, or get a new code from the help desk or from a device on which you are signed in.',
          closedFor,
          'links_only',
        )
      : invalidCode(
          'That code is wrong, or is from a mail. After many wrong tries, mailed codes are not taken today.',
        );
  }
  if (guessed || (noneTried && live.length > 0)) {
    return invalidCode(
      'This code has had too many wrong tries. Use the link that came with it, or get a new code.',
    );
  }
  return invalidCode('That code is wrong or has expired. Check it, or ask for a new one.');
}
