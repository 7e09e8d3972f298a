import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { problem } from '@core/types/messages/problem';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type ErasureRequest, erasureRequest } from '@core/types/api/erasure';
import { MINUTE } from '@core/types/limits/common';
import { foldText } from '@core/utils/text/fold-text';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Account } from '../account/account.service';
import { SignInCodeComponent } from '../account/sign-in-code.component';
import { SignIn } from '../account/sign-in.service';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    FieldComponent,
    OnOffDirective,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SignInCodeComponent,
    SubmitComponent,
    TPipe,
  ],
  templateUrl: './erasure.page.html',
  styles: `
    ul {
      padding-inline-start: calc(var(--s4) + 1.25em);
    }
  `,
})
export class ErasurePage {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly dialogs = inject(Dialogs);

  protected readonly here = '/manage/erase';
  protected readonly signIn = inject(SignIn);
  protected readonly forum = inject(CurrentForum).forum;
  protected readonly status = loader(() => this.api.call('GET /erasure'));
  protected readonly fresh = computed(
    () => this.clock.time() < Date.parse(this.status.value()?.freshUntil ?? ''),
  );

  protected readonly form = inject(NonNullableFormBuilder).group({ forumName: '', keepSpeakers: false });
  protected readonly erase = submission({
    form: this.form,
    schema: erasureRequest.refine(
      ({ forumName }) => foldText(forumName) === foldText(this.forum()?.name ?? ''),
      {
        path: ['forumName'],
        error: problem('erasure.nameDiffers'),
      },
    ),
    send: (body) => this.confirmAndErase(body),
  });

  protected async sendCode(): Promise<void> {
    await this.signIn
      .sendMail(this.account.me().email, this.here)
      .catch((error: unknown) => this.dialogs.failure(error));
  }

  private async confirmAndErase(body: ErasureRequest): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: t('erasure.question'),
      text: t('erasure.questionText'),
      confirm: t('erasure.erase'),
      danger: true,
    });
    if (sure)
      await this.account.leaveAfter(() => this.api.call('POST /erasure', { body, timeoutMs: 5 * MINUTE }));
  }
}
