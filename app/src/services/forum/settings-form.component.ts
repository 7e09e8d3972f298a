import { ChangeDetectionStrategy, Component, computed, inject, input, type OnChanges } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Forum, forumPatch } from '@core/types/api/forum';
import { TEXT_LIMITS } from '@core/types/limits';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/gallery';
import { Dialogs } from '../../lib/ui/dialogs';
import { imageChooser } from '../../lib/ui/image-chooser';
import { ImageDirective } from '../../lib/ui/image.directive';
import { accentTokens } from '../../utils/accent';
import { ForumBasicsComponent } from './forum-basics.component';

const SWATCHES = [
  { name: 'Blue', colour: '#0a6cdb' },
  { name: 'Teal', colour: '#0b7a83' },
  { name: 'Violet', colour: '#6b4bd6' },
  { name: 'Magenta', colour: '#b52a86' },
  { name: 'Orange', colour: '#c2510a' },
];

@Component({
  selector: 'app-settings-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, ForumBasicsComponent, ImageDirective, ReactiveFormsModule, SubmitComponent],
  templateUrl: './settings-form.component.html',
  styleUrl: './settings-form.component.css',
})
export class SettingsFormComponent implements OnChanges {
  readonly forum = input.required<Forum>();

  private readonly api = inject(Api);
  private readonly current = inject(CurrentForum);
  private readonly dialogs = inject(Dialogs);

  readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    timezone: '',
    startDate: '',
    endDate: '',
    meetingPoints: '',
    accentColor: '',
    contactEmail: '',
    codeOfConduct: '',
  });

  protected readonly swatches = SWATCHES;
  protected readonly conductLimit = TEXT_LIMITS.pageBody;
  protected readonly pickImage = pickImage;
  protected readonly draft = toSignal(this.form.valueChanges);
  protected readonly preview = computed(() =>
    accentTokens(this.draft()?.accentColor ?? this.forum().accentColor),
  );

  protected readonly logo = imageChooser({
    upload: (file) => this.api.call('PUT /forum/logo', { file }).then(() => this.current.reload()),
    remove: () => this.api.call('DELETE /forum/logo').then(() => this.current.reload()),
  });

  protected readonly save = submission({
    form: this.form,
    schema: forumPatch,
    body: () => {
      const { meetingPoints, contactEmail, ...rest } = this.form.getRawValue();
      const lines = meetingPoints.split('\n').map((line) => line.trim());
      return {
        ...rest,
        meetingPoints: [...new Set(lines.filter(Boolean))],
        contactEmail: contactEmail.trim() || null,
      };
    },
    send: async (body) => {
      await this.api.call('PATCH /forum', { body });
      await this.current.reload();
      this.dialogs.toast('Settings saved.');
    },
  });

  /** Follows another organiser's changes until this one starts typing. */
  ngOnChanges(): void {
    if (this.form.dirty) return;
    const { meetingPoints, contactEmail, codeOfConduct, ...rest } = this.forum();
    this.form.patchValue({
      ...rest,
      meetingPoints: meetingPoints.join('\n'),
      contactEmail: contactEmail ?? '',
      codeOfConduct: codeOfConduct ?? '',
    });
  }

  protected setAccent(colour: string): void {
    this.form.controls.accentColor.setValue(colour);
    this.form.markAsDirty();
  }
}
