import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { invitationRequest } from '@core/types/api/participants';
import { MINUTE, SECOND, TEXT_LIMITS } from '@core/types/limits/common';
import { invitationText } from '@core/utils/text/invitation-text';
import { chooseLocale } from '@core/utils/i18n/locale';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { filter, interval } from 'rxjs';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { loader } from '../../lib/data/resource';
import { Dialogs } from '../../lib/ui/dialogs';
import { FiguresComponent } from '../../lib/ui/figures.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { wordingIn } from '../../lib/i18n/wording-in';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { InvitationRun } from './invitation-run.service';
import { UndeliveredComponent } from './undelivered.component';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    FieldComponent,
    FiguresComponent,
    ForumTimePipe,
    OnOffDirective,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    UndeliveredComponent,
  ],
  providers: [InvitationRun],
  templateUrl: './invitations.page.html',
  styles: `
    .prose,
    .reason {
      overflow-wrap: anywhere;
    }
  `,
})
export class InvitationsPage implements HoldsUnsavedChanges {
  private readonly api = inject(Api);
  private readonly run = inject(InvitationRun);
  private readonly dialogs = inject(Dialogs);
  private readonly current = inject(CurrentForum);
  private readonly whileSending = interval(2 * SECOND).pipe(
    filter((): boolean => Boolean(this.status.value()?.sending)),
  );

  protected readonly status = loader(() => this.api.call('GET /invitations'), {
    reloadOn: [this.whileSending],
  });
  protected readonly form = inject(NonNullableFormBuilder).group({ note: '', remind: false });
  protected readonly send = new Editing({
    name: 'invitation',
    label: () => phrase('invitationsPage.draft'),
    form: this.form,
    schema: invitationRequest,
    body: (values) => values,
    confirm: ({ remind }) => this.run.confirm(remind),
    create: (body, clientId) =>
      this.run.carryOut((fingerprint) =>
        this.api.call('POST /invitations', {
          body: { ...body, clientId, fingerprint },
          timeoutMs: 2 * MINUTE,
        }),
      ),
    done: ({ invited }) => {
      this.dialogs.toast(t('invitationsPage.invited', { count: invited }));
      return this.status.reload();
    },
  });
  private readonly draft = toSignal(this.form.valueChanges, { initialValue: this.form.value });

  protected readonly noteLength = TEXT_LIMITS.comment;
  protected readonly recipients = computed(() => {
    const { uninvited = 0, remindable = 0 } = this.status.value() ?? {};
    return uninvited + (this.draft().remind ? remindable : 0);
  });
  protected readonly figures = computed(() => {
    const { registered = 0, signedIn = 0, uninvited = 0 } = this.status.value() ?? {};
    return [
      { label: t('invitationsPage.registered'), value: registered, tone: 'var(--ink)' },
      { label: t('helpDesk.signedIn'), value: signedIn, tone: 'var(--go)' },
      { label: t('invitationsPage.toInvite'), value: uninvited, tone: 'var(--cue)' },
    ];
  });
  private readonly mailWording = wordingIn(computed(() => chooseLocale(this.current.forum()?.locales ?? [])));
  protected readonly mail = computed(() => {
    const [forum, config] = [this.current.forum(), this.current.config.value()];
    return (
      forum &&
      config &&
      invitationText(
        this.mailWording(),
        forum,
        config.publicUrl,
        t('invitationsPage.theirAddress'),
        this.draft().note?.trim() ?? null,
      )
    );
  });

  ionViewWillEnter(): void {
    if (this.status.value()) void this.status.reload();
  }

  hasUnsavedChanges(): boolean {
    return this.send.touched('note');
  }

  discardChanges(): void {
    this.send.discard();
  }
}
