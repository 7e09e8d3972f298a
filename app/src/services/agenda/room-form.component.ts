import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { type Room, roomInput } from '@core/types/api/agenda';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { draftLabel } from '../../utils/forms/draft-label';
import { Agenda } from '../programme/agenda.service';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';

@Component({
  selector: 'app-room-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FieldComponent, LanguageTabsComponent, ReactiveFormsModule, SubmitComponent, TPipe],
  template: `
    <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
      <app-language-tabs [of]="save" />
      <app-field [label]="'programme.nameField' | t"
        ><input dir="auto" autocomplete="off" formControlName="name"
      /></app-field>
      <app-submit [of]="save">{{ room() ? ('agenda.saveRoom' | t) : ('agenda.addRoom' | t) }}</app-submit>
      @if (!save.gone() && room(); as room) {
        <ion-button fill="outline" class="danger" [disabled]="sessions() > 0" (click)="remove(room)">
          {{ 'agenda.deleteRoom' | t }}
        </ion-button>
        @if (sessions() > 0) {
          <p class="meta">
            {{ 'agenda.roomInUse' | t: { count: sessions() } }}
          </p>
        }
      }
    </form>
  `,
})
export class RoomFormComponent implements HoldsUnsavedChanges {
  readonly room = input<Room>();
  readonly sessions = input(0);

  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly form = inject(NonNullableFormBuilder).group({ name: '' });
  protected readonly save = new Editing({
    name: 'room',
    id: () => this.room()?.id,
    label: () => draftLabel('room', this.form.controls.name.value),
    form: this.form,
    translates: TRANSLATED_FIELDS.room,
    schema: roomInput.partial(),
    body: (values) => values,
    existing: {
      record: () => this.agenda.room(this.room()?.id ?? null),
      fields: ({ name }) => ({ name }),
      labels: { name: phrase('programme.nameField') },
      update: (body, id) => this.api.call('PATCH /rooms/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /rooms', { body: { ...body, clientId } }),
    done: () => {
      this.dialogs.toast(t('agenda.roomSaved'));
      return this.leave();
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected async remove({ id, name }: Room): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      {
        heading: t('agenda.deleteRoomQuestion', { name }),
        text: t('agenda.deleteRoomText'),
        confirm: t('common.delete'),
      },
      () => this.api.call('DELETE /rooms/:id', { params: { id } }),
      t('agenda.roomDeleted'),
    );
    if (deleted) await this.save.close(() => this.leave());
  }

  private async leave(): Promise<void> {
    await this.agenda.reload();
    await this.sheets.close();
  }
}
