import { ChangeDetectionStrategy, Component, computed, inject, input, output } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { profilePatch } from '@core/types/api/account';
import { TEXT_LIMITS } from '@core/types/limits';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { REACH_CHOICES } from '../../utils/reach-choices';
import { Account } from './account.service';
import { PhotoComponent } from './photo.component';

@Component({
  selector: 'app-profile-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, PhotoComponent, ReactiveFormsModule, SubmitComponent],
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
  private readonly initial = this.account.me();

  readonly form = inject(NonNullableFormBuilder).group({
    displayName: this.initial.displayName,
    title: this.initial.title ?? '',
    organisation: this.initial.organisation ?? '',
    bio: this.initial.bio ?? '',
    directoryVisible: this.initial.directoryVisible,
    meetingsEnabled: this.initial.meetingsEnabled,
    shareContact: this.initial.shareContact,
    conductAccepted: false,
  });

  protected readonly choices = REACH_CHOICES;
  protected readonly bioLimit = TEXT_LIMITS.bio;
  protected readonly name = toSignal(this.form.controls.displayName.valueChanges, {
    initialValue: this.initial.displayName,
  });
  protected readonly conductToAccept = computed(
    () => !this.initial.conductAccepted && this.forum()?.codeOfConduct,
  );

  protected readonly save = submission({
    form: this.form,
    schema: profilePatch,
    body: () => {
      const { conductAccepted, ...profile } = this.form.getRawValue();
      return this.conductToAccept() ? { ...profile, conductAccepted } : profile;
    },
    send: async (patch) => {
      await this.account.update(patch);
      this.saved.emit();
    },
  });
}
