import { afterNextRender, ElementRef, inject, Injector, type Signal, signal } from '@angular/core';
import type { AbstractControl } from '@angular/forms';
import * as z from 'zod';
import { ApiError, messageOf } from '../net/api-error';
import type { SendNotice } from '../sends/send-notices';
import type { EditState } from './edit-state';
import { fieldErrorsOf, schemaValidator } from './schema-validator';

// Zod would otherwise try `new Function`, which the content security policy reports.
z.config({ jitless: true });

interface SubmissionOptions<Schema extends z.ZodType> {
  form: AbstractControl;
  schema: Schema;
  /** The request's body, where it differs from the form's value. */
  body?: () => unknown;
  send: (body: z.input<Schema>) => Promise<unknown>;
}

export interface Submission {
  busy: Signal<boolean>;
  /** A failure that no field shows. */
  error: Signal<string | undefined>;
  /** Only for a form that edits or creates. */
  state?: EditState;
  /** What became of a create whose answer was lost. */
  notice?: Signal<SendNotice | undefined>;
  run(): Promise<void>;
}

/** Validates and sends a form. Errors appear from the first attempt on, and the entered text always stays. */
export function submission<Schema extends z.ZodType>(options: SubmissionOptions<Schema>): Submission {
  const { form, schema, send, body = (): unknown => form.getRawValue() } = options;
  const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const injector = inject(Injector);
  const validator = schemaValidator(schema, body);
  const busy = signal(false);
  const error = signal<string | undefined>(undefined);

  const pointAtProblem = (message: string | undefined): void => {
    const point = (): void => {
      const field = host.querySelector<HTMLElement>('[aria-invalid=true]');
      if (!field) return error.set(message);
      field.focus();
      // The focus brings only the input into view, and its error stands beneath it.
      field.closest('app-field')?.querySelector('.field-notes')?.scrollIntoView({ block: 'nearest' });
    };
    afterNextRender({ read: point }, { injector });
  };

  async function run(): Promise<void> {
    if (busy()) return;
    error.set(undefined);
    form.addValidators(validator);
    form.updateValueAndValidity();
    if (form.invalid) return pointAtProblem(Object.values(fieldErrorsOf(form))[0]);

    const wasDirty = form.dirty;
    busy.set(true);
    // Pristine before sending, so that `send` may leave the page without a question.
    form.markAsPristine();
    try {
      await send(body() as z.input<Schema>);
      form.removeValidators(validator);
      form.updateValueAndValidity();
    } catch (failure) {
      if (wasDirty) form.markAsDirty();
      if (failure instanceof ApiError && Object.keys(failure.fields).length > 0) {
        form.setErrors({ fields: failure.fields });
        pointAtProblem(failure.message);
      } else error.set(messageOf(failure));
    } finally {
      busy.set(false);
    }
  }

  return { busy, error, run };
}
