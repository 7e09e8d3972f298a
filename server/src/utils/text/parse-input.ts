import type * as z from 'zod';
import { invalid, Refusal } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';

const FIELDS_NAMED = 20;

const nestsPast = (value: unknown, levels: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((item) => nestsPast(item, levels - 1)));

const sayIfMissing: z.core.$ZodErrorMap = ({ code, input }) =>
  code === 'invalid_type' && input === undefined ? 'This is required.' : undefined;

/** Validates what a caller sent, or refuses it with a message for each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  if (nestsPast(input, SIZE_LIMITS.jsonNesting)) throw invalid('This request is nested too deeply.');
  const result = schema.safeParse(input, { error: sayIfMissing });
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, FIELDS_NAMED)
    .map(({ path, message }): [string, string] => [path.join('.'), message]);
  const [field, message] = problems[0] ?? ['', 'This request is not valid.'];
  throw new Refusal(400, 'invalid', field ? `${field}: ${message}` : message, {
    fields: Object.fromEntries(problems.reverse()),
  });
}
