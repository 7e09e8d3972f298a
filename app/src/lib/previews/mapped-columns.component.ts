import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import type { MappedColumn, UnderstoodFile } from '@core/types/import-mapping';
import { FieldComponent } from '../forms/field.component';
import { TPipe } from '../i18n/t.pipe';

/** Each column of a table with examples of its values, and the field that it fills. */
@Component({
  selector: 'app-mapped-columns',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, FieldComponent],
  template: `
    <fieldset class="pad" [attr.aria-label]="'mappingStep.columns' | t" [disabled]="disabled()">
      @for (column of columns(); track column.key) {
        <app-field
          [label]="column.name"
          [hint]="column.examples.join(' · ') || ('mappingStep.blank' | t)"
          [class.unused]="!column.field"
        >
          <select #choice (change)="choose(column, choice.value)">
            <option value="" [selected]="!column.field">{{ 'mappingStep.notUsed' | t }}</option>
            @for (field of fields(); track field.value) {
              <option [value]="field.value" [selected]="field.value === column.field">
                {{ field.label }}
              </option>
            }
          </select>
        </app-field>
      }
    </fieldset>
  `,
  styles: `
    fieldset {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
      gap: var(--s3);
      align-items: start;
      overflow-wrap: anywhere;
    }
    .unused select {
      border-style: dashed;
      font-style: italic;
    }
  `,
})
export class MappedColumnsComponent {
  readonly columns = input.required<MappedColumn[]>();
  readonly fields = input.required<UnderstoodFile['fields']>();
  readonly disabled = input(false);
  readonly chosen = output<Record<string, string | null>>();

  /** A field that takes one column leaves the column that had it. */
  protected choose({ key }: MappedColumn, field: string): void {
    const takesOne = this.fields().some(({ value, several }) => value === field && !several);
    const freed = this.columns().filter((column) => takesOne && column.field === field);
    this.chosen.emit({
      ...Object.fromEntries(freed.map((column) => [column.key, null])),
      [key]: field || null,
    });
  }
}
