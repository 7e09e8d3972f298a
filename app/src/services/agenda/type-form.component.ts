import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { SESSION_TYPES, type SessionType } from '@core/types/api/agenda';
import { type OwnType, ownTypePatch } from '@core/types/api/programme-tools';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { phrase } from '@core/types/messages/phrase';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { ApiError } from '../../lib/net/api-error';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { TYPE_LABELS } from '../../utils/programme/session-labels';

@Component({
  selector: 'app-type-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FieldComponent, LanguageTabsComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-language-tabs [of]="save" />
      <app-field [label]="'programme.nameField' | t"
        ><input dir="auto" autocomplete="off" formControlName="name"
      /></app-field>
      <app-field [label]="'ownTypes.basedOn' | t" [hint]="'ownTypes.basedOnHint' | t">
        <select formControlName="basedOn">
          @for (plain of plainTypes; track plain) {
            <option [value]="plain">{{ labels[plain] | t }}</option>
          }
        </select>
      </app-field>
      <app-submit [of]="save">{{ (type() ? 'ownTypes.save' : 'ownTypes.add') | t }}</app-submit>
      @if (!save.gone() && type(); as type) {
        <ion-button fill="outline" class="danger" [disabled]="sessions() > 0" (click)="remove(type)">
          {{ 'ownTypes.delete' | t }}
        </ion-button>
        @if (sessions() > 0) {
          <p class="meta">{{ 'ownTypes.inUse' | t: { count: sessions() } }}</p>
        }
      }
    </form>
  `,
})
export class TypeFormComponent implements HoldsUnsavedChanges {
  readonly type = input<OwnType>();
  readonly sessions = input(0);

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly plainTypes = SESSION_TYPES;
  protected readonly labels = TYPE_LABELS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    basedOn: 'talk' as SessionType,
  });
  protected readonly save = new Editing({
    name: 'session-type',
    id: () => this.type()?.id,
    label: () => phrase('drafts.sessionType'),
    form: this.form,
    translates: TRANSLATED_FIELDS.sessionType,
    schema: ownTypePatch,
    body: (values) => values,
    existing: {
      record: this.type,
      fetch: () => this.fetch(),
      fields: ({ name, basedOn }) => ({ name, basedOn }),
      labels: { name: phrase('programme.nameField'), basedOn: phrase('ownTypes.basedOn') },
      words: { basedOn: (type) => t(TYPE_LABELS[type]) },
      update: (body, id) => this.api.call('PATCH /session-types/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /session-types', { body: { ...body, clientId } }),
    done: () => {
      this.dialogs.toast(t('ownTypes.saved'));
      return this.sheets.close();
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected async remove({ id, name }: OwnType): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('ownTypes.deleteQuestion', { name }), confirm: t('common.delete') },
      () => this.api.call('DELETE /session-types/:id', { params: { id } }),
      t('ownTypes.deleted'),
    );
    if (deleted) await this.save.close(() => this.sheets.close());
  }

  private async fetch(): Promise<OwnType> {
    const type = (await this.api.call('GET /session-types')).find(({ id }) => id === this.type()?.id);
    if (!type) throw new ApiError(404, { error: 'not_found', message: t('ownTypes.deleted') });
    return type;
  }
}
