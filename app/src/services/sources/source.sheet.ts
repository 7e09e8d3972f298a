import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import {
  type LinkedSource,
  type OnCancel,
  sourceInput,
  type SourceKind,
  sourceKind,
} from '@core/types/api/sources';
import { phrase } from '@core/types/messages/phrase';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { fieldErrorsOf } from '../../lib/forms/schema-validator';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { KIND_LABELS } from '../../utils/sources/source-labels';

/** Links a source, or changes the token and options of one that is linked. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    @let kind = source()?.kind ?? form.controls.kind.value;
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      @if (!source()) {
        <app-field [label]="'sources.kind' | t">
          <select formControlName="kind">
            @for (choice of kinds; track choice) {
              <option [value]="choice">{{ labels[choice].name | t }}</option>
            }
          </select>
        </app-field>
        <app-field [label]="'sources.address' | t" [hint]="labels[kind].addressHint | t">
          <input type="url" dir="ltr" autocomplete="off" autocapitalize="off" formControlName="url" />
        </app-field>
      }
      <app-field
        [label]="(kind === 'programme' || source() ? 'sources.optionalToken' : 'sources.token') | t"
        [hint]="(source()?.hasToken ? 'sources.keepToken' : labels[kind].tokenHint) | t"
        [error]="errorsOf(form)['token'] ?? null"
      >
        <input
          type="password"
          dir="ltr"
          autocomplete="new-password"
          [formControl]="token"
          (input)="form.updateValueAndValidity()"
        />
      </app-field>
      @if (kind !== 'programme') {
        <app-field [label]="'sources.onCancel' | t" [hint]="'sources.onCancelHint' | t">
          <select formControlName="onCancel">
            <option value="list">{{ 'sources.listThem' | t }}</option>
            <option value="suspend">{{ 'sources.suspendThem' | t }}</option>
          </select>
        </app-field>
      }
      <app-submit [of]="save">{{ (source() ? 'common.save' : 'sources.link') | t }}</app-submit>
    </form>
  `,
})
export class SourceSheet implements OnInit, HoldsUnsavedChanges {
  readonly source = input<LinkedSource>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);

  protected readonly kinds = sourceKind.options;
  protected readonly labels = KIND_LABELS;
  protected readonly errorsOf = fieldErrorsOf;
  protected readonly form = inject(NonNullableFormBuilder).group({
    kind: 'programme' as SourceKind,
    url: '',
    onCancel: 'list' as OnCancel,
  });
  /** Outside the form, so that no draft stores it on the device. */
  protected readonly token = new FormControl('', { nonNullable: true });
  protected readonly save = new Editing({
    name: 'source',
    scope: () => this.source()?.id ?? '',
    label: () => phrase('sources.draft'),
    form: this.form,
    schema: sourceInput,
    body: (values) => ({ ...values, token: this.token.value }),
    create: (body) => this.api.call('POST /sources', { body }),
    repeatable: true,
    done: (source) => this.sheets.close(source),
  });

  ngOnInit(): void {
    this.form.patchValue(this.source() ?? {});
  }

  hasUnsavedChanges(): boolean {
    return this.save.unsaved() || this.token.value !== '';
  }

  discardChanges(): void {
    this.save.discard();
  }
}
