import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { noteInput } from '@core/types/api/leads';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import { randomId } from '../../lib/device/random-id';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';

@Component({
  selector: 'app-note-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'leads.note' | t" [hint]="'leads.noteHint' | t" [max]="limit">
        <textarea rows="4" formControlName="text"></textarea>
      </app-field>
      <app-submit class="docked" [of]="save">{{ 'leads.saveNote' | t }}</app-submit>
    </form>
  `,
})
export class NoteSheet implements HoldsUnsavedChanges {
  /** Keeps drafts about different people apart. */
  readonly about = input.required<string>();
  /** Queues the note under this id. */
  readonly keep = input.required<(id: string, text: string) => Promise<void>>();

  private readonly sheets = inject(Sheets);
  private readonly noteId = randomId();

  protected readonly limit = PARTNER_LIMITS.note;
  protected readonly form = inject(NonNullableFormBuilder).group({ text: '' });
  protected readonly save = new Editing({
    name: 'lead-note',
    scope: this.about,
    label: () => phrase('leads.noteLabel'),
    form: this.form,
    schema: noteInput,
    body: (values) => values,
    repeatable: true,
    create: ({ text }) => this.keep()(this.noteId, text.trim()).then(() => ({ text })),
    done: () => this.sheets.close(true),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
