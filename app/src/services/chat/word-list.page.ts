import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { heldWords } from '@core/types/api/moderation';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/data/resource';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';

@Component({
  selector: 'app-word-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, LoadStateComponent, PageComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <app-page heading="Word list">
      @if (list.value()) {
        <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
          <p>
            A message with one of these words is held until a moderator shows or hides it. Meanwhile only its
            author sees it. The list applies to every session.
          </p>
          <app-field
            label="Words and phrases, one on each line"
            hint="Whole words match, whatever their case and accents. End one with * to match any ending, as in spam*."
          >
            <textarea
              formControlName="words"
              rows="12"
              autocapitalize="off"
              spellcheck="false"
              dir="auto"
            ></textarea>
          </app-field>
          <app-submit class="docked" [of]="save">Save word list</app-submit>
        </form>
      } @else {
        <app-load-state prose [source]="list" />
      }
    </app-page>
  `,
})
export class WordListPage implements HoldsUnsavedChanges {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly list = loader(() => this.api.call('GET /moderation/words'));
  protected readonly form = inject(NonNullableFormBuilder).group({ words: '' });
  protected readonly save = new Editing({
    name: 'word-list',
    label: () => 'Changes to the word list',
    form: this.form,
    schema: heldWords.partial(),
    body: ({ words }) => ({ words: words.split('\n').filter((line) => line.trim()) }),
    existing: {
      record: this.list.value,
      fetch: () => this.api.call('GET /moderation/words'),
      fields: ({ words }) => ({ words: words.join('\n') }),
      labels: { words: 'Words and phrases' },
      update: ({ words = [], base }) => this.api.call('PUT /moderation/words', { body: { words, base } }),
    },
    done: () => this.dialogs.toast('Word list saved.'),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
