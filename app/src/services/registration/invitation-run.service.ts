import { inject, Injectable } from '@angular/core';
import type { InvitationStatus } from '@core/types/api/participants';
import { countOf } from '@core/utils/text/count-of';
import { Api } from '../../lib/net/api';
import { ConfirmedAction } from '../../lib/previews/confirmed-action';
import type { Question } from '../../lib/ui/dialogs';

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
    return [countOf(uninvited, 'invitation'), ...(this.remind ? [countOf(remindable, 'reminder')] : [])];
  }

  protected questionOf({ uninvited, remindable }: InvitationStatus): Question | undefined {
    const recipients = uninvited + (this.remind ? remindable : 0);
    if (recipients === 0) return undefined;
    return {
      heading: `Mail ${countOf(recipients, 'person', 'people')}?`,
      text: 'Sent mail cannot be taken back.',
      confirm: 'Send',
    };
  }
}
