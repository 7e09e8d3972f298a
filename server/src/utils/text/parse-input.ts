import type * as z from 'zod';
import { invalid, Refusal } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { validate } from '@core/utils/i18n/validate';
import { phrase } from '@core/types/messages/phrase';

const FIELDS_NAMED = 20;

const nestsPast = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((item) => nestsPast(item, levels - 1)));

/** Validates what a caller sent, or refuses it with a message for each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  if (nestsPast(input, SIZE_LIMITS.jsonNesting)) throw invalid(phrase('refusal.nested'));
  const result = validate(schema, input);
  if ('data' in result) return result.data;
  const problems = result.problems.slice(0, FIELDS_NAMED);
  const [field, problem] = problems[0] ?? ['', phrase('validation.invalid')];
  throw new Refusal(400, 'invalid', field ? phrase('refusal.inField', { field, problem }) : problem, {
    fields: Object.fromEntries(problems.reverse()),
  });
}
