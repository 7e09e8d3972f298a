import { ChangeDetectionStrategy, Component, inject, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type IssuedPass, passRequest, type ReviewerPass } from '@core/types/api/reviewers';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { Copier } from '../../lib/ui/copier';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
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
  ],
  templateUrl: './reviewers.page.html',
  styles: `
    dd {
      font-size: 1.125rem;
      user-select: all;
    }
    dd,
    .row-main {
      overflow-wrap: anywhere;
    }
    .row ion-button {
      flex: none;
    }
  `,
})
export class ReviewersPage {
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly copier = inject(Copier);
  private readonly dialogs = inject(Dialogs);

  protected readonly passes = loader(() => this.api.call('GET /reviewers'));
  protected readonly issued = signal<IssuedPass | undefined>(undefined);
  protected readonly longest = DESK_LIMITS.reviewerDays;
  protected readonly form = inject(NonNullableFormBuilder).group({
    label: t('reviewersPage.defaultName'),
    days: Number(DESK_LIMITS.reviewerDefaultDays),
  });
  protected readonly issue = new Editing({
    name: 'reviewer',
    label: () => phrase('reviewersPage.draft'),
    form: this.form,
    schema: passRequest,
    body: (values) => values,
    create: (body, clientId) => this.api.call('POST /reviewers', { body: { ...body, clientId } }),
    done: (pass) => {
      this.issued.set(pass);
      return this.passes.reload();
    },
  });

  protected hasExpired({ expiresAt }: ReviewerPass): boolean {
    return Date.parse(expiresAt) <= this.clock.time();
  }

  protected async copy({ email, code }: IssuedPass): Promise<void> {
    const notes = t('reviewersPage.notes', { email, code });
    await this.copier.copy(notes);
  }

  protected async revoke({ id, label }: ReviewerPass): Promise<void> {
    const text = t('reviewersPage.revokeText');
    const revoked = await this.dialogs.attemptIfSure(
      { heading: t('reviewersPage.revokeQuestion', { label }), text, confirm: t('reviewersPage.revoke') },
      () => this.api.call('DELETE /reviewers/:id', { params: { id } }),
      t('reviewersPage.revoked'),
    );
    if (!revoked) return;
    if (this.issued()?.id === id) this.issued.set(undefined);
    await this.passes.reload();
  }
}
