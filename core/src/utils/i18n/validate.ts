import type * as z from 'zod';
import type { Phrase } from '../../types/messages/phrase';
import { problem, readProblem } from '../../types/messages/problem';

/** An invalid field's dotted path, and what is wrong with it. */
export type FieldProblem = [path: string, problem: Phrase];

function wrongType(expected: string, input: unknown): string {
  if (input === undefined) return problem('validation.required');
  if (expected === 'number') return problem('validation.number');
  if (expected === 'int') return problem('validation.wholeNumber');
  return input === null
    ? problem('validation.required')
    : problem('validation.wrongType', { type: expected });
}

function tooBig(origin: string, max: number, inclusive = true): string {
  if (origin === 'string') return problem('validation.tooLong', { max });
  if (origin === 'array') return problem('validation.tooMany', { max });
  return inclusive ? problem('validation.atMost', { max }) : problem('validation.below', { max });
}

function tooSmall(origin: string, min: number, inclusive = true): string {
  if (origin === 'string')
    return min === 1 ? problem('validation.fillIn') : problem('validation.tooShort', { min });
  if (origin === 'array') return problem('validation.tooFew', { min });
  return inclusive ? problem('validation.atLeast', { min }) : problem('validation.above', { min });
}

/** Replaces zod's built-in messages. A message that a schema gives takes precedence. */
const builtInProblem: z.core.$ZodErrorMap = (issue) => {
  switch (issue.code) {
    case 'invalid_type':
      return wrongType(issue.expected, issue.input);
    case 'too_big':
      return tooBig(issue.origin, Number(issue.maximum), issue.inclusive);
    case 'too_small':
      return tooSmall(issue.origin, Number(issue.minimum), issue.inclusive);
    case 'invalid_value':
      return problem('validation.oneOf', {
        values: { oneOf: issue.values.map((value) => JSON.stringify(value)) },
      });
    case 'unrecognized_keys':
      return problem('validation.unknownFields', { names: issue.keys.join(', ') });
    case 'invalid_format':
      return issue.format === 'url' ? problem('validation.url') : problem('validation.invalid');
    default:
      return problem('validation.invalid');
  }
};

/** Parses `input`, or lists its problems as phrases, in the schema's order. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): { data: z.output<Schema> } | { problems: FieldProblem[] } {
  const result = schema.safeParse(input, { error: builtInProblem });
  if (result.success) return { data: result.data };
  return { problems: result.error.issues.map(({ path, message }) => [path.join('.'), readProblem(message)]) };
}
