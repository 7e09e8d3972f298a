import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { linkInput, type LinkKind } from '@core/types/api/materials';
import { LINK_KINDS } from '@core/types/limits/materials';
import { phrase } from '@core/types/messages/phrase';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { LINK_LABELS } from '../../utils/programme/link-labels';
import { SessionMaterials } from './session-materials.service';

/** People type `example.org/slides`. Text with any scheme is left for the schema to judge. */
const withScheme = (url: string): string =>
  /^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(url) ? `https://${url}` : url;

@Component({
  selector: 'app-link-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'materials.address' | t"
        ><input type="url" dir="ltr" autocomplete="off" autocapitalize="none" formControlName="url"
      /></app-field>
      <app-field [label]="'materials.kind' | t" [hint]="'materials.kindHint' | t">
        <select formControlName="kind">
          @for (kind of kinds; track kind) {
            <option [value]="kind">{{ labels[kind] | t }}</option>
          }
        </select>
      </app-field>
      <app-field [label]="'materials.title' | t"
        ><input dir="auto" autocomplete="off" formControlName="title"
      /></app-field>
      <app-submit [of]="save">{{ 'materials.addLink' | t }}</app-submit>
    </form>
  `,
})
export class LinkFormComponent implements HoldsUnsavedChanges {
  readonly sessionId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly materials = inject(SessionMaterials);
  private readonly sheets = inject(Sheets);

  protected readonly kinds = LINK_KINDS;
  protected readonly labels = LINK_LABELS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    url: '',
    kind: 'web' as LinkKind,
    title: '',
  });
  protected readonly save = new Editing({
    name: 'link',
    scope: this.sessionId,
    label: () => phrase('materials.draft'),
    form: this.form,
    schema: linkInput,
    body: (values) => ({ ...values, url: withScheme(values.url.trim()) }),
    repeatable: true,
    create: (body) => this.api.call('PUT /sessions/:id/links', { params: { id: this.sessionId() }, body }),
    done: async () => {
      await this.materials.source.reload();
      this.dialogs.toast(t('materials.linkAdded'));
      await this.sheets.close();
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
