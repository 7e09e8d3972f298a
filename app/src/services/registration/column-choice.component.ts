import { ChangeDetectionStrategy, Component, computed, input, output, signal } from '@angular/core';
import type { ParticipantImportReport } from '@core/types/api/participant-import';
import { PARTICIPANT_FIELDS, type ParticipantField } from '@core/types/participant-columns';
import type { PlainKey } from '@core/types/messages/phrase';
import { FieldComponent } from '../../lib/forms/field.component';
import { Button } from '../../lib/ui/button.directive';
import { TPipe } from '../../lib/i18n/t.pipe';

const LABELS: Record<ParticipantField, PlainKey> = {
  email: 'helpDesk.email',
  buyerEmail: 'participantImport.buyerEmail',
  name: 'participantImport.fullName',
  firstName: 'participantImport.firstName',
  lastName: 'participantImport.lastName',
  organisation: 'helpDesk.organisation',
  title: 'participantImport.jobTitle',
  role: 'helpDesk.role',
  status: 'participantImport.status',
};

/** Which column of the file fills which field. */
@Component({
  selector: 'app-column-choice',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, FieldComponent],
  template: `
    <h3 class="strip">{{ 'participantImport.columns' | t }}</h3>
    <fieldset class="pad" [attr.aria-label]="'participantImport.columns' | t" [disabled]="disabled()">
      <div class="pair">
        @for (field of fields(); track field) {
          @let column = report().columns[field];
          <app-field
            [label]="labels[field] | t"
            [hint]="column === null ? '' : report().headers[column]?.example"
          >
            <select #choice (change)="choose(field, choice.value)">
              @if (field !== 'email') {
                <option value="" [selected]="column === null">{{ 'participantImport.notUsed' | t }}</option>
              }
              @for (header of report().headers; track $index) {
                <option [value]="$index" [selected]="column === $index">{{ header.name }}</option>
              }
            </select>
          </app-field>
        }
      </div>
      @if (fields().length < all.length && report().headers.length > 1) {
        <ion-button fill="clear" size="small" (click)="showAll.set(true)">{{
          'participantImport.moreColumns' | t
        }}</ion-button>
      }
    </fieldset>
  `,
  styles: `
    .pair {
      grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
      overflow-wrap: anywhere;
    }
    ion-button {
      margin-block: var(--s2) calc(-1 * var(--s2));
      margin-inline-start: calc(-1 * var(--s3));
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
