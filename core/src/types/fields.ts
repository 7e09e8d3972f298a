import * as z from 'zod';
import { countCharacters, isBlank, withFewLines } from './characters';
import { SHORT_TEXT, TEXT_LIMITS, UNITS_PER_CHARACTER } from './limits/common';
import { problem } from './messages/problem';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const STORABLE = /^[^\0\p{Surrogate}]*$/u;

const fits = (value: string, max: number): boolean =>
  value.length <= max || (value.length <= max * UNITS_PER_CHARACTER && countCharacters(value) <= max);

function tidied(value: string, max: number): string {
  if (isBlank(value)) return '';
  return max <= SHORT_TEXT.characters ? withFewLines(value, SHORT_TEXT.lines) : value;
}

/** Trimmed text that may be empty. Text that shows nothing counts as empty. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .refine((value) => fits(value, max), { error: problem('validation.tooLong', { max }), abort: true })
    .refine((value) => STORABLE.test(value), {
      error: problem('validation.unstorable'),
      abort: true,
    })
    .overwrite((value) => tidied(value, max))
    .meta({ maxLength: max });

export const requiredText = (max: number): z.ZodString => text(max).min(1, problem('validation.fillIn'));

/** Text that a request may clear with `null` or an empty string. */
export const clearableText = (max: number): z.ZodType<string | null, string | null> =>
  text(max)
    .nullable()
    .transform((value) => value || null);

export const id = z.string().regex(/^[\w-]{1,64}$/, problem('validation.id'));

/** A random secret from a link. */
export const secret = z.string().regex(/^[\w-]{1,128}$/, problem('validation.link'));

export const email = text(TEXT_LIMITS.email)
  .max(TEXT_LIMITS.email)
  .toLowerCase()
  .regex(
    /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~.-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    problem('validation.email'),
  );

const withinCalendar = (value: string): boolean => value >= '1970' && value < '2200';
const CALENDAR_RANGE = problem('validation.year');

/** A time in a request: ISO 8601 with a zone, read as epoch milliseconds. */
export const instantInput = z.iso
  .datetime({ offset: true, abort: true, error: problem('validation.instant') })
  .refine(withinCalendar, CALENDAR_RANGE)
  .transform((value) => Date.parse(value));

/** A time in an answer: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: 'date-time' });

export const date = z.iso
  .date({ abort: true, error: problem('validation.date') })
  .refine(withinCalendar, CALENDAR_RANGE);

/** `true` or `false` in a query string. */
export const flag = z.stringbool();

export const ROLES = ['participant', 'speaker', 'partner', 'organiser'] as const;
export const role = z.enum(ROLES);
export type Role = z.infer<typeof role>;

/** A path under the server's address, such as `/api/images/…`. */
export const imageUrl = z.string().nullable();

/** A place in a list that organisers arrange; lower comes first. */
export const position = z.int().min(0).max(1_000_000);

/** A list's ids in their new order. Any that are left out follow, as they were. */
export const ordering = z.object({ ids: z.array(id).max(1000) });
