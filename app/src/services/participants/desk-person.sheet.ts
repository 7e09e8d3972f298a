import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  type OnInit,
  signal,
} from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type DeskPatch, deskPatch, type DeskPerson, suspension } from '@core/types/api/help-desk';
import { DESK_LIMITS } from '@core/types/participant-limits';
import { qrCodeOutline } from 'ionicons/icons';
import { Api } from '../../lib/api';
import { Credentials } from '../../lib/credentials';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { Sheets } from '../../lib/ui/sheets';
import { nameOf, ROLE_CHOICES, signInObstacle } from '../../utils/desk-person';
import { StandingComponent } from './standing.component';

/** Closes with the person when their sign-in should be shown next. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    FieldComponent,
    IconComponent,
    KeepFocusDirective,
    ReactiveFormsModule,
    StandingComponent,
    SubmitComponent,
  ],
  templateUrl: './desk-person.sheet.html',
  styles: `
    .muted {
      overflow-wrap: anywhere;
    }
    .strip {
      position: static;
      border-top: 1px solid var(--rule);
    }
  `,
})
export class DeskPersonSheet implements OnInit {
  readonly person = input.required<DeskPerson>();
  /** Hears of each saved change; `null` means removed. */
  readonly changed = input.required<(person: DeskPerson | null) => void>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly sheets = inject(Sheets);
  private readonly params = computed(() => ({ id: this.person().id }));

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly current = linkedSignal(() => this.person());
  protected readonly obstacle = computed(() => signInObstacle(this.current(), this.isOrganiser()));
  protected readonly suspending = signal(false);
  protected readonly roles = ROLE_CHOICES;
  protected readonly qr = qrCodeOutline;
  protected readonly reasonLength = DESK_LIMITS.reason;

  protected readonly form = this.forms.group({ email: '', role: '', doorVolunteer: false });
  protected readonly save = submission({
    form: this.form,
    schema: deskPatch,
    send: (patch) => this.edit(patch),
  });

  protected readonly reasonForm = this.forms.group({ reason: '' });
  protected readonly suspend = submission({
    form: this.reasonForm,
    schema: suspension,
    send: async (body) => {
      this.show(await this.api.call('PUT /desk/people/:id/suspension', { params: this.params(), body }));
      this.suspending.set(false);
    },
  });

  ngOnInit(): void {
    this.form.reset(this.person());
  }

  hasUnsavedChanges(): boolean {
    return this.form.dirty || (this.suspending() && this.reasonForm.dirty);
  }

  protected async signIn(): Promise<void> {
    if (!this.hasUnsavedChanges() || (await this.dialogs.confirmDiscard()))
      await this.sheets.close(this.current());
  }

  protected async lift(): Promise<void> {
    await this.api.call('DELETE /desk/people/:id/suspension', { params: this.params() }).then(
      (person) => this.show(person),
      (error: unknown) => this.dialogs.failure(error),
    );
  }

  protected async remove(): Promise<void> {
    const name = nameOf(this.current());
    const text = this.current().signedIn
      ? 'Their account is deleted, with their profile, bookmarks, messages and meetings. This cannot be undone.'
      : 'They can no longer sign in, unless they are added or imported again.';
    const removed = await this.dialogs.attemptIfSure(
      { heading: `Remove ${name}?`, text, confirm: 'Remove' },
      () => this.api.call('DELETE /desk/people/:id', { params: this.params() }),
      `${name} was removed.`,
    );
    if (!removed) return;
    this.changed()(null);
    await this.sheets.close();
  }

  private async edit(values: DeskPatch): Promise<void> {
    const before = this.current();
    // Only what was edited, so that another organiser's change to the rest stays.
    const body: DeskPatch = Object.fromEntries(
      Object.entries(values).filter(([key, value]) => before[key as keyof DeskPatch] !== value),
    );
    const question = {
      heading: `Make ${nameOf(before)} an organiser?`,
      text: 'Organisers see everyone’s address and can change or erase everything.',
      confirm: 'Make organiser',
    };
    if (body.role === 'organiser' && !(await this.dialogs.confirm(question))) return this.form.markAsDirty();
    this.show(await this.api.call('PATCH /desk/people/:id', { params: this.params(), body }));
    this.form.reset(this.current());
    this.dialogs.toast('Changes saved.');
  }

  private show(person: DeskPerson): void {
    this.current.set(person);
    this.changed()(person);
  }
}
