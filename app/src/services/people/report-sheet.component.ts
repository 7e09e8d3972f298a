import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { reportInput } from '@core/types/api/people-safety';
import { PEOPLE_LIMITS } from '@core/types/people-limits';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Sheets } from '../../lib/ui/sheets';
import { REPORT_REASONS } from '../../utils/report-labels';
import type { NamedPerson } from './blocks.service';

@Component({
  selector: 'app-report-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="send.run()">
      <fieldset class="field">
        <legend>What is wrong?</legend>
        <div>
          @for (reason of reasons; track reason[0]) {
            <label class="check">
              <input type="radio" name="reason" formControlName="reason" [value]="reason[0]" />{{ reason[1] }}
            </label>
          }
        </div>
      </fieldset>
      <app-field label="What happened? (optional)" [max]="noteLimit">
        <textarea formControlName="note" rows="3"></textarea>
      </app-field>
      <p class="meta">
        The organisers see your name. {{ person().displayName }} is not told who reported them. If it is
        urgent, speak to any member of staff.
        @if (forum()?.contactEmail; as address) {
          You can also write to <a [href]="'mailto:' + address">{{ address }}</a>.
        }
      </p>
      <app-submit class="docked" [of]="send">Send report</app-submit>
    </form>
  `,
})
export class ReportSheetComponent {
  readonly person = input.required<NamedPerson>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);

  protected readonly forum = inject(CurrentForum).forum;
  protected readonly reasons = Object.entries(REPORT_REASONS);
  protected readonly noteLimit = PEOPLE_LIMITS.reportNote;
  protected readonly form = inject(NonNullableFormBuilder).group({ reason: '', note: '' });
  protected readonly send = submission({
    form: this.form,
    schema: reportInput,
    send: async (body) => {
      await this.api.call('POST /users/:id/report', { params: { id: this.person().id }, body });
      await this.sheets.close(true);
    },
  });

  hasUnsavedChanges(): boolean {
    return this.form.controls.note.value.trim() !== '';
  }
}
