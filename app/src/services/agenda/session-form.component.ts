import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  output,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Session, SESSION_TYPES, sessionPatch, type SessionType } from '@core/types/api/agenda';
import { HOUR } from '@core/types/limits';
import { map } from 'rxjs';
import type * as z from 'zod';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { fieldsOf, requestOf, type SessionFields } from '../../utils/session-form';
import { fromField, toField } from '../../utils/time-field';
import { TYPE_LABELS } from '../../utils/session-labels';
import { AgendaDays } from './agenda-days.service';
import { Agenda } from './agenda.service';
import { ClashLabels } from './clash-labels.service';
import { SpeakerPickerComponent } from './speaker-picker.component';

const CLASHES_NAMED = 4;

@Component({
  selector: 'app-session-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ReactiveFormsModule, SpeakerPickerComponent, SubmitComponent],
  templateUrl: './session-form.component.html',
  styles: `
    .times {
      grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
    }
    label.row {
      padding-inline: 0;
      border-top: 1px solid var(--rule);
    }
  `,
})
export class SessionFormComponent implements OnInit {
  /** None for a new session. */
  readonly session = input<Session>();
  readonly saved = output();

  protected readonly agenda = inject(Agenda);
  protected readonly forum = inject(CurrentForum);
  private readonly api = inject(Api);
  private readonly clashLabels = inject(ClashLabels);
  /** The fields stay in the zone that they were filled in. */
  private readonly zone = this.forum.zone();
  private readonly day = inject(AgendaDays).opening();
  private loaded?: SessionFields;
  private length = HOUR;

  readonly form = inject(NonNullableFormBuilder).group({
    title: '',
    type: 'talk' as SessionType,
    track: '',
    roomId: '',
    start: `${this.day}T09:00`,
    end: `${this.day}T10:00`,
    speakerIds: [[] as string[]],
    liveEnabled: true,
    description: '',
  });

  protected readonly types = SESSION_TYPES;
  protected readonly typeLabels = TYPE_LABELS;
  protected readonly fields = toSignal(this.form.valueChanges.pipe(map(() => this.form.getRawValue())), {
    initialValue: this.form.getRawValue(),
  });
  protected readonly clashes = computed(() => {
    const { start, end, roomId, speakerIds } = this.fields();
    const placement = {
      id: this.session()?.id ?? '',
      start: fromField(start, this.zone),
      end: fromField(end, this.zone),
      roomId,
      speakerIds,
    };
    return this.clashLabels.against(placement).slice(0, CLASHES_NAMED);
  });

  protected readonly save = submission({
    form: this.form,
    schema: sessionPatch,
    body: () => requestOf(this.form.getRawValue(), this.zone, this.loaded),
    send: async (body, clientId) => {
      const id = this.session()?.id;
      if (id) await this.api.call('PATCH /sessions/:id', { params: { id }, body });
      else
        await this.api.call('POST /sessions', {
          body: { ...(body as Required<z.input<typeof sessionPatch>>), clientId },
        });
      await this.agenda.reload();
      this.saved.emit();
    },
  });

  ngOnInit(): void {
    const session = this.session();
    if (!session) return;
    this.form.reset((this.loaded = fieldsOf(session, this.zone)));
    this.noteLength();
  }

  /** A session that is moved keeps its length. */
  protected moveEnd(): void {
    const start = fromField(this.form.controls.start.value, this.zone);
    if (start > 0) this.form.controls.end.setValue(toField(start + this.length, this.zone));
  }

  protected noteLength(): void {
    const { start, end } = this.form.getRawValue();
    const length = fromField(end, this.zone) - fromField(start, this.zone);
    if (length > 0) this.length = length;
  }

  protected followType(): void {
    const { type, liveEnabled } = this.form.controls;
    if (!this.loaded && liveEnabled.pristine) liveEnabled.setValue(type.value !== 'break');
  }

  protected setSpeakers(ids: string[]): void {
    this.form.controls.speakerIds.setValue(ids);
    this.form.markAsDirty();
  }
}
