import { ChangeDetectionStrategy, Component, computed, inject, input, linkedSignal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { deskPatch, type DeskPerson, suspension } from '@core/types/api/help-desk';
import type { Role } from '@core/types/fields';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { qrCodeOutline } from 'ionicons/icons';
import { phrase } from '@core/types/messages/phrase';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { nameOf, ROLE_CHOICES, ROLE_LABELS, signInObstacle } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { PrintBadgeButtonComponent } from './print-badge-button.component';
import { StandingComponent } from './standing.component';
import { PersonGroupsComponent } from '../groups/person-groups.component';

/** Closes with the person when their sign-in should be shown next. */
@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PersonGroupsComponent,
    TPipe,
    Button,
    FieldComponent,
    IconComponent,
    OnOffDirective,
    KeepFocusDirective,
    PrintBadgeButtonComponent,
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
export class DeskPersonSheet implements HoldsUnsavedChanges {
  readonly person = input.required<DeskPerson>();
  /** Hears of each saved change; `null` means removed. */
  readonly changed = input.required<(person: DeskPerson | null) => void>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly forms = inject(NonNullableFormBuilder);
  private readonly navigation = inject(Navigation);
  private readonly sheets = inject(Sheets);
  private readonly params = computed(() => ({ id: this.person().id }));

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  private readonly saved = linkedSignal(() => this.person());
  protected readonly current = computed((): DeskPerson => this.save.record() ?? this.person());
  protected readonly obstacle = computed(() => signInObstacle(this.current(), this.isOrganiser()));
  protected readonly roles = ROLE_CHOICES;
  protected readonly qr = qrCodeOutline;
  protected readonly reasonLength = DESK_LIMITS.reason;

  protected readonly form = this.forms.group({
    email: '',
    role: 'participant' as Role,
    doorVolunteer: false,
  });
  protected readonly save = new Editing({
    name: 'desk-person',
    id: () => this.person().id,
    label: () => phrase('helpDesk.registrationOf', { name: nameOf(this.person()) }),
    form: this.form,
    schema: deskPatch,
    body: (values) => values,
    existing: {
      record: this.saved,
      fetch: () => this.api.call('GET /desk/people/:id', { params: this.params() }),
      fields: ({ email, role, doorVolunteer }) => ({ email, role, doorVolunteer }),
      labels: { email: phrase('helpDesk.address'), role: phrase('helpDesk.role') },
      words: { role: (role) => t(ROLE_LABELS[role]) },
      update: (body) => this.api.call('PATCH /desk/people/:id', { params: this.params(), body }),
    },
    confirm: async ({ role }) => role !== 'organiser' || this.confirmOrganiser(),
    done: (person) => {
      this.show(person);
      this.dialogs.toast(t('helpDesk.saved'));
    },
  });

  protected readonly reasonForm = this.forms.group({ reason: '' });
  protected readonly suspend = new Editing({
    name: 'suspension',
    scope: () => this.person().id,
    label: () => phrase('helpDesk.suspensionOf', { name: nameOf(this.person()) }),
    form: this.reasonForm,
    schema: suspension,
    body: (values) => values,
    repeatable: true,
    create: (body) => this.api.call('PUT /desk/people/:id/suspension', { params: this.params(), body }),
    done: (person) => {
      this.show(person);
      this.suspending.set(false);
    },
  });
  /** It opens by itself on a reason that was typed before a reload. */
  protected readonly suspending = linkedSignal<boolean, boolean>({
    source: this.suspend.restored,
    computation: (restored, previous) => restored || (previous?.value ?? false),
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved() || this.suspend.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
    this.suspend.discard();
  }

  protected async signIn(): Promise<void> {
    if (await this.dialogs.mayLeave(this)) await this.sheets.close(this.current());
  }

  protected async prepare(): Promise<void> {
    if (!(await this.dialogs.mayLeave(this))) return;
    await this.sheets.close();
    await this.navigation.open(`guest/${this.person().id}`);
  }

  protected async lift(): Promise<void> {
    await this.api.call('DELETE /desk/people/:id/suspension', { params: this.params() }).then(
      (person) => this.show(person),
      (error: unknown) => this.dialogs.failure(error),
    );
  }

  protected async remove(): Promise<void> {
    const name = nameOf(this.current());
    const text = this.current().signedIn ? t('helpDesk.removeAccount') : t('helpDesk.removeEntry');
    const removed = await this.dialogs.attemptIfSure(
      { heading: t('helpDesk.removeQuestion', { name }), text, confirm: t('common.remove') },
      () => this.api.call('DELETE /desk/people/:id', { params: this.params() }),
      t('helpDesk.removed', { name }),
    );
    if (!removed) return;
    this.changed()(null);
    this.discardChanges();
    await this.sheets.close();
  }

  private confirmOrganiser(): Promise<boolean> {
    return this.dialogs.confirm({
      heading: t('helpDesk.organiserQuestion', { name: nameOf(this.current()) }),
      text: t('helpDesk.organiserText'),
      confirm: t('helpDesk.makeOrganiser'),
    });
  }

  private show(person: DeskPerson): void {
    this.saved.set(person);
    this.changed()(person);
  }
}
