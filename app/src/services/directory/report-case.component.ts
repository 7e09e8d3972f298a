import { ChangeDetectionStrategy, Component, inject, input, signal } from '@angular/core';
import type { ReportOutcome } from '@core/types/api/people-safety';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Connectivity } from '../../lib/net/connectivity';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { LinkDirective } from '../../lib/ui/link.directive';
import { REPORT_REASONS } from '../../utils/directory/report-labels';
import { Reports, type Case } from './reports.service';
import { PersonNamePipe } from '../../lib/i18n/person-name';

const CLOSED = {
  dismissed: 'personReports.doneDismissed',
  warned: 'personReports.doneWarned',
  suspended: 'personReports.doneSuspended',
} as const;

@Component({
  selector: 'app-report-case',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PersonNamePipe, AvatarComponent, Button, ForumTimePipe, LinkDirective, TPipe],
  host: { role: 'group', '[attr.aria-label]': 'of().reported.displayName' },
  templateUrl: './report-case.component.html',
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      gap: var(--s3) var(--s6);
      padding: var(--s4);
      border-bottom: 1px solid var(--rule);
    }
    .who {
      display: flex;
      flex: 1 1 16rem;
      gap: var(--s3);
      min-width: 0;
    }
    .what {
      flex: 2 1 26rem;
      min-width: 0;
    }
    .choices {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr));
      gap: var(--s2);
      max-width: 36rem;
    }
  `,
})
export class ReportCaseComponent {
  readonly of = input.required<Case>();

  private readonly reports = inject(Reports);
  private readonly dialogs = inject(Dialogs);

  protected readonly online = inject(Connectivity).online;
  protected readonly busy = signal(false);
  protected readonly reasons = REPORT_REASONS;

  protected close(outcome: ReportOutcome): Promise<void> {
    const closed = this.of();
    const done = t(CLOSED[outcome], { name: closed.reported.displayName });
    const undo = (): Promise<void> => this.reports.reopen(closed, outcome);
    return this.act(this.reports.close(closed, outcome), done, outcome === 'suspended' ? undefined : undo);
  }

  protected async suspend(): Promise<void> {
    const sure = await this.dialogs.confirm({
      heading: t('personReports.suspendQuestion', { name: this.of().reported.displayName }),
      text: t('personReports.suspendText'),
      confirm: t('personReports.suspend'),
      danger: true,
    });
    if (sure) await this.close('suspended');
  }

  protected async remove(): Promise<void> {
    const { displayName } = this.of().reported;
    const sure = await this.dialogs.confirm({
      heading: t('personReports.removeQuestion', { name: displayName }),
      text: t('personReports.removeText'),
      confirm: t('personReports.remove'),
      danger: true,
    });
    if (sure)
      await this.act(this.reports.remove(this.of()), t('personReports.doneRemoved', { name: displayName }));
  }

  private async act(action: Promise<void>, done: string, undo?: () => Promise<void>): Promise<void> {
    this.busy.set(true);
    await (undo ? this.dialogs.attemptWithUndo(action, done, undo) : this.dialogs.attempt(action, done));
    this.busy.set(false);
  }
}
