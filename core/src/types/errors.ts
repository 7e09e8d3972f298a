import { type Phrase, phrase } from './messages/phrase';
import { type Findable, NOT_FOUND } from './messages/not-found';

/** The body of every refusal: a stable code, and a sentence for people. */
export interface ErrorBody {
  error: string;
  message: string;
  /** Seconds until the same request may succeed. */
  retryAfter?: number;
  /** A message for each invalid field, by its path. */
  fields?: Record<string, string>;
  /** With `edit_conflict`: what is stored in each field that someone else changed. */
  current?: Record<string, unknown>;
}

type RefusalDetails = Pick<ErrorBody, 'retryAfter' | 'current'> & {
  fields?: Record<string, Phrase>;
  /** The forum's time zone, if the text holds a time. */
  zone?: string;
};

/** Thrown by guards, services and file readers. The server words it in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Phrase,
    readonly details: RefusalDetails = {},
  ) {
    super(JSON.stringify(text));
  }
}

/** A refusal as plain data, which can be sent to another thread or process. */
export type RefusalData = Pick<Refusal, 'status' | 'code' | 'text' | 'details'>;

export const refusalData = ({ status, code, text, details }: Refusal): RefusalData => ({
  status,
  code,
  text,
  details,
});

export const refusalFrom = ({ status, code, text, details }: RefusalData): Refusal =>
  new Refusal(status, code, text, details);

export const notFound = (thing: Findable): Refusal => new Refusal(404, 'not_found', phrase(NOT_FOUND[thing]));

export const forbidden = (message: Phrase = phrase('refusal.forbidden')): Refusal =>
  new Refusal(403, 'forbidden', message);

export const invalid = (message: Phrase, field?: string): Refusal =>
  new Refusal(400, 'invalid', message, field ? { fields: { [field]: message } } : {});

export const conflict = (code: string, message: Phrase): Refusal => new Refusal(409, code, message);

export const badFile = (message: Phrase): Refusal => new Refusal(422, 'bad_file', message);

export const tooLarge = (message: Phrase): Refusal => new Refusal(413, 'too_large', message);

export const tooSoon = (message: Phrase, waitMs: number, code = 'rate_limited'): Refusal =>
  new Refusal(429, code, message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });
