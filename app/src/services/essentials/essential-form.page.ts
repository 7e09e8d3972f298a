import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { essentialInput } from '@core/types/api/essentials';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { informationCircleOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { draftLabel } from '../../utils/forms/draft-label';
import { Essentials } from './essentials.service';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';
import { GroupPickerComponent } from '../groups/group-picker.component';
import { Groups } from '../groups/groups.service';
import { toSignal } from '@angular/core/rxjs-interop';

@Component({
  selector: 'app-essential-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    GroupPickerComponent,
    Button,
    EmptyComponent,
    FieldComponent,
    LanguageTabsComponent,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="id() === 'new' ? ('common.newPage' | t) : ('essentials.edit' | t)" back="essentials">
      @if (id() === 'new' || save.record()) {
        <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
          <app-language-tabs [of]="save" />
          <app-field [label]="'programme.titleField' | t" [max]="limits.pageTitle"
            ><input dir="auto" formControlName="title"
          /></app-field>
          <app-field
            [label]="'programme.textField' | t"
            [hint]="'essentials.textHint' | t"
            [max]="limits.pageBody"
          >
            <textarea dir="auto" rows="12" formControlName="body"></textarea>
          </app-field>
          <app-group-picker
            [label]="'groupsManage.audience' | t"
            [hint]="groupIds().length ? ('groupsManage.audienceSome' | t) : ('groupsManage.audienceAll' | t)"
            [ids]="groupIds()"
            (idsChange)="form.controls.groupIds.setValue($event)"
          />
          <app-submit class="docked" [of]="save">{{
            id() === 'new' ? ('essentials.add' | t) : ('essentials.save' | t)
          }}</app-submit>
        </form>
        @if (page()) {
          <div class="pad pair">
            <ion-button fill="outline" class="danger" (click)="remove()">{{
              'essentials.delete' | t
            }}</ion-button>
          </div>
        }
      } @else if (source.state() === 'ready') {
        <app-empty [heading]="'essentials.gone' | t" [text]="'venue.goneText' | t" [icon]="icon" />
      } @else {
        <app-load-state prose [source]="source" />
      }
    </app-page>
  `,
})
export class EssentialFormPage implements HoldsUnsavedChanges {
  /** A page's id, or `new`. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly groups = inject(Groups);
  private readonly navigation = inject(Navigation);

  protected readonly source = inject(Essentials).source;
  protected readonly icon = informationCircleOutline;
  protected readonly limits = TEXT_LIMITS;
  protected readonly page = computed(() => this.source.byId().get(this.id()));
  protected readonly form = inject(NonNullableFormBuilder).group({
    title: '',
    body: '',
    groupIds: [[] as string[]],
  });
  protected readonly groupIds = toSignal(this.form.controls.groupIds.valueChanges, {
    initialValue: [] as string[],
  });
  protected readonly save = new Editing({
    name: 'essential',
    id: () => (this.id() === 'new' ? undefined : this.id()),
    label: () => draftLabel('page', this.form.controls.title.value),
    form: this.form,
    translates: TRANSLATED_FIELDS.essential,
    schema: essentialInput.partial(),
    body: (values) => values,
    existing: {
      record: this.page,
      fields: ({ title, body, groupIds = [] }) => ({ title, body, groupIds }),
      labels: {
        title: phrase('programme.titleField'),
        body: phrase('programme.textField'),
        groupIds: phrase('groupsManage.audience'),
      },
      words: { groupIds: (ids) => this.groups.describe(ids) },
      update: (body, id) => this.api.call('PATCH /essentials/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /essentials', { body: { ...body, clientId } }),
    done: () => {
      this.dialogs.toast(t('essentials.saved'));
      return Promise.all([this.source.reload(), this.navigation.back('essentials')]);
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected async remove(): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      {
        heading: t('essentials.deleteQuestion'),
        text: t('essentials.deleteText'),
        confirm: t('common.delete'),
      },
      () => this.api.call('DELETE /essentials/:id', { params: { id: this.id() } }),
      t('essentials.deleted'),
    );
    if (!deleted) return;
    await this.save.close(() =>
      Promise.all([this.source.reload(), this.navigation.backPast(this.id(), 'essentials')]),
    );
  }
}
