import type { ErrorBody, Refusal } from '../../types/errors';
import type { Wording } from './wording';

export function refusalBody(
  { code, text, details: { fields, retryAfter, current } }: Refusal,
  { say }: Wording,
): ErrorBody {
  const worded =
    fields && Object.fromEntries(Object.entries(fields).map(([path, problem]) => [path, say(problem)]));
  return {
    error: code,
    message: say(text),
    ...(retryAfter && { retryAfter }),
    ...(current && { current }),
    ...(worded && { fields: worded }),
  };
}
