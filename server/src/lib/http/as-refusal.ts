import type { Logger } from 'pino';
import { conflict, Refusal, tooLarge, type ErrorBody } from '@core/types/errors';
import { refusalBody } from '@core/utils/i18n/refusal-body';
import { phrase } from '@core/types/messages/phrase';
import { wordingFor } from '../../utils/i18n/wording-for';

/**
 * Whether a unique or foreign key was violated, which means that another request wrote between a check and
 * its write.
 */
const RACE = /^(23503|23505|SQLITE_CONSTRAINT_(FOREIGNKEY|UNIQUE|PRIMARYKEY))$/;
const OUTAGE = /^(08...|53...|57P0.|SQLITE_(FULL|BUSY|IOERR).*|ECONN.*|EPIPE|ETIMEDOUT)$/;
const OUTAGE_MESSAGE = /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/;

export const isRace = (error: unknown): boolean => RACE.test(String((error as { code?: string }).code));

/** Turns any error into the answer for the caller. Errors that the caller did not cause are logged. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500, message } = error as Error & { code?: string; statusCode?: number };
  if (statusCode === 413) return tooLarge(phrase('refusal.requestTooLarge'));
  if (statusCode < 500)
    return new Refusal(statusCode, 'invalid', phrase('refusal.unreadable', { reason: message }));
  if (isRace(error)) return conflict('conflict', phrase('refusal.race'));

  log.error({ err: error }, 'a request failed');
  return OUTAGE.test(code) || OUTAGE_MESSAGE.test(message)
    ? new Refusal(503, 'unavailable', phrase('refusal.storageDown'), {
        retryAfter: 2,
      })
    : new Refusal(500, 'server_error', phrase('refusal.serverError'));
}

/** The body of a refusal, in the language of `locale`. */
export const wordRefusal = (refusal: Refusal, locale: string): ErrorBody =>
  refusalBody(refusal, wordingFor(locale, refusal.details.zone));

/** The error for a socket that is refused as it connects. */
export function asSocketError(error: unknown, log: Logger, locale: string): Error {
  const refusal = asRefusal(error, log);
  return Object.assign(new Error(refusal.code), { data: wordRefusal(refusal, locale) });
}
