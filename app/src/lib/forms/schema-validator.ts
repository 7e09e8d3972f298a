import type { Text } from '@core/types/messages/phrase';
import { validate } from '@core/utils/i18n/validate';
import type { AbstractControl, ValidatorFn } from '@angular/forms';
import type { ZodType } from 'zod';
import { say } from '../i18n/wording';

/** A message for each invalid field, by its dotted path. */
export type FieldErrors = Record<string, string>;

/** The form's errors in the reader's language. Those from the server are worded already. */
export function fieldErrorsOf(form: AbstractControl): FieldErrors {
  const fields = (form.errors?.['fields'] ?? {}) as Record<string, Text>;
  return Object.fromEntries(Object.entries(fields).map(([path, problem]) => [path, say(problem)]));
}

/** Checks a whole form with the schema that the server will use. */
export const schemaValidator =
  (schema: ZodType, body: () => unknown): ValidatorFn =>
  () => {
    const result = validate(schema, body());
    if ('data' in result) return null;
    const fields: Record<string, Text> = {};
    for (const [path, problem] of result.problems) fields[path] ??= problem;
    return { fields };
  };
