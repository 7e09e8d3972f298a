import type { AbstractControl, ValidatorFn } from '@angular/forms';
import type { ZodType } from 'zod';

/** A message for each invalid field, by its dotted path. */
export type FieldErrors = Record<string, string>;

export const fieldErrorsOf = (form: AbstractControl): FieldErrors =>
  (form.errors?.['fields'] as FieldErrors | undefined) ?? {};

/** Checks a whole form with the schema that the server will use. */
export const schemaValidator =
  (schema: ZodType, body: () => unknown): ValidatorFn =>
  () => {
    const issues = schema.safeParse(body()).error?.issues;
    if (!issues) return null;
    const fields: FieldErrors = {};
    for (const { path, message } of issues) fields[path.join('.')] ??= message;
    return { fields };
  };
