import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import type { Partner, StaffMember } from '@core/types/api/partners';
import { close } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { email } from '@core/types/fields';
import * as z from 'zod';

@Component({
  selector: 'app-staff-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    IconComponent,
    LoadStateComponent,
    ReactiveFormsModule,
    RowDirective,
    SteadyPipe,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <section>
      <h2 class="strip">{{ 'partners.staff' | t }}</h2>
      @if (staff.value(); as members) {
        @for (member of members | steady; track member.id) {
          <div class="row" [appRow]="member">
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ member.name ?? member.email }}</bdi></span
              >
              @if (member.name) {
                <span class="row-meta"
                  ><bdi>{{ member.email }}</bdi></span
                >
              }
            </span>
            <ion-button
              fill="clear"
              class="icon"
              [label]="'partnersManage.remove' | t: { name: member.name ?? member.email }"
              (click)="remove(member)"
              ><app-icon [icon]="icon"
            /></ion-button>
          </div>
        }
      } @else {
        <app-load-state [source]="staff" />
      }
      <form class="stack pad" [formGroup]="form" (ngSubmit)="add.run()">
        <app-field [label]="'partnersManage.staffEmail' | t" [hint]="'partnersManage.staffHint' | t">
          <input type="email" autocapitalize="off" autocomplete="off" formControlName="email" />
        </app-field>
        <app-submit [of]="add">{{ 'partnersManage.addStaff' | t }}</app-submit>
      </form>
    </section>
  `,
})
export class StaffListComponent {
  readonly partner = input.required<Partner>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly id = computed(() => this.partner().id);

  protected readonly icon = close;
  protected readonly staff = loader(async () => {
    const members = await this.api.call('GET /partners/:id/staff-list', { params: { id: this.id() } });
    return members.map((member) => ({ ...member, id: member.email }));
  });
  protected readonly form = inject(NonNullableFormBuilder).group({ email: '' });
  protected readonly add = submission({
    form: this.form,
    schema: z.object({ email }),
    send: async () => {
      await this.api.call('PUT /partners/:id/staff/:email', {
        params: { id: this.id(), email: this.form.controls.email.value.trim() },
      });
      this.form.reset();
      await this.staff.reload();
    },
  });

  protected async remove(member: StaffMember): Promise<void> {
    await this.dialogs.attemptIfSure(
      {
        heading: t('partnersManage.removeQuestion', { name: member.name ?? member.email }),
        text: t('partnersManage.removeText'),
        confirm: t('common.remove'),
      },
      () =>
        this.api.call('DELETE /partners/:id/staff/:email', {
          params: { id: this.id(), email: member.email },
        }),
    );
    await this.staff.reload();
  }
}
