import { ChangeDetectionStrategy, Component, inject, input, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { guestPatch, type PreparedGuest } from '@core/types/api/guests';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { loader } from '../../lib/data/resource';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { DeskAssistantsComponent } from '../assistants/desk-assistants.component';

/** What organisers arrange for a guest: the name and privacy that their account starts with, and their assistants. */
@Component({
  selector: 'app-guest',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    DeskAssistantsComponent,
    FieldComponent,
    LoadStateComponent,
    OnOffDirective,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    @let guest = save.record();
    <app-page back="desk" [heading]="guest?.name ?? ('guest.title' | t)" [eyebrow]="guest?.email ?? ''">
      @if (guest) {
        <h2 class="strip">{{ 'guest.title' | t }}</h2>
        @if (guest.signedIn) {
          <p class="row muted">{{ 'guest.signedIn' | t }}</p>
        } @else {
          <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
            <p>{{ 'guest.intro' | t }}</p>
            <app-field [label]="'areas.name' | t" [max]="limits.name">
              <input dir="auto" autocomplete="off" formControlName="name" />
            </app-field>
            <app-field [label]="'guest.jobTitle' | t" [max]="limits.jobTitle">
              <input dir="auto" autocomplete="off" formControlName="title" />
            </app-field>
            <app-field [label]="'guest.organisation' | t" [max]="limits.organisation">
              <input dir="auto" autocomplete="off" formControlName="organisation" />
            </app-field>
            <app-field>
              <ion-checkbox label-placement="end" formControlName="directoryVisible">{{
                'guest.listed' | t
              }}</ion-checkbox>
            </app-field>
            <app-field>
              <ion-checkbox label-placement="end" formControlName="meetingsEnabled">{{
                'guest.takesMeetings' | t
              }}</ion-checkbox>
            </app-field>
            <app-submit [of]="save">{{ 'common.save' | t }}</app-submit>
          </form>
        }
        <app-desk-assistants [personId]="id()" />
      } @else {
        <app-load-state prose [source]="source" />
      }
    </app-page>
  `,
})
export class GuestPage implements HoldsUnsavedChanges {
  /** A desk person's id. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly assistants = viewChild(DeskAssistantsComponent);

  protected readonly limits = TEXT_LIMITS;
  protected readonly source = loader(() => this.fetch());
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    title: '',
    organisation: '',
    directoryVisible: true,
    meetingsEnabled: true,
  });
  protected readonly save = new Editing({
    name: 'guest',
    id: this.id,
    label: () => phrase('assistants.guestDraft'),
    form: this.form,
    schema: guestPatch,
    body: (values) => values,
    existing: {
      record: this.source.value,
      fetch: () => this.fetch(),
      fields: ({ name, title, organisation, directoryVisible, meetingsEnabled }) => ({
        ...{ name: name ?? '', title: title ?? '', organisation: organisation ?? '' },
        ...{ directoryVisible, meetingsEnabled },
      }),
      labels: {
        name: phrase('areas.name'),
        title: phrase('guest.jobTitle'),
        organisation: phrase('guest.organisation'),
      },
      update: (body, id) => this.api.call('PATCH /desk/people/:id/preparation', { params: { id }, body }),
    },
    done: () => this.dialogs.toast(t('common.saved')),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved() || (this.assistants()?.add.unsaved() ?? false);
  }

  discardChanges(): void {
    this.save.discard();
    this.assistants()?.add.discard();
  }

  private fetch(): Promise<PreparedGuest> {
    return this.api.call('GET /desk/people/:id/preparation', { params: { id: this.id() } });
  }
}
