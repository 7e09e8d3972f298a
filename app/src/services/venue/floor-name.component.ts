import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { floorInput, type Floor } from '@core/types/api/venue';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { draftLabel } from '../../utils/forms/draft-label';
import { Venue } from './venue.service';

/** The sheet that adds or renames a floor, and returns it when it closes. */
@Component({
  selector: 'app-floor-name',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'programme.nameField' | t" [hint]="'venue.nameHint' | t"
        ><input dir="auto" formControlName="name"
      /></app-field>
      <app-submit [of]="save">{{ floor() ? ('venue.saveFloor' | t) : ('venue.addFloor' | t) }}</app-submit>
    </form>
  `,
})
export class FloorNameComponent implements HoldsUnsavedChanges {
  readonly floor = input<Floor>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly venue = inject(Venue);

  protected readonly form = inject(NonNullableFormBuilder).group({ name: '' });
  protected readonly save = new Editing({
    name: 'floor',
    id: () => this.floor()?.id,
    label: () => draftLabel('floor', this.form.controls.name.value),
    form: this.form,
    schema: floorInput.partial(),
    body: (values) => values,
    existing: {
      record: () => this.venue.source.byId().get(this.floor()?.id ?? ''),
      fields: ({ name }) => ({ name }),
      labels: { name: phrase('programme.nameField') },
      update: (body, id) => this.api.call('PATCH /floors/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /floors', { body: { ...body, clientId } }),
    done: async (floor) => {
      await this.venue.source.reload();
      await this.sheets.close(floor);
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
