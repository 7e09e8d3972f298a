import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Room, roomInput } from '@core/types/api/agenda';
import { countOf } from '@core/utils/count-of';
import { Api } from '../../lib/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Agenda } from './agenda.service';

@Component({
  selector: 'app-room-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-field label="Name"><input autocomplete="off" formControlName="name" /></app-field>
      <app-submit [of]="save">{{ room() ? 'Save room' : 'Add room' }}</app-submit>
      @if (room(); as room) {
        <button type="button" class="btn danger" [disabled]="sessions() > 0" (click)="remove(room)">
          Delete room
        </button>
        @if (sessions() > 0) {
          <p class="meta">
            A room in use cannot be deleted. This one holds {{ countOf(sessions(), 'session') }}.
          </p>
        }
      }
    </form>
  `,
})
export class RoomFormComponent implements OnInit, HoldsUnsavedChanges {
  readonly room = input<Room>();
  readonly sessions = input(0);

  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly countOf = countOf;
  protected readonly form = inject(NonNullableFormBuilder).group({ name: '' });
  protected readonly save = submission({
    form: this.form,
    schema: roomInput,
    send: async (body, clientId) => {
      const id = this.room()?.id;
      if (id) await this.api.call('PATCH /rooms/:id', { params: { id }, body });
      else await this.api.call('POST /rooms', { body: { ...body, clientId } });
      this.dialogs.toast('Room saved.');
      await this.leave();
    },
  });

  ngOnInit(): void {
    this.form.reset({ name: this.room()?.name ?? '' });
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty;
  }

  protected async remove({ id, name }: Room): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      { heading: `Delete ${name}?`, text: 'Its pin on the map goes too.', confirm: 'Delete' },
      () => this.api.call('DELETE /rooms/:id', { params: { id } }),
      'Room deleted.',
    );
    if (deleted) await this.leave();
  }

  private async leave(): Promise<void> {
    this.form.markAsPristine();
    await this.agenda.reload();
    await this.sheets.close();
  }
}
