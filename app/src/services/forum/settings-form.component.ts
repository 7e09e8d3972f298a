import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Forum, forumPatch } from '@core/types/api/forum';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { stagedImage } from '../../lib/forms/staged-image';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/device/gallery';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { ImageDirective } from '../../lib/ui/image.directive';
import { accentTokens } from '../../utils/theme/accent';
import { DatesChange } from './dates-change.service';
import { ForumBasicsComponent } from './forum-basics.component';
import { t } from '../../lib/i18n/wording';
import { TPipe } from '../../lib/i18n/t.pipe';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';
import { languageName } from '../../lib/i18n/language-name';
import { ForumLanguagesComponent } from './forum-languages.component';

const SWATCHES = [
  { name: 'forumSettings.blue', colour: '#0a6cdb' },
  { name: 'forumSettings.teal', colour: '#0b7a83' },
  { name: 'forumSettings.violet', colour: '#6b4bd6' },
  { name: 'forumSettings.magenta', colour: '#b52a86' },
  { name: 'forumSettings.orange', colour: '#c2510a' },
] as const;

const distinctLines = (text: string): string[] => [
  ...new Set(text.split('\n').flatMap((line) => line.trim() || [])),
];

function colourName(value: string): string {
  const swatch = SWATCHES.find(({ colour }) => colour === value);
  return swatch ? t(swatch.name) : value;
}

@Component({
  selector: 'app-settings-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    FieldComponent,
    ForumLanguagesComponent,
    LanguageTabsComponent,
    ForumBasicsComponent,
    ImageDirective,
    ReactiveFormsModule,
    SubmitComponent,
  ],
  providers: [DatesChange],
  templateUrl: './settings-form.component.html',
  styleUrl: './settings-form.component.css',
})
export class SettingsFormComponent {
  readonly forum = input.required<Forum>();

  private readonly api = inject(Api);
  private readonly current = inject(CurrentForum);
  private readonly dates = inject(DatesChange);
  private readonly dialogs = inject(Dialogs);

  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    timezone: '',
    startDate: '',
    endDate: '',
    meetingPoints: '',
    interests: '',
    accentColor: '',
    contactEmail: '',
    codeOfConduct: '',
    locales: [['en']],
  });

  protected readonly swatches = SWATCHES;
  protected readonly conductLimit = TEXT_LIMITS.pageBody;
  protected readonly pickImage = pickImage;
  protected readonly draft = toSignal(this.form.valueChanges);
  protected readonly preview = computed(() =>
    accentTokens(this.draft()?.accentColor ?? this.forum().accentColor),
  );

  protected readonly logo = stagedImage({
    stored: () => this.forum().logoUrl,
    upload: (file) => this.api.call('PUT /forum/logo', { file }).then(() => this.current.reload()),
    remove: () => this.api.call('DELETE /forum/logo').then(() => this.current.reload()),
  });

  readonly save = new Editing({
    name: 'settings',
    label: () => phrase('forumSettings.draft'),
    form: this.form,
    translates: TRANSLATED_FIELDS.forum,
    image: this.logo,
    schema: forumPatch,
    body: ({ meetingPoints, interests, contactEmail, ...rest }) => {
      return {
        ...rest,
        meetingPoints: distinctLines(meetingPoints),
        interests: distinctLines(interests),
        contactEmail: contactEmail.trim() || null,
      };
    },
    confirm: (body) => this.dates.confirm(body),
    existing: {
      record: this.forum,
      fields: ({ name, timezone, startDate, endDate, accentColor, ...forum }) => ({
        ...{ name, timezone, startDate, endDate, accentColor },
        meetingPoints: forum.meetingPoints.join('\n'),
        interests: (forum.interests ?? []).join('\n'),
        contactEmail: forum.contactEmail ?? '',
        codeOfConduct: forum.codeOfConduct ?? '',
        locales: forum.locales ?? ['en'],
      }),
      labels: {
        locales: phrase('translations.languages'),
        name: phrase('forumSettings.name'),
        timezone: phrase('forumSettings.zone'),
        startDate: phrase('forumSettings.firstDay'),
        endDate: phrase('forumSettings.lastDay'),
        meetingPoints: phrase('forumSettings.points'),
        interests: phrase('forumSettings.interests'),
        accentColor: phrase('forumSettings.accent'),
        contactEmail: phrase('forumSettings.contact'),
        codeOfConduct: phrase('conduct.title'),
      },
      words: { locales: (locales) => locales.map(languageName).join('\n'), accentColor: colourName },
      update: (body) =>
        this.dates.carryOut((fingerprint) =>
          this.api.call('PATCH /forum', { body: { ...body, fingerprint } }),
        ),
    },
    done: async () => {
      await this.current.reload();
      this.dialogs.toast(t('forumSettings.saved'));
    },
  });

  protected setAccent(colour: string): void {
    this.form.controls.accentColor.setValue(colour);
  }
}
