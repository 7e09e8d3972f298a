import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { heldWords } from '@core/types/api/moderation';
import { phrase } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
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
  imports: [FieldComponent, LoadStateComponent, PageComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <app-page [heading]="'chat.wordList' | t">
      @if (list.value()) {
        <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
          <p>
            {{ 'chat.wordListText' | t }}
          </p>
          <app-field [label]="'chat.wordsLabel' | t" [hint]="'chat.wordsHint' | t">
            <textarea
              formControlName="words"
              rows="12"
              autocapitalize="off"
              spellcheck="false"
              dir="auto"
            ></textarea>
          </app-field>
          <app-submit class="docked" [of]="save">{{ 'chat.saveWords' | t }}</app-submit>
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
    label: () => phrase('chat.wordsUnsaved'),
    form: this.form,
    schema: heldWords.partial(),
    body: ({ words }) => ({ words: words.split('\n').filter((line) => line.trim()) }),
    existing: {
      record: this.list.value,
      fetch: () => this.api.call('GET /moderation/words'),
      fields: ({ words }) => ({ words: words.join('\n') }),
      labels: { words: phrase('chat.words') },
      update: ({ words = [], base }) => this.api.call('PUT /moderation/words', { body: { words, base } }),
    },
    done: () => this.dialogs.toast(t('chat.wordsSaved')),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
