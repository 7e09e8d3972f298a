import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { type Session, sessionPatch } from '@core/types/api/agenda';
import { HOUR } from '@core/types/limits/common';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { map } from 'rxjs';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Navigation } from '../../lib/navigation/navigation';
import { Dialogs } from '../../lib/ui/dialogs';
import { draftLabel } from '../../utils/forms/draft-label';
import { fieldsOf, requestOf } from '../../utils/programme/session-form';
import { fieldLabel, fromField, toField } from '../../utils/forms/time-field';
import { chosenType } from '../../utils/programme/type-choice';
import { OwnTypes } from '../programme/own-types.service';
import { AgendaDays } from '../programme/agenda-days.service';
import { Agenda } from '../programme/agenda.service';
import { ClashLabels } from '../programme/clash-labels.service';
import { SpeakerPickerComponent } from '../programme/speaker-picker.component';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';
import { GroupPickerComponent } from '../groups/group-picker.component';
import { Groups } from '../groups/groups.service';

const CLASHES_NAMED = 4;

@Component({
  selector: 'app-session-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    GroupPickerComponent,
    FieldComponent,
    LanguageTabsComponent,
    OnOffDirective,
    ReactiveFormsModule,
    SpeakerPickerComponent,
    SubmitComponent,
    TPipe,
  ],
  providers: [OwnTypes],
  templateUrl: './session-form.component.html',
  styles: `
    .times {
      grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
    }
    ion-toggle.row {
      padding-inline: 0;
      border-top: 1px solid var(--rule);
    }
  `,
})
export class SessionFormComponent {
  /** None for a new session. */
  readonly session = input<Session>();

  protected readonly agenda = inject(Agenda);
  protected readonly ownTypes = inject(OwnTypes);
  protected readonly forum = inject(CurrentForum);
  private readonly api = inject(Api);
  private readonly clashLabels = inject(ClashLabels);
  private readonly dialogs = inject(Dialogs);
  private readonly groups = inject(Groups);
  private readonly navigation = inject(Navigation);
  private readonly zone = this.forum.zone;
  private readonly day = inject(AgendaDays).opening();
  /** The end that `moveEnd` last set. */
  private movedEnd?: string;
  protected endTyped = false;

  protected readonly form = inject(NonNullableFormBuilder).group({
    title: '',
    type: 'talk',
    track: '',
    roomId: '',
    start: `${this.day}T09:00`,
    end: `${this.day}T10:00`,
    speakerIds: [[] as string[]],
    groupIds: [[] as string[]],
    plannedGroupIds: [[] as string[]],
    chairIds: [[] as string[]],
    liveEnabled: true,
    capacity: null as number | null,
    bookingOpensAt: '',
    description: '',
  });

  protected readonly fields = toSignal(this.form.valueChanges.pipe(map(() => this.form.getRawValue())), {
    initialValue: this.form.getRawValue(),
  });
  protected readonly clashes = computed(() => {
    const { start, end, roomId, speakerIds } = this.fields();
    const placement = {
      id: this.session()?.id ?? '',
      start: fromField(start, this.zone()),
      end: fromField(end, this.zone()),
      roomId,
      speakerIds,
    };
    return this.clashLabels.against(placement).slice(0, CLASHES_NAMED);
  });

  readonly save = new Editing({
    name: 'session',
    id: () => this.session()?.id,
    label: () => draftLabel('session', this.form.controls.title.value),
    form: this.form,
    translates: TRANSLATED_FIELDS.session,
    schema: sessionPatch,
    body: (values) => requestOf(values, this.zone()),
    existing: {
      record: this.session,
      fetch: () => this.api.call('GET /sessions/:id', { params: { id: this.session()?.id ?? '' } }),
      fields: (session) => fieldsOf(session, this.zone()),
      labels: {
        title: phrase('programme.titleField'),
        type: phrase('programme.type'),
        track: phrase('programme.track'),
        roomId: phrase('programme.room'),
        start: phrase('agenda.starts'),
        end: phrase('agenda.ends'),
        capacity: phrase('seatAdmin.capacity'),
        bookingOpensAt: phrase('seatAdmin.opens'),
        speakerIds: phrase('programme.speakers'),
        chairIds: phrase('programme.chairs'),
        groupIds: phrase('groupsManage.audience'),
        plannedGroupIds: phrase('groupsManage.planned'),
        description: phrase('agenda.description'),
      },
      words: {
        groupIds: (ids) => this.groups.describe(ids),
        plannedGroupIds: (ids) => this.groups.describe(ids),
        type: (type) => this.ownTypes.labelOf(type),
        roomId: (id) => this.agenda.room(id)?.name ?? t('programme.noRoom'),
        start: (value) => fieldLabel(value, wording()),
        end: (value) => fieldLabel(value, wording()),
        chairIds: (ids) => this.agenda.speakerNames({ speakerIds: ids }),
        bookingOpensAt: (value) => fieldLabel(value, wording()),
        speakerIds: (ids) => this.agenda.speakerNames({ speakerIds: ids }),
      },
      update: (body, id) => this.api.call('PATCH /sessions/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /sessions', { body: { ...body, clientId } }),
    done: async () => {
      await this.agenda.reload();
      this.dialogs.toast(t('agenda.sessionSaved'));
      await this.navigation.back('/manage/sessions');
    },
  });

  /** A session that is moved keeps its length, but an end that was typed stays. */
  protected moveEnd(): void {
    const { start, end } = this.form.controls;
    if (this.endTyped || (this.save.touched('end') && end.value !== this.movedEnd)) return;
    const stored = this.save.record();
    const length = stored ? Date.parse(stored.end) - Date.parse(stored.start) : HOUR;
    const at = fromField(start.value, this.zone());
    if (at > 0) end.setValue((this.movedEnd = toField(at + length, this.zone())));
  }

  /** A track's translations belong to the track, so another track brings its own. */
  protected followTrack(): void {
    const name = this.form.controls.track.value.trim();
    const inTrack = [...this.agenda.source.written().values()].find(({ track }) => track === name);
    this.save.languages?.fill('track', (locale) => inTrack?.translations?.[locale]?.['track']);
  }

  protected followType(): void {
    const { type, liveEnabled } = this.form.controls;
    if (!this.session() && liveEnabled.pristine)
      liveEnabled.setValue(chosenType(type.value).type !== 'break');
  }

  protected setSpeakers(ids: string[]): void {
    this.form.controls.speakerIds.setValue(ids);
  }
}
