import { ChangeDetectionStrategy, Component, computed, inject, input, type OnInit } from '@angular/core';
import type { AgendaFormat, AgendaImportReport } from '@core/types/api/agenda-import';
import { documentTextOutline } from 'ionicons/icons';
import type { PlainKey } from '@core/types/messages/phrase';
import { MappingStepComponent } from '../../lib/previews/mapping-step.component';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { ProgressComponent } from '../../lib/ui/progress.component';
import { RefusedFileComponent } from '../../lib/ui/refused-file.component';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { ImportFlow } from './import-flow.service';
import { ImportReportComponent } from './import-report.component';
import { ImportStartComponent } from './import-start.component';
import { LinkedReview } from './linked-review.service';

const FORMAT_NAMES: Record<AgendaFormat, PlainKey> = {
  'frab-xml': 'agendaImport.frabXml',
  'frab-json': 'agendaImport.frabJson',
  'pretalx-json': 'agendaImport.pretalxJson',
  sessionize: 'agendaImport.sessionizeJson',
  icalendar: 'agendaImport.icalendar',
  spreadsheet: 'agendaImport.sheet',
};

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    SayPipe,
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    ImportReportComponent,
    ImportStartComponent,
    MappingStepComponent,
    KeepFocusDirective,
    LinkDirective,
    PageComponent,
    ProgressComponent,
    RefusedFileComponent,
  ],
  providers: [ImportFlow, LinkedReview],
  templateUrl: './import-agenda.page.html',
  styles: `
    .row {
      flex-wrap: wrap;
    }
    .row-main {
      min-width: 8rem;
      overflow-wrap: anywhere;
    }
    .row ion-button {
      flex: none;
    }
  `,
})
export class ImportAgendaPage implements OnInit {
  /** The id of a linked source whose changes wait for review. */
  readonly linked = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly flow = inject(ImportFlow);
  protected readonly review = inject(LinkedReview);
  protected readonly online = inject(Connectivity).online;
  protected readonly sources = loader(() => this.api.call('GET /import/agenda/sources'));
  protected readonly fileIcon = documentTextOutline;
  protected readonly formatNames = FORMAT_NAMES;

  /** What the main button would do, or nothing where the file changes nothing. */
  protected readonly action = computed(() => {
    const report = this.flow.report();
    if (!report) return '';
    const changes = report.changed + report.removed + report.changedSpeakers + this.flow.replacing().length;
    if (changes > 0) return t('importing.apply', { count: changes + report.added });
    return report.added > 0 ? t('agendaImport.import', { count: report.added }) : '';
  });

  ngOnInit(): void {
    const linked = this.linked();
    if (linked) void this.review.open(linked);
  }

  protected async apply({ needsConfirmation, groups, source }: AgendaImportReport): Promise<void> {
    const count = groups.find(({ kind }) => kind === 'cancelled')?.count ?? 0;
    const question = {
      heading: t('agendaImport.cancelQuestion', { count }),
      text: t('agendaImport.cancelText', { name: source?.name ?? '' }),
      confirm: t('agendaImport.cancelConfirm'),
      cancel: t('agendaImport.goBack'),
      danger: true,
    };
    if (needsConfirmation && !(await this.dialogs.confirm(question))) return;
    const [applied, linked] = [await this.flow.apply(), this.linked()];
    await (applied && linked ? this.review.finish(linked) : this.sources.reload());
  }
}
