import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { walkIn } from '@core/types/api/help-desk';
import type { Role } from '@core/types/fields';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { Sheets } from '../../lib/ui/sheets';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { ROLE_CHOICES } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, FieldComponent, ReactiveFormsModule, SubmitComponent],
  template: `
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'helpDesk.address' | t">
        <input type="email" dir="ltr" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-field [label]="'helpDesk.optionalName' | t">
        <input dir="auto" autocomplete="off" autocapitalize="words" formControlName="name" />
      </app-field>
      <app-field [label]="'helpDesk.optionalOrganisation' | t"
        ><input dir="auto" autocomplete="off" formControlName="organisation"
      /></app-field>
      @if (isOrganiser()) {
        <app-field [label]="'helpDesk.role' | t">
          <select formControlName="role">
            @for (role of roles; track role.value) {
              <option [value]="role.value">{{ role.label | t }}</option>
            }
          </select>
        </app-field>
      }
      <app-submit [of]="save">
        {{ form.value.role === 'organiser' ? ('helpDesk.addOrganiser' | t) : ('helpDesk.addAndSignIn' | t) }}
      </app-submit>
    </form>
  `,
})
export class WalkInSheet implements OnInit, HoldsUnsavedChanges {
  /** A search that found nobody. */
  readonly typed = input('');

  private readonly api = inject(Api);
  private readonly sheets = inject(Sheets);

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly roles = ROLE_CHOICES;
  protected readonly form = inject(NonNullableFormBuilder).group({
    email: '',
    name: '',
    organisation: '',
    role: 'participant' as Role,
  });
  protected readonly save = new Editing({
    name: 'walk-in',
    label: () => phrase('helpDesk.walkInDraft'),
    form: this.form,
    schema: walkIn,
    body: (values) => values,
    create: (body, clientId) => this.api.call('POST /desk/people', { body: { ...body, clientId } }),
    done: (person) => this.sheets.close(person),
  });

  ngOnInit(): void {
    this.form.patchValue(this.typed().includes('@') ? { email: this.typed() } : { name: this.typed() });
  }

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }
}
