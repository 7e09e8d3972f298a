import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@core/types/errors';

type Fields = Record<string, unknown>;

/** A request's times have been read as milliseconds, and an answer's are ISO 8601. */
const isStored = (wanted: unknown, stored: unknown): boolean =>
  isDeepStrictEqual(
    wanted,
    typeof wanted === 'number' && typeof stored === 'string' ? Date.parse(stored) : stored,
  );

/**
 * Refuses an edit that would replace a value that its sender has not seen. Asking for what is stored
 * already replaces nothing, so an edit can be sent twice.
 *
 * `current` is the thing as the API shows it, read in the edit's transaction and under its lock.
 */
export function requireUnchanged(current: object, patch: object, base: Fields = {}): void {
  const [stored, wanted] = [current as Fields, patch as Fields];
  const changed = Object.keys(wanted).filter(
    (field) =>
      field in base &&
      field in stored &&
      !isDeepStrictEqual(base[field], stored[field]) &&
      !isStored(wanted[field], stored[field]),
  );
  if (changed.length === 0) return;
  throw new Refusal(409, 'edit_conflict', 'Someone else changed this meanwhile, so nothing was saved.', {
    current: Object.fromEntries(changed.map((field) => [field, stored[field]])),
  });
}
