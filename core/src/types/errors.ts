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

/** Thrown by guards, services and file readers. The server answers with its status and body. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorBody, 'error' | 'message'> = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: this.code, message: this.message, ...this.details };
  }
}

export const notFound = (thing: string): Refusal =>
  new Refusal(404, 'not_found', `This ${thing} does not exist, or was removed.`);

export const forbidden = (message = 'You are not allowed to do this.'): Refusal =>
  new Refusal(403, 'forbidden', message);

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(400, 'invalid', message, field ? { fields: { [field]: message } } : {});

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);

export const badFile = (message: string): Refusal => new Refusal(422, 'bad_file', message);

export const tooLarge = (message: string): Refusal => new Refusal(413, 'too_large', message);

export const tooSoon = (message: string, waitMs: number, code = 'rate_limited'): Refusal =>
  new Refusal(429, code, message, { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });
