import { ChangeDetectionStrategy, Component, effect, inject, input, untracked } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { speakerInput, type SpeakerRecord } from '@core/types/api/agenda';
import { Api } from '../../lib/api';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/gallery';
import { Navigation } from '../../lib/navigation';
import { loader } from '../../lib/resource';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { imageChooser } from '../../lib/ui/image-chooser';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Agenda } from './agenda.service';

@Component({
  selector: 'app-speaker-edit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    FieldComponent,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
  ],
  templateUrl: './speaker-edit.page.html',
})
export class SpeakerEditPage implements HoldsUnsavedChanges {
  readonly id = input<string>();

  private readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  protected readonly pickImage = pickImage;
  protected readonly record = loader(async () =>
    this.id() ? this.api.call('GET /speakers/:id/record', this.target()) : null,
  );
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    title: '',
    organisation: '',
    email: '',
    bio: '',
  });

  protected readonly save = submission({
    form: this.form,
    schema: speakerInput,
    body: () => ({ ...this.form.getRawValue(), email: this.form.controls.email.value.trim() || null }),
    send: async (body, clientId) => {
      if (this.id()) await this.api.call('PATCH /speakers/:id', { ...this.target(), body });
      else await this.api.call('POST /speakers', { body: { ...body, clientId } });
      this.dialogs.toast('Speaker saved.');
      await this.leave();
    },
  });

  protected readonly photo = imageChooser({
    upload: (file) => this.show(this.api.call('PUT /speakers/:id/photo', { ...this.target(), file })),
    remove: () => this.show(this.api.call('DELETE /speakers/:id/photo', this.target())),
  });

  constructor() {
    effect(() => {
      const record = this.record.value();
      if (!record || this.form.dirty) return;
      const { name, title, organisation, email, bio } = record;
      untracked(() =>
        this.form.reset({
          name,
          title: title ?? '',
          organisation: organisation ?? '',
          email: email ?? '',
          bio,
        }),
      );
    });
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty;
  }

  protected async remove(): Promise<void> {
    const text = 'Their sessions stay, without them. A linked participant keeps their account.';
    const deleted = await this.dialogs.attemptIfSure(
      { heading: 'Delete this speaker?', text, confirm: 'Delete' },
      () => this.api.call('DELETE /speakers/:id', this.target()),
      'Speaker deleted.',
    );
    if (deleted) await this.leave();
  }

  private async leave(): Promise<void> {
    this.form.markAsPristine();
    await this.agenda.reload();
    await this.navigation.back('/manage/speakers');
  }

  private target(): { params: { id: string } } {
    return { params: { id: this.id() ?? '' } };
  }

  private async show(request: Promise<SpeakerRecord>): Promise<void> {
    this.record.set(await request);
    await this.agenda.reload();
  }
}
