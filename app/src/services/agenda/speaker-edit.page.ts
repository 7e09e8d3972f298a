import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { speakerPatch } from '@core/types/api/agenda';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { stagedImage } from '../../lib/forms/staged-image';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/device/gallery';
import { Navigation } from '../../lib/navigation/navigation';
import { loader } from '../../lib/data/resource';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { draftLabel } from '../../utils/forms/draft-label';
import { Agenda } from '../programme/agenda.service';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';

@Component({
  selector: 'app-speaker-edit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    FieldComponent,
    LanguageTabsComponent,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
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

  protected readonly photo = stagedImage({
    stored: (): string | null | undefined => this.save.record()?.photoUrl,
    upload: async (file) =>
      this.record.set(await this.api.call('PUT /speakers/:id/photo', { ...this.target(), file })),
    remove: async () => this.record.set(await this.api.call('DELETE /speakers/:id/photo', this.target())),
  });

  protected readonly save = new Editing({
    name: 'speaker',
    id: this.id,
    label: () => draftLabel('speaker', this.form.controls.name.value),
    form: this.form,
    translates: TRANSLATED_FIELDS.speaker,
    image: this.photo,
    schema: speakerPatch,
    body: (values) => ({ ...values, email: values.email.trim() || null }),
    existing: {
      record: () => this.record.value() ?? undefined,
      fetch: () => this.api.call('GET /speakers/:id/record', this.target()),
      fields: ({ name, title, organisation, email, bio }) => ({
        name,
        title: title ?? '',
        organisation: organisation ?? '',
        email: email ?? '',
        bio,
      }),
      labels: {
        name: phrase('agenda.speakerName'),
        title: phrase('agenda.jobTitle'),
        organisation: phrase('agenda.organisation'),
        email: phrase('agenda.speakerEmail'),
        bio: phrase('agenda.bio'),
      },
      update: (body) => this.api.call('PATCH /speakers/:id', { ...this.target(), body }),
    },
    create: (body, clientId) => this.api.call('POST /speakers', { body: { ...body, clientId } }),
    done: async () => {
      this.dialogs.toast(t('agenda.speakerSaved'));
      await this.agenda.reload();
      await this.navigation.back('/manage/speakers');
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected async remove(): Promise<void> {
    const text = t('agenda.deleteSpeakerText');
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('agenda.deleteSpeakerQuestion'), text, confirm: t('common.delete') },
      () => this.api.call('DELETE /speakers/:id', this.target()),
      t('agenda.speakerDeleted'),
    );
    if (!deleted) return;
    await this.save.close(async () => {
      await this.agenda.reload();
      await this.navigation.backPast(this.target().params.id, '/manage/speakers');
    });
  }

  private target(): { params: { id: string } } {
    return { params: { id: this.id() ?? '' } };
  }
}
