import { ChangeDetectionStrategy, Component, computed, effect, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { essentialInput } from '@core/types/api/essentials';
import { TEXT_LIMITS } from '@core/types/limits';
import { informationCircleOutline } from 'ionicons/icons';
import { Api } from '../../lib/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Navigation } from '../../lib/navigation';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Essentials } from './essentials.service';

@Component({
  selector: 'app-essential-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    FieldComponent,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
  ],
  template: `
    <app-page [heading]="id() === 'new' ? 'New page' : 'Edit page'" back="essentials">
      @if (id() === 'new' || page() || form.dirty) {
        <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
          <app-field label="Title" [max]="limits.pageTitle"><input formControlName="title" /></app-field>
          <app-field
            label="Text"
            hint="Line breaks are kept, and web addresses become links."
            [max]="limits.pageBody"
          >
            <textarea rows="12" formControlName="body"></textarea>
          </app-field>
          <app-submit class="docked" [of]="save">{{ id() === 'new' ? 'Add page' : 'Save page' }}</app-submit>
        </form>
        @if (page()) {
          <div class="pad pair">
            <button type="button" class="btn danger" (click)="remove()">Delete page</button>
          </div>
        }
      } @else if (source.state() === 'ready') {
        <app-empty heading="This page was removed" text="Go back for the others." [icon]="icon" />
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
  private readonly navigation = inject(Navigation);

  protected readonly source = inject(Essentials).source;
  protected readonly icon = informationCircleOutline;
  protected readonly limits = TEXT_LIMITS;
  protected readonly page = computed(() => this.source.byId().get(this.id()));
  protected readonly form = inject(NonNullableFormBuilder).group({ title: '', body: '' });
  protected readonly save = submission({
    form: this.form,
    schema: essentialInput,
    send: async (body, clientId) => {
      const id = this.id();
      if (id === 'new') await this.api.call('POST /essentials', { body: { ...body, clientId } });
      else await this.api.call('PATCH /essentials/:id', { params: { id }, body });
      this.dialogs.toast('Page saved.');
      await this.leave();
    },
  });

  constructor() {
    effect(() => {
      const page = this.page();
      if (page && this.form.pristine) this.form.patchValue(page);
    });
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty;
  }

  protected async remove(): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      { heading: 'Delete this page?', text: 'This cannot be undone.', confirm: 'Delete' },
      () => this.api.call('DELETE /essentials/:id', { params: { id: this.id() } }),
      'Page deleted.',
    );
    if (deleted) await this.leave();
  }

  private async leave(): Promise<void> {
    this.form.markAsPristine();
    await Promise.all([this.source.reload(), this.navigation.back('essentials')]);
  }
}
