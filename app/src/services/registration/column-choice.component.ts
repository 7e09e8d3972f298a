import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { PARTICIPANT_FIELDS, type ParticipantField } from '@core/types/participant-columns';
import { FieldComponent } from '../../lib/forms/field.component';
import { Button } from '../../lib/ui/button.directive';

const LABELS: Record<ParticipantField, string> = {
  email: 'E-mail',
  buyerEmail: 'If that is blank',
  name: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  organisation: 'Organisation',
  title: 'Job title',
  role: 'Role',
  status: 'Ticket status',
};

/** Which column of the file fills which field. */
@Component({
  selector: 'app-column-choice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FieldComponent],
  template: `
    <h3 class="strip">Columns</h3>
    <fieldset class="pad" aria-label="Columns" [disabled]="disabled()">
      <div class="pair">
        @for (field of fields(); track field) {
          @let column = report().columns[field];
          <app-field
            [label]="labels[field]"
            [hint]="column === null ? '' : report().headers[column]?.example"
          >
            <select #choice (change)="choose(field, choice.value)">
              @if (field !== 'email') {
                <option value="" [selected]="column === null">Not used</option>
              }
              @for (header of report().headers; track $index) {
                <option [value]="$index" [selected]="column === $index">{{ header.name }}</option>
              }
            </select>
          </app-field>
        }
      </div>
      @if (fields().length < all.length && report().headers.length > 1) {
        <ion-button fill="clear" size="small" (click)="showAll.set(true)">Use more columns</ion-button>
      }
    </fieldset>
  `,
  styles: `
    .pair {
      grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
      overflow-wrap: anywhere;
    }
    ion-button {
      margin: var(--s2) 0 calc(-1 * var(--s2)) calc(-1 * var(--s3));
    }
  `,
})
export class ColumnChoiceComponent {
  readonly report = input.required<ParticipantImportReport>();
  readonly disabled = input(false);
  readonly chosen = output<{ field: ParticipantField; column: number | null }>();

  protected readonly all = PARTICIPANT_FIELDS;
  protected readonly labels = LABELS;
  protected readonly showAll = signal(false);
  protected readonly fields = computed(() =>
    this.all.filter((field) => this.showAll() || this.report().columns[field] !== null),
  );

  protected choose(field: ParticipantField, value: string): void {
    // A field that is set to "Not used" stays in sight, so that the choice can be taken back.
    if (!value) this.showAll.set(true);
    this.chosen.emit({ field, column: value ? Number(value) : null });
  }
}
