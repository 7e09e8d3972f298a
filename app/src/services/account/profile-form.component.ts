import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type ProfilePatch, profilePatch } from '@core/types/api/account';
import { TEXT_LIMITS } from '@core/types/limits/common';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { stagedImage } from '../../lib/forms/staged-image';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { fieldsOf } from '../../utils/account/profile-form';
import { REACH_CHOICES } from '../../utils/account/reach-choices';
import { Account } from './account.service';
import { PhotoComponent } from './photo.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { DetailsFieldsComponent } from './details-fields.component';
import { countryName } from '../../lib/i18n/country-name';
import { languageName } from '../../lib/i18n/language-name';

@Component({
  selector: 'app-profile-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    DetailsFieldsComponent,
    TPipe,
    FieldComponent,
    OnOffDirective,
    PhotoComponent,
    ReactiveFormsModule,
    SubmitComponent,
  ],
  templateUrl: './profile-form.component.html',
  styles: `
    .row {
      padding-inline: 0;
      cursor: pointer;
    }
    legend {
      width: 100%;
      padding-bottom: var(--s2);
      border-bottom: 1px solid var(--rule);
    }
    .conduct {
      max-height: 12rem;
      overflow-y: auto;
    }
  `,
})
export class ProfileFormComponent {
  /** Profile set-up, as against an edit. */
  readonly first = input(false);
  readonly saved = output();

  private readonly account = inject(Account);
  private readonly forum = inject(CurrentForum).forum;
  private readonly api = inject(Api);

  private readonly stored = fieldsOf(this.account.me());
  protected readonly form = inject(NonNullableFormBuilder).group({
    ...this.stored,
    languages: [this.stored.languages],
    interests: [this.stored.interests],
  });
  protected readonly draft = toSignal(this.form.valueChanges);

  protected readonly choices = REACH_CHOICES;
  protected readonly bioLimit = TEXT_LIMITS.bio;
  protected readonly name = toSignal(this.form.controls.displayName.valueChanges, {
    initialValue: this.form.controls.displayName.value,
  });
  protected readonly conductToAccept = computed(
    () => !this.account.me().conductAccepted && this.forum()?.codeOfConduct,
  );

  protected readonly photo = stagedImage({
    stored: () => this.account.me().photoUrl,
    upload: async (file) => this.account.accept(await this.api.call('PUT /me/photo', { file })),
    remove: async () => this.account.accept(await this.api.call('DELETE /me/photo')),
    denied: 'account.photoDenied',
  });

  readonly save = new Editing({
    name: 'profile',
    label: () => phrase('account.profileDraft'),
    form: this.form,
    image: this.photo,
    schema: profilePatch,
    body: ({ conductAccepted, country, ...profile }) =>
      ({
        ...profile,
        country: country || null,
        ...(this.conductToAccept() && { conductAccepted }),
      }) as ProfilePatch,
    existing: {
      record: this.account.me,
      fields: fieldsOf,
      labels: {
        displayName: phrase('account.displayName'),
        title: phrase('account.jobTitle'),
        organisation: phrase('account.organisation'),
        bio: phrase('account.bio'),
        country: phrase('profile.country'),
        languages: phrase('profile.spoken'),
        link: phrase('profile.link'),
        interests: phrase('profile.interests'),
      },
      words: {
        country: (code) => code && countryName(code),
        languages: (codes) => codes.map(languageName).join('\n'),
        interests: (names) => names.join('\n'),
      },
      // Saving the name is what completes set-up.
      always: () => [
        ...(this.first() ? (['displayName'] as const) : []),
        ...(this.conductToAccept() ? (['conductAccepted'] as const) : []),
      ],
      update: (body) => this.account.update(body),
    },
    done: () => this.saved.emit(),
  });
}
