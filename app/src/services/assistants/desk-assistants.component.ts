import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { assistantByEmail, type DeskAssistance } from '@core/types/api/assistants';
import { phrase } from '@core/types/messages/phrase';
import { loader } from '../../lib/data/resource';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';

/** An organiser's view of one person's assistants. */
@Component({
  selector: 'app-desk-assistants',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    LoadStateComponent,
    ReactiveFormsModule,
    RowDirective,
    SteadyPipe,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <h2 class="strip">{{ 'assistants.title' | t }}</h2>
    @if (source.value(); as list) {
      @for (assistant of list | steady; track assistant.id) {
        @let name = assistant.name ?? assistant.email;
        <div class="row" [appRow]="assistant">
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ name }}</bdi></span
            >
            <span class="row-meta"
              ><bdi>{{ assistant.email }}</bdi></span
            >
          </span>
          <ion-button
            fill="outline"
            size="small"
            class="danger"
            [label]="'assistants.revokeName' | t: { name }"
            (click)="revoke(assistant, name)"
          >
            {{ 'assistants.revoke' | t }}
          </ion-button>
        </div>
      }
    } @else {
      <app-load-state [source]="source" />
    }
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="add.run()">
      <app-field [label]="'guest.assistant' | t" [hint]="'guest.assistantHint' | t">
        <input type="email" dir="ltr" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-submit [of]="add">{{ 'assistants.addConfirm' | t }}</app-submit>
    </form>
  `,
})
export class DeskAssistantsComponent {
  /** A desk person's id. */
  readonly personId = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly source = loader(() =>
    this.api.call('GET /desk/people/:id/assistants', { params: { id: this.personId() } }),
  );
  protected readonly form = inject(NonNullableFormBuilder).group({ email: '' });
  readonly add = new Editing({
    name: 'assistant',
    scope: () => this.personId(),
    label: () => phrase('assistants.draft'),
    form: this.form,
    schema: assistantByEmail,
    body: (values) => values,
    repeatable: true,
    create: (body) =>
      this.api.call('POST /desk/people/:id/assistants', { params: { id: this.personId() }, body }),
    done: () => {
      this.dialogs.toast(t('guest.assistantNamed'));
      return this.source.reload();
    },
  });

  protected async revoke({ id }: DeskAssistance, name: string): Promise<void> {
    await this.dialogs.attemptIfSure(
      {
        heading: t('guest.revokeQuestion', { name }),
        text: t('guest.revokeText'),
        confirm: t('assistants.revoke'),
      },
      () => this.api.call('DELETE /desk/assistants/:id', { params: { id } }),
    );
    await this.source.reload();
  }
}
