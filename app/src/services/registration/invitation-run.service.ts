import { inject, Injectable } from '@angular/core';
import type { InvitationStatus } from '@core/types/api/participants';
import { Api } from '../../lib/net/api';
import { ConfirmedAction } from '../../lib/previews/confirmed-action';
import type { Question } from '../../lib/ui/dialogs';
import { t } from '../../lib/i18n/wording';

/** Asks before mailing, with the number of people who would get a mail now. */
@Injectable()
export class InvitationRun extends ConfirmedAction<InvitationStatus> {
  private readonly api = inject(Api);
  private remind = false;

  confirm(remind = false): Promise<boolean> {
    this.remind = remind;
    return this.ask();
  }

  protected fetchPreview(): Promise<InvitationStatus> {
    return this.api.call('GET /invitations');
  }

  protected linesOf({ uninvited, remindable }: InvitationStatus): string[] {
    return [
      t('invitationsPage.invitations', { count: uninvited }),
      ...(this.remind ? [t('invitationsPage.reminders', { count: remindable })] : []),
    ];
  }

  protected questionOf({ uninvited, remindable }: InvitationStatus): Question | undefined {
    const recipients = uninvited + (this.remind ? remindable : 0);
    if (recipients === 0) return undefined;
    return {
      heading: t('invitationsPage.question', { count: recipients }),
      text: t('invitationsPage.final'),
      confirm: t('invitationsPage.send'),
    };
  }
}
