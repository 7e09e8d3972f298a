import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import type { Question } from '@core/types/api/questions';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { FlagButtonComponent } from '../safety/flag-button.component';
import { ReportOrBlockComponent } from '../safety/report-or-block.component';

/** An anonymous question can be reported but not blocked, since the list of blocked people would name its author. */
@Component({
  selector: 'app-report-question',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FlagButtonComponent, ReportOrBlockComponent, TPipe],
  template: `
    @let asked = question();
    @if (asked.userId && asked.authorName) {
      <app-report-or-block [userId]="asked.userId" [name]="asked.authorName" [text]="asked.text" />
    } @else {
      <app-flag-button [label]="'questions.reportAnonymous' | t: { text: asked.text }" (pressed)="report()" />
    }
  `,
  styles: `
    :host {
      margin-inline: calc(-1 * var(--s3)) calc(-1 * var(--s2));
    }
  `,
})
export class ReportQuestionComponent {
  readonly question = input.required<Question>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected async report(): Promise<void> {
    const params = { id: this.question().id };
    await this.dialogs.attemptIfSure(
      {
        heading: t('questions.reportSure'),
        text: t('questions.reportText'),
        confirm: t('questions.report'),
      },
      () => this.api.call('POST /questions/:id/report', { params }),
      t('questions.reported'),
    );
  }
}
