import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { floorInput, type Floor } from '@core/types/api/venue';
import { Api } from '../../lib/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Venue } from './venue.service';

/** The sheet that adds or renames a floor, and closes with it. */
@Component({
  selector: 'app-floor-name',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field label="Name" hint="Such as Ground floor, or Building B"
        ><input formControlName="name"
      /></app-field>
      <app-submit [of]="save">{{ floor() ? 'Save floor' : 'Add floor' }}</app-submit>
    </form>
  `,
})
export class FloorNameComponent implements OnInit, HoldsUnsavedChanges {
  readonly floor = input<Floor>();

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);
  private readonly venue = inject(Venue);

  protected readonly form = inject(NonNullableFormBuilder).group({ name: '' });
  protected readonly save = submission({
    form: this.form,
    schema: floorInput,
    send: async (body, clientId) => {
      const id = this.floor()?.id;
      const floor = await (id
        ? this.api.call('PATCH /floors/:id', { params: { id }, body })
        : this.api.call('POST /floors', { body: { ...body, clientId } }));
      await this.venue.source.reload();
      await this.sheets.close(floor);
    },
  });

  ngOnInit(): void {
    this.form.setValue({ name: this.floor()?.name ?? '' });
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty;
  }
}
