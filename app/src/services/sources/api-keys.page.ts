import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type ApiKey, type IssuedKey, keyRequest } from '@core/types/api/sources';
import { phrase } from '@core/types/messages/phrase';
import { CurrentForum } from '../../lib/data/current-forum';
import { loader } from '../../lib/data/resource';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Copier } from '../../lib/ui/copier';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    ForumTimePipe,
    KeepFocusDirective,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    RowDirective,
    SteadyPipe,
    SubmitComponent,
    TPipe,
  ],
  templateUrl: './api-keys.page.html',
  styles: `
    .secret {
      user-select: all;
    }
    .secret,
    .row-main {
      overflow-wrap: anywhere;
    }
    .row ion-button {
      flex: none;
    }
  `,
})
export class ApiKeysPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly copier = inject(Copier);

  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly keys = loader(() => this.api.call('GET /api-keys'));
  protected readonly issued = signal<IssuedKey | undefined>(undefined);
  protected readonly form = inject(NonNullableFormBuilder).group({ name: '' });
  protected readonly issue = new Editing({
    name: 'api-key',
    label: () => phrase('apiKeys.draft'),
    form: this.form,
    schema: keyRequest,
    body: (values) => values,
    create: (body, clientId) => this.api.call('POST /api-keys', { body: { ...body, clientId } }),
    done: (key) => {
      this.issued.set(key);
      this.form.reset();
      return this.keys.reload();
    },
  });

  protected async copy({ key }: IssuedKey): Promise<void> {
    await this.copier.copy(key);
  }

  protected async revoke({ id, name }: ApiKey): Promise<void> {
    const revoked = await this.dialogs.attemptIfSure(
      {
        heading: t('apiKeys.revokeQuestion', { name }),
        text: t('apiKeys.revokeText'),
        confirm: t('apiKeys.revoke'),
      },
      () => this.api.call('DELETE /api-keys/:id', { params: { id } }),
      t('apiKeys.revoked'),
    );
    if (revoked && this.issued()?.id === id) this.issued.set(undefined);
    await this.keys.reload();
  }
}
