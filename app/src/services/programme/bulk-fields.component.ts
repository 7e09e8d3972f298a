import { ChangeDetectionStrategy, Component, inject, output } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { FieldComponent } from '../../lib/forms/field.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import type { BulkEdit } from '../../types/bulk-edit';
import { AgendaDays } from './agenda-days.service';
import { Agenda } from './agenda.service';
import { OwnTypes } from './own-types.service';

/** The choice of no room or no track. Names are trimmed, so none is a space. */
const NONE = ' ';
const MOST_MINUTES = 1440;

/** What to change in several sessions. An empty field keeps each session's own value. */
@Component({
  selector: 'app-bulk-fields',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, TPipe],
  template: `
    @let keep = 'bulk.keep' | t;
    <div class="stack" [formGroup]="form">
      <div class="pair">
        <app-field [label]="'bulk.minutes' | t" [hint]="'bulk.minutesHint' | t"
          ><input type="number" step="5" formControlName="minutes"
        /></app-field>
        <app-field [label]="'planner.day' | t">
          <select formControlName="day">
            <option value="">{{ keep }}</option>
            @for (day of days.options(); track day.value) {
              <option [value]="day.value">{{ day.label }}</option>
            }
          </select>
        </app-field>
      </div>
      <div class="pair">
        <app-field [label]="'programme.room' | t">
          <select formControlName="roomId">
            <option value="">{{ keep }}</option>
            <option [value]="none">{{ 'programme.noRoom' | t }}</option>
            @for (room of agenda.rooms(); track room.id) {
              <option [value]="room.id">{{ room.name }}</option>
            }
          </select>
        </app-field>
        <app-field [label]="'programme.type' | t">
          <select formControlName="type">
            <option value="">{{ keep }}</option>
            @for (type of ownTypes.options(); track type.value) {
              <option [value]="type.value">{{ type.label }}</option>
            }
          </select>
        </app-field>
      </div>
      <div class="pair">
        <app-field [label]="'programme.track' | t">
          <select formControlName="track">
            <option value="">{{ keep }}</option>
            <option [value]="none">{{ 'bulk.noTrack' | t }}</option>
            @for (track of agenda.writtenTracks(); track track) {
              <option [value]="track">{{ track }}</option>
            }
          </select>
        </app-field>
        <app-field [label]="'bulk.status' | t">
          <select formControlName="cancelled">
            <option value="">{{ keep }}</option>
            <option value="no">{{ 'bulk.scheduled' | t }}</option>
            <option value="yes">{{ 'programme.cancelled' | t }}</option>
          </select>
        </app-field>
      </div>
      <app-field [label]="'agenda.liveFeatures' | t">
        <select formControlName="liveEnabled">
          <option value="">{{ keep }}</option>
          <option value="yes">{{ 'bulk.liveOn' | t }}</option>
          <option value="no">{{ 'bulk.liveOff' | t }}</option>
        </select>
      </app-field>
    </div>
  `,
})
export class BulkFieldsComponent {
  readonly edited = output<BulkEdit>();

  protected readonly agenda = inject(Agenda);
  protected readonly days = inject(AgendaDays);
  protected readonly ownTypes = inject(OwnTypes);
  protected readonly none = NONE;
  protected readonly form = inject(NonNullableFormBuilder).group({
    minutes: null as number | null,
    ...{ day: '', roomId: '', type: '', track: '', cancelled: '', liveEnabled: '' },
  });

  constructor() {
    this.form.valueChanges.subscribe(() => this.edited.emit(this.edit()));
  }

  private edit(): BulkEdit {
    const { minutes, day, roomId, type, track, cancelled, liveEnabled } = this.form.getRawValue();
    return {
      minutes: Math.max(-MOST_MINUTES, Math.min(MOST_MINUTES, Math.round(minutes ?? 0))),
      ...(day && { day }),
      ...(roomId && { roomId: roomId.trim() || null }),
      ...(type && { type }),
      ...(track && { track: track.trim() || null }),
      ...(cancelled && { cancelled: cancelled === 'yes' }),
      ...(liveEnabled && { liveEnabled: liveEnabled === 'yes' }),
    };
  }
}
