import { pino, stdTimeFunctions, type Logger } from 'pino';
import { scrub } from '../../utils/operations/scrub';

/** Only these fields are logged, because drivers attach whole rows and requests to their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: (error as NodeJS.ErrnoException).code,
    message: scrub(error.message),
    stack: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .match(/(?<= {4}at ).*/g),
  };
}

/**
 * Writes one JSON object per line to standard error. Log an error as `err`, and another system's message as
 * `reason`.
 */
export const createLogger = (level: string): Logger =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError, reason: (reason) => scrub(String(reason)) },
    },
    process.stderr,
  );
