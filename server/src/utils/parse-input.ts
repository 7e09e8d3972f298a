import type * as z from 'zod';
import { Refusal } from '@core/types/errors';

const FIELDS_NAMED = 20;

/** Validates what a caller sent, or refuses it with a message for each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, FIELDS_NAMED)
    .map(({ path, message }): [string, string] => [path.join('.'), message]);
  const [field, message] = problems[0] ?? ['', 'This request is not valid.'];
  throw new Refusal(400, 'invalid', field ? `${field}: ${message}` : message, {
    fields: Object.fromEntries(problems.reverse()),
  });
}
