import { ChangeDetectionStrategy, Component, effect, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { heldWords } from '@core/types/api/moderation';
import { Api } from '../../lib/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/resource';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';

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
export class WordListPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly list = loader(() => this.api.call('GET /moderation/words'));
  protected readonly form = inject(NonNullableFormBuilder).group({ words: '' });
  protected readonly save = submission({
    form: this.form,
    schema: heldWords,
    body: () => ({ words: this.form.controls.words.value.split('\n').filter((line) => line.trim()) }),
    send: async (body) => {
      this.list.set(await this.api.call('PUT /moderation/words', { body }));
      this.dialogs.toast('Word list saved.');
    },
  });

  constructor() {
    effect(() => {
      const words = this.list.value()?.words;
      if (words && this.form.pristine) this.form.setValue({ words: words.join('\n') });
    });
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty;
  }
}
